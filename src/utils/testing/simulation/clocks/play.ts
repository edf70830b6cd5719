// Plays a story on a test phone, in front of the witness.
import { FakeIphone } from '../../../../../plugins/system-alarm/testing';
import type { Phone } from '../../phone';
import { setUpPhone } from '../../setUpPhone';
import { after, DAY, HOUR, instant, local, MINUTE } from '../dates';
import { readHistory } from '../history';
import type { Wishes } from '../wishes';
import { EXCUSES } from './excuses';
import { judgeMissed, judgeRing, judgeSilences, judgeSilentSnooze } from './judgeAlarms';
import { judgeHistory } from './judgeHistory';
import { CONTEXTS, DATES, type Edit, editOf, RULES, wishesAfter } from './plan';
import type { Step, Story } from './stories';
import { HOME, type Ring, Witness } from './witness';

class Player {
  readonly witness: Witness;
  private skew = 0;
  private readonly edits: Edit[] = [];
  /** The ring that sounds or is snoozed, and the true time by which its snooze must end. */
  private going: Ring | null = null;
  private snoozeEndsAt: number | null = null;
  private noticesSeen = 0;
  private zoneChosenAt = 0;
  private zoneChangedAt = 0;
  private latestDateShown = '';

  constructor(private readonly phone: Phone) {
    this.witness = new Witness(phone.system.make, wishesAfter([]), this.now);
  }

  private get now() {
    return this.phone.system.now - this.skew;
  }

  private get isRight() {
    return this.skew === 0 && this.phone.system.zone === HOME;
  }

  private noteRun() {
    if (this.witness.asleep) this.prolongSnooze();
    this.witness.asleep = null;
    if (!this.isRight) this.noteLoss();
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
  private async look({ wasOff = false } = {}) {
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

  private async press(button: 'stop' | 'snooze') {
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

  private async waitUntil(until: number, atRing: 'halt' | 'stop' | 'ignore') {
    const { system } = this.phone;
    if (system.zone !== HOME && until - this.now > MINUTE && until - this.zoneChosenAt > HOUR)
      await this.setTime(0, HOME);
    while (this.now < until) {
      if (atRing === 'stop' || (until - this.now > 5 * MINUTE && atRing === 'halt')) await this.press('stop');
      const wasSounding = system.sounding !== null;
      const moments = [until, system.nextEventAt() - this.skew, this.witness.closesAt(this.witness.next)];
      if (this.snoozeEndsAt !== null && this.snoozeEndsAt > this.now) moments.push(this.snoozeEndsAt);
      await this.phone.waitUntil(Math.max(this.now, Math.min(...moments)) + this.skew);
      await this.look();
      if (atRing === 'halt' && system.sounding && !wasSounding) return;
    }
  }

  /** A changed clock may cost a snooze its count, but not its ring. */
  private disturb() {
    const { system } = this.phone;
    this.witness.changedAt = this.now;
    const goesOn = system.make === 'android' && system.sounding;
    if (this.going && this.isRight && !goesOn) this.going.wasPutRight = true;
    if (this.going) this.going.isDisturbed = true;
    if (this.going && this.skew > 0) this.going.wasAhead = true;
    if (this.going && system.now < this.witness.closesAt(this.going.date)) this.going.wasBeforeItsTime = true;
    if (this.going && system.make === 'iphone' && system.sounding) this.going.misdatings += 1;
    this.prolongSnooze();
  }

  /** The app times a snooze afresh when it finds that the clock has changed. */
  private prolongSnooze() {
    if (this.snoozeEndsAt !== null && this.now < this.snoozeEndsAt + 50 * MINUTE) {
      this.snoozeEndsAt = Math.max(this.snoozeEndsAt, this.now + 9 * MINUTE);
    }
  }

  private async setTime(skew: number, zone: string) {
    const { phone } = this;
    if (skew === this.skew && zone === phone.system.zone) return;
    // One thing is wrong at a time: the zone or the clock.
    if ((skew !== 0 && phone.system.zone !== HOME) || (this.skew !== 0 && zone !== HOME))
      await this.setTime(0, HOME);
    await this.waitUntil(this.now + MINUTE, 'ignore');
    const { now } = this;
    if (this.skew !== 0 && skew !== 0) this.witness.allowPlans();
    this.skew = skew;
    if (zone !== phone.system.zone) this.zoneChangedAt = now;
    phone.system.zone = zone;
    phone.setClock(now + skew);
    this.disturb();
    await this.look();
  }

  private async restart({ minutes, clock }: Extract<Step, { type: 'restart' }>) {
    if (this.phone.system.zone !== HOME) await this.setTime(0, HOME);
    await this.waitUntil(this.now + MINUTE, 'ignore');
    const onAt = this.now + minutes * MINUTE;
    if (this.skew !== 0 && clock === 'old') this.witness.allowPlans();
    const { skew } = this;
    this.skew = { kept: this.skew, right: 0, old: Date.UTC(2020, 0, 1) - onAt }[clock];
    // An iPhone drops a snooze that comes due while it is off.
    if (this.going) this.noteLoss();
    if (this.phone.system.make === 'iphone' && onAt >= (this.snoozeEndsAt ?? Infinity))
      this.snoozeEndsAt = null;
    // Nor does it tell the app that a ring has ended, so the next may be taken for that one.
    const last = this.witness.rings.at(-1);
    if (last && !last.isStopped && this.witness.asleep && this.skew < skew) last.misdatings += 1;
    this.phone.switchOffUntil(onAt + this.skew);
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

  private async edit(step: Extract<Step, { type: 'edit' }>) {
    const { day } = step;
    const { phone, witness } = this;
    // The module hears of an edit to a ringing morning only when the app next runs after the ring.
    if (this.going && !this.going.isReal) return;
    await this.open();
    const date = day === 'shown' ? (phone.state.snapshot?.morning?.date ?? '') : after(witness.next, day);
    const [command, edit] = editOf(step, date);
    const wishes = wishesAfter([...this.edits, edit]);
    // An edit that carries today's wake time across the true present has rules of its own, and its own tests.
    const today = local(this.now, HOME).date;
    const hasRung = witness.ringsOn(today).some(({ isReal, isStopped }) => isReal && isStopped);
    if (!hasRung && witness.closesAt(today, wishes) > this.now !== (witness.next === today)) return;
    if (!(await phone.submit(command))?.ok) return;
    this.edits.push(edit);
    if (!this.isRight) this.noteEditAhead(wishes);
    if (!this.isRight)
      witness.allowPlans(DATES.filter((each) => each >= witness.next && each <= this.latestDateShown));
    witness.replan(wishes);
    if (!this.isRight) witness.allowPlans();
    await this.look();
  }

  private async open() {
    await this.phone.open();
    await this.look();
  }

  private async close() {
    await this.waitUntil(this.now + 2 * MINUTE, 'ignore');
    this.phone.kill();
  }

  async take(step: Step) {
    const { phone, witness, now } = this;
    const { zone } = phone.system;
    switch (step.type) {
      case 'wait':
        return this.waitUntil(now + step.minutes * MINUTE, 'halt');
      case 'waitForWakeTime':
        return this.waitUntil(witness.closesAt(witness.next) + step.minutes * MINUTE, 'halt');
      case 'sleep':
        return this.waitUntil(now + step.minutes * MINUTE, 'stop');
      case 'ignore':
        return this.waitUntil(now + 35 * MINUTE, 'ignore');
      case 'moveClock':
        return this.setTime(step.minutes * MINUTE, HOME);
      case 'setClockNearWakeTime':
        return this.setTime(
          witness.closesAt(after(local(now, HOME).date, step.days)) + step.minutes * MINUTE - now,
          HOME,
        );
      case 'chooseZone':
        if (zone === HOME) this.zoneChosenAt = now;
        return this.setTime(0, step.zone);
      case 'putRight':
        return this.setTime(0, HOME);
      case 'restart':
        return this.restart(step);
      case 'open':
        return this.open();
      case 'close':
        return this.close();
      case 'stop':
      case 'snooze':
        return this.press(step.type);
      case 'edit':
        return this.edit(step);
    }
  }

  /** Lives on under the right clock, and then reads History and the coming weeks. */
  async finish() {
    const { phone, witness } = this;
    await this.setTime(0, HOME);
    await this.close();
    await this.waitUntil(instant(local(this.now + 5 * DAY, HOME).date, 13 * 60, HOME), 'stop');
    await this.open();
    judgeHistory(witness, await readHistory(phone));
    const { morning, plans = [] } = phone.state.snapshot ?? {};
    if (morning?.date !== witness.next) witness.faults.push(`Home shows another morning: ${morning?.date}`);
    plans.slice(0, 21).forEach(({ wakeMinutes }, days) => {
      const date = after(witness.next, days);
      if (wakeMinutes !== witness.wishes.on(date).minutes) witness.faults.push(`lost plan: ${date}`);
    });
  }
}

/** `sabotage` lets a test show that the witness can fail. */
export async function play({ make, setUp, steps }: Story, sabotage?: (phone: Phone) => void) {
  const phone = await setUpPhone(setUp, { make, contexts: CONTEXTS, rules: RULES });
  phone.kill();
  sabotage?.(phone);
  const player = new Player(phone);
  for (const step of steps) await player.take(step);
  await player.finish();
  phone.kill();
  phone.disk.erase();
  const { faults, excuses, passed } = player.witness;
  return { faults, excuses, mornings: passed.size };
}
