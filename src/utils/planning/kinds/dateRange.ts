import { dayIn, daysBetween, yearOf } from '../days';
import { cleanName, isBlank, isTooLong, NAME_TOO_LONG } from '../names';
import { ENTER_A_TIME, isTimeOfDay } from '../time';
import type { RuleDraft, RuleOf } from '../types';
import { betweenItsDates, type Kind, oneContextError, type Span } from './kind';

const LONGEST_YEARLY_DAYS = 366;

const partsOf = (date: string) => date.split('-').map(Number) as [year: number, month: number, day: number];

/** It repeats from the year of its start on. 29 February exists only in leap years. */
function yearlySpans({ startDate, endDate, repeat }: RuleOf<'dateRange'>, [from, to]: Span): Span[] {
  const [startYear, startMonth, startDay] = partsOf(startDate);
  const [endYear, endMonth, endDay] = partsOf(endDate);
  const spans: Span[] = [];
  for (let year = Math.max(startYear, yearOf(from) - 1), lastYear = yearOf(to); year <= lastYear; year++) {
    if (repeat !== 'yearly' && (year % 2 === 0) !== (repeat === 'evenYears')) continue;
    const closingYear = year + endYear - startYear;
    const first = Math.max(from, dayIn(year, startMonth, startDay));
    const last = Math.min(to, dayIn(closingYear, endMonth, endDay), dayIn(closingYear, endMonth + 1, 0));
    if (first <= last) spans.push([first, last]);
  }
  return spans;
}

const isBreak = ({ wake }: RuleDraft) => wake !== null && wake !== undefined;

function endError({ startDate, endDate, repeat }: RuleDraft) {
  if (!endDate) return 'Choose the last morning.';
  return repeat && startDate && daysBetween(startDate, endDate) >= LONGEST_YEARLY_DAYS
    ? 'Dates that repeat can span at most a year.'
    : undefined;
}

export const dateRange: Kind<'dateRange'> = {
  name: 'Dates or break',
  tier: 'range',
  spans: (rule, within) => (rule.repeat ? yearlySpans(rule, within) : betweenItsDates(rule, within)),
  matcher: () => () => 0,
  period: () => 7,
  validate: (draft) => ({
    contextIds: isBreak(draft) && draft.contextIds.length === 0 ? undefined : oneContextError(draft),
    startDate: draft.startDate ? undefined : 'Choose the first morning.',
    endDate: endError(draft),
    wake: typeof draft.wake === 'number' && !isTimeOfDay(draft.wake) ? ENTER_A_TIME : undefined,
    name: isTooLong(draft.name ?? '') ? NAME_TOO_LONG : undefined,
  }),
  clean: (draft) => ({
    startDate: draft.startDate ?? '',
    endDate: draft.endDate ?? '',
    ...(isBreak(draft) && { wake: draft.wake }),
    ...(draft.name && !isBlank(draft.name) && { name: cleanName(draft.name) }),
    ...(draft.repeat && { repeat: draft.repeat }),
  }),
  describe: (rule) => rule.name ?? (isBreak(rule) ? 'Break' : 'Date range'),
  reason: () => 'One of your date ranges',
};
