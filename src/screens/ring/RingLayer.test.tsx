import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApp } from '../../utils/store/app';
import { restore, saveBackup } from '../../utils/testing/backups';
import { Phone } from '../../utils/testing/phone';
import { settle, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { pending } from '../../utils/testing/views';

jest.useFakeTimers();

const MONDAY_NIGHT = '2027-02-08 22:00';
const make = Platform.OS === 'ios' ? 'iphone' : 'android';

async function launch(phone) {
  phone.kill();
  await show(createApp(phone.createDevice().device));
}

const ringAt = (phone, time) =>
  settle(async () => {
    await phone.waitUntil(time);
    phone.system.module.announce();
  });

test('a ring after a restore has Stop and Snooze, though onboarding is unfinished', async () => {
  const phone = new Phone(MONDAY_NIGHT, { make });
  expect(await restore(phone, await saveBackup(await setUpPhone(MONDAY_NIGHT)))).toBeNull();
  await launch(phone);
  expect(screen.getByTestId('onboarding-continue')).toBeOnTheScreen();
  await ringAt(phone, '2027-02-09 06:15');
  await tap('ringing-snooze');
  expect(pending(phone)).toEqual(['2027-02-09T06:24Z']);
  await tap('ringing-stop');
  expect([screen.queryByTestId('ringing-stop'), pending(phone)]).toEqual([null, ['2027-02-10T06:15Z']]);
  expect(screen.getByTestId('onboarding-continue')).toBeOnTheScreen();
});

test('a ring over an editor keeps what was typed, and comes back after a snooze', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { make });
  await launch(phone);
  await tap('home-contexts', 'context-add');
  fireEvent.changeText(screen.getByTestId('context-name'), 'Cabin');
  await ringAt(phone, '2027-02-09 06:15');
  await tap('ringing-snooze');
  await tap(screen.getAllByLabelText('Back').at(-1));
  expect([screen.queryByTestId('ringing-stop'), screen.getByTestId('context-name').props.value]).toEqual([
    null,
    'Cabin',
  ]);
  await ringAt(phone, '2027-02-09 06:24');
  await tap('ringing-stop');
  expect(pending(phone)).toEqual(['2027-02-10T06:15Z']);
});
