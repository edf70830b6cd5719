import moment from 'moment-timezone';

import type { FakeSystem } from '../../../../plugins/system-alarm/testing';
import {
  CalendarError,
  type CalendarEvent,
  type CalendarPorts,
  type CalendarProvider,
  type OfferedCalendar,
} from '../../calendars/ports';
import type { Link, Rule } from '../../planning/types';
import { DAY } from '../../planning/units';
import type { CalendarProblem } from '../../storage/schema';
import { FakeDatedNotices } from './FakeDatedNotices';
import { FakeUnreadNotice } from './FakeUnreadNotice';
import type { Step } from './step';

let count = 0;

/** Its times are local to the zone, as "2027-01-15 18:00". */
export const timed = (title: string, start: string, end: string, zone = 'Europe/London'): CalendarEvent => ({
  ...{ id: `event-${count++}`, title, allDay: false },
  ...{ start: moment.tz(start, zone).valueOf(), end: moment.tz(end, zone).valueOf() },
});

export const allDay = (title: string, first: string, last = first): CalendarEvent => ({
  ...{ id: `event-${count++}`, title, allDay: true },
  ...{ start: Date.parse(first), end: Date.parse(last) + DAY },
});

/** A rule that is a link alone. */
export const linked = (contextId: string | null, link: Link, id = `link to ${contextId}`): Rule => ({
  ...{ id, order: 0, enabled: true },
  ...{ type: 'calendar', contextIds: [contextId], ...link },
});

export interface FakeCalendar extends Omit<OfferedCalendar, 'events'> {
  events: CalendarEvent[];
  /** How a read of its events goes wrong. `throws` quotes an event, as a library might. */
  fault?: CalendarProblem | 'hangs' | 'throws';
  /** A read takes the events at once, and answers only after this. */
  delay?: Promise<unknown>;
}

/** The calendars of the phone, or of a Google account. */
export class FakeAccount {
  calendars: FakeCalendar[] = [];
  hasAccess = false;
  /** What the user does when asked for access. */
  answer: 'allows' | 'refuses' | 'cancels' = 'allows';
  /** How many times events were asked for, and how many times the list of calendars. */
  reads = 0;
  listings = 0;

  constructor(
    private readonly withoutAccess: CalendarProblem,
    private readonly isReachable: () => boolean,
  ) {}

  add(title: string, events: CalendarEvent[] = [], id = `calendar-${count++}`) {
    const calendar: FakeCalendar = { id, title, account: 'me', events };
    this.calendars.push(calendar);
    return calendar;
  }

  private check() {
    if (!this.isReachable()) throw new CalendarError('unreachable');
    if (!this.hasAccess) throw new CalendarError(this.withoutAccess);
  }

  private offered = (calendar: FakeCalendar, step: Step): OfferedCalendar => ({
    ...calendar,
    events: (period) =>
      step(async () => {
        const { fault, events, delay } = calendar;
        this.reads += 1;
        this.check();
        if (fault === 'hangs') return new Promise<never>(() => {});
        if (fault) throw fault === 'throws' ? new Error(JSON.stringify(events)) : new CalendarError(fault);
        const overlapping = events.filter(({ start, end }) => !(end < period.start || start > period.end));
        await delay;
        return overlapping;
      }),
  });

  provider = (step: Step): CalendarProvider => ({
    connect: () =>
      step(() => {
        if (this.answer === 'refuses') throw new CalendarError('denied');
        return this.answer === 'allows' && (this.hasAccess = true);
      }),
    calendars: () =>
      step(() => {
        this.listings += 1;
        this.check();
        return this.calendars.map((calendar) => this.offered(calendar, step));
      }),
    disconnect: () => step(() => void (this.hasAccess = false)),
  });
}

export class FakeCalendars {
  isOnline = true;
  readonly device = new FakeAccount('denied', () => true);
  readonly google = new FakeAccount('signedOut', () => this.isOnline);
  /** The fakes answer before any timer can fire, so only a hang runs out of it. */
  patienceMs = 1;

  readonly unreadNotice: FakeUnreadNotice;
  readonly earlyNotices: FakeDatedNotices;

  constructor(readonly system: FakeSystem) {
    this.unreadNotice = new FakeUnreadNotice(system);
    this.earlyNotices = new FakeDatedNotices(system);
  }

  ports(step: Step): CalendarPorts {
    const patience = () => this.patienceMs;
    return {
      providers: { device: this.device.provider(step), google: this.google.provider(step) },
      unreadNotice: this.unreadNotice.port(step),
      earlyNotices: this.earlyNotices.port(step),
      isOnline: () => step(() => this.isOnline),
      offsetsAround: () => this.system.clock().offsetAt,
      randomId: () => `id-${count++}`,
      get patienceMs() {
        return patience();
      },
    };
  }
}
