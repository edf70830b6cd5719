import * as Notifications from 'expo-notifications';

import { ANSWER_ID_PREFIX, ARM_ANSWER_ID, EVENING_ID_PREFIX } from '../../../plugins/system-alarm';
import type { Notifier } from '../outputs/readyNotice';
import { setChannel } from './channels';

const MORNING_ID = 'morning';
const CHANNEL_ID = 'quiet';

Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: Boolean(request.content.sound),
    shouldSetBadge: false,
  }),
});

/** The first release scheduled the evening questions itself, and they would now come twice. */
async function removeOldQuestions() {
  const waiting = await Notifications.getAllScheduledNotificationsAsync();
  const old = waiting.filter(({ identifier }) => identifier.startsWith('question-'));
  await Promise.all(old.map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)));
  await Notifications.deleteNotificationChannelAsync('questions');
}
removeOldQuestions().catch(console.warn);

export const notifier: Notifier = {
  async requestPermission() {
    await setChannel(CHANNEL_ID);
    await Notifications.requestPermissionsAsync();
  },
  async show(notice) {
    await setChannel(CHANNEL_ID);
    await Notifications.scheduleNotificationAsync({
      identifier: MORNING_ID,
      content: { ...notice, sound: false },
      trigger: { channelId: CHANNEL_ID },
    });
  },
  dismiss: () => Notifications.dismissNotificationAsync(MORNING_ID),
  // Only an iPhone brings the press here. Android's alarm module takes it without the app.
  onAnswer(listener) {
    function pass(response: Notifications.NotificationResponse | null) {
      if (!response?.actionIdentifier.startsWith(ANSWER_ID_PREFIX)) return;
      Notifications.clearLastNotificationResponse();
      const answerId = response.actionIdentifier.slice(ANSWER_ID_PREFIX.length);
      listener({
        date: response.notification.request.identifier
          .slice(EVENING_ID_PREFIX.length)
          .slice(0, 'YYYY-MM-DD'.length),
        contextId: answerId === ARM_ANSWER_ID ? null : answerId,
      });
    }
    // The press that launched the app came before there was a listener.
    pass(Notifications.getLastNotificationResponse());
    Notifications.addNotificationResponseReceivedListener(pass);
  },
};
