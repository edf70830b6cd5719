import { configureStore, createAction } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';

import { createEngine } from '../engine/engine';
import type { Device } from '../engine/ports';
import type { Failure, Snapshot } from '../engine/snapshot';

export interface AppState {
  /** Null until the first pass. Kept through a failure, so that an open editor keeps what was typed. */
  snapshot: Snapshot | null;
  failure: Failure | null;
}

const passPublished = createAction<Snapshot>('pass/published');
const passFailed = createAction<Failure>('pass/failed');

/** Unchanged parts keep their identity, so the minute's refresh redraws only the countdown. */
function shareUnchanged(old: Snapshot | null, fresh: Snapshot): Snapshot {
  if (!old) return fresh;
  const keys = Object.keys(fresh) as (keyof Snapshot)[];
  const unchanged = keys.filter((key) => equal(old[key], fresh[key])).map((key) => [key, old[key]] as const);
  return { ...fresh, ...Object.fromEntries(unchanged) };
}

function reducer(state: AppState = { snapshot: null, failure: null }, action: { type: string }): AppState {
  if (passPublished.match(action))
    return { snapshot: shareUnchanged(state.snapshot, action.payload), failure: null };
  if (passFailed.match(action)) return { ...state, failure: action.payload };
  return state;
}

/** The store is a disposable copy for drawing. Only the engine feeds it. */
export function createApp(device: Device) {
  const store = configureStore({ reducer });
  const engine = createEngine(device, {
    published: (snapshot) => store.dispatch(passPublished(snapshot)),
    failed: (failure) => store.dispatch(passFailed(failure)),
  });
  return { store, engine };
}
