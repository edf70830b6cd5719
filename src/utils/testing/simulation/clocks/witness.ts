// What the oracle knows: the true time, and what the phone's owner could see and hear.
import equal from 'fast-deep-equal';

import type { Make } from '../../../../../plugins/system-alarm/testing';
import { after, instant, local, NOON, weekdayOf } from '../dates';
import { type Row, silentRow } from '../history';
import type { Wishes } from '../wishes';

export const HOME = 'Europe/London';

/** An alarm, from its first sound to the end of its last snooze. */
export interface Ring {
  date: string;
  minutes: number;
  /** It began under the right clock. */
  isReal: boolean;
  /** The clock was changed, or the phone restarted, before it ended. */
  isDisturbed: boolean;
  snoozes: number;
  isStopped: boolean;
  /** The clock ran ahead at some time before it ended. */
  wasAhead: boolean;
  /** It began within two hours of a change of zone. */
  isOnArrival: boolean;
  /** Another alarm rang during its snooze, so it may count as answered or not. */
  isTakenOver?: boolean;
  /** How often an iPhone's clock was changed while it sounded. Each time, the app may take it for another date's. */
  misdatings: number;
}

/** A morning whose true time has come, as it was wanted then. */
export interface Passed {
  row: Row;
  dueAt: number | null;
  /** The phone was on, and its clock was right. */
  isReal: boolean;
  isSettled: boolean;
}

export const isUndated = ({ misdatings }: Ring) => misdatings > 0;

export class Witness {
  readonly faults: string[] = [];
  readonly excuses: string[] = [];
  readonly rings: Ring[] = [];
  readonly passed = new Map<string, Passed>();
  readonly otherPlans = new Map<string, Row[]>();
  readonly misdated: Ring[] = [];
  readonly first: string;
  /** The first morning whose true time has not come. */
  next: string;
  /** Why an iPhone cannot be held to anything until the app next runs. */
  asleep: string | null = null;
  readonly rungAsleep = new Map<string, string>();
  /** Mornings whose time came while another alarm was sounding, which then stands for them. */
  readonly drownedOut = new Set<string>();
  readonly sleptThrough = new Set<string>();
  /** The clock or zone has made a morning from before set-up a coming one. */
  hasGoneBeforeSetUp = false;
  /** The date whose morning was the last before set-up, if a zone to the west has brought it back. */
  broughtBack = '';
  /** The latest date of which a missed alarm has been told. */
  toldThrough = '';

  constructor(
    readonly make: Make,
    public wishes: Wishes,
    now: number,
  ) {
    const today = local(now, HOME).date;
    this.first = this.next = this.closesAt(today) > now ? today : after(today, 1);
  }

  closesAt(date: string, wishes = this.wishes) {
    const { minutes, skippedMinutes } = wishes.on(date);
    const wakes = [...wishes.contexts.values()]
      .map((context) => context.weekdayWake[weekdayOf(date)] ?? context.defaultWake)
      .filter((wake) => wake !== 'off');
    return instant(date, minutes ?? skippedMinutes ?? (wakes.length > 0 ? Math.max(...wakes) : NOON), HOME);
  }

  ringsOn = (date: string) => this.rings.filter((ring) => ring.date === date);

  fault(what: string, date: string) {
    if (!this.asleep) return void this.faults.push(`${what}: ${date}`);
    this.sleptThrough.add(date);
    this.excuses.push(this.asleep);
  }

  /** A morning that has yet to be rung late or told of goes by its owner's last word. */
  replan(wishes: Wishes) {
    this.wishes = wishes;
    for (const [date, morning] of this.passed) {
      if (!morning.isSettled) morning.dueAt = wishes.on(date).minutes === null ? null : this.closesAt(date);
    }
  }

  /** The app cannot tell on which side of their true time these mornings got the present plan. */
  allowPlans(dates = [...this.passed.keys()]) {
    for (const date of dates) {
      const row = silentRow(date, this.wishes.on(date), this.wishes, HOME);
      this.otherPlans.set(date, [...(this.otherPlans.get(date) ?? []), row]);
    }
  }

  /** It had no alarm, or another, when its true time came, and nothing has rung for it. */
  wasMovedPast(date: string) {
    const morning = this.passed.get(date);
    const wasMoved = morning && this.otherPlans.get(date)?.some((row) => !equal(row, morning.row));
    return wasMoved && this.ringsOn(date).length === 0;
  }

  /** Notes each morning whose true time has now come. */
  pass(now: number, isReal: boolean) {
    for (; this.closesAt(this.next) <= now; this.next = after(this.next, 1)) {
      const wish = this.wishes.on(this.next);
      const dueAt = wish.minutes === null ? null : this.closesAt(this.next);
      const row = silentRow(this.next, wish, this.wishes, HOME);
      this.passed.set(this.next, { row, dueAt, isReal, isSettled: dueAt === null });
    }
  }
}
