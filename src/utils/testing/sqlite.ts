import { rmSync } from 'node:fs';

import Sqlite from 'better-sqlite3';

import type { Database, SqlValue } from '../storage/database';

type Step = <T>(work: () => T) => Promise<T>;

/** Real SQLite behind expo-sqlite's calls, in a file or in memory that outlives a connection. */
export class SqliteDisk {
  /** Every write fails, as on a full disk. */
  isFull = false;
  private handle: Sqlite.Database | null = null;

  constructor(private readonly file = ':memory:') {}

  /** A connection to a copy of this file, or else to an empty database. Closing it frees the memory. */
  static inMemory(file?: Uint8Array, step?: Step): Database {
    const disk = new SqliteDisk();
    if (file) disk.load(file);
    return { ...disk.connect(step), closeAsync: async () => disk.erase() };
  }

  get raw() {
    return (this.handle ??= new Sqlite(this.file));
  }

  /** Makes the database in memory a copy of this file, sound or not. */
  load(file: Uint8Array) {
    this.handle?.close();
    this.handle = new Sqlite(Buffer.from(file));
  }

  /** What the next process finds after a crash: an open transaction is rolled back. */
  release() {
    if (this.handle?.inTransaction) this.handle.exec('ROLLBACK');
    if (this.file === ':memory:') return;
    this.handle?.close();
    this.handle = null;
  }

  erase() {
    this.handle?.close();
    this.handle = null;
    if (this.file !== ':memory:') rmSync(this.file, { force: true });
  }

  /** `step` runs each statement, and may decline to. */
  connect(step: Step = async (work) => work()): Database {
    const writing = <T>(sql: string, work: () => T) =>
      step(() => {
        if (this.isFull && /^\s*(INSERT|UPDATE|DELETE|CREATE|DROP|COMMIT)/.test(sql))
          throw new Error('database or disk is full');
        return work();
      });
    const execAsync = (sql: string) => writing(sql, () => void this.raw.exec(sql));
    return {
      execAsync,
      runAsync: (sql, params) => writing(sql, () => this.raw.prepare(sql).run(params)),
      getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
        step(() => this.raw.prepare(sql).all(params) as Row[]),
      async withTransactionAsync(work) {
        try {
          await execAsync('BEGIN');
          await work();
          await execAsync('COMMIT');
        } catch (error) {
          await execAsync('ROLLBACK');
          throw error;
        }
      },
      serializeAsync: () => step(() => this.raw.serialize()),
      closeAsync: async () => this.release(),
    };
  }
}
