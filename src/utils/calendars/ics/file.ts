// Only the preview imports this folder, so ical.js is in no phone bundle.
import ICAL from 'ical.js';

import { CalendarError, type CalendarEvent, MAX_EVENTS, type Period } from '../ports';
import { entryOf, seriesOf } from './series';
import { createMomentReader } from './times';

/** The file's own name is not used, since it may be that of its one event. */
const UNTITLED = 'Calendar file';
const [TAB, LF, CR, SPACE] = [9, 10, 13, 32];

/** A long line may be folded in the middle of a character, so it is joined while it is still bytes. */
function unfolded(bytes: Uint8Array): Uint8Array {
  const joined = new Uint8Array(bytes.length);
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    if ((bytes[at] === LF || bytes[at] === CR) && (bytes[at + 1] === SPACE || bytes[at + 1] === TAB)) {
      if (joined[length - 1] === CR) length -= 1;
      at += 1;
    } else joined[length++] = bytes[at] ?? 0;
  }
  return joined.subarray(0, length);
}

function calendarsIn(bytes: Uint8Array): ICAL.Component[] {
  try {
    const text = new TextDecoder('utf-8', { fatal: true })
      .decode(unfolded(bytes))
      .split(/[\r\n]+/)
      .map((line) => line.trim())
      .filter(Boolean)
      .join('\r\n');
    const parsed = /^BEGIN:VCALENDAR/i.test(text) ? (ICAL.parse(text) as unknown[]) : [];
    return (typeof parsed[0] === 'string' ? [parsed] : parsed).map(
      (each) => new ICAL.Component(each as unknown[]),
    );
  } catch {
    return [];
  }
}

const titleOf = (calendar: ICAL.Component) =>
  String(calendar.getFirstPropertyValue('x-wr-calname') ?? calendar.getFirstPropertyValue('name') ?? '')
    .replace(/\\(.)/g, '$1')
    .trim();

function* eventsIn(calendar: ICAL.Component, period: Period): Generator<CalendarEvent> {
  const [momentsOf, owner] = [createMomentReader(calendar, period), titleOf(calendar)];
  const byId = new Map<string, ICAL.Component[]>();
  calendar.getAllSubcomponents('vevent').forEach((event, index) => {
    const id = String(event.getFirstPropertyValue('uid') ?? index);
    if (!byId.get(id)?.push(event)) byId.set(id, [event]);
  });
  for (const [id, series] of byId) {
    const all = seriesOf(
      id,
      series.map((event) => entryOf(event, owner, momentsOf)),
      period,
      momentsOf,
    );
    // One whose times are NaN passes, to be refused if a link wants it.
    yield* all.filter(({ start, end }) => !(Math.max(start, end) < period.start || start > period.end));
  }
}

export function readCalendarFile(bytes: Uint8Array) {
  const calendars = calendarsIn(bytes);
  if (!calendars[0]) throw new CalendarError('notCalendar');
  return {
    title: titleOf(calendars[0]) || UNTITLED,
    events(period: Period) {
      const events: CalendarEvent[] = [];
      try {
        for (const calendar of calendars) {
          for (const event of eventsIn(calendar, period)) if (events.push(event) > MAX_EVENTS) return events;
        }
      } catch (error) {
        throw error instanceof CalendarError ? error : new CalendarError('malformed');
      }
      return events;
    },
  };
}
