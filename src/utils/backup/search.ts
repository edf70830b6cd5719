import type { AutomaticBackup } from './automaticBackup';
import type { CloudBackup } from './names';
import type { BackupPort } from './port';
import { whyNotListed } from './problems';

const PAUSE_MS = 3000;
/** On a new iPhone the first listings can be complete and empty, before iCloud has been heard from. */
const LOOKS_BEFORE_NONE = 6;

export interface FoundBackup extends CloudBackup {
  isOwn: boolean;
}

export interface Search {
  /** Newest first. */
  found: FoundBackup[];
  /** While this is true, an empty list does not mean that there are none. */
  isLooking: boolean;
  problem: string | null;
}

export const STILL_LOOKING: Search = { found: [], isLooking: true, problem: null };

/** Lists the cloud's backups again and again, until the function that it gives is called. */
export function search(automatic: AutomaticBackup, port: BackupPort, onResult: (search: Search) => void) {
  let isStopped = false;
  let callOff = () => {};
  let completeLooks = 0;

  async function look(): Promise<Search> {
    const { backups, isComplete, installation } = await automatic.list();
    completeLooks = isComplete ? completeLooks + 1 : 0;
    const needed = port.cloud?.kind === 'icloud' && backups.length === 0 ? LOOKS_BEFORE_NONE : 1;
    const found = backups.map((backup) => ({ ...backup, isOwn: backup.installation === installation }));
    return { found, isLooking: completeLooks < needed, problem: null };
  }

  async function keepLooking() {
    const result = await look().catch((error: unknown) => {
      completeLooks = 0;
      return { found: [], isLooking: false, problem: whyNotListed(error) };
    });
    if (isStopped) return;
    onResult(result);
    callOff = port.after(PAUSE_MS, () => void keepLooking());
  }

  void keepLooking();
  return () => {
    isStopped = true;
    callOff();
  };
}
