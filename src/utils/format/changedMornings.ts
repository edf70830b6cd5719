import { addDays } from '../planning/days';
import { contextIdOf, doTheSame } from '../planning/plans';
import type { Context, Plan } from '../planning/types';
import { outcomeWords } from './cells';
import { counted, fullDate, shortDate } from './dates';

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

function restInWords(plans: Plan[]) {
  const asking = plans.filter(({ kind }) => kind === 'ask').length;
  return asking > 0
    ? `and ${plans.length} more in the coming year, of which ${asking} will ask`
    : `and ${plans.length} more in the coming year`;
}

function briefly(count: number, first: string, later: Run[]) {
  const changing = counted(count, 'morning');
  if (later.length === 0) return `${changing} will change: ${first}`;
  const asking = later.flatMap(({ plans }) => plans).filter(({ kind }) => kind === 'ask').length;
  return asking > 0
    ? `${changing} will change, first ${first}. Of the rest, ${asking} will ask`
    : `${changing} will change, first ${first}`;
}

/** Which mornings differ between two years of plans, the next one first, and what they become. In brief, only the next are named. */
export function changedMornings(
  from: string,
  [before, after]: [Plan[], Plan[]],
  contexts: Context[],
  hour12: boolean,
  inBrief = false,
) {
  const runs = runsOf(before, after, hour12);
  if (runs.length === 0) return 'No morning changes.';
  const dateName = (date: string) => (date.startsWith(from.slice(0, 4)) ? shortDate(date) : fullDate(date));
  const lines = runs.slice(0, NAMED_RUNS).map(({ start, plans }) => {
    const ends = new Set([start, start + plans.length - 1].map((day) => dateName(addDays(from, day))));
    const place = contexts.find(({ id }) => plans.every((plan) => contextIdOf(plan) === id));
    const outcomes = new Set(plans.map((plan) => outcomeWords(plan, hour12)));
    return `${[...ends].join(' – ')}: ${[place?.name, [...outcomes].join(' or ')].filter(Boolean).join(', ')}`;
  });
  const rest = runs.slice(NAMED_RUNS).flatMap(({ plans }) => plans);
  const count = runs.flatMap(({ plans }) => plans).length;
  if (inBrief) return briefly(count, lines[0] ?? '', runs.slice(1));
  return [
    `${counted(count, 'morning')} will change:`,
    ...lines,
    ...(rest.length > 0 ? [restInWords(rest)] : []),
  ].join('\n');
}

/** For a change that leaves the coming year alone. */
export const laterChange = (date: string) => `The first morning to change is ${fullDate(date)}.`;
