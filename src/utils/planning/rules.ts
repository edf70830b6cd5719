import { dayNumber, modulo } from './days';
import { type Rule, WEEKDAYS } from './types';

/** The weekdays that a repeating rule covers, every week. */
export const weekdaysOf = ({ type, weekdays }: Rule): readonly number[] =>
  type === 'alternatingWeeks' && !weekdays?.length ? WEEKDAYS : (weekdays ?? []);

function matches(rule: Rule, date: string, weekday: number): boolean {
  if (rule.type !== 'dateRange') return weekdaysOf(rule).includes(weekday);
  return rule.startDate !== null && rule.endDate !== null && rule.startDate <= date && date <= rule.endDate;
}

export function firstMatchingRule(rules: Rule[], date: string, weekday: number): Rule | undefined {
  let first: Rule | undefined;
  for (const rule of rules) {
    if (rule.enabled && (!first || rule.order < first.order) && matches(rule, date, weekday)) first = rule;
  }
  return first;
}

export function contextIdOn({ type, anchorDate, contextIds }: Rule, day: number): string | null {
  if (type !== 'alternatingWeeks') return contextIds[0] ?? null;
  if (anchorDate === null) return null;
  const week = Math.floor((day - dayNumber(anchorDate)) / 7);
  return contextIds[modulo(week, contextIds.length)] ?? null;
}
