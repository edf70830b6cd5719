// A date's morning as the stored records and the phone have it.
import type { MorningId } from '../../../plugins/system-alarm';
import { weekdayOfDate } from '../planning/days';
import { planMorning } from '../planning/planMorning';
import { closingMinutes, contextIdOf, ringMinutes, unskipped } from '../planning/plans';
import type { Plan } from '../planning/types';
import type { Morning, StoredDecision } from '../storage/schema';
import type { Records } from '../storage/stored';
import { comesAgain, isSameMorning, type PhoneStatus } from './phoneStatus';
import { planInputs } from './planInputs';

/** The latest turn that the user has decided anything about. */
export const decidedTurn = (date: string, decisions: StoredDecision[]) =>
  decisions.reduce((turn, each) => (each.date === date ? Math.max(turn, each.turn) : turn), 0);

/** The date's morning that is planned now: the one last decided, or the next if the date has come again. */
export function currentTurn(date: string, { decisions }: Records, phone: PhoneStatus): MorningId {
  let turn = decidedTurn(date, decisions);
  while (comesAgain(phone, { date, turn })) turn += 1;
  return { date, turn };
}

export const decisionsOn = (morning: MorningId, { decisions }: Records) =>
  decisions.filter((decision) => isSameMorning(decision, morning));

export const planOn = (morning: MorningId, records: Records, phone: PhoneStatus): Plan =>
  planMorning(morning.date, planInputs(records, decisionsOn(morning, records), phone));

export function morningOn({ date, turn }: MorningId, records: Records, phone: PhoneStatus): Morning {
  const plan = planOn({ date, turn }, records, phone);
  const { kind, source, contextId, wakeMinutes } = plan;
  const context = records.contexts.find(({ id }) => id === (contextId ?? contextIdOf(plan)));
  return {
    ...{ date, turn, kind, source, contextId, wakeMinutes },
    context: context ? { name: context.name, colour: context.colour } : null,
    shownMinutes: ringMinutes(unskipped(plan)),
    closingMinutes: closingMinutes(plan, weekdayOfDate(date), records.contexts),
    kept: false,
  };
}

export const closesAt = ({ date, closingMinutes: minutes }: Morning, phone: PhoneStatus) =>
  phone.instantOf(date, minutes);

export const isOver = (morning: Morning, phone: PhoneStatus) => closesAt(morning, phone) <= phone.now.epochMs;
