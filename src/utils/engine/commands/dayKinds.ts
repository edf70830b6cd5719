// The commands that change kinds of day.
import { withDayKind, withoutKind } from '../../planning/kindRules';
import { cleanName } from '../../planning/names';
import { renumbered } from '../../planning/ruleOrder';
import type { DayKind, RuleDraft } from '../../planning/types';
import { validateDayKind } from '../../planning/validation';
import type { FoundLink } from '../../storage/calendars';
import * as inputs from '../../storage/inputs';
import { saveSettings, type Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import { havingRules, judgeRule } from './records';
import { unless, type Verdict } from './verdict';

export interface DayKindRequest {
  dayKind: DayKind;
  /** A rule that gives it, with what the rule's link has `found`. */
  rule?: RuleDraft;
  found?: FoundLink[];
  /** Or the rule that no longer does. */
  dropsRuleId?: string;
}

/** A kind keeps its sort, since its links have found their events by it. */
function onceSaved(draft: DayKind, { dayKinds }: Stored) {
  const { sort } = dayKinds.find(({ id }) => id === draft.id) ?? draft;
  return withDayKind(dayKinds, { ...draft, name: cleanName(draft.name), sort });
}

export const judgeDayKind = (draft: DayKind, stored: Stored) =>
  unless(validateDayKind(draft, stored.dayKinds), (db) =>
    inputs.replaceDayKinds(db, onceSaved(draft, stored)),
  );

/** Both are saved or neither, so no morning is ever planned from the one without the other. */
export function judgeDayKindAndRule(request: DayKindRequest, stored: Stored, phone: PhoneStatus): Verdict {
  const { dayKind, rule, found = [], dropsRuleId } = request;
  const ofKind = judgeDayKind(dayKind, stored);
  if ('errors' in ofKind || !(rule ?? dropsRuleId)) return ofKind;
  const ofRule = rule
    ? judgeRule(rule, found, { ...stored, dayKinds: onceSaved(dayKind, stored) }, phone)
    : havingRules(renumbered(stored.rules.filter(({ id }) => id !== dropsRuleId)));
  if ('errors' in ofRule) return ofRule;
  return {
    async write(db) {
      await ofKind.write(db);
      await ofRule.write(db);
    },
  };
}

export const judgeDeleteDayKind = (id: string, { dayKinds, rules, changes, settings }: Stored): Verdict => ({
  async write(db) {
    await inputs.replaceDayKinds(
      db,
      dayKinds.filter((each) => each.id !== id),
    );
    await inputs.replaceRules(db, renumbered(withoutKind(rules, id)));
    if (settings.publicHolidays?.dayKindId === id) await saveSettings(db, { publicHolidays: null });
    const chosen = changes.filter(({ dayKindId }) => dayKindId === id);
    await inputs.saveChanges(
      db,
      chosen.map((change) => ({ ...change, dayKindId: null })),
    );
  },
});
