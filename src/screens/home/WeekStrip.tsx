import { useNavigation, useNavigationState } from '@react-navigation/native';

import { Text, WeekRow } from '../../components';
import { useGridLook } from '../../hooks/useGridLook';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { nextHandover } from '../../utils/format/outlook';
import type { Navigation } from '../routes';

/** The next seven mornings, and the next handover. */
export function WeekStrip() {
  const navigation = useNavigation<Navigation>();
  const from = useFirstMorning();
  const plans = useSnapshot((snapshot) => snapshot.plans.slice(0, 8));
  const armThrough = useSnapshot((snapshot) => snapshot.armThrough);
  const handover = useSnapshot(({ plans: all, contexts, now }) =>
    nextHandover(from, all, contexts, now.date),
  );
  // The month has the same mornings under the same ids.
  const isUnderMonth = useNavigationState(({ routes }) => routes.some(({ name }) => name === 'Month'));
  const open = (date: string) => navigation.navigate('Change', { date });
  const look = useGridLook(isUnderMonth ? undefined : 'day', open);
  return (
    <>
      <WeekRow
        week={{ start: from, mornings: plans.slice(0, 7), after: plans[7] }}
        look={{ ...look, isStrip: true, armThrough }}
        selected={from}
      />
      {handover && (
        <Text preset="caption" tone="soft" centred testID="home-handover">
          {handover}
        </Text>
      )}
    </>
  );
}
