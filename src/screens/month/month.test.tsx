import { act, renderHook } from '@testing-library/react-native';

import * as stays from '../../utils/format/stays';
import { createApp } from '../../utils/store/app';
import { show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { useDateChoice } from './useDateChoice';

jest.useFakeTimers();

test('a tap draws only its own week again', async () => {
  const phone = await setUpPhone('2027-02-08 22:00');
  phone.kill();
  await show(createApp(phone.createDevice().device));
  await tap('home-month', 'month-break');
  const drawing = jest.spyOn(stays, 'staysOf');
  await tap('day-2027-02-17');
  expect(drawing).toHaveBeenCalledTimes(1);
});

test('single dates are tapped one after another, and a second tap takes one back', () => {
  const { result } = renderHook(() => useDateChoice());
  for (const day of ['17', '10', '12', '17']) act(() => result.current.choose(`2027-02-${day}`));
  expect(result.current.chosen).toEqual(['2027-02-10', '2027-02-12']);
});
