// The notification that a calendar is not being read. It is always waiting, and each good read moves it on,
// so it comes even if the app never runs again.
import { t } from '@lingui/core/macro';

import { instantOf, localTime } from '../../../plugins/system-alarm';
import type { Snapshot } from '../engine/snapshot';
import { latestWins } from '../outputs/latestWins';
import { addDays, daysBetween, modulo, weekdayOfDate } from '../planning/days';
import type { CalendarPorts } from './ports';
import { linkedCalendars, STALE_AFTER } from './unread';

const words = () => ({
  title: t`A calendar is not being read`,
  body: t`Your alarms may be wrong, since they do not follow changes to it. Open the app to put it right.`,
});

/** For each linked calendar's id, the instant at which it is, or was, first notified. */
type Evenings = Partial<Record<string, number>>;

/**
 * A calendar that was read on Monday at 14:00 is notified on Thursday at 20:00, or on Monday at 20:00 if it
 * then needs the user. Once notified it keeps that weekday, until it is read.
 */
function noticeFor(snapshot: Snapshot, old: Evenings, ports: CalendarPorts) {
  const calendars = linkedCalendars(snapshot);
  if (calendars.length === 0) return null;
  const { epochMs: now, zone } = snapshot.now;
  const minutes = snapshot.settings.eveningMinutes;
  const offsetAt = ports.offsetsAround(snapshot.now);
  const dateAt = (at: number) => localTime({ now: at, zone, offsetAt }).date;
  function firstEveningAfter(at: number) {
    const thatEvening = instantOf(dateAt(at), minutes, offsetAt);
    return thatEvening > at ? thatEvening : instantOf(addDays(dateAt(at), 1), minutes, offsetAt);
  }

  const evenings = calendars.map(({ id, cause, lastSyncAt }) => {
    const [at, readAt] = [old[id] ?? Infinity, lastSyncAt ?? -Infinity];
    const wasNotified = at > readAt && at <= now;
    return [id, wasNotified ? at : firstEveningAfter(cause ? now : readAt + STALE_AFTER)] as const;
  });
  const next = dateAt(firstEveningAfter(now));
  const daysToWait = Math.min(...evenings.map(([, at]) => modulo(daysBetween(next, dateAt(at)), 7)));
  const weekday = weekdayOfDate(addDays(next, daysToWait));
  return {
    notice: { ...words(), weekday, minutes, memo: JSON.stringify(Object.fromEntries(evenings)) },
    isAllRead: calendars.every(({ cause }) => !cause),
    // Android sets an instant, which does not follow travel by itself.
    zone,
  };
}

/** Gives a function that keeps the notification in step with a snapshot, or with none after Delete all data. */
export function createUnreadNotice(ports: CalendarPorts) {
  const port = ports.unreadNotice;
  let memo: string | null | undefined;
  /** Unknown at a launch, so that it is set again: Android forgets it when the app is force-stopped. */
  let sent: string | undefined;

  return latestWins(async (snapshot: Snapshot | null) => {
    if (memo === undefined) memo = await port.memo();
    const wanted = snapshot && noticeFor(snapshot, JSON.parse(memo ?? '{}') as Evenings, ports);
    const key = JSON.stringify(wanted);
    if (key === sent || (!wanted && memo === null)) return;
    // Dismissing comes first: without its memo, nothing would say that there is one to dismiss.
    if (!wanted || wanted.isAllRead) await port.dismiss();
    await (wanted ? port.schedule(wanted.notice) : port.cancel());
    [memo, sent] = [wanted?.notice.memo ?? null, key];
  });
}
