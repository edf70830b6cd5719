// What a change to the rules would do to the mornings ahead, however far off.
import { dateOf, weekdayOf } from './days';
import { contextOf } from './outcomes';
import { planMornings } from './planMorning';
import { contextIdOf, ringMinutes, wakesOn } from './plans';
import { sampleSpans, withRule } from './ruleOrder';
import { isBreak } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import type { Plan, PlanInputs, Rule } from './types';

const plansIn = ([first, last]: Span, inputs: PlanInputs) =>
  planMornings(dateOf(first), last - first + 1, inputs);

/** Whether two plans give the same place and alarm, whatever their reasons. */
export const doTheSame = (one: Plan, other: Plan | undefined) =>
  one.kind === other?.kind &&
  contextIdOf(one) === contextIdOf(other) &&
  ringMinutes(one) === ringMinutes(other);

/** The first morning from this one on that differs between two sets of inputs. */
export function firstChange(from: string, before: PlanInputs, after: PlanInputs): string | null {
  for (const span of sampleSpans([...before.rules, ...after.rules], from)) {
    const were = plansIn(span, before);
    const index = plansIn(span, after).findIndex((plan, day) => !doTheSame(plan, were[day]));
    if (index !== -1) return dateOf(span[0] + index);
  }
  return null;
}

/**
 * Whether a break's time is later than some of its mornings and earlier than others, as 06:40 is between weekdays
 * at 06:00 and weekends at 08:00. A morning without a place could have any place's time.
 */
export function liesBetweenItsMornings(rule: Rule, inputs: PlanInputs, from: string): boolean {
  if (!isBreak(rule) || rule.wake === 'off') return false;
  const { id, wake } = rule;
  const saved = { ...inputs, rules: withRule(inputs.rules, { ...rule, enabled: true }, from), decisions: [] };
  const usual = sampleSpans([rule], from).flatMap((span) =>
    plansIn(span, saved).flatMap((plan, day) => {
      if (plan.inBreak?.id !== id) return [];
      const context = contextOf(inputs, plan.contextId);
      return wakesOn(context ? [context] : inputs.contexts, weekdayOf(span[0] + day));
    }),
  );
  return usual.some((minutes) => minutes < wake) && usual.some((minutes) => minutes > wake);
}
