// Follows what a test phone does under a clock that may be wrong, and tells the witness.
import { FakeIphone } from '../../../../../plugins/system-alarm/testing';
import type { Phone } from '../../phone';
import { after, HOUR, local, MINUTE } from '../dates';
import type { Wishes } from '../wishes';
import { EXCUSES } from './excuses';
import { judgeMissed, judgeRing, judgeSilences, judgeSilentSnooze } from './judgeAlarms';
import { DATES, wishesAfter } from './plan';
import { WarningDuty } from './warningDuty';
import { HOME, type Ring, Witness } from './witness';

export class Observer {
  readonly witness: Witness;
  /** How far the phone's clock is ahead of the true time. */
  skew = 0;
  /** The ring that sounds or is snoozed, and the true time by which its snooze must end. */
  going: Ring | null = null;
  snoozeEndsAt: number | null = null;
  private readonly duty = new WarningDuty();
  private noticesSeen = 0;
  private zoneChangedAt = 0;
  private latestDateShown = '';

  constructor(private readonly phone: Phone) {
    this.witness = new Witness(phone.system.make, wishesAfter([]), this.now, this.duty);
  }

  get now() {
    return this.phone.system.now - this.skew;
  }

  get isRight() {
    return this.skew === 0 && this.phone.system.zone === HOME;
  }

  private noteRun() {
    if (this.witness.asleep) this.prolongSnooze();
    this.witness.asleep = null;
    if (!this.isRight) this.noteLoss();
    this.duty.noteRun(this.now, this.skew, this.phone.system.zone === HOME);
  }

  /** Something has happened that an iPhone puts right only when the app runs. */
  private noteLoss() {
    if (this.phone.system.make === 'iphone')
      this.witness.asleep ??= this.isRight ? EXCUSES.unanswered : EXCUSES.asleep;
  }

  private hear() {
    const { witness } = this;
    const { system } = this.phone;
    for (const { at, entry } of system.rings.splice(0)) {
      const isUndated = system instanceof FakeIphone && system.kit.alarms[0]?.timing.form !== 'fixed';
      const date = isUndated ? local(at, system.zone).date : entry.date;
      const wasSnoozed = this.snoozeEndsAt !== null;
      const isSnooze = wasSnoozed && system instanceof FakeIphone && system.kit.alarms[0]?.isSnooze;
      this.snoozeEndsAt = null;
      if (this.going?.date === date) this.going.wasPutRight = false;
      if ((this.going?.date === date && this.going.minutes === entry.minutes) || isSnooze) continue;
      if (this.going && wasSnoozed) this.going.isTakenOver = true;
      const isReal = this.isRight && judgeRing(witness, date, entry.label, this.now);
      if (this.skew < 0) witness.allowPlans();
      this.going = {
        date,
        minutes: entry.minutes,
        isReal,
        isDisturbed: false,
        snoozes: 0,
        isStopped: false,
        misdatings: 0,
        wasAhead: this.skew > 0,
        isOnArrival: this.now - this.zoneChangedAt < 2 * HOUR,
      };
      witness.rings.push(this.going);
    }
    if (!system.sounding && this.snoozeEndsAt === null && this.going) {
      this.going = null;
      if (!this.phone.isRunning) this.noteLoss();
    }
  }

  private noteTold() {
    const date = this.phone.system.onScreen.get('missed')?.date ?? '';
    if (date > this.witness.toldThrough) this.witness.toldThrough = date;
  }

  /** After anything that happens. */
  async look({ wasOff = false } = {}) {
    const { phone, witness } = this;
    const { system } = phone;
    const coming = witness.next;
    if (system.now < witness.setUpAt) witness.hasGoneBeforeSetUp = true;
    const { date } = local(system.now, system.zone);
    if (system.zone.startsWith('America') && date < witness.first)
      witness.broughtBack = after(witness.first, -1);
    if (date > this.latestDateShown) this.latestDateShown = date;
    witness.pass(this.now, this.isRight && !wasOff);
    const isLost =
      (coming !== witness.next || this.now >= (this.snoozeEndsAt ?? Infinity)) && (wasOff || !this.isRight);
    if (isLost) this.noteLoss();
    witness.noteAsleep(coming);
    if (phone.isRunning) {
      await phone.open();
      this.noteRun();
    }
    await phone.waitUntil(system.now);
    this.duty.showing = [...system.onScreen.keys()];
    this.hear();
    if ((system instanceof FakeIphone ? system.kit.alarms : system.pending).length > 1) {
      witness.faults.push('two system alarms');
    }
    if (!this.isRight) return this.noteTold();
    const toldOf = system.onScreen.get('missed')?.date;
    if (this.going && this.snoozeEndsAt !== null && this.now >= this.snoozeEndsAt) {
      if (this.going.isReal && this.now - this.snoozeEndsAt < 50 * MINUTE)
        judgeSilentSnooze(witness, this.going, this.now, toldOf);
      this.going = this.snoozeEndsAt = null;
    }
    const wasTold = system.delivered.slice(this.noticesSeen).some(({ tag }) => tag === 'missed');
    judgeSilences(witness, this.now, this.going, { isSounding: system.sounding !== null, wasTold, toldOf });
    this.noticesSeen = system.delivered.length;
    this.noteTold();
    const missed = phone.isRunning ? phone.state.snapshot?.missed : system.onScreen.get('missed');
    if (missed && missed.at === system.now && !witness.asleep) judgeMissed(witness, missed.date);
  }

  async press(button: 'stop' | 'snooze') {
    const { going, phone } = this;
    if (!going || !phone.system.sounding) return;
    phone.press(button);
    this.noteRun();
    if (button === 'snooze') {
      going.snoozes += 1;
      this.snoozeEndsAt = this.now + 9 * MINUTE;
    } else [going.isStopped, this.going] = [true, null];
    await this.look();
  }

  /** A changed clock may cost a snooze its count, but not its ring. */
  private disturb() {
    const { going, witness } = this;
    const { make, now, sounding } = this.phone.system;
    witness.changedAt = this.now;
    if (!this.isRight) this.duty.noteWrongClock();
    this.prolongSnooze();
    if (!going) return;
    going.isDisturbed = true;
    going.wasAhead ||= this.skew > 0;
    going.wasBeforeItsTime ||= now < witness.closesAt(going.date);
    going.wasPutRight ||= this.isRight && !(make === 'android' && sounding);
    if (make === 'iphone' && sounding) going.misdatings += 1;
  }

  /** The app times a snooze afresh when it finds that the clock has changed. */
  private prolongSnooze() {
    if (this.snoozeEndsAt !== null && this.now < this.snoozeEndsAt + 50 * MINUTE) {
      this.snoozeEndsAt = Math.max(this.snoozeEndsAt, this.now + 9 * MINUTE);
    }
  }

  async setTime(skew: number, zone: string) {
    const { phone, now } = this;
    if (this.skew !== 0 && skew !== 0) this.witness.allowPlans();
    this.skew = skew;
    if (zone !== phone.system.zone) this.zoneChangedAt = now;
    phone.system.zone = zone;
    phone.setClock(now + skew);
    this.disturb();
    await this.look();
  }

  async restart(onAt: number, skew: number) {
    const { phone, witness } = this;
    if (this.skew !== 0 && skew !== 0 && skew !== this.skew) witness.allowPlans();
    // An iPhone drops a snooze that comes due while it is off.
    if (this.going) this.noteLoss();
    if (witness.make === 'iphone' && onAt >= (this.snoozeEndsAt ?? Infinity)) this.snoozeEndsAt = null;
    // Nor does it tell the app that a ring has ended, so the next may be taken for that one.
    const last = witness.rings.at(-1);
    if (last && !last.isStopped && witness.asleep && skew < this.skew) last.misdatings += 1;
    this.skew = skew;
    phone.switchOffUntil(onAt + skew);
    this.duty.noteRestart(onAt);
    this.disturb();
    await this.look({ wasOff: true });
  }

  private noteEditAhead(wishes: Wishes) {
    const { phone, witness } = this;
    const { date, kept } = phone.state.snapshot?.morning ?? { date: '' };
    if (kept) witness.editedAhead.set(date, 0);
    for (const each of DATES.filter((day) => day >= witness.next && day < date)) {
      const was = witness.closesAt(each);
      if (witness.closesAt(each, wishes) > was) witness.editedAhead.set(each, was);
    }
  }

  async noteEdit(wishes: Wishes) {
    const { witness } = this;
    if (!this.isRight) {
      this.noteEditAhead(wishes);
      witness.allowPlans(DATES.filter((each) => each >= witness.next && each <= this.latestDateShown));
    }
    witness.replan(wishes);
    if (!this.isRight) witness.allowPlans();
    await this.look();
  }
}
