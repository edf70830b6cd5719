import type { DatedNotices } from '../outputs/datedNotices';
import type { Entitlement } from '../storage/schema';

/** What the store says of the subscription. `lastCheckedAt` is the store's own time when it said so. */
export type StoreReply = Omit<Entitlement, 'heardAt' | 'doubtedSince'>;

/** The reply while RevenueCat is down and the phone's own store knows of a purchase. It has no dates to rely on. */
export const VOUCHED: StoreReply = {
  ...{ isVouched: true, active: true, trial: false, willRenew: true, hasBillingIssue: false },
  ...{ expiresAt: null, managementUrl: null, lastCheckedAt: 0 },
};

export interface Period {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

export interface Offer {
  id: string;
  /** As the store writes it, with its currency. */
  price: string;
  period: Period;
  /** Null unless this account is sure to get one. */
  trial: Period | null;
}

export type StoreProblem =
  | 'cancelled'
  /** Waiting for a parent's approval, or for a payment. */
  | 'pending'
  | 'unreachable'
  | 'notAllowed'
  | 'notOnSale'
  | 'alreadyOwned'
  /** It failed in a way that may still have charged. */
  | 'unconfirmed';

export class StoreError extends Error {
  constructor(readonly problem: StoreProblem) {
    // eslint-disable-next-line lingui/no-unlocalized-strings -- for developers
    super(`The store gave no result: ${problem}`);
  }
}

export type NoticeId = 'subscription-ending' | 'subscription-ended';

/** Soundless, since the store may be heard at any hour. */
export type StoreNotices = DatedNotices<NoticeId>;

export interface PracticeSwitches {
  isUnreachable: boolean;
  cancelsPurchases: boolean;
}

/** What the preview's store can be made to do. */
export interface PracticeControls {
  switches(): PracticeSwitches;
  set(change: Partial<PracticeSwitches>): void;
  endSubscription(): void;
}

/**
 * The app store. Any reply may be one that its SDK kept from earlier, and nothing marks it so. Only this
 * tells them apart: of two replies that the store really gave one after the other, the second has the later time.
 */
export interface StorePort {
  status(): Promise<StoreReply>;
  offers(): Promise<Offer[]>;
  /** Takes as long as the user does. */
  purchase(offerId: string): Promise<StoreReply>;
  restore(): Promise<StoreReply>;
  /** Hands on what the SDK learns by itself, such as the approval of a pending purchase. */
  onReply(listener: (reply: StoreReply) => void): void;
  links: { terms?: string; privacy?: string };
  notices: StoreNotices;
  practice?: PracticeControls;
}
