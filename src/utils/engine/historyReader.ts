// History, a page at a time, and as far back as the subscription allows.
import type { MorningId } from '../../../plugins/system-alarm';
import { addDays } from '../planning/days';
import type { Database } from '../storage/database';
import { loadHistoryPage } from '../storage/history';
import type { Snapshot } from './snapshot';
import { FREE_HISTORY_DAYS } from './unlocked';

export { HISTORY_PAGE_SIZE } from '../storage/history';
export type { HistoryRow } from '../storage/schema';

/** Runs a query between two passes. */
export type Read = <Rows>(query: (db: Database) => Promise<Rows>) => Promise<Rows>;

type Reach = Pick<Snapshot, 'unlocked' | 'settings' | 'now'>;

/** Without the subscription, History on 10 March goes back to 4 March. */
const firstUnlockedDate = ({ unlocked, now }: Reach) =>
  unlocked.wholeHistory ? '' : addDays(now.date, 1 - FREE_HISTORY_DAYS);

/** Whether History stops at the free days, and whether there are mornings beyond them. */
export const historyLock = (reach: Reach) => ({
  isLocked: !reach.unlocked.wholeHistory,
  hidesMornings: reach.settings.setUp !== null && reach.settings.setUp.date < firstUnlockedDate(reach),
});

/** The reader gives a page of the mornings before the one named, or else before the open one. */
export const createHistoryReader = (read: Read, latest: () => Snapshot | null) => (before?: MorningId) =>
  read(async (db) => {
    const snapshot = latest();
    if (!snapshot?.morning) return [];
    return loadHistoryPage(db, before ?? snapshot.morning, firstUnlockedDate(snapshot));
  });
