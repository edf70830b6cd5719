// A file's dates and times. ical.js parses them; it does not place one whose zone the file leaves undefined.
import ICAL from 'ical.js';

import { DAY } from '../../../../plugins/system-alarm';
import type { Period } from '../ports';
import { namedZone, type Zone, zoneWith } from './zones';

export interface Moment {
  /** Its date and time as written, as if they were UTC. */
  wall: number;
  zone: Zone;
  isDate: boolean;
  isUtc: boolean;
}

export const asWritten: Zone = (wall) => wall;

export const wallOf = ({ year, month, day, hour, minute, second }: ICAL.Time) =>
  Date.UTC(year, month - 1, day, hour, minute, second);

export function timeAt(wall: number): ICAL.Time {
  return ICAL.Time.fromDateTimeString(new Date(wall).toISOString().slice(0, 19));
}

export const instantOfMoment = ({ wall, zone }: Moment) => zone(wall);

export const midnightOf = (wall: number) => Math.floor(wall / DAY) * DAY;

/** Outlook names an all-day event's date by its local midnight in UTC. This holds from UTC-10 to UTC+13. */
export const dateOfMoment = ({ wall, isUtc }: Pick<Moment, 'wall' | 'isUtc'>) =>
  midnightOf(isUtc ? wall + (13 * DAY) / 24 : wall);

/** ical.js would take 30 February for 2 March, so a text must come back from its instant unchanged. */
function wallIn(text: string): number {
  const full = `${text.replace(/Z$/, '')}T00:00:00`.slice(0, 19);
  const wall = Date.parse(`${full}Z`);
  return !Number.isNaN(wall) && new Date(wall).toISOString().startsWith(full) ? wall : NaN;
}

/** Gives a reader of all the values of a property. A time with no zone at all is the phone's. */
export function createMomentReader(calendar: ICAL.Component, { start, offsetAt }: Period) {
  const zones = new Map<string | undefined, Zone>([[undefined, zoneWith(offsetAt)]]);
  for (const component of calendar.getAllSubcomponents('vtimezone')) {
    const defined = new ICAL.Timezone(component);
    if (component.getAllSubcomponents().length > 0)
      zones.set(defined.tzid, (wall) => wall - 1000 * defined.utcOffset(timeAt(wall)));
  }
  function zoneCalled(name: string | undefined) {
    if (name && !zones.has(name)) zones.set(name, namedZone(name, new Date(start).getUTCFullYear()));
    return zones.get(name) ?? asWritten;
  }

  return (event: ICAL.Component, name: string): Moment[] =>
    event.getAllProperties(name).flatMap((property) => {
      const [, { tzid }, , ...values] = property.toJSON() as [
        string,
        { tzid?: string },
        string,
        ...unknown[],
      ];
      return values.map((value) => {
        // A period is a pair, and a date that is not marked as one gains an empty time.
        const text = String([value].flat()[0]).replace(/T:*$/, '');
        const [isDate, isUtc] = [!text.includes('T'), text.endsWith('Z')];
        return { wall: wallIn(text), zone: isDate || isUtc ? asWritten : zoneCalled(tzid), isDate, isUtc };
      });
    });
}

export type MomentReader = ReturnType<typeof createMomentReader>;
