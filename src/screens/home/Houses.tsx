import { useNavigation } from '@react-navigation/native';

import { Village } from '../../components';
import { haptics } from '../../hooks/haptics';
import { useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { shapeOf } from '../../utils/format/stays';
import { weekdayOfDate } from '../../utils/planning/days';
import { contextIdOf, ringMinutes, usualPlan } from '../../utils/planning/plans';
import { wakeAt } from '../../utils/planning/wakes';
import { formatWake } from '../../utils/format/wakes';
import type { Navigation } from '../routes';

/** A tap on a house answers the question, or moves Home's morning there. The lit one opens the change sheet. */
export function Houses({ date, submit }: { date: string; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const plan = useSnapshot(({ plans }) => plans[0]);
  const ownWake = useSnapshot(({ changes }) => {
    const change = changes[date]?.change;
    return change?.isOff ? 'off' : change?.wakeMinutes;
  });
  if (!plan) return null;
  const asks = plan.kind === 'ask';
  const [litId, usualId] = [contextIdOf(plan), asks ? null : contextIdOf(usualPlan(plan))];

  function choose(id: string) {
    if (id === litId) return navigation.navigate('Change', { date });
    haptics.choose();
    // At its usual place the morning follows the rules again.
    void submit({ type: 'change', date, parts: { contextId: id === usualId ? null : id } });
  }

  const houses = contexts.map((context) => {
    const { id, name, colour } = context;
    const wake = id === litId ? ringMinutes(plan) : (ownWake ?? wakeAt(context, weekdayOfDate(date), plan));
    return {
      id,
      name,
      colour,
      shape: shapeOf(id, contexts),
      lit: id === litId,
      wake: formatWake(wake ?? 'off', hour12),
    };
  });
  return <Village houses={houses} asks={asks} onPress={choose} />;
}
