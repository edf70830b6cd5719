import { type Database, fromJsonRows } from './database';
import { type HistoryRow, HistorySchema, parseStored } from './schema';

export const HISTORY_PAGE_SIZE = 28;

type MorningId = Pick<HistoryRow, 'date' | 'turn'>;

export interface DateSpan {
  first: string;
  last: string;
}

export interface FinishedMorning extends HistoryRow {
  /** It rang, or the user got up. Any other outcome is only concluded from the clock. */
  witnessed: boolean;
  /** When the app last looked at the clock while the morning was still ahead. */
  seenAt: number;
  finishedAt: number;
}

/** A `seenAt` that is earlier than any look at the clock. */
export const IN_DOUBT = -1;
/** The same, for a conclusion that is void. It keeps its row in case no other comes. */
const WITHDRAWN = -2;
/** The `seenAt` of a morning that a clock passed on its way back to the present. */
export const UNSEEN = 0;

const SILENT = "('missed', 'notArmed')";

const ringsWithin = (days: number) => `(
  SELECT count(*) FROM history later WHERE later.witnessed
    AND later.date > history.date AND later.date <= date(history.date, '+${days} days'))`;

/**
 * A wrong clock takes a morning by twice, and either time can be the real one.
 * - What was witnessed replaces what was concluded, and never the other way round.
 * - Of two conclusions, the one that followed the later look at the morning wins. But an alarm that
 *   may have rung is not left as silent, nor made so by a clock on its way back.
 * - A ring that went unanswered gives way to another ring.
 * - Nothing else is replaced by its own kind once later mornings have rung: that is the lived past. A conclusion
 *   needs two of them, since a clock running ahead may have rung one.
 */
export const saveFinished = (db: Database, mornings: FinishedMorning[]) =>
  db.runAsync(
    `INSERT INTO history (date, turn, wake_minutes, context_name, context_colour, source, outcome, snoozes,
       witnessed, seen_at, finished_at)
     ${fromJsonRows('date', 'turn', 'wakeMinutes', 'contextName', 'contextColour', 'source', 'outcome', 'snoozes', 'witnessed', 'seenAt', 'finishedAt')}
     WHERE TRUE -- or else SQLite would take the next ON for a join's
     ON CONFLICT DO UPDATE SET wake_minutes = excluded.wake_minutes, context_name = excluded.context_name,
       context_colour = excluded.context_colour, source = excluded.source,
       outcome = iif(history.outcome = 'unknown' AND excluded.outcome IN ${SILENT} AND excluded.seen_at = ${UNSEEN}
         AND excluded.wake_minutes IS NOT NULL, 'unknown', excluded.outcome),
       snoozes = excluded.snoozes, witnessed = excluded.witnessed, seen_at = excluded.seen_at,
       finished_at = excluded.finished_at
     WHERE CASE
       WHEN excluded.witnessed <> history.witnessed THEN excluded.witnessed
       WHEN excluded.witnessed THEN ${ringsWithin(7)} = 0 OR history.outcome = 'missed'
       WHEN excluded.outcome = 'unknown' AND history.outcome IN ${SILENT} THEN TRUE
       ELSE excluded.seen_at > history.seen_at AND ${ringsWithin(14)} < 2
     END`,
    [JSON.stringify(mornings)],
  );

const doubtRows = (db: Database, mornings: MorningId[], condition: string) =>
  db.runAsync(
    `UPDATE history SET witnessed = FALSE, seen_at = min(seen_at, ${IN_DOUBT})
     WHERE (date, turn) IN (${fromJsonRows('date', 'turn')}) AND ${condition}`,
    [JSON.stringify(mornings)],
  );

/**
 * The user treats these mornings as still to come, so what is on record for one gives way to whatever
 * becomes of it. Later rings show that it is the clock that is wrong instead.
 */
export const doubtRings = (db: Database, mornings: MorningId[]) =>
  doubtRows(db, mornings, `${ringsWithin(7)} = 0`);

/** Conclusions that two later rings have not shown to be the lived past. */
const UNCONFIRMED = `NOT witnessed
  AND date > coalesce((SELECT date FROM history WHERE witnessed ORDER BY date DESC LIMIT 1 OFFSET 1), '')`;

/** What the clock alone concluded of these dates gives way to any later conclusion. */
export const doubtConclusions = (db: Database, spans: DateSpan[]) =>
  db.runAsync(
    `UPDATE history SET seen_at = min(seen_at, ${IN_DOUBT}) WHERE ${UNCONFIRMED} AND date IN (
       SELECT date FROM json_each(?) CROSS JOIN history WHERE date BETWEEN value ->> 'first' AND value ->> 'last')`,
    [JSON.stringify(spans)],
  );

/** A clock that ran ahead leapt over this ring, so what it concluded of later mornings is void. */
export const withdrawAfter = (db: Database, { date, seenAt }: FinishedMorning) =>
  db.runAsync(`UPDATE history SET seen_at = ${WITHDRAWN} WHERE date > ? AND seen_at < ? AND ${UNCONFIRMED}`, [
    date,
    seenAt,
  ]);

/** For an "I'm up" that was undone. */
export const doubtUpEarly = (db: Database, mornings: MorningId[]) =>
  doubtRows(db, mornings, "outcome = 'upEarly'");

export const saveAlarmEvents = (db: Database, events: { date: string; kind: string; at: number }[]) =>
  db.runAsync(`INSERT INTO alarm_events (date, kind, at) ${fromJsonRows('date', 'kind', 'at')}`, [
    JSON.stringify(events),
  ]);

/** The mornings before this one and from `since` on, newest first. A silent or void one gives way to a later turn. */
export async function loadHistoryPage(db: Database, before: MorningId, since: string): Promise<HistoryRow[]> {
  const rows = await db.getAllAsync(
    `SELECT date, turn, wake_minutes AS wakeMinutes, context_name AS contextName,
       context_colour AS contextColour, source, outcome, snoozes
     FROM history WHERE (date, turn) < (?, ?) AND date >= ?
       AND (outcome NOT IN ('noAlarm', 'skipped', 'notArmed') AND seen_at <> ${WITHDRAWN}
         OR NOT EXISTS (SELECT 1 FROM history later WHERE later.date = history.date AND later.turn > history.turn))
     ORDER BY date DESC, turn DESC LIMIT ?`,
    [before.date, before.turn, since, HISTORY_PAGE_SIZE],
  );
  return parseStored(HistorySchema, rows);
}
