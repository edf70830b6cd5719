import { useMemo } from 'react';

import { useSnapshot } from '../../hooks/useSnapshot';
import { counted } from '../../utils/format/dates';
import { addDays } from '../../utils/planning/days';
import { MorningChips } from './MorningChips';

/** The coming mornings on which a calendar event raises a question, to be answered ahead. */
export function Conflicts({ from, onPress }: { from: string; onPress: (date: string) => void }) {
  const plans = useSnapshot((snapshot) => snapshot.plans);
  const dates = useMemo(
    () => plans.flatMap(({ candidates }, day) => (candidates ? addDays(from, day) : [])),
    [plans, from],
  );
  return (
    <MorningChips
      remark={`Your calendar raises a question on ${counted(dates.length, 'morning')}. You can answer ahead.`}
      label="Mornings in question"
      {...{ dates, onPress }}
      testID="month-conflicts"
      chipID="conflict"
    />
  );
}
