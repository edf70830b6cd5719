// A date's morning as the stored records and the phone have it.
import type { MorningId } from '../../../plugins/system-alarm';
import { hasParts, kindDecisionsOf } from '../planning/changes';
import { weekdayOfDate } from '../planning/days';
import { planMorning } from '../planning/planMorning';
import { closingMinutes, contextIdOf, dayKindOf, ringMinutes, unskipped } from '../planning/plans';
import type { Plan } from '../planning/types';
import type { Morning } from '../storage/schema';
import type { Records } from '../storage/stored';
import { comesTwice, isSameMorning, type PhoneStatus } from './phoneStatus';
import { planInputs } from './planInputs';

/** The latest turn that the user has changed. */
export const changedTurn = (date: string, { changes }: Records) =>
  changes.reduce(
    (turn, each) => (each.date === date && hasParts(each) ? Math.max(turn, each.turn) : turn),
    0,
  );

/** The date's morning that is planned now: the one last changed, or the next if the date has come again. */
export function plannedTurn(date: string, records: Records, phone: PhoneStatus): MorningId {
  let turn = changedTurn(date, records);
  while (comesTwice(phone, { date, turn })) turn += 1;
  return { date, turn };
}

export function planOn(morning: MorningId, records: Records, phone: PhoneStatus): Plan {
  const changes = records.changes.filter((change) => isSameMorning(change, morning));
  const inputs = planInputs(records, changes, phone);
  const otherKinds = records.changes.filter(({ date }) => date !== morning.date).flatMap(kindDecisionsOf);
  return planMorning(morning.date, { ...inputs, decisions: [...inputs.decisions, ...otherKinds] });
}

export function plannedMorning({ date, turn }: MorningId, records: Records, phone: PhoneStatus): Morning {
  const plan = planOn({ date, turn }, records, phone);
  const { kind, source, contextId, wakeMinutes } = plan;
  const context = records.contexts.find(({ id }) => id === (contextId ?? contextIdOf(plan)));
  return {
    ...{ date, turn, kind, source, contextId, wakeMinutes },
    context: context ? { name: context.name, colour: context.colour } : null,
    dayKindName: dayKindOf(plan)?.name ?? null,
    shownMinutes: ringMinutes(unskipped(plan)),
    closingMinutes: closingMinutes(plan, weekdayOfDate(date), records.contexts),
    kept: false,
  };
}

export const morningOfDate = (date: string, records: Records, phone: PhoneStatus) =>
  plannedMorning(plannedTurn(date, records, phone), records, phone);

/** The instant at which a morning is over if nothing rings. */
export const closesAt = ({ date, closingMinutes: minutes }: Morning, phone: PhoneStatus) =>
  phone.instantOf(date, minutes);

export const hasClosed = (morning: Morning, phone: PhoneStatus) =>
  closesAt(morning, phone) <= phone.now.epochMs;
