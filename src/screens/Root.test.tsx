import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AppState, Platform } from 'react-native';

import { systemAlarm } from '../../plugins/system-alarm';
import * as cells from '../utils/format/cells';
import * as dates from '../utils/format/dates';
import { createApp } from '../utils/store/app';
import { pending } from '../utils/testing/views';
import { Phone } from '../utils/testing/phone';
import { pick, settle, show, tap } from '../utils/testing/phoneScreens';
import { setUpPhone } from '../utils/testing/setUpPhone';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.useFakeTimers();

const MONDAY_NIGHT = '2027-02-08 22:00';
const make = Platform.OS === 'ios' ? 'iphone' : 'android';

async function launch(phone, overrides = {}) {
  phone.kill();
  await show(createApp({ ...phone.createDevice().device, ...overrides }));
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
  await tap(
    'contexts-done',
    'pattern-skip',
    'setup-skip',
    'home-rules',
    'rule-add',
    'rule-type-alternatingWeeks',
  );
  await tap('rule-context-A', 'rule-context-B');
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
  await tap(screen.getByText('Retry'));
  expect(screen.getByTestId('home-status')).toHaveTextContent(/^Armed/);
  expect(Haptics.notificationAsync.mock.calls).toEqual([['error'], ['success']]);
});

test('a return to the foreground repairs a lost alarm and shows what would mute it, without vibrating', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  const openSettings = jest.fn(async () => {});
  await launch(phone, { alarm: { ...phone.system.module, openSettings } });
  Object.assign(phone.system, { hindrances: ['doNotDisturb'] });
  phone.system.loseAlarms();
  await settle(() => AppState.addEventListener.mock.calls.at(-1)[1]('active'));
  await waitFor(() => expect(pending(phone)).toEqual(['2027-02-09T06:15Z']));
  expect(screen.getByText('Do Not Disturb is set to silence alarms.')).toBeOnTheScreen();
  await tap(screen.getByText('Open settings'));
  expect([openSettings.mock.calls, Haptics.notificationAsync.mock.calls]).toEqual([[['doNotDisturb']], []]);
});

test('without the native half, Home says that the alarm is not armed', async () => {
  await launch(await setUpPhone(MONDAY_NIGHT, { make }), { alarm: systemAlarm });
  expect(screen.getByTestId('home-status')).toHaveTextContent('Alarm not armed');
  expect(screen.getByText(/This build has no system alarm/)).toBeOnTheScreen();
});

test('a pattern, the month and the change sheet work with the phone’s own controls', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make, rules: [] });
  await launch(phone);
  await tap('home-rules', 'rules-pattern', 'pattern-twoTwoThree', 'pattern-first-B', 'pattern-save');
  await tap('home-month', 'day-2027-02-11');
  await pick('override-time', '2027-01-01T04:30Z');
  await tap('override-save');
  expect(screen.getByTestId('day-2027-02-11')).toHaveAccessibleName(
    'Thursday 11 February, A, 04:30, changed',
  );
});

test('a restricted battery is named on Home', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  phone.system.hindrances = ['batteryRestricted'];
  await launch(phone);
  expect(screen.getByText(/Battery use is restricted/)).toBeOnTheScreen();
});

test('a button for a morning that is over says that it changed nothing', async () => {
  let answer;
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone, {
    notifier: { ...phone.createDevice().device.notifier, onAnswer: (listener) => (answer = listener) },
  });
  await settle(() => answer({ date: '2027-02-08', contextId: 'A' }));
  expect(screen.getByText('Your answer changed nothing. That morning is already over.')).toBeOnTheScreen();
  await tap(screen.getByText('OK'));
  expect(screen.queryByText(/changed nothing/)).toBeNull();
});

test('a screen that throws offers no deletion, and keeps Stop and Snooze', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone);
  const broken = jest.spyOn(cells, 'cellWords').mockImplementation(() => null.words);
  await tap('home-month');
  expect([screen.queryAllByText('The app has a fault').length, screen.queryByTestId('delete-all')]).toEqual([
    1,
    null,
  ]);
  await settle(async () => {
    await phone.waitUntil('2027-02-09 06:15');
    phone.system.module.announce();
  });
  await tap('ringing-snooze', 'ringing-stop');
  broken.mockRestore();
  await tap('failure-retry');
  expect(screen.getByTestId('home-day')).toHaveTextContent('Tomorrow, Wednesday');
  logged.mockRestore();
});

test('a new minute changes the countdown, and does not draw the morning again', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone);
  const drawing = jest.spyOn(dates, 'dayLabel');
  await settle(() => phone.waitUntil('2027-02-08 22:01'), 60_000);
  expect(screen.getByTestId('home-status')).toHaveTextContent('Armed, in 8 h 14 min');
  expect(drawing).not.toHaveBeenCalled();
  drawing.mockRestore();
});
