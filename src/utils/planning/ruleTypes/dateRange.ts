import { dayIn, daysBetween, yearOf } from '../days';
import { cleanName, isBlank, isTooLong } from '../names';
import { isTimeOfDay } from '../time';
import type { RuleDraft, RuleOf } from '../types';
import { betweenItsDates, type RuleLogic, oneContextFault, type Span } from './ruleType';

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

export const hasWake = ({ wake }: RuleDraft) => wake !== null && wake !== undefined;

function endFault({ startDate, endDate, repeat }: RuleDraft) {
  if (!endDate) return 'lastMorningMissing';
  return repeat && startDate && daysBetween(startDate, endDate) >= LONGEST_YEARLY_DAYS
    ? 'repeatTooLong'
    : undefined;
}

export const dateRange: RuleLogic<'dateRange'> = {
  tier: 'range',
  spans: (rule, within) => (rule.repeat ? yearlySpans(rule, within) : betweenItsDates(rule, within)),
  matcher: () => () => 0,
  period: () => 7,
  validate: (draft) => ({
    contextIds: hasWake(draft) && draft.contextIds.length === 0 ? undefined : oneContextFault(draft),
    startDate: draft.startDate ? undefined : 'firstMorningMissing',
    endDate: endFault(draft),
    wake: typeof draft.wake === 'number' && !isTimeOfDay(draft.wake) ? 'timeMissing' : undefined,
    name: isTooLong(draft.name ?? '') ? 'nameTooLong' : undefined,
  }),
  clean: (draft) => ({
    startDate: draft.startDate ?? '',
    endDate: draft.endDate ?? '',
    ...(hasWake(draft) && { wake: draft.wake }),
    ...(typeof draft.wake === 'number' && draft.keepsLater && { keepsLater: true }),
    ...(hasWake(draft) && draft.overShifts && { overShifts: true }),
    ...(draft.name && !isBlank(draft.name) && { name: cleanName(draft.name) }),
    ...(draft.repeat && { repeat: draft.repeat }),
  }),
  reason: () => ({ code: 'dateRange' }),
};
