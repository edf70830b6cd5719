import { shallowEqual, useSelector } from 'react-redux';

import type { Snapshot } from '../utils/engine/snapshot';
import type { AppState } from '../utils/store/store';

export type { Failure } from '../utils/engine/snapshot';

export type HomeMorning = NonNullable<Snapshot['morning']>;

export const useAppState = useSelector.withTypes<AppState>();

/** For screens, which are drawn only once there is a snapshot. */
export const useSnapshot = <Part>(select: (snapshot: Snapshot) => Part) =>
  useAppState(({ snapshot }) => {
    if (!snapshot) throw new Error('useSnapshot was called before the first pass');
    return select(snapshot);
  }, shallowEqual);

/** The phone's latest word, which is known even when the database has failed. */
export const phoneReport = ({ failure, snapshot }: AppState) => failure ?? snapshot;

export const useFailure = () => useAppState(({ failure }) => failure);

/** The date that Home shows, where previews start. */
export const useFirstMorning = () => useSnapshot(({ morning, now }) => morning?.date ?? now.date);

export const usePlanInputs = () => useSnapshot(({ inputs }) => inputs);
