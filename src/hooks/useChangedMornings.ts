import { useMemo } from 'react';

import { changedMornings, laterChange } from '../utils/format/changedMornings';
import { daysBetween } from '../utils/planning/days';
import { linksIn } from '../utils/planning/links';
import { firstChange } from '../utils/planning/lookAhead';
import { planMornings } from '../utils/planning/planMorning';
import { MORNINGS_AHEAD, type PlanInputs } from '../utils/planning/types';
import { useKeptPlan } from './useKeptPlan';
import { useFirstMorning, usePlanInputs, useSnapshot } from './useSnapshot';

/** What an edit would replace among the planner's inputs. */
export type Edit = Partial<Pick<PlanInputs, 'contexts' | 'rules' | 'calendars'>>;

/** The planner's inputs once the edit is saved. */
export function useEditedInputs({ contexts, rules, calendars }: Edit): PlanInputs {
  const inputs = usePlanInputs();
  return useMemo(
    () => ({
      ...inputs,
      contexts: contexts ?? inputs.contexts,
      rules: rules ?? inputs.rules,
      calendars: calendars ?? inputs.calendars,
      // An edit to a link takes effect at once, also on an alarm that was being held.
      protectedAlarms: rules && linksIn(rules) !== linksIn(inputs.rules) ? [] : inputs.protectedAlarms,
    }),
    [inputs, contexts, rules, calendars],
  );
}

/** Which mornings the edit would change, in words. */
export function useChangedMornings(edit: Edit): string {
  const [from, inputs, edited] = [useFirstMorning(), usePlanInputs(), useEditedInputs(edit)];
  const before = useSnapshot(({ plans }) => plans);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const planned = useMemo(() => planMornings(from, before.length, edited), [from, before, edited]);
  const kept = useKeptPlan(from, planned[0]);
  return useMemo(() => {
    const date = firstChange(from, inputs, edited);
    if (date && daysBetween(from, date) >= MORNINGS_AHEAD) return laterChange(date);
    const after = kept ? [kept, ...planned.slice(1)] : planned;
    return changedMornings(from, [before, after], edited.contexts, hour12);
  }, [from, inputs, edited, before, planned, kept, hour12]);
}
