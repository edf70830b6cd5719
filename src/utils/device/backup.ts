import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import { cloud, localFolder } from '../../../plugins/cloud-backup';
import type { BackupPort } from '../backup';
import { files } from './backupFiles';
import { openInMemory } from './database';

export const backup: BackupPort = {
  cloud,
  localFolder,
  files,
  openInMemory,
  sha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, new Uint8Array(bytes))),
  randomId: randomUUID,
  after(milliseconds, work) {
    const timer = setTimeout(work, milliseconds);
    return () => clearTimeout(timer);
  },
};
