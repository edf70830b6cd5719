// Random stories of a phone whose clock is wrong now and then.
import * as fc from 'fast-check';

import { DAY, MINUTE } from '../../../planning/units';

const DAYS = DAY / MINUTE;
const oneOf = <const Values extends unknown[]>(...values: Values) =>
  fc.constantFrom<Values[number]>(...values);
const step = <const Type extends string, Fields extends object>(
  weight: number,
  type: Type,
  fields: { [Key in keyof Fields]: fc.Arbitrary<Fields[Key]> },
) => ({
  weight,
  arbitrary: fc.record(fields, { noNullPrototype: true }).map((values) => ({ type, ...(values as Fields) })),
});

const SIZES = [2, 10, 45, 180, 720, DAYS, 3 * DAYS, 20 * DAYS, 400 * DAYS, 7 * 365 * DAYS, 30 * 365 * DAYS];
const edit = { day: oneOf('shown', 0, 1, 3), contextId: oneOf('A', 'B'), minutes: oneOf(300, 375, 400, 480) };

const anyStep = fc.oneof(
  /** Each wait but `sleep` ends early at a ring. */
  step(4, 'wait', { minutes: oneOf(1, 4, 20, 180) }),
  step(5, 'waitForWakeTime', { minutes: oneOf(0, -5, -90, 20, 70) }),
  step(3, 'sleep', { minutes: oneOf(720, DAYS, 3 * DAYS) }),
  step(4, 'moveClock', { minutes: oneOf(...SIZES, ...SIZES.map((size) => -size)) }),
  step(3, 'setClockNearWakeTime', { days: oneOf(1, 0, -1, 3, -3), minutes: oneOf(-2, 5, 50) }),
  step(1, 'chooseZone', {
    zone: oneOf('Australia/Sydney', 'Pacific/Auckland', 'America/Los_Angeles', 'Asia/Kolkata'),
  }),
  step(8, 'putRight', {}),
  step(2, 'restart', { minutes: oneOf(1, 30, 600, 3 * DAYS), clock: oneOf('kept', 'right', 'old') }),
  step(3, 'open', {}),
  step(3, 'close', {}),
  step(3, 'stop', {}),
  step(2, 'snooze', {}),
  step(1, 'ignore', {}),
  step(4, 'edit', { what: oneOf('skip', 'override', 'putBack', 'wakeTime'), ...edit }),
);

export const stories = fc.record(
  {
    make: oneOf('android', 'iphone'),
    setUp: oneOf('2027-02-08 21:00', '2027-02-09 06:40', '2027-02-11 05:30', '2027-02-12 21:00'),
    steps: fc.array(anyStep, { minLength: 1, maxLength: 24, size: 'max' }),
  },
  { noNullPrototype: true },
);

export type Story = typeof stories extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = Story['steps'][number];
