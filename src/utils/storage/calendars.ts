import type { EventTime } from '../planning/eventMarks';
import type { Hold } from '../planning/types';
import { type Database, fromJsonRows } from './database';
import { type CalendarSource, EventTimesSchema, parseStored, type StoredLink } from './schema';

/** What this phone has read. A backup holds none of it, and a restore empties it. */
export const CALENDAR_CACHE_TABLES = [
  'calendar_connections',
  'calendar_links',
  'calendar_events',
  'calendar_marks',
  'calendar_holds',
];

/** All that is kept of an event. The hash is of its id, salted. */
export interface CachedEvent extends EventTime {
  hash: string;
}

/** What one rule's link matched in one calendar, and the keyword that it was looking for. */
export interface FoundLink extends StoredLink {
  keyword: string | null;
  events: CachedEvent[];
}

type LinkId = Pick<StoredLink, 'sourceId' | 'ruleId'>;

const OF_LINK = 'WHERE source_id = ? AND rule_id = ?';

/** Leaves out what has not changed since `old`. */
export async function saveSource(db: Database, source: CalendarSource, old?: CalendarSource) {
  const { id, kind, title, connection, lastSyncAt, lastError } = source;
  if (title !== old?.title) {
    await db.runAsync(
      'INSERT INTO calendar_sources (id, kind, title) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET title = excluded.title',
      [id, kind, title],
    );
  }
  const isSame =
    connection === old?.connection && lastSyncAt === old.lastSyncAt && lastError === old.lastError;
  if (!connection || isSame) return;
  await db.runAsync(
    `INSERT OR REPLACE INTO calendar_connections (source_id, external_id, salt, last_sync_at, last_error)
     VALUES (?, ?, ?, ?, ?)`,
    [id, connection.externalId, connection.salt, lastSyncAt, lastError],
  );
}

/** Its links are left for `deleteLink`. */
export async function deleteSource(db: Database, id: string) {
  await db.runAsync('DELETE FROM calendar_sources WHERE id = ?', [id]);
  await db.runAsync('DELETE FROM calendar_connections WHERE source_id = ?', [id]);
}

/** Only the days of its span are replaced, so that a sync under a wrong date loses none of the right ones. */
export async function saveMarks(db: Database, { sourceId, ruleId, digest, zone, span, days }: StoredLink) {
  await db.runAsync(
    `INSERT OR REPLACE INTO calendar_links (source_id, rule_id, digest, zone, first_day, last_day)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [sourceId, ruleId, digest, zone, ...span],
  );
  await db.runAsync(`DELETE FROM calendar_marks ${OF_LINK} AND day BETWEEN ? AND ?`, [
    sourceId,
    ruleId,
    ...span,
  ]);
  await db.runAsync(
    'INSERT INTO calendar_marks (source_id, rule_id, day, kinds) SELECT ?, ?, key, value FROM json_each(?)',
    [sourceId, ruleId, JSON.stringify(days)],
  );
}

export async function saveLink(db: Database, link: FoundLink) {
  const { sourceId, ruleId, events } = link;
  await db.runAsync(`DELETE FROM calendar_events ${OF_LINK}`, [sourceId, ruleId]);
  await db.runAsync(
    `INSERT OR REPLACE INTO calendar_events (source_id, rule_id, starts_at, hash, ends_at, all_day)
     SELECT ?, ?, * FROM (${fromJsonRows('start', 'hash', 'end', 'allDay')})`,
    [sourceId, ruleId, JSON.stringify(events)],
  );
  await saveMarks(db, link);
}

export async function deleteLink(db: Database, { sourceId, ruleId }: LinkId) {
  for (const table of ['calendar_links', 'calendar_events', 'calendar_marks']) {
    await db.runAsync(`DELETE FROM ${table} ${OF_LINK}`, [sourceId, ruleId]);
  }
}

export async function loadEventTimes(db: Database, { sourceId, ruleId }: LinkId): Promise<EventTime[]> {
  const sql = `SELECT starts_at AS start, ends_at AS "end", all_day AS allDay FROM calendar_events ${OF_LINK}`;
  return parseStored(EventTimesSchema, await db.getAllAsync(sql, [sourceId, ruleId]));
}

/** Makes these the only holds from that date on. */
export async function replaceHolds(db: Database, from: string, holds: Hold[]) {
  await db.runAsync('DELETE FROM calendar_holds WHERE date >= ?', [from]);
  await db.runAsync(
    `INSERT INTO calendar_holds (date, context_id, wake_minutes, against)
     ${fromJsonRows('date', 'contextId', 'wakeMinutes', 'against')}`,
    [JSON.stringify(holds)],
  );
}
