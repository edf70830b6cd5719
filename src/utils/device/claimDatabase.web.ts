import { StorageError } from '../storage/database';

let claimed = false;

/** Only one tab can open the database. The lock is held until this one closes. */
export async function claimDatabase(): Promise<void> {
  claimed ||= await new Promise<boolean>((resolve) => {
    void navigator.locks.request('database', { ifAvailable: true }, (lock) => {
      resolve(lock !== null);
      return lock && new Promise(() => {});
    });
  });
  if (!claimed) throw new StorageError('openElsewhere');
}
