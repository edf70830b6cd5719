import { addDays } from '../planning/days';
import { MINUTE } from '../planning/units';
import type { Entitlement, Progress } from '../storage/schema';
import type { PhoneStatus } from './phoneStatus';
import type { Year } from './year';

/** A phone whose clock is this near the store's latest answer has the right time. */
const CLOCKS_AGREE_WITHIN = 5 * MINUTE;

const latest = (...dates: string[]) => dates.reduce((a, b) => (a > b ? a : b));

/**
 * The last date that the module may arm without background arming. Opening the app moves it to the
 * first alarm after today, and a pass in the background leaves it.
 */
export function lastDateToArm(
  { list }: Pick<Year, 'list'>,
  { open, openDates }: Progress,
  phone: PhoneStatus,
  isInUse: boolean,
  entitlement: Entitlement | null,
) {
  const { date: today, epochMs: now } = phone.now;
  const before = phone.list?.armThrough;
  if (before && !isInUse) return before;

  const firstAlarmFrom = (from: string) =>
    list.mornings.find(({ date, minutes }) => date >= from && minutes !== null)?.date ?? addDays(from, -1);
  // An alarm just after midnight can be over on its eve, by "I'm up".
  const from = latest(addDays(today, 1), open.date);
  const storeTime = entitlement?.lastCheckedAt ?? -Infinity;
  if (Math.abs(now - storeTime) <= CLOCKS_AGREE_WITHIN) return firstAlarmFrom(from);

  // The clock may be behind, and what was armed under the right one must stay.
  const storeTomorrow = storeTime > now ? addDays(phone.localTimeAt(storeTime).date, 1) : from;
  const furthest = latest(storeTomorrow, ...openDates);
  return furthest > from
    ? latest(firstAlarmFrom(from), before ?? firstAlarmFrom(furthest))
    : firstAlarmFrom(from);
}
