// Getting access to calendars, choosing among them, and letting go of them.
import type { Snapshot } from '../engine/snapshot';
import type { FeatureHost } from '../outputs/feature';
import { nameKey } from '../planning/names';
import type { CalendarKind, CalendarSource } from '../storage/schema';
import { matcherOf } from './match';
import type { CalendarPorts, OfferedCalendar } from './ports';
import { fetchEvents, inTime, listCalendars, providerOf, yearAhead } from './read';
import { explained, type Sync } from './sync';
import { problemWords } from './words';

/** The calendars that are not chosen yet, and the chosen ones that this phone has yet to find among them. */
export interface Offer {
  calendars: OfferedCalendar[];
  lost: CalendarSource[];
}

export interface Outcome {
  offer?: Offer;
  /** In words. */
  error?: string;
}

const only = <T>(all: T[]) => (all.length === 1 ? all[0] : undefined);

export const isConnected = (snapshot: Snapshot | null, kind: CalendarKind) =>
  Boolean(snapshot?.calendarSources.some((source) => source.kind === kind && source.connection));

export function createConnections(host: FeatureHost, ports: CalendarPorts, { sync, cancel }: Sync) {
  const releasing: Partial<Record<CalendarKind, Promise<unknown>>> = {};
  const sourcesOf = (kind: CalendarKind) =>
    host.snapshot()?.calendarSources.filter((source) => source.kind === kind) ?? [];
  const failure = async (error: unknown, kind: CalendarKind): Promise<Outcome> => ({
    error: problemWords(await explained(error, kind, ports), kind),
  });

  function offerOf(kind: CalendarKind, offered: OfferedCalendar[]): Offer {
    const sources = sourcesOf(kind);
    return {
      calendars: offered.filter(({ id }) => !sources.some(({ connection }) => connection?.externalId === id)),
      lost: sources.filter(({ connection }) => !offered.some(({ id }) => id === connection?.externalId)),
    };
  }

  /**
   * Chooses a calendar, as a new source or in place of a lost one. It is read first: an unread calendar
   * would make mornings ask, and so a failure would take an alarm away.
   */
  async function choose(
    kind: CalendarKind,
    calendar: OfferedCalendar,
    id = ports.randomId(),
  ): Promise<Outcome> {
    const snapshot = host.snapshot();
    if (!snapshot?.unlocked.calendars) return {};
    try {
      const [year, salt] = [yearAhead(snapshot, ports), ports.randomId()];
      const find = matcherOf(await fetchEvents(calendar, year, ports), id, salt, year);
      const result = await host.engine.submit({
        type: 'connectCalendar',
        source: { id, kind, title: calendar.title },
        connection: { externalId: calendar.id, salt },
        links: find(host.snapshot()?.rules ?? []),
      });
      return result.ok ? {} : { error: result.errors.form };
    } catch (error) {
      return failure(error, kind);
    }
  }

  /** The choices that leave nothing to ask: a lost calendar's only namesake, or the only calendar of all. */
  function obviousChoices(kind: CalendarKind, offered: OfferedCalendar[]) {
    const { calendars, lost } = offerOf(kind, offered);
    if (sourcesOf(kind).length === 0)
      return offered.length === 1 ? offered.map((calendar) => ({ calendar, id: undefined })) : [];
    return lost.flatMap(({ id, title }) => {
      const isNamesake = (other: { title: string }) => nameKey(other.title) === nameKey(title);
      const calendar = only(calendars.filter(isNamesake));
      return calendar && only(lost.filter(isNamesake)) ? { calendar, id } : [];
    });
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
        for (const { calendar, id } of obviousChoices(kind, offered)) {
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
