import { hasParts, type MorningChange } from '../planning/changes';
import type { Context, DayKind, Rule } from '../planning/types';
import { type Database, fromJsonRows } from './database';
import { storedWeekdays } from './schemas/contexts';

export const saveContext = (db: Database, context: Context) =>
  db.runAsync(
    `INSERT INTO contexts (id, name, default_wake, weekday_wake, colour, sound, vibrates_first, created_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET name = excluded.name, default_wake = excluded.default_wake,
       weekday_wake = excluded.weekday_wake, colour = excluded.colour, sound = excluded.sound,
       vibrates_first = excluded.vibrates_first`,
    [
      context.id,
      context.name,
      context.defaultWake,
      JSON.stringify(storedWeekdays(context)),
      context.colour,
      context.sound ?? null,
      Number(context.vibratesFirst ?? false),
      context.createdAt,
    ],
  );

export const deleteContext = (db: Database, id: string) =>
  db.runAsync('DELETE FROM contexts WHERE id = ?', [id]);

/** Makes these the only kinds of day. */
export async function replaceDayKinds(db: Database, dayKinds: DayKind[]) {
  await db.execAsync('DELETE FROM day_kinds');
  await db.runAsync(
    `INSERT INTO day_kinds (id, name, sort, wakes) ${fromJsonRows('id', 'name', 'sort', 'wakes')}`,
    [JSON.stringify(dayKinds)],
  );
}

/** Makes these the only rules. */
export async function replaceRules(db: Database, rules: Rule[]) {
  await db.execAsync('DELETE FROM rules');
  await db.runAsync(`INSERT INTO rules (id, position, fields) ${fromJsonRows('id', 'order', 'fields')}`, [
    JSON.stringify(rules.map(({ id, order, ...fields }) => ({ id, order, fields }))),
  ]);
}

/** A morning with nothing left to plan or undo loses its row. */
export async function saveChanges(db: Database, changes: MorningChange[]) {
  const spent = changes.filter((change) => !hasParts(change) && !change.undo);
  const kept = changes.filter((change) => !spent.includes(change));
  if (spent.length > 0) {
    await db.runAsync(`DELETE FROM decisions WHERE (date, turn) IN (${fromJsonRows('date', 'turn')})`, [
      JSON.stringify(spent),
    ]);
  }
  if (kept.length === 0) return;
  await db.runAsync(
    `INSERT OR REPLACE INTO decisions (date, turn, source, context_id, day_kind_id, wake_minutes, is_off, swap, undo)
     ${fromJsonRows('date', 'turn', 'source', 'contextId', 'dayKindId', 'wakeMinutes', 'isOff', 'swap', 'undo')}`,
    [JSON.stringify(kept)],
  );
}
