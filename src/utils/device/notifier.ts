import * as Notifications from 'expo-notifications';

import type { Notice, Notifier } from '../engine/ports';

const MORNING_ID = 'morning';
/** Tells our requests from the alarm module's, which share the same list on iOS. */
const REMINDER_PREFIX = 'question-';

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: Boolean(request.content.sound),
    shouldSetBadge: false,
  }),
});

let channels: Promise<unknown> | undefined;

/** On Android a notification's sound belongs to its channel. */
const createChannels = () =>
  (channels ??= Promise.all([
    Notifications.setNotificationChannelAsync('quiet', {
      name: 'Plan updates',
      importance: Notifications.AndroidImportance.LOW,
    }),
    Notifications.setNotificationChannelAsync('questions', {
      name: 'Evening questions',
      importance: Notifications.AndroidImportance.HIGH,
    }),
  ]));

async function post(identifier: string, { title, body, sound }: Notice, at?: number) {
  await createChannels();
  const channelId = sound ? 'questions' : 'quiet';
  await Notifications.scheduleNotificationAsync({
    identifier,
    content: { title, body, sound },
    trigger: at
      ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId }
      : { channelId },
  });
}

const isReminder = (id: string) => id.startsWith(REMINDER_PREFIX);

export const notifier: Notifier = {
  async requestPermission() {
    await createChannels();
    await Notifications.requestPermissionsAsync();
  },
  show: (notice) => post(MORNING_ID, notice),
  async dismiss() {
    const shown = (await Notifications.getPresentedNotificationsAsync()).map(
      ({ request }) => request.identifier,
    );
    const ours = shown.filter((id) => id === MORNING_ID || isReminder(id));
    await Promise.all(ours.map((id) => Notifications.dismissNotificationAsync(id)));
  },
  async remind(reminders) {
    const wanted = new Map(reminders.map((reminder) => [REMINDER_PREFIX + reminder.at, reminder]));
    const waiting = (await Notifications.getAllScheduledNotificationsAsync()).map(
      ({ identifier }) => identifier,
    );
    const unwanted = waiting.filter((id) => isReminder(id) && !wanted.has(id));
    const missing = [...wanted].filter(([id]) => !waiting.includes(id));
    await Promise.all(unwanted.map((id) => Notifications.cancelScheduledNotificationAsync(id)));
    await Promise.all(missing.map(([id, reminder]) => post(id, reminder, reminder.at)));
  },
  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
