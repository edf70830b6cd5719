// A database file from outside is checked and migrated as a copy in memory, before anything is taken from it.
import { BackupError, failingAs } from './backupError';
import { checkValues, type Contents } from './checkValues';
import type { Database, OpenInMemory } from './database';
import { formatVersion, migrate, MIGRATIONS } from './migrations';
import { isDamaged, keepOnlyUserRows, tablesOf } from './wholeFile';

const SQLITE_MAGIC = 'SQLite format 3\0';
const HEADER_BYTES = 100;
const PAGE_SIZE_AT = 16;
const JOURNAL_MODE_AT = 18;
const PAGE_COUNT_AT = 28;

export const textOf = (bytes: Uint8Array) => String.fromCharCode(...bytes);
export const bytesOf = (ascii: string) => Uint8Array.from(ascii, (character) => character.charCodeAt(0));

/** The file's header, without what changes while the rows do not. */
export const afterHeader = (file: Uint8Array) => file.subarray(HEADER_BYTES);

/** A copy of exactly the pages that the header counts, which SQLite can open in memory. */
function pagesOf(file: Uint8Array): Uint8Array {
  if (!SQLITE_MAGIC.startsWith(textOf(file.subarray(0, SQLITE_MAGIC.length))))
    throw new BackupError('foreign');
  if (file.length < HEADER_BYTES) throw new BackupError('cutShort');
  const header = new DataView(file.buffer, file.byteOffset, HEADER_BYTES);
  const pageSize = header.getUint16(PAGE_SIZE_AT);
  // The largest page size does not fit its field, and is written as 1.
  const length = (pageSize === 1 ? 65_536 : pageSize) * header.getUint32(PAGE_COUNT_AT);
  if (length < HEADER_BYTES) throw new BackupError('damaged');
  if (file.length < length) throw new BackupError('cutShort');
  // A database in memory cannot be in WAL mode, which another program may have left the file in.
  return new Uint8Array(file.subarray(0, length)).fill(1, JOURNAL_MODE_AT, JOURNAL_MODE_AT + 2);
}

async function using<Result>(opening: Promise<Database>, work: (db: Database) => Promise<Result>) {
  const db = await opening;
  try {
    return await work(db);
  } finally {
    await db.closeAsync();
  }
}

async function schemaOf(db: Database) {
  const rows = await db.getAllAsync('SELECT type, name, sql FROM sqlite_schema ORDER BY name', []);
  return JSON.stringify(rows);
}

/** Only a schema that this app wrote is let run: a trigger or a view is a program. */
async function checkedVersion(copy: Database, open: OpenInMemory): Promise<number> {
  const version = await formatVersion(copy).catch(failingAs('damaged'));
  const tables = await tablesOf(copy).catch(failingAs('damaged'));
  const isOurs = version > 0 && tables.includes('contexts') && tables.includes('decisions');
  if (!isOurs) throw new BackupError('foreign');
  if (version > MIGRATIONS.length) throw new BackupError('newer');
  const expected = await using(open(), async (blank) => {
    await blank.execAsync(MIGRATIONS.slice(0, version).join(';'));
    return schemaOf(blank);
  });
  if ((await schemaOf(copy)) !== expected) throw new BackupError('unexpectedTables');
  return version;
}

/** When the app that wrote the file last noted the time, in milliseconds of its local time. */
async function lastUse(copy: Database) {
  const [row] = await copy.getAllAsync<{ at: unknown }>(
    `SELECT nullif(value ->> '$.seen.at', 0) + 60000 * (value ->> '$.seen.offsetMinutes') AS at
     FROM phone_state WHERE name = 'progress'`,
    [],
  );
  return typeof row?.at === 'number' ? row.at : null;
}

export interface CheckedFile {
  /** In the current format, with only the user's rows. */
  copy: Database;
  contents: Contents;
  lastUsedAt: number | null;
}

/** Rejects with a `BackupError` that names what is wrong with the file. */
export async function withCheckedFile<Result>(
  file: Uint8Array,
  open: OpenInMemory,
  work: (checked: CheckedFile) => Promise<Result>,
): Promise<Result> {
  return using(open(pagesOf(file)).catch(failingAs('damaged')), async (copy) => {
    const version = await checkedVersion(copy, open);
    if (await isDamaged(copy).catch(() => true)) throw new BackupError('damaged');
    const prepare = async () => {
      await migrate(copy, version);
      const lastUsedAt = await lastUse(copy);
      await keepOnlyUserRows(copy);
      return { copy, lastUsedAt, contents: await checkValues(copy) };
    };
    return work(await prepare().catch(failingAs('unexpectedValues')));
  });
}
