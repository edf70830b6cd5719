import { showBrowserNotice } from '../../../plugins/system-alarm';
import { DAY } from '../planning/units';
import type { NoticeId, StoreNotices } from '../subscription';

const waiting = new Map<NoticeId, ReturnType<typeof setTimeout>>();
const shown = new Map<NoticeId, Notification | undefined>();

export const storeNotices: StoreNotices = {
  async show(id, notice) {
    clearTimeout(waiting.get(id));
    const wait = (notice.at ?? 0) - Date.now();
    if (wait <= 0) return void shown.set(id, showBrowserNotice(id, notice.title, notice.body, false));
    // A timer of more than 24 days would fire at once.
    waiting.set(
      id,
      setTimeout(() => storeNotices.show(id, notice), Math.min(wait, DAY)),
    );
  },
  async withdraw(id) {
    clearTimeout(waiting.get(id));
    shown.get(id)?.close();
    shown.delete(id);
  },
};
