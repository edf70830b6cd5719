// Only the preview imports this folder, so its libraries are in no phone bundle.
import { UNTITLED } from '../../format/calendars';
import { CalendarError, type CalendarEvent, MAX_EVENTS, type Period } from '../ports';
import { calendarText, componentsOf, propertiesOf, textOf } from './lines';
import { createRepeats } from './repeats';
import { createExpander, type Entry } from './series';
import { createZones } from './zones';

const SLICE_MS = 10;

const isCancelled = (event: string) => /^cancell?ed$/i.test(textOf(event, 'STATUS'));

/** A file does not say who reads it. Google names a calendar for its owner; otherwise it could be anyone invited. */
function isDeclined(event: string, owner: string) {
  const guests = propertiesOf(event, 'ATTENDEE');
  const addressOf = ({ value }: { value: string }) => value.toLowerCase().replace('mailto:', '');
  const declined = guests.filter(({ params }) => /^declined$/i.test(params.partstat ?? '')).map(addressOf);
  if (declined.length === 0) return false;
  const everyone = [...guests, ...propertiesOf(event, 'ORGANIZER')].map(addressOf);
  return declined.includes(owner.toLowerCase()) || everyone.every((address) => declined.includes(address));
}

/** Lets the page draw and answer taps between slices of work. A timer would crawl in a hidden tab. */
async function inSlices<T>(all: T[], signal: AbortSignal, work: (each: T) => void) {
  let since = performance.now();
  for (const each of all) {
    work(each);
    if (performance.now() - since < SLICE_MS) continue;
    const { port1, port2 } = new MessageChannel();
    port2.postMessage(null);
    await new Promise((resolve) => (port1.onmessage = resolve));
    port1.close();
    if (signal.aborted) throw new CalendarError('timedOut');
    since = performance.now();
  }
}

/** Of an event's revisions the highest SEQUENCE counts. Equals all do: some programs give every event one UID. */
async function entriesIn(text: string, owner: string, signal: AbortSignal) {
  const latest = new Map<string, { sequence: number; entries: Entry[] }>();
  await inSlices(componentsOf(text, 'VEVENT'), signal, (written) => {
    const lines = written.replace(/[\r\n]BEGIN:VALARM[^]*?[\r\n]END:VALARM/gi, '');
    const [id, replaces] = [textOf(lines, 'UID') || String(latest.size), textOf(lines, 'RECURRENCE-ID')];
    const isOff = isCancelled(lines) || isDeclined(lines, owner);
    const entry = { lines, id, replaces, isOff, title: textOf(lines, 'SUMMARY') };
    const [key, sequence] = [`${id} ${replaces}`, Number(textOf(lines, 'SEQUENCE')) || 0];
    const known = latest.get(key);
    if (!known || sequence > known.sequence) latest.set(key, { sequence, entries: [entry] });
    else if (sequence === known.sequence) known.entries.push(entry);
  });
  return [...latest.values()].flatMap(({ entries }) => entries);
}

async function eventsIn(text: string, owner: string, period: Period, signal: AbortSignal) {
  const entries = await entriesIn(text, owner, signal);
  const [changes, cancelled] = [new Map<string, Entry[]>(), new Set<string>()];
  for (const entry of entries) {
    if (entry.replaces && !changes.get(entry.id)?.push(entry)) changes.set(entry.id, [entry]);
    if (!entry.replaces && entry.isOff && isCancelled(entry.lines)) cancelled.add(entry.id);
  }
  const repeats = createRepeats();
  const occurrencesOf = createExpander(period, repeats, createZones(text, period, repeats));
  const events: CalendarEvent[] = [];
  await inSlices(entries, signal, (entry) => {
    const { id, title } = entry;
    if (entry.isOff || (entry.replaces && cancelled.has(id))) return;
    try {
      const all = occurrencesOf(entry, changes.get(id) ?? []);
      events.push(
        ...all.filter(({ start, end }) => Math.max(start, end) >= period.start && start <= period.end),
      );
    } catch (error) {
      // It passes without times, to be refused if a link wants it.
      const problem = error instanceof CalendarError ? error.problem : 'malformed';
      events.push({ id, title, allDay: false, start: NaN, end: NaN, problem });
    }
    if (repeats.isOverLimit()) throw new CalendarError('tooBig');
    if (events.length > MAX_EVENTS) throw new CalendarError('tooMany');
  });
  return events;
}

export function readCalendarFile(bytes: Uint8Array) {
  const text = calendarText(bytes);
  const head = text.split(/BEGIN:VEVENT/i, 1).join();
  // The file's own name is not used, since it may be that of its one event.
  const title = textOf(text, 'X-WR-CALNAME') || textOf(head, 'NAME') || UNTITLED.file;
  return { title, events: (period: Period, signal: AbortSignal) => eventsIn(text, title, period, signal) };
}
