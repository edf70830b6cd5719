// Holds a phone to the two promises. It knows the true time and what the owner sees and hears, not the ledger.
import { FakeIphone } from '../../../../../plugins/system-alarm/testing';
import { HOUR, MINUTE } from '../../../planning/units';
import type { Phone } from '../../phone';
import { after, local } from '../dates';
import { HOME, wakeTime, wishesAfter } from './plan';
import type { Story } from './stories';

/** An alarm, from its first sound to the end of its last snooze. */
export interface Ring {
  date: string;
  minutes: number;
  label: string;
  snoozes: number;
  isStopped: boolean;
  /** It began at its morning's true time or within the hour, and the clock stayed right until it ended. */
  isUnderRightClock: boolean;
}

const SNOOZE = 9 * MINUTE;

export class Oracle {
  readonly faults: string[] = [];
  readonly rings: Ring[] = [];
  wishes = wishesAfter([]);
  /** How far the phone's clock is ahead of the true time. */
  skew = 0;
  /** The story's wrong clocks are behind it. */
  isPutRight = false;
  /** The ring that sounds or is snoozed. */
  liveRing: Ring | null = null;
  /** For each morning on which "I'm up" was pressed, the time that the phone then showed. */
  readonly upEarlyAt = new Map<string, number>();
  /** How many mornings were checked for their ring. */
  morningsOwed = 0;
  /** The true time at which the promise began to hold. */
  private promisedAt = Infinity;
  private snoozedAt: number | null = null;
  private lastLookAt: number;
  private hasRestarted = false;
  private hasSeenJump = false;
  /** In limited mode, the last date that opening the app has armed. */
  private armedThrough = '';

  constructor(
    private readonly phone: Phone,
    private readonly story: Story,
  ) {
    this.lastLookAt = this.now;
  }

  get now() {
    return this.phone.system.now - this.skew;
  }

  get today() {
    return local(this.now, HOME).date;
  }

  get isPromised() {
    return this.promisedAt <= this.now;
  }

  private get isRight() {
    return this.skew === 0 && this.phone.system.zone === HOME;
  }

  /** After anything worse than one wrong clock, nothing is promised of the first hour. */
  private get judgedAfter() {
    return this.promisedAt + (this.story.promise === 'once' ? 0 : HOUR);
  }

  get snoozeEndsAt() {
    return (this.snoozedAt ?? Infinity) + SNOOZE;
  }

  wakeTime = (date: string) => wakeTime(this.wishes, date);

  /** The first date from this one on that wants an alarm. */
  firstAlarmFrom(date: string): string {
    return this.wakeTime(date) === null ? this.firstAlarmFrom(after(date, 1)) : date;
  }

  wasStopped = (date: string) =>
    this.rings.some((ring) => ring.date === date && ring.isStopped && ring.isUnderRightClock);

  private fault = (what: string, date: string) => void this.faults.push(`${what}: ${date}`);

  private beginPromise() {
    if (this.isPutRight) this.promisedAt = Math.min(this.promisedAt, this.now);
  }

  /** The clock has been put right for good. */
  notePutRight() {
    this.isPutRight = true;
    if (this.story.promise === 'once' && this.story.make === 'android') this.beginPromise();
  }

  /** A restart hides a jump, unless the phone starts with an old date. */
  noteRestart(isClockKept: boolean) {
    this.hasRestarted = isClockKept;
  }

  /** Stop or Snooze has run the alarm module, or the app has. */
  private noteRun() {
    if (this.skew !== 0 && !this.hasRestarted) this.hasSeenJump = true;
    if (this.story.promise === 'once') this.beginPromise();
  }

  noteOpen() {
    this.noteRun();
    this.beginPromise();
    const firstAlarm = this.firstAlarmFrom(after(local(this.now, this.phone.system.zone).date, 1));
    // Under any clock, a new alarm before the armed one takes its place.
    if (this.skew === 0 || firstAlarm < this.armedThrough) this.armedThrough = firstAlarm;
  }

  notePress(button: 'stop' | 'snooze') {
    const { liveRing } = this;
    this.noteRun();
    if (!liveRing) return;
    if (button === 'stop') [liveRing.isStopped, this.liveRing] = [true, null];
    else [liveRing.snoozes, this.snoozedAt] = [liveRing.snoozes + 1, this.now];
  }

  /** A ring is a morning's own, on time or up to an hour late, and not one that was stopped before. */
  private hear(date: string, minutes: number, label: string) {
    const late = this.now - (this.wakeTime(date) ?? Infinity);
    const isDue = this.isRight && late >= 0 && late <= HOUR;
    if (this.now >= this.judgedAfter) {
      if (this.wasStopped(date)) this.fault('rang again', date);
      else if (!isDue || label !== this.wishes.nameOf(this.wishes.on(date))) this.fault('wrong alarm', date);
    }
    this.liveRing = { date, minutes, label, snoozes: 0, isStopped: false, isUnderRightClock: isDue };
    this.rings.push(this.liveRing);
  }

  private listen() {
    const { system } = this.phone;
    const alarm = system instanceof FakeIphone ? system.kit.alarms[0] : undefined;
    for (const { at, entry } of system.rings.splice(0)) {
      // An iPhone's alarm that is a clock time rings for whichever date it is.
      const date = alarm && alarm.timing.form !== 'fixed' ? local(at, system.zone).date : entry.date;
      const isResumed = this.liveRing?.date === date || (this.liveRing !== null && alarm?.isSnooze);
      if (!isResumed) this.hear(date, entry.minutes, entry.label);
      this.snoozedAt = null;
    }
    if (this.snoozedAt !== null && this.snoozedAt >= this.judgedAfter && this.now >= this.snoozeEndsAt)
      this.fault('lost snooze', this.today);
    // A snooze can ring up to an hour late.
    if (this.now > this.snoozeEndsAt + HOUR) this.snoozedAt = null;
    if (!system.sounding && this.snoozedAt === null) this.liveRing = null;
    if (this.liveRing && !this.isRight) this.liveRing.isUnderRightClock = false;
  }

  /** Whether today's wake time has just come, and the promise wants a ring at it. */
  private isRingOwed() {
    const { today } = this;
    const at = this.wakeTime(today) ?? Infinity;
    if (at <= Math.max(this.lastLookAt, this.judgedAfter) || at > this.now) return false;
    // "I'm up" at a time that had yet to come when the clock was put right was not meant for the real morning.
    const wasUpEarly = (this.upEarlyAt.get(today) ?? Infinity) <= this.promisedAt;
    const isArmed = this.story.mode !== 'limited' || today <= this.armedThrough;
    return isArmed && !wasUpEarly && !this.wasStopped(today);
  }

  /** To be called after anything that happens, and at each true wake time. */
  look() {
    const { system } = this.phone;
    this.listen();
    if (this.isRingOwed()) {
      this.morningsOwed += 1;
      if (!system.sounding) this.fault('no alarm', this.today);
    }
    const owesWarning =
      this.story.promise === 'once' && this.isPutRight && !this.isPromised && this.hasSeenJump;
    if (owesWarning && !system.onScreen.has('clock')) this.fault('no warning', this.today);
    if ((system instanceof FakeIphone ? system.kit.alarms : system.pending).length > 1)
      this.fault('two system alarms', this.today);
    this.lastLookAt = this.now;
  }

  /** In the afternoon, Home shows tomorrow, and three weeks from there are planned as wanted. */
  judgePlans() {
    const { morning, plans = [] } = this.phone.state.snapshot ?? {};
    const tomorrow = after(this.today, 1);
    if (morning?.date !== tomorrow) this.fault('Home shows another morning than', tomorrow);
    for (let days = 0; days < 21; days++) {
      const date = after(tomorrow, days);
      if (plans[days]?.wakeMinutes !== this.wishes.on(date).minutes) this.fault('lost plan', date);
    }
  }
}
