// Week on, week off, with all of Bavaria's public holidays and its school holidays.
import { RRule } from 'rrule';

import { holidaysIn } from '../../holidays';
import { A, B, between, dayKind, givingKinds, WEEK_ON_WEEK_OFF } from '../examples';
import { daily, recurring, WEEK_ABOUT } from './people';
import type { Person } from './person';

const REGION = 'DE-BY';

const yearly = (bymonth: number, ...bymonthday: number[]) =>
  recurring('2027-01-01', { freq: RRule.YEARLY, bymonth, bymonthday });

/** The days that all of Bavaria has off, written without the app's table. */
const PUBLIC_HOLIDAYS = [
  ...[yearly(1, 1, 6), yearly(5, 1), yearly(10, 3), yearly(11, 1), yearly(12, 25, 26)],
  // Good Friday, Easter Monday, Ascension, Whit Monday and Corpus Christi.
  ...[-2, 1, 39, 50, 60].map((byeaster) => recurring('2027-01-01', { freq: RRule.YEARLY, byeaster })),
];

const SCHOOL_HOLIDAYS = [
  ['2027-02-08', '2027-02-12'],
  ['2027-03-22', '2027-04-02'],
  ['2027-05-18', '2027-05-28'],
  ['2027-08-02', '2027-09-13'],
  ['2027-11-02', '2027-11-05'],
  ['2027-12-24', '2028-01-07'],
] as const;

const PUBLIC = dayKind('holiday', 'Public holiday', { A: 'sunday', B: 'sunday' });
const SCHOOL = dayKind('holiday', 'School holidays', { B: 400 });

export const BAVARIAN: Person = {
  ...WEEK_ABOUT,
  name: 'holidays in Bavaria',
  contexts: [
    { ...A, weekdayWake: { 6: 'off', 7: 'off' } },
    { ...B, weekdayWake: { 6: 480, 7: 510 } },
  ],
  rules: [
    ...WEEK_ON_WEEK_OFF,
    ...SCHOOL_HOLIDAYS.map(([first, last]) => givingKinds(between(SCHOOL.id, first, last))),
  ],
  kinds: [
    [PUBLIC, PUBLIC_HOLIDAYS],
    [SCHOOL, SCHOOL_HOLIDAYS.map(([first, last]) => daily(first, last))],
  ],
  habits: () => ({
    async setUp({ phone }) {
      const keys = holidaysIn(REGION)?.map(({ key }) => key) ?? [];
      await phone.submit({ type: 'savePublicHolidays', region: REGION, keys, dayKind: PUBLIC });
    },
  }),
};
