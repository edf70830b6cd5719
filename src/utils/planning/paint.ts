import { givesKind } from './kindRules';
import { untilReplaced } from './replacement';
import { type Break, isBreak, isLast, isRange, logicOf } from './ruleTypes';
import { NO_MATCH, type Span } from './ruleTypes/ruleType';
import type { Rule, RuleType } from './types';

/** The rules that are on, first to last, without those that give kinds. */
interface Layers {
  placing: Rule[];
  /** Whether or not they have a place. */
  breaks: Break[];
  /** The breaks with a place that stand below a repeating rule. */
  lowBreaks: Break[];
}

const rank = (rule: Rule) => (isLast(rule) ? Number.MAX_SAFE_INTEGER : rule.order);

export function layersOf(rules: Rule[]): Layers {
  const layers: Layers = { placing: [], breaks: [], lowBreaks: [] };
  const ordered = rules.length > 1 ? [...rules].sort((a, b) => rank(a) - rank(b)) : rules;
  let isLow = false;
  for (const rule of ordered) {
    if (!rule.enabled || givesKind(rule)) continue;
    if (isBreak(rule)) {
      layers.breaks.push(rule);
      if (rule.contextIds.length === 0) continue;
      if (isLow) layers.lowBreaks.push(rule);
    }
    layers.placing.push(untilReplaced(rule, rules));
    isLow ||= !isRange(rule);
  }
  return layers;
}

type Make<Each, Value> = (rule: Each, position: number, day: number) => Value;

/**
 * For each day of the span, what `make` gives for the first rule that covers it. A rule is tried for
 * one period only, and what is made for a day is shared by the days that repeat it.
 */
export function paint<Each extends Rule, Value>(
  rules: Each[],
  span: Span,
  make: Make<Each, Value>,
): (Value | undefined)[] {
  const origin = span[0];
  const canvas = new Array<Value | undefined>(span[1] - origin + 1).fill(undefined);
  let blank = canvas.length;
  for (const rule of rules) {
    const logic = logicOf<RuleType>(rule);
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

/** Paints with the rule that gives each day its place. During a break that has one, only date ranges count. */
export function paintPlaces<Value>({ placing, lowBreaks }: Layers, span: Span, make: Make<Rule, Value>) {
  const byOrder = paint(placing, span, make);
  if (lowBreaks.length === 0) return byOrder;
  const byRanges = paint(placing.filter(isRange), span, make);
  return paint(lowBreaks, span, () => true).map(
    (isInBreak, index) => (isInBreak ? byRanges : byOrder)[index],
  );
}

/** For each day of the span: the id of the rule that gives its place, and of the break that it lies in. */
export function winnersIn(rules: Rule[], span: Span) {
  const layers = layersOf(rules);
  return [paintPlaces(layers, span, ({ id }) => id), paint(layers.breaks, span, ({ id }) => id)];
}
