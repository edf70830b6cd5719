import equal from 'fast-deep-equal';

import type { Context, DayKind, DecisionSource, Wake } from '../../planning/types';
import { after, weekdayOf } from './dates';
import { contextsByDate, type Wants } from './profile';
import { wantedAt } from './wantedAt';

export interface Wish {
  /** Null for no alarm. */
  minutes: number | null;
  /** Null where they have not said. */
  contextId: string | null;
  /** Null for a question that nobody has answered. */
  source: 'auto' | DecisionSource | null;
  /** What a skipped morning would have wanted. */
  skippedMinutes?: number | null;
}

interface Choice {
  contextId: string | null;
  minutes: number | null;
}

/** What a person has said about one morning, and what they had said one step before. */
interface Said extends Choice {
  source: 'override' | 'prompt';
  isOff: boolean;
  swappedWith?: string;
  before?: Said;
}

const NOTHING_SAID: Said = { contextId: null, minutes: null, source: 'override', isOff: false };

const isAnsweredNoAlarm = ({ isOff, source, contextId, minutes }: Said) =>
  isOff && source === 'prompt' && (contextId ?? minutes) === null;

/** A stay elsewhere or a break, added along the way. */
export interface Range {
  id: string;
  first: string;
  last: string;
  contextId?: string;
  wake?: Wake;
  enabled: boolean;
}

const minutesOf = (wake: Wake) => (wake === 'off' ? null : wake);

/** The oracle: what a person wants on each morning, from their calendar and what they have told the app since. */
export class Wishes {
  readonly contexts: Map<string, Context>;
  /** The context of each date, before any range or decision. */
  readonly calendar: Map<string, string>;
  readonly kinds = new Map<string, DayKind[]>();
  /** The alarms that they went to sleep with, on mornings that a calendar changed in the night. */
  readonly sleptOn = new Map<string, Wish>();
  ranges: Range[] = [];
  private readonly holidays = new Map<string, Wake | undefined>();
  private readonly decided = new Map<string, Said>();

  constructor(
    private readonly wants: Wants,
    first: string,
    last: string,
  ) {
    this.contexts = new Map(wants.contexts.map((context) => [context.id, context]));
    this.calendar = contextsByDate(wants.calendar, first, last);
    for (const [mornings, wake] of wants.holidays ?? []) {
      for (const date of contextsByDate([['', mornings]], first, last).keys()) this.holidays.set(date, wake);
    }
    for (const [kind, mornings] of wants.kinds ?? []) {
      const dates = contextsByDate(
        mornings.map((each) => ['', each]),
        first,
        last,
      ).keys();
      for (const date of dates) this.kinds.set(date, [...(this.kinds.get(date) ?? []), kind]);
    }
  }

  isDecided = (date: string) => !['auto', null].includes(this.on(date).source);

  /** Which of two ranges wins is the rule editor's business, so these people keep theirs apart. */
  isInNoRange(first: string, last: string) {
    for (let date = first; date <= last; date = after(date, 1)) if (this.holidays.has(date)) return false;
    return this.ranges.every((range) => range.last < first || last < range.first);
  }

  private saidOf = (date: string) => this.decided.get(date) ?? NOTHING_SAID;

  private say(date: string, more: Partial<Said>) {
    const old = this.saidOf(date);
    const fresh = { ...old, ...more };
    if (equal(fresh, old)) return;
    const swappedWith = more.swappedWith ?? (fresh.contextId === old.contextId ? old.swappedWith : undefined);
    const asks = !isAnsweredNoAlarm(old) && this.unskipped(date, old, old.source).source === null;
    const source = asks ? 'prompt' : 'override';
    this.decided.set(date, { ...fresh, swappedWith, source, before: { ...old, before: undefined } });
  }

  answer = (date: string, contextId: string) => this.override(date, { contextId, minutes: null });

  override = (date: string, choice: Choice) => this.say(date, { ...choice, isOff: false });

  wakeAt = (date: string, minutes: number) => this.say(date, { minutes, isOff: false });

  skip = (date: string) => this.say(date, { isOff: true });

  putBack = (date: string) => this.say(date, { contextId: null, minutes: null, isOff: false });

  /** For two mornings of which nothing has been said. */
  swap(first: string, second: string) {
    const [here, there] = [this.on(first).contextId, this.on(second).contextId];
    this.say(first, { contextId: there, swappedWith: second });
    this.say(second, { contextId: here, swappedWith: first });
  }

  /** A swap is taken back on both its dates, unless the other is before `firstOpen` or has moved since. */
  undo(date: string, firstOpen: string) {
    const { before, swappedWith } = this.saidOf(date);
    if (!before) return;
    this.decided.set(date, before);
    if (!swappedWith || before.swappedWith === swappedWith || swappedWith < firstOpen) return;
    const other = this.saidOf(swappedWith);
    if (other.swappedWith !== date) return;
    const unswapped = { contextId: null, swappedWith: undefined };
    const isLatest = other.before?.contextId !== other.contextId;
    this.decided.set(swappedWith, {
      ...other,
      ...unswapped,
      before: isLatest ? undefined : other.before && { ...other.before, ...unswapped },
    });
  }

  /** For a date that comes twice. */
  forget = (date: string) => this.decided.delete(date);

  on(date: string): Wish {
    const sleptOn = this.sleptOn.get(date);
    if (sleptOn) return sleptOn;
    const said = this.saidOf(date);
    const hasChoice = (said.contextId ?? said.minutes) !== null;
    const wish = this.unskipped(date, said, hasChoice ? said.source : 'auto');
    if (!said.isOff) return wish;
    return isAnsweredNoAlarm(said)
      ? { minutes: null, contextId: null, source: 'prompt' }
      : { ...wish, minutes: null, source: 'skip', skippedMinutes: wish.minutes };
  }

  private unskipped(date: string, choice: Choice, source: Wish['source']): Wish {
    const range = this.ranges.find(({ first, last, enabled }) => enabled && first <= date && date <= last);
    const breakWake = range?.wake ?? this.holidays.get(date);
    const weekday = weekdayOf(date);
    const usualAt = (context: Context) => context.weekdayWake[weekday] ?? context.defaultWake;
    const context = this.contexts.get(choice.contextId ?? range?.contextId ?? this.calendar.get(date) ?? '');
    if (context) {
      const wake = wantedAt(context, weekday, this.kinds.get(date) ?? [], breakWake);
      return { minutes: choice.minutes ?? minutesOf(wake), contextId: context.id, source };
    }
    if (breakWake !== undefined) return { minutes: minutesOf(breakWake), contextId: null, source };
    const wakes = [...this.contexts.values()].flatMap((each) => minutesOf(usualAt(each)) ?? []);
    const ringsAnyway = this.wants.settings?.unanswered === 'earliest' && wakes.length > 0;
    return { minutes: ringsAnyway ? Math.min(...wakes) : null, contextId: null, source: null };
  }

  nameOf = ({ contextId }: Wish) => this.contexts.get(contextId ?? '')?.name ?? null;
}
