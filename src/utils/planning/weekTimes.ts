// A place's times through the week, and the ways to set several at once.
import { isTimeOfDay } from './time';
import { type Context, type Wake, WEEKDAYS } from './types';

export type WeekTimes = Pick<Context, 'defaultWake' | 'weekdayWake' | 'wakeBeforeOff'>;

export const WEEKEND = [6, 7];
const LIE_IN_MINUTES = 90;
const LAST_MINUTE = 24 * 60 - 1;

/** Null gives these weekdays back to the usual time. One that is switched off remembers its own time. */
export function withWake(times: WeekTimes, weekdays: number[], wake: Wake | null): WeekTimes {
  const [weekdayWake, wakeBeforeOff] = [{ ...times.weekdayWake }, { ...times.wakeBeforeOff }];
  for (const weekday of weekdays) {
    const old = weekdayWake[weekday];
    if (wake !== 'off') delete wakeBeforeOff[weekday];
    else if (typeof old === 'number' && isTimeOfDay(old)) wakeBeforeOff[weekday] = old;
    if (wake === null) delete weekdayWake[weekday];
    else weekdayWake[weekday] = wake;
  }
  return { defaultWake: times.defaultWake, weekdayWake, wakeBeforeOff };
}

/** What Saturday and Sunday share, with null for the usual time. */
export function weekendWake({ weekdayWake }: WeekTimes): Wake | null | 'mixed' {
  const [saturday = null, sunday = null] = WEEKEND.map((weekday) => weekdayWake[weekday]);
  return Object.is(saturday, sunday) ? saturday : 'mixed';
}

/** A time of its own that the weekend has or had, or else a lie-in. */
export function laterWeekend({ defaultWake, weekdayWake, wakeBeforeOff }: WeekTimes): number {
  const own = WEEKEND.flatMap((weekday) => [weekdayWake[weekday], wakeBeforeOff?.[weekday]]);
  const later = own.find((wake): wake is number => typeof wake === 'number' && wake > defaultWake);
  return later ?? Math.min(defaultWake + LIE_IN_MINUTES, LAST_MINUTE);
}

/** Every time moved by these minutes. Null if one would cross midnight, and so ring a day out. */
export function shifted(times: WeekTimes, minutes: number): WeekTimes | null {
  const weekdayWake: WeekTimes['weekdayWake'] = {};
  for (const weekday of WEEKDAYS) {
    const wake = times.weekdayWake[weekday] ?? null;
    if (wake !== null) weekdayWake[weekday] = wake === 'off' ? wake : wake + minutes;
  }
  const defaultWake = times.defaultWake + minutes;
  const wakes = [defaultWake, ...Object.values(weekdayWake)];
  const staysInDay = wakes.every((wake) => typeof wake !== 'number' || isTimeOfDay(wake));
  return staysInDay ? { defaultWake, weekdayWake, wakeBeforeOff: {} } : null;
}

export const haveSameTimes = (one: WeekTimes, other: WeekTimes) =>
  one.defaultWake === other.defaultWake &&
  WEEKDAYS.every((weekday) => (one.weekdayWake[weekday] ?? null) === (other.weekdayWake[weekday] ?? null));
