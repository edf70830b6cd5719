import { t } from '@lingui/core/macro';
import equal from 'fast-deep-equal';

import type { Engine } from '../engine/engine';
import type { Snapshot } from '../engine/snapshot';
import { capitalise, longWeekday, shortDate, whenOf } from '../format/dates';
import { formatTime } from '../planning/time';
import { latestWins } from './latestWins';

/** The app's own notifications. The questions and warnings are the alarm module's. */
export interface Notifier {
  requestPermission(): Promise<void>;
  /** Shows the soundless notice about Home's morning, in place of the one before. */
  show(notice: { title: string; body: string }): Promise<void>;
  dismiss(): Promise<void>;
  /** Hands on a press of a notification's button, where the system brings it to the app. Arm has no place. */
  onAnswer(listener: (answer: { date: string; contextId: string | null }) => void): void;
}

/** Home's morning had an alarm and now has none, and only what the calendars say has changed. */
const isTakenBySync = (before: Snapshot, { morning, rules, calendars }: Snapshot) =>
  morning?.kind === 'off' &&
  morning.source === 'auto' &&
  before.morning?.date === morning.date &&
  before.morning.wakeMinutes !== null &&
  equal(before.rules, rules) &&
  !equal(before.calendars.links, calendars.links);

function titlesOf(morning: NonNullable<Snapshot['morning']>, today: string) {
  const weekday = longWeekday(morning.date);
  switch (whenOf(morning, today)) {
    case 'thisMorning':
      return { ready: t`This morning is ready`, off: t`No alarm this morning` };
    case 'today':
      return { ready: t`Today is ready`, off: t`No alarm today` };
    case 'tomorrow':
      return { ready: t`Tomorrow is ready`, off: t`No alarm tomorrow` };
    case 'later':
      return { ready: capitalise(t`${weekday} is ready`), off: t`No alarm ${weekday}` };
  }
}

/** What there is to say of Home's morning. The key changes when that is news, and the name when it is only stale. */
function noticeOf({ morning, alarm, now, hour12 }: Snapshot, isTaken: (key: string) => boolean) {
  if (!morning) return null;
  const [titles, name] = [titlesOf(morning, now.date), morning.context?.name ?? ''];
  // With the app closed, the notice can outlive its morning.
  const date = shortDate(morning.date);
  const key = `${morning.date} ${morning.wakeMinutes} ${morning.contextId}`;
  if (morning.status === 'off' && isTaken(key)) {
    return { key, name, title: titles.off, body: t`Your calendar changed: ${name} has no alarm on ${date}.` };
  }
  if (morning.status !== 'armed' || !alarm) return null;
  const body = [formatTime(alarm.shownMinutes, hour12), name, date].filter(Boolean).join(' · ');
  return { key, name, title: titles.ready, body };
}

/** "Tomorrow is ready", once for each change of the armed date, time or context, and when a sync takes it away. */
export function createReadyNotice(notifier: Notifier, engine: Pick<Engine, 'remember'>) {
  let announced: string | null | undefined;
  let last: Snapshot | undefined;
  let wasTaken = false;

  const announce = latestWins(async (snapshot: Snapshot) => {
    if (announced === undefined) announced = snapshot.announced;
    if (snapshot.alarm && snapshot.alarm.status !== 'armed') return;
    const isAnnounced = (key: string) => announced?.split('\n')[0] === key;
    const notice = noticeOf(snapshot, (key) => wasTaken || isAnnounced(key));
    const mark = notice && `${notice.key}\n${notice.name}`;
    if (mark === announced) return;
    if (notice && !isAnnounced(notice.key) && snapshot.settings.notificationsOn) {
      await notifier.show({ title: notice.title, body: notice.body });
      // A notice about a plan that no longer holds would be a quiet lie on the lock screen.
    } else await notifier.dismiss();
    announced = mark;
    await engine.remember({ announced: mark });
  });

  return (snapshot: Snapshot) => {
    const isSameMorning = equal(last?.morning, snapshot.morning);
    wasTaken = isSameMorning ? wasTaken : last !== undefined && isTakenBySync(last, snapshot);
    last = snapshot;
    return announce(snapshot);
  };
}
