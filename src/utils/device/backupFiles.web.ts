import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from '../backup';

export const files: Files = {
  async save(name, bytes) {
    const href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'application/octet-stream' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  saveToFolder: () => Promise.reject(new Error('Only a phone has a folder picker.')),
  async pick() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    return file ? { size: file.size, read: async () => new Uint8Array(await file.arrayBuffer()) } : null;
  },
  /** A browser keeps no copy. */
  tidy: async () => {},
};
