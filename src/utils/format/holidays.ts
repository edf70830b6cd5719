import { t } from '@lingui/core/macro';

import { type ComingHoliday, LAST_DAY, LAST_YEAR, type NamesByDate, type Region } from '../holidays';
import { dateOf } from '../planning/days';
import { MORNINGS_AHEAD } from '../planning/types';
import { capitalise, dayInSpan, fullDate, shortDate } from './dates';

const year = String(LAST_YEAR);

export const tableEndsWords = () =>
  t`Public holidays are known until the end of ${year}. After that your alarm rings as usual, until you update the app.`;

export const regionUnknownWords = () =>
  t`This version does not know the region of your public holidays, so your alarm rings as usual. Choose it again in Schedule.`;

/** Whether some of the planned mornings lie past the table. */
export const outlastsTable = (from: number) => from + MORNINGS_AHEAD - 1 > LAST_DAY;

/** Days in order, with those in a row as one span. */
function spansOf(days: number[], write: (date: string) => string, dash: string) {
  const starts = days.filter((day) => !days.includes(day - 1));
  const ends = days.filter((day) => !days.includes(day + 1));
  return starts
    .map((start, index) => [...new Set([start, ends[index] ?? start])].map(dateOf).map(write).join(dash))
    .join(', ');
}

/** Its next date, with the year if that is far off, and any further dates of that occasion. */
export function holidayDates({ days: [next, ...more] }: ComingHoliday, from: number) {
  const dates = spansOf(more, shortDate, ' – ');
  return {
    next: capitalise((next - from < MORNINGS_AHEAD ? shortDate : fullDate)(dateOf(next))),
    more: more.length > 0 ? t`Also ${dates}` : null,
  };
}

/** The holidays among some days of one month, as "Christmas Day, 25, 27". */
export function holidaysAmong(first: number, count: number, names: NamesByDate): string[] {
  if (first > LAST_DAY) return [t`Public holidays are not known after ${year}`];
  const daysByName = new Map<string, number[]>();
  for (let day = first; day < first + count; day++)
    for (const name of names[dateOf(day)] ?? []) daysByName.set(name, [...(daysByName.get(name) ?? []), day]);
  return [...daysByName].map(([name, days]) => `${name}, ${spansOf(days, dayInSpan, '–')}`);
}

export const regionDetail = ({ otherName, within, hasParts }: Region) =>
  [otherName, within.join(', '), hasParts && t`Nationwide holidays`].filter(Boolean).join(' · ');
