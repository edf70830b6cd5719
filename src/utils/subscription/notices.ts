// The two notifications: three days before the subscription runs out, and when it has.
import equal from 'fast-deep-equal';

import { clockAt, DAY, type LocalTime, localTime } from '../../../plugins/system-alarm';
import type { Snapshot } from '../engine/snapshot';
import { shortDate } from '../format/dates';
import { latestWins } from '../outputs/latestWins';
import type { StoreNotices, StoreReply } from './port';

const REMIND_BEFORE = 3 * DAY;

export const dayAt = (at: number, now: LocalTime) => localTime({ ...clockAt(now), now: at }).date;

const nameOf = ({ trial }: StoreReply) => (trial ? 'Your free trial' : 'Your subscription');

function reminderOf(reply: StoreReply | null, { now, settings }: Snapshot) {
  if (!reply?.active || reply.expiresAt === null || (reply.willRenew && !reply.trial)) return null;
  const afterwards = settings.earlyUser
    ? 'After that, calendars and the watch are locked. Your alarms go on as before.'
    : 'After that, open the app each day to arm your next alarm.';
  return {
    title: `${nameOf(reply)} ends on ${shortDate(dayAt(reply.expiresAt, now))}`,
    body: reply.willRenew ? 'The subscription then begins, unless you cancel it a day before.' : afterwards,
    at: reply.expiresAt - REMIND_BEFORE,
  };
}

export function createNotices(port: StoreNotices) {
  let sent: { hasEnded: boolean } | undefined;
  let inStep: Promise<void> | undefined;

  /** Keeps the waiting reminder in step, and takes down what is no longer true. */
  const keepInStep = latestWins(async (snapshot: Snapshot) => {
    const { entitlement, now } = snapshot;
    const reminder = reminderOf(entitlement, snapshot);
    const isAhead = reminder !== null && reminder.at > Math.max(now.epochMs, entitlement?.lastCheckedAt ?? 0);
    const hasEnded = entitlement?.active === false;
    const wanted = { reminder, isAhead, hasEnded };
    if (equal(wanted, sent)) return;
    if (!reminder || isAhead) await port.withdraw('subscription-ending');
    if (isAhead) await port.show('subscription-ending', reminder);
    // Not on each change: a pass can come between the telling of an end and its saving.
    if (!hasEnded && sent?.hasEnded !== false) await port.withdraw('subscription-ended');
    sent = wanted;
  });

  return {
    published: (snapshot: Snapshot) => (inStep = keepInStep(snapshot)),

    /** Tells what a reply changes, before it is saved: dying in between then repeats a notice, and loses none. */
    tellNews: latestWins(async ({ reply, before }: { reply: StoreReply; before: Snapshot }) => {
      const { entitlement: known, settings } = before;
      await inStep;
      if (known?.active && !reply.active) {
        return port.show('subscription-ended', {
          title: `${nameOf(reply)} has ended`,
          body: settings.earlyUser
            ? 'Calendars and the watch are locked. Your alarms go on as before.'
            : 'Your next alarm is not affected. From then on, open the app each day to arm the next.',
        });
      }
      const reminder = reminderOf(reply, before);
      const isLate = reminder !== null && reminder.at <= reply.lastCheckedAt;
      if (isLate && !equal(reminder, reminderOf(known, before))) {
        await port.show('subscription-ending', { title: reminder.title, body: reminder.body });
      }
    }),
  };
}
