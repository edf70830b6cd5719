import { createAction, type UnknownAction } from '@reduxjs/toolkit';

import type { ReplacedCopy } from './replaced';

export interface BackupStatus {
  /** When this phone last made one, since backup was switched on. */
  lastAt: number | null;
  /** True only on iCloud's word. */
  isUploaded: boolean;
  /** Whether switching off, or deleting the data, would leave backups of this phone's behind. */
  hasCopies: boolean;
  /** Why the last attempt made none. */
  writeProblem: string | null;
  /** Why the cloud could not be listed, or has not taken the last one. */
  cloudProblem: string | null;
  /** What restores have replaced, and can be brought back. Newest first. */
  replaced: ReplacedCopy[];
}

const UNKNOWN: BackupStatus = {
  lastAt: null,
  isUploaded: false,
  hasCopies: false,
  writeProblem: null,
  cloudProblem: null,
  replaced: [],
};

export const backupChanged = createAction<Partial<BackupStatus>>('backup/changed');
export const backupForgotten = () => backupChanged(UNKNOWN);

export const backupReducer = (status = UNKNOWN, action: UnknownAction): BackupStatus =>
  backupChanged.match(action) ? { ...status, ...action.payload } : status;
