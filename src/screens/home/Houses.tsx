import { useNavigation } from '@react-navigation/native';

import { Village } from '../../components';
import { haptics } from '../../hooks/haptics';
import { usePlanInputs, useSnapshot } from '../../hooks/useSnapshot';
import type { Submit } from '../../hooks/useSubmit';
import { chosenSoFar, movedTo } from '../../utils/planning/changes';
import { weekdayOfDate } from '../../utils/planning/days';
import { contextIdOf, ringMinutes, wakeAt } from '../../utils/planning/plans';
import { formatWake } from '../../utils/planning/time';
import type { Navigation } from '../routes';

/** A tap on a house moves Home's morning there. The lit one opens the change sheet. */
export function Houses({ date, submit }: { date: string; submit: Submit }) {
  const navigation = useNavigation<Navigation>();
  const { contexts, decisions } = usePlanInputs();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const plan = useSnapshot(({ plans }) => plans[0]);
  if (!plan) return null;
  const litId = contextIdOf(plan);
  const ownTime = chosenSoFar(date, decisions).wakeMinutes;

  function choose(contextId: string) {
    if (!plan || contextId === litId) return navigation.navigate('Change', { date });
    haptics.choose();
    const decision = movedTo(contextId, date, plan, decisions);
    void submit(decision ? { type: 'decide', decision } : { type: 'putBack', date });
  }

  const houses = contexts.map((context) => {
    const { id, name, colour } = context;
    const wake = id === litId ? ringMinutes(plan) : (ownTime ?? wakeAt(context, weekdayOfDate(date), plan));
    return { id, name, colour, lit: id === litId, wake: formatWake(wake ?? 'off', hour12) };
  });
  return <Village houses={houses} onPress={choose} />;
}
