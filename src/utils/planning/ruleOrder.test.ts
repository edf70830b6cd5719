import * as fc from 'fast-check';

import {
  A,
  alternating,
  between,
  everyDay,
  inOrder,
  onBreak,
  onWeekdays,
  otherwise,
  rule,
} from '../testing/examples';
import { addDays } from './days';
import { planMornings } from './planMorning';
import { lossesAround, markRules, withRule, withRuleMoved } from './ruleOrder';

const FROM = '2027-02-08';
const weeks = alternating(['A', 'B'], FROM);
const weekend = onWeekdays('A', [6, 7]);
const holiday = between('A', '2027-03-01', '2027-03-14');
const indexOfNew = (rules, added) =>
  withRule(inOrder(...rules), added, FROM).find(({ id }) => id === added.id).order;

describe('a new rule', () => {
  test('goes above all that it does not wholly hide, and date ranges above the rest', () => {
    expect(indexOfNew([weekend, weeks], holiday)).toBe(0);
    expect(indexOfNew([holiday, weekend, weeks], onWeekdays('B', [2]))).toBe(1);
    expect(indexOfNew([onWeekdays('A')], alternating(['B', 'A'], FROM, [1, 6, 7]))).toBe(0);
    expect(indexOfNew([holiday, weekend], weeks)).toBe(2);
    expect(indexOfNew([between('B', '2027-03-02', '2027-03-03'), weeks], holiday)).toBe(1);
    expect(
      indexOfNew([onBreak('off', '2027-03-02', '2027-03-03')], onBreak(510, '2027-03-01', '2027-03-14')),
    ).toBe(1);
  });

  const christmas = { ...between('B', '2026-12-24', '2026-12-26'), repeat: 'evenYears' };
  test.each([
    ['in a later year of the shorter one', christmas, between('A', '2028-12-19', '2029-01-03'), 1],
    [
      'but not in a year that the shorter one leaves out',
      christmas,
      between('A', '2027-12-19', '2028-01-03'),
      0,
    ],
    [
      'in a later year of its own',
      between('B', '2035-03-14', '2035-03-16'),
      { ...holiday, repeat: 'yearly' },
      1,
    ],
    ['by a single morning', between('B', '2027-02-27', '2027-03-01'), holiday, 1],
    [
      'though that is switched off',
      { ...between('B', '2027-03-02', '2027-03-03'), enabled: false },
      holiday,
      1,
    ],
    ['but not below one as long', between('B', '2027-03-02', '2027-03-15'), holiday, 0],
    ['but not below one that it only adjoins', between('B', '2027-03-15', '2027-03-16'), holiday, 0],
  ])('goes below a shorter range that it overlaps, %s', (_how, shorter, added, index) => {
    expect(indexOfNew([shorter, weeks], added)).toBe(index);
  });

  test('goes on top of shorter ranges that cover it between them', () => {
    const halves = [between('B', '2027-02-28', '2027-03-07'), between('B', '2027-03-08', '2027-03-15')];
    expect(indexOfNew(halves, holiday)).toBe(0);
  });

  test('goes on top if it could never win otherwise', () => {
    expect(indexOfNew([holiday, everyDay('B')], weeks)).toBe(1);
  });

  test('stays above `otherwise`, which cannot be moved up', () => {
    expect(indexOfNew([otherwise('A')], weeks)).toBe(0);
    expect(indexOfNew([weeks], otherwise('A'))).toBe(1);
    const rules = inOrder(weekend, otherwise('A'));
    expect(withRuleMoved(rules, rules[1].id, 0)).toEqual(rules);
  });
});

test('an edited rule keeps its position, and a moved one takes the new one', () => {
  const rules = inOrder(weekend, holiday, weeks);
  expect(indexOfNew(rules, { ...holiday, endDate: '2027-03-09' })).toBe(1);
  expect(withRuleMoved(rules, weekend.id, 2)).toEqual(inOrder(holiday, weeks, weekend));
});

test('rules that cannot win, or will ask, are marked', () => {
  const rules = inOrder(
    between('A', '2027-01-01', '2027-02-07'),
    { ...between('A', '2020-12-24', '2020-12-26'), repeat: 'evenYears' },
    { ...everyDay('A'), enabled: false },
    onWeekdays(null),
    { ...weekend, endDate: '2040-01-01' },
    rule({ type: 'monthlyWeekends', contextIds: ['B'], ordinals: [5], weekdays: [1] }),
    weeks,
    between('B', '2027-01-01', '9999-12-31'),
    onBreak('off', '2050-01-01', '2050-01-02'),
  );
  expect(markRules(rules, FROM)).toEqual([
    'ended',
    null,
    'off',
    'unassigned',
    null,
    'hidden',
    null,
    'hidden',
    null,
  ]);
});

test.each([
  [
    'a Saturday rule from Monday to Wednesday',
    { ...onWeekdays('A', [6]), startDate: FROM, endDate: '2027-02-10' },
    'noMorning',
  ],
  ['a break in the past', onBreak('off', '2026-03-01', '2026-03-14'), 'ended'],
  ['a break whose place was deleted', { ...holiday, wake: 510, contextIds: [null] }, 'unassignedBreak'],
  ['a break with a place, below the rotation', { ...holiday, wake: 510 }, null],
])('%s gets its own mark', (_what, marked, mark) => {
  expect(markRules(inOrder(weeks, marked), FROM)).toEqual([null, mark]);
});

test('a rule is marked hidden exactly when it wins no morning', () => {
  const any = fc.oneof(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }).map((days) => onWeekdays('A', days)),
    fc
      .tuple(fc.nat(14), fc.nat(9))
      .map(([start, days]) => between('A', addDays(FROM, start), addDays(FROM, start + days))),
  );
  const property = fc.property(fc.array(any, { maxLength: 6 }), (unordered) => {
    // Each rule has a context of its own, so the plans show who won.
    const rules = inOrder(...unordered).map((each) => ({
      ...each,
      id: `${each.order}`,
      contextIds: [`${each.order}`],
    }));
    const contexts = rules.map(({ id }) => ({ ...A, id }));
    const winners = planMornings(FROM, 35, { contexts, rules, decisions: [] }).map(
      ({ contextId }) => contextId,
    );
    expect(markRules(rules, FROM)).toEqual(rules.map(({ id }) => (winners.includes(id) ? null : 'hidden')));
  });
  fc.assert(property, { seed: 1, numRuns: 200 });
});

test('losses name who takes how many mornings from whom', () => {
  const added = onWeekdays('B', [1]);
  const rules = withRule(inOrder(holiday, weeks, otherwise('A')), added, FROM);
  expect(
    lossesAround(added, rules, FROM).map(({ winner, loser, mornings }) => [winner.id, loser.id, mornings]),
  ).toEqual([
    [added.id, weeks.id, 51],
    [holiday.id, added.id, 2],
  ]);
});
