import equal from 'fast-deep-equal';

import { BLANK_MESSAGE, type Delivery, type Pairing, type WatchPort } from '../../../plugins/watch';
import type { Failure, Snapshot } from '../engine/snapshot';
import { keepInStep } from './keepInStep';
import { messageOf } from './messageOf';

export interface GlanceStatus {
  /** Null until the phone has said. */
  pairing: Pairing | null;
  /** When the system last took a message for the watch. It cannot say when the watch got it. */
  sentAt: number | null;
  /** What the watch should hold now. `watchLines` reads it. */
  message: string;
  /** False until the system has taken that very message. */
  isSent: boolean;
}

/** Feeds the watch and the widgets from the passes, and never holds one up. */
export function createGlance(port: WatchPort, onStatus: (status: GlanceStatus) => void) {
  let status: GlanceStatus | null = null;
  let pairing: Pairing | null = null;
  let message = BLANK_MESSAGE;
  let sent: Delivery | null = null;
  /** The app has just come onto a watch, which has not seen what was sent before. */
  let isNewWatch = false;
  let now = 0;

  function report() {
    const fresh = { pairing, message, sentAt: sent?.sentAt ?? null, isSent: sent?.message === message };
    if (!equal(fresh, status)) onStatus((status = fresh));
  }

  /** Asks again whether there is a watch, and sends to one that is new. It never rejects. */
  async function checkPairing() {
    const fresh = await port.pairing().catch(() => pairing);
    const hasArrived = fresh === 'paired' && pairing !== null && pairing !== 'paired';
    pairing = fresh;
    report();
    if (!hasArrived) return;
    isNewWatch = true;
    watch.showAgain();
  }

  const widgets = keepInStep((next) => port.updateWidgets(next).then(() => true));
  const watch = keepInStep(async (next) => {
    const checked = checkPairing();
    sent = await port.lastDelivery().catch(() => sent);
    report();
    if (sent?.message === next && !isNewWatch) return true;
    // Nothing is handed over before there is a watch for it, but what once was is kept up to date.
    if (!sent) await checked;
    if ((!sent && pairing !== 'paired') || next !== message) return false;
    const delivery = { message: next, sentAt: now };
    await port.send(delivery);
    [sent, isNewWatch] = [delivery, false];
    report();
    return true;
  });

  function show(onWidgets: string, onWatch: string, at: number) {
    [message, now] = [onWatch, at];
    report();
    return Promise.all([widgets.show(onWidgets), watch.show(onWatch)]);
  }

  port.onPairingChange(checkPairing);

  return {
    published(snapshot: Snapshot) {
      const next = messageOf(snapshot);
      return show(next, snapshot.unlocked.watch ? next : BLANK_MESSAGE, snapshot.now.epochMs);
    },
    /** After a pass that failed, the last message holds only while the module still has an alarm. */
    failed({ alarm, now: { epochMs } }: Failure) {
      if (!alarm) void show(BLANK_MESSAGE, BLANK_MESSAGE, epochMs);
    },
    checkPairing,
  };
}

export type Glance = ReturnType<typeof createGlance>;
