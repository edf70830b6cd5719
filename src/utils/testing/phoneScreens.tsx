// The screens as a phone loads them. The test file must use fake timers.
import { jest } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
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

/** Opens a date or time field as its phone does, and chooses this instant, in UTC. */
export async function pick(testID: string, instant: string) {
  if (Platform.OS === 'android') {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementationOnce(({ onValueChange }) => onValueChange?.({} as never, new Date(instant)));
    return tap(testID);
  }
  const isEmpty = screen.getByTestId(testID).props.role === 'button';
  if (isEmpty) await tap(testID);
  await settle(() =>
    fireEvent(screen.getByTestId(testID), 'change', { nativeEvent: { timestamp: Date.parse(instant) } }),
  );
  if (isEmpty) await tap('picker-use');
}
