import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, select, t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import {
  DAYS_WITHOUT_STORE,
  type Offer,
  type Outcome,
  type Period,
  type Status,
} from '../../hooks/useSubscription';
import { fullDate } from '../../utils/format/dates';

function lengthOf({ count, unit }: Period): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: '# day', other: '# days' });
    case 'week':
      return plural(count, { one: '# week', other: '# weeks' });
    case 'month':
      return plural(count, { one: '# month', other: '# months' });
    case 'year':
      return plural(count, { one: '# year', other: '# years' });
  }
}

export function priceLine({ price, period: { count, unit } }: Offer): string {
  switch (unit) {
    case 'day':
      return plural(count, { one: `${price} a day`, other: `${price} every # days` });
    case 'week':
      return plural(count, { one: `${price} a week`, other: `${price} every # weeks` });
    case 'month':
      return plural(count, { one: `${price} a month`, other: `${price} every # months` });
    case 'year':
      return plural(count, { one: `${price} a year`, other: `${price} every # years` });
  }
}

export function trialLine({ trial }: Offer) {
  const duration = trial && lengthOf(trial);
  return (
    duration &&
    t({
      message: `After ${duration} free`,
      comment: 'Under a price. The duration is as "7 days", undeclined',
    })
  );
}

export function renewalTerms(offer: Offer): string {
  const [pricePerPeriod, duration, phone] = [
    priceLine(offer),
    offer.trial && lengthOf(offer.trial),
    Platform.OS,
  ];
  const terms = duration
    ? t`It is free for ${duration}, then costs ${pricePerPeriod}. It renews by itself unless you cancel ${select(phone, { ios: 'in the App Store', android: 'in Google Play', other: 'in the store' })} at least 24 hours before the trial or a paid period ends.`
    : t`It costs ${pricePerPeriod}, from today. It renews by itself unless you cancel ${select(phone, { ios: 'in the App Store', android: 'in Google Play', other: 'in the store' })} at least 24 hours before a period ends.`;
  return `${terms} ${t`Subscribing is optional.`}`;
}

export const LOCKED_BY_SILENCE = msg`The store has not answered for ${DAYS_WITHOUT_STORE} days, so paid features are locked. Your alarms go on.`;

export function statusLine({ kind, willRenew, until }: Status): string {
  const date = until ? fullDate(until) : '';
  switch (kind) {
    case 'unknown':
      return t`Limited mode. The store has not answered yet.`;
    case 'never':
      return t`Limited mode`;
    case 'ended':
      return t`Limited mode since ${date}`;
    case 'unheard':
      return t(LOCKED_BY_SILENCE);
    case 'unconfirmed':
      return t`Waiting for the store to confirm your subscription. Nothing is locked.`;
    case 'billingIssue':
      return t`The store could not take your payment. Update it to stay subscribed.`;
    case 'trial':
      return willRenew
        ? t`Free trial until ${date}, then paid`
        : t`Free trial until ${date}. It will not renew.`;
    case 'paid':
      if (!date) return t`Subscribed`;
      return willRenew ? t`Subscribed. Renews on ${date}.` : t`Subscribed. Ends on ${date}.`;
  }
}

/** Cancelling changes nothing, so nothing is said of it. */
export const OUTCOMES: Record<Outcome, MessageDescriptor | null> = {
  restored: msg`Subscription restored`,
  noPurchase: msg`No purchase found on this account`,
  unreachable: msg`Store unreachable, try again`,
  subscribed: null,
  cancelled: null,
  pending: msg`Waiting for approval or payment. Everything unlocks once the store confirms it.`,
  notAllowed: msg`This phone or account is not allowed to make purchases.`,
  notOnSale: msg`The subscription is not on sale right now.`,
  alreadyOwned: msg`This account already has the subscription. Tap Restore.`,
  unconfirmed: msg`The purchase was not confirmed. If you were charged, tap Restore.`,
};
