// History lists nothing from before set-up, but the clock may have been wrong at set-up too.
import { DAY, LONGEST_ABSENCE_DAYS } from '../../../plugins/system-alarm';
import { addDays } from '../planning/days';
import type { Settings } from '../storage/schema';

type SetUp = Settings['setUp'];

const DOUBT_SET_UP_WITHIN = 30 * DAY;

/** While the clock reads days earlier than set-up, it may be set-up whose clock was wrong. */
export const isBeforeSetUp = (setUp: SetUp, date: string, closing: number, now: number) =>
  setUp !== null && closing <= setUp.at && (setUp.at <= now || date === setUp.date);

/** After a ring shortly before set-up, History also lists the mornings that were lived before that. */
export function setUpAfterRing(setUp: SetUp, date: string, at: number): SetUp {
  if (!setUp || date > setUp.date || at >= setUp.at || setUp.at - at >= DOUBT_SET_UP_WITHIN) return setUp;
  return { ...setUp, date: addDays(date, -LONGEST_ABSENCE_DAYS) };
}
