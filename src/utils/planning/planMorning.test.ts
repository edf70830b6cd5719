import * as fc from 'fast-check';
import { RRule } from 'rrule';

import {
  A,
  alternating,
  B,
  between,
  everyDay,
  inOrder,
  onBreak,
  otherwise,
  rule,
  onWeekdays,
  context,
  TWO_TWO_THREE,
  WEEK_ON_WEEK_OFF,
  worded,
} from '../testing/examples';
import { addDays } from './days';
import { planMorning, planMornings } from './planMorning';
import { closingMinutes } from './plans';

const TUESDAY = '2027-02-09';
const inputs = (rules, more = {}) => ({ contexts: [A, B], rules, decisions: [], ...more });
const letters = (from, count, rules) =>
  planMornings(from, count, inputs(rules))
    .map(({ contextId }) => contextId ?? '?')
    .join('');
const cycle = (places, anchorDate) => rule({ type: 'cycle', contextIds: [...places], anchorDate });
const decided = (source, contextId, wakeMinutes, rules = [everyDay('B')], more = {}) =>
  worded(TUESDAY, inputs(rules, { decisions: [{ date: TUESDAY, source, contextId, wakeMinutes }], ...more }));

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
    const weeks = fc.array(fc.constantFrom('A', 'B'), { minLength: 2, maxLength: 8 });
    const property = fc.property(weeks, fc.integer({ min: 0, max: 4000 }), (contextIds, offset) => {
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
    [{ 2: 'off' }, { kind: 'off', wakeMinutes: null, reason: 'Tuesdays are off' }],
  ])('weekday times %j', (weekdayWake, expected) => {
    const contexts = [A, { ...B, weekdayWake }];
    expect(worded(TUESDAY, inputs([everyDay('B')], { contexts }))).toMatchObject(expected);
  });

  test.each([
    [onWeekdays('B'), 'Your usual Tuesday'],
    [cycle('ABBAAABBAABBBA', TUESDAY), 'Your 2-2-3 pattern'],
    [cycle('ABB', TUESDAY), 'Your 3-night pattern'],
    [otherwise('B'), 'Your usual place'],
    [alternating(['B', 'A'], TUESDAY), 'Your alternating weeks'],
    [between('B', TUESDAY, TUESDAY), 'One of your date ranges'],
  ])('gives its reason (%#)', (each, reason) => {
    expect(worded(TUESDAY, inputs([each])).reason).toBe(reason);
  });
});

describe('the other types', () => {
  const christmas = (repeat) => ({ ...between('B', '2026-12-24', '2026-12-26'), repeat });

  test('a cycle gives each morning its place, before its anchor too', () => {
    expect(letters('2027-02-06', 10, [cycle('ABB', TUESDAY)])).toBe('ABBABBABBA');
  });

  test('a cycle of 84 mornings repeats after twelve weeks', () => {
    expect(letters(TUESDAY, 170, [cycle(`B${'A'.repeat(83)}`, TUESDAY)])).toMatch(/^(BA{83}){2}BA$/);
  });

  test('a weekend counts by its Friday', () => {
    const rules = [
      rule({ type: 'monthlyWeekends', contextIds: ['B'], ordinals: [1, 3, 5], weekdays: [6, 7, 1] }),
    ];
    const atB = [...letters('2027-01-01', 59, rules)].flatMap((at, day) =>
      at === 'B' ? addDays('2027-01-01', day).slice(5) : [],
    );
    expect(atB.join(' ')).toBe(
      '01-02 01-03 01-04 01-16 01-17 01-18 01-30 01-31 02-01 02-06 02-07 02-08 02-20 02-21 02-22',
    );
  });

  test('week 53 and week 1 are both odd', () => {
    const rules = [rule({ type: 'weekParity', contextIds: ['A', 'B'], handoverWeekday: 1 })];
    expect(letters('2026-12-28', 16, rules)).toBe(`B${'A'.repeat(14)}B`);
  });

  test('`otherwise` is last, wherever it stands', () => {
    expect(letters('2027-02-08', 7, inOrder(otherwise('A'), onWeekdays('B')))).toBe('BBBBBAA');
  });

  test('a repeating rule keeps to its start and end', () => {
    expect(letters('2027-02-08', 5, [{ ...everyDay('A'), startDate: TUESDAY, endDate: '2027-02-11' }])).toBe(
      '?AAA?',
    );
  });

  test.each([
    ['evenYears', '?B?B'],
    ['oddYears', '??B?'],
    ['yearly', '?BBB'],
  ])('a range that repeats in %s', (repeat, years) => {
    expect(
      [2025, 2026, 2027, 2028].map((year) => letters(`${year}-12-25`, 1, [christmas(repeat)])).join(''),
    ).toBe(years);
  });

  test('a range over New Year counts by the year of its start', () => {
    const rules = [{ ...between('B', '2026-12-31', '2027-01-01'), repeat: 'evenYears' }];
    expect([letters('2027-12-30', 4, rules), letters('2028-12-30', 4, rules)]).toEqual(['????', '?BB?']);
  });

  test('29 February exists only in leap years', () => {
    const yearly = (first, last) => [{ ...between('B', first, last), repeat: 'yearly' }];
    expect(letters('2029-02-27', 4, yearly('2028-02-29', '2028-02-29'))).toBe('????');
    expect(letters('2029-02-27', 4, yearly('2028-02-28', '2028-02-29'))).toBe('?B??');
    expect(letters('2029-02-27', 4, yearly('2028-02-29', '2028-03-01'))).toBe('??B?');
    expect(letters('2032-02-28', 3, yearly('2028-02-29', '2028-02-29'))).toBe('?B?');
  });

  test('a year planned at once is the same as each of its mornings alone', () => {
    const date = fc.nat(400).map((days) => addDays(TUESDAY, days));
    const anyRule = fc.oneof(
      fc
        .tuple(fc.stringMatching(/^[AB]{2,20}$/), date)
        .map(([places, anchor]) => ({ ...cycle(places, anchor), startDate: anchor })),
      fc
        .tuple(date, fc.subarray([1, 2, 3, 6]))
        .map(([anchor, days]) => ({ ...alternating(['A', 'B', 'B'], anchor, days), endDate: anchor })),
      fc.tuple(date, fc.nat(30)).map(([start, days]) => onBreak(days, start, addDays(start, days))),
      date.map((start) => ({ ...between('B', start, addDays(start, 40)), wake: 400, keepsLater: true })),
      fc.constantFrom(onWeekdays('A', [3]), otherwise('B'), christmas('oddYears')),
    );
    const property = fc.property(fc.array(anyRule, { maxLength: 5 }), (rules) => {
      const given = inputs(inOrder(...rules));
      const alone = Array.from({ length: 366 }, (_, day) => planMorning(addDays(TUESDAY, day), given));
      expect(planMornings(TUESDAY, 366, given)).toEqual(alone);
    });
    fc.assert(property, { seed: 1, numRuns: 30 });
  });
});

describe('a break', () => {
  const contexts = [{ ...A, weekdayWake: { 7: 'off' } }, B];
  const holidays = onBreak(510, '2028-12-18', '2028-12-31');
  const week = (rules, decisions = []) =>
    planMornings('2028-12-23', 5, { contexts, rules: inOrder(...rules), decisions }).map(
      ({ kind, contextId, wakeMinutes }) => `${contextId} ${wakeMinutes ?? kind}`,
    );

  test('gives the time wherever it stands, and the other rules give the place', () => {
    const rules = [between('B', '2028-12-25', '2028-12-26'), everyDay('A'), holidays];
    expect(week(rules)).toEqual(['A 510', 'A off', 'B 510', 'B 510', 'A 510']);
  });

  const atB = { ...onBreak(510, '2028-12-24', '2028-12-26'), contextIds: ['B'] };
  const christmasDay = between('A', '2028-12-25', '2028-12-25');

  test.each([
    ['below a repeating rule', [everyDay('A'), atB], 'ABBBA'],
    ['above a date range', [everyDay('A'), atB, christmasDay], 'ABBBA'],
    ['below a date range', [christmasDay, everyDay('A'), atB], 'ABABA'],
    ['below a date range that is below a repeating rule', [everyDay('B'), christmasDay, atB], 'BBABB'],
    ['switched off', [everyDay('A'), { ...atB, enabled: false }], 'AAAAA'],
  ])('gives its place unless a date range above it does: %s', (_where, rules, places) => {
    expect(letters('2028-12-23', 5, inOrder(...rules))).toBe(places);
  });

  test('rings without a place once its own is deleted, and does not fall through', () => {
    expect(week([everyDay('A'), { ...atB, contextIds: [null] }])[2]).toBe('null 510');
  });

  describe('at 06:40, where weekdays are 06:00 and weekends later', () => {
    const places = [
      context('A', 360, { weekdayWake: { 6: 'off', 7: 480 } }),
      context('B', 360, { weekdayWake: { 6: 540, 7: 540 } }),
    ];
    const easter = (more, rules, decisions = []) =>
      inputs(inOrder({ ...onBreak(400, '2027-03-26', '2027-03-29'), ...more }, ...rules), {
        contexts: places,
        decisions,
      });
    const wakes = (given) => planMornings('2027-03-26', 4, given).map(({ wakeMinutes }) => wakeMinutes);

    test.each([
      [{}, [400, null, 400, 400]],
      [{ keepsLater: false }, [400, null, 400, 400]],
      [{ keepsLater: true }, [400, null, 480, 400]],
      [{ keepsLater: true, wake: 'off' }, [null, null, null, null]],
    ])('leaves the later mornings only when told to: %j', (more, expected) => {
      expect(wakes(easter(more, [everyDay('A')]))).toEqual(expected);
    });

    test('keeps the earliest later time of any place on a morning that has none', () => {
      expect(wakes(easter({ keepsLater: true }, []))).toEqual([400, 540, 480, 400]);
    });

    test('keeps the later time of the place that a morning is changed to', () => {
      const decisions = [{ date: '2027-03-28', source: 'override', contextId: 'B', wakeMinutes: null }];
      expect(wakes(easter({ keepsLater: true }, [everyDay('A')], decisions))[2]).toBe(540);
    });

    test('says why a later morning is not at its time', () => {
      expect(worded('2027-03-28', easter({ keepsLater: true }, [everyDay('A')])).reason).toBe(
        'Your break leaves later mornings as they are',
      );
    });
  });

  test('needs no answer, and the higher of two wins', () => {
    const rules = [onBreak('off', '2028-12-25', '2028-12-25'), holidays];
    expect(week(rules)).toEqual(['null 510', 'null 510', 'null off', 'null 510', 'null 510']);
  });

  test('keeps its time when only the place is changed, and its name out of the reason', () => {
    const decisions = [{ date: '2028-12-23', source: 'override', contextId: 'B', wakeMinutes: null }];
    expect(week([everyDay('A'), holidays], decisions)[0]).toBe('B 510');
    expect(worded('2028-12-23', inputs([{ ...holidays, name: 'Clinic' }])).reason).toBe('You are on a break');
  });
});

test.each([
  ['earliest', null, 375],
  [{ contextId: 'A' }, 'A', 420],
  [{ contextId: 'deleted' }, null, 375],
  ['off', null, null],
])('a question that goes unanswered can ring all the same: %j', (unanswered, contextId, wakeMinutes) => {
  expect(planMorning(TUESDAY, inputs([], { unanswered }))).toMatchObject({
    kind: 'ask',
    contextId,
    wakeMinutes,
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
    ['prompt', 'A', null, ['alarm', 'A', 420, 'You answered this']],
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
    const { reason } = decided('override', name, 725, [], { contexts: [context(name, 0)], hour12: true });
    expect(reason).toBe(`You changed this: ${name} at 12:05 PM`);
    expect(reason.length).toBeLessThanOrEqual(80);
  });
});

test('a morning without an alarm closes at the latest wake time, or at noon', () => {
  const unanswered = planMorning(TUESDAY, inputs([]));
  const off = (context) => ({ ...context, weekdayWake: { 2: 'off' } });
  expect(closingMinutes(unanswered, 2, [A, B])).toBe(420);
  expect(closingMinutes(unanswered, 2, [off(A), B])).toBe(375);
  expect(closingMinutes(unanswered, 2, [off(A), off(B)])).toBe(720);
});
