// The screens as a phone loads them. The test file must use fake timers.
import { jest } from '@jest/globals';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { AppContext } from '../../hooks/useApp';
import { Root } from '../../screens/Root';
import type { App } from '../store/app';

/** Does something, and then lets passes and animations end. */
export const settle = (work?: () => unknown, milliseconds = 400) =>
  act(async () => void (await work?.(), await jest.advanceTimersByTimeAsync(milliseconds)));

export function show(app: App) {
  render(
    <Provider store={app.store}>
      <AppContext value={app}>
        <Root />
      </AppContext>
    </Provider>,
  );
  return settle();
}

/** Each is a test id, or an element. */
export async function tap(...controls: (string | ReturnType<typeof screen.getByTestId>)[]) {
  for (const control of controls) {
    const element = typeof control === 'string' ? screen.getByTestId(control) : control;
    fireEvent.press(element, { nativeEvent: { pageX: 0, pageY: 0 } });
    await settle();
  }
}
