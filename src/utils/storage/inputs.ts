import type { Context, Rule } from '../planning/types';
import { type Database, fromJsonRows } from './database';
import type { StoredDecision } from './schema';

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

/** Makes these the only rules. */
export async function replaceRules(db: Database, rules: Rule[]) {
  await db.execAsync('DELETE FROM rules');
  await db.runAsync(`INSERT INTO rules (id, position, fields) ${fromJsonRows('id', 'order', 'fields')}`, [
    JSON.stringify(rules.map(({ id, order, ...fields }) => ({ id, order, fields }))),
  ]);
}

export const saveDecisions = (db: Database, decisions: StoredDecision[]) =>
  db.runAsync(
    `INSERT OR REPLACE INTO decisions (date, turn, source, context_id, wake_minutes, swap)
     ${fromJsonRows('date', 'turn', 'source', 'contextId', 'wakeMinutes', 'swap')}`,
    [JSON.stringify(decisions)],
  );

export const deleteDecisions = (db: Database, decisions: StoredDecision[]) =>
  db.runAsync(
    `DELETE FROM decisions WHERE (date, turn, source) IN (${fromJsonRows('date', 'turn', 'source')})`,
    [JSON.stringify(decisions)],
  );
