import type { CalendarReading } from '../engine/commands/calendars';
import type { Snapshot } from '../engine/snapshot';
import type { FeatureHost } from '../outputs/feature';
import { readsSource } from '../planning/links';
import { CALENDAR_KINDS, type CalendarKind } from '../storage/schema';
import { calendarOf } from './identity';
import { matcherOf } from './match';
import { type CalendarPorts, problemOf } from './ports';
import { fetchEvents, inTime, listCalendars, yearAhead } from './read';
import { syncChanged } from './state';

const isOnline = (ports: CalendarPorts) => inTime(ports.patienceMs, ports.isOnline).catch(() => true);

/** A connection that fails is most simply explained by there being none. */
export async function explained(error: unknown, kind: CalendarKind, ports: CalendarPorts) {
  const problem = problemOf(error);
  const mayBeOffline = kind === 'google' && ['unreachable', 'timedOut', 'failed'].includes(problem);
  return mayBeOffline && !(await isOnline(ports)) ? 'offline' : problem;
}

const connectedOf = (kind: CalendarKind, snapshot: Snapshot | null) =>
  (snapshot?.unlocked.calendars ? snapshot.calendarSources : []).flatMap(({ connection, ...source }) =>
    source.kind === kind && connection ? { ...source, connection } : [],
  );

/** `edit` and `now` are the user's doing. Only `now`, the button, reports that the phone is offline. */
export type SyncCause = 'automatic' | 'edit' | 'now';

interface Run {
  controller: AbortController;
  askedAt: number | null;
  done: Promise<void>;
}

/** Syncs each kind of calendar on its own, so that one that hangs does not hold up the other. */
export function createSync(host: FeatureHost, ports: CalendarPorts) {
  const runs = new Map<CalendarKind, Run>();

  function readAll(kind: CalendarKind, snapshot: Snapshot, cancelled: AbortSignal) {
    const year = yearAhead(snapshot, ports);
    const offered = listCalendars(kind, ports, cancelled);
    return connectedOf(kind, snapshot).map(async (source): Promise<CalendarReading> => {
      const [sourceId, { externalId, salt }] = [source.id, source.connection];
      try {
        const calendar = calendarOf(source, snapshot.calendarSources, await offered);
        const isWanted =
          snapshot.settings.watchedCalendars.includes(sourceId) ||
          snapshot.rules.some((rule) => readsSource(rule, sourceId));
        const events = isWanted ? await fetchEvents(calendar, year, ports, cancelled) : null;
        const find = await matcherOf({ sourceId, salt, calendar, year, events }, host.engine);
        return { sourceId, externalId, found: find(snapshot), problem: null };
      } catch (error) {
        return { sourceId, externalId, found: null, problem: await explained(error, kind, ports) };
      }
    });
  }

  async function run(kind: CalendarKind, cause: SyncCause, askedAt: number | null, cancelled: AbortSignal) {
    const isOffline = !(await isOnline(ports));
    const snapshot = host.snapshot();
    const isQuiet = cause === 'automatic' && askedAt === null;
    if (!snapshot || connectedOf(kind, snapshot).length === 0 || cancelled.aborted) return;
    if (isQuiet && isOffline && kind === 'google') return;
    const readings = (await Promise.all(readAll(kind, snapshot, cancelled)))
      .filter(({ problem }) => !(isQuiet && problem === 'offline'))
      // The phone's own calendars can be read offline, but have heard of no change made elsewhere.
      .map((each): CalendarReading =>
        cause === 'now' && isOffline && kind === 'device'
          ? { ...each, problem: each.problem ?? 'offline' }
          : each,
      );
    if (cancelled.aborted || readings.length === 0) return;
    const result = await host.engine.submit({ type: 'noteCalendars', readings, askedAt });
    host.dispatch(syncChanged({ refusal: result.ok ? null : (result.errors.form ?? null) }));
  }

  /** A new sync takes the place of one under way, whose reading may be hours old, and answers for it. */
  function start(kind: CalendarKind, cause: SyncCause) {
    const [old, snapshot] = [runs.get(kind), host.snapshot()];
    const sources = connectedOf(kind, snapshot);
    if (!snapshot || sources.length === 0) return;
    // Only signing in helps, and on Android a try could open Google's consent screen unasked.
    if (cause === 'automatic' && sources.every(({ lastError }) => lastError === 'signedOut')) return;
    old?.controller.abort();
    const controller = new AbortController();
    const askedAt = cause === 'automatic' ? (old?.askedAt ?? null) : snapshot.now.epochMs;
    const done = run(kind, cause, askedAt, controller.signal).then(() => {
      const latest = runs.get(kind);
      if (latest?.controller !== controller) return latest?.done;
      runs.delete(kind);
      host.dispatch(syncChanged({ isSyncing: runs.size > 0 }));
      return undefined;
    });
    runs.set(kind, { controller, askedAt, done });
    host.dispatch(syncChanged({ isSyncing: true }));
  }

  /** Resolves when the syncs now under way have ended. */
  const settled = () => Promise.all([...runs.values()].map(({ done }) => done));

  return {
    settled,
    sync(cause: SyncCause, kinds: readonly CalendarKind[] = CALENDAR_KINDS) {
      for (const kind of kinds) start(kind, cause);
      return settled();
    },
    cancel: (kind: CalendarKind) => runs.get(kind)?.controller.abort(),
  };
}

export type Sync = ReturnType<typeof createSync>;
