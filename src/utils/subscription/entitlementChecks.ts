import pLimit from 'p-limit';

import type { Snapshot } from '../engine/snapshot';
import type { FeatureHost } from '../outputs/feature';
import { MINUTE } from '../planning/units';
import { beliefAfter, isNewer } from './belief';
import { confirmed, isDue, within } from './freshReplies';
import { createNotices } from './notices';
import type { StorePort, StoreReply } from './port';
import { actions } from './state';

export const STORE_TIMEOUT_MS = 15_000;
const RETRY_AFTER = 15 * MINUTE;

const saysTheSame = (a: StoreReply, b: StoreReply) =>
  a.active === b.active && a.willRenew === b.willRenew && a.expiresAt === b.expiresAt;

/** Keeps the stored entitlement at the store's latest word. */
export function createEntitlementChecks(host: FeatureHost, port: StorePort) {
  const notices = createNotices(port.notices);
  const oneAtATime = pLimit(1);
  let checking: Promise<void> | null = null;
  let askedAt = -Infinity;

  async function saveIfNewer(reply: StoreReply) {
    const before = host.snapshot();
    const entitlement = before && beliefAfter(before.entitlement, reply);
    if (!entitlement) return false;
    await notices.tellNews({ entitlement, before });
    const { ok } = await host.engine.submit({ type: 'noteEntitlement', entitlement });
    if (ok && entitlement.active && !before.entitlement?.active) host.dispatch(actions.activated());
    return ok;
  }

  /** Says whether it was saved. One at a time, so that a slow reply is held against the one that overtook it. */
  const save = (reply: StoreReply) => oneAtATime(saveIfNewer, reply);

  async function hear() {
    askedAt = host.snapshot()?.now.epochMs ?? askedAt;
    const asking = port.status().then((reply) => confirmed(port, reply, host.snapshot()));
    const wasHeard = await within(STORE_TIMEOUT_MS, asking).then(save, () => false);
    host.dispatch(actions.asked(wasHeard));
  }

  /** Asks the store. Silence changes nothing. */
  const check = () => (checking ??= hear().finally(() => (checking = null)));

  // The SDK also replays its cache here, so this is only a reason to ask.
  port.onReply(async (reply) => {
    await checking;
    const known = host.snapshot()?.entitlement;
    const isNews = reply.isVouched
      ? !known?.active
      : known && isNewer(reply, known) && !saysTheSame(reply, known);
    if (isNews) await check();
  });

  return {
    save,
    check,
    /** For when something has changed, so that a reply already on its way may be out of date. */
    checkAfresh: () => (checking ? checking.then(check) : check()),
    /** Resolves once a check that is under way has ended. */
    idle: async () => checking,
    published(snapshot: Snapshot) {
      const mayAsk = Math.abs(snapshot.now.epochMs - askedAt) >= RETRY_AFTER;
      if (mayAsk && isDue(snapshot)) void check();
      return notices.published(snapshot);
    },
  };
}
