import { screen } from '@testing-library/react-native';
import { Platform, Share } from 'react-native';

import { createApp } from '../../utils/store/app';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { settle, show, tap } from '../../utils/testing/phoneScreens';
import { between, context, dayKind, everyDay, givingKinds, onBreak } from '../../utils/testing/examples';
import { linked } from '../../utils/testing/fakes/FakeCalendars';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

const MONDAY_NIGHT = '2027-02-08 22:00';
const isIphone = Platform.OS === 'ios';
const make = isIphone ? 'iphone' : 'android';

async function launch(phone) {
  phone.kill();
  await show(createApp(phone.createDevice().device));
}

test('a shared log tells what happened in the last 30 days, and has no name in it', async () => {
  const phone = await setUpPhone('2027-01-05 22:00', {
    make,
    contexts: [context('Secret flat', 420), context('Secret cabin', 375)],
    dayKinds: [dayKind('shift', 'Secret shift', { 'Secret flat': 300, 'Secret cabin': 280 })],
    rules: [
      everyDay('Secret cabin'),
      { ...onBreak('off', '2027-01-07', '2027-02-08'), name: 'Secret holiday' },
      givingKinds(between('Secret shift', '2027-02-09', '2027-02-09')),
    ],
  });
  phone.calendars.device.add('Secret calendar', []);
  await phone.app.calendars.connect('device');
  const saved = await phone.submit({
    type: 'saveRule',
    rule: linked('Secret flat', { keyword: 'secret' }),
    found: [],
  });
  expect([saved.errors, phone.state.snapshot.calendarSources.length]).toEqual([undefined, 1]);
  for (const [time, button] of [
    ['2027-01-06 06:15', 'stop'],
    ['2027-02-09 04:40', 'snooze'],
    ['2027-02-09 04:49', 'stop'],
  ]) {
    await phone.waitUntil(time);
    phone.press(button);
    await phone.wake();
  }
  phone.system.hindrances = ['notificationsDenied'];
  const share = jest.spyOn(Share, 'share').mockRejectedValueOnce(new Error('No sheet'));
  share.mockResolvedValue({ action: 'sharedAction' });
  await launch(phone);
  await tap('home-settings', 'settings-help', 'help-log', 'log-share');
  expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
  await tap('log-share');
  expect(screen.queryByText(/could not be shared/)).toBeNull();
  const { message } = share.mock.calls[1][0];
  expect(message).not.toMatch(/secret|Jan/i);
  expect(message).toMatch(/^Wake Time Planner \d+\.\d+\.\d+, (iOS|Android)/);
  expect(message).toContain('notificationsDenied');
  expect(message).toContain('Wed 10 Feb 2027\n  Tue 9 Feb, 04:40  Armed for 06:15');
  expect(message).toMatch(/Tue 9 Feb 2027\n {2}04:40 {2}Rang\n {2}04:40 {2}Snoozed\n[^]*04:49 {2}Stopped$/);
});

test('each refusal of a test ring names its cause, and a hindrance opens its setting', async () => {
  const opened = [];
  const tamper = (device) => ({
    ...device,
    alarm: {
      ...device.alarm,
      openSettings: (topic) => (opened.push(topic), device.alarm.openSettings(topic)),
    },
  });
  const phone = await setUpPhone(MONDAY_NIGHT, { make, tamper });
  phone.system.hindrances = ['notificationsDenied'];
  await launch(phone);
  phone.system.refusing = true;
  await tap('home-settings', 'settings-help', 'test-ring');
  expect(screen.getByText(/The phone refused the test ring/)).toBeOnTheScreen();
  phone.system.refusing = false;
  phone.system.permission = 'denied';
  await tap('test-ring');
  expect(screen.getByText(/so no test can ring/)).toBeOnTheScreen();
  await tap(screen.getByRole('button', { name: 'Open settings' }), screen.getByText('Notifications'));
  expect(opened).toEqual(['alarms', 'notificationsDenied']);

  await tap('test-ring');
  expect(screen.getByText('Lock your phone now')).toBeOnTheScreen();
  await settle(() => (phone.system.restart(phone.system.now + 60_000), phone.system.module.announce()));
  expect(screen.getByText('It did not ring')).toBeOnTheScreen();

  await settle(async () => (await phone.waitUntil('2027-02-09 06:15'), phone.system.module.announce()));
  await tap('ringing-snooze');
  await tap(screen.getAllByLabelText('Back').at(-1), 'test-ring-again');
  expect(screen.getByText(/An alarm is snoozed/)).toBeOnTheScreen();
});

test('Android can vibrate first, and an iPhone before 26.1 says that its standard sound plays', async () => {
  const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue('26.0.1');
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone);
  await tap('home-contexts', 'context-card-B', 'context-sound-siren');
  expect(screen.queryAllByText(/standard sound until/)).toHaveLength(isIphone ? 1 : 0);
  version.mockReturnValue('26.1');
  await tap('context-sound-dawn');
  expect([phone.system.heard, screen.queryByText(/standard sound until/)]).toEqual(['dawn', null]);
  if (isIphone) expect(screen.queryByTestId('context-vibrate')).toBeNull();
  else await tap('context-vibrate');
  await tap('context-save');
  expect([phone.system.heard, JSON.parse(phone.system.ledgerFile).list.ringStyles]).toEqual([
    null,
    [
      { label: 'A', sound: 'standard', vibratesFirst: false },
      { label: 'B', sound: 'dawn', vibratesFirst: !isIphone },
    ],
  ]);
});
