import { dayOfMonthOf, modulo, weekdayOf } from '../days';
import type { RuleDraft } from '../types';
import { betweenItsDates, type RuleLogic, NO_MATCH, oneContextFault } from './ruleType';

const FRIDAY = 5;
export const WEEKEND_MORNINGS = [FRIDAY, 6, 7, 1];
export const ORDINALS = [1, 2, 3, 4, 5];

const ordinalsOf = ({ ordinals }: RuleDraft) => ORDINALS.filter((each) => ordinals?.includes(each));
const morningsOf = ({ weekdays }: RuleDraft) => WEEKEND_MORNINGS.filter((each) => weekdays?.includes(each));

export const monthlyWeekends: RuleLogic<'monthlyWeekends'> = {
  tier: 'repeating',
  spans: betweenItsDates,
  matcher:
    ({ ordinals, weekdays }) =>
    (day) => {
      const weekday = weekdayOf(day);
      if (!weekdays.includes(weekday)) return NO_MATCH;
      const friday = day - modulo(weekday - FRIDAY, 7);
      return ordinals.includes(Math.ceil(dayOfMonthOf(friday) / 7)) ? 0 : NO_MATCH;
    },
  period: () => Infinity,
  validate: (draft) => ({
    contextIds: oneContextFault(draft),
    ordinals: ordinalsOf(draft).length > 0 ? undefined : 'weekendsMissing',
    weekdays: morningsOf(draft).length > 0 ? undefined : 'weekendMorningsMissing',
  }),
  clean: (draft) => ({ ordinals: ordinalsOf(draft), weekdays: morningsOf(draft) }),
  reason: () => ({ code: 'monthlyWeekends' }),
};
