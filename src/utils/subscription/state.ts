import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Offer, StoreProblem } from './port';

export type RestoreResult = 'restored' | 'noPurchase' | 'unreachable';
export type Outcome = RestoreResult | 'subscribed' | StoreProblem;

export interface SubscriptionState {
  offers: Offer[] | 'loading' | 'unreachable';
  busy: 'buying' | 'restoring' | null;
  /** How the last purchase or restore ended. */
  outcome: Outcome | null;
  /** It outlasts the Paywall, and ends when the store says that the subscription is active. */
  isPending: boolean;
  isPaywallOpen: boolean;
  /** The latest attempt to ask the store brought nothing. */
  isSilent: boolean;
}

const initialState: SubscriptionState = {
  offers: 'loading',
  busy: null,
  outcome: null,
  isPending: false,
  isPaywallOpen: false,
  isSilent: false,
};

export const { reducer: subscriptionReducer, actions } = createSlice({
  name: 'subscription',
  initialState,
  reducers: {
    opened: (state) => ({ ...state, isPaywallOpen: true }),
    closed: ({ busy, isPending, isSilent }) => ({ ...initialState, busy, isPending, isSilent }),
    asked(state, { payload: wasHeard }: PayloadAction<boolean>) {
      state.isSilent = !wasHeard;
    },
    reloading: (state) => ({ ...state, offers: 'loading', outcome: null }),
    offersLoaded: (state, { payload }: PayloadAction<Offer[] | 'unreachable'>) => ({
      ...state,
      offers: payload,
    }),
    began: (state, { payload }: PayloadAction<'buying' | 'restoring'>) => ({
      ...state,
      busy: payload,
      outcome: null,
    }),
    ended: (state, { payload }: PayloadAction<Outcome>) => ({
      ...state,
      busy: null,
      outcome: state.isPaywallOpen ? payload : null,
      isPending: state.isPending || payload === 'pending',
    }),
    /** A purchase that was pending, or seemed to fail, has gone through after all. */
    activated(state) {
      const wasAwaited = state.isPaywallOpen && !state.busy && (state.isPending || state.outcome !== null);
      return { ...state, isPending: false, outcome: wasAwaited ? 'subscribed' : state.outcome };
    },
  },
});
