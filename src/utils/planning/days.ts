// Plain day numbers (days since 1970-01-01) keep zones, locales and allocation out of the inner loop.
import { DAY } from './units';

export const dayNumber = (date: string) => Date.parse(date) / DAY;

/** Every tap names the same 366 days, and `toISOString` is slow. */
const dates = new Map<number, string>();

export function dateOf(day: number): string {
  let date = dates.get(day);
  if (!date) dates.set(day, (date = new Date(day * DAY).toISOString().slice(0, 10)));
  return date;
}

export const addDays = (date: string, days: number) => dateOf(dayNumber(date) + days);

export const modulo = (value: number, size: number) => ((value % size) + size) % size;

/** 1 is Monday. */
export const weekdayOf = (day: number) => modulo(day + 3, 7) + 1;

export const weekdayOfDate = (date: string) => weekdayOf(dayNumber(date));

export const weekdayBefore = (weekday: number) => modulo(weekday - 2, 7) + 1;
export const weekdayAfter = (weekday: number) => (weekday % 7) + 1;

export const dayOfMonthOf = (day: number) => new Date(day * DAY).getUTCDate();

export const yearOf = (day: number) => new Date(day * DAY).getUTCFullYear();

/** A day past the end of its month runs into the next. */
export const dayIn = (year: number, month: number, day: number) => Date.UTC(year, month - 1, day) / DAY;

/** A week belongs to the year of its Thursday. */
export function isoWeekOf(day: number): number {
  const thursday = day - weekdayOf(day) + 4;
  return Math.floor((thursday - dayIn(yearOf(thursday), 1, 1)) / 7) + 1;
}

export const daysBetween = (from: string, to: string) => dayNumber(to) - dayNumber(from);

export function isRealDate(date: string): boolean {
  const day = dayNumber(date);
  return Number.isInteger(day) && dateOf(day) === date;
}
