import { weekdayName } from './days';
import type { Rule } from './types';

export const NO_RULE = 'No rule covers this date';
export const PLACE_DELETED = 'The place for this date was deleted';
export const SKIPPED = 'You skipped this alarm';
export const ANSWERED_NO_ALARM = 'You answered: no alarm';

/** "Weekdays", "Weekends" or "All mornings", where the days are exactly that. */
export function weekdayGroup(weekdays: readonly number[]): string | null {
  const weekendDays = weekdays.filter((weekday) => weekday > 5).length;
  if (weekdays.length === 7) return 'All mornings';
  if (weekdays.length === 5 && weekendDays === 0) return 'Weekdays';
  return weekdays.length === 2 && weekendDays === 2 ? 'Weekends' : null;
}

export function ruleReason(rule: Rule, name: string, weekday: number): string {
  if (rule.type === 'alternatingWeeks') return `Alternating weeks: ${name}`;
  if (rule.type === 'dateRange') return `Date range: ${name}`;
  return `${weekdayGroup(rule.weekdays ?? []) ?? `${weekdayName(weekday)}s`} are at ${name}`;
}

export const dayOffReason = (name: string, weekday: number) =>
  `No alarm on ${weekdayName(weekday)}s at ${name}`;

export function decisionReason(source: 'override' | 'prompt', name: string | undefined, time: string | null) {
  const lead = source === 'override' ? 'You changed this' : 'You answered';
  if (time === null) return `${lead}: ${name}, no alarm`;
  return name === undefined ? `${lead}: ${time}` : `${lead}: ${name} at ${time}`;
}
