import type { Database, SqlValue } from './database';

interface Statement {
  /** Runs as far as the first row, so a write is then done. */
  executeAsync<Row>(params: SqlValue[]): Promise<{ getAllAsync(): Promise<Row[]> }>;
  finalizeAsync(): Promise<void>;
}

/** expo-sqlite's database, without the shorthands that prepare a statement anew for each use. */
export interface PreparingDatabase extends Omit<Database, 'runAsync' | 'getAllAsync'> {
  prepareAsync(sql: string): Promise<Statement>;
}

/**
 * The same database, keeping each statement until it closes. That saves two trips to SQLite's thread at every later
 * use. Values are always bound, so there are only as many statements as the code has.
 */
export function withPreparedStatements(db: PreparingDatabase): Database {
  /** A statement has one cursor, so it is out of here while it runs. */
  const idle = new Map<string, Statement>();
  // Finalizing reports the statement's last failure a second time.
  const discard = (statement: Statement) => statement.finalizeAsync().catch(() => {});

  async function getAllAsync<Row>(sql: string, params: SqlValue[]) {
    const kept = idle.get(sql);
    idle.delete(sql);
    const statement = kept ?? (await db.prepareAsync(sql));
    try {
      // A statement that has not been read to its end would keep the file locked.
      const rows = await (await statement.executeAsync<Row>(params)).getAllAsync();
      if (idle.has(sql)) await discard(statement);
      else idle.set(sql, statement);
      return rows;
    } catch (error) {
      await discard(statement);
      throw error;
    }
  }

  return {
    getAllAsync,
    runAsync: getAllAsync,
    execAsync: (sql) => db.execAsync(sql),
    withTransactionAsync: (work) => db.withTransactionAsync(work),
    serializeAsync: () => db.serializeAsync(),
    async closeAsync() {
      const statements = [...idle.values()];
      idle.clear();
      for (const statement of statements) await discard(statement);
      await db.closeAsync();
    },
  };
}
