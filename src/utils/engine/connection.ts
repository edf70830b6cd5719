import { blaming, type Database, StorageError, withStorageErrors } from '../storage/database';
import { formatVersion, migrate, MIGRATIONS } from '../storage/migrations';
import { isDamaged } from '../storage/wholeFile';
import { readPhone } from './phoneStatus';
import type { EngineDevice } from './ports';

/** The one connection, opened and migrated when it is first needed. */
export function createConnection(device: EngineDevice) {
  let open: Database | null = null;
  let commits = 0;
  /** A statement has failed since the file was last found sound. */
  let isSuspect = false;

  async function openFile(): Promise<Database> {
    const file = await device.openDatabase().catch(blaming('unreadable'));
    const db = withStorageErrors(file, () => void (isSuspect = true));
    return {
      ...db,
      withTransactionAsync: (work) => db.withTransactionAsync(work).then(() => void commits++),
    };
  }

  /** A write that meets a damaged page fails as one on a full disk does, and a browser's error names neither. */
  async function refuseIfDamaged(db: Database) {
    isSuspect &&= await isDamaged(db).catch(() => false);
    if (isSuspect) throw new StorageError('unreadable');
  }

  async function connect(): Promise<Database> {
    const db = await openFile();
    try {
      const version = await formatVersion(db);
      // SQLite takes a file cut down to nothing for a new one. A list that outlived it tells them apart.
      const phone = version === 0 ? await readPhone(device) : null;
      if (phone?.list ?? phone?.alarm) throw new StorageError('unreadable');
      await migrate(db, version);
      // As safe as the default, without creating and deleting a file for every commit.
      await db.execAsync('PRAGMA journal_mode = TRUNCATE');
      return db;
    } catch (error) {
      await refuseIfDamaged(db).finally(db.closeAsync);
      throw error;
    }
  }

  async function close() {
    const db = open;
    open = null;
    await db?.closeAsync().catch(() => {});
  }

  return {
    get: async () => (open ??= await connect()),
    refuseIfDamaged,
    close,
    commits: () => commits,

    /**
     * One transaction on the file as it is, unmigrated. A damaged file makes way for an empty one, which
     * stays empty until the commit. So dying half-way leaves what still counts as damage, and the alarm stays.
     */
    async rewrite(work: (db: Database) => Promise<void>) {
      await close();
      try {
        let db = (open = await openFile());
        if (await isDamaged(db)) {
          await close();
          await device.deleteDatabase().catch(blaming('unwritable'));
          db = open = await openFile();
        }
        if ((await formatVersion(db)) > MIGRATIONS.length) throw new StorageError('newerVersion');
        await db.withTransactionAsync(() => work(db));
      } finally {
        await close();
      }
    },
  };
}
