export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export interface Database {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<unknown>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  withTransactionAsync(work: () => Promise<void>): Promise<void>;
  closeAsync(): Promise<void>;
}

export type StorageProblem = 'unreadable' | 'newerVersion' | 'openElsewhere';

export class StorageError extends Error {
  constructor(readonly problem: StorageProblem) {
    super(`The database cannot be used: ${problem}`);
  }
}

/** SQL for these fields of each object in a bound JSON array, so that any number of rows is one call. */
export const fromJsonRows = (...fields: string[]) =>
  `SELECT ${fields.map((field) => `value ->> '${field}'`).join(', ')} FROM json_each(?)`;
