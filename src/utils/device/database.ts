import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Database } from '../storage/database';
import { claimDatabase } from './claimDatabase';

const NAME = 'wake-time-planner.db';

export async function openDatabase(): Promise<Database> {
  await claimDatabase();
  // A cached connection can outlive Android's JavaScript runtime and then fail every call.
  return openDatabaseAsync(NAME, { useNewConnection: true });
}

export const deleteDatabase = () => deleteDatabaseAsync(NAME);
