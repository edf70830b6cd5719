import 'react-native-gesture-handler/jestSetup';

import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, Platform } from 'react-native';
import { Provider } from 'react-redux';

import { systemAlarm } from '../../plugins/system-alarm';
import { EngineContext } from '../hooks/useEngine';
import { createApp } from '../utils/store/store';
import { pending } from '../utils/testing/views';
import { Phone } from '../utils/testing/phone';
import { setUpPhone } from '../utils/testing/setUpPhone';
import { Root } from './Root';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () =>
  jest.requireActual('react-native').Platform.OS === 'ios'
    ? jest.requireActual('@react-native-community/datetimepicker')
    : { DateTimePickerAndroid: { open: jest.fn() } },
);
jest.useFakeTimers();
jest.setTimeout(120_000);

const MONDAY_NIGHT = '2027-02-08 22:00';
const make = Platform.OS === 'ios' ? 'iphone' : 'android';
const settle = (work = () => {}) =>
  act(async () => void (await work(), await jest.advanceTimersByTimeAsync(400)));

async function launch(phone, overrides = {}) {
  phone.kill();
  const { store, engine } = createApp({ ...phone.createDevice().device, ...overrides });
  render(
    <Provider store={store}>
      <EngineContext value={engine}>
        <Root />
      </EngineContext>
    </Provider>,
  );
  await settle();
}

async function press(control) {
  fireEvent.press(control, { nativeEvent: { pageX: 0, pageY: 0 } });
  await settle();
}

async function tap(...testIDs) {
  for (const testID of testIDs) await press(screen.getByTestId(testID));
}

/** Gives the answer that the phone's own picker would. */
async function pick(testID, instant) {
  if (Platform.OS === 'ios') {
    return settle(() =>
      fireEvent(screen.getByTestId(testID), 'change', { nativeEvent: { timestamp: Date.parse(instant) } }),
    );
  }
  DateTimePickerAndroid.open.mockImplementation(({ onValueChange }) => onValueChange({}, new Date(instant)));
  return tap(testID);
}

beforeEach(() => Haptics.notificationAsync.mockClear());

test('a new user sets up a rotation with the native pickers, and is woken', async () => {
  const phone = new Phone(MONDAY_NIGHT, { make });
  phone.system.permission = 'undetermined';
  await launch(phone);
  await tap('onboarding-continue');
  expect(screen.queryAllByText(/Face ID/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  await tap('onboarding-continue', 'onboarding-continue');
  for (const [name, wake] of [
    ['A', '07:00'],
    ['B', '06:15'],
  ]) {
    await tap('context-add');
    fireEvent.changeText(screen.getByTestId('context-name'), name);
    await pick('context-wake', `2027-01-01T${wake}Z`);
    await tap('context-save');
  }
  await tap('contexts-done', 'home-rules', 'rule-add', 'rule-context-A', 'rule-context-B');
  await pick('rule-anchor', '2027-01-30T00:00Z');
  await tap('rule-save', 'rules-done');
  expect(screen.getByTestId('home-status')).toHaveTextContent('Armed, in 8 h 15 min');
  expect(screen.queryByText(/preview/)).toBeNull();
  expect(Haptics.notificationAsync.mock.calls).toEqual([['success']]);

  await settle(async () => {
    await phone.waitUntil('2027-02-09 06:15');
    phone.system.module.announce();
  });
  await tap('ringing-stop', 'home-history');
  expect(screen.getByTestId('history-row')).toHaveTextContent(/B06:15rang/);
  expect(pending(phone)).toEqual(['2027-02-10T06:15Z']);
});

test('a refusal shows the banner, and Retry arms', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone);
  phone.system.refusing = true;
  await tap('home-override', 'override-context-A', 'override-save');
  expect(screen.getByTestId('home-status')).toHaveTextContent('Alarm not armed');
  phone.system.refusing = false;
  await press(screen.getByText('Retry'));
  expect(screen.getByTestId('home-status')).toHaveTextContent(/^Armed/);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['success']]);
});

test('a return to the foreground repairs a lost alarm and shows what would mute it, without vibrating', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  const openSettings = jest.fn(async () => {});
  await launch(phone, { alarm: { ...phone.system.module, openSettings } });
  Object.assign(phone.system, { pending: [], hindrances: ['doNotDisturb'] });
  await settle(() => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
  await waitFor(() => expect(pending(phone)).toEqual(['2027-02-09T06:15Z']));
  expect(screen.getByText('Do Not Disturb is set to silence alarms.')).toBeOnTheScreen();
  await press(screen.getByText('Open settings'));
  expect([openSettings.mock.calls, Haptics.notificationAsync.mock.calls]).toEqual([[['doNotDisturb']], []]);
});

test('without the native half, Home says that the alarm is not armed', async () => {
  await launch(await setUpPhone(MONDAY_NIGHT, { make }), { alarm: systemAlarm });
  expect(screen.getByTestId('home-status')).toHaveTextContent('Alarm not armed');
  expect(screen.getByText(/This build has no system alarm/)).toBeOnTheScreen();
});
