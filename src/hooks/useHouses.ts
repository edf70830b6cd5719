import { useMemo } from 'react';

import { useAppState } from './useSnapshot';

/** A house for each place, lit where Home's morning starts. */
export function useHouses() {
  const contexts = useAppState(({ snapshot }) => snapshot?.contexts);
  const litId = useAppState(({ snapshot }) => snapshot?.morning?.contextId);
  return useMemo(() => contexts?.map(({ id, colour }) => ({ colour, lit: id === litId })), [contexts, litId]);
}
