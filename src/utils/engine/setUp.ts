// Where History begins. It lists nothing from before set-up, but the clock may have been wrong then too.
import { addDays, daysBetween } from '../planning/days';
import { MINUTE } from '../planning/units';
import type { Progress, Settings } from '../storage/schema';
import type { PhoneStatus } from './phoneStatus';

type SetUp = Settings['setUp'];

const DOUBT_SET_UP_WITHIN_DAYS = 30;

/** By local time, so that travel changes nothing. While the clock reads earlier, set-up's may have been wrong. */
export function isBeforeSetUp(setUp: SetUp, closing: number, now: number, { localTimeAt }: PhoneStatus) {
  if (!setUp || now < setUp.at) return false;
  const here = localTimeAt(closing).offsetMinutes;
  return closing + (here - (setUp.offsetMinutes ?? here)) * MINUTE <= setUp.at;
}

/** If its own day's morning was over by then, History begins a day later, whatever a wrong clock makes of that day. */
export function setUpAfterPassing(setUp: SetUp, date: string, { open, openDates }: Progress): SetUp {
  const isFirst = setUp?.date === date && open.date === date && openDates.every((each) => each <= date);
  return isFirst ? { ...setUp, date: addDays(date, 1) } : setUp;
}

/** Unless an edit or travel brings that morning back. */
export const setUpAfterReopening = (setUp: SetUp, date: string, now: number): SetUp =>
  setUp && date < setUp.date && setUp.at <= now ? { ...setUp, date } : setUp;

/** After a ring shortly before set-up, History begins with it, or with a date that was open in the week before. */
export function setUpAfterRing(setUp: SetUp, date: string, openDates: string[]): SetUp {
  if (!setUp || date >= setUp.date || daysBetween(date, setUp.date) > DOUBT_SET_UP_WITHIN_DAYS) return setUp;
  const [first = date] = openDates.filter((each) => addDays(date, -7) <= each && each < date).sort();
  return { ...setUp, date: first };
}
