// A file's dates and times. A wall time is a date and time as written, counted as if it were UTC.
import { DAY } from '../../planning/units';
import { CalendarError } from '../ports';

/** From a wall time to its instant. */
export type Zone = (wall: number) => number;

export interface Time {
  wall: number;
  zone: Zone;
  isDate: boolean;
  isUtc: boolean;
}

const asWritten: Zone = (wall) => wall;

export const instantOfTime = ({ wall, zone }: Time) => zone(wall);

export const midnightOf = (wall: number) => Math.floor(wall / DAY) * DAY;

/** As in 20270115T180000Z. */
export const stampOf = (wall: number) => new Date(wall).toISOString().replace(/[-:]|\.\d+/g, '');

/** Outlook names an all-day event's date by its local midnight in UTC. This holds from UTC-10 to UTC+13. */
export function dateOfTime({ wall, isUtc }: Time): Time {
  return {
    wall: midnightOf(isUtc ? wall + (13 * DAY) / 24 : wall),
    zone: asWritten,
    isDate: true,
    isUtc: false,
  };
}

export function timeIn(text: string, zone: Zone): Time {
  const [written = '', year, month, day, time, hour = '00', minute = '00', second = '00', utc] =
    /^(\d{4})(\d\d)(\d\d)(T(\d\d)(\d\d)(\d\d)(Z)?)?$/.exec(text.trim().toUpperCase()) ?? [];
  const wall = Date.parse(`${year}-${month}-${day}T${hour}:${minute}:${second}Z`);
  // Date takes 30 February for 2 March, so the text must come back unchanged.
  if (Number.isNaN(wall) || !stampOf(wall).startsWith(written)) throw new CalendarError('malformed');
  return { wall, zone: !time || utc ? asWritten : zone, isDate: !time, isUtc: Boolean(utc) };
}
