import { type ClockGap, MORNINGS_AHEAD } from '../planning/types';
import { DAY, MINUTE } from '../planning/units';
import type { PhoneStatus } from './phoneStatus';

/** No zone changes its clocks twice within this. */
const STRIDE = 14 * DAY;

function findGaps({ now, localTimeAt, instantOf }: PhoneStatus): ClockGap[] {
  const offsetAt = (at: number) => localTimeAt(at).offsetMinutes;
  const gaps: ClockGap[] = [];
  const first = instantOf(now.date, 0) - DAY;
  for (let from = first; from < first + (MORNINGS_AHEAD + 2) * DAY; from += STRIDE) {
    const before = offsetAt(from);
    if (offsetAt(from + STRIDE) <= before) continue;
    let [early, late] = [from, from + STRIDE];
    while (late - early > MINUTE) {
      const middle = early + Math.floor((late - early) / 2 / MINUTE) * MINUTE;
      if (offsetAt(middle) === before) early = middle;
      else late = middle;
    }
    const length = offsetAt(late) - before;
    const { date, minutes } = localTimeAt(late);
    gaps.push({ date, start: minutes - length, length });
  }
  return gaps;
}

let last = { key: '', gaps: [] as ClockGap[] };

/** The times that the coming year skips. They are looked for once a day, and again after travel. */
export function clockGaps(phone: PhoneStatus): ClockGap[] {
  const key = `${phone.now.date} ${phone.now.zone} ${phone.now.offsetMinutes}`;
  if (last.key !== key) last = { key, gaps: findGaps(phone) };
  return last.gaps;
}
