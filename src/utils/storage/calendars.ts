import equal from 'fast-deep-equal';

import type { FirstStarts } from '../planning/earlyEvents';
import type { EventTime } from '../planning/eventMarks';
import type { Span } from '../planning/ruleTypes/ruleType';
import type { ProtectedAlarm } from '../planning/types';
import { DAY } from '../planning/units';
import { type Database, fromJsonRows } from './database';
import {
  type CalendarSource,
  EventTimesSchema,
  MatchedEventsSchema,
  parseStored,
  type StoredLink,
} from './schema';

/** What this phone has read. A backup holds none of it, and a restore empties it. */
export const CALENDAR_CACHE_TABLES = [
  'calendar_connections',
  'calendar_links',
  'calendar_events',
  'calendar_marks',
  'calendar_holds',
  'calendar_starts',
];

/** All that is kept of an event. The hash is of its id, salted. */
export interface CachedEvent extends EventTime {
  hash: string;
}

/** What one rule's link matched in one calendar. */
export interface FoundLink extends StoredLink {
  events: CachedEvent[];
}

type LinkId = Pick<StoredLink, 'sourceId' | 'ruleId'>;

const OF_LINK = 'WHERE source_id = ? AND rule_id = ?';

/** The link's events that can mark a day of its span in some zone. */
const eventsInSpan = ({ sourceId, ruleId, span: [first, last] }: StoredLink) => ({
  from: `FROM calendar_events ${OF_LINK} AND ends_at >= ? AND starts_at < ?`,
  params: [sourceId, ruleId, (first - 1) * DAY, (last + 2) * DAY],
});

const EMAIL_ADDRESS = /\S@\S*\.\S/;

/** Leaves out what has not changed since `old`. Backups get no title that holds an email address. */
export async function saveSource(db: Database, source: CalendarSource, old?: CalendarSource) {
  const { id, kind, title, connection, lastSyncAt, lastError } = source;
  if (!connection || equal(source, old)) return;
  if (title !== old?.title) {
    await db.runAsync(
      'INSERT INTO calendar_sources (id, kind, title) VALUES (?, ?, ?) ON CONFLICT DO UPDATE SET title = excluded.title',
      [id, kind, EMAIL_ADDRESS.test(title) ? '' : title],
    );
  }
  const { externalId, account, hasNamesake, salt, eventsAhead, emptySince } = connection;
  await db.runAsync(
    `INSERT OR REPLACE INTO calendar_connections (source_id, external_id, title, account, has_namesake, salt,
       last_sync_at, last_error, events_ahead, empty_since)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      id,
      externalId,
      title,
      account,
      Number(hasNamesake),
      salt,
      lastSyncAt,
      lastError,
      eventsAhead,
      emptySince,
    ],
  );
}

/** Its links are left for `deleteLink`. */
export async function deleteSource(db: Database, id: string) {
  await db.runAsync('DELETE FROM calendar_sources WHERE id = ?', [id]);
  await db.runAsync('DELETE FROM calendar_connections WHERE source_id = ?', [id]);
  await deleteFirstStarts(db, id);
}

export async function saveMarks(db: Database, link: StoredLink) {
  const { sourceId, ruleId, keyword, digest, zone, span, covered, days } = link;
  await db.runAsync(
    `INSERT OR REPLACE INTO calendar_links (source_id, rule_id, keyword, digest, zone, first_day, last_day, covered)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [sourceId, ruleId, keyword, digest, zone, ...span, JSON.stringify(covered)],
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

/** Only its span is replaced, so that a sync under a wrong date loses nothing of the right ones. */
export async function saveLink(db: Database, link: FoundLink) {
  const { sourceId, ruleId, events } = link;
  const { from, params } = eventsInSpan(link);
  await db.runAsync(`DELETE ${from}`, params);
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

export async function loadEventTimes(db: Database, link: StoredLink): Promise<EventTime[]> {
  const { from, params } = eventsInSpan(link);
  const sql = `SELECT starts_at AS start, ends_at AS "end", all_day AS allDay ${from}`;
  return parseStored(EventTimesSchema, await db.getAllAsync(sql, params));
}

/** Which of a calendar's events each keyword has matched. */
export async function loadMatchedEvents(db: Database, sourceId: string) {
  const sql = `SELECT DISTINCT keyword, hash FROM calendar_links JOIN calendar_events USING (source_id, rule_id)
    WHERE source_id = ? AND keyword NOT NULL`;
  return parseStored(MatchedEventsSchema, await db.getAllAsync(sql, [sourceId]));
}

/** Makes these the only protected alarms from that date on. */
export async function replaceProtectedAlarms(db: Database, from: string, protectedAlarms: ProtectedAlarm[]) {
  await db.runAsync('DELETE FROM calendar_holds WHERE date >= ?', [from]);
  await db.runAsync(
    `INSERT INTO calendar_holds (date, context_id, wake_minutes, against, over_change)
     ${fromJsonRows('date', 'contextId', 'wakeMinutes', 'against', 'isOverChange')}`,
    [JSON.stringify(protectedAlarms)],
  );
}

export async function saveFirstStarts(db: Database, sourceId: string, span: Span, starts: FirstStarts) {
  await db.runAsync('DELETE FROM calendar_starts WHERE source_id = ? AND day BETWEEN ? AND ?', [
    sourceId,
    ...span,
  ]);
  await db.runAsync(
    'INSERT INTO calendar_starts (source_id, day, minutes) SELECT ?, key, value FROM json_each(?)',
    [sourceId, JSON.stringify(starts)],
  );
}

export const deleteFirstStarts = (db: Database, sourceId: string) =>
  db.runAsync('DELETE FROM calendar_starts WHERE source_id = ?', [sourceId]);
