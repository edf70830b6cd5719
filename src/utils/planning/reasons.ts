import { weekdayName } from './days';

export const NO_RULE = 'No rule covers this date';
export const CONTEXT_DELETED = 'The place for this date was deleted';
export const SKIPPED = 'You skipped this alarm';
export const ANSWERED_NO_ALARM = 'You answered: no alarm';
export const IN_BREAK = 'You are on a break';
export const ALARM_KEPT = 'Alarm kept: your change comes too late for this morning';

export const dayOffReason = (weekday: number) => `${weekdayName(weekday)}s are off`;

export function decisionReason(source: 'override' | 'prompt', name: string | undefined, time: string | null) {
  const lead = source === 'override' ? 'You changed this' : 'You answered';
  if (time === null) return `${lead}: ${name}, no alarm`;
  return name === undefined ? `${lead}: ${time}` : `${lead}: ${name} at ${time}`;
}
