// The change sheet's time and date fields, as each phone loads them.
import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApp } from '../../utils/store/app';
import { onWeekdays, otherwise } from '../../utils/testing/examples';
import { pick, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { pending } from '../../utils/testing/views';

jest.useFakeTimers();

async function onSundayAfternoon() {
  const make = Platform.OS === 'ios' ? 'iphone' : 'android';
  const phone = await setUpPhone('2027-02-14 14:00', { make, rules: [onWeekdays('B'), otherwise('A')] });
  phone.kill();
  await show(createApp(phone.createDevice().device));
  return phone;
}

test('a nap that has passed is refused, and a later one leaves Monday alone', async () => {
  const phone = await onSundayAfternoon();
  await tap('home-override', 'override-today');
  await pick('override-time', '2027-01-01T14:00Z');
  await tap('override-save');
  expect(screen.getByText('14:00 has already passed today.')).toBeOnTheScreen();
  expect(pending(phone)).toEqual(['2027-02-15T06:15Z']);
  await tap(screen.getByLabelText('15 minutes later'), 'override-save');
  expect(screen.getByTestId('home-time')).toHaveTextContent('14:15');
  expect(screen.getByTestId('day-2027-02-15')).toHaveAccessibleName(/B, 06:15$/);
});

test('a time goes with a swap whose other morning is picked by date', async () => {
  const phone = await onSundayAfternoon();
  await tap('home-override');
  await pick('override-time', '2027-01-01T04:30Z');
  await tap('override-swap');
  await pick('swap-date', '2027-02-20T00:00Z');
  await tap('override-save');
  expect(pending(phone)).toEqual(['2027-02-15T04:30Z']);
  expect(screen.getByTestId('day-2027-02-20')).toHaveAccessibleName(/B, 06:15, changed$/);
});
