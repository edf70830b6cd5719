// From a chosen file, through what the question must say, to the restore.
import type { LiveCopy } from '../engine/engine';
import type { FeatureHost } from '../outputs/feature';
import { BackupError } from '../storage/backupError';
import { checkSize, makeBackup, openBackup, type OpenedFile } from './backupFile';
import { type Losses, lossesOf } from './losses';
import type { BackupPort, PickedFile } from './port';
import { whyNotOpened } from './problems';
import type { Replaced } from './replaced';

/** What a restore does to the data that is on this phone. */
export interface Replacing {
  /** Null if the data here cannot be compared with the backup. */
  losses: Losses | null;
  /** Why no copy of it can be kept. Null if one can. */
  notKept: 'unreadable' | 'notSetUp' | 'unwritable' | null;
}

/** A backup that has passed every check, and waits for the user's word. */
export interface Offer extends OpenedFile {
  /** The switch as it will be afterwards. */
  backupOn: boolean;
  /** Null on a phone with no places. */
  replacing: Replacing | null;
  /** The name of the copy, if this is one that an earlier restore kept. */
  bringsBack: string | null;
}

/** Null if no file was chosen. */
export type Opening = { offer: Offer } | { problem: string } | null;

interface Around {
  port: BackupPort;
  replaced: Replaced;
  /** Whether this phone was backing up, for when its data cannot say. */
  wasOn(): Promise<boolean>;
}

export function createRestoring(host: FeatureHost, { port, replaced, wasOn }: Around) {
  const { engine } = host;

  /** A phone that is in use keeps its own choice. A new one, or one that has lost its data, carries on as before. */
  async function switchAfter({ contents }: OpenedFile) {
    const snapshot = host.snapshot();
    if (snapshot?.morning) return snapshot.settings.backupOn;
    return contents.settings.backupOn || (snapshot?.settings.backupOn ?? (await wasOn()));
  }

  /** The copy is really made and written, so that the question promises only what can be done. */
  async function replacingBy({ contents }: OpenedFile): Promise<Replacing | null> {
    const snapshot = host.snapshot();
    if (snapshot?.contexts.length === 0) return null;
    try {
      const { file: live, now } = await engine.copy();
      const here = await makeBackup(live, now, port);
      const calendarSources = snapshot?.calendarSources ?? [];
      return {
        losses: lossesOf(
          { ...here.contents, calendarSources },
          contents,
          snapshot?.morning?.date ?? now.date,
        ),
        notKept: await replaced.tryKeeping(here.file).then(
          () => null,
          () => 'unwritable' as const,
        ),
      };
    } catch (error) {
      const isNotSetUp = error instanceof BackupError && error.fault === 'notSetUp';
      return { losses: null, notKept: isNotSetUp ? 'notSetUp' : 'unreadable' };
    }
  }

  /** `otherwise` is the reason to give if the file's bytes cannot be had. */
  async function open(
    choose: () => Promise<PickedFile | null>,
    otherwise: string,
    bringsBack: string | null = null,
  ): Promise<Opening> {
    try {
      const file = await choose();
      if (!file) return null;
      checkSize(file.size);
      const opened = await openBackup(await file.read(), port);
      const [backupOn, replacing] = [await switchAfter(opened), await replacingBy(opened)];
      return { offer: { ...opened, backupOn, replacing, bringsBack } };
    } catch (error) {
      return { problem: whyNotOpened(error, otherwise) };
    }
  }

  /** A copy that cannot be removed goes when it expires. */
  const discard = (name: string) => replaced.remove(name).catch(() => {});

  /** Made afresh, because a morning may have ended or been answered while the question was open. */
  async function keep({ file: live, now }: LiveCopy) {
    const name = await replaced.keep((await makeBackup(live, now, port)).file, now);
    return () => discard(name);
  }

  async function restore({ rows, contents, backupOn, replacing, bringsBack }: Offer) {
    const result = await engine.restore(
      { rows, backupOn, firstDate: contents.mornings.first },
      replacing?.notKept === null ? keep : undefined,
    );
    if (result.ok && bringsBack) await discard(bringsBack);
    return result;
  }

  return { open, restore };
}
