import { plural, t } from '@lingui/core/macro';
import moment from 'moment';

import { addDays, dayNumber } from '../planning/days';
import { MINUTE } from '../planning/units';

// Read as UTC, a plain date cannot slip a day in any zone.
const write = (date: string, pattern: string) => moment.utc(Date.parse(date)).format(pattern);

// Each language orders a date in its own way, so moment's patterns are messages too.
export const shortDate = (date: string) => write(date, t({ id: 'date.short', message: 'ddd D MMM' }));
export const fullDate = (date: string) => write(date, t({ id: 'date.full', message: 'ddd D MMM YYYY' }));
export const longDate = (date: string) => write(date, t({ id: 'date.long', message: 'dddd D MMMM' }));
export const dayAndMonth = (date: string) => write(date, t({ id: 'date.dayAndMonth', message: 'D MMM' }));
const withYear = (date: string) => write(date, t({ id: 'date.withYear', message: 'D MMM YYYY' }));
export const shortWeekday = (date: string) => write(date, 'ddd');
export const longWeekday = (date: string) => write(date, 'dddd');
export const monthName = (date: string) => write(date, 'MMMM');
export const dayOfMonth = (date: string) => write(date, 'D');

/** 1 is Monday. */
export const weekdayName = (weekday: number) => moment.weekdays(weekday % 7);
export const shortWeekdayName = (weekday: number) => moment.weekdaysShort(weekday % 7);

/** For a date or weekday that begins a line, since most languages write them in lower case. */
export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

interface Dated {
  date: string;
  wakeMinutes?: number | null;
}

/** How a morning is spoken of, for a message's `select`. It is "today" with an alarm after noon. */
export function whenOf({ date, wakeMinutes }: Dated, today: string) {
  const ahead = dayNumber(date) - dayNumber(today);
  if (ahead <= 0) return (wakeMinutes ?? 0) < 12 * 60 ? 'thisMorning' : 'today';
  return ahead === 1 ? 'tomorrow' : 'later';
}

/** How the night before a morning is spoken of. Within the week its weekday will do. */
export function nightOf(morning: string, today: string) {
  const date = addDays(morning, -1);
  const ahead = dayNumber(date) - dayNumber(today);
  const when = ahead < 0 ? 'lastNight' : ahead === 0 ? 'tonight' : ahead < 7 ? 'thisWeek' : 'later';
  return { when, weekday: longWeekday(date), date: shortDate(date) } as const;
}

export function dayLabel(morning: Dated, today: string): string {
  const weekday = longWeekday(morning.date);
  switch (whenOf(morning, today)) {
    case 'thisMorning':
      return t`This morning, ${weekday}`;
    case 'today':
      return t`Today, ${weekday}`;
    case 'tomorrow':
      return t`Tomorrow, ${weekday}`;
    case 'later':
      return capitalise(longDate(morning.date));
  }
}

/** A weekday alone is only clear within the coming week. */
export const nearDate = (date: string, today: string) =>
  dayNumber(date) - dayNumber(today) < 7 ? shortWeekday(date) : shortDate(date);

export const dayInSpan = (date: string) => write(date, t({ id: 'date.day', message: 'D' }));

export function dateSpan(start: string, end: string): string {
  if (start === end) return withYear(end);
  const shared = (length: number) => start.slice(0, length) === end.slice(0, length);
  return `${shared(7) ? dayInSpan(start) : shared(4) ? dayAndMonth(start) : withYear(start)} – ${withYear(end)}`;
}

/** For dates of one month, as "12 – 14 Feb". */
export const spanInMonth = (start: string, end: string) =>
  start === end ? dayAndMonth(end) : `${dayInSpan(start)} – ${dayAndMonth(end)}`;

/** As "Fri 12 – Sun 14 Feb". */
export function weekdaySpan(start: string, end: string): string {
  if (start === end) return shortDate(end);
  const isOneMonth = start.slice(0, 7) === end.slice(0, 7);
  return `${isOneMonth ? `${shortWeekday(start)} ${dayInSpan(start)}` : shortDate(start)} – ${shortDate(end)}`;
}

export const mondayOf = (date: string) => moment.utc(date).startOf('isoWeek').format('YYYY-MM-DD');

/** A time to come, as it stands after "in". */
export function countdown(milliseconds: number): string {
  const total = Math.max(1, Math.ceil(milliseconds / MINUTE));
  const [days, minutes] = [Math.floor(total / 1440), total % 60];
  const hours = Math.floor((days >= 2 ? total % 1440 : total) / 60);
  if (days >= 2) return hours > 0 ? t`${days} days ${hours} h` : t`${days} days`;
  if (hours === 0) return t`${minutes} min`;
  return minutes > 0 ? t`${hours} h ${minutes} min` : t`${hours} h`;
}

/** Names both, because custody plans count nights and rules count mornings. */
export function nightAndMorning(morning: string) {
  const [weekday, date] = [shortWeekday(addDays(morning, -1)), shortDate(morning)];
  return t`${weekday} night → ${date}`;
}

/** How long before now, as "just now", "5 min ago" or "3 days ago". */
export function ago(at: number, now: number): string {
  const minutes = Math.floor((now - at) / MINUTE);
  const [hours, days] = [Math.floor(minutes / 60), Math.floor(minutes / 1440)];
  if (minutes < 1) return t`just now`;
  if (minutes < 60) return t`${minutes} min ago`;
  return hours < 24 ? t`${hours} h ago` : plural(days, { one: '# day ago', other: '# days ago' });
}
