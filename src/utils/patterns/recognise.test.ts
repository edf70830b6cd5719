import * as fc from 'fast-check';

import { addDays } from '../planning/days';
import { planMornings } from '../planning/planMorning';
import { replaceRepeating, withPatternEdited } from '../planning/replaceRepeating';
import { cleanRule } from '../planning/validation';
import { A, B, between, context, inOrder, onWeekdays, otherwise, rule } from '../testing/examples';
import { inMyCalendar, interview, paintMyOwn, patternDetail, PATTERNS, patternTitle, savedPatterns } from '.';
import { openDraft, rulesOf, withStart, withTouchUp } from './draft';

const TODAY = '2027-01-04';
const FIRST = '2027-01-05';
const THREE = [A, B, context('C', 480)];
const named = (id) => PATTERNS.find((pattern) => pattern.id === id);
const cycle = (nights, anchorDate = FIRST) => rule({ type: 'cycle', contextIds: [...nights], anchorDate });
const places = (rules, from = FIRST, count = 366) =>
  planMornings(from, count, { contexts: THREE, rules, decisions: [] })
    .map(({ contextId }) => contextId ?? '?')
    .join('');
const kinds = (rules) => savedPatterns(rules, THREE, FIRST).map(({ pattern }) => pattern.id);

function chosen(old, pattern, answers, { from = FIRST, contexts = [A, B], id = pattern.id } = {}) {
  const subject = { pattern, contexts, first: FIRST, id };
  const rules = rulesOf({ ...openDraft(subject, from, old), answers }, subject).map(cleanRule);
  return replaceRepeating(old, rules, from, FIRST);
}

/** Opens the saved pattern's form, edits it and saves. */
function resaved(rules, saved, edit = (draft) => draft, { contexts = [A, B], first = FIRST } = {}) {
  const subject = { pattern: saved.pattern, saved, contexts, first, id: 'new' };
  const draft = edit(openDraft(subject, saved.from, rules), subject);
  return withPatternEdited(
    rules,
    saved.rules.map(({ id }) => id),
    rulesOf(draft, subject).map(cleanRule),
  );
}

const answering = (answers) => (draft) => ({ ...draft, answers: { ...draft.answers, ...answers } });

test.each(PATTERNS.filter((pattern) => ![paintMyOwn, inMyCalendar].includes(pattern)))(
  '$name: any answers are recognised on any later day, and give the same mornings',
  (pattern) => {
    const picks = fc.array(fc.nat(100), { minLength: 5, maxLength: 5 });
    const property = fc.property(
      fc.constantFrom([A, B], THREE),
      picks,
      fc.nat(40),
      fc.nat(800),
      (contexts, picked, wait, age) => {
        const [from, first] = [addDays(FIRST, wait), addDays(FIRST, age)];
        const answers = {};
        picked.forEach((pick, index) => {
          const question = interview(pattern, { contexts, firstNight: addDays(from, -1) }, answers).questions[
            index
          ];
          if (question)
            answers[question.key] =
              question.options[pick % (question.options.length + (question.optional ? 1 : 0))]?.value;
        });
        const rules = chosen(inOrder(between('B', '2027-03-01', '2027-03-09')), pattern, answers, {
          from,
          contexts,
        });
        const [saved, ...others] = savedPatterns(rules, contexts, first);
        expect([saved.pattern.id, saved.rules.length, saved.isScheduled, others]).toEqual([
          pattern.id,
          rules.length - 1,
          from > first,
          [],
        ]);
        expect(places(resaved(rules, saved, undefined, { contexts, first }), first)).toBe(
          places(rules, first),
        );
      },
    );
    fc.assert(property, { seed: 19, numRuns: 40 });
  },
);

test('any other cycle opens as a painting, and is saved as it was', () => {
  const nights = fc.array(fc.constantFrom('A', 'B', 'C'), { minLength: 2, maxLength: 84, size: 'max' });
  const property = fc.property(nights, fc.integer({ min: -400, max: 400 }), (ids, days) => {
    const rules = inOrder(cycle(ids, addDays(FIRST, days)));
    const [saved] = savedPatterns(rules, THREE, FIRST);
    expect(saved.pattern).toBe(paintMyOwn);
    expect(resaved(rules, saved, undefined, { contexts: THREE })).toEqual(rules);
  });
  fc.assert(property, { seed: 19, numRuns: 40 });
});

const weekends = rule({ type: 'monthlyWeekends', contextIds: ['B'], ordinals: [2, 4], weekdays: [6, 7] });
const link = rule({ type: 'calendar', contextIds: ['B'], keyword: 'kids' });

test.each([
  [
    'a cycle with a deleted place',
    [{ ...cycle('AB'), contextIds: [...'AAAAAAA', ...Array(7).fill(null)] }],
    ['paintMyOwn'],
  ],
  ['a named rhythm between three places', [cycle('AABBCCCBBAABBB')], ['paintMyOwn']],
  ['a cycle that is switched off', [{ ...cycle('AB'), enabled: false }], []],
  ['a cycle that has ended', [{ ...cycle('AB'), endDate: TODAY }], []],
  [
    'a cycle that is replaced before it begins',
    [
      { ...cycle('AB'), startDate: '2027-03-01', replacedBy: ['usual'] },
      { ...otherwise('A'), id: 'usual', startDate: '2027-02-01' },
    ],
    ['mostlyOnePlace'],
  ],
  ['weekends without a usual place', [weekends], []],
  [
    'weekends beside an unrelated weekday',
    [weekends, onWeekdays('C', [3]), otherwise('A')],
    ['weekendsOfTheMonth'],
  ],
  ['weekends that no form offers', [{ ...weekends, ordinals: [1] }, otherwise('A')], ['mostlyOnePlace']],
  ['a usual place and a link', [link, otherwise('A')], ['inMyCalendar']],
  [
    'a usual place and two links',
    [link, { ...link, id: 'other', keyword: 'dad' }, otherwise('A')],
    ['mostlyOnePlace'],
  ],
  ['a usual place that carries a link', [{ ...otherwise('A'), keyword: 'home' }], []],
])('%s', (_what, rules, expected) => expect(kinds(inOrder(...rules))).toEqual(expected));

test.each([
  ['AABBAAABBAABBB', '2026-06-02', 'twoTwoThree', { first: 'B' }],
  ['BBBBBBBAAAAAAA', '2026-12-26', 'weekOnWeekOff', { night: '2027-01-08', first: 'B' }],
  [
    'BBBAABAAAAAABA',
    '2026-12-19',
    'everyOtherWeekend',
    { first: 'B', weekends: '2027-01-15 3', midweek: '3' },
  ],
])('%s from %s, as earlier releases saved it, opens as %s', (nights, anchor, id, answers) => {
  const [saved] = savedPatterns([cycle(nights, anchor)], [A, B], FIRST);
  expect([saved.pattern.id, saved.answers]).toEqual([id, answers]);
});

describe('a running pattern and a scheduled one', () => {
  const running = chosen([], named('weekOnWeekOff'), { night: '2027-01-08', first: 'A' });
  const rules = chosen(
    running,
    named('weekendsOfTheMonth'),
    { first: 'B', weekends: '135 3' },
    { from: '2027-03-01' },
  );
  const [now, later] = savedPatterns(rules, [A, B], FIRST);
  const UNTIL_MARCH = 27 + 28;

  test('are named, with their dates and the next handover', () => {
    expect([now, later].map((each) => [patternTitle(each), patternDetail(each, [A, B], TODAY)])).toEqual([
      ['Week on, week off', 'Next handover on Friday evening · Until Sun 28 Feb'],
      ['1st, 3rd and 5th weekends', 'From the morning of Mon 1 Mar'],
    ]);
    expect(patternDetail(now, [A, B], '2027-01-08')).toMatch('Next handover this evening');
  });

  test('an edit of either leaves the other', () => {
    const moved = resaved(rules, now, answering({ night: '2027-01-10' }));
    expect(places(moved, FIRST, 8)).toBe('BBBBBBAA');
    expect(places(moved).slice(UNTIL_MARCH)).toBe(places(rules).slice(UNTIL_MARCH));
    const withMidweek = resaved(rules, later, answering({ midweek: '3' }));
    expect(places(withMidweek).slice(0, UNTIL_MARCH + 4)).toBe(`${places(rules).slice(0, UNTIL_MARCH)}AAAB`);
    expect(
      resaved(withMidweek, savedPatterns(withMidweek, [A, B], FIRST)[1], answering({ midweek: undefined })),
    ).toEqual(rules);
  });

  test('the earlier goes on when the later is postponed or deleted', () => {
    const postponed = resaved(rules, later, (draft, subject) => withStart(draft, subject, '2027-04-01'));
    const days = UNTIL_MARCH + 31;
    expect(places(postponed)).toBe(places(running).slice(0, days) + places(rules).slice(days));
    expect(
      places(
        withPatternEdited(
          rules,
          later.rules.map(({ id }) => id),
          [],
        ),
      ),
    ).toBe(places(running));
  });
});

test('another start leaves the nights on their dates, with those that were touched up', () => {
  const rules = chosen([], named('twoTwoThree'), { first: 'A' }, { from: '2027-02-02' });
  const [saved] = savedPatterns(rules, [A, B], FIRST);
  const edit = (draft, subject) =>
    withStart(withTouchUp(draft, subject, '2027-02-02'), subject, '2027-02-09');
  expect(places(resaved(rules, saved, edit), '2027-02-02', 21)).toBe('???????BBAABBBBABBAAA');
});

test('the calendar pattern takes over the link that is there, which holds before it too', () => {
  const old = inOrder(link, cycle('AB'));
  const rules = chosen(old, inMyCalendar, { first: 'A' }, { from: '2027-02-01' });
  expect(rules.filter(({ type }) => type === 'calendar')).toEqual([{ ...link, order: expect.any(Number) }]);
  expect(kinds(rules)).toEqual(['paintMyOwn', 'inMyCalendar']);
});
