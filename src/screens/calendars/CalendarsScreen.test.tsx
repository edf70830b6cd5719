// What only a phone shows: a list of calendars, a refused permission, and the way to the subscription.
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { CALENDAR_CACHE_TABLES } from '../../utils/storage/calendars';
import { timed } from '../../utils/testing/fakes/FakeCalendars';
import { setSubscribed, setUpCalendar } from '../../utils/testing/fakes/setUpCalendar';
import { show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { pending } from '../../utils/testing/views';

jest.useFakeTimers();

const MONDAY = '2027-01-11 14:00';
const TONIGHT = timed('Kids', '2027-01-11 18:00', '2027-01-12 08:00');

async function open(phone) {
  phone.kill();
  await show(phone.app);
}

test('a calendar is chosen from the phone’s list and linked, and access taken away leads to the settings', async () => {
  const phone = await setUpPhone(MONDAY, { rules: [] });
  const { device } = phone.calendars;
  device.add('Work');
  device.add('Family', [TONIGHT]);
  await open(phone);
  await tap('home-settings', 'settings-calendars', 'calendar-connect-device', 'calendar-choose-Family');
  await tap('calendar-offer-done', 'calendar-link', 'rule-context-B', 'rule-save');
  expect(pending(phone)).toEqual(['2027-01-12T06:15Z']);

  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  device.hasAccess = false;
  await tap('calendar-sync');
  screen.getByText(/Calendar access is not allowed/);
  await tap('calendar-remedy');
  expect([openSettings.mock.calls.length, pending(phone)]).toEqual([1, ['2027-01-12T06:15Z']]);
  await tap(screen.getByLabelText('Back'));
  await tap(screen.getByLabelText('Back'));
  screen.getByText('“Family” is not being read, and needs your attention.');
});

test('a keyword for a calendar that shows only free and busy is refused, with the reason', async () => {
  const phone = await setUpPhone(MONDAY, { rules: [] });
  phone.calendars.device.add('Work', [{ ...TONIGHT, title: '' }]).isBusyOnly = true;
  await open(phone);
  await tap(
    'home-settings',
    'settings-calendars',
    'calendar-connect-device',
    'calendar-link',
    'rule-context-B',
  );
  fireEvent.changeText(screen.getByTestId('rule-keyword'), 'kids');
  await tap('rule-save');
  // Beside the field, and beside Save.
  expect(screen.getAllByText(/only free and busy/)).toHaveLength(2);
  expect(phone.state.snapshot.rules).toEqual([]);
  fireEvent.changeText(screen.getByTestId('rule-keyword'), '');
  await tap('rule-save');
  expect(pending(phone)).toEqual(['2027-01-12T06:15Z']);
});

test('after a restore Home says why it asks, and leads to connecting', async () => {
  const { phone } = await setUpCalendar(MONDAY, []);
  for (const table of CALENDAR_CACHE_TABLES) phone.disk.raw.exec(`DELETE FROM ${table}`);
  await open(phone);
  screen.getByText(
    '“Family” has not been read on this phone, so the app asks instead of taking your usual place.',
  );
  await tap('home-calendar-note', 'calendar-remedy');
  expect(pending(phone)).toEqual(['2027-01-12T07:00Z']);
});

test('while locked, all but disconnecting leads to the subscription', async () => {
  const { phone } = await setUpCalendar(MONDAY, [TONIGHT], { hasStore: true });
  await setSubscribed(phone, false);
  await open(phone);
  screen.getByText(/^Calendars are not read without the subscription/);
  await tap('home-settings', 'settings-calendars');
  await tap('calendar-sync', 'paywall-close', 'calendar-connect-google', 'paywall-close');
  await tap('calendar-disconnect', 'confirm');
  await tap(screen.getByLabelText('Back'));
  expect(phone.state.snapshot.calendarSources).toEqual([]);
  // A purchase leads on to what was asked for.
  await tap('settings-calendars', 'paywall-subscribe');
  screen.getByTestId('calendar-connect-device');
});
