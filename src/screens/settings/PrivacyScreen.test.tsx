import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApp } from '../../utils/store/app';
import { show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';

jest.useFakeTimers();

test('one row leads to each party that gets anything, with only this phone’s cloud', async () => {
  const phone = await setUpPhone('2027-02-08 22:00');
  phone.kill();
  await show(createApp(phone.createDevice().device));
  await tap('home-settings');
  expect(screen.queryByText(/RevenueCat/)).toBeNull();
  await tap('settings-privacy');
  const card = screen.getByTestId('privacy-parties');
  const clouds = [/iCloud.*not encrypt.*device backup/, /Google account.*not encrypt/];
  const [own, other] = Platform.OS === 'ios' ? clouds : clouds.reverse();
  for (const words of [/RevenueCat, also in limited mode/, /connect Google/, own, /watch/]) {
    expect(card).toHaveTextContent(words);
  }
  expect(card).not.toHaveTextContent(other);
  expect(screen.getByText('No place, rule or event goes to anyone else.')).toBeOnTheScreen();
});
