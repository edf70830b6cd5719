// The commands that change contexts, rules and settings.
import type { Faults } from '../../planning/faults';
import { cleanName } from '../../planning/names';
import { withRule } from '../../planning/ruleOrder';
import type { Context, Rule, RuleDraft } from '../../planning/types';
import { canDeleteContext, cleanRule, validateContext, validateRule } from '../../planning/validation';
import type { FoundLink } from '../../storage/calendars';
import * as inputs from '../../storage/inputs';
import { EARLIEST_EVENING, LATEST_EVENING, type Settings } from '../../storage/schema';
import { saveSettings, type Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import { calendarInputs } from '../planInputs';
import { saveFound } from './calendars';
import { unless, type Verdict } from './verdict';

export const firstMorning = ({ phoneState }: Stored, phone: PhoneStatus) =>
  phoneState.progress?.open.date ?? phone.now.date;

export const havingRules = (rules: Rule[]): Verdict => ({ write: (db) => inputs.replaceRules(db, rules) });

export const judgeContext = (context: Context, { contexts }: Stored) =>
  unless(validateContext(context, contexts), (db) =>
    inputs.saveContext(db, { ...context, name: cleanName(context.name) }),
  );

export function judgeDeleteContext(id: string, { contexts, rules, settings }: Stored): Verdict {
  const unassigned = rules.map((rule) => ({
    ...rule,
    contextIds: rule.contextIds.map((old) => (old === id ? null : old)),
  }));
  const blocked = !canDeleteContext(contexts) && contexts.some((context) => context.id === id);
  return unless(blocked ? { form: 'tooFewPlaces' } : {}, async (db) => {
    await inputs.deleteContext(db, id);
    await inputs.replaceRules(db, unassigned);
    const { unanswered } = settings;
    if (typeof unanswered === 'object' && unanswered.contextId === id)
      await saveSettings(db, { unanswered: 'earliest' });
  });
}

export function judgeRule(draft: RuleDraft, found: FoundLink[], stored: Stored, phone: PhoneStatus): Verdict {
  return unless(validateRule(draft, { ...stored, calendars: calendarInputs(stored) }), async (db) => {
    const rules = withRule(stored.rules, cleanRule(draft), firstMorning(stored, phone));
    await inputs.replaceRules(db, rules);
    await saveFound(db, found, { ...stored, rules });
  });
}

export function judgeSettings(change: Partial<Settings>): Verdict {
  const { eveningMinutes: minutes = EARLIEST_EVENING } = change;
  const errors: Faults = {};
  if (!(Number.isInteger(minutes) && minutes >= EARLIEST_EVENING && minutes <= LATEST_EVENING)) {
    errors.eveningMinutes = { code: 'eveningOutOfRange', earliest: EARLIEST_EVENING, latest: LATEST_EVENING };
  }
  return unless(errors, (db) => saveSettings(db, change));
}
