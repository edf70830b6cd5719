// From a calendar's events to what is stored. Titles go no further than this file.
import type { FoundCalendar } from '../engine/commands/calendars';
import type { Engine } from '../engine/engine';
import { fingerprintOf } from '../engine/fingerprint';
import { firstStartsOf } from '../planning/earlyEvents';
import { marksOf } from '../planning/eventMarks';
import { folded, keywordMatcher } from '../planning/keywords';
import { keywordOf, readsSource } from '../planning/links';
import type { DayKind, Link, Rule } from '../planning/types';
import type { FoundLink } from '../storage/calendars';
import { eventHash } from './eventHash';
import type { ListedCalendar } from './identity';
import { CalendarError, type CalendarEvent } from './ports';
import type { YearAhead } from './read';

export type LinkedRule = Link & Pick<Rule, 'id' | 'dayKindIds'> & Partial<Pick<Rule, 'enabled'>>;

interface Wanted {
  rules: LinkedRule[];
  dayKinds: DayKind[];
  settings?: { watchedCalendars: string[] };
}

interface Fetched {
  sourceId: string;
  salt: string;
  calendar: ListedCalendar;
  year: YearAhead;
  /** Null if no link wanted them. */
  events: CalendarEvent[] | null;
}

const isSound = ({ start, end, allDay }: CalendarEvent) => (allDay ? start < end : start <= end);

/** Gives a function that finds what each of some rules' links matches among one calendar's events. */
export async function matcherOf(fetched: Fetched, engine: Pick<Engine, 'matchedEvents'>) {
  const { sourceId, salt, calendar, year } = fetched;
  const events = fetched.events ?? [];
  const hashOf = ({ id }: CalendarEvent) => eventHash(salt, id);
  const matchedBefore = events.every(({ title }) => title) ? [] : await engine.matchedEvents(sourceId);
  // A series repeats its title, and each is folded once for all links.
  const foldedTitles = new Map<string, string>();
  const fold = (title: string) =>
    foldedTitles.get(title) ?? (foldedTitles.set(title, folded(title)).get(title) as string);

  function withKeyword(keyword: string, mustBegin: boolean) {
    if (calendar.isBusyOnly) throw new CalendarError('busyOnly');
    const hasKeyword = keywordMatcher(keyword, { mustBegin });
    const known = new Set(
      matchedBefore.filter((each) => fold(each.keyword) === fold(keyword)).map(({ hash }) => hash),
    );
    // Without its title, an event matches if it did before. A broken one may have been the very one.
    return events.filter((event) =>
      event.title ? hasKeyword(fold(event.title)) : known.has(hashOf(event)) || !isSound(event),
    );
  }

  function matchesOf(rule: LinkedRule, dayKinds: DayKind[]) {
    const isShift = dayKinds.some(({ id, sort }) => id === rule.dayKindIds?.[0] && sort === 'shift');
    const keyword = keywordOf(rule);
    return keyword === null ? events : withKeyword(keyword, isShift);
  }

  function linkOf(rule: LinkedRule, matches: CalendarEvent[]): FoundLink {
    const keyword = keywordOf(rule);
    const unsound = matches.find((event) => !isSound(event));
    if (unsound) throw new CalendarError(unsound.problem ?? 'malformed');
    const cached = matches.map((event) => ({
      hash: hashOf(event),
      start: event.start,
      end: event.end,
      allDay: event.allDay,
    }));
    // In no order, since a provider promises none.
    const times = cached.map(({ hash, start, end, allDay }) => `${hash} ${start} ${end} ${allDay}`).sort();
    const { span, zone, instantOf } = year;
    const digest = fingerprintOf(`${keyword} ${span} ${times}`);
    return {
      sourceId,
      ruleId: rule.id,
      keyword,
      digest,
      zone,
      span,
      covered: [span],
      events: cached,
      days: marksOf(cached, span, instantOf),
    };
  }

  /** A linked event says where or what the day is, so it is no appointment. */
  function watch(linked: CalendarEvent[]) {
    const [{ span, period }, isLinked] = [year, new Set(linked)];
    return {
      span,
      starts: firstStartsOf(
        events.filter((event) => !isLinked.has(event)),
        span,
        period.offsetAt,
      ),
    };
  }

  const { id: externalId, title, account, hasNamesake } = calendar;
  const eventsAhead = events.filter(({ end }) => end > year.now).length;
  return ({ rules, dayKinds, settings }: Wanted): FoundCalendar => {
    const matched = rules
      .filter((rule) => readsSource(rule, sourceId))
      .map((rule) => ({ rule, matches: matchesOf(rule, dayKinds) }));
    const isWatched = settings?.watchedCalendars.includes(sourceId);
    return {
      title,
      connection: { externalId, account, hasNamesake, salt, eventsAhead },
      isEmpty: fetched.events?.length === 0,
      links: matched.map(({ rule, matches }) => linkOf(rule, matches)),
      watched: isWatched
        ? watch(matched.flatMap(({ rule, matches }) => (rule.enabled ? matches : [])))
        : null,
    };
  };
}
