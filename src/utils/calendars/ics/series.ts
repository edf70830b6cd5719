// The occurrences of one event: its start, its rules and its added dates, less those left out or changed.
import ICAL from 'ical.js';

import { DAY } from '../../planning/units';
import type { Period } from '../ports';
import { propertiesOf, textOf } from './lines';
import type { Repeats } from './repeats';
import { dateOfTime, instantOfTime, midnightOf, type Time, timeIn, type Zone } from './times';

/** A VEVENT. One that `replaces` an occurrence of the series with its id is a change. */
export interface Entry {
  lines: string;
  id: string;
  title: string;
  replaces: string;
  /** Cancelled, or declined. */
  isOff: boolean;
}

export function createExpander(period: Period, repeats: Repeats, zoneCalled: (name?: string) => Zone) {
  /** Each time that a property lists. A period has an `end` too, which is a time or a duration. */
  const timesOf = ({ lines }: Entry, name: string) =>
    propertiesOf(lines, name).flatMap(({ params, value }) =>
      (value.match(/[^,]+/g) ?? []).map((text) => {
        const [start = '', end] = text.split('/');
        return { ...timeIn(start, zoneCalled(params.tzid)), end };
      }),
    );

  function lengthOf(start: Time, end: string, zone: Zone, allDay: boolean): number {
    const place = (time: Time) => instantOfTime(allDay ? dateOfTime(time) : time);
    const length = end.includes('P')
      ? ICAL.Duration.fromString(end).toSeconds() * 1000
      : place(timeIn(end, zone)) - place(start);
    // Some programs end a one-day event on its own date.
    return allDay && length >= 0 ? Math.max(DAY, midnightOf(length)) : length;
  }

  function firstOf({ lines, id, title }: Entry) {
    const [[from], [to]] = [propertiesOf(lines, 'DTSTART'), propertiesOf(lines, '(?:DTEND|DURATION)')];
    const written = timeIn(from?.value ?? '', zoneCalled(from?.params.tzid));
    const allDay = written.isDate || /true/i.test(textOf(lines, 'X-MICROSOFT-CDO-ALLDAYEVENT'));
    const time = allDay ? dateOfTime(written) : written;
    const [start, length] = [
      instantOfTime(time),
      lengthOf(time, to?.value ?? 'PT0S', zoneCalled(to?.params.tzid), allDay),
    ];
    return { time, length, event: { id, title, allDay, start, end: start + length } };
  }

  return function occurrencesOf(entry: Entry, changes: Entry[]) {
    const first = firstOf(entry);
    if (entry.replaces) return [first.event];
    const {
      time,
      event: { allDay, start },
    } = first;
    // A date beside a series at 18:00 means 18:00 on that date.
    const placeDate = ({ wall }: Time) => time.zone(wall + time.wall - midnightOf(time.wall));
    const place = (other: Time) =>
      allDay || other.isDate ? placeDate(dateOfTime(other)) : instantOfTime(other);
    const replacedBy = (change: Entry) => timesOf(change, 'RECURRENCE-ID').map(place);
    // From a change to "this and all later ones" on, the series has that change's title, length and shift.
    const later = changes
      .filter(({ lines }) => /;RANGE=THISANDFUTURE/i.test(lines))
      .flatMap((change) =>
        replacedBy(change).map((from) => ({ from, like: change.isOff ? null : firstOf(change) })),
      )
      .sort((a, b) => b.from - a.from);
    const shifts = later.map(({ from, like }) =>
      like ? Math.abs(like.event.start - from) + like.length : 0,
    );
    const reach = DAY + Math.max(Math.abs(first.length), ...shifts);
    const rulesOf = (name: string) => propertiesOf(entry.lines, name).flatMap(({ value }) => value || []);
    const startsOf = (rule: string) => repeats.startsOf(rule, time, period.start - reach, period.end + reach);

    // As in Outlook, a start that its own rule would not give is no occurrence.
    const starts = rulesOf('RRULE').length > 0 ? rulesOf('RRULE').flatMap(startsOf) : [start];
    const ownLengths = new Map<number, number | null>(starts.map((at) => [at, null]));
    for (const added of timesOf(entry, 'RDATE')) {
      ownLengths.set(place(added), added.end ? lengthOf(added, added.end, added.zone, allDay) : null);
    }
    const leftOut = [...timesOf(entry, 'EXDATE').map(place), ...rulesOf('EXRULE').flatMap(startsOf)];
    for (const at of [...leftOut, ...changes.flatMap(replacedBy)]) ownLengths.delete(at);
    return [...ownLengths].flatMap(([at, length]) => {
      const { from, like } = later.find((change) => change.from < at) ?? { from: start, like: first };
      if (!like) return [];
      const moved = at + like.event.start - from;
      return { ...like.event, start: moved, end: moved + (length ?? like.length) };
    });
  };
}
