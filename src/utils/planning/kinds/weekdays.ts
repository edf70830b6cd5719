import { weekdayName, weekdayOf } from '../days';
import { betweenItsDates, inWeekOrder, type Kind, NO_MATCH, oneContextError, weekdaysInWords } from './kind';

export const weekdays: Kind<'weekdays'> = {
  name: 'Weekdays',
  tier: 'repeating',
  spans: betweenItsDates,
  matcher: (rule) => (day) => (rule.weekdays.includes(weekdayOf(day)) ? 0 : NO_MATCH),
  period: () => 7,
  validate: (draft) => ({
    contextIds: oneContextError(draft),
    weekdays: inWeekOrder(draft.weekdays).length > 0 ? undefined : 'Choose at least one day.',
  }),
  clean: (draft) => ({ weekdays: inWeekOrder(draft.weekdays) }),
  describe: (rule) => weekdaysInWords(rule.weekdays),
  reason: (_rule, weekday) => `Your usual ${weekdayName(weekday)}`,
};
