// A page can notify only while it is open.
import moment from 'moment';

import { showBrowserNotice } from '../../../plugins/system-alarm';
import type { UnreadNoticePort } from '../calendars';

const KEY = 'calendar-unread';

let timer: ReturnType<typeof setTimeout> | undefined;
let shown: Notification | undefined;

export const unreadNotice: UnreadNoticePort = {
  async schedule(notice) {
    const { title, body, weekday, minutes, memo } = notice;
    const at = moment({ hour: Math.floor(minutes / 60), minute: minutes % 60 }).isoWeekday(weekday);
    if (!at.isAfter()) at.add(1, 'week');
    clearTimeout(timer);
    timer = setTimeout(() => {
      shown = showBrowserNotice(KEY, title, body, true);
      void unreadNotice.schedule(notice);
    }, at.diff(moment()));
    localStorage.setItem(KEY, memo);
  },
  memo: async () => localStorage.getItem(KEY),
  async cancel() {
    clearTimeout(timer);
    localStorage.removeItem(KEY);
  },
  dismiss: async () => shown?.close(),
};
