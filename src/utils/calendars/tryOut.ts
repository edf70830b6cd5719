import { t } from '@lingui/core/macro';

import { calendarName } from '../format/calendars';
import type { Snapshot } from '../engine/snapshot';
import type { FeatureHost } from '../outputs/feature';
import { readsSource } from '../planning/links';
import type { DayKind } from '../planning/types';
import type { FoundLink } from '../storage/calendars';
import type { CalendarSource } from '../storage/schema';
import { calendarOf } from './identity';
import { type LinkedRule, matcherOf } from './match';
import { CalendarError, type CalendarPorts } from './ports';
import { fetchEvents, listCalendars, yearAhead } from './read';
import { explained } from './sync';
import { problemWords } from './words';

export interface Trial {
  found: FoundLink[];
  /** Why the first calendar that could not be read was not. */
  error: string | null;
  /** Why the link can never work in one of its calendars. */
  refusal: string | null;
}

export const NOTHING_TRIED: Trial = { found: [], error: null, refusal: null };

/**
 * Tries links that are not saved yet, for an editor. Each calendar is fetched once, and its titles are
 * held in memory only for as long as the editor holds this function.
 */
export function createTryOut(host: FeatureHost, ports: CalendarPorts) {
  const matchers = new Map<string, ReturnType<typeof matcherOf>>();

  async function fetchMatcher(source: CalendarSource, snapshot: Snapshot) {
    const { id: sourceId, kind, connection } = source;
    if (!connection) throw new CalendarError('missing');
    const year = yearAhead(snapshot, ports);
    const calendar = calendarOf(source, snapshot.calendarSources, await listCalendars(kind, ports));
    const events = await fetchEvents(calendar, year, ports);
    return matcherOf({ sourceId, salt: connection.salt, calendar, year, events }, host.engine);
  }

  async function tryIn(source: CalendarSource, rule: LinkedRule, snapshot: Snapshot): Promise<Trial> {
    const key = `${source.id} ${source.connection?.externalId}`;
    const matcher = matchers.get(key) ?? fetchMatcher(source, snapshot);
    matchers.set(key, matcher);
    try {
      return {
        ...NOTHING_TRIED,
        found: (await matcher)({ rules: [rule], dayKinds: snapshot.dayKinds }).links,
      };
    } catch (cause) {
      const problem = source.connection ? await explained(cause, source.kind, ports) : 'unconnected';
      const [calendar, reason] = [calendarName(source), problemWords(problem, source.kind)];
      const error = t`“${calendar}”: ${reason}`;
      return { found: [], error, refusal: problem === 'busyOnly' ? error : null };
    }
  }

  /** `dayKinds` is for a kind that is not saved yet either. */
  return async function tryOut(rule: LinkedRule, dayKinds?: DayKind[]): Promise<Trial> {
    const saved = host.snapshot();
    if (!saved?.unlocked.calendars) return NOTHING_TRIED;
    const snapshot = { ...saved, dayKinds: dayKinds ?? saved.dayKinds };
    const sources = snapshot.calendarSources.filter(({ id }) => readsSource(rule, id));
    const trials = await Promise.all(sources.map((source) => tryIn(source, rule, snapshot)));
    return {
      found: trials.flatMap(({ found }) => found),
      error: trials.find(({ error }) => error)?.error ?? null,
      refusal: trials.find(({ refusal }) => refusal)?.refusal ?? null,
    };
  };
}
