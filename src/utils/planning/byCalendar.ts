// What the calendars make of the rules' plans: agreement settles a morning, and disagreement asks.
import { weekdayOf } from './days';
import { contextOf, question, settled } from './outcomes';
import type { QuestionCode, RuleReason } from './reasons';
import type { Context, ProtectedAlarm, Plan, PlanInputs } from './types';
import { unreadDays, type Votes, votesByDay, WEIGHTS } from './votes';
import { wakeOn } from './wakes';

function weighed(plan: Plan, isUsual: boolean, votes: Votes, weekday: number, inputs: PlanInputs): Plan {
  const between = (contexts: Context[], code: QuestionCode): Plan =>
    question(code, weekday, inputs, { candidates: contexts.map(({ id }) => id) });
  const pointedTo = inputs.contexts.filter(({ id }) => votes.has(id));
  const [context] = pointedTo;
  if (!context || pointedTo.length < votes.size) return question('placeDeleted', weekday, inputs);
  if (pointedTo.length > 1) return between(pointedTo, 'eventsDisagree');

  const weight = votes.get(context.id);
  const ruled = plan.kind === 'ask' ? undefined : contextOf(inputs, plan.contextId);
  if (plan.reason.code === 'placeDeleted' && !(isUsual && weight === WEIGHTS.sure)) return plan;
  if (ruled && !isUsual) {
    if (ruled !== context) return between([ruled, context], 'ruleAgainstEvent');
    return plan.kind === 'off'
      ? plan
      : { ...plan, reason: { code: 'ruleAndEvent', rule: plan.reason as RuleReason } };
  }
  if (ruled && ruled !== context && weight !== WEIGHTS.sure) {
    return between([ruled, context], 'usualAgainstEvent');
  }
  if (!ruled && weight === WEIGHTS.unsure) return between([context], 'unsureEvent');
  const wake = wakeOn(context, weekday);
  return settled(
    'auto',
    context.id,
    wake,
    wake === 'off' ? { code: 'dayOff', weekday } : { code: 'calendar' },
  );
}

const canSettle = (votes?: Votes) => votes && Math.max(...votes.values()) > WEIGHTS.unsure;

/** `plans` are the rules' from day `first` on, and `usual` those of them that `otherwise` gave. */
export function weighEvents(plans: Plan[], first: number, usual: Set<Plan>, inputs: PlanInputs): Plan[] {
  const { calendars, rules } = inputs;
  if (!calendars?.sourceIds.length) return plans;
  const byDay = votesByDay(rules, calendars.links);
  const isUnread = unreadDays(rules, calendars, [first, first + plans.length - 1]);
  // Mornings that do the same go on sharing one plan.
  const made = new Map<Plan, Record<string, Plan>>();
  return plans.map((plan, index) => {
    const votes = byDay.get(first + index);
    const weekday = weekdayOf(first + index);
    // On a day that was never read, "no event" does not mean the usual place.
    const asks = usual.has(plan) && !canSettle(votes) && isUnread(first + index);
    if (!votes && !asks) return plan;
    const alike = made.get(plan) ?? {};
    made.set(plan, alike);
    return votes && !asks
      ? (alike[[...votes].join()] ??= weighed(plan, usual.has(plan), votes, weekday, inputs))
      : (alike.unread ??= question('calendarUnread', weekday, inputs));
  });
}

/** What a plan does, whatever its reason. */
export const outcomeOf = ({ kind, contextId, wakeMinutes, candidates }: Plan) =>
  JSON.stringify([kind, contextId, wakeMinutes, candidates]);

export function withProtectedAlarm(
  { contextId, wakeMinutes, against }: ProtectedAlarm,
  plan: Plan,
  inputs: PlanInputs,
): Plan {
  if (outcomeOf(plan) !== against) return plan;
  const [was, now] = [contextOf(inputs, contextId), contextOf(inputs, plan.contextId)];
  const asking = {
    ...plan,
    kind: 'ask',
    contextId: was?.id ?? null,
    wakeMinutes,
    isProtected: true,
  } as const;
  if (plan.kind === 'ask' && plan.reason.code !== 'noRule') return asking;
  if (plan.kind !== 'ask' && was && now && was !== now) {
    return { ...asking, reason: { code: 'calendarMoved' }, candidates: [was.id, now.id] };
  }
  const changedTo = plan.kind === 'ask' ? undefined : (plan.wakeMinutes ?? 'off');
  return { ...asking, reason: { code: 'calendarChanged' }, changedTo };
}
