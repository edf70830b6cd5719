import type { Clock } from '../../../plugins/system-alarm';
import type { DeviceClock } from '../engine/ports';
import type { DatedNotices } from '../outputs/datedNotices';
import type { EventTime } from '../planning/eventMarks';
import type { CalendarKind, CalendarProblem } from '../storage/schema';

export const MAX_EVENTS = 20_000;
export const MAX_FILE_MB = 20;

/** One occurrence that is neither cancelled nor declined. A time that could not be read is NaN. */
export interface CalendarEvent extends EventTime {
  /** The occurrences of a series may share it. */
  id: string;
  /** Only ever held in memory. Empty if it is hidden from the user. */
  title: string;
  /** Why its times could not be read, where that is known. */
  problem?: CalendarProblem;
}

/** The instants that an event must overlap, and the zone that the phone is in. */
export interface Period {
  start: number;
  end: number;
  offsetAt: Clock['offsetAt'];
}

export interface OfferedCalendar {
  /** The same calendar has another on another phone, and may get another on this one. */
  id: string;
  title: string;
  /** Tells two of one title apart. Empty if it has none. */
  account: string;
  /** It is known to show only when its owner is free and busy, and no titles. */
  isBusyOnly?: boolean;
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

export interface WeeklyNotice {
  title: string;
  body: string;
  /** 1 is Monday. */
  weekday: number;
  minutes: number;
  /** The phone keeps it with the notification, so that it outlives the app and needs no database. */
  memo: string;
}

/** The one notification that a calendar is not being read. It has sound, and repeats without the app. */
export interface UnreadNoticePort {
  /** It first comes within a week, and takes the place of the one that waits. */
  schedule(notice: WeeklyNotice): Promise<void>;
  /** Null if none is scheduled. */
  memo(): Promise<string | null>;
  cancel(): Promise<void>;
  /** Takes one that has come off the screen. */
  dismiss(): Promise<void>;
}

export interface CalendarPorts extends Pick<DeviceClock, 'offsetsAround'> {
  /** Google is null in a build without a client id. */
  providers: Record<CalendarKind, CalendarProvider | null>;
  unreadNotice: UnreadNoticePort;
  /** They have sound. */
  earlyNotices: DatedNotices;
  isOnline(): Promise<boolean>;
  randomId(): string;
  /** How long a list of calendars, or one calendar's events, may take. */
  patienceMs: number;
}

/** It has no cause, because a library's error can hold an event's title or the access token. */
export class CalendarError extends Error {
  constructor(readonly problem: CalendarProblem) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- for developers
    super(`The calendar could not be read: ${problem}`);
  }
}

export const problemOf = (error: unknown): CalendarProblem =>
  error instanceof CalendarError ? error.problem : 'failed';
