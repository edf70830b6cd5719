import { useEffect, useState } from 'react';

import { HISTORY_PAGE_SIZE, historyLock, type HistoryRow } from '../utils/engine/historyReader';
import { FREE_HISTORY_DAYS } from '../utils/engine/unlocked';
import { useEngine } from './useApp';
import { useSnapshot } from './useSnapshot';

export { FREE_HISTORY_DAYS, type HistoryRow };

export const useHistoryLock = () => useSnapshot(historyLock);

/** Past mornings, newest first, a page at a time. */
export function useHistory() {
  const engine = useEngine();
  const reach = useSnapshot(
    ({ morning, unlocked }) => `${morning?.date} ${morning?.turn} ${unlocked.wholeHistory}`,
  );
  const [rows, setRows] = useState<HistoryRow[]>([]);
  const [older, setOlder] = useState<{ than?: HistoryRow } | null>(null);
  const [status, setStatus] = useState<'loading' | 'more' | 'complete' | 'failed'>('loading');

  // A morning that finishes while the list is open belongs at its top, so the list starts again.
  const [listedReach, setListedReach] = useState(reach);
  if (listedReach !== reach) {
    setListedReach(reach);
    setOlder(null);
  }

  useEffect(() => {
    let current = true;
    const than = older?.than;
    engine.history(than).then(
      (page) => {
        if (!current) return;
        setRows((shown) => [...shown.slice(0, than ? shown.indexOf(than) + 1 : 0), ...page]);
        setStatus(page.length < HISTORY_PAGE_SIZE ? 'complete' : 'more');
      },
      () => current && setStatus('failed'),
    );
    return () => {
      current = false;
    };
  }, [engine, reach, older]);

  function loadMore() {
    if (status === 'loading' || status === 'complete') return;
    setStatus('loading');
    setOlder({ than: rows.at(-1) });
  }

  return { rows, status, loadMore };
}
