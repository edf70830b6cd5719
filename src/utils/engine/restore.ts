import type { Database } from '../storage/database';
import { createStoredReader, savePhoneState, saveSettings } from '../storage/stored';
import { rebuild, type UserRows } from '../storage/wholeFile';
import { takeInJournal } from './takeInJournal';
import { isSounding, type PhoneStatus } from './phoneStatus';

export interface Restoring {
  /** Checked already. */
  rows: UserRows;
  /** The first date that its History lists. Null if it has none. */
  firstDate: string | null;
  /** The switch as it is to be afterwards. */
  backupOn: boolean;
}

/** Puts a backup's records in place of this phone's, inside a transaction, and plans from now on. */
export async function restoreInto(
  db: Database,
  { rows, firstDate, backupOn }: Restoring,
  phone: PhoneStatus,
) {
  const { date: today, epochMs: now, offsetMinutes } = phone.now;
  const loadStored = createStoredReader();
  const before = await loadStored(db, today).catch(() => null);
  await rebuild(db, rows);
  const restored = await loadStored(db, today);

  const settings = {
    backupOn,
    earlyUser: restored.settings.earlyUser || before?.settings.earlyUser === true,
    // Nothing is concluded of a morning from before `at`, so no clock can fill in the days since the backup.
    setUp: { date: firstDate ?? today, at: now, offsetMinutes },
  };
  // Whoever has data that cannot be read has been through onboarding.
  const own = before?.phoneState ?? { ...restored.phoneState, onboardingDone: true };
  const ringing = own.progress && isSounding(phone, own.progress.open) ? own.progress : null;
  // Only the position is taken, and not the write: what the journal tells of was planned from other records.
  const { stored } = takeInJournal(
    {
      ...restored,
      settings: { ...restored.settings, ...settings },
      phoneState: { ...own, progress: ringing },
    },
    phone,
  );
  await saveSettings(db, settings);
  await savePhoneState(db, stored.phoneState);
}
