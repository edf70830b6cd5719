// The benchmark runs part of this in the browser, so it imports nothing from Node.
import { type Options, RRule, type Weekday } from 'rrule';

import { DAY } from '../../planning/units';
import {
  A,
  alternating,
  B,
  between,
  context,
  onBreak,
  onWeekdays,
  otherwise,
  rule,
  TWO_TWO_THREE,
  WEEK_ON_WEEK_OFF,
} from '../examples';
import type { Person } from './person';
import type { Calendar, Mornings } from './profile';

const { MO, TU, WE, TH, FR, SA, SU } = RRule;
const WHOLE_WEEK = [SA, SU, MO, TU, WE, TH, FR];

export const recurring = (start: string, options: Partial<Options>) =>
  new RRule({ dtstart: new Date(start), ...options }, true);

export const fortnightly = (start: string, byweekday: Weekday[], wkst = SA) =>
  recurring(start, { freq: RRule.WEEKLY, interval: 2, wkst, byweekday });

export const daily = (first: string, last?: string) =>
  recurring(first, { freq: RRule.DAILY, until: last ? new Date(last) : null });

/** The mornings after a stay of so many nights from each of these days. */
export const stays = (firstNights: RRule, nights: number): Mornings => ({
  between: (first, last) =>
    firstNights
      .between(new Date(first.getTime() - nights * DAY), last, true)
      .flatMap((day) =>
        Array.from({ length: nights }, (_, night) => new Date(day.getTime() + (night + 1) * DAY)),
      ),
});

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

const SCHOOL_HOLIDAYS = [
  ['2027-03-15', '2027-03-19'],
  ['2027-06-01', '2027-08-13'],
  ['2027-12-20', '2028-01-04'],
  ['2028-03-13', '2028-03-17'],
  ['2028-05-30', '2028-08-11'],
  ['2028-12-18', '2029-01-02'],
] as const;
const evenChristmas = recurring('2026-12-24', {
  freq: RRule.YEARLY,
  interval: 2,
  bymonth: 12,
  bymonthday: [24, 25, 26],
});
const EVEN_WEEKS = Array.from({ length: 26 }, (_, index) => 2 * (index + 1));
const usually = { from: '2027-01-16', bedtime: 21 * 60 };

export const WEEK_ABOUT: Person = {
  ...usually,
  name: 'week on, week off',
  zones: ['Europe/Berlin'],
  contexts: [{ ...A, weekdayWake: { 6: 540, 7: 'off' } }, B],
  rules: WEEK_ON_WEEK_OFF,
  calendar: weekOnWeekOffCalendar(),
};

/** Those whose rules alone say where they wake up, and whose app has nothing to sell. */
export const PEOPLE: Person[] = [
  WEEK_ABOUT,
  {
    ...usually,
    name: '2-2-3',
    zones: ['America/New_York'],
    // 02:30 on Sundays meets the spring gap, and 01:30 the repeated hour.
    contexts: [
      { ...A, weekdayWake: { 7: 150 } },
      { ...B, weekdayWake: { 7: 90 } },
    ],
    rules: TWO_TWO_THREE,
    calendar: twoTwoThreeCalendar(),
  },
  {
    ...usually,
    name: 'night owl',
    zones: ['Australia/Sydney'],
    contexts: [context('A', 570), context('B', 510)],
    // No rule covers the weekend, so the app asks.
    rules: [alternating(['A', 'B'], '2027-01-04', [1, 2, 3, 4, 5])],
    calendar: [
      ['A', fortnightly('2027-01-04', [MO, TU, WE, TH, FR], MO)],
      ['B', fortnightly('2027-01-11', [MO, TU, WE, TH, FR], MO)],
    ],
    bedtime: 24 * 60 + 10,
  },
  {
    ...usually,
    name: 'traveller',
    zones: [
      'America/Los_Angeles',
      'America/New_York',
      'Europe/London',
      'Asia/Kolkata',
      'Asia/Tokyo',
      'Pacific/Auckland',
      'Pacific/Honolulu',
    ],
    contexts: [A, B, context('C', 480)],
    rules: [...WEEK_ON_WEEK_OFF, between('C', '2027-07-20', '2027-08-10')],
    calendar: [...weekOnWeekOffCalendar(), ['C', daily('2027-07-20', '2027-08-10')]],
    holidays: [[daily('2027-07-20', '2027-08-10')]],
  },
  {
    ...usually,
    name: '1st, 3rd and 5th weekends',
    zones: ['America/Chicago'],
    contexts: [A, B],
    rules: [
      otherwise('A'),
      rule({ type: 'monthlyWeekends', contextIds: ['B'], ordinals: [1, 3, 5], weekdays: [6, 7, 1] }),
      onWeekdays('B', [5]),
      ...SCHOOL_HOLIDAYS.map(([first, last]) => onBreak(510, first, last)),
      rule({
        type: 'dateRange',
        contextIds: ['B'],
        startDate: '2026-12-24',
        endDate: '2026-12-26',
        repeat: 'evenYears',
      }),
    ],
    calendar: [
      ['A', daily('2027-01-01')],
      [
        'B',
        stays(
          recurring('2027-01-01', { freq: RRule.MONTHLY, byweekday: [1, 3, 5].map((n) => FR.nth(n)) }),
          3,
        ),
      ],
      ['B', stays(recurring('2027-01-01', { freq: RRule.WEEKLY, byweekday: TH }), 1)],
      ['B', evenChristmas],
    ],
    holidays: [
      [evenChristmas],
      ...SCHOOL_HOLIDAYS.map(([first, last]): [Mornings, number] => [daily(first, last), 510]),
    ],
  },
  {
    ...usually,
    name: 'even weeks',
    // The year ends with week 53, so two odd weeks come in a row.
    from: '2026-12-01',
    zones: ['Europe/Stockholm'],
    contexts: [A, { ...B, weekdayWake: { 5: 465 } }],
    rules: [
      rule({ type: 'weekParity', contextIds: ['A', 'B'], handoverWeekday: 1 }),
      onBreak('off', '2027-07-09', '2027-07-18'),
    ],
    calendar: [
      ['A', daily('2026-11-01')],
      ['B', stays(recurring('2026-11-01', { freq: RRule.YEARLY, byweekno: EVEN_WEEKS, byweekday: MO }), 7)],
    ],
    holidays: [[daily('2027-07-09', '2027-07-18'), 'off']],
  },
  {
    ...usually,
    name: 'no pattern',
    zones: ['Europe/London'],
    contexts: [A, B],
    rules: [],
    calendar: [],
    settings: { eveningMinutes: 22 * 60 + 15, unanswered: 'earliest' },
    bedtime: 22 * 60 + 20,
  },
];
