import { useMemo } from 'react';

import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { hasFaults } from '../../utils/planning/faults';
import { withRule } from '../../utils/planning/ruleOrder';
import type { DayKind, RuleDraft } from '../../utils/planning/types';
import { cleanRule, validateRule } from '../../utils/planning/validation';

/** All the rules with this one saved, or null while it would be refused. `dayKinds` is for a kind that is saved with it. */
export function useRulesOnceSaved(draft: RuleDraft, dayKinds?: DayKind[]) {
  const from = useFirstMorning();
  const known = useSnapshot(({ contexts, rules, calendars, ...snapshot }) => ({
    ...{ contexts, rules, calendars },
    dayKinds: dayKinds ?? snapshot.dayKinds,
  }));
  return useMemo(
    () => (hasFaults(validateRule(draft, known)) ? null : withRule(known.rules, cleanRule(draft), from)),
    [draft, known, from],
  );
}

export function useRulesWithout(id: string) {
  return useSnapshot(({ rules }) => rules.filter((rule) => rule.id !== id));
}
