import type { Clock, LocalTime, SystemAlarm } from '../../../plugins/system-alarm';
import type { Database } from '../storage/database';

export interface DeviceClock {
  /** Only for when the alarm module does not answer. */
  now(): LocalTime;
  /** The rules of the zone in which the phone says that it is. */
  offsetsAround(now: LocalTime): Clock['offsetAt'];
  hour12(): boolean;
}

/** All that the engine needs from a phone. */
export interface EngineDevice {
  alarm: SystemAlarm;
  clock: DeviceClock;
  /** The user's language tags, most wanted first. */
  languageTags(): string[];
  /** False for a build without a store key. */
  hasStore: boolean;
  /** Whether someone has the app in front of them. */
  isInUse(): boolean;
  openDatabase(): Promise<Database>;
  deleteDatabase(): Promise<void>;
}
