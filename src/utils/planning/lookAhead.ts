// What a change to the rules would do to the mornings ahead, however far off.
import { dateOf, weekdayOf } from './days';
import { contextOf } from './outcomes';
import { planMornings } from './planMorning';
import { doTheSame } from './plans';
import { sampleSpans, withRule } from './ruleOrder';
import { isBreak } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import type { Context, Plan, PlanInputs, Rule } from './types';
import { wakingAt, withHolidays } from './wakes';

const plansIn = ([first, last]: Span, inputs: PlanInputs) =>
  planMornings(dateOf(first), last - first + 1, inputs);

/** The first morning from this one on that differs between two sets of inputs. */
export function firstChange(from: string, before: PlanInputs, after: PlanInputs): string | null {
  for (const span of sampleSpans([...before.rules, ...after.rules], from)) {
    const were = plansIn(span, before);
    const index = plansIn(span, after).findIndex((plan, day) => !doTheSame(plan, were[day]));
    if (index !== -1) return dateOf(span[0] + index);
  }
  return null;
}

/** For each morning of a break that is not yet saved, and each place that it could start at, what `make` gives. */
function acrossBreak<Value>(
  rule: Rule,
  inputs: PlanInputs,
  from: string,
  make: (context: Context, weekday: number, plan: Plan) => Value,
) {
  const rules = withRule(inputs.rules, { ...rule, enabled: true }, from);
  const decisions = inputs.decisions.filter(({ dayKindId }) => dayKindId);
  return sampleSpans([rule], from).flatMap((span) =>
    plansIn(span, { ...inputs, rules, decisions }).flatMap((plan, day) => {
      if (plan.inBreak?.id !== rule.id) return [];
      const context = contextOf(inputs, plan.contextId);
      return (context ? [context] : inputs.contexts).map((each) =>
        make(each, weekdayOf(span[0] + day), plan),
      );
    }),
  );
}

/**
 * Whether a break's time is later than some of its mornings and earlier than others, as 06:40 is between weekdays
 * at 06:00 and weekends at 08:00. A morning without a place could have any place's time.
 */
export function liesBetweenItsMornings(rule: Rule, inputs: PlanInputs, from: string): boolean {
  if (!isBreak(rule) || rule.wake === 'off') return false;
  const { wake } = rule;
  const usual = acrossBreak(rule, inputs, from, withHolidays).flatMap((each) =>
    each.wake === 'off' ? [] : each.wake,
  );
  return usual.some((minutes) => minutes < wake) && usual.some((minutes) => minutes > wake);
}

/** Whether a shift would ring in this break, unless the break says that none does. */
export function overlapsShifts(rule: Rule, inputs: PlanInputs, from: string): boolean {
  if (!isBreak(rule) || !inputs.dayKinds?.length) return false;
  const wakings = acrossBreak({ ...rule, overShifts: false }, inputs, from, wakingAt);
  return wakings.some(({ dayKind }) => dayKind?.sort === 'shift');
}
