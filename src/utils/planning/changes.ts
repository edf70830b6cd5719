// What a tap on a house, or the change sheet, makes of one morning.
import { contextIdOf, strength, unskipped, usualPlan } from './plans';
import type { Decision, Plan } from './types';

/** What the user has chosen for the morning so far, beneath any skip. Null leaves a part to the rules. */
export function chosenSoFar(
  date: string,
  decisions: Decision[],
): Pick<Decision, 'contextId' | 'wakeMinutes'> {
  const [top] = decisions
    .filter((decision) => decision.date === date && decision.source !== 'skip')
    .sort((a, b) => strength(b) - strength(a));
  return { contextId: top?.contextId ?? null, wakeMinutes: top?.wakeMinutes ?? null };
}

/** A choice for a morning that asks is its answer. */
export const sourceFor = (plan: Plan) => (unskipped(plan).kind === 'ask' ? 'prompt' : 'override');

export const noAlarm = (date: string, plan: Plan): Decision => ({
  date,
  source: plan.kind === 'ask' ? 'prompt' : 'skip',
  contextId: null,
  wakeMinutes: null,
});

/** The morning moved to a context, keeping a time of its own. Null if that is just what the rules give. */
export function movedTo(contextId: string, date: string, plan: Plan, decisions: Decision[]): Decision | null {
  const { wakeMinutes } = chosenSoFar(date, decisions);
  const isUsual = wakeMinutes === null && contextIdOf(usualPlan(plan)) === contextId;
  return isUsual ? null : { date, source: sourceFor(plan), contextId, wakeMinutes };
}
