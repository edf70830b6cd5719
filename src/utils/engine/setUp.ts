// History lists nothing from before set-up, but the clock may have been wrong at set-up too.
import { DAY } from '../../../plugins/system-alarm';
import { addDays } from '../planning/days';
import type { Settings } from '../storage/schema';

type SetUp = Settings['setUp'];

const DOUBT_SET_UP_WITHIN = 30 * DAY;

/** While the clock reads days earlier than set-up, it may be set-up whose clock was wrong. */
export const isBeforeSetUp = (setUp: SetUp, date: string, closing: number, now: number) =>
  setUp !== null && closing <= setUp.at && (setUp.at <= now || date === setUp.date);

/** After a ring shortly before set-up, History begins with it, or with a date that was open in the week before. */
export function setUpAfterRing(setUp: SetUp, date: string, at: number, openDates: string[]): SetUp {
  if (!setUp || date > setUp.date || at >= setUp.at || setUp.at - at >= DOUBT_SET_UP_WITHIN) return setUp;
  const [first = date] = openDates.filter((each) => addDays(date, -7) <= each && each < date).sort();
  return { ...setUp, date: first };
}
