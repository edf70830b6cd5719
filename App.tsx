import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { EngineContext } from './src/hooks/useEngine';
import { Root } from './src/screens/Root';
import { device } from './src/utils/device/device';
import { defineTopUp } from './src/utils/device/topUp';
import { createApp } from './src/utils/store/store';

const { store, engine } = createApp(device);
// At module scope, because the system runs the task without drawing anything.
defineTopUp(engine.refresh);

export default function App() {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <Provider store={store}>
          <EngineContext value={engine}>
            <Root />
          </EngineContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
