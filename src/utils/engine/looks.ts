import { addDays, daysBetween } from '../planning/days';
import { UNSEEN } from '../storage/history';
import type { Progress } from '../storage/schema';

const OPEN_DATES_KEPT = 8;
const OPEN_DATES_KEPT_AFTER_A_LEAP = 32;

/** Latest first. They stay longer after a leap, since one from before it may have been the right one. */
export function recentOpenDates(open: string, earlier: string[]) {
  const dates = [...new Set([open, ...earlier])].slice(0, OPEN_DATES_KEPT_AFTER_A_LEAP);
  const hasLeapt = dates.some(
    (date, index) => Math.abs(daysBetween(date, dates[index - 1] ?? date)) > OPEN_DATES_KEPT,
  );
  return hasLeapt ? dates : dates.slice(0, OPEN_DATES_KEPT);
}

/** The dates that were open just before this one, if the clock or an edit has gone back from them. */
export function datesLeft({ open, openDates: [, ...earlier] }: Progress) {
  const count = earlier.findIndex((date) => date <= open.date);
  return count === -1 ? earlier : earlier.slice(0, count);
}

/**
 * The times at which the clock was read. A wrong clock takes a morning by twice, and History believes
 * the conclusion that followed the later look at it.
 */
export class Looks {
  /** The dates that were open when the clock went back, until it returns there or is lived by. */
  left: string[];
  private last: number;
  private readonly times: number[];
  /** The clock has only come back to this date, so what was concluded before it stands. */
  private returnedTo = '';

  constructor(
    progress: Progress,
    private readonly closingOf: (date: string) => number,
  ) {
    // A morning that stayed open past its time was ringing, so this clock is being lived by.
    this.left = progress.seen.at < closingOf(progress.open.date) ? datesLeft(progress) : [];
    this.times = [(this.last = progress.seen.at)];
  }

  isBeforeLast = (at: number) => at < this.last;

  hasReturnedPast = (date: string) => date < this.returnedTo;

  add(at: number) {
    this.times.push((this.last = at));
    for (const date of this.left.filter((each) => this.closingOf(addDays(each, -1)) <= at).sort()) {
      this.times.push(this.closingOf(date) - 1);
      this.returnedTo = date;
      this.left = this.left.filter((each) => each !== date);
    }
  }

  /** The clock has gone back from one open date to another. */
  leave(date: string, returnedTo: string) {
    this.left = [date, ...this.left];
    this.returnedTo = returnedTo;
  }

  /** A ring short of the dates that were left shows that this clock is lived by. */
  ring(date: string) {
    this.left = this.left.filter((each) => each <= date);
  }

  /** A morning that ends after the clock has left it is not there to come back to. */
  finish(date: string) {
    this.left = this.left.map((each) => (each === date ? addDays(date, 1) : each));
  }

  /** The last look at a morning while it was still ahead, or else the first since. */
  before(date: string, closing: number) {
    if (this.hasReturnedPast(date)) return UNSEEN;
    const [first = 0] = this.times;
    return this.times.reduce(
      (best, at) => (at < closing && (at > best || best >= closing) ? at : best),
      first,
    );
  }
}
