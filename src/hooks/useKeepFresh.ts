import { useEffect } from 'react';
import { AppState } from 'react-native';

import { MINUTE } from '../../plugins/system-alarm';
import { useEngine } from './useApp';

/** Runs a pass at launch, on each return to the foreground, and as each minute turns. */
export function useKeepFresh() {
  const { refresh } = useEngine();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function refreshAndWait() {
      void refresh();
      clearTimeout(timer);
      timer = setTimeout(refreshAndWait, MINUTE - (Date.now() % MINUTE));
    }
    refreshAndWait();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshAndWait());
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, [refresh]);
}
