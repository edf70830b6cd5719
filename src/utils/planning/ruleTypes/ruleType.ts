import { dayNumber, isRealDate } from '../days';
import type { Fault, Faults } from '../faults';
import type { RuleReason } from '../reasons';
import { type RuleDraft, type RuleOf, type RuleType, WEEKDAYS } from '../types';

/** A stretch of day numbers, both ends included. */
export type Span = [first: number, last: number];

/** What a matcher gives for a morning that its rule does not cover. */
export const NO_MATCH = -1;

/** All that one type of rule does. */
export interface RuleLogic<Type extends RuleType> {
  /** Date ranges and links go above repeating rules and outlast a change of pattern. `otherwise` is below all. */
  tier: 'range' | 'repeating' | 'last';
  /** The parts of a span in which the rule is in force. */
  spans(rule: RuleOf<Type>, within: Span): Span[];
  /** Gives, for a day in force, the position of its context in `contextIds`. */
  matcher(rule: RuleOf<Type>): (day: number) => number;
  /** The days after which both the match and the weekday repeat. Infinity if they never surely do. */
  period(rule: RuleOf<Type>): number;
  /** The faults in the type's own fields. */
  validate(draft: RuleDraft): Faults;
  /** The type's own fields, from a draft that is valid. */
  clean(draft: RuleDraft): Omit<RuleOf<Type>, 'id' | 'order' | 'enabled' | 'type' | 'contextIds'>;
  /** For a morning that it decides. */
  reason(rule: RuleOf<Type>, weekday: number): RuleReason;
}

export function betweenItsDates({ startDate, endDate }: RuleDraft, [from, to]: Span): Span[] {
  const first = startDate ? Math.max(from, dayNumber(startDate)) : from;
  const last = endDate && first <= to ? Math.min(to, dayNumber(endDate)) : to;
  return first <= last ? [[first, last]] : [];
}

export function dateFault(date: string | null | undefined, missing?: Fault): Fault | undefined {
  if (!date) return missing;
  // A year typed as "27" arrives as 0027.
  return isRealDate(date) && date >= '1970' ? undefined : 'unrealDate';
}

export const oneContextFault = ({ contextIds }: RuleDraft) =>
  contextIds.length === 1 ? undefined : 'placeMissing';

export const inWeekOrder = (weekdays: RuleDraft['weekdays']) =>
  WEEKDAYS.filter((weekday) => weekdays?.includes(weekday));
