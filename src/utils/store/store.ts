import { configureStore, createAction } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';

import type { Failure, Snapshot } from '../engine/snapshot';

export interface AppState {
  /** Null until the first pass. Kept through a failure, so that an open editor keeps what was typed. */
  snapshot: Snapshot | null;
  failure: Failure | null;
  /** Why a notification's button changed nothing, until Home has said so. */
  answerRefusal: string | null;
}

export const passPublished = createAction<Snapshot>('pass/published');
export const passFailed = createAction<Failure>('pass/failed');
export const answerRefused = createAction<string>('answer/refused');
export const answerRefusalRead = createAction('answer/refusalRead');

/** Unchanged parts keep their identity, so the minute's refresh redraws only the countdown. */
function shareUnchanged(old: Snapshot | null, fresh: Snapshot): Snapshot {
  if (!old) return fresh;
  const keys = Object.keys(fresh) as (keyof Snapshot)[];
  const unchanged = keys.filter((key) => equal(old[key], fresh[key])).map((key) => [key, old[key]] as const);
  return { ...fresh, ...Object.fromEntries(unchanged) };
}

const AT_LAUNCH: AppState = { snapshot: null, failure: null, answerRefusal: null };

function reducer(state = AT_LAUNCH, action: { type: string }): AppState {
  if (passPublished.match(action)) {
    return { ...state, snapshot: shareUnchanged(state.snapshot, action.payload), failure: null };
  }
  if (passFailed.match(action)) return { ...state, failure: action.payload };
  if (answerRefused.match(action)) return { ...state, answerRefusal: action.payload };
  if (answerRefusalRead.match(action)) return { ...state, answerRefusal: null };
  return state;
}

/** A disposable copy for drawing. The development checks would walk a year of plans at every pass. */
export const createStore = () =>
  configureStore({
    reducer,
    middleware: (usual) => usual({ immutableCheck: false, serializableCheck: false }),
  });
