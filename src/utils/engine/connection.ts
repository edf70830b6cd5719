import { blaming, type Database, StorageError, withStorageErrors } from '../storage/database';
import { formatVersion, migrate } from '../storage/migrations';
import { readPhone } from './phoneStatus';
import type { EngineDevice } from './ports';

/** The one connection, opened and migrated when it is first needed. */
export function createConnection(device: EngineDevice) {
  let open: Database | null = null;

  async function connect(): Promise<Database> {
    const db = withStorageErrors(await device.openDatabase().catch(blaming('unreadable')));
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
      await db.closeAsync();
      throw error;
    }
  }

  return {
    get: async () => (open ??= await connect()),
    async close() {
      const db = open;
      open = null;
      await db?.closeAsync().catch(() => {});
    },
  };
}
