import * as fc from 'fast-check';

import {
  A,
  alternating,
  B,
  between,
  context,
  everyDay,
  inOrder,
  onWeekdays,
  otherwise,
  rule,
} from '../testing/examples';
import { addDays } from './days';
import { planMornings } from './planMorning';
import { replaceRepeating } from './replaceRepeating';
import { markRules, withRule, withRuleSwitched } from './ruleOrder';
import { cleanRule, validateRule } from './validation';

const FIRST = '2027-02-08';
const contexts = [A, B, context('C', 480)];
const day = (days) => addDays(FIRST, days);
const places = (rules, count = 10) =>
  planMornings(FIRST, count, { contexts, rules, decisions: [] })
    .map(({ contextId }) => contextId ?? '?')
    .join('');
const choose = (rules, pattern, days) => replaceRepeating(rules, pattern, day(days), FIRST);
const always = (contextId, id = contextId) => ({ ...otherwise(contextId), id });
const without = (rules, id) => rules.filter((each) => each.id !== id);
const edited = (rules, id, fields) =>
  withRule(rules, cleanRule({ ...rules.find((each) => each.id === id), ...fields }), FIRST);

describe('a new pattern', () => {
  const holiday = between('A', '2027-03-01', '2027-03-14');
  const later = { ...alternating(['A', 'B'], FIRST), startDate: '2027-06-01' };
  const old = inOrder(holiday, onWeekdays('A', [6, 7]), later, otherwise('B'));
  const pattern = [onWeekdays('B', [3]), always('A')];

  test('from now replaces every repeating rule', () => {
    expect(choose(old, pattern, 0)).toEqual(inOrder(holiday, ...pattern));
  });

  test('from later leaves the mornings before as they were, however often it is saved', () => {
    const rules = choose(old, pattern, 7);
    expect(places(rules, 14)).toBe('BBBBBAAAABAAAA');
    expect(choose(rules, pattern, 7)).toEqual(rules);
  });

  test('of no rules ends the old ones all the same', () => {
    expect(places(choose([everyDay('A')], [], 3))).toBe('AAA???????');
  });
});

describe.each([
  ['a rule for every day', { ...everyDay('A'), id: 'A' }],
  ['the usual place', always('A')],
])('%s, with a pattern scheduled after it,', (_what, old) => {
  const scheduled = choose([old], [always('B')], 3);

  test.each([
    ['stops when that begins', scheduled, 'AAABBBBBBB'],
    ['goes on if that is deleted', without(scheduled, 'B'), 'AAAAAAAAAA'],
    ['goes on if that is switched off', withRuleSwitched(scheduled, 'B', false), 'AAAAAAAAAA'],
    ['goes on until a new From', edited(scheduled, 'B', { startDate: day(6) }), 'AAAAAABBBB'],
    ['stops at once if that loses its From', edited(scheduled, 'B', { startDate: null }), 'BBBBBBBBBB'],
    [
      'goes on if that becomes a date range',
      edited(scheduled, 'B', { type: 'dateRange', endDate: day(4) }),
      'AAABBAAAAA',
    ],
    [
      'goes on if that is chosen again from later',
      choose(scheduled, [always('B', 'again')], 6),
      'AAAAAABBBB',
    ],
    ['still stops after an edit of its own', edited(scheduled, 'A', { contextIds: ['C'] }), 'CCCBBBBBBB'],
    ['still stops if a third pattern follows', choose(scheduled, [always('C')], 6), 'AAABBBCCCC'],
    [
      'goes on until the third if the second is deleted',
      without(choose(scheduled, [always('C')], 6), 'B'),
      'AAAAAACCCC',
    ],
    [
      'keeps an Until of its own',
      without(choose([{ ...old, endDate: day(5) }], [always('B')], 3), 'B'),
      'AAAAAA????',
    ],
  ])('%s', (_does, rules, expected) => {
    expect(places(rules)).toBe(expected);
    expect(rules.map((each) => validateRule(each, { contexts, rules }))).toEqual(rules.map(() => ({})));
  });

  test('has ended once that has begun', () => {
    expect([markRules(scheduled, day(2)), markRules(scheduled, day(3))]).toEqual([
      [null, null],
      ['ended', null],
    ]);
  });
});

test('a cycle chosen again from later is postponed, whatever night it now starts on', () => {
  const cycle = (nights, days) => rule({ type: 'cycle', contextIds: [...nights], anchorDate: day(days) });
  const scheduled = choose([always('C')], [cycle('AABBAAABBAABBB', 0)], 3);
  expect(places(choose(scheduled, [cycle('BBAABBBAABBAAA', 7)], 7))).toBe('CCCCCCCBBA');
  expect(places(choose(scheduled, [cycle('BBBBBBBAAAAAAA', 7)], 7))).toBe('CCCBAAABBB');
});

test('a pattern that has begun is not taken back by choosing it again from later', () => {
  const begun = choose([always('A')], [always('B')], 3);
  expect(places(replaceRepeating(begun, [always('B', 'again')], day(8), day(5)))).toBe('AAABBBBBBB');
});

test('a new usual place is refused only while the replaced one still holds', () => {
  const rules = choose([always('A')], [onWeekdays('B')], 3);
  const faultOf = (startDate) => validateRule({ ...always('C'), startDate }, { contexts, rules }).form;
  expect([faultOf(day(2)), faultOf(day(3))]).toEqual(['secondOtherwise', undefined]);
});

test('deleting the rules of any scheduled pattern gives back the year as it was', () => {
  const repeating = fc.oneof(
    fc
      .tuple(fc.constantFrom('A', 'B'), fc.subarray([1, 3, 6, 7], { minLength: 1 }))
      .map((args) => onWeekdays(...args)),
    fc.nat(60).map((days) => ({ ...alternating(['A', 'B'], day(days)), endDate: day(days) })),
    fc.constant(otherwise('B')),
  );
  const pattern = [onWeekdays('C', [2]), always('C')];
  const property = fc.property(
    fc.uniqueArray(repeating, { selector: ({ id }) => id }),
    fc.integer({ min: 1, max: 90 }),
    (old, days) => {
      const rules = choose(inOrder(...old), pattern, days);
      const before = places(inOrder(...old), 366);
      expect(places(rules, 366)).toBe(before.slice(0, days).padEnd(366, 'C'));
      expect(
        places(
          rules.filter(({ contextIds }) => !contextIds.includes('C')),
          366,
        ),
      ).toBe(before);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 60 });
});
