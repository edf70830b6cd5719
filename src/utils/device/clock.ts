import { clockAt, localTime, runtimeClock } from '../../../plugins/system-alarm';
import type { DeviceClock } from '../engine/ports';
import { hour12 } from './hour12';

export const clock: DeviceClock = {
  now: () => localTime(runtimeClock()),
  hour12,
  offsetsAround: (now) => clockAt(now).offsetAt,
};
