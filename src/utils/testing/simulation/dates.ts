// moment's reading of dates and local times, which owes nothing to the app's.
import moment from 'moment-timezone';

export const NOON = 12 * 60;

export const after = (date: string, days: number) =>
  moment.utc(date).add(days, 'days').toISOString().slice(0, 10);

export const weekdayOf = (date: string) => moment.utc(date).isoWeekday();

export const instant = (date: string, minutes: number, zone: string) =>
  moment.tz(moment.utc(date).add(minutes, 'minutes').toArray(), zone).valueOf();

export function local(at: number, zone: string) {
  const time = moment.tz(at, zone);
  return { date: time.format('YYYY-MM-DD'), minutes: time.hours() * 60 + time.minutes() };
}
