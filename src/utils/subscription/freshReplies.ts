// Telling the store's own word from what its SDK remembers.
import pTimeout from 'p-timeout';

import type { Snapshot } from '../engine/snapshot';
import { HOUR, MINUTE } from '../planning/units';
import { isNewer, isUnconfirmed } from './belief';
import { StoreError, type StorePort, type StoreReply } from './port';

const JUST_NOW = 5 * MINUTE;
const ASK_EVERY = 6 * HOUR;

export const within = <Reply>(milliseconds: number, call: Promise<Reply>) =>
  pTimeout(call, { milliseconds, message: new StoreError('unreachable') });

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
