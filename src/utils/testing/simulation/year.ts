import moment from 'moment-timezone';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import { MINUTE } from '../../../../plugins/system-alarm/logic/clock';
import type { Command } from '../../engine/commands';
import { decide } from '../examples';
import type { Phone, PhoneOptions } from '../phone';
import { setUpPhone } from '../setUpPhone';
import type { Person } from './people';
import { type Wish, Wishes } from './wishes';

const DAYS = 365;
/** More than the longest pass has, so that the app dies after each of its steps in turn. */
const STEPS_IN_A_PASS = 48;

const after = (date: string, days: number) => moment.utc(date).add(days, 'days').format('YYYY-MM-DD');

export type Tally = Record<string, number>;

/** One person's year. The background task never runs, and the app is closed unless they are using it. */
class Year {
  readonly faults: string[] = [];
  readonly tally: Tally = {};
  private readonly ringsByDate = new Map<string, boolean>();
  private leavesAppAloneFor = 0;
  private noticesRead = 0;
  /** A warning counts only if Home has not said Armed since. */
  private lastSeenArmed = { date: '', at: 0 };

  constructor(
    private readonly person: Person,
    private readonly phone: Phone,
    private readonly wishes: Wishes,
    private readonly random: () => number,
  ) {}

  private chance = (probability: number) => this.random() < probability;
  private below = (limit: number) => Math.floor(this.random() * limit);
  private count = (what: string) => void (this.tally[what] = (this.tally[what] ?? 0) + 1);

  /** moment-timezone's reading of a local time, which owes nothing to the app's. */
  private at(date: string, minutes: number): number {
    const wall = moment.utc(date).add(minutes, 'minutes').format('YYYY-MM-DD HH:mm');
    return moment.tz(wall, this.phone.system.zone).valueOf();
  }

  private async waitUntil(at: number) {
    const { system } = this.phone;
    await this.phone.waitUntil(Math.max(at, system.now));
    const alarms = system.pending.length + Number(system.make === 'iphone' && system.sounding !== null);
    if (alarms > 1) this.faults.push(`two system alarms at ${new Date(at).toISOString()}`);
  }

  private mayDie() {
    if (this.chance(0.25)) this.phone.stepsLeft = this.below(STEPS_IN_A_PASS);
  }

  /** Someone whose tap crashed the app opens it and taps again. */
  private async submit(command: Command) {
    this.mayDie();
    let result = await this.phone.submit(command);
    if (!this.phone.isRunning) {
      this.count('process deaths');
      result = await this.phone.submit(command);
    }
    if (!result?.ok) this.faults.push(`refused: ${JSON.stringify([command, result])}`);
  }

  private async changeSomething(date: string) {
    const contexts = [...this.wishes.contexts.values()];
    const context = contexts[this.below(contexts.length)];
    if (!context) return;
    const minutes = 300 + this.below(240);
    if (this.wishes.on(date) === 'undecided') {
      await this.submit(decide('prompt', date, context.id));
      this.wishes.decide(date, context.id, null);
    } else if (this.chance(0.1)) {
      await this.submit(decide('skip', date));
      this.wishes.decide(date, null, null);
    } else if (this.chance(0.25)) {
      const exact = this.chance(0.5) ? minutes : null;
      await this.submit(decide('override', date, context.id, exact));
      this.wishes.decide(date, context.id, exact);
    } else if (this.chance(0.1)) {
      await this.submit({ type: 'saveContext', context: { ...context, defaultWake: minutes } });
      this.wishes.contexts.set(context.id, { ...context, defaultWake: minutes });
    }
  }

  private async useApp(comingMorning?: string) {
    this.mayDie();
    const snapshot = await this.phone.open();
    if (!this.phone.isRunning) return this.count('process deaths');
    if (comingMorning && snapshot?.morning?.date !== comingMorning) {
      this.faults.push(`${comingMorning}: Home showed ${snapshot?.morning?.date}`);
    } else if (comingMorning) await this.changeSomething(comingMorning);
    const shown = this.phone.state.snapshot?.morning;
    if (shown?.status === 'armed') this.lastSeenArmed = { date: shown.date, at: this.phone.system.now };
    if (shown?.status === 'notArmed') this.count('refusals seen on Home');
    this.phone.kill();
  }

  private async travel(today: string) {
    const { zones } = this.person;
    const zone = zones[zones.indexOf(this.phone.system.zone) + (this.chance(0.5) ? 1 : -1)];
    if (!zone || !this.chance(0.15)) return;
    await this.waitUntil(this.at(today, 11 * 60));
    this.phone.travelTo(zone);
    this.count('zone changes');
    // An iPhone's fixed alarm follows travel only once the app has run.
    if (this.phone.system.make === 'iphone') await this.phone.open();
    this.phone.kill();
  }

  private async evening(today: string, tomorrow: string) {
    const { system } = this.phone;
    await this.waitUntil(this.at(today, this.person.bedtime + this.below(100)));
    system.refusing = this.chance(0.04);
    const asked = system.delivered.slice(this.noticesRead).some(({ sound }) => sound);
    if (--this.leavesAppAloneFor < 0 && this.chance(0.01)) this.leavesAppAloneFor = 25 + this.below(20);
    if (asked ? this.chance(0.8) : this.leavesAppAloneFor <= 0 && this.chance(0.3))
      await this.useApp(tomorrow);
    this.noticesRead = system.delivered.length;
  }

  private async answerRing(date: string) {
    const { phone } = this;
    const { system } = phone;
    while (this.chance(0.3)) {
      await this.waitUntil(system.now + this.below(3) * MINUTE);
      const ringsAgainAt = system.now + 9 * MINUTE;
      phone.press('snooze');
      // A snooze that the system refuses goes on ringing.
      if (system.sounding) continue;
      this.count('snoozes');
      await this.waitUntil(system.now + 4 * MINUTE);
      if (this.chance(0.4) && !system.refusing) await this.useApp();
      await this.waitUntil(ringsAgainAt);
      if (system.rings.at(-1)?.at !== ringsAgainAt) this.faults.push(`${date}: lost snooze`);
      system.rings.pop();
    }
    if (this.chance(0.2)) await this.useApp();
    if (!system.sounding) this.faults.push(`${date}: the ring was cut short`);
    if (this.chance(0.03)) return this.count('rings ignored');
    if (system.make === 'android' || this.chance(0.8)) return phone.press('stop');
    phone.silence();
    this.count('stops that armed nothing');
  }

  /** Sleeps until the morning is well over, and judges what rang. */
  private async night(date: string) {
    const { system } = this.phone;
    const wish = this.wishes.on(date);
    const dueAt = this.at(date, typeof wish === 'object' ? wish.minutes : 7 * 60);
    let bootAt = 0;
    if (this.chance(0.05) && system.now < dueAt - 30 * MINUTE) {
      await this.waitUntil(dueAt - 30 * MINUTE);
      bootAt = dueAt + (this.below(120) - 25) * MINUTE;
      // What an iPhone does with an alarm that came due while it was off is not known.
      if (system.make === 'iphone') bootAt = Math.min(bootAt, dueAt - MINUTE);
      this.phone.switchOffUntil(bootAt);
      this.count('restarts');
    }
    await this.waitUntil(dueAt);
    if (system.sounding) await this.answerRing(date);
    await this.waitUntil(this.at(date, 10 * 60 + 59));
    this.judge(date, wish, dueAt, bootAt);
  }

  private judge(date: string, wish: Wish, dueAt: number, bootAt: number) {
    const { rings, delivered } = this.phone.system;
    const [ring, ...others] = rings.splice(0);
    const written = moment.utc(date).format('ddd D MMM[?]');
    const since = this.lastSeenArmed.date === date ? this.lastSeenArmed.at : 0;
    const notices = delivered.filter(
      (notice) =>
        notice.at > since && (wish === 'undecided' ? notice.body.includes(written) : notice.date === date),
    );
    const warned = notices.some(({ at, title }) => at < dueAt && title !== 'Missed alarm');
    this.count('mornings');
    this.ringsByDate.set(date, ring !== undefined);
    if (others.length > 0) this.faults.push(`${date}: double alarm`);
    if (ring) {
      this.count('rang');
      const onTime = ring.at === Math.max(dueAt, bootAt) && ring.at <= dueAt + 60 * MINUTE;
      const right = typeof wish === 'object' && onTime && ring.entry.label === wish.name;
      if (!right) this.faults.push(`${date}: wrong alarm, ${JSON.stringify({ ring, wish })}`);
    } else if (wish === 'off') this.count('wanted no alarm');
    else if (warned) this.count(wish === 'undecided' ? 'asked, not answered' : 'no alarm, warned beforehand');
    else if (bootAt > dueAt + 60 * MINUTE && notices.length > 0) this.count('missed, told afterwards');
    else this.faults.push(`${date}: silent missing alarm`);
  }

  private async checkHistory(end: string) {
    const outcomes = new Map<string, string>();
    await this.waitUntil(this.at(end, 13 * 60));
    await this.phone.open();
    for (let before: string | undefined = after(end, 1); before;) {
      const page = await this.phone.engine.history(before);
      page.forEach(({ date, outcome }) => outcomes.set(date, outcome));
      before = page.at(-1)?.date;
    }
    for (const [date, rang] of this.ringsByDate) {
      const truthful = rang ? ['rang', 'missed', 'unknown'] : ['missed', 'notArmed', 'skipped', 'noAlarm'];
      if (!truthful.includes(outcomes.get(date) ?? ''))
        this.faults.push(`${date}: History says ${outcomes.get(date)}`);
    }
  }

  async live(start: string) {
    for (let day = 0; day < DAYS; day++) {
      const [today, tomorrow] = [after(start, day), after(start, day + 1)];
      await this.travel(today);
      await this.evening(today, tomorrow);
      await this.night(tomorrow);
    }
    await this.checkHistory(after(start, DAYS));
  }
}

/** Odd seeds live on an iPhone. The same seed always gives the same year. */
export async function simulateYear(person: Person, seed: number, tamper?: PhoneOptions['tamper']) {
  const generator = mersenne(seed);
  const start = after('2027-01-16', (seed * 37) % 180);
  const make = seed % 2 === 1 ? 'iphone' : 'android';
  const phone = await setUpPhone(`${start} 10:30`, { ...person, zone: person.zones[0], make, tamper });
  phone.kill();
  const year = new Year(person, phone, new Wishes(person, start, after(start, DAYS)), () =>
    uniformFloat64(generator),
  );
  await year.live(start);
  phone.kill();
  phone.disk.erase();
  return { faults: year.faults, tally: year.tally };
}
