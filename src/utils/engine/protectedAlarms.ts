// An alarm whose owner may be asleep is never moved or removed by a change that nobody asked for.
import { outcomeOf } from '../planning/byCalendar';
import { addDays } from '../planning/days';
import { usualPlan } from '../planning/plans';
import type { ProtectedAlarm } from '../planning/types';
import { HOUR } from '../planning/units';
import type { Records } from '../storage/stored';
import { plannedTurn, planOn } from './mornings';
import type { PhoneStatus } from './phoneStatus';

const NEAR = 9 * HOUR;
const BEDTIME = 22 * 60;

const isNear = (date: string, minutes: number, { now, instantOf }: PhoneStatus) =>
  now.epochMs >= Math.min(instantOf(date, minutes) - NEAR, instantOf(addDays(date, -1), BEDTIME));

interface Occasion {
  /** The open morning. */
  from: string;
  phone: PhoneStatus;
}

/** The protected alarms from the open morning on, in date order, once the records have gone from `before` to `after`. */
export function protectedAlarmsAfter(
  before: Records,
  after: Records,
  { from, phone }: Occasion,
): ProtectedAlarm[] {
  const dates = new Set([from, addDays(from, 1), ...before.protectedAlarms.map(({ date }) => date)]);
  return [...dates]
    .filter((date) => date >= from)
    .sort()
    .flatMap((date) => {
      const morning = plannedTurn(date, before, phone);
      const planned = planOn(morning, before, phone);
      const was = usualPlan(planned);
      const { contextId, wakeMinutes } = was;
      if (wakeMinutes === null) return [];
      // A changed morning follows its change. Its protected alarm stays beneath that, for an Undo to uncover.
      const isNearAndUnchanged = planned === was && isNear(date, wakeMinutes, phone);
      if (!isNearAndUnchanged && !was.isProtected) return [];
      const now = usualPlan(planOn(morning, { ...after, protectedAlarms: [] }, phone));
      const beginsToAsk = now.kind === 'ask' && (was.kind !== 'ask' || was.isProtected);
      const isDisturbed = now.wakeMinutes !== wakeMinutes || beginsToAsk;
      return isDisturbed ? { date, contextId, wakeMinutes, against: outcomeOf(now) } : [];
    });
}
