// Backups as tests make, change and restore them.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';

import type { Offer } from '../backup';
import { USER_TABLES } from '../storage/wholeFile';
import type { Phone } from './phone';

export const fixture = (name: string) => readFileSync(join(__dirname, '../storage/fixtures', name));

export async function saveBackup(phone: Phone): Promise<Buffer> {
  const problem = await phone.app.backup.saveFile();
  const saved = phone.cloud.saved.pop();
  if (problem || !saved) throw new Error(`No backup was saved: ${problem}`);
  return Buffer.from(saved.bytes);
}

/** The database inside a backup. */
export const databaseIn = (backup: Uint8Array) =>
  Buffer.from(backup).subarray(Buffer.from(backup).indexOf('SQLite format 3'));

/** A database file after this SQL. */
export function altered(file: Uint8Array, sql: string): Buffer {
  const db = new Sqlite(Buffer.from(file));
  const bytes = db.exec(sql).serialize();
  db.close();
  return bytes;
}

/** A database file in which this table's first page is overwritten. */
export function withDamagedTable(file: Uint8Array, table: string): Buffer {
  const db = new Sqlite(Buffer.from(file));
  const page = Number(db.prepare('SELECT rootpage FROM sqlite_schema WHERE name = ?').pluck().get(table));
  const size = Number(db.pragma('page_size', { simple: true }));
  db.close();
  return Buffer.from(file).fill(0xff, (page - 1) * size, page * size);
}

/** What the app offers to restore from this file, or why it refuses it. */
export async function offerOf(phone: Phone, file: Uint8Array): Promise<Offer | string> {
  phone.cloud.picked = file;
  const opened = await phone.app.backup.openFile();
  if (!opened) throw new Error('No file was picked.');
  return 'offer' in opened ? opened.offer : opened.problem;
}

/** Gives the reason if it was refused. */
export async function restore(phone: Phone, file: Uint8Array): Promise<string | null> {
  await phone.open();
  const offer = await offerOf(phone, file);
  if (typeof offer === 'string') return offer;
  const result = await phone.app.backup.restore(offer);
  await phone.open();
  return result.ok ? null : (result.errors.form ?? '');
}

/** Every row of the user's, but for the time of set-up, which a restore moves on. */
export const userRows = ({ disk }: Phone) =>
  USER_TABLES.map((table) =>
    disk.raw
      .prepare(
        `SELECT * FROM ${table} ${table === 'settings' ? `WHERE name <> 'setUp' AND value <> 'false'` : ''}`,
      )
      .all(),
  );

/** Stops each alarm on the lock screen as it rings. */
export async function liveUntil(phone: Phone, instant: string) {
  for (
    let next = phone.system.pending[0];
    next && next.at <= Date.parse(instant);
    next = phone.system.pending[0]
  ) {
    await phone.waitUntil(next.at);
    phone.press('stop');
  }
  await phone.waitUntil(Date.parse(instant));
}

/** Lets all work finish that waits for nothing but other work. */
export const idle = () => new Promise((resolve) => setImmediate(resolve));
