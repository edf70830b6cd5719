import { useMemo } from 'react';

import { asBands } from '../utils/format/shiftBands';
import { givesKind } from '../utils/planning/kindRules';
import type { RuleType } from '../utils/planning/types';
import { useSnapshot } from './useSnapshot';

export const useShifts = () => useSnapshot(({ dayKinds }) => dayKinds.filter(({ sort }) => sort === 'shift'));

/** The shifts with a colour each, for a grid. */
export function useShiftBands() {
  const shifts = useShifts();
  return useMemo(() => asBands(shifts), [shifts]);
}

/** The holiday kinds that the user gives dates to: all but the public holidays. */
export const useOwnHolidays = () =>
  useSnapshot(({ dayKinds, settings }) =>
    dayKinds.filter(({ id, sort }) => sort === 'holiday' && id !== settings.publicHolidays?.dayKindId),
  );

/** The rota is the one `cycle` that gives kinds, and days without a shift have the one `otherwise`. */
export const useKindRule = (type: RuleType) =>
  useSnapshot(({ rules }) => rules.find((rule) => rule.type === type && givesKind(rule)));
