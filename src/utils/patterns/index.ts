import { addDays, dayNumber, daysBetween, isoWeekOf } from '../planning/days';
import { MORNINGS_AHEAD } from '../planning/types';
import { nextNight } from './pattern';

export { inMyCalendar, interview, mostlyOnePlace, NO_PATTERN, paintMyOwn, PATTERNS } from './catalogue';
export type { Answers, Pattern, PatternRule, Question, Setting } from './pattern';
export { type SavedPattern, savedPatterns } from './recognise';
export { nextHandover, patternDetail, patternTitle } from './words';

/** The first night of the next stay in a week 53, which another odd week follows. It looks six years ahead. */
export function doubleOddWeek(handoverWeekday: number, from: string): string | null {
  for (let night = nextNight(addDays(from, -14), handoverWeekday); ; night = addDays(night, 7)) {
    if (isoWeekOf(dayNumber(night)) === 53) return night;
    if (daysBetween(from, night) > 6 * MORNINGS_AHEAD) return null;
  }
}
