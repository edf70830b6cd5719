import { laterWeekend, shifted, WEEKEND, weekendWake, withWake } from './weekTimes';

const FLAT = { defaultWake: 420, weekdayWake: { 3: 20, 6: 540, 7: 'off' } };

test('all times move together, a day that is off stays off, and none crosses midnight', () => {
  expect(shifted(FLAT, -20)).toMatchObject({ defaultWake: 400, weekdayWake: { 3: 0, 6: 520, 7: 'off' } });
  expect([shifted(FLAT, -21), shifted(FLAT, 900)]).toEqual([null, null]);
});

test('the weekend is set as one, leaves the other days alone, and has its later time again', () => {
  const off = withWake(FLAT, WEEKEND, 'off');
  const same = withWake(off, WEEKEND, null);
  expect([FLAT, off, same].map(weekendWake)).toEqual(['mixed', 'off', null]);
  expect(same.weekdayWake).toEqual({ 3: 20 });
  expect([off, same, { ...same, defaultWake: 1400 }].map(laterWeekend)).toEqual([540, 510, 1439]);
});
