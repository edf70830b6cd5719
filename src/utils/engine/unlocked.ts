import { DAY } from '../planning/units';
import type { Entitlement } from '../storage/schema';

export const FREE_HISTORY_DAYS = 7;
export const DAYS_WITHOUT_STORE = 3;

export interface Unlocked {
  /** The alarm module and the background task arm morning after morning. */
  backgroundArming: boolean;
  wholeHistory: boolean;
  calendars: boolean;
  watch: boolean;
  /** Locked because the store said so, and not because it could not be asked. */
  isConfirmedLocked: boolean;
}

export interface Standing {
  /** False for a build without a store key, which has nothing to sell. */
  hasStore: boolean;
  /** The data was set up before there was a subscription. */
  earlyUser: boolean;
  entitlement: Entitlement | null;
}

/** Either stamp will do: the clock may have been wrong when the store answered, and be right now. */
const isRecent = ({ heardAt, lastCheckedAt }: Entitlement, now: number) =>
  [heardAt, lastCheckedAt].some((at) => Math.abs(now - at) <= DAYS_WITHOUT_STORE * DAY);

/**
 * Only the store's word ends a subscription: the phone's clock is never held against its expiry. That
 * clock says only how old the word is, so setting it back buys no time.
 */
export function unlocked({ hasStore, earlyUser, entitlement }: Standing, now: number): Unlocked {
  const isActive = !hasStore || entitlement?.active === true;
  const isFresh = !hasStore || (entitlement !== null && isRecent(entitlement, now));
  return {
    backgroundArming: isActive || earlyUser,
    wholeHistory: (isActive && isFresh) || earlyUser,
    calendars: isActive && isFresh,
    watch: isActive && isFresh,
    isConfirmedLocked: !isActive && entitlement !== null,
  };
}
