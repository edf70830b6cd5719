import type { Context, ContextColour, Decision, Plan, Rule } from '../planning/types';
import { type Database, StorageError } from './database';

export interface Settings {
  notificationsOn: boolean;
  onboardingDone: boolean;
}

/** A plan that carries its place's name and colour, so that it outlives a change to the place. */
export type Morning = Plan & { place: { name: string; colour: ContextColour } | null };

export interface Progress {
  /** The earliest unfinished morning, as it was last planned. */
  open: Morning;
  /** When, and at which UTC offset, the morning before it finished. */
  previous: { at: number; offsetMinutes: number } | null;
  /** The latest missed alarm, which Home mentions for a while. */
  missed: { date: string; minutes: number; at: number } | null;
}

/** All that a pass reads. None of it grows with the years. */
export interface Stored {
  contexts: Context[];
  rules: Rule[];
  decisions: Decision[];
  settings: Settings;
  /** Null until there are two contexts. */
  progress: Progress | null;
  /** Names the last journal entry copied, in case the app died before acknowledging it. */
  journalMark: string | null;
  sentNotices: string[];
}

// One statement, because each costs several trips to the database's thread.
const SELECT_STORED = `
  SELECT json_object(
    'contexts', (SELECT json_group_array(json_object(
      'id', id, 'name', name, 'defaultWake', default_wake, 'weekdayWake', json(weekday_wake),
      'colour', colour, 'createdAt', created_at) ORDER BY rowid) FROM contexts),
    'rules', (SELECT json_group_array(json_object(
      'id', id, 'order', position, 'type', type, 'contextIds', json(context_ids),
      'anchorDate', anchor_date, 'weekdays', json(weekdays), 'startDate', start_date,
      'endDate', end_date, 'enabled', json(iif(enabled, 'true', 'false'))) ORDER BY position) FROM rules),
    'decisions', (SELECT json_group_array(json_object(
      'date', date, 'source', source, 'contextId', context_id, 'wakeMinutes', wake_minutes)) FROM decisions),
    'settings', json_object(
      'notificationsOn', json(iif(notifications_on, 'true', 'false')),
      'onboardingDone', json(iif(onboarding_done, 'true', 'false'))),
    'progress', json(progress),
    'journalMark', journal_mark,
    'sentNotices', (SELECT json_group_array(key) FROM sent_notices)
  ) AS stored FROM app_state`;

export async function loadStored(db: Database): Promise<Stored> {
  const [row] = await db.getAllAsync<{ stored: string }>(SELECT_STORED, []);
  if (!row) throw new StorageError('unreadable');
  return JSON.parse(row.stored) as Stored;
}

export const saveSettings = (db: Database, { notificationsOn, onboardingDone }: Settings) =>
  db.runAsync('UPDATE app_state SET notifications_on = ?, onboarding_done = ?', [
    Number(notificationsOn),
    Number(onboardingDone),
  ]);

export const saveProgress = (db: Database, progress: Progress | null, journalMark: string | null) =>
  db.runAsync('UPDATE app_state SET progress = ?, journal_mark = ?', [
    progress && JSON.stringify(progress),
    journalMark,
  ]);

export const saveSentNotice = (db: Database, date: string, key: string) =>
  db.runAsync('INSERT OR IGNORE INTO sent_notices (date, key) VALUES (?, ?)', [date, key]);
