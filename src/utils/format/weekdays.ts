import { shortWeekdayName } from './dates';

export function weekdaysInWords(weekdays: readonly number[]): string {
  const weekendDays = weekdays.filter((weekday) => weekday > 5).length;
  if (weekdays.length === 7) return 'Every morning';
  if (weekdays.length === 5 && weekendDays === 0) return 'Weekdays';
  if (weekdays.length === 2 && weekendDays === 2) return 'Weekends';
  return weekdays.map(shortWeekdayName).join(', ');
}
