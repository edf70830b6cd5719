// The commands that change contexts, rules and settings.
import { isRealDate } from '../../planning/days';
import { cleanName } from '../../planning/names';
import { replaceRepeating } from '../../planning/replaceRepeating';
import { withRule } from '../../planning/ruleOrder';
import { formatTime } from '../../planning/time';
import type { Context, FieldErrors, Rule, RuleDraft } from '../../planning/types';
import {
  canDeleteContext,
  cleanRule,
  MAX_RULES,
  TOO_FEW_CONTEXTS,
  TOO_MANY_RULES,
  validateContext,
  validateRule,
} from '../../planning/validation';
import type { FoundLink } from '../../storage/calendars';
import * as inputs from '../../storage/inputs';
import { EARLIEST_EVENING, LATEST_EVENING, type Settings } from '../../storage/schema';
import { saveSettings, type Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import { calendarInputs } from '../planInputs';
import { saveFound } from './calendars';
import { MORNING_IS_OVER } from './decisions';
import { unless, type Verdict } from './verdict';

const firstMorning = ({ phoneState }: Stored, phone: PhoneStatus) =>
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
  return unless(blocked ? { form: TOO_FEW_CONTEXTS } : {}, async (db) => {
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

export function judgePattern(drafts: RuleDraft[], from: string, stored: Stored, phone: PhoneStatus): Verdict {
  const first = firstMorning(stored, phone);
  if (!isRealDate(from)) return { errors: { from: 'Choose a real date.' } };
  // Today stays allowed: its morning may have closed while the pattern was being chosen.
  if (from < first && from < phone.now.date) return { errors: { from: MORNING_IS_OVER } };
  const faults = drafts.flatMap((draft) => Object.values(validateRule(draft, { ...stored, rules: [] })));
  if (faults.length > 0) return { errors: { form: faults[0] } };
  const rules = replaceRepeating(stored.rules, drafts.map(cleanRule), from, first);
  return rules.length > MAX_RULES ? { errors: { form: TOO_MANY_RULES } } : havingRules(rules);
}

export function judgeSettings(change: Partial<Settings>, { hour12 }: PhoneStatus): Verdict {
  const { eveningMinutes: minutes = EARLIEST_EVENING } = change;
  const errors: FieldErrors = {};
  if (!(Number.isInteger(minutes) && minutes >= EARLIEST_EVENING && minutes <= LATEST_EVENING)) {
    const [earliest, latest] = [formatTime(EARLIEST_EVENING, hour12), formatTime(LATEST_EVENING, hour12)];
    errors.eveningMinutes = `Choose a time from ${earliest} to ${latest}.`;
  }
  return unless(errors, (db) => saveSettings(db, change));
}
