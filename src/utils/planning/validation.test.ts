import { fieldErrors } from '../format/faults';
import { A, alternating, B, between, onBreak, onWeekdays, otherwise, context } from '../testing/examples';
import { cleanName } from './names';
import { cleanRule, validateContext, validateRule } from './validation';

const nameError = (name, others = []) =>
  fieldErrors(
    validateContext(
      { ...context('new', 420), name },
      others.map((other) => context(other, 420)),
    ),
  ).name;
const ruleErrors = (rule, rules = []) => fieldErrors(validateRule(rule, { contexts: [A, B], rules }));

describe('names', () => {
  test.each(['', '   ', '\u00a0\u3000', '\u200b', '\n\t', '\u2800', '\u115f', '\u034f', '\u3164 \u0301'])(
    '%j is empty',
    (name) => {
      expect(nameError(name)).toBe('Enter a name for this place.');
    },
  );

  test.each(['a', '家', '👨‍👩‍👧‍👦', '🇸🇪', 'e\u0301', 'कि'])('%s counts as one character', (character) => {
    expect(nameError(` ${character.repeat(24)} `)).toBeUndefined();
    expect(nameError(character.repeat(25))).toContain('at most 24 characters');
  });

  test('a pasted book is refused', () => {
    expect(nameError(`a${'\u0301'.repeat(100_000)}`)).toContain('at most 24 characters');
  });

  test.each([
    [' hOME ', 'Home'],
    ['STRASSE', 'Straße'],
    ['ДОМ', 'дом'],
    ['Cafe\u0301', 'Café'],
    ['Dad’s  flat', "Dad's flat"],
    ['Ｈｏｍｅ', 'Home'],
  ])('%j is the same as %j', (name, existing) => {
    expect(nameError(name, [existing])).toBe(`You already have a place called ${existing}.`);
  });

  test('a place is no duplicate of itself', () => {
    expect(validateContext({ ...A, name: 'a' }, [A, B])).toEqual({});
  });

  test('cleaning keeps what a person sees', () => {
    expect(cleanName('  بيت \n أمي\u0000 ')).toBe('بيت أمي');
  });
});

test('times must be times of day, and there is no fourth place', () => {
  const wrong = context('D', NaN, { weekdayWake: { 1: 1440, 2: 'off', 3: 0, 4: null } });
  expect(Object.keys(validateContext(wrong, [A, B, context('C', 0)]))).toEqual([
    'form',
    'defaultWake',
    'weekday1',
  ]);
});

describe('rules', () => {
  test.each([
    [
      { ...onWeekdays('A', []), contextIds: [] },
      { contextIds: 'Choose a place.', weekdays: 'Choose at least one day.' },
    ],
    [onWeekdays(null), { contextIds: expect.stringContaining('deleted') }],
    [alternating(['A', 'A'], '2027-01-09'), { contextIds: expect.stringContaining('two different places') }],
    [alternating([...'ABABABABA'], '2027-01-09'), { contextIds: expect.stringContaining('at most 8 weeks') }],
    [alternating(['A', 'B'], null), { anchorDate: 'Choose the handover: the first morning of week 1.' }],
    [alternating(['A', 'B'], '0027-01-09'), { anchorDate: expect.stringContaining('four-digit year') }],
    [between('A', '2027-02-29', '2027-03-01'), { startDate: expect.stringContaining('real date') }],
    [between('A', '2027-03-02', '2027-03-01'), { endDate: 'The end cannot be before the start.' }],
    [between('A', '2027-03-01', '2027-03-01'), {}],
    [
      { ...onWeekdays('A'), startDate: '2027-03-02', endDate: '2027-03-01' },
      { endDate: 'The end cannot be before the start.' },
    ],
    [
      { ...between('A', '2027-03-01', '2028-03-01'), repeat: 'yearly' },
      { endDate: expect.stringContaining('at most a year') },
    ],
    [onBreak('off', '2027-03-01', '2027-03-10'), {}],
    [
      { ...onBreak(NaN, '2027-03-01', '2027-03-10'), name: 'x'.repeat(25) },
      { wake: 'Enter a wake time.', name: expect.stringContaining('24') },
    ],
    [
      { type: 'cycle', contextIds: Array(85).fill('A'), anchorDate: '2027-03-01' },
      { contextIds: expect.stringContaining('2 to 84') },
    ],
    [
      { type: 'monthlyWeekends', contextIds: ['A'], ordinals: [], weekdays: [2] },
      { ordinals: expect.any(String), weekdays: expect.any(String) },
    ],
    [
      { type: 'weekParity', contextIds: ['A', 'A'] },
      { contextIds: expect.any(String), handoverWeekday: expect.any(String) },
    ],
  ])('each fault is named beside its field (%#)', (rule, expected) => {
    expect(ruleErrors(rule)).toEqual(expected);
  });

  test('the 201st is refused, while the 200 can still be edited', () => {
    const rules = Array.from({ length: 200 }, (_, id) => ({ ...onWeekdays('A'), id: String(id) }));
    expect(ruleErrors(onWeekdays('B'), rules).form).toContain('limit of 200 rules');
    expect(ruleErrors(rules[7], rules)).toEqual({});
  });

  test('there is only one rule for all other mornings', () => {
    expect(ruleErrors(otherwise('B'), [otherwise('A')]).form).toContain('already have');
    expect(ruleErrors(otherwise('A'), [otherwise('A')])).toEqual({});
  });

  test('fields of other types are dropped', () => {
    const range = between('A', '2027-03-01', '2027-03-02');
    expect(cleanRule({ ...range, weekdays: [1], anchorDate: '2027-01-01' })).toEqual(range);
  });
});
