// The order and the words of the schedule's rows.
import { addDays, dateOf, dayNumber, daysBetween, weekdayName, weekdayOfDate } from '../planning/days';
import { contextIdOf } from '../planning/plans';
import { logicOf } from '../planning/ruleTypes';
import { type Context, MORNINGS_AHEAD, type Plan, type Rule, type RuleOf } from '../planning/types';
import { shortDate } from './dates';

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

/** The next evening on which one changes places. `plans` begin with this morning's. */
export function nextHandover(plans: Plan[], today: string, contexts: Context[]): string | null {
  const places = plans.map(contextIdOf);
  const day = places.findIndex((id, index) => id && places[index - 1] && id !== places[index - 1]);
  const place = contexts.find(({ id }) => id === places[day])?.name;
  if (!place) return null;
  const evening = addDays(today, day - 1);
  if (evening === today) return `Next handover this evening, to ${place}`;
  return daysBetween(today, evening) < 7
    ? `Next handover on ${weekdayName(weekdayOfDate(evening))} evening, to ${place}`
    : `Next handover on the evening of ${shortDate(evening)}, to ${place}`;
}
