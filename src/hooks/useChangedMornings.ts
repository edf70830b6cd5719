import { useMemo } from 'react';

import { changedMornings, laterChange } from '../utils/format/changedMornings';
import { daysBetween } from '../utils/planning/days';
import { MORNINGS_AHEAD } from '../utils/planning/types';
import { useKeptPlan } from './useKeptPlan';
import { type Edit, usePreview } from './usePreview';
import { useFirstMorning, useSnapshot } from './useSnapshot';

/** Which mornings the edit would change, in words. */
export function useChangedMornings(
  { contexts, dayKinds, publicHolidays, rules, calendars, changes }: Omit<Edit, 'decisions'>,
  inBrief = false,
): string {
  const [from, preview] = [useFirstMorning(), usePreview()];
  const before = useSnapshot(({ plans }) => plans);
  const places = useSnapshot((snapshot) => contexts ?? snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { planned, firstChange } = useMemo(() => {
    const edit = { contexts, dayKinds, publicHolidays, rules, calendars, changes };
    return {
      planned: preview.plans(from, before.length, edit),
      firstChange: preview.firstChange(from, edit),
    };
  }, [preview, from, before, contexts, dayKinds, publicHolidays, rules, calendars, changes]);
  const kept = useKeptPlan(from, planned[0]);
  return useMemo(() => {
    if (firstChange && daysBetween(from, firstChange) >= MORNINGS_AHEAD) return laterChange(firstChange);
    const after = kept ? [kept, ...planned.slice(1)] : planned;
    return changedMornings(from, [before, after], places, hour12, inBrief);
  }, [from, firstChange, before, planned, kept, places, hour12, inBrief]);
}
