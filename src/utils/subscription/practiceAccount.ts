// A make-believe store account, for the preview and for the tests' stores.
import * as v from 'valibot';

import { DAY } from '../planning/units';
import type { StoreReply } from './port';

export const TRIAL_DAYS = 7;
const MONTH = 30 * DAY;

export const AccountSchema = v.object({
  /** Any trial ends here, and paid months follow. */
  paidFrom: v.number(),
  /** Null while it renews. */
  endsAt: v.nullable(v.number()),
});
/** Null until the first purchase. */
export type Account = v.InferOutput<typeof AccountSchema> | null;

export function replyAt(account: Account, now: number): StoreReply {
  const common = { hasBillingIssue: false, managementUrl: null, lastCheckedAt: now };
  if (!account) return { ...common, active: false, trial: false, willRenew: false, expiresAt: null };
  const { paidFrom, endsAt } = account;
  const monthsBegun = Math.max(0, Math.floor((now - paidFrom) / MONTH) + 1);
  const expiresAt = endsAt ?? paidFrom + monthsBegun * MONTH;
  return {
    ...common,
    active: now < expiresAt,
    trial: expiresAt <= paidFrom,
    willRenew: endsAt === null,
    expiresAt,
  };
}

/** Only the first purchase has a trial. */
export const afterPurchase = (account: Account, now: number): Account => ({
  paidFrom: account ? now : now + TRIAL_DAYS * DAY,
  endsAt: null,
});
