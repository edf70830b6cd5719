import { registerRootComponent } from 'expo';

import App from './App';
import { registerWidget } from './plugins/watch';
import { widgetLanguage } from './src/utils/glance';

registerRootComponent(App);
registerWidget(widgetLanguage);
