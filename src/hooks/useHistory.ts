import { useEffect, useState } from 'react';

import { HISTORY_PAGE_SIZE, type HistoryRow } from '../utils/engine/engine';
import { useEngine } from './useEngine';
import { useFirstMorning } from './useSnapshot';

export type { HistoryRow };

/** Past mornings, newest first, a page at a time. */
export function useHistory() {
  const engine = useEngine();
  const firstMorning = useFirstMorning();
  const [rows, setRows] = useState<HistoryRow[]>([]);
  const [older, setOlder] = useState<{ before: string } | null>(null);
  const [status, setStatus] = useState<'loading' | 'more' | 'complete' | 'failed'>('loading');

  // A morning that finishes while the list is open belongs at its top, so the list starts again.
  const [listedFrom, setListedFrom] = useState(firstMorning);
  if (listedFrom !== firstMorning) {
    setListedFrom(firstMorning);
    setOlder(null);
  }

  useEffect(() => {
    let current = true;
    const before = older?.before ?? firstMorning;
    engine.history(before).then(
      (page) => {
        if (!current) return;
        setRows((shown) => [...(older ? shown.filter(({ date }) => date >= before) : []), ...page]);
        setStatus(page.length < HISTORY_PAGE_SIZE ? 'complete' : 'more');
      },
      () => current && setStatus('failed'),
    );
    return () => {
      current = false;
    };
  }, [engine, firstMorning, older]);

  function loadMore() {
    if (status === 'loading' || status === 'complete') return;
    setStatus('loading');
    setOlder({ before: rows.at(-1)?.date ?? firstMorning });
  }

  return { rows, status, loadMore };
}
