import type { Hindrance } from '../../../plugins/system-alarm/contract';
import type { FieldErrors } from '../planning/validation';
import { type Database, StorageError } from '../storage/database';
import { loadHistoryPage } from '../storage/history';
import { formatVersion, migrate } from '../storage/migrations';
import type { Command } from './commands';
import { runPass } from './pass';
import type { Device } from './ports';
import { errorCode, readPhone } from './reading';
import type { Failure, Snapshot } from './snapshot';

export { HISTORY_PAGE_SIZE, type HistoryRow } from '../storage/history';

export type Result = { ok: true; snapshot: Snapshot } | { ok: false; errors: FieldErrors };

export interface Audience {
  published(snapshot: Snapshot): void;
  failed(failure: Failure): void;
}

const NOT_SAVED: Result = {
  ok: false,
  errors: { form: 'That could not be saved. Check that the phone has free space, then try again.' },
};
const NOT_DELETED: Result = { ok: false, errors: { form: 'Not everything could be deleted. Try again.' } };

/** The only writer: one connection, one queue, one pass at a time. */
export function createEngine(device: Device, audience: Audience) {
  let connection: Database | null = null;
  let queue: Promise<unknown> = Promise.resolve();
  let waitingRefresh: Promise<Snapshot | null> | null = null;

  function enqueue<T>(job: () => Promise<T>): Promise<T> {
    const done = queue.then(job);
    queue = done.catch(() => {});
    return done;
  }

  async function database(): Promise<Database> {
    if (connection) return connection;
    const db = await device.openDatabase();
    try {
      const version = await formatVersion(db);
      // SQLite takes a file cut down to nothing for a new one. An alarm that outlived it tells them apart.
      if (version === 0 && (await readPhone(device)).alarm) throw new StorageError('unreadable');
      await migrate(db, version);
      // As safe as the default, without creating and deleting a file for every commit.
      await db.execAsync('PRAGMA journal_mode = TRUNCATE');
    } catch (error) {
      await db.closeAsync();
      throw error;
    }
    return (connection = db);
  }

  async function disconnect() {
    const db = connection;
    connection = null;
    await db?.closeAsync().catch(() => {});
  }

  async function pass(command?: Command) {
    const result = await runPass(await database(), device, command);
    audience.published(result.snapshot);
    return result;
  }

  async function passOrFail(): Promise<Snapshot | null> {
    try {
      return (await pass()).snapshot;
    } catch (error) {
      await disconnect();
      const { now, hour12, alarm } = await readPhone(device);
      audience.failed({
        now,
        hour12,
        alarm,
        problem: error instanceof StorageError ? error.problem : 'unreadable',
      });
      return null;
    }
  }

  /** Refreshes that pile up behind a running pass share one. Null when the database failed. */
  const refresh = () =>
    (waitingRefresh ??= enqueue(() => {
      waitingRefresh = null;
      return passOrFail();
    }));

  /** Goes to the phone at once, outside the queue. The pass afterwards shows what really happened. */
  const tellPhone = (call: Promise<unknown>) => call.then(refresh, refresh);

  device.alarm.addListener('change', refresh);

  return {
    refresh,
    stop: () => tellPhone(device.alarm.stop()),
    snooze: () => tellPhone(device.alarm.snooze()),
    requestAlarmPermission: () => tellPhone(device.alarm.requestPermission()),
    requestNotificationPermission: () => tellPhone(device.notifier.requestPermission()),
    openSettings: (topic: 'alarms' | Hindrance) => tellPhone(device.alarm.openSettings(topic)),

    submit: (command: Command) =>
      enqueue(async (): Promise<Result> => {
        const { snapshot, errors } = await pass(command);
        return errors ? { ok: false, errors } : { ok: true, snapshot };
      }).catch(() => NOT_SAVED),

    history: (before: string) => enqueue(async () => loadHistoryPage(await database(), before)),

    /** The alarm goes first: dying half-way then leaves data that arms it again, not an alarm with no owner. */
    deleteAllData: () =>
      enqueue(async (): Promise<Result> => {
        try {
          await device.alarm.cancel().catch((error: unknown) => {
            if (errorCode(error) !== 'ERR_ALARM_UNAVAILABLE') throw error;
          });
          await device.notifier.clear();
          await disconnect();
          await device.deleteDatabase();
          return { ok: true, snapshot: (await pass()).snapshot };
        } catch {
          await passOrFail();
          return NOT_DELETED;
        }
      }),
  };
}

export type Engine = ReturnType<typeof createEngine>;
