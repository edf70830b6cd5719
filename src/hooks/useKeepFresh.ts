import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '../utils/planning/units';
import { useApp } from './useApp';

/** Runs a pass at launch, on each return to the foreground, and as each minute turns. */
export function useKeepFresh() {
  const app = useApp();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshAndWait(isWaking = false) {
      void (isWaking ? app.wake('foreground') : app.engine.refresh());
      clearTimeout(timer);
      timer = setTimeout(() => refreshAndWait(), MINUTE - (Date.now() % MINUTE));
    }
    refreshAndWait(true);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && refreshAndWait(true),
    );
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [app]);
}
