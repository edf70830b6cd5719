// An alarm whose owner may be asleep is never moved or removed by a change that nobody asked for.
import { outcomeOf } from '../planning/byCalendar';
import { addDays } from '../planning/days';
import { usualPlan } from '../planning/plans';
import type { Plan, ProtectedAlarm } from '../planning/types';
import { HOUR } from '../planning/units';
import type { Records } from '../storage/stored';
import { plannedTurn, planOn } from './mornings';
import type { PhoneStatus } from './phoneStatus';

const NEAR = 9 * HOUR;
const BEDTIME = 22 * 60;

const isNear = (date: string, minutes: number, { now, instantOf }: PhoneStatus) =>
  now.epochMs >= Math.min(instantOf(date, minutes) - NEAR, instantOf(addDays(date, -1), BEDTIME));

/** The alarm that `was` has, if `now` would move it, remove it or call it into question. */
function keptAgainst(was: Plan, now: Plan) {
  const { contextId, wakeMinutes } = was;
  const beginsToAsk = now.kind === 'ask' && (was.kind !== 'ask' || was.isProtected);
  const isDisturbed = wakeMinutes !== null && (now.wakeMinutes !== wakeMinutes || beginsToAsk);
  return isDisturbed ? { contextId, wakeMinutes, against: outcomeOf(now) } : null;
}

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
      const fresh = planOn(morning, { ...after, protectedAlarms: [] }, phone);
      const isAtRisk = ({ wakeMinutes, isProtected }: Plan) =>
        isProtected || (wakeMinutes !== null && isNear(date, wakeMinutes, phone));
      const kept = isAtRisk(planned) && keptAgainst(planned, fresh);
      if (kept) return { ...kept, date, isOverChange: Boolean(planned.beneath) };
      // Beneath a change that the sync leaves alone, a protected alarm stays for an Undo to uncover.
      const usual = usualPlan(planned);
      const beneath = usual.isProtected && keptAgainst(usual, usualPlan(fresh));
      return beneath ? { ...beneath, date, isOverChange: false } : [];
    });
}
