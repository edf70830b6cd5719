import type { JournalEntry } from '../../../plugins/system-alarm';
import { withParts } from '../planning/changes';
import { addDays } from '../planning/days';
import { MIN_CONTEXTS } from '../planning/validation';
import type { Database } from '../storage/database';
import {
  doubtConclusions,
  doubtUpEarly,
  saveAlarmEvents,
  saveFinished,
  withdrawAfter,
} from '../storage/history';
import { saveChanges } from '../storage/inputs';
import { savePhoneState, saveSettings, type Stored } from '../storage/stored';
import { changeOn, withChanges } from './changes';
import { isSameMorning, type PhoneStatus } from './phoneStatus';
import { advance, type Edit } from './timeline';

export type Write = (db: Database) => Promise<unknown>;

const markOf = ({ id, at }: JournalEntry) => `${id} ${at}`;

/** A notification's button answers without the app, and the module has armed that place's own time. */
const answersIn = (journal: JournalEntry[], stored: Stored) =>
  journal.flatMap(({ answerId: contextId, ...morning }) =>
    contextId
      ? withParts(changeOn(morning, stored), { contextId, wakeMinutes: null, isOff: false }, 'prompt')
      : [],
  );

/** The stored state once the journal is copied and past mornings are finished, and the write for it. */
export function takeInJournal(
  stored: Stored,
  phone: PhoneStatus,
  edit: Edit = null,
): { stored: Stored; write: Write | null } {
  const { phoneState, settings } = stored;
  const copiedThrough = phone.journal.findIndex((entry) => markOf(entry) === phoneState.journalMark);
  const journal = phone.journal.slice(copiedThrough + 1);
  const newest = journal.at(-1);
  const journalMark = newest ? markOf(newest) : phoneState.journalMark;
  const answers = answersIn(journal, stored);
  const answered = answers.length > 0 ? withChanges(stored, answers) : stored;
  const { progress, finished, setUp, doubted } =
    stored.contexts.length < MIN_CONTEXTS
      ? { progress: null, finished: [], setUp: settings.setUp, doubted: [] }
      : advance(phoneState.progress, journal, answered, phone, edit);
  if (!newest && doubted.length === 0 && progress === phoneState.progress) return { stored, write: null };

  const undone = journal.filter(({ kind }) => kind === 'upEarlyUndone');
  const stillUp = (row: (typeof finished)[number]) =>
    row.outcome !== 'upEarly' ||
    journal.findLast((entry) => isSameMorning(entry, row) && entry.kind.startsWith('upEarly'))?.kind ===
      'upEarly';
  // One that outlasted a leap of the clock does not show that the leap was false.
  const firstRing = finished.find(
    ({ witnessed, date, finishedAt }) => witnessed && phone.localTimeAt(finishedAt).date <= addDays(date, 1),
  );
  async function write(db: Database) {
    if (answers.length > 0) await saveChanges(db, answers);
    if (newest) await saveAlarmEvents(db, journal);
    if (undone.length > 0) await doubtUpEarly(db, undone);
    if (firstRing) await withdrawAfter(db, firstRing);
    if (doubted.length > 0) await doubtConclusions(db, doubted);
    if (finished.length > 0) await saveFinished(db, finished.filter(stillUp));
    if (setUp !== settings.setUp) await saveSettings(db, { setUp });
    await savePhoneState(db, { progress, journalMark });
  }
  return {
    stored: {
      ...answered,
      settings: setUp === settings.setUp ? settings : { ...settings, setUp },
      phoneState: { ...phoneState, progress, journalMark },
    },
    write,
  };
}
