// The commands that save all of a pattern's rules at once.
import { isRealDate } from '../../planning/days';
import { replaceRepeating, withPatternEdited } from '../../planning/replaceRepeating';
import type { Rule, RuleDraft } from '../../planning/types';
import { cleanRule, MAX_RULES, validateRule } from '../../planning/validation';
import type { FoundLink } from '../../storage/calendars';
import { replaceRules } from '../../storage/inputs';
import type { Stored } from '../../storage/stored';
import type { PhoneStatus } from '../phoneStatus';
import { calendarInputs } from '../planInputs';
import { saveFound } from './calendars';
import { firstMorning } from './records';
import type { Verdict } from './verdict';

interface Drafted {
  rules: RuleDraft[];
  found?: FoundLink[];
}

function saving(
  { rules: drafts, found = [] }: Drafted,
  stored: Stored,
  into: (pattern: Rule[]) => Rule[],
): Verdict {
  const alone = { contexts: stored.contexts, rules: [], calendars: calendarInputs(stored) };
  const [fault] = drafts.flatMap((draft) => Object.values(validateRule(draft, alone)));
  if (fault) return { errors: { form: fault } };
  const rules = into(drafts.map(cleanRule));
  if (rules.length > MAX_RULES) return { errors: { form: 'tooManyRules' } };
  return {
    async write(db) {
      await replaceRules(db, rules);
      await saveFound(db, found, { ...stored, rules });
    },
  };
}

export function judgePattern(
  choice: Drafted & { from: string },
  stored: Stored,
  phone: PhoneStatus,
): Verdict {
  const [{ from }, first] = [choice, firstMorning(stored, phone)];
  if (!isRealDate(from)) return { errors: { from: 'unrealDate' } };
  // Today stays allowed: its morning may have closed while the pattern was being chosen.
  if (from < first && from < phone.now.date) return { errors: { from: 'morningOver' } };
  return saving(choice, stored, (pattern) => replaceRepeating(stored.rules, pattern, from, first));
}

export const judgePatternEdit = (edit: Drafted & { oldIds: string[] }, stored: Stored) =>
  saving(edit, stored, (pattern) => withPatternEdited(stored.rules, edit.oldIds, pattern));
