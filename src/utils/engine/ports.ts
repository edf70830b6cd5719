import type { LocalTime, SystemAlarm } from '../../../plugins/system-alarm/contract';
import type { Database } from '../storage/database';

export interface Notice {
  title: string;
  body: string;
  sound: boolean;
}

export interface Reminder extends Notice {
  at: number;
}

export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows the notice about Home's morning, in place of the one before. */
  show(notice: Notice): Promise<void>;
  /** Takes that notice, and reminders already delivered, off the screen. */
  dismiss(): Promise<void>;
  /** Makes these the only reminders waiting. */
  remind(reminders: Reminder[]): Promise<void>;
  /** Removes every notification, shown or waiting. */
  clear(): Promise<void>;
}

export interface DeviceClock {
  /** Only for when the alarm module does not answer. */
  now(): LocalTime;
  instantOf(date: string, minutes: number, now: LocalTime): number;
  hour12(): boolean;
}

/** All that the engine needs from a phone. */
export interface Device {
  alarm: SystemAlarm;
  notifier: Notifier;
  clock: DeviceClock;
  openDatabase(): Promise<Database>;
  deleteDatabase(): Promise<void>;
}
