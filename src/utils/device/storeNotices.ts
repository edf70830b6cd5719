import * as Notifications from 'expo-notifications';

import type { StoreNotices } from '../subscription';

const channelId = 'subscription';

export const storeNotices: StoreNotices = {
  async show(identifier, { title, body, at }) {
    await Notifications.setNotificationChannelAsync(channelId, {
      name: 'Subscription',
      importance: Notifications.AndroidImportance.DEFAULT,
      sound: null,
    });
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: false },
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
};
