import { addDays, weekdayName } from '../planning/days';
import { weekdayGroup } from '../planning/reasons';
import type { RuleMark } from '../planning/ruleOrder';
import { weekdaysOf } from '../planning/rules';
import type { Rule, RuleType } from '../planning/types';
import { dateSpan, fullDate, shortDate, shortWeekday } from './dates';

export const RULE_TYPE_NAMES: Record<RuleType, string> = {
  alternatingWeeks: 'Alternating weeks',
  weekdays: 'Fixed weekdays',
  dateRange: 'Date range',
};

export const RULE_MARKS: Record<RuleMark, string> = {
  off: 'Switched off',
  ended: 'Ended: its dates are past',
  hidden: 'Never wins: the rules above cover all its mornings',
  unassigned: 'Its place was deleted, so the app will ask',
};

export const shortWeekdayName = (weekday: number) => weekdayName(weekday).slice(0, 3);

export function describeRule(rule: Rule): string {
  if (rule.type === 'dateRange') return dateSpan(rule.startDate ?? '', rule.endDate ?? '');
  const weekdays = weekdaysOf(rule);
  const days = weekdayGroup(weekdays) ?? weekdays.map(shortWeekdayName).join(', ');
  if (rule.type === 'weekdays') return days;
  const from = `From ${fullDate(rule.anchorDate ?? '')}`;
  return weekdays.length === 7 ? from : `${from} · ${days} only`;
}

/** Names both, because custody plans count nights and rules count mornings. */
export const nightAndMorning = (date: string) =>
  `${shortWeekday(addDays(date, -1))} night → ${shortDate(date)}`;
