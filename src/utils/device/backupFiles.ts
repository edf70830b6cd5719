import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { Files } from '../backup';

const SHARED = 'backup-shared';
/** Where the picker puts its copies. */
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
    await shareAsync(file.uri, { mimeType: 'application/octet-stream', dialogTitle: 'Save your backup' });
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
