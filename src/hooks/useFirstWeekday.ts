import { useCalendars } from 'expo-localization';

import { weekdayBefore } from '../utils/planning/days';

/** The day with which the phone's weeks begin. 1 is Monday, where Expo counts from Sunday. */
export function useFirstWeekday() {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? weekdayBefore(firstWeekday) : 1;
}
