// Why a backup could not be made, read or removed, in the user's words.
import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { CloudErrorCode } from '../../../plugins/cloud-backup';
import { BackupError, type BackupFault } from '../storage/backupError';
import { StorageError } from '../storage/database';
import { MAX_FILE_MB } from './backupFile';

const FAULTS: Record<BackupFault, MessageDescriptor> = {
  empty: msg`That file is empty.`,
  tooLarge: msg`That file is over ${MAX_FILE_MB} MB, which is too large to be a backup.`,
  foreign: msg`That file is not a Wake Time Planner backup.`,
  cutShort: msg`That backup is incomplete: the file has been cut short.`,
  damaged: msg`That backup is damaged.`,
  newer: msg`That backup is from a newer version of the app. Update the app to restore it.`,
  unexpectedTables: msg`That database has tables or triggers that this app did not make.`,
  unexpectedValues: msg`That backup holds values that this app never saves.`,
  notSetUp: msg`That backup has fewer than two places, so there is nothing to restore.`,
};

export const TOO_SLOW = 'ERR_CLOUD_TOO_SLOW';

const CLOUD_ERRORS: Record<CloudErrorCode | typeof TOO_SLOW, MessageDescriptor> = {
  ERR_CLOUD_SIGNED_OUT: msg`This iPhone is signed out of iCloud, or iCloud Drive is off for this app. Change that in Settings.`,
  ERR_CLOUD_NO_SPACE: msg`The phone has no free space.`,
  ERR_CLOUD_TOO_SLOW: msg`iCloud is not answering. Check the connection.`,
};

export const UPLOAD_PROBLEMS = {
  full: msg`Your iCloud storage is full, so the latest backup is only on this iPhone.`,
  unreachable: msg`iCloud cannot be reached, so the latest backup is only on this iPhone for now.`,
};

export function cloudProblem(error: unknown, otherwise: string) {
  const words = CLOUD_ERRORS[(error as { code?: CloudErrorCode } | null)?.code as CloudErrorCode];
  return words ? t(words) : otherwise;
}

export const whyNotListed = (error: unknown) => cloudProblem(error, t`The backups cannot be listed.`);

const NOT_WRITTEN = msg`The backup could not be written. Check that the phone has free space.`;

export function whyNotMade(error: unknown, otherwise = t(NOT_WRITTEN)): string {
  if (error instanceof BackupError && error.fault === 'notSetUp')
    return t`There is nothing to back up until you have two places.`;
  if (error instanceof BackupError || error instanceof StorageError)
    return t`Some of the data on this phone cannot be read, so it was not backed up. Earlier backups are untouched.`;
  return cloudProblem(error, otherwise);
}

export const whyNotOpened = (error: unknown, otherwise: string) =>
  `${error instanceof BackupError ? t(FAULTS[error.fault]) : cloudProblem(error, otherwise)} ${t`Nothing was changed.`}`;
