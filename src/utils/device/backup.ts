import type { BackupPort } from '../backup';

export const backup: BackupPort = {};
