import type { Context, Decision, DecisionSource, Rule } from '../planning/types';
import { type Database, fromJsonRows } from './database';

export const saveContext = (db: Database, context: Context) =>
  db.runAsync(
    `INSERT INTO contexts (id, name, default_wake, weekday_wake, colour, created_at) VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, default_wake = excluded.default_wake,
       weekday_wake = excluded.weekday_wake, colour = excluded.colour`,
    [
      context.id,
      context.name,
      context.defaultWake,
      JSON.stringify(context.weekdayWake),
      context.colour,
      context.createdAt,
    ],
  );

export const deleteContext = (db: Database, id: string) =>
  db.runAsync('DELETE FROM contexts WHERE id = ?', [id]);

export const saveRules = (db: Database, rules: Rule[]) =>
  db.runAsync(
    `INSERT OR REPLACE INTO rules
       (id, position, type, context_ids, anchor_date, weekdays, start_date, end_date, enabled)
     ${fromJsonRows('id', 'order', 'type', 'contextIds', 'anchorDate', 'weekdays', 'startDate', 'endDate', 'enabled')}`,
    [JSON.stringify(rules)],
  );

export const deleteRule = (db: Database, id: string) => db.runAsync('DELETE FROM rules WHERE id = ?', [id]);

export const saveDecision = (db: Database, { date, source, contextId, wakeMinutes }: Decision) =>
  db.runAsync(
    'INSERT OR REPLACE INTO decisions (date, source, context_id, wake_minutes) VALUES (?, ?, ?, ?)',
    [date, source, contextId, wakeMinutes],
  );

export const deleteDecision = (db: Database, date: string, source: DecisionSource) =>
  db.runAsync('DELETE FROM decisions WHERE date = ? AND source = ?', [date, source]);
