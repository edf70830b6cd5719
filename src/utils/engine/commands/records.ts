// The commands that change contexts, rules and settings.
import type { Faults } from '../../planning/faults';
import { cleanName } from '../../planning/names';
import { withRule } from '../../planning/ruleOrder';
import type { Context, Rule, RuleDraft } from '../../planning/types';
import { canDeleteContext, cleanRule, validateContext, validateRule } from '../../planning/validation';
import { acrossPlaces } from '../../planning/wakes';
import type { FoundLink } from '../../storage/calendars';
import type { Database } from '../../storage/database';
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

async function fitKindsTo(db: Database, after: Context[], { contexts, dayKinds }: Stored) {
  if (dayKinds.length === 0 || after.length === contexts.length) return;
  await inputs.replaceDayKinds(
    db,
    dayKinds.map((each) => acrossPlaces(each, contexts, after)),
  );
}

export const judgeContext = (context: Context, stored: Stored) =>
  unless(validateContext(context, stored.contexts), async (db) => {
    await inputs.saveContext(db, { ...context, name: cleanName(context.name) });
    await fitKindsTo(db, [...stored.contexts.filter(({ id }) => id !== context.id), context], stored);
  });

export function judgeDeleteContext(id: string, stored: Stored): Verdict {
  const { contexts, rules, settings } = stored;
  const unassigned = rules.map((rule) => ({
    ...rule,
    contextIds: rule.contextIds.map((old) => (old === id ? null : old)),
  }));
  const blocked = !canDeleteContext(contexts) && contexts.some((context) => context.id === id);
  return unless(blocked ? { form: 'tooFewPlaces' } : {}, async (db) => {
    await inputs.deleteContext(db, id);
    await inputs.replaceRules(db, unassigned);
    await fitKindsTo(
      db,
      contexts.filter((context) => context.id !== id),
      stored,
    );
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
