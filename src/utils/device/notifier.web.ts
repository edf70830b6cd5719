// expo-notifications cannot show local notifications in a browser.
import { showBrowserNotice } from '../../../plugins/system-alarm';
import type { Notifier } from '../outputs/readyNotice';

let shown: Notification | undefined;

export const notifier: Notifier = {
  // Not awaited: a browser may leave its prompt unanswered for good.
  requestPermission: async () => void globalThis.Notification?.requestPermission(),
  show: async ({ title, body }) => void (shown = showBrowserNotice('morning', title, body, false)),
  dismiss: async () => shown?.close(),
  // A page's notifications have no buttons.
  onAnswer() {},
};
