import { plural, t } from '@lingui/core/macro';

import { addDays } from '../planning/days';
import { contextIdOf, doTheSame } from '../planning/plans';
import type { Context, Plan } from '../planning/types';
import { outcomeWords } from './cells';
import { capitalise, fullDate, shortDate } from './dates';

const NAMED_RUNS = 3;

/** Mornings in a row that move to one place, or that stay where they are and get one time. */
interface Run {
  start: number;
  change: string;
  plans: Plan[];
}

function runsOf(before: Plan[], after: Plan[], hour12: boolean): Run[] {
  const runs: Run[] = [];
  after.forEach((plan, day) => {
    const [was, run] = [before[day], runs.at(-1)];
    if (doTheSame(plan, was)) return;
    const movedTo = was && contextIdOf(was) === contextIdOf(plan) ? null : contextIdOf(plan);
    const change = movedTo ?? outcomeWords(plan, hour12);
    if (run?.change === change && run.start + run.plans.length === day) run.plans.push(plan);
    else runs.push({ start: day, change, plans: [plan] });
  });
  return runs;
}

const askingAmong = (plans: Plan[]) => plans.filter(({ kind }) => kind === 'ask').length;

function restInWords(plans: Plan[]) {
  const [count, asking] = [plans.length, askingAmong(plans)];
  const more = plural(count, {
    one: 'and # more in the coming year',
    other: 'and # more in the coming year',
  });
  return asking > 0 ? `${more}\n${restAsking(asking)}` : more;
}

const restAsking = (count: number) =>
  plural(count, { one: 'Of the rest, # will ask', other: 'Of the rest, # will ask' });

const heading = (count: number) =>
  plural(count, { one: '# morning will change:', other: '# mornings will change:' });

function briefly(count: number, change: string, later: Run[]) {
  if (later.length === 0) return `${heading(count)} ${change}`;
  const asking = askingAmong(later.flatMap(({ plans }) => plans));
  const next = t({
    message: `${count} mornings will change, first ${change}`,
    comment: 'count is at least 2; change is as “Tue 9 Feb: Home, 06:15”',
  });
  return asking > 0 ? `${next}. ${restAsking(asking)}` : next;
}

const either = (first: string, second: string) => t`${first} or ${second}`;

/** Which mornings differ between two years of plans, the next one first, and what they become. In brief, only the next are named. */
export function changedMornings(
  from: string,
  [before, after]: [Plan[], Plan[]],
  contexts: Context[],
  hour12: boolean,
  inBrief = false,
) {
  const runs = runsOf(before, after, hour12);
  if (runs.length === 0) return t`No morning changes.`;
  const dateName = (date: string) => (date.startsWith(from.slice(0, 4)) ? shortDate(date) : fullDate(date));
  const lines = runs.slice(0, NAMED_RUNS).map(({ start, plans }) => {
    const ends = new Set([start, start + plans.length - 1].map((day) => dateName(addDays(from, day))));
    const place = contexts.find(({ id }) => plans.every((plan) => contextIdOf(plan) === id));
    const outcomes = new Set(plans.map((plan) => outcomeWords(plan, hour12)));
    const dates = [...ends].join(' – ');
    const outcome = [place?.name, [...outcomes].reduce(either)].filter(Boolean).join(', ');
    return t({ message: `${dates}: ${outcome}`, comment: 'as “Tue 9 Feb: Home, 06:15”' });
  });
  const rest = runs.slice(NAMED_RUNS).flatMap(({ plans }) => plans);
  const count = runs.flatMap(({ plans }) => plans).length;
  if (inBrief) return briefly(count, lines[0] ?? '', runs.slice(1));
  return [heading(count), ...lines.map(capitalise), ...(rest.length > 0 ? [restInWords(rest)] : [])].join(
    '\n',
  );
}

/** For a change that leaves the coming year alone. */
export function laterChange(morning: string) {
  const date = fullDate(morning);
  return t`The first morning to change is ${date}.`;
}
