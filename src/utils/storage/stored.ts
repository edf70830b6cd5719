import type { GenericSchema } from 'valibot';

import type { Context, Rule } from '../planning/types';
import { type Database, fromJsonRows, StorageError } from './database';
import {
  ContextsSchema,
  DecisionsSchema,
  parseStored,
  type PhoneState,
  PhoneStateSchema,
  RulesSchema,
  type Settings,
  SettingsSchema,
  type StoredDecision,
} from './schema';

/** The user's own records, as far as planning needs them. */
export interface Records {
  contexts: Context[];
  rules: Rule[];
  decisions: StoredDecision[];
  settings: Settings;
}

/** All that a pass reads. None of it grows with the years. */
export interface Stored extends Records {
  phoneState: PhoneState;
}

// One statement, because each costs several trips to the database's thread.
const SELECT_STORED = `
  SELECT
    (SELECT json_group_array(json_object(
      'id', id, 'name', name, 'defaultWake', default_wake, 'weekdayWake', json(weekday_wake),
      'colour', colour, 'createdAt', created_at) ORDER BY rowid) FROM contexts) AS contexts,
    (SELECT json_group_array(json_set(fields, '$.id', id, '$.order', position) ORDER BY position) FROM rules) AS rules,
    (SELECT json_group_array(json_object(
      'date', date, 'turn', turn, 'source', source, 'contextId', context_id, 'wakeMinutes', wake_minutes,
      'swap', json(swap))) FROM decisions WHERE date >= (
        SELECT date(min(date), '-1 day') FROM (SELECT ? AS date UNION ALL
          SELECT dates.value FROM phone_state, json_each(phone_state.value, '$.openDates') AS dates
          WHERE name = 'progress'))) AS decisions,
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
  const [decisions, settings] = [remembering(DecisionsSchema), remembering(SettingsSchema)];
  const phoneState = remembering(PhoneStateSchema);

  /** Decisions are never pruned, since the clock can be wrong. They are read from the day before any open date. */
  return async function loadStored(db: Database, today: string): Promise<Stored> {
    const [row] = await db.getAllAsync<Record<keyof Stored, string>>(SELECT_STORED, [today]);
    if (!row) throw new StorageError('unreadable');
    return {
      contexts: contexts(row.contexts),
      rules: rules(row.rules),
      decisions: decisions(row.decisions),
      settings: settings(row.settings),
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
