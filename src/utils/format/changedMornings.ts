import { addDays } from '../planning/days';
import { contextIdOf, ringMinutes } from '../planning/plans';
import type { Context, Plan } from '../planning/types';
import { outcomeWords } from './cells';
import { counted, shortDate } from './dates';

const NAMED = 3;

/** Which mornings differ between two years of plans, and what the first few become. */
export function changedMornings(
  from: string,
  [before, after]: [Plan[], Plan[]],
  contexts: Context[],
  hour12: boolean,
) {
  const changed = after.flatMap((plan, day) => {
    const was = before[day];
    const isSame =
      was?.kind === plan.kind &&
      contextIdOf(was) === contextIdOf(plan) &&
      ringMinutes(was) === ringMinutes(plan);
    return isSame ? [] : { plan, day };
  });
  if (changed.length === 0) return 'No morning changes.';
  const lines = changed.slice(0, NAMED).map(({ plan, day }) => {
    const name = contexts.find(({ id }) => id === contextIdOf(plan))?.name;
    return `${shortDate(addDays(from, day))}: ${[name, outcomeWords(plan, hour12)].filter(Boolean).join(', ')}`;
  });
  const more = changed.length > NAMED ? [`and ${changed.length - NAMED} more`] : [];
  return [`${counted(changed.length, 'morning')} will change:`, ...lines, ...more].join('\n');
}
