import type { JournalEntry } from '../../../plugins/system-alarm';
import { withParts } from '../planning/changes';
import { MIN_CONTEXTS } from '../planning/validation';
import type { Database } from '../storage/database';
import { deleteUpEarlyRows, saveAlarmEvents, saveRows } from '../storage/history';
import { savePhoneState, saveSettings, type Stored } from '../storage/stored';
import { changeOn, saveSteps, withChanges } from './changes';
import { journalRows, silentRows } from './historyRows';
import { findOpenMorning, firstProgress, hasOnlyTimePassed, progressAt } from './openMorning';
import type { PhoneStatus } from './phoneStatus';

export type Write = (db: Database) => Promise<unknown>;

const markOf = ({ id, at }: JournalEntry) => `${id} ${at}`;

/** A notification's button answers without the app, and the module has armed that place's own time. */
const answersIn = (journal: JournalEntry[], stored: Stored) =>
  journal.flatMap(({ answerId: contextId, ...morning }) =>
    contextId
      ? withParts(changeOn(morning, stored), { contextId, wakeMinutes: null, isOff: false }, 'prompt')
      : [],
  );

/** Moves on to the morning that is open now, and gives History's rows for those before it. */
function finishMornings(stored: Stored, journal: JournalEntry[], phone: PhoneStatus, isEdited: boolean) {
  const last = stored.phoneState.progress;
  const situation = { before: last ?? firstProgress(stored, phone), records: stored, phone, isEdited };
  const open = findOpenMorning(situation);
  // The very same object, so that a pass that finds nothing new writes nothing.
  if (last && journal.length === 0 && hasOnlyTimePassed(open, situation)) return { progress: last, rows: [] };
  const { rows, snoozed } = journalRows(journal, situation);
  return {
    progress: { ...progressAt(open, situation), snoozed },
    rows: [...rows, ...silentRows(open, rows, situation)],
  };
}

/** Planning begins once there are two contexts. */
function withSetUp(stored: Stored, { now: { date, epochMs: at, offsetMinutes } }: PhoneStatus): Stored {
  if (stored.settings.setUp || stored.contexts.length < MIN_CONTEXTS) return stored;
  return { ...stored, settings: { ...stored.settings, setUp: { date, at, offsetMinutes } } };
}

/** The stored state once the journal is copied and past mornings are finished, and the write for it. */
export function takeInJournal(
  stored: Stored,
  phone: PhoneStatus,
  { isEdited = false } = {},
): { stored: Stored; write: Write | null } {
  const { phoneState } = stored;
  const copiedThrough = phone.journal.findIndex((entry) => markOf(entry) === phoneState.journalMark);
  const journal = phone.journal.slice(copiedThrough + 1);
  const newest = journal.at(-1);
  const journalMark = newest ? markOf(newest) : phoneState.journalMark;
  const answers = answersIn(journal, stored);
  const current = withSetUp(answers.length > 0 ? withChanges(stored, answers) : stored, phone);
  const { progress, rows } =
    stored.contexts.length < MIN_CONTEXTS
      ? { progress: null, rows: [] }
      : finishMornings(current, journal, phone, isEdited);
  if (!newest && progress === phoneState.progress) return { stored, write: null };

  const undone = journal.filter(({ kind }) => kind === 'upEarlyUndone');
  async function write(db: Database) {
    if (answers.length > 0) await saveSteps(db, answers, stored);
    if (newest) await saveAlarmEvents(db, journal);
    if (undone.length > 0) await deleteUpEarlyRows(db, undone);
    if (rows.length > 0) await saveRows(db, rows, phoneState.progress?.seen.at ?? 0);
    if (current.settings !== stored.settings) await saveSettings(db, { setUp: current.settings.setUp });
    await savePhoneState(db, { progress, journalMark });
  }
  return { stored: { ...current, phoneState: { ...phoneState, progress, journalMark } }, write };
}
