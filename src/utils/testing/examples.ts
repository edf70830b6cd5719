import type { Command } from '../engine/commands';
import { reasonWords } from '../format/reasons';
import type { ChangeParts } from '../planning/changes';
import { planMorning } from '../planning/planMorning';
import type {
  Context,
  DayKind,
  DayKindSort,
  DecisionSource,
  PlanInputs,
  Rule,
  Wake,
} from '../planning/types';

/** A context whose id is its name. */
export const context = (name: string, defaultWake: number, more: Partial<Context> = {}): Context => ({
  id: name,
  name,
  defaultWake,
  weekdayWake: {},
  colour: 'amber',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...more,
});

export const A = context('A', 7 * 60);
export const B = context('B', 6 * 60 + 15, { colour: 'sky' });

type Fields<Each> = Each extends unknown ? Omit<Each, 'id' | 'order' | 'enabled'> : never;

/** A rule whose id is its fields. */
export const rule = (fields: Fields<Rule>): Rule => ({
  id: JSON.stringify(fields),
  order: 0,
  enabled: true,
  ...fields,
});

export const onWeekdays = (contextId: string | null, weekdays = [1, 2, 3, 4, 5]) =>
  rule({ type: 'weekdays', contextIds: [contextId], weekdays });

export const everyDay = (contextId: string) => onWeekdays(contextId, [1, 2, 3, 4, 5, 6, 7]);

export const alternating = (contextIds: Rule['contextIds'], anchorDate: string, weekdays?: number[]) =>
  rule({ type: 'alternatingWeeks', contextIds, anchorDate, ...(weekdays && { weekdays }) });

export const between = (contextId: string | null, startDate: string, endDate: string) =>
  rule({ type: 'dateRange', contextIds: [contextId], startDate, endDate });

export const onBreak = (wake: Wake, startDate: string, endDate: string) =>
  rule({ type: 'dateRange', contextIds: [], startDate, endDate, wake });

export const otherwise = (contextId: string) => rule({ type: 'otherwise', contextIds: [contextId] });

/** A kind of day whose id is its name. */
export const dayKind = (sort: DayKindSort, name: string, wakes: DayKind['wakes']): DayKind => ({
  id: name,
  name,
  sort,
  wakes,
});

/** The same rule, giving kinds of day where it named places. */
export const givingKinds = (each: Rule): Rule => ({ ...each, contextIds: [], dayKindIds: each.contextIds });

export const inOrder = (...rules: Rule[]) => rules.map((each, order) => ({ ...each, order }));

export const WEEK_ON_WEEK_OFF = [alternating(['A', 'B'], '2027-01-09')];
export const TWO_TWO_THREE = inOrder(alternating(['B', 'A'], '2027-01-09', [2, 3]), ...WEEK_ON_WEEK_OFF);

export const change = (date: string, parts: Partial<ChangeParts>): Command => ({
  type: 'change',
  date,
  parts,
});

/** A skip, an answer of "No alarm", or a whole new choice of place and time. */
export const decide = (
  source: DecisionSource,
  date: string,
  contextId: string | null = null,
  wakeMinutes: number | null = null,
) =>
  source === 'skip' || (contextId ?? wakeMinutes) === null
    ? change(date, { isOff: true })
    : change(date, { contextId, wakeMinutes, isOff: false });

export const swap = (date: string, swapWith: string, parts: Partial<ChangeParts> = {}): Command => ({
  type: 'change',
  date,
  parts,
  swapWith,
});

export const alarmToday = (date: string, wakeMinutes: number, contextId?: string): Command => ({
  type: 'change',
  date,
  parts: { wakeMinutes, ...(contextId && { contextId }) },
  isForToday: true,
});

/** A morning's plan, with its reason in words. */
export function worded(date: string, inputs: PlanInputs & { hour12?: boolean }) {
  const plan = planMorning(date, inputs);
  return { ...plan, reason: reasonWords(plan, inputs) };
}
