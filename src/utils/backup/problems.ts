// Why a backup could not be made, read or removed, in the user's words.
import type { CloudErrorCode } from '../../../plugins/cloud-backup';
import { BackupError, type BackupFault } from '../storage/backupError';
import { StorageError } from '../storage/database';
import { MAX_FILE_MB } from './backupFile';

const FAULTS: Record<BackupFault, string> = {
  empty: 'That file is empty.',
  tooLarge: `That file is over ${MAX_FILE_MB} MB, which is too large to be a backup.`,
  foreign: 'That file is not a Wake Time Planner backup.',
  cutShort: 'That backup is incomplete: the file has been cut short.',
  damaged: 'That backup is damaged.',
  newer: 'That backup is from a newer version of the app. Update the app to restore it.',
  unexpectedTables: 'That database has tables or triggers that this app did not make.',
  unexpectedValues: 'That backup holds values that this app never saves.',
  notSetUp: 'That backup has fewer than two places, so there is nothing to restore.',
};

export const TOO_SLOW = 'ERR_CLOUD_TOO_SLOW';

const CLOUD_ERRORS: Record<CloudErrorCode | typeof TOO_SLOW, string> = {
  ERR_CLOUD_SIGNED_OUT:
    'This iPhone is signed out of iCloud, or iCloud Drive is off for this app. You can change that in the iPhone’s Settings.',
  ERR_CLOUD_NO_SPACE: 'The phone has no free space.',
  ERR_CLOUD_TOO_SLOW: 'iCloud is not answering. Check the connection.',
};

export const UPLOAD_PROBLEMS = {
  full: 'Your iCloud storage is full, so the latest backup is only on this iPhone.',
  unreachable: 'iCloud cannot be reached, so the latest backup is only on this iPhone for now.',
};

export const cloudProblem = (error: unknown, otherwise: string) =>
  CLOUD_ERRORS[(error as { code?: CloudErrorCode } | null)?.code as CloudErrorCode] ?? otherwise;

export const whyNotListed = (error: unknown) => cloudProblem(error, 'The backups cannot be listed.');

const NOT_WRITTEN = 'The backup could not be written. Check that the phone has free space.';

export function whyNotMade(error: unknown, otherwise = NOT_WRITTEN): string {
  if (error instanceof BackupError && error.fault === 'notSetUp')
    return 'There is nothing to back up until you have two places.';
  if (error instanceof BackupError || error instanceof StorageError)
    return 'Some of the data on this phone cannot be read, so it was not backed up. Earlier backups are untouched.';
  return cloudProblem(error, otherwise);
}

export const whyNotOpened = (error: unknown, otherwise: string) =>
  `${error instanceof BackupError ? FAULTS[error.fault] : cloudProblem(error, otherwise)} Nothing was changed.`;
