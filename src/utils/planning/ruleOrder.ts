// Which rule wins which morning, and so where a new one goes and which can never win.
import { dateOf, dayNumber, daysBetween } from './days';
import { untilReplaced } from './replacement';
import { isBreak, isLast, isRange, logicOf } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import { givesKind } from './kindRules';
import { hasLink } from './links';
import { winnersIn } from './paint';
import { MORNINGS_AHEAD, type Rule } from './types';

/** Long enough for even years, leap days and every way that weekends fall in a month. */
const SAMPLE_DAYS = 4 * 366;

/** Rules begin and end only on their dates, so the years after each date stand for all the rest. */
export function sampleSpans(rules: Rule[], from: string): Span[] {
  const dates = rules.flatMap(({ startDate, endDate }) => [startDate ?? from, endDate ?? from]);
  const spans: Span[] = [];
  for (const day of [from, ...dates.filter((date) => date > from).sort()].map(dayNumber)) {
    const last = spans.at(-1);
    if (last && day <= last[1]) last[1] = day + SAMPLE_DAYS;
    else spans.push([day, day + SAMPLE_DAYS]);
  }
  return spans;
}

const winningIds = (rules: Rule[], spans: Span[]) =>
  new Set(spans.flatMap((span) => winnersIn(rules, span).flatMap((layer) => [...new Set(layer)])));

const sectionOf = (rule: Rule) => 2 * Number(givesKind(rule)) + Number(isLast(rule));

/** Numbers the list as it stands: the rules that give places, then those that give kinds, each with `otherwise` last. */
export const renumbered = (rules: Rule[]) =>
  [...rules].sort((a, b) => sectionOf(a) - sectionOf(b)).map((rule, order) => ({ ...rule, order }));

const insertAt = (rules: Rule[], index: number, rule: Rule) =>
  renumbered([...rules.slice(0, index), rule, ...rules.slice(index)]);

/** Whether both are date ranges, and the first is the shorter and shares a morning with the second. */
function isShorterOverlap(short: Rule, long: Rule, spans: Span[]) {
  if (short.type !== 'dateRange' || long.type !== 'dateRange') return false;
  const { spans: spansOf } = logicOf(short);
  return (
    daysBetween(short.startDate, short.endDate) < daysBetween(long.startDate, long.endDate) &&
    spans.flatMap((span) => spansOf(long, span)).some((span) => spansOf(short, span).length > 0)
  );
}

/**
 * As high as it can go without wholly hiding another, and a date range below the shorter ones that it overlaps:
 * Christmas stays above the winter holidays. If it could then never win, it goes on top.
 */
function withNewRule(rules: Rule[], rule: Rule, from: string): Rule[] {
  const isAlike = (each: Rule) => givesKind(each) === givesKind(rule);
  const leadingRanges = [...rules, null].findIndex((each) => !each || (isAlike(each) && !isRange(each)));
  const onTop = insertAt(rules, isRange(rule) ? 0 : leadingRanges, rule);
  if (givesKind(rule)) return onTop;
  const spans = sampleSpans(onTop, from);
  const [before, after] = [winningIds(rules, spans), winningIds(onTop, spans)];
  const isHidden = (each: Rule) =>
    logicOf(each).tier === logicOf(rule).tier && before.has(each.id) && !after.has(each.id);
  const lastAbove = rules.findLastIndex(
    (each) => isAlike(each) && (isHidden(each) || isShorterOverlap(each, rule, spans)),
  );
  if (lastAbove === -1) return onTop;
  const lower = insertAt(rules, lastAbove + 1, rule);
  return winningIds(lower, spans).has(rule.id) ? lower : onTop;
}

/** The list with this rule saved. An edited one keeps its position, unless it has become another tier. */
export function withRule(rules: Rule[], rule: Rule, from: string): Rule[] {
  const others = rules.filter(({ id }) => id !== rule.id);
  const index = rules.findIndex((old) => old.id === rule.id && logicOf(old).tier === logicOf(rule).tier);
  return index === -1 ? withNewRule(others, rule, from) : insertAt(others, index, rule);
}

export const withRuleSwitched = (rules: Rule[], id: string, enabled: boolean) =>
  rules.map((rule) => (rule.id === id ? { ...rule, enabled } : rule));

export function withRuleMoved(rules: Rule[], id: string, index: number): Rule[] {
  const rule = rules.find((candidate) => candidate.id === id);
  const others = rules.filter((candidate) => candidate !== rule);
  return rule ? insertAt(others, Math.max(0, index), rule) : rules;
}

export type RuleMark = 'off' | 'ended' | 'noMorning' | 'hidden' | 'unassigned' | 'unassignedBreak';

/** A link goes on after its rule's own dates, unless it is all that the rule is. */
export function hasEnded(rule: Rule, rules: Rule[], from: string) {
  const { endDate } = untilReplaced(rule, rules);
  return (
    Boolean(endDate && endDate < from) &&
    !('repeat' in rule && rule.repeat) &&
    (rule.type === 'calendar' || !hasLink(rule))
  );
}

/** Why each rule, in list order, can never win from this morning on or has lost its place; null if it is sound. */
export function markRules(rules: Rule[], from: string): (RuleMark | null)[] {
  const winning = winningIds(rules, sampleSpans(rules, from));
  return rules.map((rule) => {
    if (hasEnded(rule, rules, from)) return 'ended';
    if (!rule.enabled) return 'off';
    if (givesKind(rule)) return null;
    if (!winning.has(rule.id) && !hasLink(rule)) return firstCovered(rule, from) ? 'hidden' : 'noMorning';
    if (!rule.contextIds.includes(null)) return null;
    return isBreak(rule) ? 'unassignedBreak' : 'unassigned';
  });
}

/** The first morning from this one on that the rule covers, if there is one. */
export function firstCovered(rule: Rule, from: string): string | null {
  const start = dayNumber(rule.startDate && rule.startDate > from ? rule.startDate : from);
  const layers = winnersIn([{ ...rule, enabled: true }], [start, start + SAMPLE_DAYS]);
  const days = Math.max(...layers.map((layer) => layer.indexOf(rule.id)));
  return days === -1 ? null : dateOf(start + days);
}

export interface Loss {
  loser: Rule;
  winner: Rule;
  mornings: number;
}

/** The mornings of its first year that this rule of the list takes from others, and loses to them. */
export function lossesAround(rule: Rule, rules: Rule[], from: string): Loss[] {
  const first = dayNumber(firstCovered(rule, from) ?? from);
  const span: Span = [first, first + MORNINGS_AHEAD - 1];
  const others = rules.filter(({ id }) => id !== rule.id);
  const [alone, without, together] = [
    winnersIn([rule], span),
    winnersIn(others, span),
    winnersIn(rules, span),
  ];
  const losses = new Map<string, Loss>();
  alone.forEach((layer, depth) =>
    layer.forEach((covered, day) => {
      const otherId = without[depth]?.[day];
      const other = covered && others.find(({ id }) => id === otherId);
      // Taking what is left over is all that `otherwise` is for.
      if (!other || isLast(other) || isLast(rule)) return;
      const [winner, loser] = together[depth]?.[day] === rule.id ? [rule, other] : [other, rule];
      losses.set(other.id, { winner, loser, mornings: (losses.get(other.id)?.mornings ?? 0) + 1 });
    }),
  );
  return [...losses.values()];
}
