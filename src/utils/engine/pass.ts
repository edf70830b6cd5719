import equal from 'fast-deep-equal';

import type { AlarmErrorCode, JournalEntry } from '../../../plugins/system-alarm/contract';
import { addDays } from '../planning/days';
import { planMornings } from '../planning/planMorning';
import { type FieldErrors, MIN_CONTEXTS } from '../planning/validation';
import type { Database } from '../storage/database';
import { saveAlarmEvents, saveFinished } from '../storage/history';
import { loadStored, type Morning, saveProgress, type Stored } from '../storage/stored';
import { type Command, judge } from './commands';
import { updateNotifications } from './notices';
import type { Device } from './ports';
import { advance, withPlace } from './progress';
import { errorCode, type Reading, readPhone } from './reading';
import { type Snapshot, statusOf } from './snapshot';

const MORNINGS_AHEAD = 28;
const LABEL_WITHOUT_PLACE = 'Wake up';

const markOf = ({ id, at }: JournalEntry) => `${id} ${at}`;

/** The stored state once the journal is copied and past mornings are finished, and the write for it. */
function catchUp(stored: Stored, phone: Reading) {
  const copiedThrough = phone.journal.findIndex((entry) => markOf(entry) === stored.journalMark);
  const journal = phone.journal.slice(copiedThrough + 1);
  const newest = journal.at(-1);
  const journalMark = newest ? markOf(newest) : stored.journalMark;
  const { progress, finished } =
    stored.contexts.length < MIN_CONTEXTS
      ? { progress: null, finished: [] }
      : advance(stored.progress, journal, { ...stored, hour12: phone.hour12 }, phone);

  async function write(db: Database) {
    if (journal.length > 0) await saveAlarmEvents(db, journal);
    if (finished.length > 0) await saveFinished(db, finished);
    await saveProgress(db, progress, journalMark);
  }
  const changed = journal.length > 0 || !equal(progress, stored.progress);
  return { stored: { ...stored, progress, journalMark }, write: changed ? write : null };
}

/**
 * Past mornings are finished before the input is judged, so that an edit can neither rewrite them
 * nor bring one back.
 */
async function commit(db: Database, device: Device, before: Stored, phone: Reading, command?: Command) {
  const caughtUp = catchUp(before, phone);
  const verdict = command && judge(command, caughtUp.stored, phone);
  const writeInput = verdict && 'write' in verdict ? verdict.write : null;
  let { stored } = caughtUp;
  if (caughtUp.write || writeInput) {
    await db.withTransactionAsync(async () => {
      await caughtUp.write?.(db);
      if (!writeInput) return;
      await writeInput(db);
      const edited = catchUp(await loadStored(db), phone);
      await edited.write?.(db);
      stored = edited.stored;
    });
  }
  const newest = phone.journal.at(-1);
  // If this fails, the journal mark keeps the entries from being copied twice.
  if (newest) await device.alarm.acknowledge(newest.id).catch(() => {});
  return { stored, errors: verdict && 'errors' in verdict ? verdict.errors : null };
}

function planAhead(open: Morning, stored: Stored): [Morning, ...Morning[]] {
  const later = planMornings(addDays(open.date, 1), MORNINGS_AHEAD - 1, stored);
  return [open, ...later.map((plan) => withPlace(plan, stored))];
}

async function arm({ alarm }: Device, mornings: [Morning, ...Morning[]]): Promise<AlarmErrorCode | null> {
  const entries = mornings
    .filter((morning) => morning.kind === 'alarm')
    .map(({ date, wakeMinutes, place }) => ({
      date,
      minutes: wakeMinutes,
      label: place?.name ?? LABEL_WITHOUT_PLACE,
    }));
  return alarm.schedule(entries, addDays(mornings[0].date, MORNINGS_AHEAD - 1)).then(() => null, errorCode);
}

const essence = (morning?: Morning) => [
  morning?.date,
  morning?.kind,
  morning?.wakeMinutes,
  morning?.contextId,
];

export interface PassResult {
  snapshot: Snapshot;
  /** Why the command was refused. */
  errors: FieldErrors | null;
}

/** The one path for a tap, a launch, an alarm event and the background task. Any step can be repeated. */
export async function runPass(db: Database, device: Device, command?: Command): Promise<PassResult> {
  const [before, reading] = await Promise.all([loadStored(db), readPhone(device, { withJournal: true })]);
  let phone = reading;
  const { stored, errors } = await commit(db, device, before, phone, command);
  const open = stored.progress?.open;
  let refusal: AlarmErrorCode | null = null;
  let notified = true;
  if (open) {
    const mornings = planAhead(open, stored);
    refusal = await arm(device, mornings);
    phone = await readPhone(device);
    const changed = !equal(essence(before.progress?.open), essence(open));
    await updateNotifications(db, device.notifier, stored, mornings, phone, changed).catch(() => {
      notified = false;
    });
  }
  const { contexts, rules, decisions, settings } = stored;
  const { now, hour12, alarm, hindrances } = phone;
  const snapshot: Snapshot = {
    contexts,
    rules,
    decisions,
    settings,
    now,
    hour12,
    alarm,
    morning: open ? { ...open, status: statusOf(open, alarm) } : null,
    missed: stored.progress?.missed ?? null,
    permission: await device.alarm.permissionStatus().catch(() => 'undetermined' as const),
    alarmError: refusal ?? phone.error,
    hindrances: notified ? hindrances : [...hindrances, 'notificationsFailed'],
  };
  return { snapshot, errors };
}
