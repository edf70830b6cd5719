import { dateOf, dayNumber, weekdayOf, weekdayOfDate } from './days';
import * as reasons from './reasons';
import { contextIdOn, firstMatchingRule } from './rules';
import { formatTime } from './time';
import {
  type Context,
  type Decision,
  DECISION_SOURCES,
  type Plan,
  type PlanInputs,
  type PlanSource,
  type Wake,
} from './types';

const NOON = 12 * 60;

export const wakeOn = (context: Context, weekday: number): Wake =>
  context.weekdayWake[weekday] ?? context.defaultWake;

export const strength = ({ source }: Pick<Decision, 'source'>) => DECISION_SOURCES.indexOf(source);

function strongestDecision(decisions: Decision[], date: string): Decision | undefined {
  let strongest: Decision | undefined;
  for (const decision of decisions) {
    if (decision.date === date && (!strongest || strength(decision) >= strength(strongest)))
      strongest = decision;
  }
  return strongest;
}

const ask = (date: string, reason: string): Plan => ({
  date,
  kind: 'ask',
  source: 'auto',
  contextId: null,
  wakeMinutes: null,
  reason,
});

function settled(
  date: string,
  source: PlanSource,
  contextId: string | null,
  wake: Wake,
  reason: string,
): Plan {
  return wake === 'off'
    ? { date, kind: 'off', source, contextId, wakeMinutes: null, reason }
    : { date, kind: 'alarm', source, contextId, wakeMinutes: wake, reason };
}

function planByRules(date: string, day: number, { contexts, rules }: PlanInputs): Plan {
  const weekday = weekdayOf(day);
  const rule = firstMatchingRule(rules, date, weekday);
  if (!rule) return ask(date, reasons.NO_RULE);
  const contextId = contextIdOn(rule, day);
  const context = contexts.find(({ id }) => id === contextId);
  if (!context) return ask(date, reasons.PLACE_DELETED);
  const wake = wakeOn(context, weekday);
  const reason =
    wake === 'off'
      ? reasons.dayOffReason(context.name, weekday)
      : reasons.ruleReason(rule, context.name, weekday);
  return settled(date, 'auto', context.id, wake, reason);
}

function planByDecision(decision: Decision, day: number, inputs: PlanInputs): Plan {
  const { date, source, wakeMinutes } = decision;
  if (source === 'skip') return settled(date, source, null, 'off', reasons.SKIPPED);
  if (source === 'prompt' && decision.contextId === null && wakeMinutes === null) {
    return settled(date, source, null, 'off', reasons.ANSWERED_NO_ALARM);
  }
  const timeOnly = decision.contextId === null && wakeMinutes !== null;
  const contextId = timeOnly ? planByRules(date, day, inputs).contextId : decision.contextId;
  const context = inputs.contexts.find(({ id }) => id === contextId);
  const wake = wakeMinutes ?? (context && wakeOn(context, weekdayOf(day)));
  if (wake === undefined) return ask(date, reasons.PLACE_DELETED);
  const time = wake === 'off' ? null : formatTime(wake, inputs.hour12);
  return settled(
    date,
    source,
    context?.id ?? null,
    wake,
    reasons.decisionReason(source, context?.name, time),
  );
}

function planDay(date: string, day: number, inputs: PlanInputs): Plan {
  const decision = strongestDecision(inputs.decisions, date);
  return decision ? planByDecision(decision, day, inputs) : planByRules(date, day, inputs);
}

export const planMorning = (date: string, inputs: PlanInputs): Plan => planDay(date, dayNumber(date), inputs);

export function planMornings(from: string, count: number, inputs: PlanInputs): Plan[] {
  const first = dayNumber(from);
  const plans: Plan[] = [];
  for (let day = first; day < first + count; day++) plans.push(planDay(dateOf(day), day, inputs));
  return plans;
}

/** When a morning is over if nothing rings: its wake time, or else the day's latest, or else noon. */
export function closingMinutes(plan: Plan, contexts: Context[]): number {
  if (plan.kind === 'alarm') return plan.wakeMinutes;
  const weekday = weekdayOfDate(plan.date);
  const wakes = contexts.map((context) => wakeOn(context, weekday)).filter((wake) => wake !== 'off');
  return wakes.length > 0 ? Math.max(...wakes) : NOON;
}
