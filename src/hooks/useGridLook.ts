import { useMemo } from 'react';

import { type CellStyle, initialsOf } from '../utils/format/cells';
import { useSnapshot } from './useSnapshot';

/** How a grid draws its cells. Keep `onPress` stable, or every cell is drawn again. */
export function useGridLook(
  variant: CellStyle['variant'],
  testID?: string,
  onPress?: (date: string) => void,
) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const armThrough = useSnapshot((snapshot) => (variant === 'strip' ? snapshot.armThrough : null));
  return useMemo(
    () => ({ variant, contexts, initials: initialsOf(contexts), hour12, armThrough, testID, onPress }),
    [variant, contexts, hour12, armThrough, testID, onPress],
  );
}
