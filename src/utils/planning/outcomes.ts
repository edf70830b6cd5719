// The two things that planning can make of a morning: settle it, or ask.
import type { QuestionCode, Reason } from './reasons';
import type { Plan, PlanInputs, PlanSource, Wake } from './types';
import { type Day, wakesOn } from './wakes';

export const contextOf = ({ contexts }: PlanInputs, contextId: string | null | undefined) =>
  contexts.find(({ id }) => id === contextId);

export const settled = (source: PlanSource, contextId: string | null, wake: Wake, reason: Reason): Plan =>
  wake === 'off'
    ? { kind: 'off', source, contextId, wakeMinutes: null, reason }
    : { kind: 'alarm', source, contextId, wakeMinutes: wake, reason };

/** "Earliest time" is the earliest of the `candidates`. An event that may mean one place may as well mean any other. */
export function question(
  code: QuestionCode,
  weekday: number,
  inputs: PlanInputs,
  about?: Day & Pick<Plan, 'candidates'>,
): Plan {
  const candidates = about?.candidates ?? [];
  const among =
    candidates.length > 1 ? inputs.contexts.filter(({ id }) => candidates.includes(id)) : inputs.contexts;
  const { unanswered = 'off' } = inputs;
  const context = typeof unanswered === 'object' ? contextOf(inputs, unanswered.contextId) : undefined;
  // A context that has since been deleted must not turn a promised alarm into silence.
  const wakes = unanswered === 'off' ? [] : wakesOn(context ? [context] : among, weekday, about);
  const wakeMinutes = wakes.length > 0 ? Math.min(...wakes) : null;
  const contextId = wakeMinutes === null ? null : (context?.id ?? null);
  return { kind: 'ask', source: 'auto', contextId, wakeMinutes, reason: { code }, ...about };
}
