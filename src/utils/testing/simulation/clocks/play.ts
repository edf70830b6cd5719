// Plays a story on a test phone, in front of the oracle.
import { DAY, HOUR, MINUTE } from '../../../planning/units';
import type { Phone } from '../../phone';
import { setUpPhone } from '../../setUpPhone';
import { after, instant } from '../dates';
import { readHistory } from '../history';
import { judgeHistory } from './judgeHistory';
import { Oracle } from './oracle';
import { CONTEXTS, type Edit, editOf, HOME, RULES, wakeTime, wishesAfter } from './plan';
import type { Step, Story } from './stories';

const OLD_DATE = Date.UTC(2020, 0, 1);
/** Once the clock is right, no ring goes unanswered for longer. */
const ANSWERED_WITHIN = 5 * MINUTE;
const DAYS_LIVED_AFTER = { least: 5, most: 30 };

class Player {
  readonly oracle: Oracle;
  private readonly edits: Edit[] = [];
  /** The true time at which waiting ends, so that a clock that is wrong once is put right in time. */
  private deadline = Infinity;
  private soundingSince: number | null = null;

  constructor(
    private readonly phone: Phone,
    private readonly story: Story,
  ) {
    this.oracle = new Oracle(phone, story);
    phone.store.realTime = () => this.now;
  }

  private get now() {
    return this.oracle.now;
  }

  private get nextWakeTime() {
    const { oracle } = this;
    const today = oracle.wakeTime(oracle.today) ?? -Infinity;
    return today > this.now ? today : (oracle.wakeTime(oracle.firstAlarmFrom(after(oracle.today, 1))) ?? NaN);
  }

  /** Lets the phone run until this true time, which is no later than its next event, and shows it to the oracle. */
  private async look(at = this.now) {
    const { phone, oracle } = this;
    // An open app can set an alarm for this very moment, which then goes off.
    do await phone.waitUntil(at + oracle.skew);
    while (phone.system.nextEventAt() <= phone.system.now);
    if (phone.isRunning) oracle.noteOpen();
    oracle.look();
    this.soundingSince = phone.system.sounding ? (this.soundingSince ?? this.now) : null;
  }

  private async press(button: 'stop' | 'snooze') {
    if (!this.phone.system.sounding) return;
    this.phone.press(button);
    this.oracle.notePress(button);
    await this.look();
  }

  private async waitUntil(time: number, atRing: 'halt' | 'stop' | 'ignore') {
    const { oracle, phone } = this;
    const until = Math.min(time, this.deadline);
    if (atRing === 'halt' && until - this.now > ANSWERED_WITHIN) await this.press('stop');
    while (this.now < until) {
      const answerAt = oracle.isPutRight ? (this.soundingSince ?? Infinity) + ANSWERED_WITHIN : Infinity;
      if (atRing === 'stop' || answerAt <= this.now) await this.press('stop');
      const wasSounding = this.soundingSince !== null;
      const moments = [until, this.nextWakeTime, oracle.snoozeEndsAt, answerAt].filter((at) => at > this.now);
      const next = Math.min(...moments, phone.system.nextEventAt() - oracle.skew);
      await this.look(Math.max(this.now, next));
      if (atRing === 'halt' && phone.system.sounding && !wasSounding) return;
    }
  }

  private async open() {
    await this.phone.wake();
    await this.look();
  }

  private setTime(skew: number, zone = HOME) {
    const { phone, now } = this;
    this.oracle.skew = skew;
    phone.system.zone = zone;
    phone.setClock(now + skew);
  }

  private restart({ minutes, clock }: Extract<Step, { type: 'restart' }>) {
    const { oracle } = this;
    const onAt = Math.min(this.now + minutes * MINUTE, this.deadline);
    oracle.skew = { kept: oracle.skew, right: 0, old: OLD_DATE - onAt }[clock];
    if (clock === 'right') this.phone.system.zone = HOME;
    this.phone.switchOffUntil(onAt + oracle.skew);
    oracle.noteRestart(clock === 'kept');
  }

  /**
   * Two kinds of edit are left out. One moves today's wake time across the present, which has rules of its own.
   * The other moves a morning that has already rung, before the promise holds: no phone can tell whether that
   * ring was the real one.
   */
  private isLeftOut(edit: Edit) {
    const { oracle, now } = this;
    const wishes = wishesAfter([...this.edits, edit]);
    const [was, is] = [oracle.wakeTime, (date: string) => wakeTime(wishes, date)];
    const [from, to] = [was(oracle.today), is(oracle.today)];
    const crossesNow = to !== null && to > now !== (from ?? -Infinity) > now;
    const mayBeUnreal = oracle.isPromised
      ? [oracle.liveRing?.date ?? []].flat()
      : [...oracle.rings.map(({ date }) => date), ...oracle.upEarlyAt.keys()];
    return (
      (crossesNow && !oracle.wasStopped(oracle.today)) ||
      mayBeUnreal.some((date) => is(date) !== was(date) && (is(date) ?? Infinity) > now)
    );
  }

  private async edit(step: Extract<Step, { type: 'edit' }>) {
    const { phone, oracle } = this;
    await this.open();
    const shown = phone.state.snapshot?.morning?.date ?? '';
    const [command, edit] = editOf(step, step.day === 'shown' ? shown : after(oracle.today, step.day));
    if (this.isLeftOut(edit) || !(await phone.submit(command))?.ok) return;
    this.edits.push(edit);
    oracle.wishes = wishesAfter(this.edits);
  }

  private async getUpEarly() {
    const { phone } = this;
    await this.open();
    const alarm = phone.state.snapshot?.alarm;
    if (alarm?.status !== 'armed' || alarm.at - phone.system.now > 3 * HOUR) return;
    await phone.engine.finishEarly(alarm.date);
    this.oracle.upEarlyAt.set(alarm.date, phone.system.now);
  }

  private async tryZone({ zone, minutes }: Extract<Step, { type: 'tryZone' }>) {
    const { skew } = this.oracle;
    this.setTime(skew, zone);
    await this.open();
    await this.waitUntil(this.now + minutes * MINUTE, 'stop');
    this.setTime(skew);
  }

  private act(step: Step) {
    const { oracle, now } = this;
    switch (step.type) {
      case 'wait':
        return this.waitUntil(now + step.minutes * MINUTE, 'halt');
      case 'waitForWakeTime':
        return this.waitUntil(this.nextWakeTime + step.minutes * MINUTE, 'halt');
      case 'sleep':
        return this.waitUntil(now + step.minutes * MINUTE, 'stop');
      case 'ignore':
        return this.waitUntil(now + 35 * MINUTE, 'ignore');
      case 'moveClock':
        return this.setTime(step.minutes * MINUTE);
      case 'setClockNearWakeTime': {
        const date = oracle.firstAlarmFrom(after(oracle.today, step.days));
        return this.setTime((oracle.wakeTime(date) ?? NaN) + step.minutes * MINUTE - now);
      }
      case 'chooseZone':
        return this.setTime(0, step.zone);
      case 'tryZone':
        return this.tryZone(step);
      case 'restart':
        return this.restart(step);
      case 'open':
        return this.open();
      case 'close':
        return this.phone.kill();
      case 'stop':
      case 'snooze':
        return this.press(step.type);
      case 'getUpEarly':
        return this.getUpEarly();
      case 'edit':
        return this.edit(step);
    }
  }

  /** Each step takes a minute, as it would a person. */
  private async take(steps: Step[]) {
    for (const step of steps) {
      await this.act(step);
      await this.look();
      await this.waitUntil(this.now + MINUTE, 'ignore');
    }
  }

  /** Lives on for some days, and past any morning that a clock running ahead has rung. */
  private async liveOn() {
    const { oracle, phone, story } = this;
    const { least, most } = DAYS_LIVED_AFTER;
    const rung = oracle.rings.map(({ date }) => date).filter((date) => date <= after(oracle.today, most));
    const lastDate = [after(oracle.today, least), ...rung].sort().at(-1) ?? '';
    for (let date = after(oracle.today, 1); date <= lastDate; date = after(date, 1)) {
      phone.kill();
      await this.waitUntil(instant(date, 13 * 60, HOME), 'stop');
      if (story.mode === 'limited' || !oracle.isPromised) await this.open();
    }
  }

  async play() {
    const { oracle, phone, story } = this;
    await this.open();
    phone.kill();
    await this.take([...story.before, story.mistake]);
    const wrongFor = story.mistake.type === 'chooseZone' ? 2 * HOUR : 3 * DAY;
    if (story.promise === 'once') this.deadline = this.now + wrongFor - 2 * MINUTE;
    await this.take(story.during);
    await this.act(story.putRight);
    this.deadline = Infinity;
    oracle.notePutRight();
    await this.look();
    await this.take(story.after);
    await this.liveOn();
    // Limited mode would hide the older rows.
    phone.store.subscribe();
    await this.open();
    oracle.judgePlans();
    oracle.faults.push(...judgeHistory(oracle.rings, after(oracle.today, 1), await readHistory(phone)));
  }
}

/** `sabotage` lets a test show that the oracle can find fault. */
export async function play(story: Story, sabotage?: (phone: Phone) => void) {
  const { make, mode, setUp } = story;
  const phone = await setUpPhone(setUp, {
    make,
    hasStore: mode !== 'unlocked',
    contexts: CONTEXTS,
    rules: RULES,
  });
  if (mode === 'subscribed') phone.store.subscribe();
  sabotage?.(phone);
  const player = new Player(phone, story);
  await player.play();
  phone.kill();
  phone.disk.erase();
  const { faults, morningsOwed } = player.oracle;
  return { faults, morningsOwed };
}
