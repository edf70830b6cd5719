// The evening time, with the picker that each phone loads.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { saveBackup } from '../../utils/testing/backups';
import { pick, settle, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';

jest.useFakeTimers();

const isApple = Platform.OS === 'ios';
const make = isApple ? 'iphone' : 'android';

const isRefused = () => screen.queryByText('Choose a time from 17:00 to 23:30.') !== null;
const field = () => screen.getByTestId('settings-evening');
const shown = () =>
  isApple
    ? new Date(field().props.date).toISOString().slice(11, 16)
    : field().props.accessibilityLabel.slice(-5);

const choose = (time) => pick('settings-evening', `2027-01-01T${time}Z`);

async function openSettings(options = {}) {
  const phone = await setUpPhone('2027-02-08 12:00', { make, ...options });
  phone.cloud.picked = await saveBackup(phone);
  await show(phone.app);
  await tap('home-settings');
  return phone;
}

test.each([
  ['a saved time', ['22:15']],
  ['a saved and then a refused time', ['22:15', '16:00']],
  ['a refused time', ['16:00']],
])('after %s, a restore and Back, Settings shows the file’s evening time', async (_what, times) => {
  await openSettings();
  for (const time of times) await choose(time);
  expect([shown(), isRefused()]).toEqual([times.at(-1), times.includes('16:00')]);
  await tap('settings-backup', 'backup-import', 'confirm');
  await tap(screen.getByRole('button', { name: 'Back' }));
  expect([shown(), isRefused()]).toEqual(['20:00', false]);
});

test('the picker does not jump back when an earlier choice is saved late', async () => {
  const waiting = [];
  let isSlow = false;
  const tamper = ({ alarm, ...device }) => {
    const readJournal = () =>
      isSlow ? new Promise((goOn) => waiting.push(goOn)).then(alarm.readJournal) : alarm.readJournal();
    return { ...device, alarm: { ...alarm, readJournal } };
  };
  const phone = await openSettings({ tamper });
  const stored = () => phone.state.snapshot.settings.eveningMinutes;
  isSlow = true;
  await choose('21:00');
  await choose('21:30');
  await settle(waiting.shift());
  expect([stored(), shown()]).toEqual([1260, '21:30']);
  isSlow = false;
  await settle(waiting.shift());
  expect([stored(), shown()]).toEqual([1290, '21:30']);
});
