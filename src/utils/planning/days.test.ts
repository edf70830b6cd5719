import moment from 'moment';

import { dateOf, dayNumber, isoWeekOf, weekdayOf } from './days';

test('day numbers agree with moment on every day from 1969 to 2101', () => {
  const wrong = [];
  for (let day = -365, date = moment.utc('1969-01-01'); date.year() <= 2101; day++, date.add(1, 'day')) {
    const written = date.format('YYYY-MM-DD');
    if (
      dateOf(day) !== written ||
      dayNumber(written) !== day ||
      weekdayOf(day) !== date.isoWeekday() ||
      isoWeekOf(day) !== date.isoWeek()
    )
      wrong.push(written);
  }
  expect(wrong).toEqual([]);
});
