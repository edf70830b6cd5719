// Rules store mornings, and people count nights.
import { dateOf, dayNumber, weekdayAfter, weekdayBefore } from '../planning/days';
import { paint } from '../planning/paint';
import { MORNINGS_AHEAD, type Rule } from '../planning/types';
import { counted, fullDate, shortDate, shortWeekdayName, weekdayName } from './dates';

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
  if (nights.length === 7) return 'Every night';
  return `${nights.length === 1 ? weekdayName(nights[0] ?? 1) : weekdayRuns(nights)} nights`;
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
  return `${counted(after - first, 'night')} from ${date}`;
}

function nightsOf(rule: Rule, contextId: string | null, from: string): string | null {
  switch (rule.type) {
    case 'weekdays':
      return rule.weekdays.length === 7 ? null : `${weekdayRuns(rule.weekdays)} mornings`;
    case 'monthlyWeekends':
      return nightsBefore(rule.weekdays);
    case 'weekParity':
      return rule.contextIds[0] === contextId ? 'Odd weeks' : 'Even weeks';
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
