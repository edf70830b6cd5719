import * as Notifications from 'expo-notifications';

import type { DatedNotices } from '../outputs/datedNotices';

/** On Android a notification's sound belongs to its channel. */
const datedNotices = (channelId: string, name: string, sound: boolean): DatedNotices => ({
  async show(identifier, { title, body, at }) {
    const { DEFAULT, HIGH } = Notifications.AndroidImportance;
    await Notifications.setNotificationChannelAsync(
      channelId,
      sound ? { name, importance: HIGH } : { name, importance: DEFAULT, sound: null },
    );
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound },
      trigger:
        at === undefined
          ? { channelId }
          : { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId },
    });
  },
  async withdraw(identifier) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },
});

export const storeNotices = datedNotices('subscription', 'Subscription', false);

export const earlyNotices = datedNotices('early-events', 'Early events', true);
