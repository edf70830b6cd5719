const TIMEOUT_MS = 10_000;

/**
 * An output follows the passes without ever holding one up. It sends one value at a time, of those
 * that pile up only the latest, and gives up waiting for a call that hangs.
 */
export function latestWins<Value>(send: (value: Value) => Promise<unknown>, timeoutMs = TIMEOUT_MS) {
  let waiting: { value: Value } | null = null;
  let isSending = false;

  async function drain() {
    isSending = true;
    while (waiting) {
      const { value } = waiting;
      waiting = null;
      let timer: ReturnType<typeof setTimeout> | undefined;
      const timeout = new Promise((resolve) => (timer = setTimeout(resolve, timeoutMs)));
      // A failure is left for the next value to put right.
      await Promise.race([send(value).catch(() => {}), timeout]);
      clearTimeout(timer);
    }
    isSending = false;
  }

  return (value: Value) => {
    waiting = { value };
    if (!isSending) void drain();
  };
}
