import { localTime, runtimeClock } from '../../../plugins/system-alarm';
import type { DeviceClock } from '../engine/ports';
import { hour12 } from './hour12';

export const clock: DeviceClock = {
  now: () => localTime(runtimeClock()),
  hour12,
  offsetsAround(now) {
    const { offsetAt } = runtimeClock();
    // Hermes keeps the old zone after travel. Until it restarts, the phone's offset is all that is known.
    return offsetAt(now.epochMs) === now.offsetMinutes ? offsetAt : () => now.offsetMinutes;
  },
};
