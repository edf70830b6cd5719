import { dayNumber, modulo, weekdayBefore, weekdayName, weekdayOf, weekdayOfDate } from '../days';
import { betweenItsDates, dateError, inWeekOrder, type Kind, NO_MATCH, weekdaysInWords } from './kind';

export const MAX_ALTERNATING_WEEKS = 8;

function weeksError(contextIds: unknown[]) {
  if (contextIds.length > MAX_ALTERNATING_WEEKS)
    return `A cycle can have at most ${MAX_ALTERNATING_WEEKS} weeks.`;
  return new Set(contextIds).size < 2
    ? 'Choose at least two different places, in the order of their weeks.'
    : undefined;
}

export const alternatingWeeks: Kind<'alternatingWeeks'> = {
  name: 'Alternating',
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
    contextIds: weeksError(contextIds),
    anchorDate: dateError(anchorDate, 'Choose the handover: the first morning of week 1.'),
  }),
  clean: ({ anchorDate, weekdays }) => ({
    anchorDate: anchorDate ?? '',
    ...(weekdays?.length ? { weekdays: inWeekOrder(weekdays) } : {}),
  }),
  describe: ({ anchorDate, weekdays }) =>
    weekdays?.length && weekdays.length < 7
      ? `Alternating weeks: ${weekdaysInWords(weekdays)}`
      : `Alternating weeks, from ${weekdayName(weekdayBefore(weekdayOfDate(anchorDate)))} night`,
  reason: () => 'Your alternating weeks',
};
