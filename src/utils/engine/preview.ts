// What the planner would make of an edit that has not been saved.
import { decisionsOf, type MorningChange, protectedAfter } from '../planning/changes';
import { linksIn } from '../planning/links';
import { firstChange, liesBetweenItsMornings, overlapsShifts } from '../planning/lookAhead';
import { planMorning, planMornings } from '../planning/planMorning';
import type { PlanInputs, Rule } from '../planning/types';

/** What an edit would replace among the planner's inputs. */
export interface Edit extends Partial<
  Pick<PlanInputs, 'contexts' | 'dayKinds' | 'publicHolidays' | 'rules' | 'calendars' | 'decisions'>
> {
  /** In place of the decisions on their own dates. */
  changes?: MorningChange[];
}

function edited(inputs: PlanInputs, { changes = [], ...edit }: Edit): PlanInputs {
  const given = Object.entries(edit).filter(([, value]) => value !== undefined);
  const fresh: PlanInputs = { ...inputs, ...Object.fromEntries(given) };
  const isDisconnecting = inputs.calendars?.sourceIds.some((id) => !fresh.calendars?.sourceIds.includes(id));
  // Editing a link or disconnecting a calendar takes effect at once, also on an alarm that a sync may not move.
  const endsProtection = isDisconnecting || linksIn(fresh.rules) !== linksIn(inputs.rules);
  const others = fresh.decisions.filter(({ date }) => !changes.some((change) => change.date === date));
  return {
    ...fresh,
    decisions: [...others, ...changes.flatMap(decisionsOf)],
    protectedAlarms: endsProtection ? [] : protectedAfter(inputs.protectedAlarms ?? [], changes),
  };
}

export const createPreview = (inputs: PlanInputs) => ({
  plan: (date: string, edit: Edit = {}) => planMorning(date, edited(inputs, edit)),
  plans: (from: string, count: number, edit: Edit) => planMornings(from, count, edited(inputs, edit)),
  /** The first morning that the edit changes, however far off. */
  firstChange: (from: string, edit: Edit) => firstChange(from, inputs, edited(inputs, edit)),
  liesBetweenItsMornings: (rule: Rule, from: string) => liesBetweenItsMornings(rule, inputs, from),
  overlapsShifts: (rule: Rule, from: string) => overlapsShifts(rule, inputs, from),
});

export type Preview = ReturnType<typeof createPreview>;
