// From events to days. The result does not depend on a link's place or its choice for all-day events.
import { dateOf } from './days';
import type { Span } from './ruleTypes/ruleType';
import type { DayMarks } from './types';
import { DAY } from './units';

/** A timed event covers 04:00 on this day. */
export const OVERNIGHT = 1;
/** A timed event that covers no 04:00 starts on this day. */
export const DAYTIME = 2;
/** An all-day event includes this day. */
export const ALL_DAY = 4;
/** A timed event starts on this day. */
export const STARTS = 8;

const DEAD_OF_NIGHT = 4 * 60;

/** The end is not part of it. An all-day event belongs to no zone, and runs between UTC midnights. */
export interface EventTime {
  start: number;
  end: number;
  allDay: boolean;
}

type InstantOf = (date: string, minutes: number) => number;

/** Gives, for an instant, the first day on which these local minutes come at or after it. */
function firstDayFrom(minutes: number, [first, last]: Span, instantOf: InstantOf) {
  const known = new Map<number, number>();
  const on = (day: number) =>
    known.get(day) ?? (known.set(day, instantOf(dateOf(day), minutes)).get(day) as number);
  return (instant: number) => {
    // Days beyond the span need not be told apart.
    let day = Math.min(last + 2, Math.max(first - 1, Math.floor(instant / DAY) - 1));
    while (day < last + 2 && on(day) < instant) day += 1;
    return day;
  };
}

export function marksOf(events: EventTime[], span: Span, instantOf: InstantOf): DayMarks {
  const [first, last] = span;
  const [morningFrom, midnightFrom] = [
    firstDayFrom(DEAD_OF_NIGHT, span, instantOf),
    firstDayFrom(0, span, instantOf),
  ];
  const layer = () => new Uint8Array(last - first + 1);
  const layers = { [OVERNIGHT]: layer(), [DAYTIME]: layer(), [ALL_DAY]: layer(), [STARTS]: layer() };
  const mark = (kind: keyof typeof layers, from: number, before: number) =>
    layers[kind].fill(kind, Math.max(0, from - first), Math.max(0, before - first));

  for (const { start, end, allDay } of events) {
    if (allDay) {
      mark(ALL_DAY, start / DAY, end / DAY);
      continue;
    }
    const dayAfter = midnightFrom(start + 1);
    mark(STARTS, dayAfter - 1, dayAfter);
    if (morningFrom(start) < morningFrom(end)) mark(OVERNIGHT, morningFrom(start), morningFrom(end));
    else mark(DAYTIME, dayAfter - 1, dayAfter);
  }
  const days: DayMarks = {};
  const all = Object.values(layers);
  for (let day = first; day <= last; day++) {
    const kinds = all.reduce((sum, each) => sum + (each[day - first] ?? 0), 0);
    if (kinds > 0) days[day] = kinds;
  }
  return days;
}
