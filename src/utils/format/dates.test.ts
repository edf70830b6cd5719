import { formatTime } from '../planning/time';
import { countdown, dateSpan, dayLabel, mondayOf, nearDate } from './dates';

test('the day label says which morning is meant', () => {
  expect(dayLabel({ date: '2027-02-09' }, '2027-02-08')).toBe('Tomorrow, Tuesday');
  expect(dayLabel({ date: '2027-02-09' }, '2027-02-09')).toBe('This morning, Tuesday');
  expect(dayLabel({ date: '2027-02-09', wakeMinutes: 960 }, '2027-02-09')).toBe('Today, Tuesday');
  expect(dayLabel({ date: '2027-02-09' }, '2027-02-07')).toBe('Tuesday 9 February');
});

test('a weekday stands alone only within the week', () => {
  expect(nearDate('2027-02-14', '2027-02-08')).toBe('Sun');
  expect(nearDate('2027-02-15', '2027-02-08')).toBe('Mon 15 Feb');
});

test('spans repeat nothing, and weeks start on Monday', () => {
  expect(dateSpan('2027-02-08', '2027-02-14')).toBe('8 – 14 Feb 2027');
  expect(dateSpan('2027-02-22', '2027-03-01')).toBe('22 Feb – 1 Mar 2027');
  expect(dateSpan(mondayOf('2027-01-03'), '2027-01-03')).toBe('28 Dec 2026 – 3 Jan 2027');
});

test('the countdown rounds up', () => {
  expect([1, 3_600_000, 20_641_000].map(countdown)).toEqual(['1 min', '1 h', '5 h 45 min']);
});

test('midnight and noon read right on both clocks', () => {
  expect([0, 720, 1439].map((minutes) => formatTime(minutes))).toEqual(['00:00', '12:00', '23:59']);
  expect([0, 720, 1439].map((minutes) => formatTime(minutes, true))).toEqual([
    '12:00 AM',
    '12:00 PM',
    '11:59 PM',
  ]);
});
