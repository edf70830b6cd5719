// What the planner would make of an edit that has not been saved.
import { linksIn } from '../planning/links';
import { firstChange, liesBetweenItsMornings } from '../planning/lookAhead';
import { planMorning, planMornings } from '../planning/planMorning';
import type { PlanInputs, Rule } from '../planning/types';

/** What an edit would replace among the planner's inputs. */
export type Edit = Partial<Pick<PlanInputs, 'contexts' | 'rules' | 'calendars' | 'decisions'>>;

function edited(inputs: PlanInputs, edit: Edit): PlanInputs {
  const { contexts = inputs.contexts, rules = inputs.rules } = edit;
  const { calendars = inputs.calendars, decisions = inputs.decisions } = edit;
  const isDisconnecting = inputs.calendars?.sourceIds.some((id) => !calendars?.sourceIds.includes(id));
  // Editing a link or disconnecting a calendar takes effect at once, also on an alarm that a sync may not move.
  const endsProtection = isDisconnecting || linksIn(rules) !== linksIn(inputs.rules);
  const protectedAlarms = endsProtection ? [] : inputs.protectedAlarms;
  return { ...inputs, contexts, rules, calendars, decisions, protectedAlarms };
}

export const createPreview = (inputs: PlanInputs) => ({
  plan: (date: string, edit: Edit = {}) => planMorning(date, edited(inputs, edit)),
  plans: (from: string, count: number, edit: Edit) => planMornings(from, count, edited(inputs, edit)),
  /** The first morning that the edit changes, however far off. */
  firstChange: (from: string, edit: Edit) => firstChange(from, inputs, edited(inputs, edit)),
  liesBetweenItsMornings: (rule: Rule, from: string) => liesBetweenItsMornings(rule, inputs, from),
});

export type Preview = ReturnType<typeof createPreview>;
