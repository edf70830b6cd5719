// Finding a morning's change among the stored ones, and the ways back that it offers.
import type { MorningId } from '../../../plugins/system-alarm';
import {
  areSwapped,
  hasParts,
  type MorningChange,
  noChange,
  protectedAfter,
  undone,
} from '../planning/changes';
import { replaceProtectedAlarms } from '../storage/calendars';
import type { Database } from '../storage/database';
import { saveChanges } from '../storage/inputs';
import type { Records, Stored } from '../storage/stored';
import { plannedTurn } from './mornings';
import { isSameMorning, hasRungOrEndedEarly, type PhoneStatus } from './phoneStatus';

export const changeOn = (morning: MorningId, { changes }: Records) =>
  changes.find((change) => isSameMorning(change, morning)) ?? noChange(morning.date, morning.turn);

export const withChanges = <Kept extends Records>(records: Kept, fresh: MorningChange[]): Kept => ({
  ...records,
  changes: [...records.changes.filter((old) => !fresh.some((each) => isSameMorning(each, old))), ...fresh],
  protectedAlarms: protectedAfter(records.protectedAlarms, fresh),
});

/** Writes what `withChanges` gives. */
export async function saveSteps(db: Database, fresh: MorningChange[], { protectedAlarms }: Records) {
  await saveChanges(db, fresh);
  const [first, left] = [protectedAlarms[0], protectedAfter(protectedAlarms, fresh)];
  if (first && left.length < protectedAlarms.length) await replaceProtectedAlarms(db, first.date, left);
}

const isStillAhead = (date: string, { phoneState }: Stored) => date >= (phoneState.progress?.open.date ?? '');

/** The other morning of a swap, unless that is over. */
export const otherChange = (date: string | null | undefined, stored: Stored, phone: PhoneStatus) =>
  date && isStillAhead(date, stored) ? changeOn(plannedTurn(date, stored, phone), stored) : null;

/**
 * What Undo and Put back act on. On a date that is over it is the latest turn, such as a nap that was put
 * back, and nothing if that rang.
 */
export function changeToTakeBack(date: string, stored: Stored, phone: PhoneStatus): MorningChange | null {
  const morning = plannedTurn(date, stored, phone);
  if (isStillAhead(date, stored)) return changeOn(morning, stored);
  const turn = Math.max(
    morning.turn,
    ...stored.changes.flatMap((each) => (each.date === date ? each.turn : [])),
  );
  return hasRungOrEndedEarly(phone, { date, turn }) ? null : changeOn({ date, turn }, stored);
}

/** A morning's change, and which ways back the screens may offer. */
export interface ShownChange {
  change: MorningChange;
  canPutBack: boolean;
  /** Null if there is nothing to undo. It names the other morning, if Undo changes that too. */
  undo: { otherDate: string | null; isSwap: boolean } | null;
  /** The morning with which it can be put back as a pair. */
  swappedWith: string | null;
}

function shownChange(date: string, stored: Stored, phone: PhoneStatus): ShownChange | null {
  const change = changeToTakeBack(date, stored, phone);
  if (!change) return null;
  const partner = otherChange(change.swap?.date, stored, phone);
  const [, alsoUndone] = undone(change, otherChange(change.undo?.otherDate, stored, phone));
  return {
    change,
    canPutBack: hasParts(change),
    undo: change.undo && {
      otherDate: alsoUndone?.date ?? null,
      isSwap: change.swap?.date === change.undo.otherDate,
    },
    swappedWith: partner && areSwapped(change, partner) ? partner.date : null,
  };
}

/** By date, from today on. */
export function shownChanges(stored: Stored, phone: PhoneStatus): Partial<Record<string, ShownChange>> {
  const dates = new Set(stored.changes.map(({ date }) => date).filter((date) => date >= phone.now.date));
  return Object.fromEntries([...dates].map((date) => [date, shownChange(date, stored, phone) ?? undefined]));
}
