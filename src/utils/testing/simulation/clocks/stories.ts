// Random stories of a wrong clock: one kind for each of the two promises in docs/simulation.md.
import * as fc from 'fast-check';

import { DAY, MINUTE } from '../../../planning/units';

const DAYS = DAY / MINUTE;
const oneOf = <const Values extends unknown[]>(...values: Values) =>
  fc.constantFrom<Values[number]>(...values);
const record = <Fields extends object>(fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> }) =>
  fc.record(fields, { noNullPrototype: true }) as fc.Arbitrary<Fields>;
const step = <const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => ({ weight, arbitrary: record<Fields>(fields).map((values) => ({ type, ...values })) });
const upTo = <Value>(maxLength: number, each: fc.Arbitrary<Value>) =>
  fc.array(each, { maxLength, size: 'max' });

const SIZES = [2, 10, 45, 180, 720, DAYS, 3 * DAYS, 20 * DAYS, 400 * DAYS, 7 * 365 * DAYS, 30 * 365 * DAYS];
const zone = oneOf('Australia/Sydney', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata');

/** Use that leaves no ring unanswered, and the phone on. */
const carefulUse = fc.oneof(
  // Both kinds of wait end early at a ring. `sleep` stops each ring and goes on.
  step(4, 'wait', { minutes: oneOf(1, 4, 20, 180) }),
  step(6, 'waitForWakeTime', { minutes: oneOf(0, -5, -90, 20, 70) }),
  step(3, 'sleep', { minutes: oneOf(720, DAYS, 3 * DAYS) }),
  step(3, 'open', {}),
  step(3, 'close', {}),
  step(3, 'stop', {}),
  step(2, 'snooze', {}),
  step(4, 'edit', {
    what: oneOf('skip', 'override', 'putBack', 'wakeTime'),
    day: oneOf('shown', 0, 1, 3),
    contextId: oneOf('A', 'B'),
    minutes: oneOf(300, 375, 400, 480),
  }),
);

const anyUse = fc.oneof(
  { weight: 28, arbitrary: carefulUse },
  step(1, 'ignore', {}),
  step(2, 'getUpEarly', {}),
  step(2, 'restart', { minutes: oneOf(1, 30, 600, 3 * DAYS), clock: oneOf('kept') }),
);

const wrongClock = fc.oneof(
  step(5, 'moveClock', { minutes: oneOf(...SIZES, ...SIZES.map((size) => -size)) }),
  step(4, 'setClockNearWakeTime', { days: oneOf(1, 0, -1, 3, -3), minutes: oneOf(-2, 5, 50) }),
  step(1, 'restart', { minutes: oneOf(1, 30, 600), clock: oneOf('old') }),
);

const rightClock = fc.oneof(
  step(5, 'moveClock', { minutes: oneOf(0) }),
  step(1, 'restart', { minutes: oneOf(1, 30), clock: oneOf('right') }),
);

const worseStep = fc.oneof(
  { weight: 20, arbitrary: anyUse },
  { weight: 8, arbitrary: wrongClock },
  { weight: 3, arbitrary: rightClock },
  step(1, 'sleep', { minutes: oneOf(12 * DAYS) }),
  step(1, 'tryZone', { zone, minutes: oneOf(1, 30, 110) }),
);

const common = {
  make: oneOf('android', 'iphone'),
  mode: oneOf('unlocked', 'subscribed', 'limited'),
  setUp: oneOf('2027-02-08 21:00', '2027-02-09 06:40', '2027-02-11 05:30', '2027-02-12 21:00'),
  before: upTo(5, anyUse),
  putRight: rightClock,
  after: upTo(6, carefulUse),
};

/** The clock is wrong once, for three days at most, or the zone is for under two hours. */
const once = record({
  promise: oneOf('once'),
  ...common,
  mistake: fc.oneof({ weight: 7, arbitrary: wrongClock }, step(1, 'chooseZone', { zone })),
  during: upTo(8, anyUse),
});

/** One wrong clock follows another, for any length of time. */
const worse = record({
  promise: oneOf('worse'),
  ...common,
  mistake: wrongClock,
  during: upTo(20, worseStep),
});

export const stories = fc.oneof(once, worse);

export type Story = typeof stories extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Story['during'][number] | Story['mistake'];
