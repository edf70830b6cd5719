// One line each on what lies ahead of Home's morning.
import { addDays } from '../planning/days';
import { contextIdOf } from '../planning/plans';
import type { Context, Plan } from '../planning/types';
import { nightName, shortDate } from './dates';

/** Null while nothing changes, or a question comes first. */
export function nextHandover(from: string, plans: Plan[], contexts: Context[], today: string): string | null {
  const here = plans[0] ? contextIdOf(plans[0]) : null;
  const index = plans.findIndex((plan) => plan.kind === 'ask' || ![here, null].includes(contextIdOf(plan)));
  const plan = plans[index];
  const next = plan && contexts.find(({ id }) => id === contextIdOf(plan));
  return next ? `${next.name} from ${nightName(addDays(from, index), today)}` : null;
}

/** For a break without an alarm: when there is next something to wake for. */
export function offUntil(from: string, plans: Plan[]): string | null {
  const index = plans[0]?.inBreak?.wake === 'off' ? plans.findIndex(({ kind }) => kind !== 'off') : -1;
  return index > 0 ? `Off until ${shortDate(addDays(from, index))}` : null;
}
