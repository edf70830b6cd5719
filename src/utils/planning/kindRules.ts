// The rules that give kinds of day. They are a layer of their own, on the same rule types as places.
import type { DayKind, Rule, RuleDraft } from './types';

export const givesKind = ({ dayKindIds }: Pick<RuleDraft, 'dayKindIds'>) => Boolean(dayKindIds);

export const givesPlace = (rule: Pick<RuleDraft, 'dayKindIds'>) => !givesKind(rule);

/** The rule as its type reads it: with its kinds where its places would be. */
export const asItsTypeReads = <Each extends RuleDraft>(rule: Each): Each =>
  rule.dayKindIds ? { ...rule, contextIds: rule.dayKindIds } : rule;

/** The kinds with this one saved. An edited one keeps its position. */
export const withDayKind = (dayKinds: DayKind[], dayKind: DayKind) =>
  dayKinds.some(({ id }) => id === dayKind.id)
    ? dayKinds.map((old) => (old.id === dayKind.id ? dayKind : old))
    : [...dayKinds, dayKind];

/** The rules once a kind is deleted. One that gave nothing else goes. */
export const withoutKind = (rules: Rule[], id: string): Rule[] =>
  rules.flatMap((rule) => {
    if (!rule.dayKindIds?.includes(id)) return rule;
    const dayKindIds = rule.dayKindIds.map((each) => (each === id ? null : each));
    return dayKindIds.some(Boolean) ? { ...rule, dayKindIds } : [];
  });
