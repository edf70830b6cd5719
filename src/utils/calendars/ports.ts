import type { Clock } from '../../../plugins/system-alarm';
import type { DeviceClock } from '../engine/ports';
import type { EventTime } from '../planning/eventMarks';
import type { CalendarKind, CalendarProblem } from '../storage/schema';

export const MAX_EVENTS = 20_000;
export const MAX_FILE_MB = 20;

/** One occurrence that is neither cancelled nor declined. A time that could not be read is NaN. */
export interface CalendarEvent extends EventTime {
  /** The occurrences of a series may share it. */
  id: string;
  /** Only ever held in memory. */
  title: string;
}

/** The instants that an event must overlap, and the zone that the phone is in. */
export interface Period {
  start: number;
  end: number;
  offsetAt: Clock['offsetAt'];
}

export interface OfferedCalendar {
  /** The same calendar has another on another phone. */
  id: string;
  title: string;
  /** Tells two of one title apart. */
  account: string | null;
  /** All of them or a `CalendarError`, never a part. It may stop once it has more than `MAX_EVENTS`. */
  events(period: Period, signal: AbortSignal): Promise<CalendarEvent[]>;
}

export interface CalendarProvider {
  /** Asks the user for access. False if they backed out. */
  connect(): Promise<boolean>;
  /** Never asks the user anything. */
  calendars(signal: AbortSignal): Promise<OfferedCalendar[]>;
  /** Gives up whatever access an app can give up. */
  disconnect(): Promise<void>;
}

export interface CalendarPorts extends Pick<DeviceClock, 'offsetsAround'> {
  /** Google is null in a build without a client id. */
  providers: Record<CalendarKind, CalendarProvider | null>;
  isOnline(): Promise<boolean>;
  randomId(): string;
  /** How long a list of calendars, or one calendar's events, may take. */
  patienceMs: number;
}

/** It has no cause, because a library's error can hold an event's title or the access token. */
export class CalendarError extends Error {
  constructor(readonly problem: CalendarProblem) {
    super(`The calendar could not be read: ${problem}`);
  }
}

export const problemOf = (error: unknown): CalendarProblem =>
  error instanceof CalendarError ? error.problem : 'failed';
