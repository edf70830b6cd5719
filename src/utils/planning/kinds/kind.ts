import { dayNumber, isRealDate, shortWeekdayName } from '../days';
import { type FieldErrors, type RuleDraft, type RuleOf, type RuleType, WEEKDAYS } from '../types';

/** A stretch of day numbers, both ends included. */
export type Span = [first: number, last: number];

/** What a matcher gives for a morning that its rule does not cover. */
export const NO_MATCH = -1;

/** All that one kind of rule does. */
export interface Kind<Type extends RuleType> {
  name: string;
  /** Date ranges and links go above repeating rules and outlast a change of pattern. `otherwise` is below all. */
  tier: 'range' | 'repeating' | 'last';
  /** The parts of a span in which the rule is in force. */
  spans(rule: RuleOf<Type>, within: Span): Span[];
  /** Gives, for a day in force, the position of its context in `contextIds`. */
  matcher(rule: RuleOf<Type>): (day: number) => number;
  /** The days after which both the match and the weekday repeat. Infinity if they never surely do. */
  period(rule: RuleOf<Type>): number;
  /** The faults in the kind's own fields. */
  validate(draft: RuleDraft): FieldErrors;
  /** The kind's own fields, from a draft that is valid. */
  clean(draft: RuleDraft): Omit<RuleOf<Type>, 'id' | 'order' | 'enabled' | 'type' | 'contextIds'>;
  /** Which mornings it covers, without its places and dates. */
  describe(rule: RuleOf<Type>): string;
  /** Home's one line for a morning that it decides. It holds no name, so it reads well with any. */
  reason(rule: RuleOf<Type>, weekday: number): string;
}

export function betweenItsDates({ startDate, endDate }: RuleDraft, [from, to]: Span): Span[] {
  const first = startDate ? Math.max(from, dayNumber(startDate)) : from;
  const last = endDate && first <= to ? Math.min(to, dayNumber(endDate)) : to;
  return first <= last ? [[first, last]] : [];
}

export function dateError(date: string | null | undefined, missing?: string): string | undefined {
  if (!date) return missing;
  // A year typed as "27" arrives as 0027.
  return isRealDate(date) && date >= '1970'
    ? undefined
    : 'Enter a real date, with a four-digit year from 1970 on.';
}

export const oneContextError = ({ contextIds }: RuleDraft) =>
  contextIds.length === 1 ? undefined : 'Choose a place.';

export const inWeekOrder = (weekdays: RuleDraft['weekdays']) =>
  WEEKDAYS.filter((weekday) => weekdays?.includes(weekday));

export function weekdaysInWords(weekdays: readonly number[]): string {
  const weekendDays = weekdays.filter((weekday) => weekday > 5).length;
  if (weekdays.length === 7) return 'Every morning';
  if (weekdays.length === 5 && weekendDays === 0) return 'Weekdays';
  if (weekdays.length === 2 && weekendDays === 2) return 'Weekends';
  return weekdays.map(shortWeekdayName).join(', ');
}
