import { instantOf, localTime, runtimeClock } from '../../../plugins/system-alarm/logic/clock';
import type { DeviceClock } from '../engine/ports';
import { hour12 } from './hour12';

export const clock: DeviceClock = {
  now: () => localTime(runtimeClock()),
  hour12,
  instantOf(date, minutes, now) {
    const { offsetAt } = runtimeClock();
    // Hermes keeps the old zone after travel. Until it restarts, the phone's offset is all that is known.
    const zoneIsCurrent = offsetAt(now.epochMs) === now.offsetMinutes;
    return instantOf(date, minutes, zoneIsCurrent ? offsetAt : () => now.offsetMinutes);
  },
};
