import { dayNumber, modulo, weekdayOf } from '../days';
import { betweenItsDates, dateFault, inWeekOrder, type RuleLogic, NO_MATCH } from './ruleType';

export const MAX_ALTERNATING_WEEKS = 8;

function weeksFault(contextIds: unknown[]) {
  if (contextIds.length > MAX_ALTERNATING_WEEKS) return 'tooManyWeeks';
  return new Set(contextIds).size < 2 ? 'weeksAlike' : undefined;
}

export const alternatingWeeks: RuleLogic<'alternatingWeeks'> = {
  tier: 'repeating',
  spans: betweenItsDates,
  matcher({ anchorDate, contextIds, weekdays }) {
    const anchor = dayNumber(anchorDate);
    return (day) =>
      weekdays?.length && !weekdays.includes(weekdayOf(day))
        ? NO_MATCH
        : modulo(Math.floor((day - anchor) / 7), contextIds.length);
  },
  period: ({ contextIds }) => 7 * Math.max(1, contextIds.length),
  validate: ({ anchorDate, contextIds }) => ({
    contextIds: weeksFault(contextIds),
    anchorDate: dateFault(anchorDate, 'handoverMissing'),
  }),
  clean: ({ anchorDate, weekdays }) => ({
    anchorDate: anchorDate ?? '',
    ...(weekdays?.length ? { weekdays: inWeekOrder(weekdays) } : {}),
  }),
  reason: () => ({ code: 'alternatingWeeks' }),
};
