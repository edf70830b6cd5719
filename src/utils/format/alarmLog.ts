// The alarm log in words. It holds dates, times and codes alone, so no name can get into a shared one.
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import { formatTime } from '../planning/time';
import { fullDate, shortDate } from './dates';

export const ALARM_LOG_DAYS = 30;

export interface LoggedEvent {
  /** The kind of the alarm module's journal entry. */
  kind: string;
  /** The alarm's time, where it was stored. */
  wakeMinutes: number | null;
  /** When it happened. */
  date: string;
  minutes: number;
}

export interface LoggedMorning {
  date: string;
  events: LoggedEvent[];
}

const HAPPENINGS: Record<string, MessageDescriptor> = {
  armed: msg`Armed`,
  disarmed: msg({ message: 'Taken off', comment: 'The alarm was removed from the phone' }),
  armFailed: msg`The phone refused the alarm`,
  answered: msg`Answered from a notification`,
  rang: msg`Rang`,
  snoozed: msg`Snoozed`,
  stopped: msg`Stopped`,
  upEarly: msg`Ended with “I’m up”`,
  upEarlyUndone: msg`“I’m up” undone`,
  gaveUp: msg`Rang out, and nobody stopped it`,
  missed: msg`Missed: it could not ring`,
  unknown: msg`The phone gave no word of it`,
};

export const isTrouble = ({ kind }: LoggedEvent) =>
  ['armFailed', 'gaveUp', 'missed', 'unknown'].includes(kind);

export function happening({ kind, wakeMinutes }: LoggedEvent, hour12: boolean): string {
  const time = wakeMinutes !== null && formatTime(wakeMinutes, hour12);
  if (time && kind === 'armed') return t`Armed for ${time}`;
  if (time && kind === 'armFailed') return t`The phone refused the ${time} alarm`;
  const words = HAPPENINGS[kind];
  return words ? t(words) : kind;
}

/** The date is left out on the morning itself. */
export function happenedAt({ date, minutes }: LoggedEvent, morning: string, hour12: boolean): string {
  const time = formatTime(minutes, hour12);
  return date === morning ? time : `${shortDate(date)}, ${time}`;
}

export interface LogHeading {
  version: string;
  /** The system and its version. */
  system: string;
  /** The codes of what hinders an alarm now. */
  hindrances: string[];
}

/** For whoever helps, so its times are always of 24 hours. */
export function alarmLogText({ version, system, hindrances }: LogHeading, mornings: LoggedMorning[]): string {
  const heading = [
    `Wake Time Planner ${version}, ${system}`,
    t`Alarm log of the last ${ALARM_LOG_DAYS} days, in the phone’s present time zone`,
    hindrances.length > 0
      ? t`Hindered now by: ${{ codes: hindrances.join(', ') }}`
      : t`Nothing is seen to hinder it now`,
  ];
  const days = mornings.map(({ date, events }) => [
    fullDate(date),
    ...events.map((event) => `  ${happenedAt(event, date, false)}  ${happening(event, false)}`),
  ]);
  return [heading, ...days].map((lines) => lines.join('\n')).join('\n\n');
}
