import { useEffect, useState } from 'react';

import type { PracticeSwitches } from '../utils/subscription';
import { useApp } from './useApp';
import { useAppState, useSnapshot } from './useSnapshot';

export { DAYS_WITHOUT_STORE } from '../utils/engine/unlocked';
export type { Offer, Outcome, Period } from '../utils/subscription';

export const useSubscriptionStatus = () =>
  useSnapshot(({ subscription, settings }) => ({ ...subscription, isEarlyUser: settings.earlyUser }));

export type Status = ReturnType<typeof useSubscriptionStatus>;

/** False until an attempt has failed: after three days unopened, the store's answer is only a moment away. */
export function useIsLockedBySilence() {
  const isSilent = useAppState(({ subscription }) => subscription.isSilent);
  return useSnapshot(({ subscription }) => subscription.kind === 'unheard') && isSilent;
}

/** False for a build without a store key. */
export const useHasStore = () => useApp().subscription.shop !== null;

function useShop() {
  const { shop } = useApp().subscription;
  if (!shop) throw new Error('A build without a store locks nothing, and has no Paywall');
  return shop;
}

/** The Paywall's dealings with the store, for as long as it is open. */
export function usePaywall() {
  const shop = useShop();
  const state = useAppState(({ subscription }) => subscription);
  useEffect(() => {
    shop.opened();
    void shop.reload();
    return shop.closed;
  }, [shop]);
  const { links, reload, subscribe, restore } = shop;
  return { ...state, links, reload, subscribe, restore };
}

export type Paywall = ReturnType<typeof usePaywall>;

/** Null unless the store is the preview's. */
export function usePracticeStore() {
  const { practice, reload } = useShop();
  const [switches, setSwitches] = useState(practice?.switches);
  if (!practice || !switches) return null;
  return {
    ...switches,
    set(change: Partial<PracticeSwitches>) {
      practice.set(change);
      setSwitches(practice.switches());
      void reload();
    },
    endSubscription() {
      practice.endSubscription();
      void reload();
    },
  };
}
