// A page can notify only while it is open.
import { showBrowserNotice } from '../../../plugins/system-alarm';
import type { DatedNotices } from '../outputs/datedNotices';
import { DAY } from '../planning/units';

const waiting = new Map<string, ReturnType<typeof setTimeout>>();
const shown = new Map<string, Notification | undefined>();

const datedNotices = (sound: boolean): DatedNotices => ({
  show: async function show(id, notice) {
    clearTimeout(waiting.get(id));
    const wait = (notice.at ?? 0) - Date.now();
    if (wait <= 0) return void shown.set(id, showBrowserNotice(id, notice.title, notice.body, sound));
    // A timer of more than 24 days would fire at once.
    waiting.set(
      id,
      setTimeout(() => show(id, notice), Math.min(wait, DAY)),
    );
  },
  async withdraw(id) {
    clearTimeout(waiting.get(id));
    shown.get(id)?.close();
    shown.delete(id);
  },
});

export const storeNotices = datedNotices(false);

export const earlyNotices = datedNotices(true);
