import { t } from '@lingui/core/macro';
import { useEffect, useState } from 'react';

import {
  type FoundBackup,
  type Offer,
  type Opening,
  type ReplacedCopy,
  STILL_LOOKING,
} from '../utils/backup';
import { haptics } from './haptics';
import { useApp } from './useApp';
import { useBackupCall } from './useBackup';

export { type Losses, REPLACED_DAYS, type Replacing } from '../utils/backup';
export type { FoundBackup, Offer };

/** From choosing a backup, through the question, to the restore. */
export function useBackupRestore(onRestored?: (offer: Offer) => void, onChoose?: () => void) {
  const app = useApp();
  const { isBusy, problem, run } = useBackupCall();
  const [offer, setOffer] = useState<Offer | null>(null);
  const [activity, setActivity] = useState('');

  function open(doing: string, opening: () => Promise<Opening>) {
    void run(async () => {
      onChoose?.();
      setActivity(doing);
      const opened = await opening();
      if (opened && 'offer' in opened) setOffer(opened.offer);
      return opened && 'problem' in opened ? opened.problem : null;
    });
  }

  const restore = (chosen: Offer) =>
    void run(async () => {
      setActivity(t`Restoring…`);
      const result = await app.backup.restore(chosen);
      if (!result.ok) return result.errors.form ?? null;
      if (result.snapshot.onboardingDone) haptics.arming(result.snapshot);
      onRestored?.(chosen);
      // A backup holds neither the subscription nor calendar events, so both are asked for at once.
      void app.wake('foreground');
      return null;
    });

  return {
    offer,
    problem,
    /** What is being waited for, if anything. */
    activity: isBusy ? activity : null,
    openFile: () => open(t`Opening the file…`, app.backup.openFile),
    openFound: (found: FoundBackup) =>
      open(found.isOnPhone ? t`Checking the backup…` : t`Downloading from iCloud…`, () =>
        app.backup.openFound(found),
      ),
    openReplaced: (copy: ReplacedCopy) => open(t`Checking the copy…`, () => app.backup.openReplaced(copy)),
    restore,
    decline: () => setOffer(null),
  };
}

export type Restoring = ReturnType<typeof useBackupRestore>;

/** The backups in the cloud, looked for again and again while `isWanted`. */
export function useBackupSearch(isWanted = true) {
  const { search } = useApp().backup;
  const [result, setResult] = useState(STILL_LOOKING);
  useEffect(() => (isWanted ? search(setResult) : undefined), [search, isWanted]);
  return result;
}
