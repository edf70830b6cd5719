import { t } from '@lingui/core/macro';
import pLimit from 'p-limit';

import type { FeatureHost } from '../outputs/feature';
import { MINUTE } from '../planning/units';
import { makeBackup } from './backupFile';
import { backupsAmong, type CloudBackup, nameOf, outdatedBy } from './names';
import { createNotebook } from './note';
import type { BackupPort } from './port';
import { cloudProblem, TOO_SLOW, UPLOAD_PROBLEMS, whyNotListed, whyNotMade } from './problems';
import { backupChanged, backupForgotten, type BackupStatus } from './status';
import type { TimedCloud } from './timeLimits';

/** Android leaves its cloud copy as it is when the folder is empty, so this takes the backups' place. */
const OFF_MARKER = 'off';

/** Keeps the cloud's backup in step with the records, beside the engine's queue and one job at a time. */
export function createAutomaticBackup(host: FeatureHost, port: BackupPort, cloud: TimedCloud) {
  const { engine } = host;
  const notebook = createNotebook(cloud, port.randomId);
  const report = (change: Partial<BackupStatus>) => host.dispatch(backupChanged(change));
  const inTurn = pLimit(1);
  let waiting: Promise<void> | null = null;
  /** The revision that was last backed up, or tried. A failure waits for a change or a waking. */
  let triedRevision: number | null = null;
  let hasFailed = false;
  let mustLook = false;
  let lastWriteAt: number | undefined;
  let callOffTimer = () => {};

  /** Without a morning the app is not set up, and has nothing that a backup should be replaced with. */
  function isOn() {
    const snapshot = host.snapshot();
    return snapshot?.settings.backupOn === true && snapshot.morning !== null;
  }

  async function reportNote() {
    const { last, count } = await notebook.read();
    // Android's folder may hold what it brought from an earlier phone, and listing it contacts nobody.
    const inFolder = cloud.kind === 'android' ? backupsAmong((await cloud.list()).files).length : null;
    report({ lastAt: last?.at ?? null, hasCopies: (inFolder ?? count) > 0 });
  }

  /** Until a minute after the last backup. A clock that was set back far holds nothing up. */
  async function timeToWait() {
    const lastAt = lastWriteAt ?? (await notebook.read()).last?.at ?? -Infinity;
    return MINUTE - Math.abs((host.snapshot()?.now.epochMs ?? 0) - lastAt);
  }

  /** Tells whether the records differed from the last backup. */
  async function backUp(): Promise<boolean> {
    const { installation, count, last } = await notebook.read();
    const { file: live, now } = await engine.copy();
    const { file, digest, contents } = await makeBackup(live, now, port);
    if (digest === last?.digest || !isOn()) return false;
    const series = Math.abs(Math.round(contents.settings.setUp?.at ?? 0)).toString(36);
    const name = nameOf({ made: now, installation, series, number: count + 1 });
    // Counted first, because a write that is given up on, or dies, may still leave its file.
    await notebook.write({ count: count + 1 });
    await cloud.write(name, file).catch(async (error: { code?: string }) => {
      if (error.code !== TOO_SLOW) await notebook.write({ count });
      throw error;
    });
    lastWriteAt = now.epochMs;
    await notebook.write({ last: { name, size: file.length, digest, at: now.epochMs } });
    report({ isUploaded: false });
    return true;
  }

  async function backUpIfDue(): Promise<boolean> {
    if (triedRevision === engine.revision()) return false;
    try {
      const wait = await timeToWait();
      if (wait > 0) {
        callOffTimer();
        callOffTimer = port.after(wait, () => void engine.refresh());
        return false;
      }
      triedRevision = engine.revision();
      const isNew = await backUp();
      hasFailed = false;
      report({ writeProblem: null });
      return isNew;
    } catch (error) {
      [triedRevision, hasFailed] = [engine.revision(), true];
      report({ writeProblem: whyNotMade(error) });
      return false;
    }
  }

  /** All the cloud's backups, newest first. What it says of this phone's last one is reported on the way. */
  async function list() {
    const { installation, last } = await notebook.read();
    const { files, isComplete } = await cloud.list().catch((error: unknown) => {
      report({ isUploaded: false, cloudProblem: whyNotListed(error) });
      throw error;
    });
    const backups = backupsAmong(files);
    const newest = backups.find(({ name, size }) => name === last?.name && (size ?? last.size) === last.size);
    const { upload } = newest ?? {};
    const problem = upload === 'full' || upload === 'unreachable' ? t(UPLOAD_PROBLEMS[upload]) : null;
    // A listing can be overtaken by the next backup.
    if (last === (await notebook.read()).last)
      report({ isUploaded: upload === 'done', cloudProblem: problem });
    return { backups, isComplete, installation, newest, isLost: isComplete && last !== null && !newest };
  }

  /** Removes what the last backup has outdated. Tells whether that backup is gone, as after a change of account. */
  async function tidy(): Promise<boolean> {
    const listing = await list().catch(() => null);
    const outdated = listing?.newest ? outdatedBy(listing.newest, listing.backups) : [];
    for (const { name } of outdated) await cloud.remove(name).catch(() => {});
    return listing?.isLost ?? false;
  }

  async function backUpAndTidy() {
    const isAskedToLook = mustLook;
    [waiting, mustLook] = [null, false];
    if (!isOn()) return;
    if (await backUpIfDue()) await tidy();
    else if (isAskedToLook && (await tidy())) {
      await notebook.write({ last: null });
      triedRevision = null;
      if (await backUpIfDue()) await tidy();
    }
    await reportNote();
  }

  const keepUp = () =>
    (waiting ??= inTurn(backUpAndTidy).catch((error) => void report({ writeProblem: whyNotMade(error) })));

  /** `all` takes other phones' backups too. Android's folder is this phone's alone, so there it is implied. */
  async function removeCopies(all: boolean) {
    await cloud.writesEnded();
    const { backups, isComplete, installation } = await list();
    const isMeant = (backup: CloudBackup) =>
      all || cloud.kind === 'android' || backup.installation === installation;
    const meant = backups.filter(isMeant);
    for (const { name } of meant) await cloud.remove(name);
    if (cloud.kind === 'android' && meant.length > 0) await cloud.write(OFF_MARKER, Uint8Array.of(0));
    triedRevision = null;
    if (!isComplete) throw new Error('The cloud may hold more than it has listed.');
    await notebook.write({ count: 0, last: null });
    await reportNote();
  }

  return {
    list,

    /** Costs nothing after a pass that wrote nothing. */
    published: () => (isOn() && triedRevision !== engine.revision() ? keepUp() : undefined),

    /** Tries again what failed, and asks the cloud what became of the last backup. */
    check() {
      if (hasFailed) triedRevision = null;
      mustLook = true;
      return keepUp();
    },

    reportNote,

    wasOn: async () => (await notebook.read()).last !== null,

    /**
     * Removes the backups, and then does what must follow before any new one is made. It is given the reason
     * if they could not all be removed. Dying in between leaves backup on, and the next launch makes a new one.
     */
    removeCopies: <Result>(all: boolean, then: (problem: string | null) => Promise<Result>) =>
      inTurn(() =>
        removeCopies(all)
          .then(
            () => null,
            (error: unknown) => cloudProblem(error, t`Try again in a moment.`),
          )
          .then(then),
      ),

    switchedOff: () =>
      inTurn(async () => {
        triedRevision = null;
        report({ lastAt: null, isUploaded: false, writeProblem: null, cloudProblem: null });
        await notebook.write({ last: null });
      }),

    /** Backups that the user chose to keep now belong to an earlier installation, and nothing replaces them. */
    erased: () =>
      inTurn(async () => {
        if (cloud.kind === 'android') await removeCopies(true);
        host.dispatch(backupForgotten());
        await notebook.beginAfresh();
      }),
  };
}

export type AutomaticBackup = ReturnType<typeof createAutomaticBackup>;
