// What the app believes of the subscription, once it has heard a reply.
import { DAY } from '../planning/units';
import type { Entitlement } from '../storage/schema';
import type { StoreReply } from './port';

const DOUBT_LASTS = DAY;

export type Belief = Omit<Entitlement, 'heardAt'>;

export const isNewer = (reply: StoreReply, known: StoreReply | null | undefined) =>
  reply.lastCheckedAt > (known?.lastCheckedAt ?? -Infinity);

/** The store has yet to confirm a purchase or an end. */
export const isUnconfirmed = (known: Belief | null | undefined) =>
  known?.isVouched === true || known?.doubtedSince !== undefined;

/**
 * Null for a reply that a later one has overtaken. RevenueCat can learn late of a renewal, or of a
 * purchase made while it was down. So if it first reports such a subscription as ended on Monday at
 * 22:05, that is believed only from a reply on Tuesday at 22:05 or later.
 */
export function beliefAfter(known: Belief | null, reply: StoreReply): Belief | null {
  if (reply.isVouched) return known?.active ? known : { ...reply, lastCheckedAt: known?.lastCheckedAt ?? 0 };
  if (!isNewer(reply, known)) return null;
  if (reply.active || !known?.active) return reply;
  const { lastCheckedAt } = reply;
  const { doubtedSince = lastCheckedAt } = known;
  const isDoubted = (reply.willRenew || known.isVouched) && lastCheckedAt - doubtedSince < DOUBT_LASTS;
  return isDoubted ? { ...known, lastCheckedAt, doubtedSince } : reply;
}
