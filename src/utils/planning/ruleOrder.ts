import { dayNumber, weekdayOf } from './days';
import { weekdaysOf } from './rules';
import type { Rule } from './types';

const renumber = (rules: Rule[]) => rules.map((rule, order) => ({ ...rule, order }));

const hides = (above: Rule, rule: Rule) =>
  above.enabled &&
  above.type !== 'dateRange' &&
  weekdaysOf(rule).every((weekday) => weekdaysOf(above).includes(weekday));

function placeFor(rules: Rule[], rule: Rule): number {
  if (rule.type === 'dateRange') return 0;
  const hider = rules.findIndex((above) => hides(above, rule));
  return hider === -1 ? rules.length : hider;
}

const insertAt = (rules: Rule[], index: number, rule: Rule) =>
  renumber([...rules.slice(0, index), rule, ...rules.slice(index)]);

/** The list with this rule saved: an edited one keeps its place, a new one goes where it can win. */
export function withRule(rules: Rule[], rule: Rule): Rule[] {
  const others = rules.filter(({ id }) => id !== rule.id);
  const index = rules.findIndex(({ id }) => id === rule.id);
  return insertAt(others, index === -1 ? placeFor(rules, rule) : index, rule);
}

export function withRuleMoved(rules: Rule[], id: string, index: number): Rule[] {
  const rule = rules.find((candidate) => candidate.id === id);
  const others = rules.filter((candidate) => candidate !== rule);
  return rule ? insertAt(others, Math.max(0, index), rule) : rules;
}

export type RuleMark = 'off' | 'ended' | 'hidden' | 'unassigned';

interface Span {
  start: number;
  end: number;
}

function isCovered({ start, end }: Span, weekdays: Set<number>, spans: Span[]): boolean {
  let day = start;
  while (weekdays.size < 7 && day <= end) {
    const cover = spans.find((span) => span.start <= day && day <= span.end);
    if (!cover && !weekdays.has(weekdayOf(day))) return false;
    day = (cover?.end ?? day) + 1;
  }
  return true;
}

/** Why each rule, in list order, can never win from this morning on or will ask; null if it is sound. */
export function markRules(rules: Rule[], from: string): (RuleMark | null)[] {
  const takenWeekdays = new Set<number>();
  const takenSpans: Span[] = [];
  return rules.map((rule) => {
    if (!rule.enabled) return 'off';
    let hidden: boolean;
    if (rule.type === 'dateRange') {
      const start = Math.max(dayNumber(rule.startDate ?? from), dayNumber(from));
      const span = { start, end: dayNumber(rule.endDate ?? from) };
      if (span.end < span.start) return 'ended';
      hidden = isCovered(span, takenWeekdays, takenSpans);
      takenSpans.push(span);
    } else {
      hidden = weekdaysOf(rule).every((weekday) => takenWeekdays.has(weekday));
      weekdaysOf(rule).forEach((weekday) => takenWeekdays.add(weekday));
    }
    if (hidden) return 'hidden';
    return rule.contextIds.includes(null) ? 'unassigned' : null;
  });
}
