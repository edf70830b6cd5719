import { useMemo } from 'react';

import { Chip, Chips, Remark, Stack } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { counted, shortDate } from '../../utils/format/dates';
import { addDays } from '../../utils/planning/days';

const OFFERED = 8;

/** The coming mornings on which a calendar event raises a question, to be answered ahead. */
export function Conflicts({ from, onPress }: { from: string; onPress: (date: string) => void }) {
  const plans = useSnapshot((snapshot) => snapshot.plans);
  const days = useMemo(() => plans.flatMap(({ candidates }, day) => (candidates ? day : [])), [plans]);
  if (days.length === 0) return null;
  return (
    <Stack $gap="s" testID="month-conflicts">
      <Remark icon="calendar" tone="answer">
        {`Your calendar raises a question on ${counted(days.length, 'morning')}. You can answer ahead.`}
      </Remark>
      <Chips label="Mornings in question" role="group" scrolls>
        {days.slice(0, OFFERED).map((day) => {
          const date = addDays(from, day);
          return (
            <Chip
              key={date}
              label={shortDate(date)}
              onPress={() => onPress(date)}
              testID={`conflict-${date}`}
            />
          );
        })}
      </Chips>
    </Stack>
  );
}
