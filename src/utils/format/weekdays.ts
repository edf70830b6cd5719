import { t } from '@lingui/core/macro';

import { capitalise, shortWeekdayName } from './dates';

export function weekdaysInWords(weekdays: readonly number[]): string {
  const weekendDays = weekdays.filter((weekday) => weekday > 5).length;
  if (weekdays.length === 7) return t`Every morning`;
  if (weekdays.length === 5 && weekendDays === 0)
    return t({ message: 'Weekdays', comment: 'Monday to Friday' });
  if (weekdays.length === 2 && weekendDays === 2) return t`Weekends`;
  return capitalise(weekdays.map(shortWeekdayName).join(', '));
}
