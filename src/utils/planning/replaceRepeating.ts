import { addDays } from './days';
import { logicOf } from './ruleTypes';
import { cleanLink, hasLink } from './links';
import { renumbered } from './ruleOrder';
import { type Rule, WEEKDAYS } from './types';

/**
 * An `otherwise` that is ending becomes a rule for every weekday, to make room for the next. Beside a
 * link it stays what it is, since events would otherwise disagree with it instead of overruling it.
 */
function endingBefore(rule: Rule, date: string, rules: Rule[]): Rule {
  const endDate = rule.endDate && rule.endDate < date ? rule.endDate : addDays(date, -1);
  return logicOf(rule).tier === 'last' && !rules.some(hasLink)
    ? { ...rule, type: 'weekdays', weekdays: [...WEEKDAYS], endDate }
    : { ...rule, endDate };
}

/** It keeps the rule's id, and with that the events already read. */
const linkOf = (rule: Rule): Rule => {
  const { id, order, enabled, contextIds } = rule;
  return { id, order, enabled, contextIds, type: 'calendar', ...cleanLink(rule) };
};

/**
 * The list with a pattern's rules in place of the repeating ones, from a morning on. Date ranges and links stay.
 * From the `first` morning that is still to come, the old rules have nothing left to do and go.
 */
export function replaceRepeating(rules: Rule[], pattern: Rule[], from: string, first: string): Rule[] {
  const isLater = from > first;
  const staying = rules.flatMap((rule) => {
    if (logicOf(rule).tier === 'range') return rule;
    const isSpent = !isLater || (rule.startDate ?? '') >= from || pattern.some(({ id }) => id === rule.id);
    if (!isSpent) return endingBefore(rule, from, rules);
    return hasLink(rule) ? linkOf(rule) : [];
  });
  return renumbered([...staying, ...pattern.map((rule) => (isLater ? { ...rule, startDate: from } : rule))]);
}
