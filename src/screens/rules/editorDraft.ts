// The rule editor's working copy, and what the editor asks beyond the rule's own validation.
import type { Preview } from '../../hooks/usePreview';
import type { FieldErrors } from '../../utils/format/faults';
import { isRealDate } from '../../utils/planning/days';
import { isBreak } from '../../utils/planning/ruleTypes';
import type { Rule, RuleDraft, RuleType } from '../../utils/planning/types';

export interface EditorDraft extends RuleDraft {
  /** The user has said that the rule holds before its anchor too. */
  startsNow?: boolean;
  /** A new break whose alarm has not been chosen yet. */
  needsAlarm?: boolean;
}

export interface FieldsProps {
  draft: EditorDraft;
  errors: FieldErrors;
  /** The draft is a break whose time is later than some of its mornings, and earlier than others. */
  asksAboutLater?: boolean;
  /** The draft is a break in which a shift would ring. */
  asksAboutShifts?: boolean;
  /** Also clears the errors of these fields, and of those named as `mended`. */
  change: (fields: Partial<EditorDraft>, ...mended: string[]) => void;
}

/** The types with one place. */
export const LINKABLE: Record<RuleType, boolean> = {
  ...{ weekdays: true, dateRange: true, monthlyWeekends: true, otherwise: true, calendar: true },
  ...{ alternatingWeeks: false, cycle: false, weekParity: false },
};

export const blank = (id: string, type: RuleType): EditorDraft => ({
  id,
  type,
  order: 0,
  enabled: true,
  contextIds: [],
});

/** A saved rule has answered the editor's questions. A break can do without a place that was deleted. */
export function draftOf(rule: Rule, preview: Preview, first: string): EditorDraft {
  if (!isBreak(rule)) return { ...rule, startsNow: true };
  const placed = { ...rule, contextIds: rule.contextIds.filter(Boolean) };
  return {
    ...placed,
    ...(preview.liesBetweenItsMornings(placed, first) && { keepsLater: Boolean(rule.keepsLater) }),
    ...(preview.overlapsShifts(placed, first) && { overShifts: Boolean(rule.overShifts) }),
  };
}

/** A rule runs backwards from its anchor too, which nobody expects of a date next month. */
export const mustSayWhenItStarts = ({ anchorDate, startDate, startsNow }: EditorDraft, first: string) =>
  Boolean(anchorDate && isRealDate(anchorDate) && anchorDate > first && !startDate && !startsNow);
