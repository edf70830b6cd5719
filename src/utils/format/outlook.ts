// One line each on what lies ahead of Home's morning.
import { select, t } from '@lingui/core/macro';

import { addDays } from '../planning/days';
import { contextIdOf } from '../planning/plans';
import type { Context, Plan } from '../planning/types';
import { nightOf, shortDate } from './dates';

/** Null while nothing changes, or a question comes first. */
export function nextHandover(from: string, plans: Plan[], contexts: Context[], today: string): string | null {
  const here = plans[0] ? contextIdOf(plans[0]) : null;
  const index = plans.findIndex((plan) => plan.kind === 'ask' || ![here, null].includes(contextIdOf(plan)));
  const plan = plans[index];
  const next = plan && contexts.find(({ id }) => id === contextIdOf(plan));
  if (!next) return null;
  const place = next.name;
  const { when, weekday, date } = nightOf(addDays(from, index), today);
  return select(when, {
    lastNight: `${place} from last night`,
    tonight: `${place} from tonight`,
    thisWeek: `${place} from ${weekday} night`,
    other: `${place} from the night of ${date}`,
  });
}

/** For a break without an alarm: when there is next something to wake for. */
export function offUntil(from: string, plans: Plan[]): string | null {
  const index = plans[0]?.inBreak?.wake === 'off' ? plans.findIndex(({ kind }) => kind !== 'off') : -1;
  return index > 0
    ? t({
        message: `Off until ${{ date: shortDate(addDays(from, index)) }}`,
        comment: 'No alarm until this date',
      })
    : null;
}
