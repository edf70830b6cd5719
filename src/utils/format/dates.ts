import moment from 'moment';

import { addDays, dayNumber } from '../planning/days';
import { MINUTE } from '../planning/units';

// Read as UTC, a plain date cannot slip a day in any zone.
const write = (date: string, pattern: string) => moment.utc(Date.parse(date)).format(pattern);

export const shortWeekday = (date: string) => write(date, 'ddd');
export const shortDate = (date: string) => write(date, 'ddd D MMM');
export const fullDate = (date: string) => write(date, 'ddd D MMM YYYY');
export const longDate = (date: string) => write(date, 'dddd D MMMM');
export const monthName = (date: string) => write(date, 'MMMM');
export const dayOfMonth = (date: string) => write(date, 'D');

interface Dated {
  date: string;
  wakeMinutes?: number | null;
}

/** "this morning", "today" for an alarm after noon, "tomorrow", or a weekday for one further off. */
export function morningName({ date, wakeMinutes }: Dated, today: string): string {
  const ahead = dayNumber(date) - dayNumber(today);
  if (ahead <= 0) return (wakeMinutes ?? 0) < 12 * 60 ? 'this morning' : 'today';
  return ahead === 1 ? 'tomorrow' : write(date, 'dddd');
}

export const capitalise = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

export function dayLabel(morning: Dated, today: string): string {
  const name = capitalise(morningName(morning, today));
  const weekday = write(morning.date, 'dddd');
  return name === weekday ? longDate(morning.date) : `${name}, ${weekday}`;
}

/** A weekday alone is only clear within the coming week. */
export const nearDate = (date: string, today: string) =>
  dayNumber(date) - dayNumber(today) < 7 ? shortWeekday(date) : shortDate(date);

export function dateSpan(start: string, end: string): string {
  if (start === end) return write(end, 'D MMM YYYY');
  const shared = (length: number) => start.slice(0, length) === end.slice(0, length);
  const opening = shared(7) ? 'D' : shared(4) ? 'D MMM' : 'D MMM YYYY';
  return `${write(start, opening)} – ${write(end, 'D MMM YYYY')}`;
}

export const mondayOf = (date: string) => moment.utc(date).startOf('isoWeek').format('YYYY-MM-DD');

export function countdown(milliseconds: number): string {
  const minutes = Math.max(1, Math.ceil(milliseconds / MINUTE));
  const hours = Math.floor(minutes / 60);
  if (hours >= 48)
    return [`${Math.floor(hours / 24)} days`, hours % 24 > 0 && `${hours % 24} h`].filter(Boolean).join(' ');
  return [hours > 0 && `${hours} h`, minutes % 60 > 0 && `${minutes % 60} min`].filter(Boolean).join(' ');
}

/** Names both, because custody plans count nights and rules count mornings. */
export const nightAndMorning = (date: string) =>
  `${shortWeekday(addDays(date, -1))} night → ${shortDate(date)}`;

/** The night before a morning, as "tonight", "Friday night" or "the night of Fri 22 Jan". */
export function nightName(morning: string, today: string): string {
  const night = addDays(morning, -1);
  const ahead = dayNumber(night) - dayNumber(today);
  if (ahead <= 0) return ahead === 0 ? 'tonight' : 'last night';
  return ahead < 7 ? `${write(night, 'dddd')} night` : `the night of ${shortDate(night)}`;
}

export const counted = (count: number, noun: string) => `${count} ${noun}${count === 1 ? '' : 's'}`;

/** How long before now, as "just now", "5 min ago" or "3 days ago". */
export function ago(at: number, now: number): string {
  const minutes = Math.floor((now - at) / MINUTE);
  if (minutes < 1) return 'just now';
  if (minutes < 60) return `${minutes} min ago`;
  return minutes < 24 * 60
    ? `${Math.floor(minutes / 60)} h ago`
    : `${counted(Math.floor(minutes / 1440), 'day')} ago`;
}
