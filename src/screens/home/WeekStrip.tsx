import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useCallback } from 'react';

import { Text, WeekRow } from '../../components';
import { useGridLook } from '../../hooks/useGridLook';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { nextHandover } from '../../utils/format/outlook';
import type { Navigation } from '../routes';

/** The next seven mornings, and the next handover. */
export function WeekStrip() {
  const navigation = useNavigation<Navigation>();
  const from = useFirstMorning();
  const plans = useSnapshot((snapshot) => snapshot.plans.slice(0, 7));
  const handover = useSnapshot(({ plans: all, contexts, now }) =>
    nextHandover(from, all, contexts, now.date),
  );
  // The month has the same mornings under the same ids.
  const isUnderMonth = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Month'));
  const open = useCallback((date: string) => navigation.navigate('Change', { date }), [navigation]);
  const look = useGridLook('strip', isUnderMonth ? undefined : 'day', open);
  return (
    <>
      <WeekRow week={{ start: from, plans }} look={look} selected={from} />
      {handover && (
        <Text preset="caption" tone="soft" centred testID="home-handover">
          {handover}
        </Text>
      )}
    </>
  );
}
