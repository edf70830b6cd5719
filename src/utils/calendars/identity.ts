// Which of the calendars on offer each chosen one is. A phone gives new ids when it syncs an account afresh.
import { nameKey } from '../planning/names';
import type { CalendarSource } from '../storage/schema';
import { CalendarError, type OfferedCalendar } from './ports';

export interface ListedCalendar extends OfferedCalendar {
  /** Another on offer has its title and account. */
  hasNamesake: boolean;
}

interface Named {
  title: string;
  account: string | null;
}
type Known = Named & NonNullable<CalendarSource['connection']>;

const isSameTitle = (a: { title: string }, b: { title: string }) => nameKey(a.title) === nameKey(b.title);

export const isNamesake = (a: Named, b: Named) => a.account === b.account && isSameTitle(a, b);

/** Surest first: nothing has changed; only the id has; the title or the account has, but not both. */
const WAYS_TO_KNOW: ((known: Known, calendar: ListedCalendar, offered: ListedCalendar[]) => boolean)[] = [
  (known, calendar) => known.externalId === calendar.id && isNamesake(known, calendar),
  (known, calendar) => !known.hasNamesake && !calendar.hasNamesake && isNamesake(known, calendar),
  (known, calendar, offered) =>
    known.externalId === calendar.id &&
    (isSameTitle(known, calendar) || known.account === calendar.account) &&
    // If several now have its name, it may be any of those.
    (known.hasNamesake || !offered.some((other) => isNamesake(known, other))),
];

/** The calendar for the id of each connected source that is found. No two get the same one. */
export function locate(sources: CalendarSource[], offered: ListedCalendar[]) {
  const located = new Map<string, ListedCalendar>();
  for (const isIt of WAYS_TO_KNOW) {
    for (const { id, title, connection } of sources) {
      if (!connection || located.has(id)) continue;
      const calendar = offered.find(
        (each) => isIt({ ...connection, title }, each, offered) && ![...located.values()].includes(each),
      );
      if (calendar) located.set(id, calendar);
    }
  }
  return located;
}

/** The same for the sources that came in a backup, of which only a title is known. */
export function locateByTitle(sources: CalendarSource[], offered: ListedCalendar[]) {
  const located = new Map<string, ListedCalendar>();
  for (const source of sources.filter(({ connection }) => !connection)) {
    const [calendar, another] = offered.filter((each) => isSameTitle(each, source));
    const isAlone = !sources.some((other) => other !== source && isSameTitle(other, source));
    if (calendar && !another && isAlone) located.set(source.id, calendar);
  }
  return located;
}

export function calendarOf(source: CalendarSource, sources: CalendarSource[], offered: ListedCalendar[]) {
  const ofItsKind = sources.filter(({ kind }) => kind === source.kind);
  const calendar = locate(ofItsKind, offered).get(source.id);
  if (!calendar) throw new CalendarError('missing');
  return calendar;
}
