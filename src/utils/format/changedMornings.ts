import { addDays } from '../planning/days';
import { doTheSame } from '../planning/lookAhead';
import { contextIdOf } from '../planning/plans';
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

/** Which mornings differ between two years of plans, the next one first, and what they become. */
export function changedMornings(
  from: string,
  [before, after]: [Plan[], Plan[]],
  contexts: Context[],
  hour12: boolean,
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
  return [
    `${counted(count, 'morning')} will change:`,
    ...lines,
    ...(rest.length > 0 ? [restInWords(rest)] : []),
  ].join('\n');
}

/** For a change that leaves the coming year alone. */
export const laterChange = (date: string) => `The first morning to change is ${fullDate(date)}.`;
