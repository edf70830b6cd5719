import { heldPlan, weighEvents } from './byCalendar';
import { dayNumber, weekdayOf } from './days';
import { breakWake, kindOf } from './kinds';
import type { Span } from './kinds/kind';
import { contextOf, question, settled } from './outcomes';
import { layersOf, paint } from './paint';
import { contextIdOf, strength, wakeAt, wakeOn, wakesOn } from './plans';
import * as reasons from './reasons';
import { formatTime } from './time';
import type { ClockGap, Decision, Plan, PlanInputs, Rule } from './types';

function byRule(rule: Rule, position: number, weekday: number, inputs: PlanInputs): Plan {
  const context = contextOf(inputs, rule.contextIds[position]);
  if (!context) return question(reasons.CONTEXT_DELETED, weekday, inputs);
  const wake = wakeOn(context, weekday);
  const reason = wake === 'off' ? reasons.dayOffReason(weekday) : kindOf(rule).reason(rule, weekday);
  return settled('auto', context.id, wake, reason);
}

/** A break needs no answer. Without a context, it is off where every context would be. */
function onBreak(plan: Plan, inBreak: Plan['inBreak'] & object, weekday: number, inputs: PlanInputs): Plan {
  const context = contextOf(inputs, contextIdOf(plan));
  const isDayOff = wakesOn(context ? [context] : inputs.contexts, weekday).length === 0;
  const wake = isDayOff ? 'off' : inBreak.wake;
  const reason = wake === inBreak.wake ? reasons.IN_BREAK : reasons.dayOffReason(weekday);
  return { ...settled('auto', context?.id ?? null, wake, reason), inBreak };
}

function moved(wake: number, gap: ClockGap | undefined): number {
  return gap && wake >= gap.start && wake < gap.start + gap.length ? (wake + gap.length) % 1440 : wake;
}

function byDecision(decision: Decision, beneath: Plan, weekday: number, inputs: PlanInputs): Plan {
  const { source, wakeMinutes } = decision;
  if (source === 'skip') return settled(source, null, 'off', reasons.SKIPPED);
  const isTimeOnly = decision.contextId === null && wakeMinutes !== null;
  if (source === 'prompt' && decision.contextId === null && !isTimeOnly) {
    return settled(source, null, 'off', reasons.ANSWERED_NO_ALARM);
  }
  const context = contextOf(inputs, isTimeOnly ? contextIdOf(beneath) : decision.contextId);
  const wake = wakeMinutes ?? (context && wakeAt(context, weekday, beneath));
  if (wake === undefined)
    return beneath.inBreak ? beneath : question(reasons.CONTEXT_DELETED, weekday, inputs);
  const gap = inputs.clockGaps?.find(({ date }) => date === decision.date);
  const time = wake === 'off' ? null : formatTime(moved(wake, gap), inputs.hour12);
  return settled(source, context?.id ?? null, wake, reasons.decisionReason(source, context?.name, time));
}

/** The plans of `count` mornings in a row. */
export function planMornings(from: string, count: number, inputs: PlanInputs): Plan[] {
  const first = dayNumber(from);
  const span: Span = [first, first + count - 1];
  const { placing, breaks } = layersOf(inputs.rules);
  const usual = new Set<Plan>();
  const painted = paint(placing, span, (rule, position, day) => {
    const plan = byRule(rule, position, weekdayOf(day), inputs);
    if (kindOf(rule).tier === 'last') usual.add(plan);
    return plan;
  });

  const uncovered: Plan[] = [];
  for (let index = painted.indexOf(undefined); index !== -1; index = painted.indexOf(undefined, index + 1)) {
    painted[index] = uncovered[index % 7] ??= question(reasons.NO_RULE, weekdayOf(first + index), inputs);
  }
  const plans = weighEvents(painted as Plan[], first, usual, inputs);

  function revise(day: number, change: (plan: Plan, weekday: number) => Plan) {
    const plan = plans[day - first];
    if (plan) plans[day - first] = change(plan, weekdayOf(day));
  }
  if (breaks.length > 0) {
    paint(breaks, span, (rule) => ({ id: rule.id, wake: breakWake(rule) ?? 'off' })).forEach(
      (inBreak, index) =>
        inBreak && revise(first + index, (plan, weekday) => onBreak(plan, inBreak, weekday, inputs)),
    );
  }
  for (const hold of inputs.holds ?? []) revise(dayNumber(hold.date), (plan) => heldPlan(hold, plan, inputs));
  const decisions = inputs.decisions.filter(({ date }) => (count === 1 ? date === from : date >= from));
  for (const decision of decisions.sort((a, b) => strength(a) - strength(b))) {
    revise(dayNumber(decision.date), (beneath, weekday) => ({
      ...byDecision(decision, beneath, weekday, inputs),
      inBreak: beneath.inBreak,
      beneath,
    }));
  }
  for (const gap of inputs.clockGaps ?? []) {
    revise(dayNumber(gap.date), (plan) =>
      plan.wakeMinutes === null ? plan : { ...plan, movedTo: moved(plan.wakeMinutes, gap) },
    );
  }
  return plans;
}

export const planMorning = (date: string, inputs: PlanInputs) => planMornings(date, 1, inputs)[0] as Plan;
