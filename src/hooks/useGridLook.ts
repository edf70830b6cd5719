import { useCallback, useLayoutEffect, useMemo, useRef } from 'react';

import { useHolidayNames } from './usePublicHolidays';
import { useSnapshot } from './useSnapshot';

/** How a grid draws its cells. It stays the same object when `onPress` is new, so no week is drawn again for that. */
export function useGridLook(testID?: string, onPress?: (date: string) => void) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const earlyDates = useSnapshot(({ earlyEvents }) => earlyEvents.map(({ date }) => date));
  const holidays = useHolidayNames();
  const latest = useRef(onPress);
  useLayoutEffect(() => {
    latest.current = onPress;
  });
  const pressLatest = useCallback((date: string) => latest.current?.(date), []);
  const press = onPress && pressLatest;
  return useMemo(
    () => ({ contexts, hour12, earlyDates, holidays, testID, onPress: press }),
    [contexts, hour12, earlyDates, holidays, testID, press],
  );
}
