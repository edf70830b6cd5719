import equal from 'fast-deep-equal';

import { givesKind } from './kindRules';
import { cleanLink, hasLink } from './links';
import { endingBefore } from './replacement';
import { hasEnded, renumbered } from './ruleOrder';
import { isRange, logicOf } from './ruleTypes';
import type { Rule } from './types';

/** The rules that a pattern chosen now would take the place of. */
export const repeatingFrom = (rules: Rule[], first: string) =>
  rules.filter((rule) => !isRange(rule) && !givesKind(rule) && !hasEnded(rule, rules, first));

/** It keeps the rule's id, and with that the events already read. */
const linkOf = (rule: Rule): Rule => {
  const { id, order, enabled, contextIds } = rule;
  return { id, order, enabled, contextIds, type: 'calendar', ...cleanLink(rule) };
};

/** Equal for two choices of one pattern, such as 2-2-3 between the same places, whatever their dates. */
const likeness = ([rule]: Rule[]) =>
  rule && [logicOf(rule).reason(rule, 1), [...new Set(rule.contextIds)].sort()];

/** The last pattern that waits to begin, if it is the one being chosen again. */
function postponed(rules: Rule[], pattern: Rule[], first: string): Rule[] {
  const scheduled = new Set(rules.flatMap(({ replacedBy }) => replacedBy ?? []));
  const waiting = rules.filter(({ id, startDate }) => scheduled.has(id) && (startDate ?? '') > first);
  const lastStart = waiting
    .map(({ startDate }) => startDate)
    .sort()
    .at(-1);
  const last = waiting.filter(({ startDate }) => startDate === lastStart);
  return equal(likeness(last), likeness(pattern.filter((rule) => !isRange(rule)))) ? last : [];
}

/**
 * The list with a pattern's rules in place of the repeating ones, from a morning on. Date ranges, links and kinds stay.
 * From the `first` morning that is still to come, the old rules have nothing left to do and go.
 */
export function replaceRepeating(rules: Rule[], pattern: Rule[], from: string, first: string): Rule[] {
  const isLater = from > first;
  const patternIds = pattern.map(({ id }) => id);
  const spentIds = [...patternIds, ...postponed(rules, pattern, first).map(({ id }) => id)];
  const staying = rules.flatMap((rule) => {
    if (isRange(rule) || givesKind(rule)) return patternIds.includes(rule.id) ? [] : rule;
    if (!isLater || (rule.startDate ?? '') >= from || spentIds.includes(rule.id)) {
      return hasLink(rule) ? linkOf(rule) : [];
    }
    // "No pattern" has no rule to be replaced by.
    if (pattern.length === 0) return endingBefore(rule, from);
    return { ...rule, replacedBy: [...new Set([...(rule.replacedBy ?? []), ...patternIds])] };
  });
  // A link that the pattern takes over still marks the mornings before it.
  const holdsAlready = (rule: Rule) =>
    rules.some((old) => old.id === rule.id && isRange(old) && (old.startDate ?? '') < from);
  const starting = pattern.map((rule) =>
    isLater && !holdsAlready(rule) ? { ...rule, startDate: from } : rule,
  );
  return renumbered([...staying, ...starting]);
}

/** The list with a saved pattern's rules exchanged. Each keeps its position, and an added one follows the first. */
export function withPatternEdited(rules: Rule[], oldIds: string[], pattern: Rule[]): Rule[] {
  const added = pattern.filter(({ id }) => !rules.some((rule) => rule.id === id));
  return renumbered(
    rules.flatMap((rule) => {
      const edited = pattern.filter(({ id }) => id === rule.id);
      if (rule.id === oldIds[0]) return [...edited, ...added];
      return oldIds.includes(rule.id) || edited.length > 0 ? edited : rule;
    }),
  );
}
