import pLimit from 'p-limit';

import type {
  AlarmErrorCode,
  Hindrance,
  LabelledStyle,
  LocalTime,
  SoundName,
} from '../../../plugins/system-alarm';
import { type FieldErrors, fieldErrors } from '../format/faults';
import type { Fault } from '../planning/faults';
import { loadMatchedEvents } from '../storage/calendars';
import { StorageError } from '../storage/database';
import type { PhoneState } from '../storage/schema';
import { savePhoneState } from '../storage/stored';
import { readAlarmLog } from './alarmLog';
import type { Command } from './commands';
import { createConnection } from './connection';
import { createHistoryReader, type Read } from './historyReader';
import { createPass } from './pass';
import { errorCode, readPhone } from './phoneStatus';
import type { EngineDevice } from './ports';
import { type Restoring, restoreInto } from './restore';
import { type Failure, phoneReport, type Snapshot } from './snapshot';

export type { Restoring };

export type Result = { ok: true; snapshot: Snapshot } | { ok: false; errors: FieldErrors };

/** The database file as it is between two passes. */
export interface LiveCopy {
  file: Uint8Array;
  now: LocalTime;
}

/** Keeps what a restore is about to replace, and gives the way to discard that again. */
type Keep = (live: LiveCopy) => Promise<() => Promise<void>>;

/** Is told how each pass ended. */
export interface PassListener {
  published(snapshot: Snapshot): void;
  failed(failure: Failure): void;
}

const refusal = (form: Fault): Result => ({ ok: false, errors: fieldErrors({ form }) });

/** The only writer: one connection, one queue, one pass at a time. */
export function createEngine(device: EngineDevice, listener: PassListener) {
  const connection = createConnection(device);
  let hasAskedForAlarms = false;
  const runPass = createPass(device, () => hasAskedForAlarms);
  const enqueue = pLimit(1);
  let waitingRefresh: Promise<Snapshot | null> | null = null;
  let latest: Snapshot | null = null;
  /** From the deletion of the data until a pass succeeds. */
  let isDeleted = false;

  /** A damaged file takes no command. While its places and rules can be read, it still plans and arms. */
  async function pass(command?: Command) {
    const db = await connection.get();
    if (command) await connection.refuseIfDamaged(db);
    const result = await runPass(db, command).finally(() => connection.refuseIfDamaged(db));
    isDeleted = false;
    listener.published((latest = result.snapshot));
    return result;
  }

  async function passOrFail(): Promise<Snapshot | null> {
    try {
      return (await pass()).snapshot;
    } catch (error) {
      await connection.close();
      const problem = error instanceof StorageError ? (isDeleted ? 'deleted' : error.problem) : 'unexpected';
      if (problem === 'unexpected') console.error(error);
      listener.failed({ ...phoneReport(await readPhone(device)), problem });
      return null;
    }
  }

  const copy = async (): Promise<LiveCopy> => ({
    file: await (await connection.get()).serializeAsync(),
    now: device.clock.now(),
  });

  /** Refreshes that pile up behind a running pass share one. Null when it failed. */
  const refresh = () =>
    (waitingRefresh ??= enqueue(() => {
      waitingRefresh = null;
      return passOrFail();
    }));

  /** For tables that no pass reads, so a failure may be the first word of damage. */
  const read: Read = (query) =>
    enqueue(async () => query(await connection.get())).catch((error: unknown) => {
      void refresh();
      throw error;
    });

  /** Goes to the phone at once, outside the queue. The pass afterwards shows what really happened. */
  const tellPhone = (call: Promise<unknown>) => call.then(refresh, refresh);

  /** The same, and gives the reason if it was refused. */
  async function askPhone(call: Promise<unknown>): Promise<AlarmErrorCode | null> {
    const refused = await call.then(() => null, errorCode);
    await refresh();
    return refused;
  }

  device.alarm.addListener('change', refresh);

  return {
    refresh,
    stop: () => tellPhone(device.alarm.stop()),
    snooze: () => askPhone(device.alarm.snooze()),
    startTestRing: (style: LabelledStyle) => askPhone(device.alarm.startTestRing(style)),
    endTestRing: () => tellPhone(device.alarm.endTestRing()),
    /** A sound that cannot be previewed is only not heard. */
    previewSound: (sound: SoundName | null) => device.alarm.previewSound(sound).catch(() => {}),
    finishEarly: (date: string) => tellPhone(device.alarm.finishEarly(date)),
    undoFinishEarly: (date: string) => tellPhone(device.alarm.undoFinishEarly(date)),
    requestAlarmPermission: () =>
      tellPhone(device.alarm.requestPermission().finally(() => (hasAskedForAlarms = true))),
    openSettings: (topic: 'alarms' | Hindrance) => tellPhone(device.alarm.openSettings(topic)),

    submit: (command: Command) =>
      enqueue(async (): Promise<Result> => {
        const { snapshot, errors } = await pass(command);
        return errors ? { ok: false, errors: fieldErrors(errors, snapshot.hour12) } : { ok: true, snapshot };
      }).catch((error: unknown) => {
        if (!(error instanceof StorageError)) return (console.error(error), refusal('bug'));
        void refresh();
        return refusal(error.problem === 'unreadable' ? 'dataUnreadable' : 'notSaved');
      }),

    /** Saves something that no plan depends on, without a pass. */
    remember: (change: Partial<Pick<PhoneState, 'announced' | 'earlyNotices'>>) =>
      enqueue(async () => savePhoneState(await connection.get(), change)),

    history: createHistoryReader(read, () => latest),

    alarmLog: () => read((db) => readAlarmLog(db, latest?.now ?? device.clock.now(), device.clock)),

    /** Which of a calendar's events each keyword has matched. */
    matchedEvents: (sourceId: string) => read((db) => loadMatchedEvents(db, sourceId)),

    /** Rises whenever the records may have changed. Asking costs nothing. */
    revision: connection.commits,

    /** Whatever else a backup needs is done on this copy, outside the queue. */
    copy: () => enqueue(copy),

    /** Replaces the user's records, all or none. No command comes between `keep`, that, and the next pass. */
    restore: (backup: Restoring, keep?: Keep) =>
      enqueue(async (): Promise<Result> => {
        const discard =
          keep &&
          (await copy()
            .then(keep)
            .catch(() => null));
        if (discard === null) return refusal('replacedNotKept');
        const phone = await readPhone(device, { withJournal: true });
        const failure = await connection
          .rewrite((db) => restoreInto(db, backup, phone))
          .then(
            () => null,
            (error: unknown): Fault =>
              error instanceof StorageError ? 'notRestored' : (console.error(error), 'bug'),
          );
        if (failure) await discard?.();
        const snapshot = await passOrFail();
        if (snapshot && !failure) return { ok: true, snapshot };
        return refusal(failure ?? 'restoredButUnplanned');
      }),

    /** The alarm goes first: dying half-way then leaves data that arms it again, not an alarm with no owner. */
    deleteAllData: () =>
      enqueue(async (): Promise<Result> => {
        try {
          await device.alarm.cancel().catch((error: unknown) => {
            if (errorCode(error) !== 'ERR_ALARM_UNAVAILABLE') throw error;
          });
          await connection.close();
          await device.deleteDatabase();
          isDeleted = true;
        } catch {
          await passOrFail();
          return refusal('notDeleted');
        }
        const snapshot = await passOrFail();
        return snapshot ? { ok: true, snapshot } : refusal('deletedButStopped');
      }),
  };
}

export type Engine = ReturnType<typeof createEngine>;
