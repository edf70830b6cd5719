import { weekdayOfDate } from '../utils/planning/days';
import { closingMinutes } from '../utils/planning/plans';
import type { Plan } from '../utils/planning/types';
import { useSnapshot } from './useSnapshot';

/** Today's pending alarm, where a preview's plan for the date is already past and so would not replace it. */
export const useKeptPlan = (date: string, previewed: Plan | undefined) =>
  useSnapshot(({ morning, plans: [held], contexts, now }) => {
    if (!previewed || previewed.kind === 'off' || date !== now.date || morning?.date !== date) return null;
    const isPast = closingMinutes(previewed, weekdayOfDate(date), contexts) <= now.minutes;
    return isPast && morning.wakeMinutes !== null && morning.wakeMinutes !== previewed.wakeMinutes
      ? held
      : null;
  });
