// Questions that anyone may ask of a plan.
import { type Context, type Decision, DECISION_SOURCES, type Plan } from './types';
import { wakesOn } from './wakes';

const NOON = 12 * 60;

export const strength = ({ source }: Pick<Decision, 'source'>) => DECISION_SOURCES.indexOf(source);

/** The plan with a skip taken off: where the morning is, and what it would have done. */
export const unskipped = (plan: Plan): Plan => (plan.source === 'skip' && plan.beneath ? plan.beneath : plan);

/** What the rules alone give. */
export const usualPlan = (plan: Plan): Plan => (plan.beneath ? usualPlan(plan.beneath) : plan);

/** Where the morning starts. A question's context is only what rings if it goes unanswered. */
export function contextIdOf(plan: Plan): string | null {
  const { kind, contextId } = unskipped(plan);
  return kind === 'ask' ? null : contextId;
}

/** The kind that gives the morning its time, or else the first that it has. */
export function dayKindOf(plan: Plan) {
  const { reason, dayKinds } = unskipped(plan);
  return dayKinds?.find(({ id }) => reason.code !== 'dayKind' || id === reason.dayKindId);
}

/** The time that really rings. */
export const ringMinutes = (plan: Pick<Plan, 'movedTo' | 'wakeMinutes'>) => plan.movedTo ?? plan.wakeMinutes;

/** Whether two plans give the same place and alarm, whatever their reasons. */
export const doTheSame = (one: Plan, other: Plan | undefined) =>
  one.kind === other?.kind &&
  contextIdOf(one) === contextIdOf(other) &&
  ringMinutes(one) === ringMinutes(other);

/** When a morning is over if nothing rings: its wake time, skipped or not, or else the day's latest, or noon. */
export function closingMinutes(plan: Plan, weekday: number, contexts: Context[]): number {
  const wakes = wakesOn(contexts, weekday, plan.kind === 'ask' ? plan : undefined);
  return unskipped(plan).wakeMinutes ?? (wakes.length > 0 ? Math.max(...wakes) : NOON);
}
