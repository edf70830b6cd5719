import { useEffect } from 'react';
import { Linking } from 'react-native';

import { watchLines, WIDGET_LINK } from '../utils/glance';
import { useApp } from './useApp';
import { useAppState, useSnapshot } from './useSnapshot';

/** The watch as the phone knows it, and what it shows now, read from the real message. */
export function useWatch() {
  const { checkPairing } = useApp().glance;
  const status = useAppState(({ glance }) => glance);
  const clock = useSnapshot(({ now, hour12 }) => ({ now, hour12 }));
  useEffect(() => void checkPairing(), [checkPairing]);
  return status && { ...status, face: watchLines(status.message, clock), now: clock.now.epochMs };
}

/** False in a build that leaves out the watch apps and widgets, which must not speak of them. */
export const useHasWatches = () => useAppState(({ glance }) => glance?.pairing !== 'leftOut');

export type WatchFace = NonNullable<ReturnType<typeof useWatch>>['face'];

export function useWidgetTap(onTap: () => void) {
  useEffect(() => {
    const subscription = Linking.addEventListener('url', ({ url }) => url === WIDGET_LINK && onTap());
    return () => subscription.remove();
  }, [onTap]);
}
