import pTimeout from 'p-timeout';

const TIMEOUT_MS = 10_000;

/**
 * An output follows the passes without ever holding one up. It sends one value at a time, of those
 * that pile up only the latest, and gives up waiting for a call that hangs. Each call gives a
 * promise for the time when nothing is left to send.
 */
export function latestWins<Value>(send: (value: Value) => Promise<unknown>, timeoutMs = TIMEOUT_MS) {
  let waiting: { value: Value } | null = null;
  let sending: Promise<void> | null = null;

  async function drain() {
    while (waiting) {
      const { value } = waiting;
      waiting = null;
      // A failure is left for the next value to put right.
      await pTimeout(send(value), { milliseconds: timeoutMs }).catch(() => {});
    }
    sending = null;
  }

  return (value: Value) => {
    waiting = { value };
    return (sending ??= Promise.resolve().then(drain));
  };
}
