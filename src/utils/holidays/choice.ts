// What the user's ticks come to: days for the planner, and names for the month.
import { dateOf } from '../planning/days';
import type { PlanInputs } from '../planning/types';
import { type Holiday, holidaysIn } from './holidaysIn';
import type { Language } from './table';

export interface HolidayChoice {
  region: string;
  /** Only these are days off, so a holiday that a later table adds is not. */
  keys: string[];
  dayKindId: string;
}

/** Under the shortest year of any calendar, so that these days belong to one year's holiday. */
const ONE_OCCASION_DAYS = 300;

/** None in a region that the table lacks: the alarm then rings as usual. */
export const tickedIn = ({ region, keys }: Pick<HolidayChoice, 'region' | 'keys'>) =>
  holidaysIn(region)?.filter(({ key }) => keys.includes(key)) ?? [];

const planned = new WeakMap<HolidayChoice, PlanInputs['publicHolidays']>();

/** Worked out once for each stored choice, so that a pass does not pay for it. */
export function plannedHolidays(choice: HolidayChoice | null): PlanInputs['publicHolidays'] {
  if (!choice) return null;
  if (!planned.has(choice))
    planned.set(choice, { dayKindId: choice.dayKindId, days: tickedIn(choice).flatMap(({ days }) => days) });
  return planned.get(choice);
}

/** The local name for those who read its language. Others get the English one, with the local one if that differs. */
export function holidayNames({ englishName, localName, localLanguage }: Holiday, language: Language) {
  const name = language === localLanguage ? localName : englishName;
  return { name, otherName: name === localName ? null : localName };
}

export type NamesByDate = Partial<Record<string, string[]>>;

export function namesByDate(choice: HolidayChoice, language: Language): NamesByDate {
  const names: NamesByDate = {};
  for (const holiday of tickedIn(choice))
    for (const day of holiday.days) (names[dateOf(day)] ??= []).push(holidayNames(holiday, language).name);
  return names;
}

export interface ComingHoliday extends ReturnType<typeof holidayNames> {
  key: string;
  /** The days of its next occasion. */
  days: [number, ...number[]];
}

/** The holidays that still have a day to come, the next first. Null for a region that the table lacks. */
export function comingHolidays(region: string, from: number, language: Language): ComingHoliday[] | null {
  const coming = holidaysIn(region)?.flatMap((holiday): ComingHoliday[] => {
    const [next, ...later] = holiday.days.filter((day) => day >= from);
    if (next === undefined) return [];
    const more = later.filter((day) => day < next + ONE_OCCASION_DAYS);
    return [{ key: holiday.key, ...holidayNames(holiday, language), days: [next, ...more] }];
  });
  return coming?.sort((one, other) => one.days[0] - other.days[0]) ?? null;
}
