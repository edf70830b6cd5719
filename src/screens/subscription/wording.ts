import {
  DAYS_WITHOUT_STORE,
  type Offer,
  type Outcome,
  type Period,
  type Status,
} from '../../hooks/useSubscription';
import { counted, fullDate } from '../../utils/format/dates';

const lengthOf = ({ count, unit }: Period) => counted(count, unit);

/** As "£2.49 a month" or "£6.99 every 3 months". */
export const priceLine = ({ price, period }: Offer) =>
  period.count === 1 ? `${price} a ${period.unit}` : `${price} every ${lengthOf(period)}`;

export const trialLine = ({ trial }: Offer) => trial && `After ${lengthOf(trial)} free`;

export function renewalTerms(offer: Offer, storeName: string): string {
  return offer.trial
    ? `It is free for ${lengthOf(offer.trial)}, then costs ${priceLine(offer)}. It renews by itself unless you cancel in ${storeName} at least 24 hours before the trial or a paid period ends. Subscribing is optional.`
    : `It costs ${priceLine(offer)}, from today. It renews by itself unless you cancel in ${storeName} at least 24 hours before a period ends. Subscribing is optional.`;
}

export const LOCKED_BY_SILENCE = `The store has not answered for ${DAYS_WITHOUT_STORE} days, so paid features are locked. Your alarms go on.`;

export function statusLine({ kind, willRenew, until }: Status): string {
  const day = until && fullDate(until);
  switch (kind) {
    case 'unknown':
      return 'Limited mode. The store has not answered yet.';
    case 'never':
      return 'Limited mode';
    case 'ended':
      return `Limited mode since ${day}`;
    case 'unheard':
      return LOCKED_BY_SILENCE;
    case 'unconfirmed':
      return 'Waiting for the store to confirm your subscription. Nothing is locked.';
    case 'billingIssue':
      return 'The store could not take your payment. Update it to stay subscribed.';
    case 'trial':
      return `Free trial until ${day}${willRenew ? ', then paid' : '. It will not renew.'}`;
    case 'paid':
      return day ? `Subscribed. ${willRenew ? 'Renews' : 'Ends'} on ${day}.` : 'Subscribed';
  }
}

/** Cancelling changes nothing, so nothing is said of it. */
export const OUTCOMES: Record<Outcome, string | null> = {
  restored: 'Subscription restored',
  noPurchase: 'No purchase found on this account',
  unreachable: 'Store unreachable, try again',
  subscribed: null,
  cancelled: null,
  pending: 'Waiting for approval or payment. Everything unlocks once the store confirms it.',
  notAllowed: 'This phone or account is not allowed to make purchases.',
  notOnSale: 'The subscription is not on sale right now.',
  alreadyOwned: 'This account already has the subscription. Tap Restore.',
  unconfirmed: 'The purchase was not confirmed. If you were charged, tap Restore.',
};
