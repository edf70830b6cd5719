import { plural, t } from '@lingui/core/macro';
import { useMemo } from 'react';

import { useSnapshot } from '../../hooks/useSnapshot';
import { addDays } from '../../utils/planning/days';
import { MorningChips } from './MorningChips';

/** The coming mornings on which a calendar event raises a question, to be answered ahead. */
export function Conflicts({ from, onPress }: { from: string; onPress: (date: string) => void }) {
  const plans = useSnapshot((snapshot) => snapshot.plans);
  const dates = useMemo(
    () => plans.flatMap(({ candidates }, day) => (candidates ? addDays(from, day) : [])),
    [plans, from],
  );
  const count = dates.length;
  return (
    <MorningChips
      remark={plural(count, {
        one: 'Your calendar raises a question on # morning. You can answer ahead.',
        other: 'Your calendar raises a question on # mornings. You can answer ahead.',
      })}
      label={t`Mornings in question`}
      {...{ dates, onPress }}
      testID="month-conflicts"
      chipID="conflict"
    />
  );
}
