// expo-notifications cannot show or schedule local notifications in a browser.
import { notify } from '../../../plugins/system-alarm/browser/notify';
import { DAY } from '../../../plugins/system-alarm/logic/clock';
import type { Notice, Notifier } from '../engine/ports';

let shown: Notification | undefined;
let timer: ReturnType<typeof setTimeout> | undefined;

async function show({ title, body, sound }: Notice) {
  shown = notify('morning', title, body, sound);
}

export const notifier: Notifier = {
  // Not awaited: a browser may leave its prompt unanswered for good.
  requestPermission: async () => void globalThis.Notification?.requestPermission(),
  show,
  dismiss: async () => shown?.close(),
  // An open tab plans again every minute, so only the nearest reminder needs a timer.
  async remind([next]) {
    clearTimeout(timer);
    if (next && next.at - Date.now() < DAY) timer = setTimeout(() => show(next), next.at - Date.now());
  },
  async clear() {
    clearTimeout(timer);
    shown?.close();
  },
};
