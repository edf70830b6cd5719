import { t } from '@lingui/core/macro';

import { FREE_HISTORY_DAYS } from '../engine/unlocked';
import { shortDate } from '../format/dates';
import type { StoreReply } from './port';

export function endingWords({ trial, willRenew }: StoreReply, lastDate: string, isEarlyUser: boolean) {
  const date = shortDate(lastDate);
  const title = trial ? t`Your free trial ends on ${date}` : t`Your subscription ends on ${date}`;
  if (willRenew) return { title, body: t`The subscription then begins, unless you cancel it a day before.` };
  const body = isEarlyUser
    ? t`After that, calendars are no longer read, and the watch is locked. Your alarms go on as before.`
    : t`After that, open the app each day to arm your next alarm. Calendars, the watch and History beyond ${FREE_HISTORY_DAYS} days will be locked.`;
  return { title, body };
}

export const endedWords = ({ trial }: StoreReply, isEarlyUser: boolean) => ({
  title: trial ? t`Your free trial has ended` : t`Your subscription has ended`,
  body: isEarlyUser
    ? t`Calendars are no longer read, and the watch is locked. Your alarms go on as before.`
    : t`Your next alarm is not affected. After it, open the app each day to arm the next. Calendars, the watch and History beyond ${FREE_HISTORY_DAYS} days are locked.`,
});
