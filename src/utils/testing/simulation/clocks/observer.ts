// Follows what a test phone does under a clock that may be wrong, and tells the witness.
import { FakeIphone } from '../../../../../plugins/system-alarm/testing';
import { HOUR, MINUTE } from '../../../planning/units';
import type { Phone } from '../../phone';
import { after, local } from '../dates';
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
  private readonly skewsSoFar = new Set([0]);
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

  /** Its date may be another than the ring was heard on, and one that is overdue is set as an ordinary alarm. */
  private isSnoozeOnIphone(minutes: number) {
    const { going, phone } = this;
    if (!(phone.system instanceof FakeIphone)) return false;
    return phone.system.kit.alarms[0]?.isSnooze || (going?.minutes === minutes && going.misdatings > 0);
  }

  private hear() {
    const { witness } = this;
    const { system } = this.phone;
    for (const { at, entry } of system.rings.splice(0)) {
      const isUndated = system instanceof FakeIphone && system.kit.alarms[0]?.timing.form !== 'fixed';
      const date = isUndated ? local(at, system.zone).date : entry.date;
      const wasSnoozed = this.snoozeEndsAt !== null;
      const isSnooze = wasSnoozed && this.isSnoozeOnIphone(entry.minutes);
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

  /** A snooze ends nine true minutes after it was pressed, or when a closed iPhone's app next runs within the hour. */
  private checkSnooze(toldOf?: string) {
    const { going, now, phone, snoozeEndsAt, witness } = this;
    if (!going || snoozeEndsAt === null || now < snoozeEndsAt) return;
    const late = now - snoozeEndsAt;
    if (going.isAdrift) {
      if (!this.isRight) return;
      if (going.isReal && late < 50 * MINUTE) judgeSilentSnooze(witness, going, now, toldOf);
    } else if (witness.make === 'iphone' && !phone.isRunning && going.isDisturbed) {
      this.noteLoss();
      if (late <= HOUR) return;
    } else if (late <= HOUR) witness.faults.push(`lost snooze: ${going.date}`);
    this.going = this.snoozeEndsAt = null;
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
    const toldOf = system.onScreen.get('missed')?.date;
    this.checkSnooze(toldOf);
    if (!this.isRight) return this.noteTold();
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
  private disturb(isMeasurable: boolean) {
    const { going, witness } = this;
    const { make, sounding } = this.phone.system;
    witness.changedAt = this.now;
    if (!this.isRight) this.duty.noteWrongClock();
    if (!going) return;
    going.isAdrift ||= !isMeasurable;
    this.prolongSnooze();
    going.isDisturbed = true;
    going.wasAhead ||= this.skew > 0;
    going.wasPutRight ||= this.isRight && !(make === 'android' && sounding);
    if (make === 'iphone' && sounding) going.misdatings += 1;
  }

  /** With nothing to measure by, the app times a snooze afresh when it finds that the clock has changed. */
  private prolongSnooze() {
    if (this.going?.isAdrift && this.snoozeEndsAt !== null && this.now < this.snoozeEndsAt + 50 * MINUTE) {
      this.snoozeEndsAt = Math.max(this.snoozeEndsAt, this.now + 9 * MINUTE);
    }
  }

  async setTime(skew: number, zone: string) {
    const { going, phone, now, witness } = this;
    // Going back to a wrong clock that was lived by looks like putting it right.
    const mustGoOn = going?.isReal && phone.system.sounding && !this.skewsSoFar.has(skew);
    this.skewsSoFar.add(skew);
    if (this.skew !== 0 && skew !== 0) witness.allowPlans();
    this.skew = skew;
    if (zone !== phone.system.zone) this.zoneChangedAt = now;
    phone.system.zone = zone;
    phone.setClock(now + skew);
    this.disturb(witness.make === 'android' || !this.duty.hasJustRestarted(now));
    await this.look();
    if (mustGoOn && !going.isAdrift && !phone.system.sounding)
      witness.faults.push(`ring cut short: ${going.date}`);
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
    // It also drops a one-off alarm that a wrong clock brings due meanwhile.
    const wasHeld = phone.system.pending.length > 0;
    phone.switchOffUntil(onAt + skew);
    if (wasHeld && phone.system.pending.length === 0 && (skew !== 0 || this.skew !== 0)) this.noteLoss();
    this.skew = skew;
    this.duty.noteRestart(onAt);
    this.disturb(false);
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
