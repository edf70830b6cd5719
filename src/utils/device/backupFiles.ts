import { t } from '@lingui/core/macro';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../backup';

const MIME_TYPE = 'application/octet-stream';
const SHARED = 'backup-shared';
/** Where the picker puts its copies. */
// eslint-disable-next-line lingui/no-unlocalized-strings -- a folder
const PICKED = 'DocumentPicker';

function empty(name: string) {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
  return folder;
}

export const files: Files = {
  // The file outlasts the share sheet, because on Android the chosen app may read it later.
  async save(name, bytes) {
    const folder = empty(SHARED);
    folder.create();
    const file = new File(folder, name);
    file.write(bytes);
    if (file.size < bytes.length) throw new Error('The file was cut short.');
    await shareAsync(file.uri, { mimeType: MIME_TYPE, dialogTitle: t`Save your backup` });
  },
  async saveToFolder(name, bytes) {
    const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PICKER_CANCELLED') throw error;
    });
    if (!folder) return false;
    const file = folder.createFile(name, MIME_TYPE);
    try {
      file.write(bytes);
      const read = await file.bytes();
      if (!bytes.every((byte, index) => byte === read[index]))
        throw new Error('The file did not read back as it was written.');
      return true;
    } catch (error) {
      file.delete();
      throw error;
    }
  },
  async pick() {
    empty(PICKED);
    // Android reads the file in place, so a huge one is refused without being copied first.
    const { assets } = await getDocumentAsync({ copyToCacheDirectory: Platform.OS === 'ios' });
    const [asset] = assets ?? [];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { size: asset.size ?? file.size, read: () => file.bytes() };
  },
  tidy: async () => [SHARED, PICKED].forEach(empty),
};
