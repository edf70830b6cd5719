import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

import type { Database, OpenInMemory } from '../storage/database';
import { withPreparedStatements } from '../storage/preparedStatements';
import { claimDatabase } from './claimDatabase';

const NAME = 'wake-time-planner.db';
// A cached connection can outlive Android's JavaScript runtime and then fail every call.
const UNCACHED = { useNewConnection: true };

export async function openDatabase(): Promise<Database> {
  await claimDatabase();
  return withPreparedStatements(await openDatabaseAsync(NAME, UNCACHED));
}

export const deleteDatabase = () => deleteDatabaseAsync(NAME);

export const openInMemory: OpenInMemory = async (file) => {
  const destDatabase = await openDatabaseAsync(':memory:', UNCACHED);
  if (!file) return destDatabase;
  // Only read from: in a browser a deserialized database cannot grow, and writes past its end instead.
  const sourceDatabase = await deserializeDatabaseAsync(file, UNCACHED);
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
    return destDatabase;
  } catch (error) {
    await destDatabase.closeAsync();
    throw error;
  } finally {
    await sourceDatabase.closeAsync();
  }
};
