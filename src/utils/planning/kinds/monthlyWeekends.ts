import { dayOfMonthOf, modulo, shortWeekdayName, weekdayOf } from '../days';
import type { RuleDraft } from '../types';
import { betweenItsDates, type Kind, NO_MATCH, oneContextError } from './kind';

const FRIDAY = 5;
export const WEEKEND_MORNINGS = [FRIDAY, 6, 7, 1];
export const ORDINALS = [1, 2, 3, 4, 5];

export const ordinalName = (ordinal: number) => `${ordinal}${['st', 'nd', 'rd'][ordinal - 1] ?? 'th'}`;

const ordinalsOf = ({ ordinals }: RuleDraft) => ORDINALS.filter((each) => ordinals?.includes(each));
const morningsOf = ({ weekdays }: RuleDraft) => WEEKEND_MORNINGS.filter((each) => weekdays?.includes(each));

const weekendsInWords = (ordinals: number[]) =>
  `${ordinals
    .map(ordinalName)
    .join(', ')
    .replace(/, (?=\w+$)/, ' and ')} weekends`;

export const monthlyWeekends: Kind<'monthlyWeekends'> = {
  name: 'Monthly weekends',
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
    contextIds: oneContextError(draft),
    ordinals: ordinalsOf(draft).length > 0 ? undefined : 'Choose at least one weekend.',
    weekdays: morningsOf(draft).length > 0 ? undefined : 'Choose at least one morning of the weekend.',
  }),
  clean: (draft) => ({ ordinals: ordinalsOf(draft), weekdays: morningsOf(draft) }),
  describe: ({ ordinals, weekdays }) =>
    `${weekendsInWords(ordinals)}: ${weekdays.map(shortWeekdayName).join(', ')}`,
  reason: () => 'One of your weekends of the month',
};
