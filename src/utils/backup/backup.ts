import { msg, t } from '@lingui/core/macro';

import type { Result } from '../engine/engine';
import type { Feature, FeatureHost } from '../outputs/feature';
import { BackupError } from '../storage/backupError';
import { StorageError } from '../storage/database';
import { makeBackup } from './backupFile';
import { createAutomaticBackup } from './automaticBackup';
import type { BackupPort } from './port';
import { whyNotMade } from './problems';
import { createReplaced, type ReplacedCopy } from './replaced';
import { createRestoring } from './restoring';
import { type FoundBackup, type Search, search } from './search';
import { backupChanged } from './status';
import { withTimeLimits } from './timeLimits';

export type Saving = { savedAs: string } | { problem: string };

const NOT_DOWNLOADED = msg`That backup could not be downloaded. Check the connection and try again.`;
const NOT_READ = msg`That file could not be read.`;
const NO_FOLDER = msg`No folder was chosen, so no file was saved.`;
const NOT_SAVED_THERE = msg`The file could not be saved there. Choose another folder, or free some space.`;
const REPLACED_NOT_REMOVED = msg`The data that a restore replaced could not be removed, so your data was not deleted. Try again.`;

const fileName = ({ date }: { date: string }) => `wake-time-planner-${date}.backup`;

const notRemoved = (problem: string) => `${t`The backups could not be removed.`} ${problem}`;

/** Makes, finds and restores backups. Each call that can fail gives the reason in the user's words. */
export function createBackup(host: FeatureHost, port: BackupPort) {
  const { engine } = host;
  const cloud = port.cloud && withTimeLimits(port.cloud, port.after);
  const automatic = cloud && createAutomaticBackup(host, port, cloud);
  const replaced = createReplaced(port.localFolder, (copies) =>
    host.dispatch(backupChanged({ replaced: copies })),
  );
  const wasOn = async () => (await automatic?.wasOn().catch(() => false)) ?? false;
  const { open, restore } = createRestoring(host, { port, replaced, wasOn });

  async function freshBackup() {
    const { file: live, now } = await engine.copy();
    return { file: (await makeBackup(live, now, port)).file, made: now };
  }

  /** Android's folder is about to be emptied, and may hold the only records that can be read. */
  async function newestInFolder(error: unknown) {
    const isDataAtFault = error instanceof BackupError || error instanceof StorageError;
    const newest =
      isDataAtFault && cloud?.kind === 'android' ? (await automatic?.list())?.backups[0] : undefined;
    if (!cloud || !newest) throw error;
    return { file: await cloud.read(newest.name), made: newest.made };
  }

  async function saveFile() {
    try {
      const { file, made } = await freshBackup();
      await port.files.save(fileName(made), file);
      return null;
    } catch (error) {
      return whyNotMade(error);
    }
  }

  /** Not by the share sheet, which reports no cancelling, and whose app may read the file after its deletion. */
  async function saveBeforeRemoval(): Promise<Saving> {
    try {
      const { file, made } = await freshBackup().catch(newestInFolder);
      const savedAs = fileName(made);
      return (await port.files.saveToFolder(savedAs, file)) ? { savedAs } : { problem: t(NO_FOLDER) };
    } catch (error) {
      return { problem: whyNotMade(error, t(NOT_SAVED_THERE)) };
    }
  }

  async function setSwitch(backupOn: boolean) {
    const result = await engine.submit({ type: 'changeSettings', change: { backupOn } });
    if (result.ok && !backupOn) void automatic?.switchedOff().catch(() => {});
    return result.ok ? null : (result.errors.form ?? null);
  }

  const feature = {
    published: ({ now }) => Promise.allSettled([automatic?.published(), replaced.noteTime(now.epochMs)]),
    // While the data cannot be opened, the copies are offered and do not age.
    failed: () => void replaced.report().catch(() => {}),
    woken: async () => automatic?.check(),
    erased: () => Promise.allSettled([automatic?.erased(), replaced.removeAll(), port.files.tidy()]),
  } satisfies Feature;

  return {
    ...feature,
    cloudKind: cloud?.kind ?? null,

    /** Brings the status up to date, for a screen that shows it. It contacts no cloud while backup is off. */
    check: () => Promise.allSettled([automatic?.reportNote(), automatic?.check()]),

    switchOn: () => setSwitch(true),

    /** It goes off even if the backups cannot be removed. Android would go on copying any that stayed. */
    switchOff: (removesCopies: boolean) =>
      automatic && (removesCopies || cloud?.kind === 'android')
        ? automatic.removeCopies(
            false,
            async (problem) => (await setSwitch(false)) ?? (problem && notRemoved(problem)),
          )
        : setSwitch(false),

    /** Deletes nothing unless this phone's backups are gone, since afterwards they no longer count as its own. */
    removeCopiesAnd: (deleteAllData: () => Promise<Result>) =>
      automatic?.removeCopies(false, async (problem): Promise<Result> =>
        problem
          ? { ok: false, errors: { form: `${notRemoved(problem)} ${t`Your data was not deleted.`}` } }
          : deleteAllData(),
      ) ?? deleteAllData(),

    /** The same for what restores replaced, so that dying half-way leaves none of it behind. */
    removeReplacedAnd: (deleteAllData: () => Promise<Result>) =>
      replaced
        .removeAll()
        .then(deleteAllData, (): Result => ({ ok: false, errors: { form: t(REPLACED_NOT_REMOVED) } })),

    /** Those of other phones too. */
    removeAllCopies: async () =>
      automatic?.removeCopies(true, async (problem) => problem && notRemoved(problem)) ?? null,

    saveFile,
    saveBeforeRemoval,

    search: (onResult: (search: Search) => void) =>
      automatic ? search(automatic, port, onResult) : () => {},

    openFile: () => open(port.files.pick, t(NOT_READ)),

    openFound: ({ name, size, isOnPhone }: FoundBackup) =>
      open(
        async () => cloud && { size, read: () => cloud.read(name) },
        t(isOnPhone ? NOT_READ : NOT_DOWNLOADED),
      ),

    openReplaced: ({ name }: ReplacedCopy) =>
      open(async () => ({ size: null, read: () => replaced.read(name) }), t(NOT_READ), name),

    restore,
  };
}
