// Telling the store's own word from what its SDK remembers.
import { DAY, MINUTE } from '../../../plugins/system-alarm';
import type { Snapshot } from '../engine/snapshot';
import { isNewer, isUnconfirmed } from './belief';
import { StoreError, type StorePort, type StoreReply } from './port';

const JUST_NOW = 5 * MINUTE;
const ASK_EVERY = DAY / 4;

export function within<T>(timeoutMs: number, call: Promise<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new StoreError('unreachable')), timeoutMs);
    call.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Rejects unless the store has a still later reply, which shows that it can be heard whatever the clock says. */
export async function askAgain(port: StorePort, reply: StoreReply): Promise<StoreReply> {
  const again = await port.status();
  if (!again.isVouched && !isNewer(again, reply)) throw new StoreError('unreachable');
  return again;
}

/** A reply that the store gave just now. One from another time is cached, or else the phone's clock is wrong. */
export async function confirmed(port: StorePort, reply: StoreReply, known: Snapshot | null) {
  const isJustNow = known !== null && Math.abs(known.now.epochMs - reply.lastCheckedAt) <= JUST_NOW;
  return isJustNow && isNewer(reply, known.entitlement) ? reply : askAgain(port, reply);
}

/** The store's last word is old or unconfirmed, or the period that it spoke of has run out since. */
export function isDue({ entitlement, now }: Snapshot): boolean {
  if (!entitlement || isUnconfirmed(entitlement)) return true;
  const { active, expiresAt, lastCheckedAt, heardAt } = entitlement;
  const age = now.epochMs - heardAt;
  const left = active && expiresAt !== null ? expiresAt - lastCheckedAt : Infinity;
  return Math.abs(age) >= ASK_EVERY || (left > 0 && age >= left);
}
