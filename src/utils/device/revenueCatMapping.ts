// RevenueCat's customers, packages and errors, in the app's own terms.
import Purchases, {
  type CustomerInfo,
  INTRO_ELIGIBILITY_STATUS,
  type IntroEligibility,
  PURCHASES_ERROR_CODE as CODE,
  type PurchasesPackage,
} from 'react-native-purchases';

import {
  type Offer,
  type Period,
  StoreError,
  type StoreProblem,
  type StoreReply,
  VOUCHED,
} from '../subscription';

const ENTITLEMENT = 'pro';

/**
 * While RevenueCat is down, the SDK works a reply out from the phone's own store, and dates it by the
 * phone's clock. That can show a purchase, but never an end, so without a purchase it gives null.
 */
export function replyOf({ entitlements, requestDate, managementURL }: CustomerInfo): StoreReply | null {
  const pro = entitlements.all[ENTITLEMENT];
  if (entitlements.verification === Purchases.VERIFICATION_RESULT.VERIFIED_ON_DEVICE)
    return pro?.isActive ? VOUCHED : null;
  const lastCheckedAt = Date.parse(requestDate);
  const expiresAt = pro?.expirationDate ? Date.parse(pro.expirationDate) : null;
  const hasBillingIssue = Boolean(pro?.billingIssueDetectedAt);
  // The SDK may judge `isActive` by the phone's clock, so it counts only where the store's dates cannot say.
  const isInPeriod = expiresAt !== null && expiresAt > lastCheckedAt;
  const isActiveBeyondIt = pro?.isActive === true && (expiresAt === null || hasBillingIssue);
  return {
    ...{ lastCheckedAt, expiresAt, hasBillingIssue },
    active: isInPeriod || isActiveBeyondIt,
    trial: pro?.periodType === 'TRIAL',
    willRenew: pro?.willRenew ?? false,
    managementUrl: managementURL ?? null,
  };
}

const UNITS = { D: 'day', W: 'week', M: 'month', Y: 'year' } as const;

/** From an ISO 8601 duration, such as P1M. */
function periodOf(duration: string | null | undefined): Period | null {
  const [, count, unit] = /^P(\d+)([DWMY])$/.exec(duration ?? '') ?? [];
  return unit ? { count: Number(count), unit: UNITS[unit as keyof typeof UNITS] } : null;
}

/** Null for what does not renew by the period, since the Paywall's terms would be untrue of it. */
export function offerOf(
  { identifier, product }: PurchasesPackage,
  eligibility?: IntroEligibility,
): Offer | null {
  const { defaultOption, introPrice, priceString, subscriptionPeriod } = product;
  const period = periodOf(subscriptionPeriod);
  if (!period || defaultOption?.isPrepaid) return null;
  // Google lists only the offers that the account can have. Apple lists its offer for everyone.
  const isEligible = eligibility?.status === INTRO_ELIGIBILITY_STATUS.INTRO_ELIGIBILITY_STATUS_ELIGIBLE;
  const appleTrial = isEligible && introPrice?.price === 0 ? introPrice.period : null;
  const trial = periodOf(defaultOption?.freePhase?.billingPeriod.iso8601 ?? appleTrial);
  return { id: identifier, price: priceString, period, trial };
}

const PROBLEMS: Partial<Record<string, StoreProblem>> = {
  [CODE.PURCHASE_CANCELLED_ERROR]: 'cancelled',
  [CODE.PAYMENT_PENDING_ERROR]: 'pending',
  [CODE.NETWORK_ERROR]: 'unreachable',
  [CODE.OFFLINE_CONNECTION_ERROR]: 'unreachable',
  [CODE.PURCHASE_NOT_ALLOWED_ERROR]: 'notAllowed',
  [CODE.PRODUCT_NOT_AVAILABLE_FOR_PURCHASE_ERROR]: 'notOnSale',
  [CODE.CONFIGURATION_ERROR]: 'notOnSale',
  [CODE.PRODUCT_ALREADY_PURCHASED_ERROR]: 'alreadyOwned',
  [CODE.RECEIPT_ALREADY_IN_USE_ERROR]: 'alreadyOwned',
};

export const storeErrorOf = (error: unknown) =>
  error instanceof StoreError
    ? error
    : new StoreError(PROBLEMS[(error as { code?: string } | null)?.code ?? ''] ?? 'unconfirmed');
