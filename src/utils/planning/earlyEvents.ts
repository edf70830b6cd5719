// Mornings whose first event comes too soon after the alarm. They are only warned of: the alarm never moves by itself.
import { dateOf, dayNumber } from './days';
import type { EventTime } from './eventMarks';
import { ringMinutes } from './plans';
import type { Span } from './ruleTypes/ruleType';
import type { Plan } from './types';
import { DAY, MINUTE } from './units';

export const MAX_MINUTES_NEEDED = 3 * 60;
/** What starts before this belongs to the night before. */
const FIRST_START = 3 * 60;
const EARLY_WITHOUT_ALARM = 10 * 60;

/** For each day number, the local minutes at which its first event starts. */
export type FirstStarts = Partial<Record<string, number>>;

export interface EarlyEvent {
  date: string;
  startMinutes: number;
  /** The latest alarm that leaves the time needed. */
  wakeMinutes: number;
}

export function firstStartsOf(events: EventTime[], [first, last]: Span, offsetAt: (at: number) => number) {
  const starts: FirstStarts = {};
  for (const { start, allDay } of events) {
    if (allDay || Number.isNaN(start)) continue;
    const local = start + offsetAt(start) * MINUTE;
    const day = Math.floor(local / DAY);
    const minutes = Math.floor((local - day * DAY) / MINUTE);
    if (day >= first && day <= last && minutes >= FIRST_START && minutes < (starts[day] ?? Infinity))
      starts[day] = minutes;
  }
  return starts;
}

interface Watch {
  /** One for each watched calendar. */
  starts: FirstStarts[];
  minutesNeeded: number;
  /** By date, the start that the user has chosen to keep the alarm for. Only an earlier one warns again. */
  kept: Partial<Record<string, number>>;
}

export function earlyEventsIn(
  plans: Plan[],
  from: string,
  { starts, minutesNeeded, kept }: Watch,
): EarlyEvent[] {
  if (starts.length === 0) return [];
  const first = dayNumber(from);
  return plans.flatMap((plan, index) => {
    const startMinutes = Math.min(...starts.map((each) => each[first + index] ?? Infinity));
    const alarm = ringMinutes(plan);
    if (startMinutes >= (alarm === null ? EARLY_WITHOUT_ALARM : alarm + minutesNeeded)) return [];
    const date = dateOf(first + index);
    const isKept = startMinutes >= (kept[date] ?? Infinity);
    return isKept ? [] : { date, startMinutes, wakeMinutes: startMinutes - minutesNeeded };
  });
}
