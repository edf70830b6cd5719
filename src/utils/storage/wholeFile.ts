// Work on a database as a whole, for backups.
import { blaming, type Database } from './database';
import { MIGRATIONS } from './migrations';

/** What a backup holds. Every other table is this phone's own, and never leaves it. */
export const USER_TABLES = [
  'contexts',
  'day_kinds',
  'rules',
  'decisions',
  'settings',
  'history',
  'calendar_sources',
] as const;

/** Each table's rows, as a JSON array of arrays. */
export type UserRows = Record<(typeof USER_TABLES)[number], string>;

/** SQLite's words for a failure that says nothing of the file. */
const PASSING_TROUBLE = /disk I\/O|disk is full|locked|unable to open|out of memory/i;

const namesFrom = async (db: Database, sql: string) =>
  (await db.getAllAsync<{ name: string }>(sql, [])).map(({ name }) => name);

const columnsOf = (db: Database, table: string) =>
  namesFrom(db, `SELECT name FROM pragma_table_info('${table}') ORDER BY cid`);

export const tablesOf = (db: Database) =>
  namesFrom(db, `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%'`);

export const isDamaged = (db: Database) =>
  db.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)', []).then(
    ([row]) => row?.integrity_check !== 'ok',
    (error: Error) =>
      PASSING_TROUBLE.test(String(error.cause ?? error)) ? blaming('unreadable')(error) : true,
  );

// A backup holds no conclusion about a morning that is still ahead, since after a restore nothing would replace it.
// One that has a ring after it is the real past, and it is the clock that is behind.
const DELETE_ROWS_AHEAD = `
  DELETE FROM history WHERE date > coalesce((SELECT max(date) FROM history WHERE witnessed), '')
    AND (date, turn) >= (SELECT value ->> '$.open.date', value ->> '$.open.turn' FROM phone_state WHERE name = 'progress')`;

/** For a copy. The deleted rows stay in its free pages until it is vacuumed. */
export async function keepOnlyUserRows(copy: Database) {
  const others = (await tablesOf(copy)).filter((table) => !USER_TABLES.some((each) => each === table));
  await copy.execAsync([DELETE_ROWS_AHEAD, ...others.map((table) => `DELETE FROM ${table}`)].join(';'));
}

export async function readUserRows(db: Database): Promise<UserRows> {
  const selects: string[] = [];
  for (const table of USER_TABLES) {
    const columns = (await columnsOf(db, table)).join();
    selects.push(`(SELECT json_group_array(json_array(${columns})) FROM ${table}) AS ${table}`);
  }
  const [rows] = await db.getAllAsync<UserRows>(`SELECT ${selects.join()}`, []);
  return rows as UserRows;
}

/** Makes it a database of the current format with these rows and no others, whatever it held. Needs a transaction. */
export async function rebuild(db: Database, rows: UserRows) {
  const drops = (await tablesOf(db)).map((table) => `DROP TABLE "${table.replaceAll('"', '""')}"`);
  // What is dropped would otherwise stay in the file's free pages, and so in an iPhone's device backup.
  await db.execAsync('PRAGMA secure_delete = ON');
  await db.execAsync([...drops, ...MIGRATIONS, `PRAGMA user_version = ${MIGRATIONS.length}`].join(';'));
  for (const table of USER_TABLES) {
    const values = (await columnsOf(db, table)).map((_, index) => `value ->> ${index}`).join();
    await db.runAsync(`INSERT INTO ${table} SELECT ${values} FROM json_each(?)`, [rows[table]]);
  }
}
