import { useState } from 'react';
import { shallowEqual, useSelector, useStore } from 'react-redux';

import type { ScreenSnapshot } from '../utils/engine/snapshot';
import type { AppState } from '../utils/store/store';

export type { Failure, ScreenSnapshot } from '../utils/engine/snapshot';

export type HomeMorning = NonNullable<ScreenSnapshot['morning']>;

/** The store, without the parts of the snapshot that are for the features. */
type ScreenState = Omit<AppState, 'snapshot'> & { snapshot: ScreenSnapshot | null };

export const useAppState = useSelector.withTypes<ScreenState>();

export function snapshotOf<Published>({ snapshot }: { snapshot: Published | null }): Published {
  if (!snapshot) throw new Error('The snapshot was asked for before the first pass');
  return snapshot;
}

/** For screens, which are drawn only once there is a snapshot. */
export const useSnapshot = <Part>(
  select: (snapshot: ScreenSnapshot) => Part,
  isSame: (old: Part, fresh: Part) => boolean = shallowEqual,
) => useAppState((state) => select(snapshotOf(state)), isSame);

/** The part as it was when the screen opened. */
export function useSnapshotOnce<Part>(select: (snapshot: ScreenSnapshot) => Part) {
  const store = useStore<ScreenState>();
  return useState(() => select(snapshotOf(store.getState())))[0];
}

/** The phone's latest word, which is known even when the database has failed. */
export const phoneReport = ({ failure, snapshot }: ScreenState) => failure ?? snapshot;

export const useFailure = () => useAppState(({ failure }) => failure);

/** The date that Home shows, where previews start. */
export const useFirstMorning = () => useSnapshot(({ morning, now }) => morning?.date ?? now.date);
