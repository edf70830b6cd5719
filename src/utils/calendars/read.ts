// Fetching a calendar's year, whole and in time.
import pTimeout, { TimeoutError } from 'p-timeout';

import { instantOf } from '../../../plugins/system-alarm';
import { zoneOf } from '../engine/calendars';
import type { Snapshot } from '../engine/snapshot';
import { UNTITLED } from '../format/calendars';
import { dayNumber } from '../planning/days';
import type { Span } from '../planning/ruleTypes/ruleType';
import { cleanName } from '../planning/names';
import { MORNINGS_AHEAD } from '../planning/types';
import { DAY } from '../planning/units';
import type { CalendarKind } from '../storage/schema';
import { isNamesake, type ListedCalendar } from './identity';
import { CalendarError, type CalendarPorts, MAX_EVENTS, type OfferedCalendar } from './ports';

/** What an all-day event means for a morning depends on its neighbours, and its date on the zone. */
const MARGIN_DAYS = 2;

const LONGEST_TITLE = 80;

const tidyTitle = (title: string) =>
  [...cleanName(title)].slice(0, LONGEST_TITLE).join('') || UNTITLED.calendar;

/** The days that a sync covers, in the zone where the phone is. */
export function yearAhead({ now, morning }: Snapshot, ports: CalendarPorts) {
  const today = dayNumber(now.date);
  const span: Span = [
    today - MARGIN_DAYS,
    Math.max(today, dayNumber(morning?.date ?? now.date)) + MORNINGS_AHEAD,
  ];
  const offsetAt = ports.offsetsAround(now);
  return {
    now: now.epochMs,
    span,
    zone: zoneOf(now),
    instantOf: (date: string, minutes: number) => instantOf(date, minutes, offsetAt),
    period: { start: (span[0] - MARGIN_DAYS) * DAY, end: (span[1] + 1 + MARGIN_DAYS) * DAY, offsetAt },
  };
}
export type YearAhead = ReturnType<typeof yearAhead>;

/** Gives up on work that hangs or is `cancelled`, whether or not the work heeds its signal. */
export async function inTime<T>(
  ms: number,
  work: (signal: AbortSignal) => Promise<T>,
  cancelled?: AbortSignal,
) {
  if (cancelled?.aborted) throw new CalendarError('timedOut');
  const controller = new AbortController();
  try {
    return await pTimeout(work(controller.signal), { milliseconds: ms, signal: cancelled });
  } catch (error) {
    controller.abort();
    throw error instanceof TimeoutError || cancelled?.aborted ? new CalendarError('timedOut') : error;
  }
}

export function providerOf(kind: CalendarKind, { providers }: CalendarPorts) {
  const provider = providers[kind];
  if (!provider) throw new CalendarError('refused');
  return provider;
}

export async function listCalendars(
  kind: CalendarKind,
  ports: CalendarPorts,
  cancelled?: AbortSignal,
): Promise<ListedCalendar[]> {
  const offered = await inTime(
    ports.patienceMs,
    async (signal) => providerOf(kind, ports).calendars(signal),
    cancelled,
  );
  const tidied = offered.map((calendar) => ({ ...calendar, title: tidyTitle(calendar.title) }));
  return tidied.map((calendar) => ({
    ...calendar,
    hasNamesake: tidied.some((other) => other !== calendar && isNamesake(other, calendar)),
  }));
}

export async function fetchEvents(
  calendar: OfferedCalendar,
  year: YearAhead,
  ports: CalendarPorts,
  cancelled?: AbortSignal,
) {
  const events = await inTime(ports.patienceMs, (signal) => calendar.events(year.period, signal), cancelled);
  if (events.length > MAX_EVENTS) throw new CalendarError('tooMany');
  return events;
}
