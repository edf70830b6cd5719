// Getting access to calendars, choosing among them, and letting go of them.
import type { Snapshot } from '../engine/snapshot';
import type { FeatureHost } from '../outputs/feature';
import type { CalendarKind, CalendarSource } from '../storage/schema';
import { type ListedCalendar, locate, locateByTitle } from './identity';
import { matcherOf } from './match';
import type { CalendarPorts } from './ports';
import { fetchEvents, inTime, listCalendars, providerOf, yearAhead } from './read';
import { explained, type Sync } from './sync';
import { problemWords } from './words';

/** The calendars that are not chosen yet, and the chosen ones that this phone has yet to find among them. */
export interface Offer {
  calendars: ListedCalendar[];
  lost: CalendarSource[];
}

export interface Outcome {
  offer?: Offer;
  /** In words. */
  error?: string;
}

export const isConnected = (snapshot: Snapshot | null, kind: CalendarKind) =>
  Boolean(snapshot?.calendarSources.some((source) => source.kind === kind && source.connection));

export function createConnections(host: FeatureHost, ports: CalendarPorts, { sync, cancel }: Sync) {
  const releasing: Partial<Record<CalendarKind, Promise<unknown>>> = {};
  const sourcesOf = (kind: CalendarKind) =>
    host.snapshot()?.calendarSources.filter((source) => source.kind === kind) ?? [];
  const failure = async (error: unknown, kind: CalendarKind): Promise<Outcome> => ({
    error: problemWords(await explained(error, kind, ports), kind),
  });

  function offerOf(kind: CalendarKind, offered: ListedCalendar[]): Offer {
    const sources = sourcesOf(kind);
    const located = locate(sources, offered);
    return {
      calendars: offered.filter((calendar) => ![...located.values()].includes(calendar)),
      lost: sources.filter(({ id }) => !located.has(id)),
    };
  }

  /** The id that this calendar had before it was disconnected, which its links still name. */
  function formerId(kind: CalendarKind, calendar: ListedCalendar, { disconnectedCalendars }: Snapshot) {
    const former = disconnectedCalendars.filter((source) => source.kind === kind);
    const [id] = [...locate(former, [calendar]).keys(), ...locateByTitle(former, [calendar]).keys()];
    return id;
  }

  /**
   * Chooses a calendar, as a new source or in place of a lost one. It is read first: an unread calendar
   * would make mornings ask, and so a failure would take an alarm away.
   */
  async function choose(kind: CalendarKind, calendar: ListedCalendar, lostId?: string): Promise<Outcome> {
    const snapshot = host.snapshot();
    if (!snapshot?.unlocked.calendars) return {};
    try {
      const id = lostId ?? formerId(kind, calendar, snapshot) ?? ports.randomId();
      // With its old salt, a lost calendar's private events are still known.
      const salt = sourcesOf(kind).find((source) => source.id === id)?.connection?.salt ?? ports.randomId();
      const year = yearAhead(snapshot, ports);
      const events = await fetchEvents(calendar, year, ports);
      const find = await matcherOf({ sourceId: id, salt, calendar, year, events }, host.engine);
      const found = find(host.snapshot() ?? snapshot);
      const result = await host.engine.submit({ type: 'connectCalendar', id, kind, found });
      return result.ok ? {} : { error: result.errors.form };
    } catch (error) {
      return failure(error, kind);
    }
  }

  /** The choices that leave nothing to ask: the only calendar of all, or a restored one's only namesake. */
  function obviousChoices(
    kind: CalendarKind,
    offered: ListedCalendar[],
  ): [string | undefined, ListedCalendar][] {
    if (sourcesOf(kind).length === 0)
      return offered.length === 1 ? offered.map((only) => [undefined, only]) : [];
    const { calendars, lost } = offerOf(kind, offered);
    return [...locateByTitle(lost, calendars)];
  }

  /** Access that no chosen calendar needs is given up. After Delete all data the snapshot may be an old one. */
  async function release(kind: CalendarKind, isErased = false) {
    if (!isErased && isConnected(host.snapshot(), kind)) return;
    cancel(kind);
    await (releasing[kind] ??= inTime(ports.patienceMs, async () => ports.providers[kind]?.disconnect())
      .catch(() => {})
      .finally(() => delete releasing[kind]));
  }

  return {
    choose,
    release,

    /** Asks for access, and gives what is then left to choose. Call it straight from a tap, which a popup needs. */
    async connect(kind: CalendarKind): Promise<Outcome> {
      if (!host.snapshot()?.unlocked.calendars) return {};
      try {
        const isSignedIn =
          kind === 'google' && sourcesOf(kind).some(({ connection, lastError }) => connection && !lastError);
        if (!isSignedIn && !(await providerOf(kind, ports).connect())) return {};
        void sync('edit', [kind]);
        const offered = await listCalendars(kind, ports);
        let error: string | undefined;
        for (const [id, calendar] of obviousChoices(kind, offered)) {
          error = (await choose(kind, calendar, id)).error ?? error;
        }
        const offer = offerOf(kind, offered);
        if (offered.length === 0) return { error: problemWords('none', kind) };
        return {
          error,
          offer: offer.calendars.length > 0 && !(error && offered.length === 1) ? offer : undefined,
        };
      } catch (error) {
        return failure(error, kind);
      }
    },

    async disconnect({ id }: Pick<CalendarSource, 'id'>): Promise<Outcome> {
      const result = await host.engine.submit({ type: 'disconnectCalendar', id });
      return result.ok ? {} : { error: result.errors.form };
    },
  };
}
