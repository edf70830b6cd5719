import moment from 'moment-timezone';

import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import type { UnreadNoticePort, WeeklyNotice } from '../../calendars/ports';
import type { Step } from './step';

export const UNREAD_TAG = 'calendar-unread';

/** The phone's side of the weekly notification, as expo-notifications sets it. It outlives the app. */
export class FakeUnreadNotice {
  waiting: WeeklyNotice | null = null;
  /** When it next comes. */
  dueAt = Infinity;
  isOnScreen = false;
  /** Every call fails. */
  isRefusing = false;

  constructor(private readonly system: FakeSystem) {}

  private set(notice: WeeklyNotice | null) {
    [this.waiting, this.dueAt] = [notice, Infinity];
    if (!notice) return;
    const { now, zone } = this.system;
    const time = { hour: Math.floor(notice.minutes / 60), minute: notice.minutes % 60 };
    const at = moment.tz(now, zone).startOf('day').isoWeekday(notice.weekday).set(time);
    this.dueAt = at.add(at.valueOf() > now ? 0 : 1, 'week').valueOf();
  }

  /** Delivers it if it is due. */
  fire() {
    const { waiting, system } = this;
    if (!waiting || this.dueAt > system.now) return;
    const { title, body } = waiting;
    system.delivered.push({ title, body, tag: UNREAD_TAG, date: '', sound: true, at: system.now });
    this.isOnScreen = true;
    this.set(waiting);
  }

  /** An iPhone goes by the local time. Android holds an instant. */
  timeChanged() {
    if (this.system.make === 'iphone') this.set(this.waiting);
  }

  /** One that fell due while the phone was off comes now on an iPhone. Android waits for the next week. */
  restarted() {
    if (this.system.make === 'iphone') this.fire();
    else this.set(this.waiting);
  }

  port(step: Step): UnreadNoticePort {
    const call = <T>(work: () => T) =>
      step(() => {
        if (this.isRefusing) throw new Error('The phone refuses notifications');
        return work();
      });
    return {
      schedule: (notice) => call(() => this.set(notice)),
      memo: () => call(() => this.waiting?.memo ?? null),
      cancel: () => call(() => this.set(null)),
      dismiss: () => call(() => void (this.isOnScreen = false)),
    };
  }
}
