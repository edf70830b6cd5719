import { isoWeekOf, modulo, weekdayOf } from '../days';
import { WEEKDAYS } from '../types';
import { betweenItsDates, type RuleLogic } from './ruleType';

/** The ISO week in which the stay that holds this morning began. */
export function weekOfStay(day: number, handoverWeekday: number): number {
  const night = day - 1;
  return isoWeekOf(night - modulo(weekdayOf(night) - handoverWeekday, 7));
}

export const weekParity: RuleLogic<'weekParity'> = {
  tier: 'repeating',
  spans: betweenItsDates,
  matcher: (rule) => (day) => 1 - (weekOfStay(day, rule.handoverWeekday) % 2),
  period: () => Infinity,
  validate: ({ contextIds, handoverWeekday }) => ({
    contextIds:
      contextIds.length === 2 && contextIds[0] !== contextIds[1] ? undefined : 'parityPlacesMissing',
    handoverWeekday: WEEKDAYS.some((day) => day === handoverWeekday) ? undefined : 'handoverNightMissing',
  }),
  clean: ({ handoverWeekday }) => ({ handoverWeekday: handoverWeekday ?? 1 }),
  reason: () => ({ code: 'weekParity' }),
};
