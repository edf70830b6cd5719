import type { FeatureHost } from '../outputs/feature';
import { readsSource } from '../planning/links';
import type { FoundLink } from '../storage/calendars';
import type { CalendarSource } from '../storage/schema';
import { type LinkedRule, matcherOf } from './match';
import type { CalendarPorts } from './ports';
import { calendarAmong, fetchEvents, listCalendars, yearAhead } from './read';
import { explained } from './sync';
import { problemWords } from './words';

export interface Trial {
  found: FoundLink[];
  /** Why the first calendar that could not be read was not. */
  error: string | null;
}

/**
 * Tries links that are not saved yet, for an editor. Each calendar is fetched once, and its titles are
 * held in memory only for as long as the editor holds this function.
 */
export function createTryOut(host: FeatureHost, ports: CalendarPorts) {
  const matchers = new Map<string, Promise<ReturnType<typeof matcherOf>>>();

  function matcherFor({ id, kind, connection }: CalendarSource, year: ReturnType<typeof yearAhead>) {
    const fetched = async () => {
      const calendar = calendarAmong(
        connection ? await listCalendars(kind, ports) : [],
        connection?.externalId,
      );
      return matcherOf(await fetchEvents(calendar, year, ports), id, connection?.salt ?? '', year);
    };
    const key = `${id} ${connection?.salt}`;
    if (!matchers.has(key)) matchers.set(key, fetched());
    return matchers.get(key) as ReturnType<typeof fetched>;
  }

  return async function tryOut(rule: LinkedRule): Promise<Trial> {
    const snapshot = host.snapshot();
    if (!snapshot?.unlocked.calendars) return { found: [], error: null };
    const year = yearAhead(snapshot, ports);
    const trials = await Promise.all(
      snapshot.calendarSources
        .filter(({ id }) => readsSource(rule, id))
        .map(async (source): Promise<Trial> => {
          try {
            return { found: (await matcherFor(source, year))([rule]), error: null };
          } catch (error) {
            const problem = source.connection ? await explained(error, source.kind, ports) : 'unconnected';
            return { found: [], error: `“${source.title}”: ${problemWords(problem, source.kind)}` };
          }
        }),
    );
    return {
      found: trials.flatMap(({ found }) => found),
      error: trials.find(({ error }) => error)?.error ?? null,
    };
  };
}
