// A later pattern does not rewrite the rules that it replaces. They name it in `replacedBy` and stop when it
// begins, so they go on if it is deleted, switched off or postponed.
import { addDays } from './days';
import { isRange } from './ruleTypes';
import type { RuleDraft } from './types';

/** A rule without a start also runs backwards. */
const startOf = ({ startDate }: RuleDraft) => startDate ?? '0001-01-02';

/** The rule of a later pattern that begins first, among those that are on. */
export const replacementOf = <Each extends RuleDraft>(
  { replacedBy }: RuleDraft,
  rules: Each[],
): Each | undefined =>
  rules
    .filter((rule) => rule.enabled && !isRange(rule) && replacedBy?.includes(rule.id))
    .sort((a, b) => startOf(a).localeCompare(startOf(b)))[0];

/** The rule as it ends on the eve of this morning, unless it ends sooner. */
export function endingBefore<Each extends RuleDraft>(rule: Each, date: string): Each {
  return rule.endDate && rule.endDate < date ? rule : { ...rule, endDate: addDays(date, -1) };
}

/** The rule with the end that it really has: 28 February, if a pattern replaces it from 1 March. */
export function untilReplaced<Each extends RuleDraft>(rule: Each, rules: RuleDraft[]): Each {
  const replacement = rule.replacedBy && replacementOf(rule, rules);
  return replacement ? endingBefore(rule, startOf(replacement)) : rule;
}
