// The store's last answer, as much of it as a screen may say.
import { clockAt, type LocalTime, localTime } from '../../../plugins/system-alarm';
import type { Entitlement } from '../storage/schema';
import type { Unlocked } from './unlocked';

export const dayAt = (at: number, now: LocalTime) => localTime({ ...clockAt(now), now: at }).date;

function kindOf(entitlement: Entitlement | null, unlocked: Unlocked) {
  if (!entitlement) return 'unknown';
  if (!entitlement.active) return entitlement.expiresAt === null ? 'never' : 'ended';
  if (!unlocked.calendars) return 'unheard';
  if (entitlement.doubtedSince !== undefined) return 'unconfirmed';
  if (entitlement.hasBillingIssue) return 'billingIssue';
  return entitlement.trial ? 'trial' : 'paid';
}

export const subscriptionStatus = (entitlement: Entitlement | null, unlocked: Unlocked, now: LocalTime) =>
  ({
    kind: kindOf(entitlement, unlocked),
    isActive: entitlement?.active === true,
    willRenew: entitlement?.willRenew === true,
    /** The day on which the period ends, or ended. */
    until: entitlement?.expiresAt ? dayAt(entitlement.expiresAt, now) : null,
    managementUrl: entitlement?.managementUrl ?? null,
  }) as const;

export type SubscriptionStatus = ReturnType<typeof subscriptionStatus>;
