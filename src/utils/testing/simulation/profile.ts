import type { Context, DayKind, Rule, Wake } from '../../planning/types';
import type { Settings } from '../../storage/schema';

/** Dates, as rrule gives them. */
export interface Mornings {
  between(first: Date, last: Date, inclusive: true): Date[];
}

/** Where someone wakes up. A later entry wins. The planner has no part in it. */
export type Calendar = [contextId: string, mornings: Mornings][];

/** What someone wants, written without the planner. */
export interface Wants {
  contexts: Context[];
  calendar: Calendar;
  /** The mornings that their date ranges cover, with the wake time if it is a break. */
  holidays?: [mornings: Mornings, wake?: Wake][];
  /** Their kinds of day, with the mornings that are known from the start. Of two, the first names a morning. */
  kinds?: [kind: DayKind, mornings: Mornings[]][];
  settings?: Partial<Pick<Settings, 'eveningMinutes' | 'unanswered'>>;
}

export interface Profile extends Wants {
  name: string;
  /** How they put it to the app. */
  rules: Rule[];
  /** They set the app up within four weeks of this date. */
  from: string;
  /** Home first. With more, they fly round the world, in either direction. */
  zones: [string, ...string[]];
  /** Minutes after the evening's midnight, so above 1440 is past the next one. */
  bedtime: number;
}

export function contextsByDate(calendar: Calendar, first: string, last: string): Map<string, string> {
  const byDate = new Map<string, string>();
  for (const [contextId, mornings] of calendar) {
    for (const morning of mornings.between(new Date(first), new Date(last), true)) {
      byDate.set(morning.toISOString().slice(0, 10), contextId);
    }
  }
  return byDate;
}
