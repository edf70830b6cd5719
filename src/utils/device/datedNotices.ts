import * as Notifications from 'expo-notifications';

import type { DatedNotices } from '../outputs/datedNotices';
import { type ChannelId, setChannel } from './channels';

const datedNotices = (channelId: ChannelId, sound: boolean): DatedNotices => ({
  async show(identifier, { title, body, at }) {
    await setChannel(channelId);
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

export const storeNotices = datedNotices('subscription', false);

export const earlyNotices = datedNotices('early-events', true);
