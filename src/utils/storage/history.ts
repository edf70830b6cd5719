import { type Database, fromJsonRows } from './database';
import { type HistoryRow, HistorySchema, parseStored } from './schema';

export const HISTORY_PAGE_SIZE = 28;

type MorningId = Pick<HistoryRow, 'date' | 'turn'>;

export interface FinishedMorning extends HistoryRow {
  /** It rang, or the user got up. Any other outcome is only concluded from the clock. */
  witnessed: boolean;
  /** When the app last looked at the clock while the morning was still ahead. */
  seenAt: number;
  finishedAt: number;
}

const ringAfter = (days: number, condition = 'TRUE') => `EXISTS (
  SELECT 1 FROM history later WHERE later.witnessed AND ${condition}
    AND later.date > history.date AND later.date <= date(history.date, '+${days} days'))`;

/**
 * A wrong clock takes a morning by twice, and either time can be the real one.
 * - What was witnessed replaces what was concluded, and never the other way round.
 * - Of two conclusions, the one that followed the later look at the morning wins.
 * - Nothing is replaced by its own kind once later mornings have rung: that is the lived past.
 */
export const saveFinished = (db: Database, mornings: FinishedMorning[]) =>
  db.runAsync(
    `INSERT INTO history (date, turn, wake_minutes, context_name, context_colour, source, outcome, snoozes,
       witnessed, seen_at, finished_at)
     ${fromJsonRows('date', 'turn', 'wakeMinutes', 'contextName', 'contextColour', 'source', 'outcome', 'snoozes', 'witnessed', 'seenAt', 'finishedAt')}
     WHERE TRUE
     ON CONFLICT DO UPDATE SET wake_minutes = excluded.wake_minutes, context_name = excluded.context_name,
       context_colour = excluded.context_colour, source = excluded.source, outcome = excluded.outcome,
       snoozes = excluded.snoozes, witnessed = excluded.witnessed, seen_at = excluded.seen_at,
       finished_at = excluded.finished_at
     WHERE CASE
       WHEN excluded.witnessed <> history.witnessed THEN excluded.witnessed
       WHEN excluded.witnessed THEN NOT ${ringAfter(7)}
       ELSE excluded.seen_at >= history.seen_at
         AND NOT ${ringAfter(92, 'later.finished_at <= excluded.finished_at')}
     END`,
    [JSON.stringify(mornings)],
  );

/**
 * The user treats these mornings as still to come, so a ring on record for one gives way to whatever
 * becomes of it. Later rings show that it is the clock that is wrong instead.
 */
export const doubtRings = (db: Database, mornings: MorningId[]) =>
  db.runAsync(
    `UPDATE history SET witnessed = FALSE, seen_at = 0
     WHERE (date, turn) IN (${fromJsonRows('date', 'turn')}) AND witnessed AND NOT ${ringAfter(7)}`,
    [JSON.stringify(mornings)],
  );

export const saveAlarmEvents = (db: Database, events: { date: string; kind: string; at: number }[]) =>
  db.runAsync(`INSERT INTO alarm_events (date, kind, at) ${fromJsonRows('date', 'kind', 'at')}`, [
    JSON.stringify(events),
  ]);

/** The mornings before this one and from `since` on, newest first. A silent one gives way to a later turn. */
export async function loadHistoryPage(db: Database, before: MorningId, since: string): Promise<HistoryRow[]> {
  const rows = await db.getAllAsync(
    `SELECT date, turn, wake_minutes AS wakeMinutes, context_name AS contextName,
       context_colour AS contextColour, source, outcome, snoozes
     FROM history WHERE (date, turn) < (?, ?) AND date >= ?
       AND (outcome NOT IN ('noAlarm', 'skipped', 'notArmed')
         OR NOT EXISTS (SELECT 1 FROM history later WHERE later.date = history.date AND later.turn > history.turn))
     ORDER BY date DESC, turn DESC LIMIT ?`,
    [before.date, before.turn, since, HISTORY_PAGE_SIZE],
  );
  return parseStored(HistorySchema, rows);
}
