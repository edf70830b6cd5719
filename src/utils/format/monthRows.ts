import { type Week, weeksOf } from './cells';
import { capitalise, monthName, spanInMonth } from './dates';
import { holidaysAmong } from './holidays';
import { ownHolidaysIn } from './kindOutcomes';
import { ruleTitle } from './rules';
import type { NamesByDate } from '../holidays';
import { addDays, dateOf, dayIn, dayNumber, daysBetween } from '../planning/days';
import { winnersIn } from '../planning/paint';
import type { Plan, Rule } from '../planning/types';

export interface MonthTitle {
  title: string;
  /** Its ticked public holidays, each with its dates. */
  holidays: string[];
  breaks: { id: string; label: string }[];
  ownHolidays: ReturnType<typeof ownHolidaysIn>;
}

export type MonthRow = { key: string } & ({ week: Week } | MonthTitle);

type Winners = ReturnType<typeof winnersIn>;

/** Each break that decides some of these mornings, with its dates among them. */
function breaksIn(from: string, [places = [], breaks = []]: Winners, rules: Rule[]) {
  const inDateOrder = new Set(places.flatMap((id, day) => [breaks[day], id]));
  return [...inDateOrder].flatMap((id) => {
    const rule = id && rules.find((each) => each.id === id);
    if (!rule || rule.type !== 'dateRange') return [];
    const days = places.flatMap((place, day) => (place === id || breaks[day] === id ? day : []));
    const span = spanInMonth(addDays(from, Math.min(...days)), addDays(from, Math.max(...days)));
    return { id: rule.id, label: `${ruleTitle(rule)}, ${span}` };
  });
}

/** The break that sets a morning's alarm, or else the one that gives only its place. */
export function breakOn(date: string, rules: Rule[]) {
  const [places, breaks] = winnersIn(rules, [dayNumber(date), dayNumber(date)]);
  const winner = breaks?.[0] ?? places?.[0];
  return rules.find(({ id, type }) => id === winner && type === 'dateRange');
}

/** The year as a title and its weeks for each month. */
export function monthRows(
  from: string,
  plans: Plan[],
  rules: Rule[],
  firstWeekday: number,
  names?: NamesByDate,
): MonthRow[] {
  const rows: MonthRow[] = [];
  const winners = winnersIn(rules, [dayNumber(from), dayNumber(from) + plans.length - 1]);
  for (let start = from, done = 0; done < plans.length; done = daysBetween(from, start)) {
    const [year, month] = [Number(start.slice(0, 4)), Number(start.slice(5, 7))];
    const next = dateOf(dayIn(year, month + 1, 1));
    const own = plans.slice(done, daysBetween(from, next));
    const ownWinners = winners.map((layer) => layer.slice(done, done + own.length));
    const title = start.startsWith(from.slice(0, 4)) ? monthName(start) : `${monthName(start)} ${year}`;
    const holidays = names ? holidaysAmong(dayNumber(start), own.length, names) : [];
    rows.push({
      key: `${year} ${month}`,
      title: capitalise(title),
      holidays,
      breaks: breaksIn(start, ownWinners, rules),
      ownHolidays: ownHolidaysIn(start, own, rules),
    });
    rows.push(
      ...weeksOf(start, own, firstWeekday, plans[done + own.length]).map((week) => ({
        key: `${month} ${week.start}`,
        week,
      })),
    );
    start = next;
  }
  return rows;
}
