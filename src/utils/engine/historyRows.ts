// History's new rows: one for each ending in the journal, and one for each morning that went by without any.
import {
  type Ending,
  type JournalEntry,
  LONGEST_ABSENCE_DAYS,
  type MorningId,
} from '../../../plugins/system-alarm';
import { addDays, daysBetween } from '../planning/days';
import { MINUTE } from '../planning/units';
import type { NewRow } from '../storage/history';
import type { HistoryRow, Morning, Progress } from '../storage/schema';
import { changedTurn, closesAt, morningOfDate, plannedMorning } from './mornings';
import type { Situation } from './openMorning';
import { hasRungOrEndedEarly, isSameMorning, type PhoneStatus } from './phoneStatus';

const ENDINGS: Record<Ending, Pick<NewRow, 'outcome' | 'witnessed'>> = {
  stopped: { outcome: 'rang', witnessed: true },
  upEarly: { outcome: 'upEarly', witnessed: true },
  gaveUp: { outcome: 'missed', witnessed: true },
  missed: { outcome: 'missed', witnessed: false },
  unknown: { outcome: 'unknown', witnessed: false },
};

const isEnding = (entry: JournalEntry): entry is JournalEntry & { kind: Ending } => entry.kind in ENDINGS;

const planColumns = ({ date, turn, kind, source, context, dayKindName, shownMinutes }: Morning) => ({
  date,
  turn,
  wakeMinutes: shownMinutes,
  contextName: context?.name ?? null,
  contextColour: context?.colour ?? null,
  dayKindName,
  source: kind === 'ask' ? null : source,
});

/**
 * Nothing is concluded of a morning that closed before set-up. Local times are compared, so after set-up at
 * 05:30 in London, a flight to Sydney does not put that day's 06:15 before it. While the clock reads earlier
 * than set-up, it may be set-up that had the wrong clock, so this holds nothing back.
 */
function isBeforeSetUp(closing: number, now: number, { records, phone }: Situation) {
  const { setUp } = records.settings;
  if (!setUp || now < setUp.at) return false;
  const offsetHere = phone.localTimeAt(closing).offsetMinutes;
  return closing + (offsetHere - (setUp.offsetMinutes ?? offsetHere)) * MINUTE <= setUp.at;
}

/** The open morning counts as it was when it was armed, whatever was edited while it rang. */
function morningThatEnded(morning: MorningId, { before: { open }, records, phone }: Situation) {
  const hadItsAlarm = open.wakeMinutes !== null && (open.kept || open.kind !== 'ask');
  return isSameMorning(open, morning) && hadItsAlarm ? open : plannedMorning(morning, records, phone);
}

/** A row for each ending, and the count of snoozes of a ring that has not yet ended. */
export function journalRows(journal: JournalEntry[], situation: Situation) {
  let rows: NewRow[] = [];
  let { snoozed } = situation.before;
  for (const entry of journal) {
    const { date, turn, minutes, kind, at } = entry;
    const snoozes = snoozed && isSameMorning(snoozed, entry) ? snoozed.count : 0;
    if (kind === 'snoozed') snoozed = { date, turn, count: snoozes + 1 };
    if (kind === 'upEarlyUndone') rows = rows.filter((row) => !isSameMorning(row, entry));
    if (!isEnding(entry)) continue;
    if (snoozes > 0) snoozed = null;
    const ending = ENDINGS[entry.kind];
    if (!ending.witnessed && isBeforeSetUp(situation.phone.instantOf(date, minutes), at, situation)) continue;
    const planned = planColumns(morningThatEnded(entry, situation));
    rows.push({ ...planned, ...ending, wakeMinutes: minutes, snoozes, finishedAt: at });
  }
  return { rows, snoozed };
}

/**
 * The dates from the morning that was open to the one that is. A leap of over 730 days is no absence: one
 * from 2027 to 2057 passes no date, and the leap back passes those since the last open date in 2027.
 */
function datesPassed({ open: wasOpen, openDates }: Progress, open: Morning): string[] {
  const isNear = (date: string) => Math.abs(daysBetween(date, open.date)) <= LONGEST_ABSENCE_DAYS;
  const first = [wasOpen.date, ...openDates].find(isNear) ?? open.date;
  return Array.from({ length: daysBetween(first, open.date) }, (_, days) => addDays(first, days));
}

/** A date before today came twice only if a pass saw it come, and so had its second turn open. */
function morningPassed(date: string, { before: { open }, records, phone }: Situation): Morning {
  if (date >= phone.now.date) return morningOfDate(date, records, phone);
  const turn = Math.max(changedTurn(date, records), open.date === date ? open.turn : 0);
  return plannedMorning({ date, turn }, records, phone);
}

function silentOutcome({ kind, source, wakeMinutes }: Morning, phone: PhoneStatus): HistoryRow['outcome'] {
  if (kind === 'off') return source === 'skip' ? 'skipped' : 'noAlarm';
  return wakeMinutes !== null && phone.error === 'ERR_ALARM_UNREADABLE' ? 'unknown' : 'notArmed';
}

function silentRow(date: string, situation: Situation): NewRow | null {
  const { before, phone, isEdited } = situation;
  const { open } = before;
  const now = phone.now.epochMs;
  const planned = morningPassed(date, situation);
  // Taking back a nap uncovers the date's earlier morning, which has its row already.
  if (date === open.date && planned.turn < open.turn) return null;
  if (planned.wakeMinutes !== null && hasRungOrEndedEarly(phone, planned)) return null;
  // A day off that an edit at 08:00 gives an alarm for 06:15 was still a day off. A kept alarm keeps its time.
  const isAsItWas = isSameMorning(open, planned) && (isEdited ? open.wakeMinutes === null : open.kept);
  const morning = isAsItWas ? open : planned;
  if (isBeforeSetUp(closesAt(morning.kept ? morning : planned, phone), now, situation)) return null;
  const outcome = silentOutcome(morning, phone);
  return { ...planColumns(morning), outcome, witnessed: false, snoozes: 0, finishedAt: now };
}

/** For the mornings that went by before the open one, and of which the journal has no row. */
export function silentRows(open: Morning, fromJournal: NewRow[], situation: Situation): NewRow[] {
  const ended = new Set(fromJournal.map(({ date }) => date));
  return datesPassed(situation.before, open).flatMap((date) =>
    ended.has(date) ? [] : (silentRow(date, situation) ?? []),
  );
}
