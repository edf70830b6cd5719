import { latestWins } from '../outputs/latestWins';

/**
 * Keeps an output at the newest message. `deliver` resolves to whether the output now holds it. A
 * failure is tried again at the next call, and a slow call that lands after a newer one is put right.
 */
export function keepInStep(deliver: (message: string) => Promise<boolean>) {
  let wanted: string | null = null;
  let held: string | null = null;
  let isDoubted = false;

  const sync: () => Promise<void> = latestWins<void>(async () => {
    const message = wanted;
    if (message === null || (message === held && !isDoubted)) return;
    [held, isDoubted] = [null, false];
    if (!(await deliver(message))) return;
    held = message;
    void sync();
  });

  return {
    show(message: string) {
      wanted = message;
      return sync();
    },
    /** For an output that may have lost what it held. */
    showAgain() {
      isDoubted = true;
      void sync();
    },
  };
}
