import { weekdayOf } from '../days';
import { betweenItsDates, inWeekOrder, type RuleLogic, NO_MATCH, oneContextFault } from './ruleType';

export const weekdays: RuleLogic<'weekdays'> = {
  tier: 'repeating',
  spans: betweenItsDates,
  matcher: (rule) => (day) => (rule.weekdays.includes(weekdayOf(day)) ? 0 : NO_MATCH),
  period: () => 7,
  validate: (draft) => ({
    contextIds: oneContextFault(draft),
    weekdays: inWeekOrder(draft.weekdays).length > 0 ? undefined : 'weekdaysMissing',
  }),
  clean: (draft) => ({ weekdays: inWeekOrder(draft.weekdays) }),
  reason: (_rule, weekday) => ({ code: 'weekdays', weekday }),
};
