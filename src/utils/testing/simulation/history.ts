import equal from 'fast-deep-equal';

import type { AlarmEntry } from '../../../../plugins/system-alarm';
import type { HistoryRow } from '../../storage/schema';
import type { Phone } from '../phone';
import { after, instant, local } from './dates';
import { add, type Result } from './result';
import type { Wish, Wishes } from './wishes';

export type Row = Pick<
  HistoryRow,
  'wakeMinutes' | 'contextName' | 'dayKindName' | 'source' | 'outcome' | 'snoozes'
>;

/** The rows that would be true of one morning. Null stands for none at all. */
export type TrueRows = (Row | null)[];

/** The row of a morning on which nothing rang, and nothing was armed to. */
export function silentRow(date: string, wish: Wish, wishes: Wishes, zone: string): Row {
  const minutes = wish.skippedMinutes ?? wish.minutes;
  const isOff = wish.minutes === null && wish.source !== null;
  return {
    wakeMinutes: minutes === null ? null : local(instant(date, minutes, zone), zone).minutes,
    contextName: wishes.nameOf(wish),
    dayKindName: wishes.kinds.get(date)?.[0]?.name ?? null,
    source: wish.source,
    outcome: wish.source === 'skip' ? 'skipped' : isOff ? 'noAlarm' : 'notArmed',
    snoozes: 0,
  };
}

/** All that the History screen would list, by date and then turn. */
export async function readHistory(phone: Phone): Promise<Map<string, Row[]>> {
  const byDate = new Map<string, Row[]>();
  await phone.open();
  for (
    let page = await phone.engine.history();
    page.length > 0;
    page = await phone.engine.history(page.at(-1))
  ) {
    for (const { date, wakeMinutes, contextName, dayKindName, source, outcome, snoozes } of page) {
      const row = { wakeMinutes, contextName, dayKindName, source, outcome, snoozes };
      byDate.set(date, [row, ...(byDate.get(date) ?? [])]);
    }
  }
  return byDate;
}

function fits(rows: Row[], [first, ...rest]: TrueRows[]): boolean {
  if (!first) return rows.length === 0;
  return first.some((row) => (row ? equal(row, rows[0]) && fits(rows.slice(1), rest) : fits(rows, rest)));
}

/** Only the user's Stop or "I'm up" is sure to have reached the phone. */
const isAnswered = (row: Row | null) => row?.outcome === 'rang' || row?.outcome === 'upEarly';

/** What History should say, from what the person saw happen. */
export class ExpectedHistory {
  private readonly byDate = new Map<string, TrueRows[]>();
  private readonly wrongRings: Pick<AlarmEntry, 'date' | 'minutes'>[] = [];
  private readonly wrongClockDates: string[] = [];
  private readonly wrongReadings: [from: number, to: number][] = [];

  add(date: string, rows: TrueRows) {
    const earlier = this.byDate.get(date) ?? [];
    // A morning that the phone never heard ring may give way to another on its date.
    const last = earlier.at(-1);
    if (last && !last.some(isAnswered)) last.push(null);
    // The second coming of a date is listed only if it had an alarm, or the app was opened.
    const mayBeLeftOut =
      last &&
      rows.every(
        (row) => row?.outcome === 'noAlarm' || (row?.source !== 'override' && row?.outcome === 'notArmed'),
      );
    this.byDate.set(date, [...earlier, mayBeLeftOut ? [...rows, null] : rows]);
  }

  /** On one date the clock showed another until it was put right, and these alarms rang under it and were stopped. */
  noteWrongClock(
    trueDate: string,
    shownDate: string,
    { wrongFrom, wrongUntil, rightAt }: Record<'wrongFrom' | 'wrongUntil' | 'rightAt', number>,
    rings: Pick<AlarmEntry, 'date' | 'minutes'>[],
  ) {
    this.wrongReadings.push([wrongFrom, wrongUntil], [rightAt, rightAt]);
    this.wrongClockDates.push(trueDate, shownDate);
    this.wrongRings.push(...rings);
  }

  /**
   * The two dates of each wrong clock, the mornings on either side of them as far as one that was answered, and
   * those whose row was stamped under a wrong clock, or in the step that passed them again as it was put right.
   */
  private datesAroundWrongClocks({ disk }: Phone) {
    const stampedBetween = disk.raw
      .prepare<[number, number], string>('SELECT date FROM history WHERE finished_at BETWEEN ? AND ?')
      .pluck();
    const stamped = this.wrongReadings.flatMap((readings) => stampedBetween.all(...readings));
    const isUnanswered = (date: string) => this.byDate.get(date)?.at(-1)?.some(isAnswered) === false;
    const dates = new Set([...this.wrongClockDates, ...stamped]);
    for (const start of this.wrongClockDates) {
      for (const days of [-1, 1]) {
        for (let date = after(start, days); isUnanswered(date); date = after(date, days)) dates.add(date);
      }
    }
    return dates;
  }

  /**
   * Rows that are not as expected are false, but for two kinds, which are counted. A ring that was stopped
   * under a wrong clock has its row. And around a wrong clock, only the answered mornings have to be right.
   */
  async check(phone: Phone, { faults, events }: Result) {
    const actual = await readHistory(phone);
    const aroundWrongClocks = this.datesAroundWrongClocks(phone);
    for (const date of new Set([...this.byDate.keys(), ...actual.keys()])) {
      const [rows, expected] = [actual.get(date) ?? [], this.byDate.get(date) ?? []];
      if (fits(rows, expected)) continue;
      const isWrongRing = ({ outcome, wakeMinutes }: Row) =>
        outcome === 'rang' &&
        this.wrongRings.some((ring) => ring.date === date && ring.minutes === wakeMinutes);
      const answered = expected.map((each) => each.map((row) => (isAnswered(row) ? row : null)));
      if (rows.some(isWrongRing)) add(events, 'History rows of a ring under a wrong clock');
      else if (aroundWrongClocks.has(date) && fits(rows.filter(isAnswered), answered))
        add(events, 'false conclusions in History around a wrong clock');
      else faults.push(`${date}: false History, ${JSON.stringify(rows)} for ${JSON.stringify(expected)}`);
    }
  }
}
