import { combineReducers, configureStore, createAction } from '@reduxjs/toolkit';
import equal from 'fast-deep-equal';

import { backupReducer } from '../backup';
import { calendarsReducer } from '../calendars';
import type { Failure, Snapshot } from '../engine/snapshot';
import type { GlanceStatus } from '../glance';
import { subscriptionReducer } from '../subscription';

export const passPublished = createAction<Snapshot>('pass/published');
export const passFailed = createAction<Failure>('pass/failed');
export const answerRefused = createAction<string>('answer/refused');
export const answerRefusalRead = createAction('answer/refusalRead');
export const glanceChanged = createAction<GlanceStatus>('glance/changed');

/** Unchanged parts keep their identity, so the minute's refresh redraws only the countdown. */
function shareUnchanged(old: Snapshot | null, fresh: Snapshot): Snapshot {
  if (!old) return fresh;
  // The plans are new only when they were planned again, so comparing a year of them would gain nothing.
  const keys = Object.keys(fresh).filter((key) => key !== 'plans') as (keyof Snapshot)[];
  const unchanged = keys.filter((key) => equal(old[key], fresh[key])).map((key) => [key, old[key]] as const);
  return { ...fresh, ...Object.fromEntries(unchanged) };
}

type Action = { type: string };

const reducer = combineReducers({
  /** Null until the first pass. Kept through a failure, so that an open editor keeps what was typed. */
  snapshot: (old: Snapshot | null = null, action: Action) =>
    passPublished.match(action) ? shareUnchanged(old, action.payload) : old,
  failure: (old: Failure | null = null, action: Action) =>
    passFailed.match(action) ? action.payload : passPublished.match(action) ? null : old,
  /** Why a notification's button changed nothing, until Home has said so. */
  answerRefusal: (old: string | null = null, action: Action) =>
    answerRefused.match(action) ? action.payload : answerRefusalRead.match(action) ? null : old,
  glance: (old: GlanceStatus | null = null, action: Action) =>
    glanceChanged.match(action) ? action.payload : old,
  calendars: calendarsReducer,
  subscription: subscriptionReducer,
  backup: backupReducer,
});

export type AppState = ReturnType<typeof reducer>;

/** A disposable copy for drawing. The development checks would walk a year of plans at every pass. */
export const createStore = () =>
  configureStore({
    reducer,
    middleware: (usual) => usual({ immutableCheck: false, serializableCheck: false }),
  });
