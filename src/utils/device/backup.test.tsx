// The phones' backup ports, over a real folder and stand-ins for the native halves.
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { Platform } from 'react-native';

const mockRoot = fs.mkdtempSync(join(tmpdir(), 'ports-'));
const mockPhone = {
  space: Infinity,
  picked: null,
  folder: null,
  shared: [],
  excluded: [],
  localNames: [],
  items: [],
};

jest.mock('expo-file-system', () => {
  const disk = jest.requireActual('node:fs');
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
      this.name = this.uri.split('/').at(-1);
    }
    get exists() {
      return disk.existsSync(this.uri);
    }
    delete = () => disk.rmSync(this.uri, { recursive: true });
  }
  class File extends Entry {
    get size() {
      return disk.statSync(this.uri).size;
    }
    // Android's writes what fits, and says nothing.
    write = (content) => disk.writeFileSync(this.uri, content.slice(0, mockPhone.space));
    move = async ({ uri }) => disk.renameSync(this.uri, uri);
    text = async () => disk.readFileSync(this.uri, 'utf8');
    bytes = async () => Uint8Array.from(disk.readFileSync(this.uri));
  }
  class Directory extends Entry {
    create = (options) => disk.mkdirSync(this.uri, { recursive: options?.idempotent ?? false });
    createFile = (name) => (disk.writeFileSync(`${this.uri}/${name}`, ''), new File(this, name));
    static async pickDirectoryAsync() {
      if (mockPhone.folder) return new Directory(mockPhone.folder);
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    }
    list = () => disk.readdirSync(this.uri).map((name) => new File(this, name));
  }
  const Paths = {
    document: mockRoot,
    cache: mockRoot,
    get availableDiskSpace() {
      return mockPhone.space;
    },
  };
  return { Directory, File, Paths };
});
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void mockPhone.shared.push(uri) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: async () => ({ assets: mockPhone.picked }) }));

globalThis.expo.modules.CloudBackup = {
  localNames: async () => mockPhone.localNames,
  query: async () => ({ items: mockPhone.items, isComplete: false }),
  excludeFromDeviceBackup: async (uri) => void mockPhone.excluded.push(uri),
};

const { cloud, localFolder } = jest.requireActual('../../../plugins/cloud-backup');
const { files } = jest.requireActual('./backupFiles');
const BYTES = Uint8Array.of(1, 2, 3);

beforeEach(() => (mockPhone.space = Infinity));
afterAll(() => fs.rmSync(mockRoot, { recursive: true }));

test('the note is kept where no backup takes it', async () => {
  expect(await cloud.readNote()).toBeNull();
  for (const text of ['first', 'second']) await cloud.writeNote(text);
  expect(await cloud.readNote()).toBe('second');
  if (Platform.OS === 'ios') expect(fs.readdirSync(mockPhone.excluded[0])).toEqual(['note.json']);
  else expect((await cloud.list()).files).toEqual([]);
});

test('what a restore replaced is kept where no backup takes it, whole or not at all', async () => {
  mockPhone.excluded = [];
  expect(await localFolder.list()).toEqual([]);
  await localFolder.write('one', BYTES);
  mockPhone.space = 2;
  await expect(localFolder.write('two', BYTES)).rejects.toMatchObject({ code: 'ERR_CLOUD_NO_SPACE' });
  expect([await localFolder.list(), await localFolder.read('one')]).toEqual([['one'], BYTES]);
  const folder = join(mockRoot, 'backup-private');
  expect(fs.readdirSync(join(folder, 'replaced'))).toEqual(['one']);
  if (Platform.OS === 'ios') expect(mockPhone.excluded).toContain(folder);
  else expect((await cloud.list()).files).toEqual([]);
  await localFolder.remove('one');
  expect(await localFolder.list()).toEqual([]);
});

test('a file counts as saved to a folder only once it has been read back', async () => {
  expect(await files.saveToFolder('mine.backup', BYTES)).toBe(false);
  mockPhone.folder = fs.mkdtempSync(join(mockRoot, 'chosen-'));
  mockPhone.space = 2;
  await expect(files.saveToFolder('short.backup', BYTES)).rejects.toThrow('did not read back');
  mockPhone.space = Infinity;
  expect(await files.saveToFolder('mine.backup', BYTES)).toBe(true);
  expect(fs.readdirSync(mockPhone.folder)).toEqual(['mine.backup']);
});

test('a saved file is shared whole or not at all, can be picked again, and goes when the cache is tidied', async () => {
  mockPhone.space = 2;
  await expect(files.save('short.backup', BYTES)).rejects.toThrow('cut short');
  mockPhone.space = Infinity;
  await files.save('mine.backup', BYTES);
  expect([mockPhone.shared, await files.pick()]).toEqual([[expect.stringMatching(/mine\.backup$/)], null]);
  const [uri] = mockPhone.shared;
  mockPhone.picked = [{ uri }];
  const picked = await files.pick();
  expect([picked.size, await picked.read()]).toEqual([3, BYTES]);
  await files.tidy();
  expect(fs.existsSync(uri)).toBe(false);
});

if (Platform.OS === 'android') {
  test('the folder that Android copies only ever holds whole files', async () => {
    await cloud.write('one', BYTES);
    mockPhone.space = 2;
    await expect(cloud.write('two', BYTES)).rejects.toMatchObject({ code: 'ERR_CLOUD_NO_SPACE' });
    expect([fs.readdirSync(join(mockRoot, 'backup')), await cloud.read('one')]).toEqual([['one'], BYTES]);
    expect(await cloud.list()).toEqual({
      files: [{ name: 'one', size: 3, isOnPhone: true, upload: null }],
      isComplete: true,
    });
    await cloud.remove('one');
    expect((await cloud.list()).files).toEqual([]);
  });
} else {
  test('a listing joins the folder and the query, and reads iCloud’s reasons', async () => {
    const item = (name, more) => ({
      name,
      size: 9,
      isDownloaded: true,
      isUploaded: false,
      uploadError: 0,
      ...more,
    });
    mockPhone.localNames = ['fresh', '.placeholder.icloud', 'sent', 'full', 'offline'];
    mockPhone.items = [
      item('sent', { isUploaded: true }),
      item('full', { uploadError: 4354 }),
      item('offline', { uploadError: 4355 }),
      item('elsewhere', { isUploaded: true, isDownloaded: false, size: 0 }),
    ];
    const listing = await cloud.list();
    expect([listing.isComplete, ...listing.files.map((file) => Object.values(file).join())]).toEqual([
      false,
      ...['fresh,,true,waiting', 'placeholder,,false,done', 'sent,9,true,done'],
      ...['full,9,true,full', 'offline,9,true,unreachable', 'elsewhere,,false,done'],
    ]);
  });
}
