import { createAction, type UnknownAction } from '@reduxjs/toolkit';

/** What passes. What a sync found, or why it failed, is stored with its calendar. */
interface SyncState {
  isSyncing: boolean;
  /** Why the last sync could not be saved. */
  refusal: string | null;
}

export const syncChanged = createAction<Partial<SyncState>>('calendars/syncChanged');

export const calendarsReducer = (
  state: SyncState = { isSyncing: false, refusal: null },
  action: UnknownAction,
) => (syncChanged.match(action) ? { ...state, ...action.payload } : state);
