import { ruleTitle } from '../format/rules';
import { addDays } from '../planning/days';
import { planMornings } from '../planning/planMorning';
import { cleanRule, validateRule } from '../planning/validation';
import { A, B, context } from '../testing/examples';
import { doubleOddWeek, interview, paintMyOwn, PATTERNS } from '.';

const MONDAY = '2027-01-04';
const setting = { contexts: [A, B], firstNight: MONDAY };
const named = (id) => PATTERNS.find((pattern) => pattern.id === id);

function nights(rules, count = 28, { contexts } = setting) {
  const drafts = rules.map((rule, order) => ({ ...rule, id: `${order}`, order, enabled: true }));
  expect(drafts.map((draft) => validateRule(draft, { contexts, rules: [] }))).toEqual(drafts.map(() => ({})));
  return planMornings(addDays(MONDAY, 1), count, { contexts, rules: drafts.map(cleanRule), decisions: [] })
    .map(({ contextId }) => contextId)
    .join('');
}

test.each([
  ['weekOnWeekOff', { night: '2027-01-08', first: 'A' }, 'BBBBAAA AAAABBB'],
  ['twoTwoThree', { first: 'A' }, 'AABBAAA BBAABBB'],
  ['twoTwoFiveFive', { first: 'A', weekend: 'A' }, 'AABBAAA AABBBBB'],
  ['twoTwoFiveFive', { first: 'A', weekend: 'B' }, 'AABBBBB AABBAAA'],
  ['twoTwoThree', { first: 'A', weekendNight: '4' }, 'ABBAAAB BAABBBA'],
  ['twoTwoFiveFive', { first: 'A', weekend: 'A', weekendNight: '1' }, 'BBBAABB AAAAABB'],
  ['mostlyOnePlace', { first: 'B' }, 'BBBBBBB BBBBBBB'],
  ['threeFourFourThree', { night: MONDAY, first: 'A' }, 'AAABBBB AAAABBB'],
  ['everyOtherWeekend', { first: 'B', weekends: '2027-01-08 2' }, 'AAAABBA AAAAAAA'],
  ['everyOtherWeekend', { first: 'B', weekends: '2027-01-08 3', midweek: '3' }, 'AABABBB AABAAAA'],
  ['weekendsOfTheMonth', { first: 'B', weekends: '135 3', midweek: '4' }, 'AAABAAA AAABBBB'],
  ['weekendsOfTheMonth', { first: 'B', weekends: '24 2' }, 'AAAABBA AAAAAAA'],
  ['oddAndEvenWeeks', { night: MONDAY, first: 'A' }, 'AAAAAAA BBBBBBB'],
  ['oddAndEvenWeeks', { night: '2027-01-08', first: 'B' }, 'BBBBBBB BBBBAAA'],
])('%s with %j', (id, answers, fortnight) => {
  expect(nights(interview(named(id), setting, answers).rules, 14)).toBe(fortnight.replace(' ', ''));
});

test.each(['2', '3'])('every other weekend of %s nights keeps its name with any midweek night', (length) => {
  for (const midweek of [undefined, '1', '2', '3', '4']) {
    const answers = { first: 'B', weekends: `2027-01-08 ${length}`, midweek };
    const [rule] = interview(named('everyOtherWeekend'), setting, answers).rules;
    expect(ruleTitle(rule)).toBe('Your every other weekend pattern');
  }
});

describe.each(PATTERNS.filter((pattern) => pattern !== paintMyOwn))('$id', (pattern) => {
  test.each([[[A, B]], [[A, B, context('C', 480)]]])(
    'has no default, and needs at most three answers (%#)',
    (contexts) => {
      const here = { ...setting, contexts };
      const answers = {};
      for (
        let state = interview(pattern, here, answers);
        !state.rules;
        state = interview(pattern, here, answers)
      ) {
        answers[state.unanswered.key] = state.unanswered.options.at(-1).value;
      }
      expect([1, 2, 3]).toContain(Object.keys(answers).length);
      expect(nights(interview(pattern, here, answers).rules, 28, here)).toMatch(/^[ABC]{28}$/);
    },
  );
});

test('an answer that an earlier one has ruled out is asked again', () => {
  const three = { ...setting, contexts: [A, B, context('C', 480)] };
  expect(interview(named('twoTwoThree'), three, { first: 'B', second: 'B' }).unanswered.key).toBe('second');
});

test('week 53 is found from within it, and years ahead', () => {
  expect([doubleOddWeek(1, '2027-01-05'), doubleOddWeek(5, '2027-02-01')]).toEqual([
    '2026-12-28',
    '2032-12-31',
  ]);
});
