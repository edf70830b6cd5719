// Plain day numbers (days since 1970-01-01) keep zones, locales and allocation out of the inner loop.
const DAY_MS = 86_400_000;

export const dayNumber = (date: string) => Date.parse(date) / DAY_MS;

export const dateOf = (day: number) => new Date(day * DAY_MS).toISOString().slice(0, 10);

export const addDays = (date: string, days: number) => dateOf(dayNumber(date) + days);

export const modulo = (value: number, size: number) => ((value % size) + size) % size;

/** 1 is Monday. */
export const weekdayOf = (day: number) => modulo(day + 3, 7) + 1;

export const weekdayOfDate = (date: string) => weekdayOf(dayNumber(date));

const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

export const weekdayName = (weekday: number) => WEEKDAY_NAMES[weekday - 1] ?? '';
