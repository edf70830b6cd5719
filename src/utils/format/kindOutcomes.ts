// What kinds of day do to the coming mornings, in words.
import { t } from '@lingui/core/macro';

import { addDays } from '../planning/days';
import { ringMinutes } from '../planning/plans';
import { formatTime } from '../planning/time';
import type { Plan, Rule } from '../planning/types';
import { capitalise, shortDate, spanInMonth } from './dates';

/** A line for each morning whose alarm comes later than it did, or not at all. */
export function laterOrSilent(from: string, [before, after]: [Plan[], Plan[]], hour12: boolean): string[] {
  return after.flatMap((plan, day) => {
    const [was, is] = [before[day] ? ringMinutes(before[day]) : null, ringMinutes(plan)];
    if (was === null || (is !== null && is <= was)) return [];
    const [date, usual] = [capitalise(shortDate(addDays(from, day))), formatTime(was, hour12)];
    const time = is !== null && formatTime(is, hour12);
    return time ? t`${date}: ${time} instead of ${usual}` : t`${date}: no alarm instead of ${usual}`;
  });
}

interface Stretch {
  dayKindId: string;
  name: string;
  /** Absent where a calendar gives the days. */
  ruleId?: string;
  first: string;
  last: string;
}

/** The stretches of the user's own holidays among these mornings. No rule gives the public ones. */
export function ownHolidaysIn(from: string, plans: Plan[], rules: Rule[]) {
  const stretches: Stretch[] = [];
  const end = addDays(from, plans.length - 1);
  plans.forEach(({ dayKinds = [] }, day) => {
    for (const { id: dayKindId, name, sort } of dayKinds) {
      const own = sort === 'holiday' ? rules.filter((rule) => rule.dayKindIds?.includes(dayKindId)) : [];
      if (own.length === 0) continue;
      const date = addDays(from, day);
      const range = own
        .filter((rule) => rule.type === 'dateRange')
        .find(({ startDate, endDate }) => startDate <= date && date <= endDate);
      const open = stretches.findLast((each) => each.dayKindId === dayKindId && each.ruleId === range?.id);
      if (range && !open) {
        const [first, last] = [
          range.startDate < from ? from : range.startDate,
          range.endDate > end ? end : range.endDate,
        ];
        stretches.push({ dayKindId, name, ruleId: range.id, first, last });
      }
      if (range) continue;
      if (open?.last === addDays(date, -1)) open.last = date;
      else stretches.push({ dayKindId, name, first: date, last: date });
    }
  });
  return stretches.map(({ name, first, last, ...ids }) => ({
    ...ids,
    label: `${name}, ${spanInMonth(first, last)}`,
  }));
}
