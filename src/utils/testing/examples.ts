import type { Command } from '../engine/commands';
import type { Context, DecisionSource, Rule } from '../planning/types';

/** A context whose id is its name. */
export const place = (name: string, defaultWake: number, more: Partial<Context> = {}): Context => ({
  id: name,
  name,
  defaultWake,
  weekdayWake: {},
  colour: 'amber',
  createdAt: '2027-01-01T00:00:00.000Z',
  ...more,
});

export const A = place('A', 7 * 60);
export const B = place('B', 6 * 60 + 15, { colour: 'sky' });

function rule(fields: Pick<Rule, 'type' | 'contextIds'> & Partial<Rule>): Rule {
  const unset = { anchorDate: null, weekdays: null, startDate: null, endDate: null };
  return { id: JSON.stringify(fields), order: 0, enabled: true, ...unset, ...fields };
}

export const onWeekdays = (contextId: string | null, weekdays = [1, 2, 3, 4, 5]) =>
  rule({ type: 'weekdays', contextIds: [contextId], weekdays });

export const everyDay = (contextId: string) => onWeekdays(contextId, [1, 2, 3, 4, 5, 6, 7]);

export const alternating = (
  contextIds: Rule['contextIds'],
  anchorDate: string,
  weekdays: number[] | null = null,
) => rule({ type: 'alternatingWeeks', contextIds, anchorDate, weekdays });

export const between = (contextId: string, startDate: string, endDate: string) =>
  rule({ type: 'dateRange', contextIds: [contextId], startDate, endDate });

export const inOrder = (...rules: Rule[]) => rules.map((each, order) => ({ ...each, order }));

export const WEEK_ON_WEEK_OFF = [alternating(['A', 'B'], '2027-01-09')];
export const TWO_TWO_THREE = inOrder(alternating(['B', 'A'], '2027-01-09', [2, 3]), ...WEEK_ON_WEEK_OFF);

export const decide = (
  source: DecisionSource,
  date: string,
  contextId: string | null = null,
  wakeMinutes: number | null = null,
): Command => ({ type: 'decide', decision: { date, source, contextId, wakeMinutes } });
