import moment from 'moment-timezone';

import type { AlarmEntry, Hindrance, JournalEntry, Permission } from '../../../plugins/system-alarm/contract';
import { type Clock, MINUTE } from '../../../plugins/system-alarm/logic/clock';
import { type AlarmHost, createSystemAlarm } from '../../../plugins/system-alarm/logic/createSystemAlarm';
import {
  emptyLedger,
  giveUpAt,
  type Ledger,
  slot,
  type Warning,
  warnings,
} from '../../../plugins/system-alarm/logic/ledger';
import type { Notice, Reminder } from '../engine/ports';

export type Make = 'android' | 'iphone';
export type Delivered = Notice & { at: number; date?: string };

const IPHONE_GOES_QUIET_AFTER = 15 * MINUTE;

/**
 * A phone's operating system around the real alarm logic. Android wakes the module, which rings.
 * An iPhone rings by itself and runs the module only for its buttons.
 */
export class PhoneSystem {
  permission: Permission = 'granted';
  hindrances: Hindrance[] = [];
  refusing = false;
  /** The module's file, as text so that it can be damaged. */
  ledgerFile = JSON.stringify(emptyLedger());
  /** The alarms that the system holds. There must never be two. */
  pending: { at: number; entry: AlarmEntry }[] = [];
  timesSet = 0;
  sounding: { at: number; entry: AlarmEntry } | null = null;
  readonly rings: { at: number; entry: AlarmEntry }[] = [];
  readonly delivered: Delivered[] = [];
  reminders: Reminder[] = [];
  warnings: Warning[] = [];
  private givesUpAt: number | null = null;
  private warnedDate = '';

  readonly module = createSystemAlarm({
    clock: () => this.clock(),
    load: () => JSON.parse(this.ledgerFile) as Ledger,
    save: (ledger) => void (this.ledgerFile = JSON.stringify(ledger)),
    permission: () => this.permission,
    requestPermission: () => void (this.permission = this.permission === 'denied' ? 'denied' : 'granted'),
    openSettings: () => void (this.permission = 'granted'),
    hindrances: () => this.hindrances,
    observe: (ledger) => this.observe(ledger),
    hold: (ledger, allowed) => this.hold(ledger, allowed),
    present: (ledger, news) => this.present(ledger, news),
  } satisfies AlarmHost);

  constructor(
    public now: number,
    public zone: string,
    readonly make: Make,
  ) {}

  clock(): Clock {
    const rules = moment.tz.zone(this.zone);
    if (!rules) throw new Error(`Unknown zone ${this.zone}`);
    return { now: this.now, zone: this.zone, offsetAt: (at) => 0 - rules.utcOffset(at) };
  }

  private observe({ armed, ring }: Ledger) {
    if (this.make === 'android') return null;
    if (this.sounding) return { type: 'alerting', entry: this.sounding.entry } as const;
    return (armed ?? ring) && this.pending.length === 0 ? ({ type: 'gone' } as const) : null;
  }

  private hold(ledger: Ledger, allowed: boolean): boolean {
    const ringing = ledger.ring?.snoozed === false;
    // While an iPhone rings, the ring is its one alarm.
    const wanted = this.make === 'iphone' && ringing ? (this.sounding ? null : ledger.ring) : slot(ledger);
    const kept = this.pending.filter(({ at }) => at === wanted?.at && allowed);
    this.pending = kept.map(({ at, entry }) => ({ at, entry: wanted?.entry ?? entry }));
    if (!wanted || kept.length > 0) return true;
    if (!allowed || this.refusing) return false;
    this.pending.push({ at: wanted.at, entry: wanted.entry });
    this.timesSet += 1;
    return true;
  }

  private present(ledger: Ledger, news: JournalEntry[]) {
    const { ring } = ledger;
    if (!ring || ring.snoozed) this.sounding = null;
    else if (this.make === 'android' && this.sounding?.entry.date !== ring.entry.date) this.sound(ring.entry);
    if (this.make === 'android') this.givesUpAt = giveUpAt(ledger);
    for (const { kind, date } of news) {
      if (kind === 'missed') this.tell('Missed alarm', date);
      if (kind === 'armFailed') this.tell('Alarm not armed', date);
    }
    this.warnings = warnings(ledger, this.clock()).filter(({ at, date }) =>
      this.make === 'android' ? date !== this.warnedDate : at > this.now,
    );
  }

  private sound(entry: AlarmEntry) {
    this.sounding = { at: this.now, entry };
    this.rings.push(this.sounding);
  }

  private tell(title: string, date: string) {
    this.delivered.push({ title, body: '', sound: true, at: this.now, date });
  }

  /** Android runs the module for a timer, a boot or a clock change. An iPhone never does. */
  wakeModule() {
    if (this.make === 'android') this.module.handle({ type: 'tick' });
  }

  nextEventAt(): number {
    const quietAt =
      this.make === 'iphone' && this.sounding ? this.sounding.at + IPHONE_GOES_QUIET_AFTER : null;
    const timers = [
      this.pending[0]?.at,
      this.givesUpAt,
      quietAt,
      this.reminders[0]?.at,
      this.warnings[0]?.at,
    ];
    return Math.min(...timers.map((at) => at ?? Infinity));
  }

  /** Does all that is due by now. */
  fire() {
    const isDue = ({ at }: { at: number }) => at <= this.now;
    this.delivered.push(...this.reminders.filter(isDue).map((reminder) => ({ ...reminder, at: this.now })));
    this.reminders = this.reminders.filter((reminder) => !isDue(reminder));
    const alarm = this.pending.find(isDue);
    this.pending = this.pending.filter((pending) => pending !== alarm);
    if (this.make === 'iphone') {
      if (this.sounding && isDue({ at: this.sounding.at + IPHONE_GOES_QUIET_AFTER })) this.sounding = null;
      // An alarm that came due while the phone was off is dropped.
      if (alarm && this.now - alarm.at < MINUTE) this.sound(alarm.entry);
    } else if (alarm || isDue({ at: this.givesUpAt ?? Infinity }) || this.warnings.some(isDue))
      this.wakeModule();
    for (const { date } of this.warnings.filter(isDue))
      this.tell('Tomorrow is not armed', (this.warnedDate = date));
    this.warnings = this.warnings.filter((warning) => !isDue(warning));
  }

  /** Switched off now, and on again at `bootAt`. Android forgets its alarms. */
  restart(bootAt: number) {
    this.sounding = null;
    if (this.make === 'android') this.pending = [];
    this.now = bootAt;
    this.wakeModule();
    this.fire();
  }
}
