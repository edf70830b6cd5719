// An alarm whose owner may be asleep is never moved or removed by a change that nobody asked for.
import { MINUTE } from '../../../plugins/system-alarm';
import { outcomeOf } from '../planning/byCalendar';
import { addDays } from '../planning/days';
import { usualPlan } from '../planning/plans';
import type { Hold } from '../planning/types';
import type { Records } from '../storage/stored';
import { currentTurn, planOn } from './mornings';
import type { PhoneStatus } from './phoneStatus';

const NEAR = 9 * 60 * MINUTE;
const BEDTIME = 22 * 60;

const isNear = (date: string, minutes: number, { now, instantOf }: PhoneStatus) =>
  now.epochMs >= Math.min(instantOf(date, minutes) - NEAR, instantOf(addDays(date, -1), BEDTIME));

interface Occasion {
  /** The open morning. */
  from: string;
  phone: PhoneStatus;
}

/** The holds from the open morning on, in date order, once the records have gone from `before` to `after`. */
export function holdsAfter(before: Records, after: Records, { from, phone }: Occasion): Hold[] {
  const dates = new Set([from, addDays(from, 1), ...before.holds.map(({ date }) => date)]);
  return [...dates]
    .filter((date) => date >= from)
    .sort()
    .flatMap((date) => {
      const morning = currentTurn(date, before, phone);
      const planned = planOn(morning, before, phone);
      const was = usualPlan(planned);
      const { contextId, wakeMinutes } = was;
      if (wakeMinutes === null) return [];
      // A decided morning follows its decision. Its hold stays beneath that, for an Undo to uncover.
      const isSpared = planned === was && isNear(date, wakeMinutes, phone);
      if (!isSpared && !was.isHeld) return [];
      const now = usualPlan(planOn(morning, { ...after, holds: [] }, phone));
      const beginsToAsk = now.kind === 'ask' && (was.kind !== 'ask' || was.isHeld);
      const isDisturbed = now.wakeMinutes !== wakeMinutes || beginsToAsk;
      return isDisturbed ? { date, contextId, wakeMinutes, against: outcomeOf(now) } : [];
    });
}
