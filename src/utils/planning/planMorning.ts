import { withProtectedAlarm, weighEvents } from './byCalendar';
import { dayNumber, weekdayOf } from './days';
import { logicOf } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import { contextOf, question, settled } from './outcomes';
import { layersOf, paint, paintPlaces } from './paint';
import { contextIdOf, strength, wakeAt, wakeOn } from './plans';
import type { Reason } from './reasons';
import type { ClockGap, Decision, Plan, PlanInputs, Rule, Wake } from './types';

function byRule(rule: Rule, position: number, weekday: number, inputs: PlanInputs): Plan {
  const context = contextOf(inputs, rule.contextIds[position]);
  if (!context) return question('placeDeleted', weekday, inputs);
  const wake = wakeOn(context, weekday);
  const reason: Reason = wake === 'off' ? { code: 'dayOff', weekday } : logicOf(rule).reason(rule, weekday);
  return settled('auto', context.id, wake, reason);
}

function breakReason(wake: Wake, breakWake: Wake, weekday: number): Reason {
  if (wake === breakWake) return { code: 'inBreak' };
  return wake === 'off' ? { code: 'dayOff', weekday } : { code: 'laterInBreak' };
}

/** A break needs no answer. Without a context, it rings at the earliest time that any context would. */
function onBreak(plan: Plan, inBreak: Plan['inBreak'] & object, weekday: number, inputs: PlanInputs): Plan {
  const context = contextOf(inputs, contextIdOf(plan));
  const wakes = (context ? [context] : inputs.contexts)
    .map((each) => wakeAt(each, weekday, { inBreak }))
    .filter((wake) => wake !== 'off');
  const wake = wakes.length > 0 ? Math.min(...wakes) : 'off';
  return { ...settled('auto', context?.id ?? null, wake, breakReason(wake, inBreak.wake, weekday)), inBreak };
}

function moved(wake: number, gap: ClockGap): number {
  return wake >= gap.start && wake < gap.start + gap.length ? (wake + gap.length) % 1440 : wake;
}

function byDecision(decision: Decision, beneath: Plan, weekday: number, inputs: PlanInputs): Plan {
  const { source, wakeMinutes } = decision;
  if (source === 'skip') return settled(source, null, 'off', { code: 'skipped' });
  const isTimeOnly = decision.contextId === null && wakeMinutes !== null;
  if (source === 'prompt' && decision.contextId === null && !isTimeOnly) {
    return settled(source, null, 'off', { code: 'answeredNoAlarm' });
  }
  const context = contextOf(inputs, isTimeOnly ? contextIdOf(beneath) : decision.contextId);
  const wake = wakeMinutes ?? (context && wakeAt(context, weekday, beneath));
  if (wake === undefined) return beneath.inBreak ? beneath : question('placeDeleted', weekday, inputs);
  return settled(source, context?.id ?? null, wake, { code: source === 'override' ? 'changed' : 'answered' });
}

/** The plans of `count` mornings in a row. */
export function planMornings(from: string, count: number, inputs: PlanInputs): Plan[] {
  const first = dayNumber(from);
  const span: Span = [first, first + count - 1];
  const layers = layersOf(inputs.rules);
  const usual = new Set<Plan>();
  const painted = paintPlaces(layers, span, (rule, position, day) => {
    const plan = byRule(rule, position, weekdayOf(day), inputs);
    if (logicOf(rule).tier === 'last') usual.add(plan);
    return plan;
  });

  const uncovered: Plan[] = [];
  for (let index = painted.indexOf(undefined); index !== -1; index = painted.indexOf(undefined, index + 1)) {
    painted[index] = uncovered[index % 7] ??= question('noRule', weekdayOf(first + index), inputs);
  }
  const plans = weighEvents(painted as Plan[], first, usual, inputs);

  function revise(day: number, change: (plan: Plan, weekday: number) => Plan) {
    const plan = plans[day - first];
    if (plan) plans[day - first] = change(plan, weekdayOf(day));
  }
  if (layers.breaks.length > 0) {
    paint(layers.breaks, span, ({ id, wake, keepsLater }) => ({
      id,
      wake,
      keepsLater: Boolean(keepsLater),
    })).forEach(
      (inBreak, index) =>
        inBreak && revise(first + index, (plan, weekday) => onBreak(plan, inBreak, weekday, inputs)),
    );
  }
  for (const alarm of inputs.protectedAlarms ?? [])
    revise(dayNumber(alarm.date), (plan) => withProtectedAlarm(alarm, plan, inputs));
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
