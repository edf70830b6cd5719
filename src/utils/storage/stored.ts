import type { GenericSchema } from 'valibot';

import type { MorningChange } from '../planning/changes';
import type { FirstStarts } from '../planning/earlyEvents';
import { LONGEST_GAP_DAYS } from '../planning/kindsByDay';
import type { Context, DayKind, ProtectedAlarm, Rule } from '../planning/types';
import { type Database, fromJsonRows, StorageError } from './database';
import {
  CalendarLinksSchema,
  type CalendarSource,
  CalendarSourcesSchema,
  ChangesSchema,
  ContextsSchema,
  DayKindsSchema,
  FirstStartsSchema,
  ProtectedAlarmsSchema,
  parseStored,
  type PhoneState,
  PhoneStateSchema,
  RulesSchema,
  type Settings,
  SettingsSchema,
  type StoredLink,
} from './schema';

/** All that planning needs: the user's own records, and what this phone has read of their calendars. */
export interface Records {
  contexts: Context[];
  dayKinds: DayKind[];
  rules: Rule[];
  changes: MorningChange[];
  settings: Settings;
  calendarSources: CalendarSource[];
  calendarLinks: StoredLink[];
  protectedAlarms: ProtectedAlarm[];
  /** By calendar. One that is not watched has none. */
  firstStarts: Record<string, FirstStarts>;
}

/** All that a pass reads. None of it grows with the years. */
export interface Stored extends Records {
  phoneState: PhoneState;
}

// One statement, because each costs several trips to the database's thread.
const SELECT_STORED = `
  WITH since AS MATERIALIZED (
    SELECT date(min(date), '-${1 + LONGEST_GAP_DAYS} days') AS date FROM (SELECT ? AS date UNION ALL
      SELECT dates.value FROM phone_state, json_each(phone_state.value, '$.openDates') AS dates
      WHERE name = 'progress'))
  SELECT
    (SELECT json_group_array(json_object(
      'id', id, 'name', name, 'defaultWake', default_wake, 'weekdayWake', json(weekday_wake),
      'colour', colour, 'sound', sound, 'vibratesFirst', vibrates_first, 'createdAt', created_at) ORDER BY rowid)
      FROM contexts) AS contexts,
    (SELECT json_group_array(json_object('id', id, 'name', name, 'sort', sort, 'wakes', json(wakes)) ORDER BY rowid)
      FROM day_kinds) AS dayKinds,
    (SELECT json_group_array(json_set(fields, '$.id', id, '$.order', position) ORDER BY position) FROM rules) AS rules,
    (SELECT json_group_array(json_object(
      'date', date, 'turn', turn, 'source', source, 'contextId', context_id, 'wakeMinutes', wake_minutes,
      'dayKindId', day_kind_id, 'isOff', json(iif(is_off, 'true', 'false')), 'swap', json(swap), 'undo', json(undo)))
      FROM decisions WHERE date >= (SELECT date FROM since)) AS changes,
    (SELECT json_group_array(json_object(
      'id', id, 'kind', kind, 'title', coalesce(connections.title, sources.title),
      'lastSyncAt', last_sync_at, 'lastError', last_error,
      'connection', json(iif(salt IS NULL, NULL, json_object('externalId', external_id, 'account', account,
        'hasNamesake', has_namesake, 'salt', salt, 'eventsAhead', events_ahead, 'emptySince', empty_since))))
      ORDER BY sources.rowid)
      FROM calendar_sources AS sources LEFT JOIN calendar_connections AS connections ON source_id = id) AS calendarSources,
    (SELECT json_group_array(json_object(
      'sourceId', source_id, 'ruleId', rule_id, 'keyword', keyword, 'digest', digest, 'zone', zone,
      'span', json_array(first_day, last_day), 'covered', json(covered),
      'days', json((SELECT json_group_object(CAST(day AS TEXT), kinds) FROM calendar_marks AS marks
        WHERE marks.source_id = links.source_id AND marks.rule_id = links.rule_id
          AND day >= (SELECT unixepoch(date) / 86400 - 1 FROM since)))))
      FROM calendar_links AS links) AS calendarLinks,
    (SELECT json_group_array(json_object(
      'date', date, 'contextId', context_id, 'wakeMinutes', wake_minutes, 'against', against,
      'isOverChange', over_change))
      FROM calendar_holds WHERE date >= (SELECT date FROM since)) AS protectedAlarms,
    (SELECT json_group_object(id, json((SELECT json_group_object(CAST(day AS TEXT), minutes) FROM calendar_starts
      WHERE source_id = id AND day >= (SELECT unixepoch(date) / 86400 FROM since)))) FROM calendar_sources) AS firstStarts,
    (SELECT json_group_object(name, json(value)) FROM settings) AS settings,
    (SELECT json_group_object(name, json(value)) FROM phone_state) AS phoneState`;

/** Text that has not changed is not parsed again, and gives the very same objects. */
function remembering<Output>(schema: GenericSchema<unknown, Output>) {
  let last: { text: string; value: Output } | undefined;
  return (text: string) => {
    if (last?.text !== text) last = { text, value: parseStored(schema, JSON.parse(text)) };
    return last.value;
  };
}

export function createStoredReader() {
  const [contexts, rules] = [remembering(ContextsSchema), remembering(RulesSchema)];
  const [dayKinds, firstStarts] = [remembering(DayKindsSchema), remembering(FirstStartsSchema)];
  const [changes, settings] = [remembering(ChangesSchema), remembering(SettingsSchema)];
  const [sources, links] = [remembering(CalendarSourcesSchema), remembering(CalendarLinksSchema)];
  const [protectedAlarms, phoneState] = [remembering(ProtectedAlarmsSchema), remembering(PhoneStateSchema)];

  /** Nothing dated is ever pruned, since the clock can be wrong. It is read from eight days before any open date, since a shift that long ago can still begin a gap. */
  return async function loadStored(db: Database, today: string): Promise<Stored> {
    const [row] = await db.getAllAsync<Record<keyof Stored, string>>(SELECT_STORED, [today]);
    if (!row) throw new StorageError('unreadable');
    return {
      contexts: contexts(row.contexts),
      dayKinds: dayKinds(row.dayKinds),
      rules: rules(row.rules),
      changes: changes(row.changes),
      settings: settings(row.settings),
      calendarSources: sources(row.calendarSources),
      calendarLinks: links(row.calendarLinks),
      protectedAlarms: protectedAlarms(row.protectedAlarms),
      firstStarts: firstStarts(row.firstStarts),
      phoneState: phoneState(row.phoneState),
    };
  };
}

const saveNamed = (db: Database, table: 'settings' | 'phone_state', values: object) =>
  db.runAsync(`INSERT OR REPLACE INTO ${table} (name, value) ${fromJsonRows('name', 'json')}`, [
    JSON.stringify(Object.entries(values).map(([name, value]) => ({ name, json: JSON.stringify(value) }))),
  ]);

export const saveSettings = (db: Database, change: Partial<Settings>) => saveNamed(db, 'settings', change);

export const savePhoneState = (db: Database, change: Partial<PhoneState>) =>
  saveNamed(db, 'phone_state', change);
