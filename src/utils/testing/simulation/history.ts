import equal from 'fast-deep-equal';

import type { HistoryRow } from '../../storage/schema';
import type { Phone } from '../phone';
import { after, instant, local } from './dates';
import { add, type Result } from './result';
import type { Wish, Wishes } from './wishes';

export type Row = Pick<HistoryRow, 'wakeMinutes' | 'contextName' | 'source' | 'outcome' | 'snoozes'>;

/** The rows that would be true of one morning. Null stands for none at all. */
export type TrueRows = (Row | null)[];

/** The row of a morning on which nothing rang, and nothing was armed to. */
export function silentRow(date: string, wish: Wish, wishes: Wishes, zone: string): Row {
  const minutes = wish.skippedMinutes ?? wish.minutes;
  const isOff = wish.minutes === null && wish.source !== null;
  return {
    wakeMinutes: minutes === null ? null : local(instant(date, minutes, zone), zone).minutes,
    contextName: wishes.nameOf(wish),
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
    for (const { date, wakeMinutes, contextName, source, outcome, snoozes } of page) {
      byDate.set(date, [{ wakeMinutes, contextName, source, outcome, snoozes }, ...(byDate.get(date) ?? [])]);
    }
  }
  return byDate;
}

function fits(rows: Row[], [first, ...rest]: TrueRows[]): boolean {
  if (!first) return rows.length === 0;
  return first.some((row) => (row ? equal(row, rows[0]) && fits(rows.slice(1), rest) : fits(rows, rest)));
}

/** What History should say, from what the person saw happen. */
export class ExpectedHistory {
  private readonly byDate = new Map<string, TrueRows[]>();
  private readonly wrongRings = new Map<string, number>();
  private readonly gaps: string[] = [];

  add(date: string, rows: TrueRows) {
    const earlier = this.byDate.get(date) ?? [];
    // A morning that the phone never heard ring may give way to another on its date.
    const last = earlier.at(-1);
    if (last?.every((row) => row?.outcome !== 'rang' && row?.outcome !== 'upEarly')) last.push(null);
    // The second coming of a date is listed only if it had an alarm, or the app was opened.
    const mayBeLeftOut =
      last &&
      rows.every(
        (row) => row?.outcome === 'noAlarm' || (row?.source !== 'override' && row?.outcome === 'notArmed'),
      );
    this.byDate.set(date, [...earlier, mayBeLeftOut ? [...rows, null] : rows]);
  }

  /** An alarm rang and was stopped while a wrong clock showed this date. */
  noteRing(date: string, minutes: number) {
    this.wrongRings.set(date, minutes);
  }

  /** An iPhone cannot say what it held around this date, so "unknown" is true of the mornings since its last Stop. */
  noteGap(date: string) {
    this.gaps.push(date);
  }

  private datesInGaps() {
    const isHeard = (date: string) =>
      this.byDate
        .get(date)
        ?.at(-1)
        ?.some((row) => row?.outcome === 'rang') ?? true;
    const dates = new Set(this.gaps);
    for (const gap of this.gaps) {
      for (const days of [-1, 1]) {
        for (let date = after(gap, days); !isHeard(date); date = after(date, days)) dates.add(date);
      }
    }
    return dates;
  }

  /** Rows that are not as expected are false, but for two kinds that a wrong clock leaves, and that are counted. */
  check(actual: Map<string, Row[]>, { faults, events }: Result) {
    const inGaps = this.datesInGaps();
    for (const date of new Set([...this.byDate.keys(), ...actual.keys()])) {
      const [rows, expected] = [actual.get(date) ?? [], this.byDate.get(date) ?? []];
      if (fits(rows, expected)) continue;
      const fitsWith = (change: Partial<Row>) =>
        fits(
          rows,
          expected.map((each) => each.flatMap((row) => [row, row && { ...row, ...change }])),
        );
      const [row, minutes] = [rows[0], this.wrongRings.get(date)];
      if (row?.outcome === 'rang' && row.wakeMinutes === minutes)
        add(events, 'History rows of a ring under a wrong clock');
      else if (inGaps.has(date) && row && fitsWith({ outcome: 'unknown', wakeMinutes: row.wakeMinutes }))
        add(events, 'History rows left "unknown" by a wrong clock');
      else faults.push(`${date}: false History, ${JSON.stringify(rows)} for ${JSON.stringify(expected)}`);
    }
  }
}
