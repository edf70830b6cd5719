// Which morning is open: the earliest that is not over, and so the one that Home shows.
import equal from 'fast-deep-equal';

import { addDays, daysBetween } from '../planning/days';
import { MINUTE } from '../planning/units';
import type { Morning, Progress } from '../storage/schema';
import type { Records } from '../storage/stored';
import { hasClosed, morningOfDate } from './mornings';
import { comesTwice, hasRungOrEndedEarly, isSameMorning, isSounding, type PhoneStatus } from './phoneStatus';

const OPEN_DATES_KEPT = 8;
const OPEN_DATES_KEPT_AFTER_A_LEAP = 32;

/** All that a pass knows when it moves on from the last one. */
export interface Situation {
  before: Progress;
  records: Records;
  phone: PhoneStatus;
  /** The records were changed just now, and `before` is from this same pass. */
  isEdited: boolean;
}

const clockReading = ({ now }: PhoneStatus) => ({ at: now.epochMs, offsetMinutes: now.offsetMinutes });

const wallTime = ({ at, offsetMinutes }: Progress['seen']) => at + offsetMinutes * MINUTE;

const isAhead = (morning: Morning, phone: PhoneStatus) =>
  !hasRungOrEndedEarly(phone, morning) && !hasClosed(morning, phone);

/**
 * Whether a morning that was over is open again. Travel west or a clock set back brings back any that is
 * ahead once more. An edit must give it an alarm: a day off that closed at 07:00 comes back at 07:30 with
 * an alarm for 09:00, but not because another place now wakes at 09:00.
 */
function comesBack(morning: Morning, { before, phone }: Situation) {
  if (!isAhead(morning, phone)) return false;
  const hasTimeGoneBack =
    morning.date > phone.now.date ||
    wallTime(clockReading(phone)) < wallTime(before.seen) ||
    comesTwice(phone, { date: morning.date, turn: morning.turn - 1 });
  // Only the alarm module can say that the morning has not rung.
  return hasTimeGoneBack || (morning.wakeMinutes !== null && phone.error === null);
}

/** An edit never moves the open morning's alarm into the past: at 05:30, changing 06:15 to 05:00 keeps 06:15. */
function withAlarmKept(planned: Morning, { before: { open }, phone, isEdited }: Situation): Morning {
  const heldMinutes = isSameMorning(phone.alarm, planned) ? phone.alarm?.minutes : undefined;
  const minutes = heldMinutes ?? (isEdited || open.kept ? open.wakeMinutes : null);
  if (planned.kind === 'off' || minutes === null || !hasClosed(planned, phone)) return planned;
  const shownMinutes = phone.localTimeAt(phone.instantOf(planned.date, minutes)).minutes;
  return { ...open, wakeMinutes: minutes, shownMinutes, closingMinutes: minutes, kind: 'alarm', kept: true };
}

/** The morning as Home would show it, or null if it is over. */
function ifOpen(planned: Morning, situation: Situation): Morning | null {
  const { before, phone } = situation;
  if (planned.date < before.open.date) return comesBack(planned, situation) ? planned : null;
  const wasOpen = isSameMorning(before.open, planned);
  if (isSounding(phone, planned)) {
    // An edit does not change a ring. But one that began before its time will ring again, as now planned.
    const beganOnTime = wasOpen && before.open.wakeMinutes !== null && hasClosed(before.open, phone);
    return beganOnTime ? before.open : planned;
  }
  const morning = wasOpen ? withAlarmKept(planned, situation) : planned;
  return isAhead(morning, phone) ? morning : null;
}

export function findOpenMorning(situation: Situation): Morning {
  const { before, records, phone } = situation;
  const yesterday = addDays(phone.now.date, -1);
  // An alarm at 23:55 is still yesterday's when its snooze ends at 00:04.
  const isYesterdayOpen = phone.alarm?.date === yesterday && before.open.date <= yesterday;
  for (let date = isYesterdayOpen ? yesterday : phone.now.date; ; date = addDays(date, 1)) {
    const open = ifOpen(morningOfDate(date, records, phone), situation);
    if (open) return open;
  }
}

/** Where the very first pass starts from. */
export const firstProgress = (records: Records, phone: PhoneStatus): Progress => ({
  open: morningOfDate(phone.now.date, records, phone),
  seen: clockReading(phone),
  openDates: [],
  snoozed: null,
});

/**
 * Latest first. The list has a year from each, so if 9 February 2027 is followed by a date in 2020, it holds
 * both years. More are kept after such a leap, so that days under the wrong date do not push the right one out.
 */
function recentOpenDates(open: string, earlier: string[]) {
  const dates = [...new Set([open, ...earlier])].slice(0, OPEN_DATES_KEPT_AFTER_A_LEAP);
  const hasLeapt = dates.some(
    (date, index) => Math.abs(daysBetween(date, dates[index - 1] ?? date)) > OPEN_DATES_KEPT,
  );
  return hasLeapt ? dates : dates.slice(0, OPEN_DATES_KEPT);
}

export const progressAt = (open: Morning, { before, phone }: Situation): Progress => ({
  ...before,
  open,
  seen: clockReading(phone),
  openDates: recentOpenDates(open.date, before.openDates),
});

/** The same morning is open, in the same zone, and the clock has not gone back. */
export const hasOnlyTimePassed = (open: Morning, { before, phone }: Situation) =>
  equal(open, before.open) &&
  phone.now.epochMs >= before.seen.at &&
  phone.now.offsetMinutes === before.seen.offsetMinutes;
