import { WARNING_MINUTES } from '../../../plugins/system-alarm/logic/ledger';
import { capitalise, morningName, shortDate } from '../format/dates';
import { addDays } from '../planning/days';
import { formatTime } from '../planning/time';
import type { Plan } from '../planning/types';
import type { Database } from '../storage/database';
import { type Morning, saveSentNotice, type Stored } from '../storage/stored';
import type { Notice, Notifier, Reminder } from './ports';
import { isSounding, type Reading } from './reading';
import { statusOf } from './snapshot';

const question = (date: string, day: string, sound: boolean): Notice => ({
  title: `${capitalise(day)} needs your answer`,
  body: `Where do you wake up on ${shortDate(date)}? No alarm is set until you answer.`,
  sound,
});

/** Scheduled ahead, because neither phone promises to run the app that evening. */
function eveningQuestions(plans: Plan[], phone: Reading): Reminder[] {
  return plans
    .filter(({ kind }) => kind === 'ask')
    .map(({ date }) => ({
      ...question(date, 'tomorrow', true),
      at: phone.instantOf(addDays(date, -1), WARNING_MINUTES),
    }))
    .filter(({ at }) => at > phone.now.epochMs);
}

/** What there is to say about Home's morning. Each key is said once. */
function newsOf(morning: Morning, phone: Reading): { key: string; notice: Notice } | null {
  const { date, place } = morning;
  const day = morningName(date, phone.now.date);
  if (morning.kind === 'ask') {
    return { key: `${date} question`, notice: question(date, day, phone.now.minutes >= WARNING_MINUTES) };
  }
  if (morning.kind === 'off' || statusOf(morning, phone.alarm) !== 'armed' || isSounding(phone, date))
    return null;
  const time = formatTime(morning.wakeMinutes, phone.hour12);
  return {
    key: `${date} ready ${morning.wakeMinutes} ${morning.contextId}`,
    notice: {
      title: `${capitalise(day)} is ready`,
      body: place ? `${time} · ${place.name}` : time,
      sound: false,
    },
  };
}

export async function updateNotifications(
  db: Database,
  notifier: Notifier,
  { settings, sentNotices }: Stored,
  [morning, ...later]: [Morning, ...Plan[]],
  phone: Reading,
  morningChanged: boolean,
) {
  await notifier.remind(eveningQuestions([morning, ...later], phone));
  // A notice about a plan that no longer holds would be a quiet lie on the lock screen.
  if (morningChanged || statusOf(morning, phone.alarm) === 'notArmed') await notifier.dismiss();
  const news = newsOf(morning, phone);
  // A question that comes back after an answer or a rule is a new question.
  const askedAnew = morningChanged && morning.kind === 'ask';
  if (!news || (sentNotices.includes(news.key) && !askedAnew)) return;
  if (morning.kind === 'ask' || settings.notificationsOn) await notifier.show(news.notice);
  await saveSentNotice(db, morning.date, news.key);
}
