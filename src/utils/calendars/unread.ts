// Which linked calendars are not being read. Home's line and the notification both go by this.
import type { ScreenSnapshot } from '../engine/snapshot';
import { readsSource, unreadBy } from '../planning/links';
import { DAY } from '../planning/units';
import type { CalendarProblem, CalendarSource } from '../storage/schema';

export const STALE_AFTER = 3 * DAY;

/** These may well pass by themselves. Every other problem needs the user. */
const PASSING: CalendarProblem[] = [
  'offline',
  'unreachable',
  'busy',
  'timedOut',
  'failed',
  'incomplete',
  'empty',
];

type UnreadCause = 'notSubscribed' | 'neverRead' | 'storeSilent' | 'cannotSave' | 'needsUser' | 'stale';

function causeOf(
  { id, lastError, lastSyncAt }: CalendarSource,
  snapshot: ScreenSnapshot,
): UnreadCause | null {
  const { rules, calendars, unlocked, canSave, now } = snapshot;
  if (unlocked.isConfirmedLocked) return 'notSubscribed';
  const hasUnreadLink = rules.some((rule) => rule.enabled && unreadBy(rule, calendars).includes(id));
  if (lastSyncAt === null || hasUnreadLink) return 'neverRead';
  if (!unlocked.calendars) return 'storeSilent';
  if (!canSave) return 'cannotSave';
  if (lastError && !PASSING.includes(lastError)) return 'needsUser';
  // A time still to come was read under a wrong clock, or is being compared with one.
  return Math.abs(now.epochMs - lastSyncAt) >= STALE_AFTER ? 'stale' : null;
}

/** The calendars that mornings depend on, or that are watched. `cause` is null for one that is being read. */
export const linkedCalendars = (snapshot: ScreenSnapshot) =>
  snapshot.calendarSources
    .filter(
      ({ id }) =>
        snapshot.settings.watchedCalendars.includes(id) ||
        snapshot.rules.some((rule) => rule.enabled && readsSource(rule, id)),
    )
    .map((source) => ({ ...source, cause: causeOf(source, snapshot) }));
