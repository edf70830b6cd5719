// The two notifications: three days before the subscription runs out, and when it has.
import equal from 'fast-deep-equal';

import type { Snapshot } from '../engine/snapshot';
import { dayAt } from '../engine/subscriptionStatus';
import { latestWins } from '../outputs/latestWins';
import { DAY } from '../planning/units';
import { endedWords, endingWords } from './noticeWords';
import type { StoreNotices, StoreReply } from './port';

const REMIND_BEFORE = 3 * DAY;

/** Nothing is notified before set-up, or after Delete all data. */
const isSetUp = ({ morning }: Snapshot) => morning !== null;

function reminderOf(reply: StoreReply | null, snapshot: Snapshot) {
  if (!isSetUp(snapshot) || !reply?.active || reply.expiresAt === null) return null;
  if (reply.willRenew && !reply.trial) return null;
  const words = endingWords(reply, dayAt(reply.expiresAt, snapshot.now), snapshot.settings.earlyUser);
  return { ...words, at: reply.expiresAt - REMIND_BEFORE };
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
    tellNews: latestWins(async ({ entitlement, before }: { entitlement: StoreReply; before: Snapshot }) => {
      const { entitlement: known, settings } = before;
      await inStep;
      if (known?.active && !entitlement.active && isSetUp(before)) {
        return port.show('subscription-ended', endedWords(entitlement, settings.earlyUser));
      }
      const reminder = reminderOf(entitlement, before);
      const isLate = reminder !== null && reminder.at <= entitlement.lastCheckedAt;
      if (isLate && !equal(reminder, reminderOf(known, before))) {
        await port.show('subscription-ending', { title: reminder.title, body: reminder.body });
      }
    }),
  };
}
