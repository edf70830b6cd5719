import { DAY, HOUR } from '../../../planning/units';

/** Whether an iPhone's app, when it last ran, could arrange to warn of the alarms that it cannot set. */
export class WarningDuty {
  isOwed = true;
  /** The tags of the notifications on screen. */
  showing: string[] = [];
  private skewAtLastRun = 0;
  private lastRunAt = 0;
  private restartedAt = -Infinity;
  /** The true time at which the app saw the clock jump, if it is still that clock. */
  private sawJumpAt = -Infinity;

  noteRun(now: number, skew: number, isAtHome: boolean) {
    const sawJump = this.skewAtLastRun === 0 && !this.hasJustRestarted(this.lastRunAt);
    if (skew !== this.skewAtLastRun) this.sawJumpAt = sawJump ? now : -Infinity;
    this.isOwed = isAtHome && (skew === 0 || now - this.sawJumpAt < (Math.abs(skew) < HOUR ? 1 : 7) * DAY);
    [this.skewAtLastRun, this.lastRunAt] = [skew, now];
  }

  /** A jump soon after one can pass for another. */
  hasJustRestarted = (now: number) => now - this.restartedAt <= 2 * DAY;

  noteRestart(now: number) {
    this.restartedAt = now;
  }

  /** One that the app has not seen can leap over a dated warning. */
  noteWrongClock() {
    if (this.skewAtLastRun === 0) this.isOwed = false;
  }

  warnsOf = (date: string) =>
    ['clock', 'evening-any', `evening-${date}`].some((tag) => this.showing.includes(tag));
}
