import { rule } from '../testing/examples';
import { nightsByPlace } from './ruleNights';
import { ruleTitle } from './rules';

const TUESDAY = '2027-02-09';

const nights = (fields) =>
  nightsByPlace(rule(fields), TUESDAY).map((place) => `${place.contextId}: ${place.nights}`);

test.each([
  [[5], 'Thursday nights', 'Fri mornings'],
  [[1, 2, 3, 4, 5], 'Sun–Thu nights', 'Mon–Fri mornings'],
  [[1, 4, 6, 7], 'Wed, Fri–Sun nights', 'Thu, Sat–Mon mornings'],
  [[1, 2, 3, 4, 5, 6, 7], 'Every night', null],
])('the mornings %j are titled by their nights', (weekdays, title, mornings) => {
  const fields = { type: 'weekdays', contextIds: ['A'], weekdays } as const;
  expect([ruleTitle(rule(fields)), nights(fields)]).toEqual([title, [`A: ${mornings}`]]);
});

test('opposite rotations read differently, and a stay that has begun is not cut short', () => {
  const weeks = { type: 'alternatingWeeks', anchorDate: '2027-02-06' };
  expect([
    nights({ ...weeks, contextIds: ['A', 'B'] }),
    nights({ ...weeks, contextIds: ['B', 'A'] }),
  ]).toEqual([
    ['A: 7 nights from Fri 19 Feb', 'B: 7 nights from Fri 12 Feb'],
    ['B: 7 nights from Fri 19 Feb', 'A: 7 nights from Fri 12 Feb'],
  ]);
  expect(nights({ type: 'weekParity', contextIds: ['B', 'A'], handoverWeekday: 5 })).toEqual([
    'B: Odd weeks',
    'A: Even weeks',
  ]);
});

test('a range names its first night, with the year if that is another', () => {
  const christmas = { startDate: '2026-12-24', endDate: '2026-12-26', repeat: 'evenYears' };
  expect(nights({ type: 'dateRange', contextIds: ['B'], ...christmas })).toEqual([
    'B: 3 nights from Sat 23 Dec 2028',
  ]);
});
