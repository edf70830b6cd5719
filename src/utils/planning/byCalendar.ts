// What the calendars make of the rules' plans: agreement settles a morning, and disagreement asks.
import { weekdayOf } from './days';
import { readsSource, unreadBy } from './links';
import { contextOf, question, settled } from './outcomes';
import { wakeOn } from './plans';
import * as reasons from './reasons';
import type { CalendarInputs, Context, Hold, Plan, PlanInputs, Rule } from './types';
import { type Votes, votesByDay, WEIGHTS } from './votes';

/** Why "no event" cannot be taken to mean the usual place. Null if it can. */
export function doubtAboutCalendars(rules: Rule[], calendars: CalendarInputs) {
  const linked = rules.filter(
    (rule) => rule.enabled && calendars.sourceIds.some((id) => readsSource(rule, id)),
  );
  if (linked.length > 0 && calendars.isLocked) return reasons.CALENDARS_LOCKED;
  return linked.some((rule) => unreadBy(rule, calendars).length > 0) ? reasons.CALENDAR_UNREAD : null;
}

function weighed(plan: Plan, isUsual: boolean, votes: Votes, weekday: number, inputs: PlanInputs): Plan {
  const between = (contexts: Context[], reason: string): Plan => ({
    ...question(reason, weekday, inputs),
    candidates: contexts.map(({ id }) => id),
  });
  const pointedTo = inputs.contexts.filter(({ id }) => votes.has(id));
  const [context] = pointedTo;
  if (!context || pointedTo.length < votes.size) return question(reasons.CONTEXT_DELETED, weekday, inputs);
  if (pointedTo.length > 1)
    return between(pointedTo, reasons.eventConflictReason(pointedTo.map(({ name }) => name)));

  const weight = votes.get(context.id);
  const ruled = plan.kind === 'ask' ? undefined : contextOf(inputs, plan.contextId);
  if (plan.reason === reasons.CONTEXT_DELETED && !(isUsual && weight === WEIGHTS.sure)) return plan;
  if (ruled && !isUsual) {
    if (ruled !== context)
      return between([ruled, context], reasons.ruleConflictReason(ruled.name, context.name));
    return plan.kind === 'off' ? plan : { ...plan, reason: reasons.agreementReason(plan.reason) };
  }
  if (ruled && ruled !== context && weight !== WEIGHTS.sure) {
    return between([ruled, context], reasons.usualConflictReason(ruled.name, context.name));
  }
  if (!ruled && weight === WEIGHTS.unsure) return between([context], reasons.unsureEventReason(context.name));
  const wake = wakeOn(context, weekday);
  return settled(
    'auto',
    context.id,
    wake,
    wake === 'off' ? reasons.dayOffReason(weekday) : reasons.BY_CALENDAR,
  );
}

/** `plans` are the rules' from day `first` on, and `usual` those of them that `otherwise` gave. */
export function weighEvents(plans: Plan[], first: number, usual: Set<Plan>, inputs: PlanInputs): Plan[] {
  const { calendars, rules } = inputs;
  if (!calendars?.sourceIds.length) return plans;
  const byDay = votesByDay(rules, calendars.links);
  const doubt = usual.size > 0 && doubtAboutCalendars(rules, calendars);
  // Mornings that do the same go on sharing one plan.
  const made = new Map<Plan, Record<string, Plan>>();
  return plans.map((plan, index) => {
    const votes = byDay.get(first + index);
    const weekday = weekdayOf(first + index);
    if (!votes && !(doubt && usual.has(plan))) return plan;
    const alike = made.get(plan) ?? {};
    made.set(plan, alike);
    return (alike[votes ? [...votes].join() : ''] ??= votes
      ? weighed(plan, usual.has(plan), votes, weekday, inputs)
      : question(doubt || '', weekday, inputs));
  });
}

/** What a plan does, without its words, which a new name for a context would change. */
export const outcomeOf = ({ kind, contextId, wakeMinutes, candidates }: Plan) =>
  JSON.stringify([kind, contextId, wakeMinutes, candidates]);

export function heldPlan({ contextId, wakeMinutes, against }: Hold, plan: Plan, inputs: PlanInputs): Plan {
  if (outcomeOf(plan) !== against) return plan;
  const [was, now] = [contextOf(inputs, contextId), contextOf(inputs, plan.contextId)];
  const held = { ...plan, kind: 'ask', contextId: was?.id ?? null, wakeMinutes, isHeld: true } as const;
  if (plan.kind === 'ask' && plan.reason !== reasons.NO_RULE) return held;
  return plan.kind !== 'ask' && was && now && was !== now
    ? { ...held, reason: reasons.calendarMovedReason(was.name, now.name), candidates: [was.id, now.id] }
    : { ...held, reason: reasons.CALENDAR_CHANGED };
}
