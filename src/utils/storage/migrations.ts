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

  `DROP TRIGGER clear_old_decisions;
   ALTER TABLE rules RENAME TO old_rules;
   ALTER TABLE decisions RENAME TO old_decisions;
   ALTER TABLE history RENAME TO old_history;
   CREATE TABLE rules (
     id TEXT PRIMARY KEY,
     position INTEGER NOT NULL,
     fields TEXT NOT NULL
   );
   CREATE TABLE decisions (
     date TEXT NOT NULL,
     turn INTEGER NOT NULL,
     source TEXT NOT NULL,
     context_id TEXT,
     wake_minutes INTEGER,
     swap TEXT,
     PRIMARY KEY (date, turn, source)
   ) WITHOUT ROWID;
   CREATE TABLE history (
     date TEXT NOT NULL,
     turn INTEGER NOT NULL,
     wake_minutes INTEGER,
     context_name TEXT,
     context_colour TEXT,
     source TEXT,
     outcome TEXT NOT NULL,
     snoozes INTEGER NOT NULL,
     witnessed INTEGER NOT NULL,
     seen_at INTEGER NOT NULL,
     finished_at INTEGER NOT NULL,
     PRIMARY KEY (date, turn)
   ) WITHOUT ROWID;
   CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;
   CREATE TABLE phone_state (name TEXT PRIMARY KEY, value TEXT NOT NULL) WITHOUT ROWID;

   -- A patch leaves out the fields that are null.
   INSERT INTO rules SELECT id, position, json_patch('{}', json_object(
     'type', type, 'enabled', json(iif(enabled, 'true', 'false')), 'contextIds', json(context_ids),
     'anchorDate', anchor_date, 'weekdays', json(weekdays), 'startDate', start_date, 'endDate', end_date))
   FROM old_rules;
   INSERT INTO decisions SELECT date, 0, source, context_id, wake_minutes, NULL FROM old_decisions;
   INSERT INTO history SELECT date, 0, wake_minutes, context_name, context_colour,
     iif(outcome = 'notArmed' AND wake_minutes IS NULL, NULL, source), outcome,
     (SELECT count(*) FROM alarm_events e WHERE e.date = old_history.date AND kind = 'snoozed'),
     outcome = 'rang' OR EXISTS (SELECT 1 FROM alarm_events e WHERE e.date = old_history.date AND kind = 'rang'),
     iif(date >= (SELECT progress ->> '$.open.date' FROM app_state), 0, finished_at - 86400000), finished_at
   FROM old_history;
   INSERT INTO settings SELECT 'notificationsOn', 'false' FROM app_state WHERE NOT notifications_on;
   INSERT INTO settings SELECT 'earlyUser', 'true' WHERE EXISTS (SELECT 1 FROM contexts);
   INSERT INTO settings SELECT 'setUp', json_object('date', min(date), 'at', (unixepoch(min(date)) - 86400) * 1000)
   FROM (SELECT date FROM old_history UNION ALL SELECT progress ->> '$.open.date' FROM app_state)
   HAVING min(date) IS NOT NULL;
   INSERT INTO phone_state SELECT 'onboardingDone', 'true' FROM app_state WHERE onboarding_done;
   INSERT INTO phone_state SELECT 'journalMark', json_quote(journal_mark) FROM app_state WHERE journal_mark NOT NULL;
   INSERT INTO phone_state SELECT 'progress', json_object(
     'open', json_set(json_remove(progress -> '$.open', '$.place'), '$.turn', 0,
       '$.kept', json(iif(progress ->> '$.open.reason' LIKE 'Alarm kept%', 'true', 'false')),
       '$.context', progress -> '$.open.place', '$.shownMinutes', progress ->> '$.open.wakeMinutes',
       '$.closingMinutes', coalesce(progress ->> '$.open.wakeMinutes', 720)),
     'seen', json_object('at', coalesce(progress ->> '$.previous.at', 0),
       'offsetMinutes', coalesce(progress ->> '$.previous.offsetMinutes', 0)),
     'openDates', json_array(progress ->> '$.open.date'),
     'snoozes', (SELECT count(*) FROM alarm_events WHERE date = progress ->> '$.open.date' AND kind = 'snoozed'))
   FROM app_state WHERE progress NOT NULL;
   DROP TABLE old_rules;
   DROP TABLE old_decisions;
   DROP TABLE old_history;
   DROP TABLE app_state;
   DROP TABLE sent_notices;
   DROP INDEX alarm_events_by_date;`,

  `-- The user's: which calendars are chosen.
   CREATE TABLE calendar_sources (id TEXT PRIMARY KEY, kind TEXT NOT NULL, title TEXT NOT NULL);

   -- The rest are this phone's own: where it finds each calendar, and what it has read there.
   CREATE TABLE calendar_connections (
     source_id TEXT PRIMARY KEY,
     external_id TEXT NOT NULL,
     salt TEXT NOT NULL,
     last_sync_at INTEGER,
     last_error TEXT
   ) WITHOUT ROWID;
   CREATE TABLE calendar_links (
     source_id TEXT NOT NULL,
     rule_id TEXT NOT NULL,
     digest TEXT NOT NULL,
     zone TEXT NOT NULL,
     first_day INTEGER NOT NULL,
     last_day INTEGER NOT NULL,
     PRIMARY KEY (source_id, rule_id)
   ) WITHOUT ROWID;
   CREATE TABLE calendar_events (
     source_id TEXT NOT NULL,
     rule_id TEXT NOT NULL,
     starts_at INTEGER NOT NULL,
     hash TEXT NOT NULL,
     ends_at INTEGER NOT NULL,
     all_day INTEGER NOT NULL,
     PRIMARY KEY (source_id, rule_id, starts_at, hash)
   ) WITHOUT ROWID;
   CREATE TABLE calendar_marks (
     source_id TEXT NOT NULL,
     rule_id TEXT NOT NULL,
     day INTEGER NOT NULL,
     kinds INTEGER NOT NULL,
     PRIMARY KEY (source_id, rule_id, day)
   ) WITHOUT ROWID;
   CREATE TABLE calendar_holds (
     date TEXT PRIMARY KEY,
     context_id TEXT,
     wake_minutes INTEGER NOT NULL,
     against TEXT NOT NULL
   ) WITHOUT ROWID;`,

  `-- A morning's stack of answer, override and skip becomes one row. Its top is what Undo takes back.
   ALTER TABLE decisions RENAME TO old_decisions;
   CREATE TABLE decisions (
     date TEXT NOT NULL,
     turn INTEGER NOT NULL,
     source TEXT NOT NULL,
     context_id TEXT,
     wake_minutes INTEGER,
     is_off INTEGER NOT NULL,
     swap TEXT,
     undo TEXT,
     PRIMARY KEY (date, turn)
   ) WITHOUT ROWID;
   WITH stacks AS (
     SELECT m.date, m.turn, s.date NOT NULL AS is_skipped, o.date NOT NULL AS is_overridden, o.swap,
       p.date NOT NULL AS is_answered, p.context_id AS answer_id, p.wake_minutes AS answer_minutes,
       p.date NOT NULL AND coalesce(p.context_id, p.wake_minutes) IS NULL AS is_answered_off,
       coalesce(o.context_id, p.context_id) AS context_id,
       iif(o.date NOT NULL, o.wake_minutes, p.wake_minutes) AS wake_minutes,
       coalesce(o.swap ->> '$.replaced.contextId', p.context_id) AS context_id_before
     FROM (SELECT DISTINCT date, turn FROM old_decisions) m
       LEFT JOIN old_decisions p ON (p.date, p.turn, p.source) = (m.date, m.turn, 'prompt')
       LEFT JOIN old_decisions o ON (o.date, o.turn, o.source) = (m.date, m.turn, 'override')
       LEFT JOIN old_decisions s ON (s.date, s.turn, s.source) = (m.date, m.turn, 'skip'))
   INSERT INTO decisions SELECT date, turn, iif(is_answered AND NOT is_overridden, 'prompt', 'override'),
     context_id, wake_minutes, is_skipped OR (is_answered_off AND NOT is_overridden),
     iif(swap IS NULL, NULL, json_object('date', swap ->> '$.date', 'contextIdBefore', context_id_before)),
     json_object('otherDate', iif(is_skipped, NULL, swap ->> '$.date'), 'before', CASE
       WHEN is_skipped THEN json_object('isOff', json('false'))
       WHEN swap NOT NULL THEN json_object('contextId', context_id_before, 'swap', NULL)
       WHEN is_overridden THEN json_object('source', iif(is_answered, 'prompt', 'override'), 'contextId', answer_id,
         'wakeMinutes', answer_minutes, 'isOff', json(iif(is_answered_off, 'true', 'false')))
       ELSE json_object('contextId', NULL, 'wakeMinutes', NULL, 'isOff', json('false')) END)
   FROM stacks;
   DROP TABLE old_decisions;
   UPDATE phone_state SET value = json_remove(value, '$.open.reason') WHERE name = 'progress' AND json_valid(value);`,

  `-- A connection gains what finds its calendar again, and a link what its reads have covered.
   ALTER TABLE calendar_connections RENAME TO old_connections;
   ALTER TABLE calendar_links RENAME TO old_links;
   CREATE TABLE calendar_connections (
     source_id TEXT PRIMARY KEY,
     external_id TEXT NOT NULL,
     title TEXT NOT NULL,
     account TEXT,
     has_namesake INTEGER NOT NULL,
     salt TEXT NOT NULL,
     last_sync_at INTEGER,
     last_error TEXT,
     events_ahead INTEGER NOT NULL,
     empty_since INTEGER
   ) WITHOUT ROWID;
   CREATE TABLE calendar_links (
     source_id TEXT NOT NULL,
     rule_id TEXT NOT NULL,
     keyword TEXT,
     digest TEXT NOT NULL,
     zone TEXT NOT NULL,
     first_day INTEGER NOT NULL,
     last_day INTEGER NOT NULL,
     covered TEXT NOT NULL,
     PRIMARY KEY (source_id, rule_id)
   ) WITHOUT ROWID;
   INSERT INTO calendar_connections SELECT source_id, external_id, title, NULL, 0, salt, last_sync_at, last_error,
     (SELECT count(DISTINCT starts_at || hash) FROM calendar_events WHERE source_id = id AND ends_at > last_sync_at), NULL
   FROM old_connections JOIN calendar_sources ON id = source_id;
   INSERT INTO calendar_links SELECT source_id, rule_id, (SELECT fields ->> '$.keyword' FROM rules WHERE id = rule_id),
     digest, zone, first_day, last_day, json_array(json_array(first_day, last_day))
   FROM old_links;
   DROP TABLE old_connections;
   DROP TABLE old_links;
   -- This table goes into backups, so a title with an email address stays only with the connection.
   UPDATE calendar_sources SET title = '' WHERE title GLOB '*[^ ]@[^ ]*.[^ ]*';`,

  `-- A later pattern used to end the repeating rules on its eve. They now name it instead, and so can go on.
   -- Only a pattern's rules have an id that is a UUID and a number. The limit is for a backup with too many rules.
   WITH later AS MATERIALIZED (
     SELECT id, fields ->> '$.startDate' AS start, fields ->> '$.enabled' AS is_on FROM rules
     WHERE id GLOB '????????-????-????-????-????????????-[0-9]' AND fields ->> '$.type' NOT IN ('dateRange', 'calendar')
     LIMIT 200)
   UPDATE rules SET fields = json_set(json_remove(fields, '$.endDate'), '$.replacedBy',
     (SELECT json_group_array(later.id) FROM later WHERE start > fields ->> '$.endDate'))
   WHERE fields ->> '$.type' NOT IN ('dateRange', 'calendar')
     AND date(fields ->> '$.endDate', '+1 day') IN (SELECT start FROM later WHERE is_on);`,

  `-- History no longer notes when the clock was read, and the count of snoozes names its morning.
   ALTER TABLE history DROP COLUMN seen_at;
   UPDATE phone_state SET value = json_set(json_remove(value, '$.ringingOn', '$.snoozes'), '$.snoozed',
     json(iif(value ->> '$.snoozes' > 0, json_object('date', coalesce(value ->> '$.ringingOn', value ->> '$.open.date'),
       'turn', value ->> '$.open.turn', 'count', value ->> '$.snoozes'), NULL)))
   WHERE name = 'progress' AND json_valid(value);`,

  `-- Kinds of day, a sound for each place, and the alarm's time in the log.
   CREATE TABLE day_kinds (id TEXT PRIMARY KEY, name TEXT NOT NULL, sort TEXT NOT NULL, wakes TEXT NOT NULL);
   ALTER TABLE decisions ADD COLUMN day_kind_id TEXT;
   ALTER TABLE history ADD COLUMN day_kind_name TEXT;
   ALTER TABLE calendar_holds ADD COLUMN over_change INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE contexts ADD COLUMN sound TEXT;
   ALTER TABLE contexts ADD COLUMN vibrates_first INTEGER NOT NULL DEFAULT 0;
   ALTER TABLE alarm_events ADD COLUMN minutes INTEGER;`,

  `-- The first start of each date in a watched calendar.
   CREATE TABLE calendar_starts (
     source_id TEXT NOT NULL,
     day INTEGER NOT NULL,
     minutes INTEGER NOT NULL,
     PRIMARY KEY (source_id, day)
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
