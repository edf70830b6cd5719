import { FREE_HISTORY_DAYS } from '../engine/unlocked';
import { shortDate } from '../format/dates';
import type { StoreReply } from './port';

export function endingWords({ trial, willRenew }: StoreReply, date: string, isEarlyUser: boolean) {
  const day = shortDate(date);
  const title = trial ? `Your free trial ends on ${day}` : `Your subscription ends on ${day}`;
  if (willRenew) return { title, body: 'The subscription then begins, unless you cancel it a day before.' };
  const body = isEarlyUser
    ? 'After that, calendars are no longer read, and the watch is locked. Your alarms go on as before.'
    : `After that, open the app each day to arm your next alarm. Calendars will no longer be read, and the watch and History beyond ${FREE_HISTORY_DAYS} days will be locked.`;
  return { title, body };
}

export const endedWords = ({ trial }: StoreReply, isEarlyUser: boolean) => ({
  title: trial ? 'Your free trial has ended' : 'Your subscription has ended',
  body: isEarlyUser
    ? 'Calendars are no longer read, and the watch is locked. Your alarms go on as before.'
    : `Your next alarm is not affected. After it, open the app each day to arm the next. Calendars are no longer read, and the watch and History beyond ${FREE_HISTORY_DAYS} days are locked.`,
});
