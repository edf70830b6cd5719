import { deleteDatabaseAsync, deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database, OpenInMemory } from '../storage/database';
import { claimDatabase } from './claimDatabase';

const NAME = 'wake-time-planner.db';
// A cached connection can outlive Android's JavaScript runtime and then fail every call.
const UNCACHED = { useNewConnection: true };

export async function openDatabase(): Promise<Database> {
  await claimDatabase();
  return openDatabaseAsync(NAME, UNCACHED);
}

export const deleteDatabase = () => deleteDatabaseAsync(NAME);

export const openInMemory: OpenInMemory = (file) =>
  file ? deserializeDatabaseAsync(file, UNCACHED) : openDatabaseAsync(':memory:', UNCACHED);
