// Which morning is open, and what became of those before it.
import type { JournalEntry } from '../../../plugins/system-alarm/contract';
import { dateComesAgain, finishedUnderWrongClock } from '../../../plugins/system-alarm/logic/ledger';
import { addDays } from '../planning/days';
import { closingMinutes, planMorning } from '../planning/planMorning';
import type { Plan, PlanInputs } from '../planning/types';
import type { FinishedMorning, Outcome } from '../storage/history';
import type { Morning, Progress } from '../storage/stored';
import { isSounding, type Reading } from './reading';

/** Bounds the work after a long absence or a wild clock. */
const LONGEST_BACKFILL_DAYS = 366;
const KEPT_REASON = 'Alarm kept: your change comes too late for this morning';
const ENDINGS: Partial<Record<JournalEntry['kind'], Outcome>> = {
  stopped: 'rang',
  missed: 'missed',
  unknown: 'unknown',
};

export function withPlace(plan: Plan, { contexts }: PlanInputs): Morning {
  const context = contexts.find(({ id }) => id === plan.contextId);
  return { ...plan, place: context ? { name: context.name, colour: context.colour } : null };
}

const morningOn = (date: string, inputs: PlanInputs) => withPlace(planMorning(date, inputs), inputs);

export const isOver = (plan: Plan, { contexts }: PlanInputs, phone: Reading) =>
  phone.instantOf(plan.date, closingMinutes(plan, contexts)) <= phone.now.epochMs;

/** A fresh plan for the date, unless that would disturb a ring or push its alarm into the past. */
function currentPlan(date: string, last: Morning, inputs: PlanInputs, phone: Reading): Morning {
  const fresh = morningOn(date, inputs);
  if (last.date !== date || last.kind !== 'alarm') return fresh;
  if (isSounding(phone, date)) return last;
  if (fresh.kind === 'off' || !isOver(fresh, inputs, phone)) return fresh;
  const wakeMinutes = phone.alarm?.date === date ? phone.alarm.minutes : last.wakeMinutes;
  return { ...last, wakeMinutes, reason: KEPT_REASON };
}

function silentOutcome({ kind, source }: Plan, { error }: Reading): Outcome {
  if (kind === 'off') return source === 'skip' ? 'skipped' : 'noAlarm';
  return kind === 'alarm' && error === 'ERR_ALARM_UNREADABLE' ? 'unknown' : 'notArmed';
}

function record(morning: Morning, ending: JournalEntry | undefined, inputs: PlanInputs, phone: Reading) {
  const decisions = inputs.decisions.filter(({ source }) => source !== 'skip');
  // History shows what a skipped morning would have been.
  const { wakeMinutes, place } =
    morning.source === 'skip' ? morningOn(morning.date, { ...inputs, decisions }) : morning;
  return {
    date: morning.date,
    wakeMinutes: ending?.minutes ?? wakeMinutes,
    contextName: place?.name ?? null,
    contextColour: place?.colour ?? null,
    source: morning.source,
    outcome: (ending && ENDINGS[ending.kind]) ?? silentOutcome(morning, phone),
    finishedAt: ending?.at ?? phone.now.epochMs,
  } satisfies FinishedMorning;
}

/** Planning begins with today only while today's morning is still ahead. */
function firstProgress(inputs: PlanInputs, phone: Reading): Progress {
  const today = morningOn(phone.now.date, inputs);
  const isOpen = phone.alarm?.date === today.date || !isOver(today, inputs, phone);

  return {
    open: isOpen ? today : morningOn(addDays(today.date, 1), inputs),
    previous: isOpen ? null : { at: phone.now.epochMs, offsetMinutes: phone.now.offsetMinutes },
    missed: null,
  };
}

function reopenRepeatedDate(progress: Progress, inputs: PlanInputs, phone: Reading): Progress {
  const { open, previous } = progress;
  if (!previous || !dateComesAgain(previous.offsetMinutes, phone.now.offsetMinutes)) return progress;
  const again = morningOn(addDays(open.date, -1), inputs);
  return isOver(again, inputs, phone) ? progress : { ...progress, open: again, previous: null };
}

/** Finishes every morning that is over, by the journal's word or else by the clock. */
export function advance(
  stored: Progress | null,
  journal: JournalEntry[],
  inputs: PlanInputs,
  phone: Reading,
) {
  const now = phone.now.epochMs;
  const trusted = stored && !(stored.previous && finishedUnderWrongClock(stored.previous.at, now));
  const start = trusted ? stored : firstProgress(inputs, phone);
  const endings = new Map(
    journal
      .filter(({ kind, at }) => kind in ENDINGS && !finishedUnderWrongClock(at, now))
      .map((entry) => [entry.date, entry]),
  );
  const finished = [...endings.values()]
    .filter(({ date }) => date < start.open.date)
    .map((ending) => record(morningOn(ending.date, inputs), ending, inputs, phone));

  const earliest = addDays(phone.now.date, -LONGEST_BACKFILL_DAYS);
  const lastEnded = [...endings.keys()].sort().at(-1) ?? '';
  let { previous, missed } = start;
  let date = start.open.date;
  for (;;) {
    const ending = endings.get(date);
    const open =
      ending && date === start.open.date ? start.open : currentPlan(date, start.open, inputs, phone);
    const journalGoesOn = date < lastEnded;
    if (!ending && !journalGoesOn && (phone.alarm?.date === date || !isOver(open, inputs, phone))) {
      return { progress: reopenRepeatedDate({ open, previous, missed }, inputs, phone), finished };
    }
    finished.push(record(open, ending, inputs, phone));
    previous = { at: ending?.at ?? now, offsetMinutes: (ending ?? phone.now).offsetMinutes };
    if (ending?.kind === 'missed') missed = { date, minutes: ending.minutes, at: ending.at };
    date = addDays(date, 1);
    if (!journalGoesOn && date < earliest) date = earliest;
  }
}
