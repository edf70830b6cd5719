// The time zones that a file defines, and those that it only names.
import { findIana } from 'windows-iana';

import { instantOf } from '../../../../plugins/system-alarm';
import { MINUTE } from '../../planning/units';
import { CalendarError, type Period } from '../ports';
import { componentsOf, propertiesOf, textOf } from './lines';
import type { Repeats } from './repeats';
import { instantOfTime, timeIn, type Zone } from './times';

type OffsetAt = Period['offsetAt'];

/** The minutes east of UTC in a text such as "+0100" or "(GMT +10:00)". */
function offsetIn(text: string): number {
  const [, sign, hours = 0, minutes = 0] = /([+-])\s*(\d\d?)[:.]?(\d\d)?/.exec(text) ?? [];
  return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
}

function definedOffsets(definition: string, { end }: Period, repeats: Repeats): OffsetAt | undefined {
  const changes = componentsOf(definition, 'STANDARD|DAYLIGHT').flatMap((season) => {
    const [before, after] = [
      offsetIn(textOf(season, 'TZOFFSETFROM')),
      offsetIn(textOf(season, 'TZOFFSETTO')),
    ];
    const timeOf = (text: string) => timeIn(text, (wall) => wall - before * MINUTE);
    const start = timeOf(textOf(season, 'DTSTART'));
    const added = propertiesOf(season, 'RDATE').flatMap(({ value }) => value.split(',').map(timeOf));
    const repeated = propertiesOf(season, 'RRULE').flatMap(({ value }) =>
      repeats.startsOf(value, start, 0, end),
    );
    return [...[start, ...added].map(instantOfTime), ...repeated].map((at) => ({ at, before, after }));
  });
  const [first] = changes.sort((a, b) => a.at - b.at);
  return first && ((at) => changes.findLast((change) => change.at <= at)?.after ?? first.before);
}

function ianaOffsets(timeZone: string): OffsetAt {
  const { format } = new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
  return (at) => offsetIn(format(at));
}

/** Outlook writes "(GMT+10:00) Canberra, Melbourne, Sydney" or "(UTC-05:00) Eastern Time (US & Canada)". */
function labelledOffsets(label: string, { start }: Period): OffsetAt {
  const names = label.split(/\s*(?:\(.*?\)|,)\s*/);
  const year = new Date(start).getUTCFullYear();
  const hasCity = (zone: string) => names.includes(zone.replace(/.*\//, '').replaceAll('_', ' '));
  const fits = (offsetAt: OffsetAt) =>
    Math.min(offsetAt(Date.UTC(year, 0)), offsetAt(Date.UTC(year, 6))) === offsetIn(label);
  const zones = [
    ...names.flatMap((name) => findIana(name.replace(/ Time$/, ' Standard Time'), '001').slice(0, 1)),
    ...Intl.supportedValuesOf('timeZone').filter(hasCity),
  ];
  return zones.map(ianaOffsets).find(fits) ?? (() => offsetIn(label));
}

function namedOffsets(name: string, period: Period): OffsetAt | undefined {
  if (/^\(?(GMT|UTC)\s*[-+)]/.test(name)) return labelledOffsets(name, period);
  // These abbreviations each stand for several zones: Intl takes BST for Bangladesh.
  if (/^[ABCI]ST$/i.test(name)) return undefined;
  // Some programs put a path of their own before an IANA name.
  return ianaOffsets(findIana(name, '001')[0] ?? name.replace(/^\/.*?\/(?=[A-Z][a-z]+\/)/, ''));
}

function unlessItThrows<T>(work: () => T) {
  try {
    return work();
  } catch {
    return undefined;
  }
}

/** Gives the zone of each name. A time that names none is in the phone's. */
export function createZones(text: string, period: Period, repeats: Repeats) {
  const definitions = new Map(componentsOf(text, 'VTIMEZONE').map((zone) => [textOf(zone, 'TZID'), zone]));
  const known = new Map<string, OffsetAt | undefined>([['', period.offsetAt]]);
  const lookUp = (name: string) =>
    unlessItThrows(() => definedOffsets(definitions.get(name) ?? '', period, repeats)) ??
    unlessItThrows(() => namedOffsets(name, period));

  return (name = ''): Zone =>
    (wall) => {
      if (!known.has(name)) known.set(name, lookUp(name));
      const offsetAt = known.get(name);
      if (!offsetAt) throw new CalendarError('unknownZone');
      return instantOf('1970-01-01', wall / MINUTE, offsetAt);
    };
}
