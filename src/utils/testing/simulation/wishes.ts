import type { Context, DecisionSource, Wake } from '../../planning/types';
import { after, weekdayOf } from './dates';
import { contextsByDate } from './people';
import type { Wants } from './person';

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

export interface Choice {
  contextId: string;
  minutes: number | null;
  swappedWith?: string;
}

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
  ranges: Range[] = [];
  private readonly holidays = new Map<string, Wake | undefined>();
  private readonly decided = new Map<string, { prompt?: Choice; override?: Choice; skip?: true }>();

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
  }

  isDecided = (date: string) => Object.values(this.decided.get(date) ?? {}).some(Boolean);

  /** Which of two ranges wins is the rule editor's business, so these people keep theirs apart. */
  isInNoRange(first: string, last: string) {
    for (let date = first; date <= last; date = after(date, 1)) if (this.holidays.has(date)) return false;
    return this.ranges.every((range) => range.last < first || last < range.first);
  }

  answer(date: string, contextId: string) {
    this.decided.set(date, { prompt: { contextId, minutes: null } });
  }

  override(date: string, override: Choice) {
    this.decided.set(date, { prompt: this.decided.get(date)?.prompt, override });
  }

  skip(date: string) {
    this.decided.set(date, { ...this.decided.get(date), skip: true });
  }

  /** A swap is taken back on both its dates, unless the other is before `firstOpen`. */
  undo(date: string, sources: readonly DecisionSource[], firstOpen: string) {
    const decided = this.decided.get(date) ?? {};
    const other = sources.includes('override') ? decided.override?.swappedWith : undefined;
    const partner = other && other >= firstOpen ? this.decided.get(other) : undefined;
    if (partner?.override?.swappedWith === date) delete partner.override;
    for (const source of sources) delete decided[source];
  }

  /** For a date that comes twice. */
  forget = (date: string) => this.decided.delete(date);

  on(date: string): Wish {
    const { prompt, override, skip } = this.decided.get(date) ?? {};
    const wish = this.unskipped(date, override ?? prompt, override ? 'override' : prompt ? 'prompt' : 'auto');
    return skip ? { ...wish, minutes: null, source: 'skip', skippedMinutes: wish.minutes } : wish;
  }

  private unskipped(date: string, choice: Choice | undefined, source: Wish['source']): Wish {
    const range = this.ranges.find(({ first, last, enabled }) => enabled && first <= date && date <= last);
    const breakWake = range?.wake ?? this.holidays.get(date);
    const weekday = weekdayOf(date);
    const usualAt = (context: Context) => context.weekdayWake[weekday] ?? context.defaultWake;
    const context = this.contexts.get(choice?.contextId ?? range?.contextId ?? this.calendar.get(date) ?? '');
    if (context) {
      const wake = usualAt(context) === 'off' ? 'off' : (breakWake ?? usualAt(context));
      return { minutes: choice?.minutes ?? minutesOf(wake), contextId: context.id, source };
    }
    if (breakWake !== undefined) return { minutes: minutesOf(breakWake), contextId: null, source };
    const wakes = [...this.contexts.values()].flatMap((each) => minutesOf(usualAt(each)) ?? []);
    const ringsAnyway = this.wants.settings?.unanswered === 'earliest' && wakes.length > 0;
    return { minutes: ringsAnyway ? Math.min(...wakes) : null, contextId: null, source: null };
  }

  nameOf = ({ contextId }: Wish) => this.contexts.get(contextId ?? '')?.name ?? null;
}
