import { FakeIphone } from '../../../../plugins/system-alarm/testing';
import type { Command } from '../../engine/commands';
import type { Snapshot } from '../../engine/snapshot';
import type { Phone } from '../phone';
import { instant, local } from './dates';
import { Dice } from './dice';
import { ExpectedHistory } from './history';
import type { Profile } from './profile';
import { add, type Result } from './result';
import type { Wishes } from './wishes';

/** More than the longest pass has, so that the app dies after each of its steps in turn. */
const STEPS_IN_A_PASS = 24;

/** One person with one phone. The background task never runs, and the app is closed unless they are using it. */
export class Life {
  readonly result: Result = { faults: [], present: {}, absent: {}, events: {} };
  readonly history = new ExpectedHistory();
  dice = new Dice(0);
  /** They do not open the app, whatever it says, though they still answer rings on the lock screen. */
  isAbsent = false;
  /** The date that Home last showed, if it said Armed. No earlier warning about that date counts. */
  reassured = { date: '', at: 0 };

  constructor(
    readonly person: Profile,
    readonly phone: Phone,
    readonly wishes: Wishes,
    readonly storage: { isUnreadable: boolean },
  ) {}

  get system() {
    return this.phone.system;
  }

  get today() {
    return local(this.system.now, this.system.zone).date;
  }

  get canSave() {
    return !this.storage.isUnreadable && !this.phone.disk.isFull;
  }

  at = (date: string, minutes: number) => instant(date, minutes, this.system.zone);
  count = (event: string) => add(this.result.events, event);
  fault = (what: string) => void this.result.faults.push(`${this.today}: ${what}`);

  /** A time that has passed is no wait. */
  async waitUntil(at: number) {
    const { system } = this;
    await this.phone.waitUntil(Math.max(at, system.now));
    const held = system instanceof FakeIphone ? system.kit.alarms : system.pending;
    if (held.length > 1) this.fault('two system alarms');
  }

  private mayDie() {
    if (this.dice.chance(0.25)) this.phone.stepsLeft = this.dice.between(0, STEPS_IN_A_PASS);
  }

  /** Says whether it was saved. Someone whose tap crashed the app opens it and taps again. */
  async submit(command: Command): Promise<boolean> {
    this.mayDie();
    let result = await this.phone.submit(command);
    const hasDied = !this.phone.isRunning;
    if (hasDied) {
      this.count('deaths of the app');
      result = await this.phone.submit(command);
    }
    const wasDone =
      hasDied && result?.ok === false && Boolean(result.errors.swap?.includes('already swapped'));
    const isSaved = Boolean(result?.ok) || wasDone;
    if (isSaved !== this.canSave)
      this.fault(`${JSON.stringify(command)} gave ${isSaved || JSON.stringify(result)}`);
    return isSaved;
  }

  /** Opens the app, does something if Home appears, and closes it. */
  async useApp(act?: (home: Snapshot) => unknown, { mayDie = true } = {}) {
    if (mayDie) this.mayDie();
    const home = await this.phone.open();
    if (!this.phone.isRunning) return this.count('deaths of the app');
    this.phone.stepsLeft = Infinity;
    if (home) await act?.(home);
    else if (!this.storage.isUnreadable) this.fault('the app did not open');
    this.closeApp();
  }

  closeApp() {
    const shown = this.phone.isRunning ? this.phone.state.snapshot?.morning : null;
    if (shown) this.reassured = { date: shown.status === 'armed' ? shown.date : '', at: this.system.now };
    this.phone.kill();
  }
}
