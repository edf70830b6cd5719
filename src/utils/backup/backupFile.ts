// The backup file, whose format docs/backup.md describes: a heading, a checksum, and all that it covers.

import type { LocalTime } from '../../../plugins/system-alarm';
import { dateOf, isRealDate, modulo } from '../planning/days';
import { MINUTE } from '../planning/units';
import { BackupError, failingAs } from '../storage/backupError';
import { afterHeader, bytesOf, textOf, withCheckedFile } from '../storage/checkFile';
import type { Contents } from '../storage/checkValues';
import { readUserRows, type UserRows } from '../storage/wholeFile';
import type { BackupPort } from './port';

export const MAX_FILE_MB = 50;

// eslint-disable-next-line lingui/no-unlocalized-strings -- part of the file format
const HEADING = 'Wake Time Planner backup\n';
const CHECKSUM_LENGTH = 64;
const CHECKED_FROM = HEADING.length + CHECKSUM_LENGTH + 1;
const VERSION = 1;
const LONGEST_DETAILS = 64;
const DETAILS = /^(\d+) (\d+) (\S+) (\d+)\n/;
/** "WTPB", where a live database's header has 0. One that has lost its checksum then cannot pass as a bare file. */
const APPLICATION_ID = 0x57545042;
const APPLICATION_ID_AT = 68;

type Tools = Pick<BackupPort, 'openInMemory' | 'sha256'>;

/** As the clock read where the backup was made. */
export type Made = Pick<LocalTime, 'date' | 'minutes'>;

export interface OpenedFile {
  /** For a bare database, when it was last used. Null if it does not say. */
  made: Made | null;
  contents: Contents;
  rows: UserRows;
}

const hex = (bytes: Uint8Array) => Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');

function prefixed(text: string, bytes: Uint8Array) {
  const all = new Uint8Array(text.length + bytes.length);
  all.set(bytesOf(text));
  all.set(bytes, text.length);
  return all;
}

/** From the live database's file. It passes the checks of a restore, so what is backed up can be restored. */
export async function makeBackup(live: Uint8Array, { date, minutes }: Made, tools: Tools) {
  const { database, contents } = await withCheckedFile(live, tools.openInMemory, async (checked) => {
    await checked.copy.execAsync(`PRAGMA application_id = ${APPLICATION_ID}; VACUUM`);
    return { ...checked, database: await checked.copy.serializeAsync() };
  });
  const covered = prefixed(`${VERSION} ${database.length} ${date} ${minutes}\n`, database);
  return {
    file: prefixed(`${HEADING}${hex(await tools.sha256(covered))}\n`, covered),
    /** The same for the same records, whenever the backup is made. */
    digest: hex(await tools.sha256(afterHeader(database))),
    contents,
  };
}

export function checkSize(bytes: number | null) {
  if (bytes !== null && bytes > MAX_FILE_MB * 1e6) throw new BackupError('tooLarge');
}

async function unseal(file: Uint8Array, { sha256 }: Tools): Promise<{ made: Made; database: Uint8Array }> {
  const covered = file.subarray(CHECKED_FROM);
  const [line = '', version, length, date = '', minutes] =
    DETAILS.exec(textOf(covered.subarray(0, LONGEST_DETAILS))) ?? [];
  const database = covered.subarray(line.length);
  const isShort = covered.length < LONGEST_DETAILS;
  const checksum = textOf(file.subarray(HEADING.length, CHECKED_FROM));
  if (isShort || checksum !== `${hex(await sha256(covered))}\n`) {
    throw new BackupError(isShort || database.length < Number(length) ? 'cutShort' : 'damaged');
  }
  if (Number(version) !== VERSION) throw new BackupError('newer');
  if (!isRealDate(date) || Number(minutes) >= 1440) throw new BackupError('unexpectedValues');
  return { made: { date, minutes: Number(minutes) }, database };
}

function bareDatabase(file: Uint8Array) {
  const header = new DataView(file.buffer, file.byteOffset, file.length);
  const id = file.length >= APPLICATION_ID_AT + 4 ? header.getUint32(APPLICATION_ID_AT) : 0;
  if (id !== 0) throw new BackupError(id === APPLICATION_ID ? 'damaged' : 'foreign');
  return { made: null, database: file };
}

function madeAt(localMs: number | null): Made | null {
  if (localMs === null || Number.isNaN(new Date(localMs).getTime())) return null;
  const minute = Math.floor(localMs / MINUTE);
  return { date: dateOf(Math.floor(minute / 1440)), minutes: modulo(minute, 1440) };
}

/** Takes a backup, or the app's bare database file. Rejects with a `BackupError` for anything else. */
export async function openBackup(file: Uint8Array, tools: Tools): Promise<OpenedFile> {
  if (file.length === 0) throw new BackupError('empty');
  checkSize(file.length);
  const isSealed = HEADING.startsWith(textOf(file.subarray(0, HEADING.length)));
  const { made, database } = isSealed ? await unseal(file, tools) : bareDatabase(file);
  return withCheckedFile(database, tools.openInMemory, async ({ copy, contents, lastUsedAt }) => ({
    made: made ?? madeAt(lastUsedAt),
    contents,
    rows: await readUserRows(copy).catch(failingAs('unexpectedValues')),
  }));
}
