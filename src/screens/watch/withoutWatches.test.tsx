// A build with none of the native halves of the watches and widgets.
import { screen } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';

import { registerWidget, watch } from '../../../plugins/watch';
import { createApp } from '../../utils/store/app';
import { show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';

jest.useFakeTimers();
jest.mock('react-native-android-widget', () => {
  throw new Error('AndroidWidget could not be found.');
});

test('the app starts and arms, and neither offers nor sells a watch or a widget', async () => {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
  registerWidget();
  expect(registerTask).not.toHaveBeenCalled();

  const make = Platform.OS === 'ios' ? 'iphone' : 'android';
  const phone = await setUpPhone('2027-02-08 22:00', { make, hasStore: true });
  phone.kill();
  await show(createApp({ ...phone.createDevice().device, watch }));
  expect(screen.getByTestId('home-status')).toHaveTextContent(/^Armed/);

  const mentions = () => screen.queryAllByText(/watch\b|wrist|widget/i).map(({ props }) => props.children);
  await tap('home-settings');
  expect(mentions()).toEqual([]);
  await tap('settings-subscription');
  expect(screen.getByText(/^Always free/)).toBeOnTheScreen();
  expect(mentions()).toEqual([]);
});
