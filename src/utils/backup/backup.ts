import type { Result } from '../engine/engine';
import type { Feature, FeatureHost } from '../outputs/feature';
import { BackupError } from '../storage/backupError';
import { StorageError } from '../storage/database';
import { checkSize, makeBackup, openBackup, type OpenedFile } from './backupFile';
import { createKeeper } from './keeper';
import type { BackupPort, PickedFile } from './port';
import { whyNotMade, whyNotOpened } from './problems';
import { type FoundBackup, type Search, search } from './search';
import { withTimeLimits } from './timeLimits';

/** A backup that has passed every check, and waits for the user's word. */
export interface Offer extends OpenedFile {
  /** The switch as it will be afterwards. */
  backupOn: boolean;
}

/** Null if no file was chosen. */
export type Opening = { offer: Offer } | { problem: string } | null;

const NOT_DOWNLOADED = 'That backup could not be downloaded. Check the connection and try again.';
const NOT_READ = 'That file could not be read.';

const notRemoved = (problem: string) => `The backups could not be removed. ${problem}`;

/** Makes, finds and restores backups. Each call that can fail gives the reason in the user's words. */
export function createBackup(host: FeatureHost, port: BackupPort) {
  const { engine } = host;
  const cloud = port.cloud && withTimeLimits(port.cloud, port.after);
  const keeper = cloud && createKeeper(host, port, cloud);

  /** A phone that is in use keeps its own choice. A new one, or one that has lost its data, carries on as before. */
  async function switchAfter({ contents }: OpenedFile) {
    const snapshot = host.snapshot();
    if (snapshot?.morning) return snapshot.settings.backupOn;
    const isOnHere = snapshot?.settings.backupOn ?? (await keeper?.wasOn().catch(() => false));
    return contents.settings.backupOn || isOnHere === true;
  }

  async function open(choose: () => Promise<PickedFile | null>, otherwise: string): Promise<Opening> {
    try {
      const file = await choose();
      if (!file) return null;
      checkSize(file.size);
      const opened = await openBackup(await file.read(), port);
      return { offer: { ...opened, backupOn: await switchAfter(opened) } };
    } catch (error) {
      return { problem: whyNotOpened(error, otherwise) };
    }
  }

  async function freshBackup() {
    const { file: live, now } = await engine.copy();
    return { file: (await makeBackup(live, now, port)).file, made: now };
  }

  /** Android's folder is about to be emptied, and may hold the only records that can be read. */
  async function newestInFolder(error: unknown) {
    const isDataAtFault = error instanceof BackupError || error instanceof StorageError;
    const newest =
      isDataAtFault && cloud?.kind === 'android' ? (await keeper?.list())?.backups[0] : undefined;
    if (!cloud || !newest) throw error;
    return { file: await cloud.read(newest.name), made: newest.made };
  }

  async function save(making: Promise<{ file: Uint8Array; made: { date: string } }>) {
    try {
      const { file, made } = await making;
      await port.files.save(`wake-time-planner-${made.date}.backup`, file);
      return null;
    } catch (error) {
      return whyNotMade(error);
    }
  }

  async function setSwitch(backupOn: boolean) {
    const result = await engine.submit({ type: 'changeSettings', change: { backupOn } });
    if (result.ok && !backupOn) void keeper?.switchedOff().catch(() => {});
    return result.ok ? null : (result.errors.form ?? null);
  }

  const feature = {
    published: () => keeper?.published(),
    woken: async () => keeper?.check(),
    erased: () => Promise.allSettled([keeper?.erased(), port.files.tidy()]),
  } satisfies Feature;

  return {
    ...feature,
    cloudKind: cloud?.kind ?? null,

    /** Brings the status up to date, for a screen that shows it. It contacts no cloud while backup is off. */
    check: () => Promise.allSettled([keeper?.reportNote(), keeper?.check()]),

    switchOn: () => setSwitch(true),

    /** It goes off even if the backups cannot be removed. Android would go on copying any that stayed. */
    switchOff: (removesCopies: boolean) =>
      keeper && (removesCopies || cloud?.kind === 'android')
        ? keeper.removeCopies(
            false,
            async (problem) => (await setSwitch(false)) ?? (problem && notRemoved(problem)),
          )
        : setSwitch(false),

    /** Deletes nothing unless this phone's backups are gone, since afterwards they no longer count as its own. */
    removeCopiesAnd: (deleteAllData: () => Promise<Result>) =>
      keeper?.removeCopies(false, async (problem): Promise<Result> =>
        problem
          ? { ok: false, errors: { form: `${notRemoved(problem)} Your data was not deleted.` } }
          : deleteAllData(),
      ) ?? deleteAllData(),

    /** Those of other phones too. */
    removeAllCopies: async () =>
      keeper?.removeCopies(true, async (problem) => problem && notRemoved(problem)) ?? null,

    saveFile: () => save(freshBackup()),
    saveBeforeRemoval: () => save(freshBackup().catch(newestInFolder)),

    search: (onResult: (search: Search) => void) => (keeper ? search(keeper, port, onResult) : () => {}),

    openFile: () => open(port.files.pick, NOT_READ),

    openFound: ({ name, size, isOnPhone }: FoundBackup) =>
      open(
        async () => cloud && { size, read: () => cloud.read(name) },
        isOnPhone ? NOT_READ : NOT_DOWNLOADED,
      ),

    restore: ({ rows, contents, backupOn }: Offer) =>
      engine.restore({ rows, backupOn, firstDate: contents.mornings.first }),
  };
}
