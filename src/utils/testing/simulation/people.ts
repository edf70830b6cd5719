import { RRule, type Weekday } from 'rrule';

import type { Context, Rule } from '../../planning/types';
import { A, alternating, B, between, place, TWO_TWO_THREE, WEEK_ON_WEEK_OFF } from '../examples';

const { MO, TU, WE, TH, FR, SA, SU } = RRule;
const WHOLE_WEEK = [SA, SU, MO, TU, WE, TH, FR];

/** Where someone wakes up, written for rrule. A later entry wins. The planner has no part in it. */
export type Calendar = [contextId: string, mornings: RRule][];

const fortnightly = (start: string, byweekday: Weekday[], wkst = SA) =>
  new RRule({ freq: RRule.WEEKLY, interval: 2, wkst, byweekday, dtstart: new Date(start) }, true);

export const twoTwoThreeCalendar = (): Calendar => [
  ['A', fortnightly('2027-01-09', [SA, SU, MO, TH, FR])],
  ['B', fortnightly('2027-01-09', [TU, WE])],
  ['B', fortnightly('2027-01-16', [SA, SU, MO, TH, FR])],
  ['A', fortnightly('2027-01-16', [TU, WE])],
];

const weekOnWeekOffCalendar = (): Calendar => [
  ['A', fortnightly('2027-01-09', WHOLE_WEEK)],
  ['B', fortnightly('2027-01-16', WHOLE_WEEK)],
];

export function contextsByDate(calendar: Calendar, first: string, last: string): Map<string, string> {
  const byDate = new Map<string, string>();
  for (const [contextId, mornings] of calendar) {
    for (const morning of mornings.between(new Date(first), new Date(last), true)) {
      byDate.set(morning.toISOString().slice(0, 10), contextId);
    }
  }
  return byDate;
}

export interface Person {
  name: string;
  /** Home first. With more than one, the person moves between neighbours in the list. */
  zones: [string, ...string[]];
  contexts: Context[];
  rules: Rule[];
  calendar: Calendar;
  /** Minutes after the evening's midnight, so above 1440 is past the next one. */
  bedtime: number;
}

export const PEOPLE: Person[] = [
  {
    name: 'week on, week off',
    zones: ['Europe/Berlin'],
    contexts: [{ ...A, weekdayWake: { 6: 540, 7: 'off' } }, B],
    rules: WEEK_ON_WEEK_OFF,
    calendar: weekOnWeekOffCalendar(),
    bedtime: 21 * 60,
  },
  {
    name: '2-2-3',
    zones: ['America/New_York'],
    // 02:30 on Sundays meets the spring gap, and 01:30 the repeated hour.
    contexts: [
      { ...A, weekdayWake: { 7: 150 } },
      { ...B, weekdayWake: { 7: 90 } },
    ],
    rules: TWO_TWO_THREE,
    calendar: twoTwoThreeCalendar(),
    bedtime: 21 * 60,
  },
  {
    name: 'night owl',
    zones: ['Australia/Sydney'],
    contexts: [place('A', 570), place('B', 510)],
    // No rule covers the weekend, so the app asks.
    rules: [alternating(['A', 'B'], '2027-01-04', [1, 2, 3, 4, 5])],
    calendar: [
      ['A', fortnightly('2027-01-04', [MO, TU, WE, TH, FR], MO)],
      ['B', fortnightly('2027-01-11', [MO, TU, WE, TH, FR], MO)],
    ],
    bedtime: 24 * 60 + 10,
  },
  {
    name: 'traveller',
    zones: ['America/Los_Angeles', 'America/New_York', 'Europe/London', 'Asia/Kolkata', 'Asia/Tokyo'],
    contexts: [A, B, place('C', 480)],
    rules: [...WEEK_ON_WEEK_OFF, between('C', '2027-07-20', '2027-08-10')],
    calendar: [
      ...weekOnWeekOffCalendar(),
      ['C', new RRule({ freq: RRule.DAILY, dtstart: new Date('2027-07-20'), until: new Date('2027-08-10') })],
    ],
    bedtime: 21 * 60,
  },
];
