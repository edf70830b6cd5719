import { type Week, weeksOf } from './cells';
import { dateSpan, monthName } from './dates';
import { ruleTitle } from './rules';
import { addDays, dateOf, dayIn, daysBetween } from '../planning/days';
import type { Plan, Rule } from '../planning/types';

export type MonthRow = { key: string } & ({ week: Week } | { title: string; breaks: string[] });

/** Each break that the mornings lie in, with its dates among them. */
function breaksIn(from: string, plans: Plan[], rules: Rule[]): string[] {
  const ids = plans.map(({ inBreak }) => inBreak?.id);
  return [...new Set(ids)].flatMap((id) => {
    const rule = id && rules.find((each) => each.id === id);
    const span = () => dateSpan(addDays(from, ids.indexOf(id)), addDays(from, ids.lastIndexOf(id)));
    return rule ? `${ruleTitle(rule)}, ${span().replace(/ \d{4}$/, '')}` : [];
  });
}

/** The year as a title and its weeks for each month. */
export function monthRows(from: string, plans: Plan[], rules: Rule[], firstWeekday: number): MonthRow[] {
  const rows: MonthRow[] = [];
  for (let start = from, done = 0; done < plans.length; done = daysBetween(from, start)) {
    const [year, month] = [Number(start.slice(0, 4)), Number(start.slice(5, 7))];
    const next = dateOf(dayIn(year, month + 1, 1));
    const own = plans.slice(done, daysBetween(from, next));
    const title = start.startsWith(from.slice(0, 4)) ? monthName(start) : `${monthName(start)} ${year}`;
    rows.push({ key: `${year} ${month}`, title, breaks: breaksIn(start, own, rules) });
    rows.push(...weeksOf(start, own, firstWeekday).map((week) => ({ key: `${month} ${week.start}`, week })));
    start = next;
  }
  return rows;
}
