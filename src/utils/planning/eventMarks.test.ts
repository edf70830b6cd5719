import * as fc from 'fast-check';
import moment from 'moment-timezone';

import { dateOf, dayNumber } from './days';
import { DAYTIME, marksOf, OVERNIGHT, STARTS } from './eventMarks';

const HOUR = 3_600_000;
const ZONES = [
  'Europe/London',
  'America/Santiago',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
  'Asia/Kathmandu',
];

test('a timed event marks its start date and each 04:00 that it covers, in any zone and across clock changes', () => {
  const span = [dayNumber('2027-03-24'), dayNumber('2027-04-08')];
  const events = fc.tuple(fc.integer({ min: -400, max: 2000 }), fc.oneof(fc.nat(60), fc.nat(2500)));
  fc.assert(
    fc.property(fc.constantFrom(...ZONES), events, (zone, [quarters, length]) => {
      const start = Date.parse('2027-03-24') + (quarters * HOUR) / 4;
      const end = start + (length * HOUR) / 4;
      const at = (date, minutes) => moment.tz(`${date} 0${minutes / 60}:00`, zone).valueOf();
      const near = Array.from({ length: 70 }, (_, index) => span[0] - 10 + index);
      const covered = near.filter((day) => start <= at(dateOf(day), 240) && at(dateOf(day), 240) < end);
      const startDay = dayNumber(moment.tz(start, zone).format('YYYY-MM-DD'));
      const marks = Object.fromEntries(covered.map((day) => [day, OVERNIGHT]));
      marks[startDay] = STARTS + (covered.length > 0 ? (marks[startDay] ?? 0) : DAYTIME);
      expect(marksOf([{ start, end, allDay: false }], span, at)).toEqual(
        Object.fromEntries(Object.entries(marks).filter(([day]) => day >= span[0] && day <= span[1])),
      );
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('an event of a thousand years marks the span and no more', () => {
  const events = [false, true].map((allDay) => ({
    start: Date.parse('1500-01-01'),
    end: Date.parse('2500-01-01'),
    allDay,
  }));
  const marks = marksOf(events, [20_000, 20_002], (date, minutes) => Date.parse(date) + minutes * 60_000);
  expect(marks).toEqual({ 20000: 5, 20001: 5, 20002: 5 });
});
