import type { ContextColour, PlanSource } from '../planning/types';
import { type Database, fromJsonRows } from './database';

export const HISTORY_PAGE_SIZE = 28;

export type Outcome = 'rang' | 'missed' | 'unknown' | 'skipped' | 'noAlarm' | 'notArmed';

interface PastMorning {
  date: string;
  wakeMinutes: number | null;
  contextName: string | null;
  contextColour: ContextColour | null;
  source: PlanSource;
  outcome: Outcome;
}

export type FinishedMorning = PastMorning & { finishedAt: number };
export type HistoryRow = PastMorning & { snoozes: number };

/**
 * A date keeps its first record, unless the alarm module now says what happened, or that record
 * was made under a clock that ran ahead.
 */
export const saveFinished = (db: Database, mornings: FinishedMorning[]) =>
  db.runAsync(
    `INSERT OR REPLACE INTO history (date, wake_minutes, context_name, context_colour, source, outcome, finished_at)
     ${fromJsonRows('date', 'wakeMinutes', 'contextName', 'contextColour', 'source', 'outcome', 'finishedAt')}
     WHERE value ->> 'outcome' IN ('rang', 'missed') OR NOT EXISTS (
       SELECT 1 FROM history WHERE date = value ->> 'date' AND finished_at <= value ->> 'finishedAt')`,
    [JSON.stringify(mornings)],
  );

export const saveAlarmEvents = (db: Database, events: { date: string; kind: string; at: number }[]) =>
  db.runAsync(`INSERT INTO alarm_events (date, kind, at) ${fromJsonRows('date', 'kind', 'at')}`, [
    JSON.stringify(events),
  ]);

/** The mornings before a date, newest first. */
export const loadHistoryPage = (db: Database, before: string) =>
  db.getAllAsync<HistoryRow>(
    `SELECT date, wake_minutes AS wakeMinutes, context_name AS contextName, context_colour AS contextColour,
       source, outcome,
       (SELECT count(*) FROM alarm_events e WHERE e.date = history.date AND e.kind = 'snoozed') AS snoozes
     FROM history WHERE date < ? ORDER BY date DESC LIMIT ?`,
    [before, HISTORY_PAGE_SIZE],
  );
