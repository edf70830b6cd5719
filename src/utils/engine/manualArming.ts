import { addDays } from '../planning/days';
import type { Progress } from '../storage/schema';
import type { PhoneStatus } from './phoneStatus';
import type { Year } from './year';

/**
 * The last date that the module may arm without background arming. Opening the app moves it to the
 * first alarm after today. Otherwise it stays, and it never comes before an alarm that is held.
 */
export function lastDateToArm({ list }: Year, { openDates }: Progress, phone: PhoneStatus, isInUse: boolean) {
  const today = phone.now.date;
  const nextAlarm =
    list.mornings.find(({ date, minutes }) => date > today && minutes !== null)?.date ?? today;
  // During a ring the module names only that alarm, though it may already hold the next.
  const held = phone.alarm && (phone.alarm.status === 'armed' ? phone.alarm.date : nextAlarm);
  const before = phone.list?.armThrough ?? held ?? today;
  // If the clock has gone back it may be wrong, and what was armed under the right one must stay.
  const mayBeBehind = (openDates[1] ?? '') > addDays(today, 2);
  return isInUse && !(mayBeBehind && before > nextAlarm) ? nextAlarm : before;
}
