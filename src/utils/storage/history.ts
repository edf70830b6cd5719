import { type Database, fromJsonRows } from './database';
import { AlarmEventsSchema, type HistoryRow, HistorySchema, parseStored } from './schema';

export const HISTORY_PAGE_SIZE = 28;

type MorningId = Pick<HistoryRow, 'date' | 'turn'>;

export interface NewRow extends HistoryRow {
  /** It rang, or the user got up. Any other row is a conclusion, drawn from the clock alone. */
  witnessed: boolean;
  /** The row's stamp: what the clock read when the morning was found to be over. */
  finishedAt: number;
}

/**
 * A morning that is finished twice keeps one row.
 * - A stopped ring gives way only to another stopped ring.
 * - Otherwise a witnessed row wins, and of two the newer.
 * - Of two conclusions the earlier stamp wins: "skipped" on the day beats "missed" from a clock that ran on to May.
 *   But one stamped by `lastPassAt` is out of date, because that pass left the morning unfinished: a day off
 *   that closed at 07:00 got an alarm at 07:30, or came back on a flight west.
 */
export const saveRows = (db: Database, rows: NewRow[], lastPassAt: number) =>
  db.runAsync(
    `INSERT INTO history (date, turn, wake_minutes, context_name, context_colour, day_kind_name, source, outcome,
       snoozes, witnessed, finished_at)
     ${fromJsonRows('date', 'turn', 'wakeMinutes', 'contextName', 'contextColour', 'dayKindName', 'source', 'outcome', 'snoozes', 'witnessed', 'finishedAt')}
     WHERE TRUE -- or else SQLite would take the next ON for a join's
     ON CONFLICT DO UPDATE SET wake_minutes = excluded.wake_minutes, context_name = excluded.context_name,
       context_colour = excluded.context_colour, day_kind_name = excluded.day_kind_name,
       source = excluded.source, outcome = excluded.outcome,
       snoozes = excluded.snoozes, witnessed = excluded.witnessed, finished_at = excluded.finished_at
     WHERE CASE
       WHEN history.outcome = 'rang' THEN excluded.outcome = 'rang'
       WHEN history.witnessed OR excluded.witnessed THEN excluded.witnessed
       ELSE excluded.finished_at < history.finished_at OR history.finished_at <= ?
     END`,
    [JSON.stringify(rows), lastPassAt],
  );

export const deleteUpEarlyRows = (db: Database, mornings: MorningId[]) =>
  db.runAsync(
    `DELETE FROM history WHERE outcome = 'upEarly' AND (date, turn) IN (${fromJsonRows('date', 'turn')})`,
    [JSON.stringify(mornings)],
  );

export const saveAlarmEvents = (
  db: Database,
  events: { date: string; minutes: number; kind: string; at: number }[],
) =>
  db.runAsync(
    `INSERT INTO alarm_events (date, minutes, kind, at) ${fromJsonRows('date', 'minutes', 'kind', 'at')}`,
    [JSON.stringify(events)],
  );

/** In the order in which they happened, whatever the clock read. */
export const loadAlarmEvents = async (db: Database, since: number) =>
  parseStored(
    AlarmEventsSchema,
    await db.getAllAsync('SELECT date, minutes, kind, at FROM alarm_events WHERE at >= ? ORDER BY id', [
      since,
    ]),
  );

/** The mornings before this one and from `since` on, newest first. A silent one gives way to a later turn. */
export async function loadHistoryPage(db: Database, before: MorningId, since: string): Promise<HistoryRow[]> {
  const rows = await db.getAllAsync(
    `SELECT date, turn, wake_minutes AS wakeMinutes, context_name AS contextName,
       context_colour AS contextColour, day_kind_name AS dayKindName, source, outcome, snoozes
     FROM history WHERE (date, turn) < (?, ?) AND date >= ?
       AND (outcome NOT IN ('noAlarm', 'skipped', 'notArmed')
         OR NOT EXISTS (SELECT 1 FROM history later WHERE later.date = history.date AND later.turn > history.turn))
     ORDER BY date DESC, turn DESC LIMIT ?`,
    [before.date, before.turn, since, HISTORY_PAGE_SIZE],
  );
  return parseStored(HistorySchema, rows);
}
