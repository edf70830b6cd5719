// The alarm log in words. It holds dates, times and codes alone, so no name can get into a shared one.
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

const HAPPENINGS: Record<string, string> = {
  armed: 'Armed',
  disarmed: 'Taken off',
  armFailed: 'The phone refused the alarm',
  answered: 'Answered from a notification',
  rang: 'Rang',
  snoozed: 'Snoozed',
  stopped: 'Stopped',
  upEarly: 'Ended with “I’m up”',
  upEarlyUndone: '“I’m up” undone',
  gaveUp: 'Rang out, and nobody stopped it',
  missed: 'Missed: it could not ring',
  unknown: 'The phone gave no word of it',
};

export const isTrouble = ({ kind }: LoggedEvent) =>
  ['armFailed', 'gaveUp', 'missed', 'unknown'].includes(kind);

export function happening({ kind, wakeMinutes }: LoggedEvent, hour12: boolean): string {
  const time = wakeMinutes !== null && formatTime(wakeMinutes, hour12);
  if (time && kind === 'armed') return `Armed for ${time}`;
  if (time && kind === 'armFailed') return `The phone refused the ${time} alarm`;
  return HAPPENINGS[kind] ?? kind;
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
    `Alarm log of the last ${ALARM_LOG_DAYS} days, in the phone’s present time zone`,
    hindrances.length > 0 ? `Hindered now by: ${hindrances.join(', ')}` : 'Nothing is seen to hinder it now',
  ];
  const days = mornings.map(({ date, events }) => [
    fullDate(date),
    ...events.map((event) => `  ${happenedAt(event, date, false)}  ${happening(event, false)}`),
  ]);
  return [heading, ...days].map((lines) => lines.join('\n')).join('\n\n');
}
