// The screens as a phone loads them, with the cloud that only a phone has.
import 'react-native-gesture-handler/jestSetup';

import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { Phone } from '../../utils/testing/phone';
import { settle, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { pending } from '../../utils/testing/views';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.useFakeTimers();
jest.setTimeout(120_000);

const isApple = Platform.OS === 'ios';
const make = isApple ? 'iphone' : 'android';
const backups = ({ cloud }) => [...cloud.folder.keys()].filter((name) => name.endsWith('.backup'));
const shows = (words) => expect(screen.getByText(words)).toBeOnTheScreen();

async function backedUpPhone() {
  const phone = await setUpPhone('2027-02-08 22:00', { make });
  await phone.app.backup.switchOn();
  await phone.wake();
  phone.cloud.sync();
  phone.kill();
  return phone;
}

test('a new phone restores in onboarding, is asked for both permissions, and lands on Home armed', async () => {
  const phone = new Phone('2027-02-13 15:00', { make });
  phone.cloud.joinAccountOf((await backedUpPhone()).cloud);
  Object.assign(phone.system, { permission: 'undetermined', hindrances: ['notificationsDenied'] });
  phone.cloud.gathering = isApple ? 'unfinished' : null;
  await show(phone.app);
  shows(isApple ? 'Restore from backup' : 'Restore backup of Mon 8 Feb');
  if (isApple) expect(phone.cloud.calls).toEqual([]);
  await tap('backup-restore');
  if (isApple) {
    shows('Still looking for backups…');
    phone.cloud.gathering = null;
    await settle(() => void phone.cloud.pass(3000));
    shows(/Not downloaded yet/);
  }
  await tap('backup-found');
  shows(/Automatic backup will be on/);
  await tap('confirm');
  shows('Backup restored');
  expect(pending(phone)).toEqual([]);
  await tap('onboarding-continue', 'onboarding-continue');
  expect(screen.getByTestId('home-status')).toHaveTextContent(/^Armed/);
  expect([screen.queryByTestId('context-add'), phone.system.hindrances, pending(phone)]).toEqual([
    null,
    [],
    ['2027-02-14T06:15Z'],
  ]);
  expect(backups(phone)).toHaveLength(2);
});

test('the switch says what is known, names a problem, and asks before it goes off', async () => {
  const phone = await setUpPhone('2027-02-08 22:00', { make });
  await show(phone.app);
  await tap('home-settings', 'settings-backup');
  if (isApple) expect([phone.cloud.calls, screen.queryAllByTestId('backup-look').length]).toEqual([[], 1]);
  phone.cloud[isApple ? 'isSignedOut' : 'isPhoneFull'] = true;
  await tap('backup-switch');
  const status = () => expect(screen.getByTestId('backup-status'));
  status().toHaveTextContent(
    isApple ? /^Backup not available.*signed out of iCloud/ : /^Backup not available.*no free space/,
  );
  expect(screen.getByTestId('backup-switch')).toBeChecked();
  Object.assign(phone.cloud, { isSignedOut: false, isPhoneFull: false });
  await settle(() => void phone.app.wake('foreground'));
  status().toHaveTextContent(
    isApple ? /made just now.*waiting for iCloud/ : /made just now.*cannot see whether/,
  );
  phone.cloud.sync();
  await settle(() => void phone.cloud.pass(3000));
  status().toHaveTextContent(isApple ? /It is in your iCloud/ : /cannot see whether/);

  await tap('backup-switch');
  if (!isApple) await tap('backup-save-first');
  expect([backups(phone).length, phone.cloud.saved.length]).toEqual([1, isApple ? 0 : 1]);
  await tap('confirm');
  status().toHaveTextContent(/^Backup is off/);
  expect(backups(phone)).toHaveLength(isApple ? 1 : 0);
  if (!isApple) return;
  await tap('backup-look', 'backup-remove-all', 'confirm');
  expect(backups(phone)).toEqual([]);
});

test.each(
  isApple
    ? [
        ['confirm', 1],
        ['backup-remove', 0],
      ]
    : [['confirm', 0]],
)('Delete all data asks about the backups: %s leaves %i', async (answer, left) => {
  const phone = await backedUpPhone();
  await show(phone.app);
  await tap('home-settings', 'delete-all');
  shows(isApple ? /can stay in iCloud/ : 'Save a file first');
  await tap(answer);
  shows('One alarm, wherever you wake up');
  expect([backups(phone).length, pending(phone)]).toEqual([left, []]);
});

test('damaged data is restored from the phone’s own backup, which is not offered for removal', async () => {
  const phone = await backedUpPhone();
  phone.disk.load(Buffer.alloc(8192, 'x'));
  await show(phone.app);
  await tap('backup-restore');
  shows('This phone');
  expect(screen.queryByTestId('backup-remove-all')).toBeNull();
  await tap('backup-found', 'confirm');
  expect(screen.getByTestId('home-status')).toHaveTextContent(/^Armed/);
});
