// The occurrences of one event: its start, its rule and its added dates, less those left out or moved.
import ICAL from 'ical.js';

import { DAY } from '../../../../plugins/system-alarm';
import { CalendarError, type CalendarEvent, MAX_EVENTS, type Period } from '../ports';
import {
  asWritten,
  dateOfMoment,
  instantOfMoment,
  midnightOf,
  type Moment,
  type MomentReader,
  timeAt,
  wallOf,
} from './times';

/** A daily rule for 500 years. One that needs more repeats by the minute. */
const MOST_STEPS = 10 * MAX_EVENTS;

const textOf = (event: ICAL.Component, name: string) =>
  String(event.getFirstPropertyValue(name) ?? '').trim();
const says = (event: ICAL.Component, name: string, value: string) =>
  textOf(event, name).toUpperCase() === value;

/** A file does not say who reads it. Google names a calendar for its owner; otherwise every guest must decline. */
function isDeclined(event: ICAL.Component, owner: string) {
  const address = (property: ICAL.Property | null) => String(property?.getFirstValue()).toLowerCase();
  const organizer = address(event.getFirstProperty('organizer'));
  const all = event.getAllProperties('attendee');
  const own = all.filter((each) => address(each) === `mailto:${owner.toLowerCase()}`);
  const deciding = own.length > 0 ? own : all.filter((each) => address(each) !== organizer);
  return (
    deciding.length > 0 && deciding.every((each) => /^declined$/i.test(String(each.getParameter('partstat'))))
  );
}

export function entryOf(event: ICAL.Component, owner: string, momentsOf: MomentReader) {
  const [[written], [end]] = [momentsOf(event, 'dtstart'), momentsOf(event, 'dtend')];
  const allDay = Boolean(written?.isDate) || says(event, 'x-microsoft-cdo-alldayevent', 'TRUE');
  const start: Moment =
    written && !allDay
      ? written
      : { wall: written ? dateOfMoment(written) : NaN, zone: asWritten, isDate: true, isUtc: false };
  const duration = event.getFirstPropertyValue('duration');
  const given = duration instanceof ICAL.Duration ? duration.toSeconds() * 1000 : 0;
  const isReadable = !Number.isNaN(start.wall + (end?.wall ?? 0));
  const length = !isReadable
    ? NaN
    : !end
      ? given
      : allDay
        ? dateOfMoment(end) - start.wall
        : instantOfMoment(end) - instantOfMoment(start);
  return {
    ...{ event, start, allDay, title: textOf(event, 'summary') },
    /** Some programs end a one-day event on its own date. */
    length: allDay && length >= 0 ? Math.max(DAY, midnightOf(length)) : length,
    isOff: says(event, 'status', 'CANCELLED') || isDeclined(event, owner),
    replaces: momentsOf(event, 'recurrence-id')[0],
    replacesLater: /^thisandfuture$/i.test(
      String(event.getFirstProperty('recurrence-id')?.getParameter('range')),
    ),
  };
}
export type Entry = ReturnType<typeof entryOf>;

/** The last instant, or for an all-day event the last date, on which a rule may start an occurrence. */
function lastStart(until: ICAL.Time, { start, allDay }: Entry) {
  const moment = { wall: wallOf(until), isUtc: until.zone === ICAL.Timezone.utcTimezone };
  if (!allDay) return moment.isUtc ? moment.wall : start.zone(moment.wall + (until.isDate ? DAY - 1000 : 0));
  // The last second of a local day, as against its first.
  return until.second === 59
    ? dateOfMoment({ ...moment, wall: moment.wall + 1000 }) - DAY
    : dateOfMoment(moment);
}

class PastTheEnd extends Error {}

/** The wall times that a rule gives between two of them. */
function wallsOf(rule: ICAL.Recur, entry: Entry, [from, to]: [number, number]): number[] {
  const last = rule.until ? lastStart(rule.until, entry) : Infinity;
  const iterator = Object.assign(rule.clone(), { until: null }).iterator(timeAt(entry.start.wall));
  // ical.js would look for ever for a day that never comes. It puts each one that it tries to this test.
  const fits = iterator.check_contracting_rules.bind(iterator);
  let steps = 0;
  iterator.check_contracting_rules = () => {
    if (++steps > MOST_STEPS) throw new CalendarError('tooMany');
    if (wallOf(iterator.last) > Math.min(to, last + DAY)) throw new PastTheEnd();
    return fits();
  };
  const walls: number[] = [];
  try {
    for (let time = iterator.next(); time && wallOf(time) <= to; time = iterator.next()) {
      if (wallOf(time) >= from && entry.start.zone(wallOf(time)) <= last) walls.push(wallOf(time));
    }
  } catch (error) {
    if (!(error instanceof PastTheEnd)) throw error;
  }
  return walls;
}

const occurrence = (id: string, { title, allDay, length }: Entry, start: number): CalendarEvent => ({
  ...{ id, title, allDay },
  ...{ start, end: start + length },
});

/** `changes` are the entries with the same UID that each replace an occurrence. */
function occurrencesOf(id: string, entry: Entry, changes: Entry[], period: Period, momentsOf: MomentReader) {
  const { event, start, allDay, length } = entry;
  if (Number.isNaN(length)) return entry.isOff ? [] : [occurrence(id, entry, NaN)];
  const placed = (moment: Moment) =>
    allDay
      ? dateOfMoment(moment)
      : moment.isDate
        ? start.zone(moment.wall + start.wall - midnightOf(start.wall))
        : instantOfMoment(moment);
  const rules = event.getAllProperties('rrule').map((property) => property.getFirstValue() as ICAL.Recur);
  const starts = new Set([
    // As in Outlook, a start that its own rule would not give is no occurrence.
    ...(rules.length === 0 ? [instantOfMoment(start)] : []),
    ...rules
      .flatMap((rule) => wallsOf(rule, entry, [period.start - length - DAY, period.end + DAY]))
      .map(start.zone),
    ...momentsOf(event, 'rdate').map(placed),
  ]);
  for (const moment of momentsOf(event, 'exdate')) starts.delete(placed(moment));
  const moves = changes.flatMap((change) =>
    change.replaces ? { change, from: placed(change.replaces) } : [],
  );
  for (const { from } of moves) starts.delete(from);
  const lasting = moves.filter(({ change }) => change.replacesLater).sort((a, b) => b.from - a.from);
  return [...starts].flatMap((at) => {
    const { change, from } = lasting.find((move) => move.from < at) ?? { change: entry, from: null };
    if (change.isOff) return [];
    return occurrence(id, change, from === null ? at : at + instantOfMoment(change.start) - from);
  });
}

/** All that the entries of one UID come to, near the period. */
export function seriesOf(
  id: string,
  entries: Entry[],
  period: Period,
  momentsOf: MomentReader,
): CalendarEvent[] {
  const changes = entries.filter(({ replaces }) => replaces);
  const originals = entries.filter(({ replaces }) => !replaces);
  if (originals.length > 0 && originals.every(({ event }) => says(event, 'status', 'CANCELLED'))) return [];
  return [
    ...originals.flatMap((entry) => occurrencesOf(id, entry, changes, period, momentsOf)),
    ...changes.flatMap((change) =>
      change.isOff
        ? []
        : occurrence(id, change, Number.isNaN(change.length) ? NaN : instantOfMoment(change.start)),
    ),
  ];
}
