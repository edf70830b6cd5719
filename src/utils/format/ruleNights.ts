// Rules store mornings, and people count nights.
import { plural, t } from '@lingui/core/macro';

import { dateOf, dayNumber, weekdayAfter, weekdayBefore } from '../planning/days';
import { paint } from '../planning/paint';
import { MORNINGS_AHEAD, type Rule } from '../planning/types';
import { capitalise, fullDate, shortDate, shortWeekdayName, weekdayName } from './dates';

/** As "Wed, Fri–Sun". A run may go round the end of the week. */
function weekdayRuns(weekdays: number[]) {
  return weekdays
    .filter((weekday) => !weekdays.includes(weekdayBefore(weekday)))
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first;
      while (weekdays.includes(weekdayAfter(last))) last = weekdayAfter(last);
      return [...new Set([first, last])].map(shortWeekdayName).join('–');
    })
    .join(', ');
}

/** The nights before these mornings, as "Thursday nights" or "Sun–Thu nights". */
export function nightsBefore(mornings: number[]): string {
  const nights = mornings.map(weekdayBefore);
  if (nights.length === 7) return t`Every night`;
  const weekdays = nights.length === 1 ? weekdayName(nights[0] ?? 1) : weekdayRuns(nights);
  return capitalise(
    t({ message: `${weekdays} nights`, comment: 'weekdays is “Thursday” or “Wed, Fri–Sun”' }),
  );
}

/** The place's next stay that has not begun, if this rule were the only one. */
function nextStay(rule: Rule, contextId: string | null, from: string) {
  const eve = dayNumber(rule.startDate && rule.startDate > from ? rule.startDate : from) - 1;
  const isThere = paint(
    [rule],
    [eve, eve + 3 * MORNINGS_AHEAD],
    (_, turn) => rule.contextIds[turn] === contextId,
  );
  const first = isThere.findIndex((is, day) => is && day > 0 && !isThere[day - 1]);
  const after = isThere.findIndex((is, day) => !is && day > first);
  if (first === -1 || after === -1) return null;
  const night = dateOf(eve + first - 1);
  const date = night.startsWith(from.slice(0, 4)) ? shortDate(night) : fullDate(night);
  const count = after - first;
  return plural(count, { one: `# night from ${date}`, other: `# nights from ${date}` });
}

const morningsOn = (weekdays: string) =>
  capitalise(t({ message: `${weekdays} mornings`, comment: 'weekdays is “Fri” or “Thu, Sat–Mon”' }));

function nightsOf(rule: Rule, contextId: string | null, from: string): string | null {
  switch (rule.type) {
    case 'weekdays':
      return rule.weekdays.length === 7 ? null : morningsOn(weekdayRuns(rule.weekdays));
    case 'monthlyWeekends':
      return nightsBefore(rule.weekdays);
    case 'weekParity':
      return rule.contextIds[0] === contextId ? t`Odd weeks` : t`Even weeks`;
    case 'alternatingWeeks':
    case 'cycle':
    case 'dateRange':
      return nextStay(rule, contextId, from);
    case 'otherwise':
    case 'calendar':
      return null;
  }
}

/** Each of the rule's places, with the nights that it has where the rule's title does not say. */
export const nightsByPlace = (rule: Rule, from: string) =>
  [...new Set(rule.contextIds)].map((contextId) => ({ contextId, nights: nightsOf(rule, contextId, from) }));
