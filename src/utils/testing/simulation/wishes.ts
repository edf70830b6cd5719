import moment from 'moment-timezone';

import type { Context } from '../../planning/types';
import { contextsByDate, type Person } from './people';

export type Wish = { name: string; minutes: number } | 'off' | 'undecided';

/** What a person wants on each morning: their calendar, and what they have told the app since. */
export class Wishes {
  readonly contexts: Map<string, Context>;
  private readonly calendar: Map<string, string>;
  private readonly decided = new Map<string, { contextId: string; minutes: number | null } | 'off'>();

  constructor(person: Person, first: string, last: string) {
    this.contexts = new Map(person.contexts.map((context) => [context.id, context]));
    this.calendar = contextsByDate(person.calendar, first, last);
  }

  decide(date: string, contextId: string | null, minutes: number | null) {
    this.decided.set(date, contextId === null ? 'off' : { contextId, minutes });
  }

  on(date: string): Wish {
    const decided = this.decided.get(date);
    if (decided === 'off') return 'off';
    const context = this.contexts.get(decided?.contextId ?? this.calendar.get(date) ?? '');
    if (!context) return 'undecided';
    const minutes =
      decided?.minutes ?? context.weekdayWake[moment.utc(date).isoWeekday()] ?? context.defaultWake;
    return minutes === 'off' ? 'off' : { name: context.name, minutes };
  }
}
