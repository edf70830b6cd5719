import { SqliteDisk } from '../testing/sqlite';
import { CALENDAR_CACHE_TABLES } from './calendars';
import { migrate } from './migrations';
import { tablesOf, USER_TABLES } from './wholeFile';

const PHONE_TABLES = ['phone_state', 'alarm_events', ...CALENDAR_CACHE_TABLES];

test('every table is known to be either the user’s, and so backed up, or the phone’s own', async () => {
  const db = new SqliteDisk().connect();
  await migrate(db, 0);
  expect((await tablesOf(db)).sort()).toEqual([...USER_TABLES, ...PHONE_TABLES].sort());
});
