import type { Feature, FeatureHost } from '../outputs/feature';
import { isUnconfirmed } from './belief';
import { askAgain, confirmed, within } from './freshReplies';
import { createEntitlementChecks, STORE_TIMEOUT_MS } from './entitlementChecks';
import { StoreError, type StorePort } from './port';
import { actions, type Outcome, type RestoreResult } from './state';

/** The store may ask for a password first. */
const RESTORE_TIMEOUT_MS = 60_000;

function createShop(host: FeatureHost, port: StorePort, checks: ReturnType<typeof createEntitlementChecks>) {
  let isBusy = false;
  let latestLoad = 0;
  // Success is what the app now holds, and not what the store said.
  const isSubscribed = () => host.snapshot()?.entitlement?.active === true;

  /** A second tap meanwhile does nothing. */
  async function once(activity: 'buying' | 'restoring', run: () => Promise<Outcome>) {
    if (isBusy) return;
    isBusy = true;
    host.dispatch(actions.began(activity));
    const outcome = await run();
    isBusy = false;
    host.dispatch(actions.ended(outcome));
  }

  async function buy(offerId: string): Promise<Outcome> {
    // A purchase's reply is never a cached one, but its stamp can fall in the same second as the last.
    if (!(await checks.save(await port.purchase(offerId)))) await checks.checkAfresh();
    return isSubscribed() ? 'subscribed' : 'unconfirmed';
  }

  async function restore(): Promise<RestoreResult> {
    const found = await port.restore();
    // "No purchase found" needs proof that the store was heard, however recent the reply looks.
    const reply = await (found.active ? confirmed(port, found, host.snapshot()) : askAgain(port, found));
    await checks.save(reply);
    // They differ after a failed save, and while an end is not yet believed.
    if (reply.active !== isSubscribed()) return 'unreachable';
    return reply.active ? 'restored' : 'noPurchase';
  }

  return {
    links: port.links,
    practice: port.practice,
    opened: () => host.dispatch(actions.opened()),
    closed: () => host.dispatch(actions.closed()),

    /** Asks for the offers and the status afresh. */
    async reload() {
      const load = ++latestLoad;
      host.dispatch(actions.reloading());
      void checks.checkAfresh();
      const offers = await within(STORE_TIMEOUT_MS, port.offers()).catch((error: unknown) =>
        error instanceof StoreError && error.problem === 'notOnSale' ? [] : ('unreachable' as const),
      );
      if (load === latestLoad) host.dispatch(actions.offersLoaded(offers));
    },

    subscribe: (offerId: string) =>
      once('buying', () =>
        buy(offerId).catch((error: unknown) => (error instanceof StoreError ? error.problem : 'unconfirmed')),
      ),

    restore: () =>
      once('restoring', () => within(RESTORE_TIMEOUT_MS, restore()).catch(() => 'unreachable' as const)),
  };
}

export type Shop = ReturnType<typeof createShop>;

/** `shop` is null for a build without a store key, which has nothing to sell. */
export function createSubscription(
  host: FeatureHost,
  port: StorePort | null,
): Feature & { shop: Shop | null } {
  if (!port) return { shop: null };
  const checks = createEntitlementChecks(host, port);
  return {
    shop: createShop(host, port, checks),
    published: checks.published,
    // The background task's own pass has asked already, if that was due.
    woken: (why) =>
      why === 'foreground' || isUnconfirmed(host.snapshot()?.entitlement) ? checks.check() : checks.idle(),
    erased: checks.checkAfresh,
  };
}
