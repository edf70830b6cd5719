// Plays a story on a test phone, in front of the witness.
import { DAY, HOUR, MINUTE } from '../../../planning/units';
import type { Phone } from '../../phone';
import { setUpPhone } from '../../setUpPhone';
import { after, instant, local } from '../dates';
import { readHistory } from '../history';
import { judgeHistory } from './judgeHistory';
import { Observer } from './observer';
import { CONTEXTS, type Edit, editOf, RULES, wishesAfter } from './plan';
import type { Step, Story } from './stories';
import { HOME } from './witness';

class Player {
  private readonly edits: Edit[] = [];
  private zoneChosenAt = 0;

  constructor(
    private readonly phone: Phone,
    private readonly observer = new Observer(phone),
  ) {}

  get witness() {
    return this.observer.witness;
  }

  private get now() {
    return this.observer.now;
  }

  private async waitUntil(until: number, atRing: 'halt' | 'stop' | 'ignore') {
    const { system } = this.phone;
    if (system.zone !== HOME && until - this.now > MINUTE && until - this.zoneChosenAt > HOUR)
      await this.setTime(0, HOME);
    while (this.now < until) {
      if (atRing === 'stop' || (until - this.now > 5 * MINUTE && atRing === 'halt'))
        await this.observer.press('stop');
      const wasSounding = system.sounding !== null;
      const { skew, snoozeEndsAt } = this.observer;
      const moments = [until, system.nextEventAt() - skew, this.witness.closesAt(this.witness.next)];
      if (snoozeEndsAt !== null && snoozeEndsAt > this.now) moments.push(snoozeEndsAt);
      await this.phone.waitUntil(Math.max(this.now, Math.min(...moments)) + skew);
      await this.observer.look();
      if (atRing === 'halt' && system.sounding && !wasSounding) return;
    }
  }

  private async setTime(skew: number, zone: string) {
    const { phone } = this;
    if (skew === this.observer.skew && zone === phone.system.zone) return;
    // One thing is wrong at a time: the zone or the clock.
    if ((skew !== 0 && phone.system.zone !== HOME) || (this.observer.skew !== 0 && zone !== HOME))
      await this.setTime(0, HOME);
    await this.waitUntil(this.now + MINUTE, 'ignore');
    await this.observer.setTime(skew, zone);
  }

  private async restart({ minutes, clock }: Extract<Step, { type: 'restart' }>) {
    if (this.phone.system.zone !== HOME) await this.setTime(0, HOME);
    await this.waitUntil(this.now + MINUTE, 'ignore');
    const onAt = this.now + minutes * MINUTE;
    const skew = { kept: this.observer.skew, right: 0, old: Date.UTC(2020, 0, 1) - onAt }[clock];
    await this.observer.restart(onAt, skew);
  }

  private async edit(step: Extract<Step, { type: 'edit' }>) {
    const { day } = step;
    const { phone, witness } = this;
    // The module hears of an edit to a ringing morning only when the app next runs after the ring.
    if (this.observer.going && !this.observer.going.isReal) return;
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
    await this.observer.noteEdit(wishes);
  }

  private async open() {
    await this.phone.open();
    await this.observer.look();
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
        return this.observer.press(step.type);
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
