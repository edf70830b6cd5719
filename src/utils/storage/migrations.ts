import { type Database, StorageError } from './database';

/** Entry n takes a database from version n to n + 1. A released entry is never edited. */
export const MIGRATIONS = [
  `CREATE TABLE contexts (
     id TEXT PRIMARY KEY,
     name TEXT NOT NULL,
     default_wake INTEGER NOT NULL,
     weekday_wake TEXT NOT NULL,
     colour TEXT NOT NULL,
     created_at TEXT NOT NULL
   );
   CREATE TABLE rules (
     id TEXT PRIMARY KEY,
     position INTEGER NOT NULL,
     type TEXT NOT NULL,
     context_ids TEXT NOT NULL,
     anchor_date TEXT,
     weekdays TEXT,
     start_date TEXT,
     end_date TEXT,
     enabled INTEGER NOT NULL
   );
   CREATE TABLE decisions (
     date TEXT NOT NULL,
     source TEXT NOT NULL,
     context_id TEXT,
     wake_minutes INTEGER,
     PRIMARY KEY (date, source)
   ) WITHOUT ROWID;
   -- Cleared by the next one and not by the clock, which can be wrong. The day before may come twice.
   CREATE TRIGGER clear_old_decisions AFTER INSERT ON decisions BEGIN
     DELETE FROM decisions WHERE date < date(NEW.date, '-1 day');
   END;
   CREATE TABLE app_state (
     id INTEGER PRIMARY KEY CHECK (id = 1),
     notifications_on INTEGER NOT NULL DEFAULT 1,
     onboarding_done INTEGER NOT NULL DEFAULT 0,
     journal_mark TEXT,
     progress TEXT
   );
   INSERT INTO app_state (id) VALUES (1);
   CREATE TABLE sent_notices (
     date TEXT NOT NULL,
     key TEXT NOT NULL,
     PRIMARY KEY (date, key)
   ) WITHOUT ROWID;
   CREATE TRIGGER clear_old_notices AFTER INSERT ON sent_notices BEGIN
     DELETE FROM sent_notices WHERE date < date(NEW.date, '-1 day');
   END;
   CREATE TABLE alarm_events (
     id INTEGER PRIMARY KEY,
     date TEXT NOT NULL,
     kind TEXT NOT NULL,
     at INTEGER NOT NULL
   );
   CREATE INDEX alarm_events_by_date ON alarm_events (date, kind);
   CREATE TABLE history (
     date TEXT PRIMARY KEY,
     wake_minutes INTEGER,
     context_name TEXT,
     context_colour TEXT,
     source TEXT NOT NULL,
     outcome TEXT NOT NULL,
     finished_at INTEGER NOT NULL
   ) WITHOUT ROWID;`,
];

export async function formatVersion(db: Database): Promise<number> {
  const [row] = await db.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
  if (!row) throw new StorageError('unreadable');
  return row.user_version;
}

export async function migrate(db: Database, from: number): Promise<void> {
  if (from > MIGRATIONS.length) throw new StorageError('newerVersion');
  for (const [index, sql] of MIGRATIONS.entries()) {
    if (index < from) continue;
    await db.withTransactionAsync(() => db.execAsync(`${sql}; PRAGMA user_version = ${index + 1}`));
  }
}
