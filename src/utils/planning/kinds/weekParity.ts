import { isoWeekOf, modulo, weekdayName, weekdayOf } from '../days';
import { WEEKDAYS } from '../types';
import { betweenItsDates, type Kind } from './kind';

/** The ISO week in which the stay that holds this morning began. */
export function weekOfStay(day: number, handoverWeekday: number): number {
  const night = day - 1;
  return isoWeekOf(night - modulo(weekdayOf(night) - handoverWeekday, 7));
}

export const weekParity: Kind<'weekParity'> = {
  name: 'Odd and even',
  tier: 'repeating',
  spans: betweenItsDates,
  matcher: (rule) => (day) => 1 - (weekOfStay(day, rule.handoverWeekday) % 2),
  period: () => Infinity,
  validate: ({ contextIds, handoverWeekday }) => ({
    contextIds:
      contextIds.length === 2 && contextIds[0] !== contextIds[1]
        ? undefined
        : 'Choose a place for odd weeks, and another for even weeks.',
    handoverWeekday: WEEKDAYS.some((day) => day === handoverWeekday)
      ? undefined
      : 'Choose the handover night.',
  }),
  clean: ({ handoverWeekday }) => ({ handoverWeekday: handoverWeekday ?? 1 }),
  describe: ({ handoverWeekday }) => `Odd and even weeks, from ${weekdayName(handoverWeekday)} night`,
  reason: () => 'Your odd and even weeks',
};
