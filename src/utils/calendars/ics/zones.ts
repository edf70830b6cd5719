// The zones that a file names without defining them.
import { instantOf, MINUTE } from '../../../../plugins/system-alarm';
import { CalendarError } from '../ports';

/** From a wall time, given as if it were UTC, to its instant. */
export type Zone = (wall: number) => number;

export const zoneWith =
  (offsetAt: (epochMs: number) => number): Zone =>
  (wall) =>
    instantOf('1970-01-01', wall / MINUTE, offsetAt);

/** The minutes east of UTC in a text such as "GMT+10:00". */
function offsetIn(text: string): number | null {
  const [whole, sign, hours, minutes] = /\b(?:GMT|UTC)(?:([+-])(\d\d):(\d\d))?/.exec(text) ?? [];
  return whole ? (sign === '-' ? -1 : 1) * (Number(hours ?? 0) * 60 + Number(minutes ?? 0)) : null;
}

function namer(timeZone: string, timeZoneName: 'longOffset' | 'longGeneric') {
  const format = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName });
  return (at: number) => format.formatToParts(at).find(({ type }) => type === 'timeZoneName')?.value ?? '';
}

function offsetsIn(timeZone: string) {
  const nameAt = namer(timeZone, 'longOffset');
  return (at: number) => offsetIn(nameAt(at)) ?? NaN;
}

/** Windows writes "(GMT+10:00) Canberra, Melbourne, Sydney", "(UTC-05:00) Eastern Time" or "Pacific Standard Time". */
function windowsZone(label: string, year: number): Zone {
  const offset = label.startsWith('(') ? offsetIn(label) : null;
  const [winter, summer] = [Date.UTC(year, 0), Date.UTC(year, 6)];
  const names = label
    .replace(/\(.*?\)/g, '')
    .split(',')
    .map((name) => name.trim());
  const generic = names[0]?.replace(' Standard Time', ' Time');
  const hasCity = (zone: string) => names.includes(zone.replace(/.*\//, '').replaceAll('_', ' '));
  const hasName = (zone: string) => namer(zone, 'longGeneric')(winter) === generic;
  const hasOffset = (zone: string) =>
    offset === null || offset === Math.min(...[winter, summer].map(offsetsIn(zone)));
  const all = Intl.supportedValuesOf('timeZone');
  const zone = all.filter(hasCity).find(hasOffset) ?? all.find((each) => hasName(each) && hasOffset(each));
  if (zone) return zoneWith(offsetsIn(zone));
  if (offset === null) throw new CalendarError('unknownZone');
  return zoneWith(() => offset);
}

export function namedZone(name: string, year: number): Zone {
  try {
    // Some programs put a path of their own before the zone's name.
    return zoneWith(offsetsIn(name.replace(/^\/.*?\/(?=[A-Z][a-z]+\/)/, '')));
  } catch {
    return windowsZone(name, year);
  }
}
