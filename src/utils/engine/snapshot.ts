import type {
  AlarmErrorCode,
  HeldAlarm,
  Hindrance,
  LocalTime,
  Permission,
} from '../../../plugins/system-alarm/contract';
import type { Context, Decision, Rule } from '../planning/types';
import type { StorageProblem } from '../storage/database';
import type { Morning, Progress, Settings } from '../storage/stored';

export type MorningStatus = 'armed' | 'notArmed' | 'needsAnswer' | 'off';

/** What the phone reported at the end of a pass. */
export interface PhoneReport {
  now: LocalTime;
  hour12: boolean;
  alarm: HeldAlarm | null;
}

/** All that the screens draw. */
export interface Snapshot extends PhoneReport {
  contexts: Context[];
  rules: Rule[];
  decisions: Decision[];
  settings: Settings;
  /** The earliest unfinished morning. Null with fewer than two contexts. */
  morning: (Morning & { status: MorningStatus }) | null;
  missed: Progress['missed'];
  permission: Permission;
  /** Why the alarm module could not do as asked. */
  alarmError: AlarmErrorCode | null;
  hindrances: (Hindrance | 'notificationsFailed')[];
}

/** The database is out of reach, so only the alarm module's word is known. */
export interface Failure extends PhoneReport {
  problem: StorageProblem;
}

/** Armed is the alarm module's word for this very date and time, never a stored one. */
export function statusOf(morning: Morning, alarm: HeldAlarm | null): MorningStatus {
  if (morning.kind !== 'alarm') return morning.kind === 'ask' ? 'needsAnswer' : 'off';
  return alarm?.date === morning.date && alarm.minutes === morning.wakeMinutes ? 'armed' : 'notArmed';
}
