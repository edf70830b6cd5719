import type {
  AlarmErrorCode,
  AlarmState,
  HeldAlarm,
  Hindrance,
  LocalTime,
  Permission,
  TestRing,
} from '../../../plugins/system-alarm';
import type { Language } from '../language/languages';
import type { EarlyEvent } from '../planning/earlyEvents';
import type { CalendarInputs, Plan } from '../planning/types';
import type { StorageProblem } from '../storage/database';
import type { Morning, PhoneState } from '../storage/schema';
import type { Records } from '../storage/stored';
import { isSameMorning, type PhoneStatus } from './phoneStatus';
import type { SubscriptionStatus } from './subscriptionStatus';
import type { Unlocked } from './unlocked';
import type { Year } from './year';

export type MorningStatus = 'armed' | 'notArmed' | 'needsAnswer' | 'off';

export interface ShownAlarm extends HeldAlarm {
  /** The morning's time as it really rings. */
  shownMinutes: number;
  /** The local time of `at`, which for a snooze is when it ends. */
  atMinutes: number;
}

/** What the phone reported at the end of a pass. */
export interface PhoneReport {
  now: LocalTime;
  hour12: boolean;
  language: Language;
  alarm: ShownAlarm | null;
  testRing: TestRing | null;
}

/** All that the screens may draw from. To plan with an edit, they have `usePreview`. */
export interface ScreenSnapshot
  extends PhoneReport, Pick<Records, 'contexts' | 'dayKinds' | 'rules' | 'settings' | 'calendarSources'> {
  onboardingDone: boolean;
  /** Which calendars are connected, and the mornings that each link has marked. */
  calendars: CalendarInputs;
  subscription: SubscriptionStatus;
  unlocked: Unlocked;
  /** The earliest unfinished morning. Null with fewer than two contexts. */
  morning: (Morning & { status: MorningStatus }) | null;
  /** A year of plans, from that morning on. */
  plans: Plan[];
  changes: Year['changes'];
  earlyEvents: EarlyEvent[];
  /** The date of a morning that ended with "I'm up", while that can still be undone. */
  upEarly: string | null;
  missed: AlarmState['missed'];
  permission: Permission;
  /** In limited mode, the last date that the alarm module will arm. */
  armThrough: string | null;
  /** Why the alarm module could not do as asked. */
  alarmError: AlarmErrorCode | null;
  hindrances: Hindrance[];
  /** False while the database can be read but not written. */
  canSave: boolean;
}

/** What a pass publishes. The features get all of it. */
export interface Snapshot
  extends
    ScreenSnapshot,
    Pick<PhoneState, 'announced' | 'disconnectedCalendars' | 'earlyNotices' | 'entitlement'> {
  inputs: Year['inputs'];
}

/** No pass could be made, so only the alarm module's word is known. `unexpected` is a bug. */
export interface Failure extends PhoneReport {
  problem: StorageProblem | 'unexpected' | 'deleted';
}

export function phoneReport({
  now,
  hour12,
  language,
  alarm,
  testRing,
  instantOf,
  localTimeAt,
}: PhoneStatus): PhoneReport {
  const shown = alarm && {
    ...alarm,
    shownMinutes: localTimeAt(instantOf(alarm.date, alarm.minutes)).minutes,
    atMinutes: localTimeAt(alarm.at).minutes,
  };
  return { now, hour12, language, alarm: shown, testRing };
}

/** Armed is the alarm module's word for this very morning and time, never a stored one. */
export const isHeld = (morning: Morning, alarm: HeldAlarm | null) =>
  isSameMorning(alarm, morning) && alarm?.minutes === morning.wakeMinutes;

export function statusOf(morning: Morning, alarm: HeldAlarm | null): MorningStatus {
  if (morning.kind !== 'alarm') return morning.kind === 'ask' ? 'needsAnswer' : 'off';
  return isHeld(morning, alarm) ? 'armed' : 'notArmed';
}
