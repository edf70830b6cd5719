import * as fc from 'fast-check';

import { addDays, daysBetween } from '../../planning/days';
import { contextIdOf, unskipped } from '../../planning/plans';
import { A, B, change, context, onBreak, onWeekdays, swap } from '../../testing/examples';
import { setUpPhone } from '../../testing/setUpPhone';

const FIRST = '2027-02-09';
// Thursday asks, Saturday is off at A, and Friday lies in a break.
const SET_UP = {
  contexts: [{ ...A, weekdayWake: { 6: 'off' } }, B, context('C', 480)],
  rules: [onWeekdays('B', [1, 2, 5]), onWeekdays('A', [3, 6, 7]), onBreak(500, '2027-02-12', '2027-02-12')],
};

// Few dates, so that the steps meet.
const date = fc.constantFrom(0, 1, 2, 3, 4, 365).map((days) => addDays(FIRST, days));
const wake = fc.oneof(
  fc.record({ wakeMinutes: fc.constantFrom(270, 375, 600) }),
  fc.record({ isOff: fc.boolean() }),
);
const place = fc.record({ contextId: fc.constantFrom('A', 'B', 'C', null) });
const command = fc.oneof(
  fc.tuple(date, fc.oneof(wake, place)).map(([on, parts]) => change(on, parts)),
  {
    arbitrary: fc.tuple(date, date, fc.oneof(fc.constant({}), wake)).map((args) => swap(...args)),
    weight: 2,
  },
  fc.record({ type: fc.constantFrom('putBack', 'putBothBack', 'putBothBack', 'undo'), date }),
);

/** The mornings that the control names on screen. */
function namedBy({ type, date: on, swapWith }, { changes }) {
  const other = {
    change: swapWith,
    putBothBack: changes[on]?.swappedWith,
    undo: changes[on]?.undo?.otherDate,
  };
  return [on, other[type]].filter(Boolean);
}

const planOf = ({ plans }, on) => plans[daysBetween(FIRST, on)];
const placeOf = (snapshot, on) => contextIdOf(planOf(snapshot, on));
function ownWakeOf({ changes }, on) {
  const { wakeMinutes = null, isOff = false } = changes[on]?.change ?? {};
  return { wakeMinutes, isOff };
}

function checkStep(step, before, after) {
  const named = namedBy(step, before);
  const others = ({ plans }) => plans.filter((_, days) => !named.includes(addDays(FIRST, days)));
  expect(others(after)).toEqual(others(before));

  const { type, date: on, parts = {}, swapWith } = step;
  if (swapWith)
    expect(named.map((each) => placeOf(after, each))).toEqual(
      [swapWith, on].map((each) => placeOf(before, each)),
    );
  if (type === 'putBack') expect(planOf(after, on).source).toBe('auto');
  if (parts.wakeMinutes)
    expect(planOf(after, on)).toMatchObject({ kind: 'alarm', wakeMinutes: parts.wakeMinutes });
  if (parts.isOff) expect(planOf(after, on).kind).toBe('off');
  if (parts.contextId) expect(unskipped(planOf(after, on)).contextId).toBe(parts.contextId);
  if (type === 'change' && !swapWith && !('contextId' in parts))
    expect(placeOf(after, on)).toBe(placeOf(before, on));
  const setsWake = (each) => each === on && ('wakeMinutes' in parts || 'isOff' in parts);
  for (const each of ['change', 'putBothBack'].includes(type) ? named : []) {
    if (!setsWake(each)) expect(ownWakeOf(after, each)).toEqual(ownWakeOf(before, each));
  }
}

test('each step alters only what it names, and one Undo straight after restores all 366 plans', async () => {
  const done = new Set();
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(command, fc.nat(3)), { minLength: 15, maxLength: 25 }),
      async (steps) => {
        const phone = await setUpPhone('2027-02-08 22:00', SET_UP);
        for (const [step, dice] of steps) {
          const before = phone.state.snapshot;
          const { ok } = await phone.engine.submit(step);
          const after = phone.state.snapshot;
          if (!ok) expect(after.plans).toEqual(before.plans);
          if (!ok || after.changes === before.changes) continue;
          checkStep(step, before, after);
          done.add(step.swapWith ? 'swap' : step.type);
          if (step.type === 'undo' || dice > 1) continue;
          const named = namedBy(step, before);
          await phone.engine.submit({ type: 'undo', date: named[dice] ?? step.date });
          expect(phone.state.snapshot.plans).toEqual(before.plans);
          done.add(`undo of ${step.swapWith ? 'swap' : step.type}`);
        }
      },
    ),
    { seed: 17, numRuns: 60 },
  );
  expect(done.size).toBe(9);
}, 120_000);
