import { weekdayName } from './days';

export const NO_RULE = 'No rule covers this date';
export const CONTEXT_DELETED = 'The place for this date was deleted';
export const SKIPPED = 'You skipped this alarm';
export const ANSWERED_NO_ALARM = 'You answered: no alarm';
export const IN_BREAK = 'You are on a break';
export const ALARM_KEPT = 'Alarm kept: your change comes too late for this morning';
export const BY_CALENDAR = 'From a calendar event';
export const CALENDAR_UNREAD = 'A linked calendar has not been read yet';
export const CALENDARS_LOCKED = 'Your calendars are no longer being read';
export const CALENDAR_CHANGED = 'Your calendar changed';

export const agreementReason = (ruleReason: string) => `${ruleReason}, and a calendar event`;
export const ruleConflictReason = (rule: string, event: string) =>
  `Rule says ${rule}, calendar event says ${event}`;
export const usualConflictReason = (usual: string, event: string) =>
  `Usually ${usual}, calendar event says ${event}`;
export const eventConflictReason = (names: string[]) =>
  names.length > 2
    ? 'Calendar events point to all three places'
    : `Calendar events say ${names.join(' and ')}`;
export const unsureEventReason = (name: string) => `A calendar event may mean ${name}`;
export const calendarMovedReason = (was: string, now: string) => `Calendar changed from ${was} to ${now}`;

export const dayOffReason = (weekday: number) => `${weekdayName(weekday)}s are off`;

export function decisionReason(source: 'override' | 'prompt', name: string | undefined, time: string | null) {
  const lead = source === 'override' ? 'You changed this' : 'You answered';
  if (time === null) return `${lead}: ${name}, no alarm`;
  return name === undefined ? `${lead}: ${time}` : `${lead}: ${name} at ${time}`;
}
