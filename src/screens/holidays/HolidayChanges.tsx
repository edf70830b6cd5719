import { useMemo } from 'react';

import { Text } from '../../components';
import { useChangedMornings } from '../../hooks/useChangedMornings';
import { useSnapshot } from '../../hooks/useSnapshot';
import { plannedHolidays } from '../../utils/holidays';
import type { DayKind } from '../../utils/planning/types';

interface Props {
  region: string;
  keys: string[];
  dayKind: DayKind;
}

/** Which mornings a save would change, the next first. */
export function HolidayChanges({ region, keys, dayKind }: Props) {
  const saved = useSnapshot(({ dayKinds }) => dayKinds);
  const edit = useMemo(
    () => ({
      dayKinds: [...saved.filter(({ id }) => id !== dayKind.id), dayKind],
      publicHolidays: plannedHolidays({ region, keys, dayKindId: dayKind.id }),
    }),
    [saved, region, keys, dayKind],
  );
  return (
    <Text preset="caption" tone="soft" aria-live="polite" testID="holidays-changes">
      {useChangedMornings(edit, true)}
    </Text>
  );
}
