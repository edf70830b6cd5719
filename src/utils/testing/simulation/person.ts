import type { Context, Rule, Wake } from '../../planning/types';
import type { Settings } from '../../storage/schema';
import type { PhoneOptions } from '../phone';
import type { Life } from './life';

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
  settings?: Partial<Pick<Settings, 'eveningMinutes' | 'unanswered'>>;
}

export interface Person extends Wants {
  name: string;
  /** How they put it to the app. */
  rules: Rule[];
  /** They set the app up within four weeks of this date. */
  from: string;
  /** Home first. With more, they fly round the world, in either direction. */
  zones: [string, ...string[]];
  /** Minutes after the evening's midnight, so above 1440 is past the next one. */
  bedtime: number;
  /** Habits of their own. It is called once for each life, so what it gives may keep state. */
  habits?(): Habits;
}

export interface Habits {
  phone?: Pick<PhoneOptions, 'hasStore' | 'tamper'>;
  /** Runs once the contexts, rules and settings are saved. */
  setUp?(life: Life): void | Promise<void>;
  /** Runs each noon that the phone is on. It may use the app, and change `life.wishes`. */
  daily?(life: Life): void | Promise<void>;
  /** Runs as the light goes out. */
  atBedtime?(life: Life, tomorrow: string): void;
  /** Runs after the last morning, before History is checked. */
  atEnd?(life: Life): Promise<void>;
}
