import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import type { Snapshot } from '../utils/engine/snapshot';
import type { AppState } from '../utils/store/store';

export type { Failure } from '../utils/engine/snapshot';

export type HomeMorning = NonNullable<Snapshot['morning']>;

export const useAppState = useSelector.withTypes<AppState>();

function snapshotOf({ snapshot }: AppState): Snapshot {
  if (!snapshot) throw new Error('The snapshot was asked for before the first pass');
  return snapshot;
}

/** For screens, which are drawn only once there is a snapshot. */
export const useSnapshot = <Part>(
  select: (snapshot: Snapshot) => Part,
  isSame: (old: Part, fresh: Part) => boolean = shallowEqual,
) => useAppState((state) => select(snapshotOf(state)), isSame);

/** The part as it was when the screen opened. */
export function useSnapshotOnce<Part>(select: (snapshot: Snapshot) => Part) {
  const store = useStore<AppState>();
  return useState(() => select(snapshotOf(store.getState())))[0];
}

/** The phone's latest word, which is known even when the database has failed. */
export const phoneReport = ({ failure, snapshot }: AppState) => failure ?? snapshot;

export const useFailure = () => useAppState(({ failure }) => failure);

/** The date that Home shows, where previews start. */
export const useFirstMorning = () => useSnapshot(({ morning, now }) => morning?.date ?? now.date);

export const usePlanInputs = () => useSnapshot(({ inputs }) => inputs);
