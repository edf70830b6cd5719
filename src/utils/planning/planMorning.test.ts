import * as fc from 'fast-check';
import { RRule } from 'rrule';

import {
  A,
  alternating,
  B,
  between,
  everyDay,
  inOrder,
  onWeekdays,
  place,
  TWO_TWO_THREE,
  WEEK_ON_WEEK_OFF,
} from '../testing/examples';
import { addDays } from './days';
import { closingMinutes, planMorning, planMornings } from './planMorning';

const TUESDAY = '2027-02-09';
const inputs = (rules, more = {}) => ({ contexts: [A, B], rules, decisions: [], ...more });
const letters = (from, count, rules) =>
  planMornings(from, count, inputs(rules))
    .map(({ contextId }) => contextId ?? '?')
    .join('');
const decided = (source, contextId, wakeMinutes, rules = [everyDay('B')], more = {}) =>
  planMorning(
    TUESDAY,
    inputs(rules, { decisions: [{ date: TUESDAY, source, contextId, wakeMinutes }], ...more }),
  );

describe('rules', () => {
  test('week on, week off with a Friday handover', () => {
    expect(letters('2027-01-04', 28, WEEK_ON_WEEK_OFF)).toBe('BBBBBAAAAAAABB'.repeat(2));
  });

  test('2-2-3 is two rules', () => {
    expect(letters('2027-01-04', 28, TWO_TWO_THREE)).toBe('BAABBAAABBAABB'.repeat(2));
  });

  test('week 53 does not break a fortnight', () => {
    expect(planMorning('2027-01-05', inputs([alternating(['A', 'B'], '2026-12-28')])).contextId).toBe('B');
  });

  test('any cycle agrees with rrule, before its anchor too', () => {
    const cycle = fc.array(fc.constantFrom('A', 'B'), { minLength: 2, maxLength: 8 });
    const property = fc.property(cycle, fc.integer({ min: 0, max: 4000 }), (contextIds, offset) => {
      const start = addDays('2020-01-01', offset);
      const anchor = addDays(start, 2 * 7 * contextIds.length);
      contextIds.forEach((contextId, week) => {
        const dtstart = new Date(addDays(start, 7 * week));
        for (const turn of new RRule({
          freq: RRule.WEEKLY,
          interval: contextIds.length,
          count: 5,
          dtstart,
        }).all()) {
          expect(letters(turn.toISOString().slice(0, 10), 7, [alternating(contextIds, anchor)])).toBe(
            contextId.repeat(7),
          );
        }
      });
    });
    fc.assert(property, { seed: 1, numRuns: 40 });
  });

  test('a date range includes both ends', () => {
    expect(letters('2027-02-27', 5, [between('A', '2027-02-28', '2027-03-02')])).toBe('?AAA?');
  });

  test('the first enabled rule by order wins, however the list is sorted', () => {
    const rules = inOrder({ ...everyDay('A'), enabled: false }, onWeekdays('B'), everyDay('A'));
    expect(letters('2027-02-08', 7, rules)).toBe('BBBBBAA');
    expect(letters('2027-02-08', 7, rules.reverse())).toBe('BBBBBAA');
  });

  test('with no match it asks', () => {
    expect(planMorning(TUESDAY, inputs([]))).toMatchObject({
      kind: 'ask',
      contextId: null,
      wakeMinutes: null,
    });
  });

  test.each([null, 'deleted'])('a rule for context %s asks, and does not fall through', (contextId) => {
    expect(planMorning(TUESDAY, inputs(inOrder(onWeekdays(contextId), everyDay('A')))).kind).toBe('ask');
  });

  test.each([
    [{ 2: 0 }, { kind: 'alarm', wakeMinutes: 0 }],
    [
      { 2: null, 3: 500 },
      { kind: 'alarm', wakeMinutes: 375 },
    ],
    [{ 2: 'off' }, { kind: 'off', wakeMinutes: null, reason: 'No alarm on Tuesdays at B' }],
  ])('weekday times %j', (weekdayWake, expected) => {
    const contexts = [A, { ...B, weekdayWake }];
    expect(planMorning(TUESDAY, inputs([everyDay('B')], { contexts }))).toMatchObject(expected);
  });

  test.each([
    [onWeekdays('B'), 'Weekdays are at B'],
    [onWeekdays('B', [2, 6]), 'Tuesdays are at B'],
    [alternating(['B', 'A'], TUESDAY), 'Alternating weeks: B'],
    [between('B', TUESDAY, TUESDAY), 'Date range: B'],
  ])('gives its reason (%#)', (rule, reason) => {
    expect(planMorning(TUESDAY, inputs([rule])).reason).toBe(reason);
  });
});

describe('decisions', () => {
  test.each([
    ['override', 'A', 480, ['alarm', 'A', 480, 'You changed this: A at 08:00']],
    ['override', 'A', null, ['alarm', 'A', 420, 'You changed this: A at 07:00']],
    ['override', null, 0, ['alarm', 'B', 0, 'You changed this: B at 00:00']],
    ['override', 'deleted', 480, ['alarm', null, 480, 'You changed this: 08:00']],
    ['override', 'deleted', null, ['ask', null, null, 'The place for this date was deleted']],
    ['override', null, null, ['ask', null, null, 'The place for this date was deleted']],
    ['prompt', 'A', null, ['alarm', 'A', 420, 'You answered: A at 07:00']],
    ['prompt', null, null, ['off', null, null, 'You answered: no alarm']],
    ['skip', null, null, ['off', null, null, 'You skipped this alarm']],
  ])('%s to %s at %s', (source, contextId, wakeMinutes, expected) => {
    const plan = decided(source, contextId, wakeMinutes);
    expect([plan.kind, plan.contextId, plan.wakeMinutes, plan.reason]).toEqual(expected);
  });

  test('they hold for their own date only', () => {
    const decisions = [{ date: TUESDAY, source: 'skip', contextId: null, wakeMinutes: null }];
    const kinds = planMornings('2027-02-08', 3, inputs([everyDay('B')], { decisions })).map(
      ({ kind }) => kind,
    );
    expect(kinds).toEqual(['alarm', 'off', 'alarm']);
  });

  test('the reason follows a 12-hour phone and fits 80 characters', () => {
    const name = 'W'.repeat(24);
    const { reason } = decided('override', name, 725, [], { contexts: [place(name, 0)], hour12: true });
    expect(reason).toBe(`You changed this: ${name} at 12:05 PM`);
    expect(reason.length).toBeLessThanOrEqual(80);
  });
});

test('a morning without an alarm closes at the latest wake time, or at noon', () => {
  const unanswered = planMorning(TUESDAY, inputs([]));
  const off = (context) => ({ ...context, weekdayWake: { 2: 'off' } });
  expect(closingMinutes(unanswered, [A, B])).toBe(420);
  expect(closingMinutes(unanswered, [off(A), B])).toBe(375);
  expect(closingMinutes(unanswered, [off(A), off(B)])).toBe(720);
});
