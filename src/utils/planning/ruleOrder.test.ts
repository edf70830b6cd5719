import * as fc from 'fast-check';

import { alternating, between, everyDay, inOrder, onWeekdays } from '../testing/examples';
import { addDays, dayNumber, weekdayOf } from './days';
import { markRules, withRule, withRuleMoved } from './ruleOrder';
import { firstMatchingRule } from './rules';

const FROM = '2027-02-08';
const weeks = alternating(['A', 'B'], FROM);
const weekend = onWeekdays('A', [6, 7]);
const holiday = between('A', '2027-03-01', '2027-03-05');
const indexOfNew = (rules, rule) => withRule(inOrder(...rules), rule).find(({ id }) => id === rule.id).order;

test('a new date range goes to the top', () => {
  expect(indexOfNew([weekend, weeks], holiday)).toBe(0);
});

test('another new rule goes above the first that would hide it, or else last', () => {
  expect(indexOfNew([holiday, weekend, weeks], onWeekdays('B', [2]))).toBe(2);
  expect(indexOfNew([weeks], alternating(['B', 'A'], FROM, [2, 3]))).toBe(0);
  expect(indexOfNew([holiday, weekend], weeks)).toBe(2);
  expect(indexOfNew([{ ...weeks, enabled: false }], weekend)).toBe(1);
});

test('an edited rule keeps its place, and a moved one takes the new one', () => {
  const rules = inOrder(weekend, holiday, weeks);
  expect(indexOfNew(rules, { ...holiday, endDate: '2027-03-09' })).toBe(1);
  expect(withRuleMoved(rules, weekend.id, 2)).toEqual(inOrder(holiday, weeks, weekend));
});

test('rules that cannot win, or will ask, are marked', () => {
  const rules = inOrder(
    between('A', '2027-01-01', '2027-02-07'),
    { ...everyDay('A'), enabled: false },
    onWeekdays(null),
    weekend,
    weeks,
    between('B', '2027-01-01', '9999-12-31'),
  );
  expect(markRules(rules, FROM)).toEqual(['ended', 'off', 'unassigned', null, 'hidden', 'hidden']);
});

test('a rule is marked hidden exactly when it wins no morning', () => {
  const rule = fc.oneof(
    fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }).map((days) => onWeekdays('A', days)),
    fc
      .tuple(fc.nat(14), fc.nat(9))
      .map(([start, days]) => between('A', addDays(FROM, start), addDays(FROM, start + days))),
  );
  const dates = Array.from({ length: 35 }, (_, day) => addDays(FROM, day));
  const property = fc.property(fc.array(rule, { maxLength: 6 }), (unordered) => {
    const rules = inOrder(...unordered);
    const winners = dates.map((date) => firstMatchingRule(rules, date, weekdayOf(dayNumber(date))));
    expect(markRules(rules, FROM)).toEqual(rules.map((each) => (winners.includes(each) ? null : 'hidden')));
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});
