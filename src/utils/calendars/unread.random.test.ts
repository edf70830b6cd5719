// Seeded stories in which a calendar is read, fails, is locked and is restored, with the app open and closed.
import { outcomeOf } from '../planning/byCalendar';
import { addDays } from '../planning/days';
import { DAY, HOUR, MINUTE } from '../planning/units';
import { idle, liveUntil, restore, saveBackup } from '../testing/backups';
import { A, B, onWeekdays, otherwise } from '../testing/examples';
import { allDay } from '../testing/fakes/FakeCalendars';
import { UNREAD_TAG } from '../testing/fakes/FakeUnreadNotice';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { Dice } from '../testing/simulation/dice';

const ROUNDS = 6;
const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 5) }, (_, seed) => seed + 1);

const dateAt = (at) => new Date(at).toISOString().slice(0, 10);
/** Reykjavik keeps UTC all year. */
const ZONE = 'Atlantic/Reykjavik';
const eveningAfter = (at) => Math.floor((at - 20 * HOUR) / DAY + 1) * DAY + 20 * HOUR;

/** At least five lie far ahead, so that an empty read is always in doubt. */
const someEvents = (dice, now) =>
  Array.from({ length: 12 }, (_, index) => {
    const first = addDays(dateAt(now), index < 7 ? dice.between(0, 10) : dice.between(200, 360));
    return allDay('Kids', first, addDays(first, dice.between(0, 2)));
  });

/** How each fault is brought about, and whether it needs the user. */
const FAULTS = {
  revoked: [true, ({ account }) => (account.hasAccess = false)],
  deleted: [true, ({ account }) => (account.calendars = [])],
  replaced: [true, ({ calendar }) => Object.assign(calendar, { title: 'Work', account: 'work' })],
  busyOnly: [true, ({ calendar }) => (calendar.isBusyOnly = true)],
  tooMany: [true, ({ calendar }) => (calendar.fault = 'tooMany')],
  malformed: [true, ({ calendar }) => (calendar.events[0].end = NaN)],
  fullDisk: [true, ({ phone }) => (phone.disk.isFull = true)],
  hangs: [false, ({ calendar }) => (calendar.fault = 'hangs')],
  throws: [false, ({ calendar }) => (calendar.fault = 'throws')],
  incomplete: [false, ({ calendar }) => (calendar.fault = 'incomplete')],
  busy: [false, ({ calendar }) => (calendar.fault = 'busy')],
};

class Story {
  log = [];
  /** What each morning does, as of the last good read or restore. */
  planned = new Map();
  /** The last good read, and since when the app has known that the user is needed. */
  readAt = 0;
  neededSince = Infinity;

  constructor(dice, kind, { phone, calendar }) {
    Object.assign(this, { dice, kind, phone, calendar, account: phone.calendars[kind] });
  }

  get now() {
    return this.phone.system.now;
  }

  get source() {
    return this.phone.state.snapshot.calendarSources[0];
  }

  mornings() {
    const { plans, morning } = this.phone.state.snapshot;
    return new Map(plans.map((plan, day) => [addDays(morning.date, day), outcomeOf(plan)]));
  }

  check(what, got, expected) {
    expect({ what, story: this.log, got }).toEqual({ what, story: this.log, got: expected });
  }

  /** Only mornings that have come into the year since may be new. */
  checkPlans() {
    const changed = [...this.mornings()].filter(([date, does]) => (this.planned.get(date) ?? does) !== does);
    this.check('mornings that changed', changed, []);
  }

  /** From the evening after the calendar counts as unread, weekly; and never while it is being read. */
  checkNotices() {
    const first = eveningAfter(Math.min(this.neededSince, this.readAt + 3 * DAY));
    const due = [];
    for (let at = first; at <= this.now; at += 7 * DAY) due.push(at);
    const came = this.phone.system.delivered.filter(({ tag, at }) => tag === UNREAD_TAG && at > this.readAt);
    const written = (at) => new Date(at).toISOString();
    this.check(
      'notifications',
      came.map(({ at }) => written(at)),
      due.map(written),
    );
  }

  async run() {
    await this.phone.wake(this.dice.oneOf(['foreground', 'background']));
    await idle();
    await this.phone.open();
  }

  /** With the app closed. The odd minutes keep anything from happening on the stroke of the evening time. */
  async wait(mostHours) {
    const until = this.now + this.dice.between(7, mostHours) * HOUR + 7 * MINUTE;
    this.phone.kill();
    await liveUntil(this.phone, new Date(until).toISOString());
    this.checkNotices();
  }

  /** Mends whatever was wrong, as the user would, and reads other events. */
  async readWell() {
    const { phone, calendar, account, dice, kind } = this;
    phone.disk.isFull = false;
    phone.store.connection = 'online';
    phone.store.subscribe();
    Object.assign(calendar, { title: 'Family', account: 'me', fault: undefined, isBusyOnly: false });
    Object.assign(account, { hasAccess: true, calendars: [calendar] });
    calendar.events = someEvents(dice, this.now);
    await phone.wake();
    await phone.app.calendars.connect(kind);
    await this.run();
    this.check('the read', [this.source.lastSyncAt, this.source.lastError], [this.now, null]);
    Object.assign(this, { planned: this.mornings(), readAt: this.now, neededSince: Infinity });
  }

  /** The calendar changes too, so that using any part of a read shows. The app then runs a few times. */
  async fail(name) {
    const [needsUser, spoil] = FAULTS[name];
    this.calendar.events = someEvents(this.dice, this.now);
    spoil(this);
    const { store } = this.phone;
    if (store.connection === 'online' && !store.account.endsAt && this.dice.chance(0.4)) {
      await this.changeEntitlement('expire');
      await this.changeEntitlement('subscribe');
    }
    await this.goOn(needsUser);
  }

  async changeEntitlement(how) {
    this.phone.store[how]();
    await this.phone.open();
    await this.phone.app.subscription.woken('foreground');
    await idle();
    this.checkPlans();
  }

  async expire() {
    // A launch would otherwise read the calendar once more, before the store has answered.
    await this.changeEntitlement('expire');
    this.calendar.events = someEvents(this.dice, this.now);
    await this.goOn(true);
  }

  async goOn(needsUser) {
    for (let runs = this.dice.between(1, 4); runs > 0; runs--) {
      await this.run();
      if (needsUser) this.neededSince = Math.min(this.neededSince, this.now);
      this.checkPlans();
      await this.leaveOpen();
      await this.wait(100);
    }
  }

  /** Sometimes the app stays on screen for hours, with its hourly syncs. */
  async leaveOpen() {
    for (let hours = this.dice.chance(0.3) ? 5 : 0; hours > 0; hours--) {
      await liveUntil(this.phone, new Date(this.now + HOUR).toISOString());
      await idle();
      this.checkPlans();
    }
  }

  /** Twice within a day, which is too soon to agree. */
  async comeBackEmpty() {
    this.calendar.events = [];
    for (let reads = 0; reads < 2; reads++) {
      await this.run();
      this.checkPlans();
      await this.wait(23);
    }
  }

  /** The calendar is still read until the store has been silent for three days. */
  async loseTheStore() {
    this.phone.store.connection = 'offline';
    this.phone.kill();
    await liveUntil(this.phone, new Date(this.now + 3 * DAY + HOUR).toISOString());
    this.calendar.events = someEvents(this.dice, this.now);
    await this.goOn(true);
  }

  async restore() {
    this.phone.disk.isFull = false;
    await this.phone.open();
    await idle();
    // Opening the app to restore can bring a good read.
    if (this.source.lastSyncAt === this.now) Object.assign(this, { readAt: this.now, neededSince: Infinity });
    this.check('the restore', await restore(this.phone, await saveBackup(this.phone)), null);
    this.planned = this.mornings();
    const usual = this.phone.state.snapshot.plans.filter(({ reason }) => reason.code === 'otherwise');
    this.check('mornings left to the usual place', usual, []);
    await this.goOn(true);
  }
}

describe.each(['android', 'iphone'])('on %s', (make) => {
  test.each(SEEDS)(
    'story %d: no lock or failed read changes a plan, and a calendar that goes unread is notified',
    async (seed) => {
      const dice = new Dice(make === 'android' ? seed : 1000 + seed);
      const kind = dice.oneOf(['device', 'google']);
      const setUp = await setUpCalendar('2027-01-11 14:01', [], {
        ...{ make, kind, zone: ZONE, hasStore: true },
        contexts: [{ ...A, weekdayWake: { 6: 'off', 7: 'off' } }, B],
        rules: [onWeekdays('A', [2]), otherwise('A')],
      });
      const unanswered = dice.oneOf(['off', 'earliest', { contextId: 'B' }]);
      await setUp.phone.submit({ type: 'changeSettings', change: { unanswered } });
      const story = new Story(dice, kind, setUp);
      const sorts = [[...Object.keys(FAULTS), 'comeBackEmpty'], ['expire', 'loseTheStore'], ['restore']];
      for (let round = 0; round < ROUNDS; round++) {
        await story.readWell();
        await story.wait(dice.chance(0.2) ? 400 : 30);
        // At most one trouble of each sort, in any order, before all is mended.
        for (let left = sorts; left.length > 0 && (left === sorts || dice.chance(0.5));) {
          const sort = left === sorts && dice.chance(0.4) ? sorts[0] : dice.oneOf(left);
          const name = dice.oneOf(sort);
          left = left.filter((each) => each !== sort);
          story.log.push(`${new Date(story.now).toISOString()} ${name}`);
          await (name in FAULTS ? story.fail(name) : story[name]());
        }
      }
    },
  );
});
