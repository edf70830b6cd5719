import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { createPreview, type Edit, type Preview } from '../utils/engine/preview';
import type { AppState } from '../utils/store/store';
import { snapshotOf } from './useSnapshot';

export type { Edit, Preview };

/**
 * The screens' only way to the planner. It is a new object whenever a pass has changed what the planner is given,
 * except while `isClosing` says that the screen need not be drawn again.
 */
export function usePreview(isClosing = () => false): Preview {
  const inputs = useSelector(
    (state: AppState) => snapshotOf(state).inputs,
    (old, fresh) => old === fresh || isClosing(),
  );
  return useMemo(() => createPreview(inputs), [inputs]);
}
