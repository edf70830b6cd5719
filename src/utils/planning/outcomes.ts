// The two things that planning can make of a morning: settle it, or ask.
import { wakesOn } from './plans';
import type { QuestionCode, Reason } from './reasons';
import type { Plan, PlanInputs, PlanSource, Wake } from './types';

export const contextOf = ({ contexts }: PlanInputs, contextId: string | null | undefined) =>
  contexts.find(({ id }) => id === contextId);

export const settled = (source: PlanSource, contextId: string | null, wake: Wake, reason: Reason): Plan =>
  wake === 'off'
    ? { kind: 'off', source, contextId, wakeMinutes: null, reason }
    : { kind: 'alarm', source, contextId, wakeMinutes: wake, reason };

/** "Earliest time" is the earliest `among` the places that the question is between. */
export function question(
  code: QuestionCode,
  weekday: number,
  inputs: PlanInputs,
  among = inputs.contexts,
): Plan {
  const { unanswered = 'off' } = inputs;
  const context = typeof unanswered === 'object' ? contextOf(inputs, unanswered.contextId) : undefined;
  // A context that has since been deleted must not turn a promised alarm into silence.
  const wakes = unanswered === 'off' ? [] : wakesOn(context ? [context] : among, weekday);
  const wakeMinutes = wakes.length > 0 ? Math.min(...wakes) : null;
  const contextId = wakeMinutes === null ? null : (context?.id ?? null);
  return { kind: 'ask', source: 'auto', contextId, wakeMinutes, reason: { code } };
}
