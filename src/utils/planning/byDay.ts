// What breaks and kinds of day make of the plans that the places give.
import { weekdayOf } from './days';
import { kindsByDay, kindsOf } from './kindsByDay';
import { contextOf, question, settled } from './outcomes';
import { contextIdOf } from './plans';
import type { QuestionCode, Reason } from './reasons';
import type { Plan, PlanInputs, Wake } from './types';
import { type Day, earliestOf, wakingAt } from './wakes';

function breakReason(wake: Wake, breakWake: Wake, weekday: number): Reason {
  if (wake === breakWake) return { code: 'inBreak' };
  return wake === 'off' ? { code: 'dayOff', weekday } : { code: 'laterInBreak' };
}

/**
 * A morning without a place needs no answer if its kinds give the same at every place. In a break it never does,
 * and rings at the earliest time that any place would.
 */
export function onDay(placed: Plan, day: Day, weekday: number, inputs: PlanInputs): Plan {
  const { inBreak, dayKinds } = day;
  if (!inBreak && !dayKinds?.length) return placed;
  const context = contextOf(inputs, contextIdOf(placed));
  const wakings = (context ? [context] : inputs.contexts).map((each) => wakingAt(each, weekday, day));
  const { wake, dayKind = context || inBreak ? undefined : dayKinds?.[0] } = earliestOf(wakings);
  if (!inBreak && wakings.some((each) => each.wake !== wake)) {
    return question(placed.reason.code as QuestionCode, weekday, inputs, {
      dayKinds,
      candidates: placed.candidates,
    });
  }
  const withoutKind = inBreak ? breakReason(wake, inBreak.wake, weekday) : placed.reason;
  const reason: Reason = dayKind ? { code: 'dayKind', dayKindId: dayKind.id } : withoutKind;
  return Object.assign(settled('auto', context?.id ?? null, wake, reason), day);
}

/** The plans from day `first` on, with the kinds that rules, calendars and public holidays give. */
export function withKinds(placed: Plan[], first: number, inputs: PlanInputs): Plan[] {
  const { dayKinds } = inputs;
  const plans = [...placed];
  if (!dayKinds?.length) return plans;
  const bitsByDay = kindsByDay([first, first + placed.length - 1], inputs);
  // Mornings that do the same go on sharing one plan.
  const made = new Map<Plan, Plan[]>();
  const days: Day[] = [];
  for (let index = 0; index < placed.length; index++) {
    const bits = bitsByDay[index];
    if (!bits) continue;
    const plan = placed[index] as Plan;
    let alike = made.get(plan);
    if (!alike) made.set(plan, (alike = []));
    plans[index] = alike[bits] ??= onDay(
      plan,
      (days[bits] ??= { dayKinds: kindsOf(bits, dayKinds) }),
      weekdayOf(first + index),
      inputs,
    );
  }
  return plans;
}
