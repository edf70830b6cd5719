import { withProtectedAlarm, weighEvents } from './byCalendar';
import { onDay, withKinds } from './byDay';
import { dayNumber, weekdayOf } from './days';
import { logicOf } from './ruleTypes';
import type { Span } from './ruleTypes/ruleType';
import { contextOf, question, settled } from './outcomes';
import { layersOf, paint, paintPlaces } from './paint';
import { contextIdOf, strength } from './plans';
import type { Reason } from './reasons';
import { type ClockGap, type Decision, NO_KIND, type Plan, type PlanInputs, type Rule } from './types';
import { wakeOn, wakingAt } from './wakes';

function byRule(rule: Rule, position: number, weekday: number, inputs: PlanInputs): Plan {
  const context = contextOf(inputs, rule.contextIds[position]);
  if (!context) return question('placeDeleted', weekday, inputs);
  const wake = wakeOn(context, weekday);
  const reason: Reason = wake === 'off' ? { code: 'dayOff', weekday } : logicOf(rule).reason(rule, weekday);
  return settled('auto', context.id, wake, reason);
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
  const waking =
    wakeMinutes === null ? context && wakingAt(context, weekday, beneath) : { wake: wakeMinutes };
  if (!waking) {
    const { inBreak, dayKinds } = beneath;
    return inBreak ? beneath : question('placeDeleted', weekday, inputs, { dayKinds });
  }
  const reason: Reason = waking.dayKind
    ? { code: 'dayKind', dayKindId: waking.dayKind.id }
    : { code: source === 'override' ? 'changed' : 'answered' };
  return settled(source, context?.id ?? null, waking.wake, reason);
}

/** `placed` is the morning's plan before breaks and kinds. A kind that has been deleted changes nothing. */
function byChosenKind(id: string, placed: Plan, beneath: Plan, weekday: number, inputs: PlanInputs): Plan {
  const dayKinds = inputs.dayKinds?.filter((each) => each.id === id) ?? [];
  if (dayKinds.length === 0 && id !== NO_KIND) return beneath;
  const plan = onDay(placed, { inBreak: beneath.inBreak, dayKinds }, weekday, inputs);
  return { ...plan, source: plan.kind === 'ask' ? 'auto' : 'override', beneath };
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
  const placed = weighEvents(painted as Plan[], first, usual, inputs);
  const plans = withKinds(placed, first, inputs);

  function revise(day: number, change: (plan: Plan, weekday: number, placed: Plan) => Plan) {
    const plan = plans[day - first];
    if (plan) plans[day - first] = change(plan, weekdayOf(day), placed[day - first] as Plan);
  }
  if (layers.breaks.length > 0) {
    paint(layers.breaks, span, ({ id, wake, keepsLater, overShifts }) => ({
      id,
      wake,
      keepsLater: Boolean(keepsLater),
      overShifts: Boolean(overShifts),
    })).forEach(
      (inBreak, index) =>
        inBreak &&
        revise(first + index, ({ dayKinds }, weekday, plan) =>
          onDay(plan, { inBreak, dayKinds }, weekday, inputs),
        ),
    );
  }
  function protect(isOverChange: boolean) {
    for (const alarm of inputs.protectedAlarms ?? []) {
      if (Boolean(alarm.isOverChange) === isOverChange)
        revise(dayNumber(alarm.date), (plan) => withProtectedAlarm(alarm, plan, inputs));
    }
  }
  protect(false);
  const decisions = inputs.decisions.filter(({ date }) => (count === 1 ? date === from : date >= from));
  for (const { date, dayKindId: id } of decisions) {
    if (id)
      revise(dayNumber(date), (beneath, weekday, plan) => byChosenKind(id, plan, beneath, weekday, inputs));
  }
  for (const decision of decisions
    .filter(({ dayKindId }) => !dayKindId)
    .sort((a, b) => strength(a) - strength(b))) {
    revise(dayNumber(decision.date), (beneath, weekday) => ({
      ...byDecision(decision, beneath, weekday, inputs),
      inBreak: beneath.inBreak,
      dayKinds: beneath.dayKinds,
      beneath,
    }));
  }
  protect(true);
  for (const gap of inputs.clockGaps ?? []) {
    revise(dayNumber(gap.date), (plan) =>
      plan.wakeMinutes === null ? plan : { ...plan, movedTo: moved(plan.wakeMinutes, gap) },
    );
  }
  return plans;
}

export const planMorning = (date: string, inputs: PlanInputs) => planMornings(date, 1, inputs)[0] as Plan;
