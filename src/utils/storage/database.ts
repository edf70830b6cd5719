export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
  /** The whole file. */
  serializeAsync(): Promise<Uint8Array>;
  closeAsync(): Promise<void>;
}

/** Opens a database in memory: a copy of this file, or else an empty one. */
export type OpenInMemory = (file?: Uint8Array) => Promise<Database>;

export type StorageProblem = 'unreadable' | 'unwritable' | 'newerVersion' | 'openElsewhere';

/** The file or the disk is at fault. Any other error is a bug. */
export class StorageError extends Error {
  constructor(
    readonly problem: StorageProblem,
    cause?: unknown,
  ) {
    super(`The database cannot be used: ${problem}`, { cause });
  }
}

/** SQLite's words for a statement that is wrong in itself. */
const OUR_MISTAKE = /syntax error|constraint failed|datatype mismatch|misuse|parameter|within a transaction/i;

export const blaming = (problem: StorageProblem) => (error: unknown) => {
  throw error instanceof StorageError || OUR_MISTAKE.test(String(error))
    ? error
    : new StorageError(problem, error);
};

/** The same database, failing with a `StorageError` wherever the file or the disk is to blame. */
export function withStorageErrors(db: Database, onFailure = () => {}): Database {
  const failingAs = (problem: StorageProblem) => (error: unknown) => {
    onFailure();
    return blaming(problem)(error);
  };
  return {
    execAsync: (sql) => db.execAsync(sql).catch(failingAs('unwritable')),
    runAsync: (sql, params) => db.runAsync(sql, params).catch(failingAs('unwritable')),
    getAllAsync: <Row>(sql: string, params: SqlValue[]) =>
      db.getAllAsync<Row>(sql, params).catch(failingAs('unreadable')),
    async withTransactionAsync(work) {
      let failure: { error: unknown } | undefined;
      const watched = () => work().catch((error: unknown) => Promise.reject((failure = { error }).error));
      // The work's own error stands, also when SQLite has already rolled back and says so.
      await db.withTransactionAsync(watched).catch((error: unknown) => {
        if (failure) throw failure.error;
        failingAs('unwritable')(error);
      });
    },
    serializeAsync: () => db.serializeAsync().catch(failingAs('unreadable')),
    closeAsync: () => db.closeAsync(),
  };
}

/** SQL for these fields of each object in a bound JSON array, so that any number of rows is one call. */
export const fromJsonRows = (...fields: string[]) =>
  `SELECT ${fields.map((field) => `value ->> '${field}'`).join(', ')} FROM json_each(?)`;
