import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { AppContext } from './src/hooks/useApp';
import { Root } from './src/screens/Root';
import { device } from './src/utils/device/device';
import { defineTopUp } from './src/utils/device/topUp';
import { createApp } from './src/utils/store/app';

const app = createApp(device);
// At module scope, because the system runs the task without drawing anything.
defineTopUp(() => app.wake('background'));

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={app.store}>
          <AppContext value={app}>
            <Root />
          </AppContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
