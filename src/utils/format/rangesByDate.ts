// The order of the schedule's dates.
import { dateOf, dayNumber } from '../planning/days';
import { logicOf } from '../planning/ruleTypes';
import { MORNINGS_AHEAD, type Rule, type RuleOf } from '../planning/types';

type Range = RuleOf<'dateRange'>;

/** A range on 29 February can be eight years off. */
const LONGEST_WAIT = 8 * MORNINGS_AHEAD;

/** A repeating range with the dates of its running or next turn. */
function onItsNextDates(range: Range, from: string): Range {
  if (!range.repeat) return range;
  const day = dayNumber(range.startDate > from ? range.startDate : from);
  const turn = logicOf(range)
    .spans(range, [day - MORNINGS_AHEAD, day + LONGEST_WAIT])
    .find(([, last]) => last >= day);
  return turn ? { ...range, startDate: dateOf(turn[0]), endDate: dateOf(turn[1]) } : range;
}

/** The date ranges that are running or to come, the next first, and the past ones, the latest first. */
export function rangesByDate(rules: Rule[], from: string) {
  const ranges = rules
    .flatMap((rule) => (rule.type === 'dateRange' ? onItsNextDates(rule, from) : []))
    .sort((a, b) => Number(a.startDate > b.startDate) - Number(a.startDate < b.startDate));
  return {
    coming: ranges.filter(({ endDate }) => endDate >= from),
    past: ranges.filter(({ endDate }) => endDate < from).reverse(),
  };
}
