import { isJustAsked } from '../engine/commands/calendars';
import type { Snapshot } from '../engine/snapshot';
import type { Feature, FeatureHost } from '../outputs/feature';
import { hasLink, keywordOf } from '../planning/links';
import type { Rule } from '../planning/types';
import { HOUR } from '../planning/units';
import { CALENDAR_KINDS } from '../storage/schema';
import { createConnections, isConnected } from './connections';
import { createEarlyNotices } from './earlyNotices';
import type { CalendarPorts } from './ports';
import { createSync } from './sync';
import { createTryOut } from './tryOut';
import { createUnreadNotice } from './unreadNotice';

export type { CalendarKind, CalendarSource } from '../storage/schema';
export type { Offer, Outcome } from './connections';
export type { ListedCalendar } from './identity';
export type { CalendarPorts, UnreadNoticePort } from './ports';
export { calendarsReducer } from './state';
export { NOTHING_TRIED, type Trial } from './tryOut';
export { linkedCalendars } from './unread';
export { type Remedy, troubleOf } from './words';

/** The background task does not run while the app is open, and in a browser not at all. */
const WHILE_OPEN = HOUR;

/** What each link asks of the calendars. Its place and its choice for all-day events need no fetch. */
export const queryOf = (rule: Pick<Rule, 'id' | 'calendarSourceId' | 'keyword'>) =>
  hasLink(rule) ? JSON.stringify([rule.id, rule.calendarSourceId ?? null, keywordOf(rule)]) : null;

function hasNewQuery(before: Snapshot, { rules, settings }: Snapshot) {
  if (settings.watchedCalendars.some((id) => !before.settings.watchedCalendars.includes(id))) return true;
  if (before.rules === rules) return false;
  const known = new Set([null, ...before.rules.map(queryOf)]);
  return rules.some((rule) => !known.has(queryOf(rule)));
}

/** Reads calendars outside the pass, and hands the engine what it found. */
export function createCalendars(host: FeatureHost, ports: CalendarPorts, isShopping: () => boolean) {
  const syncing = createSync(host, ports);
  const { sync, settled } = syncing;
  const connections = createConnections(host, ports, syncing);
  const keepNotice = createUnreadNotice(ports);
  const keepEarlyNotices = createEarlyNotices(host.engine, ports);
  let last: Snapshot | null = null;
  let triedAt: number | undefined;
  let openedAt: number | null = null;

  function syncByItself() {
    triedAt = last?.now.epochMs;
    return sync('automatic');
  }

  /** Here, or in the store's own pages just before opening the app. A store that is merely back is neither. */
  const hasUserSubscribed = (before: Snapshot, now: number) =>
    isShopping() || (!before.entitlement?.active && isJustAsked(openedAt, now));

  function syncIfDue(before: Snapshot, snapshot: Snapshot) {
    const now = snapshot.now.epochMs;
    triedAt ??= now;
    // At a waking the store may answer only after the calendars were found locked.
    const isNewlyUnlocked = snapshot.unlocked.calendars && !before.unlocked.calendars;
    if (hasNewQuery(before, snapshot) || (isNewlyUnlocked && hasUserSubscribed(before, now))) {
      return sync('edit');
    }
    return isNewlyUnlocked || Math.abs(now - triedAt) >= WHILE_OPEN ? syncByItself() : settled();
  }

  const feature: Feature = {
    woken(why) {
      if (why === 'foreground') openedAt = last?.now.epochMs ?? null;
      return syncByItself();
    },
    published(snapshot) {
      const before = last ?? snapshot;
      last = snapshot;
      // By disconnecting, or by a restore.
      const dropped = CALENDAR_KINDS.filter(
        (kind) => isConnected(before, kind) && !isConnected(snapshot, kind),
      );
      for (const kind of dropped) void connections.release(kind);
      return Promise.all([keepNotice(snapshot), keepEarlyNotices(snapshot), syncIfDue(before, snapshot)]);
    },
    erased: () =>
      Promise.all([
        keepNotice(null),
        keepEarlyNotices(null),
        ...CALENDAR_KINDS.map((kind) => connections.release(kind, true)),
      ]),
  };

  return {
    ...feature,
    ...connections,
    hasGoogle: ports.providers.google !== null,
    syncNow: () => sync('now'),
    createTryOut: () => createTryOut(host, ports),
  };
}
