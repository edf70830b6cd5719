import { useMemo } from 'react';

import { savedPatterns } from '../utils/patterns';
import { useFirstMorning, useSnapshot } from './useSnapshot';

/** The running patterns, and then the scheduled ones by date. */
export function useSavedPatterns() {
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const first = useFirstMorning();
  return useMemo(() => savedPatterns(rules, contexts, first), [rules, contexts, first]);
}
