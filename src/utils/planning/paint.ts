import { breakWake, logicOf } from './ruleTypes';
import { NO_MATCH, type Span } from './ruleTypes/ruleType';
import type { Rule } from './types';

const rank = (rule: Rule) => (logicOf(rule).tier === 'last' ? Number.MAX_SAFE_INTEGER : rule.order);

/** The rules that are on, first to last. A break stands in a list of its own, whether or not it has a place. */
export function layersOf(rules: Rule[]): { placing: Rule[]; breaks: Rule[] } {
  const [placing, breaks]: [Rule[], Rule[]] = [[], []];
  const ordered = rules.length > 1 ? [...rules].sort((a, b) => rank(a) - rank(b)) : rules;
  for (const rule of ordered) {
    if (!rule.enabled) continue;
    const isBreak = breakWake(rule) !== null;
    if (isBreak) breaks.push(rule);
    if (!isBreak || rule.contextIds.length > 0) placing.push(rule);
  }
  return { placing, breaks };
}

/**
 * For each day of the span, what `make` gives for the first rule that covers it. A rule is tried for
 * one period only, and what is made for a day is shared by the days that repeat it.
 */
export function paint<Value>(
  rules: Rule[],
  span: Span,
  make: (rule: Rule, position: number, day: number) => Value,
): (Value | undefined)[] {
  const origin = span[0];
  const canvas = new Array<Value | undefined>(span[1] - origin + 1).fill(undefined);
  let blank = canvas.length;
  for (const rule of rules) {
    const logic = logicOf(rule);
    for (const [first, last] of logic.spans(rule, span)) {
      const [match, period, end] = [logic.matcher(rule), logic.period(rule), last - origin];
      for (let day = first; day <= last && day - first < period; day++) {
        const position = match(day);
        if (position === NO_MATCH) continue;
        let value: Value | undefined;
        for (let index = day - origin; index <= end; index += period) {
          if (canvas[index] !== undefined) continue;
          canvas[index] = value ??= make(rule, position, day);
          blank -= 1;
        }
      }
    }
    if (blank === 0) break;
  }
  return canvas;
}
