// What the oracle knows: the true time, and what the phone's owner could see and hear.
import equal from 'fast-deep-equal';

import type { Make } from '../../../../../plugins/system-alarm/testing';
import { after, instant, local, NOON, weekdayOf } from '../dates';
import { type Row, silentRow } from '../history';
import type { Wishes } from '../wishes';
import { EXCUSES } from './excuses';
import type { WarningDuty } from './warningDuty';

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
  /** A restart, before it ended, left the phone unable to say how much time had passed. */
  isAdrift?: boolean;
  /** The clock was put right before it ended, and it has not sounded since. */
  wasPutRight?: boolean;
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

export const wasCutOff = ({ wasPutRight, isStopped }: Ring) => wasPutRight && !isStopped;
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
  /** Why an iPhone can be held only to its warnings until the app next runs. */
  asleep: string | null = null;
  readonly passedAsleep = new Map<string, string>();
  /** Mornings whose time came while another alarm was sounding, which then stands for them. */
  readonly drownedOut = new Set<string>();
  readonly sleptThrough = new Set<string>();
  /** Mornings edited once a wrong clock had reached them. The edit is lost if the clock stays wrong this long. */
  readonly editedAhead = new Map<string, number>();
  /** When the clock was last changed. */
  changedAt = 0;
  /** The clock or zone has made a morning from before set-up a coming one. */
  hasGoneBeforeSetUp = false;
  /** The date whose morning was the last before set-up, if a zone to the west has brought it back. */
  broughtBack = '';
  /** The latest date of which a missed alarm has been told. */
  toldThrough = '';

  constructor(
    readonly make: Make,
    public wishes: Wishes,
    readonly setUpAt: number,
    private readonly duty: WarningDuty,
  ) {
    const today = local(setUpAt, HOME).date;
    this.first = this.next = this.closesAt(today) > setUpAt ? today : after(today, 1);
  }

  closesAt(date: string, wishes = this.wishes) {
    const { minutes, skippedMinutes } = wishes.on(date);
    const wakes = [...wishes.contexts.values()]
      .map((context) => context.weekdayWake[weekdayOf(date)] ?? context.defaultWake)
      .filter((wake) => wake !== 'off');
    return instant(date, minutes ?? skippedMinutes ?? (wakes.length > 0 ? Math.max(...wakes) : NOON), HOME);
  }

  ringsOn = (date: string) => this.rings.filter((ring) => ring.date === date);

  /** Its real alarm was stopped, and no wrong clock has rung it again for long enough to be given up on. */
  wasAnswered(date: string) {
    const rings = this.ringsOn(date);
    const real = rings.findIndex(({ isReal, isStopped, isDisturbed }) => isReal && isStopped && !isDisturbed);
    return real >= 0 && rings.slice(real).every((ring) => ring.isStopped || wasCutOff(ring));
  }

  private excuseFor(date: string) {
    if (this.asleep && this.duty.warnsOf(date)) return this.asleep;
    if (this.asleep && !this.duty.isOwed) return EXCUSES.unwarned;
    return this.changedAt >= (this.editedAhead.get(date) ?? Infinity) ? EXCUSES.editedAhead : null;
  }

  fault(what: string, date: string) {
    const excuse = this.excuseFor(date);
    if (!excuse) return void this.faults.push(`${what}: ${date}`);
    this.sleptThrough.add(date);
    this.excuses.push(excuse);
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

  wasMoved(date: string) {
    const morning = this.passed.get(date);
    return morning && this.otherPlans.get(date)?.some((row) => !equal(row, morning.row));
  }

  /** It had no alarm, or another, when its true time came, and nothing has rung for it. */
  wasMovedPast(date: string) {
    return this.wasMoved(date) && this.ringsOn(date).length === 0;
  }

  /** For the mornings that have passed, from this one on. */
  noteAsleep(from: string) {
    for (let date = from; this.asleep && date < this.next; date = after(date, 1))
      this.passedAsleep.set(date, this.asleep);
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
