import { registerRootComponent } from 'expo';

import App from './App';
import { registerWidget } from './plugins/watch';

registerRootComponent(App);
registerWidget();
