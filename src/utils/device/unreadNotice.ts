import * as Notifications from 'expo-notifications';

import type { UnreadNoticePort } from '../calendars';
import { setChannel } from './channels';

const identifier = 'calendar-unread';
const channelId = 'calendars';

export const unreadNotice: UnreadNoticePort = {
  async schedule({ title, body, weekday, minutes, memo }) {
    await setChannel(channelId);
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { title, body, sound: true, data: { memo } },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
        // Both phones count from Sunday.
        weekday: (weekday % 7) + 1,
        hour: Math.floor(minutes / 60),
        minute: minutes % 60,
        channelId,
      },
    });
  },
  async memo() {
    const waiting = await Notifications.getAllScheduledNotificationsAsync();
    const memo = waiting.find((request) => request.identifier === identifier)?.content.data?.memo;
    return typeof memo === 'string' ? memo : null;
  },
  cancel: () => Notifications.cancelScheduledNotificationAsync(identifier),
  dismiss: () => Notifications.dismissNotificationAsync(identifier),
};
