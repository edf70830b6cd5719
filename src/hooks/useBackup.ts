import { useEffect, useState } from 'react';

import { useApp } from './useApp';
import { phoneReport, useAppState } from './useSnapshot';

/** What is known of this phone's backups. It works without a snapshot too, for the screen of damaged data. */
export function useBackupStatus() {
  const { cloudKind, check } = useApp().backup;
  const status = useAppState(({ backup }) => backup);
  const isOn = useAppState(({ snapshot }) => snapshot?.settings.backupOn ?? false);
  const now = useAppState((state) => phoneReport(state)?.now.epochMs ?? 0);
  useEffect(() => void check(), [check]);
  return { ...status, cloudKind, isOn, now };
}

export type BackupStatus = ReturnType<typeof useBackupStatus>;

/** Runs one call at a time, and keeps the reason if it failed. */
export function useBackupCall() {
  const [isBusy, setIsBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function run(call: () => Promise<string | null>) {
    if (isBusy) return;
    setIsBusy(true);
    setProblem(undefined);
    setProblem((await call()) ?? undefined);
    setIsBusy(false);
  }

  return { isBusy, problem, run };
}

/** What restores have replaced, and can be brought back. */
export const useReplaced = () => useAppState(({ backup }) => backup.replaced);

/** It works without a snapshot too. */
export const useHour12 = () => useAppState((state) => phoneReport(state)?.hour12 ?? false);

export const useBackup = () => useApp().backup;

/** Gives the reason if it failed. */
export function useDeleteAllData() {
  const { backup, deleteAllData } = useApp();
  return async (removesCopies: boolean) => {
    const deleteHere = () => backup.removeReplacedAnd(deleteAllData);
    const result = await (removesCopies ? backup.removeCopiesAnd(deleteHere) : deleteHere());
    return result.ok ? null : (result.errors.form ?? null);
  };
}
