import { t } from '@lingui/core/macro';
import { randomUUID } from 'expo-crypto';
import equal from 'fast-deep-equal';
import { useMemo, useState } from 'react';

import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFirstMorning, useSnapshot, useSnapshotOnce } from '../../hooks/useSnapshot';
import { type Command, useSubmit } from '../../hooks/useSubmit';
import { shortDate } from '../../utils/format/dates';
import type { FieldErrors } from '../../utils/format/faults';
import { inMyCalendar, type Pattern, type SavedPattern } from '../../utils/patterns';
import {
  interviewOf,
  linkOf,
  openDraft,
  type PatternDraft,
  rulesOf,
  startOf,
} from '../../utils/patterns/draft';
import { hasLink } from '../../utils/planning/links';
import { replaceRepeating, repeatingFrom, withPatternEdited } from '../../utils/planning/replaceRepeating';
import { cleanRule } from '../../utils/planning/validation';

interface Opening {
  pattern: Pattern;
  saved?: SavedPattern;
  from?: string | undefined;
  /** Where a save leads, if not back. */
  onSaved?: () => void;
}

/** The working copy of a new or saved pattern, and what saving it would give. */
export function usePatternEditor({ pattern, saved, from: openedFrom, onSaved }: Opening) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const stored = useSnapshot((snapshot) => snapshot.rules);
  const hasCalendar = useSnapshot(({ calendarSources }) => calendarSources.length > 0);
  const [[first, id]] = useState([useFirstMorning(), randomUUID()] as const);
  const replaced = useSnapshotOnce(({ rules }) => (saved ? [] : repeatingFrom(rules, first)));
  const subject = useMemo(
    () => ({ pattern, saved, contexts, first, id }),
    [pattern, saved, contexts, first, id],
  );
  const [original] = useState(() => openDraft(subject, saved?.from ?? openedFrom ?? first, stored));
  const [draft, setDraft] = useState(original);
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const isEdited = !equal(draft, original);
  const { discarding, leave, askBefore } = useLeaveGuard(isEdited);

  const from = startOf(draft, subject);
  const { questions, answers, unanswered } = interviewOf(draft, subject);
  const linkDraft = useMemo(() => linkOf(draft, subject), [draft, subject]);
  const link = useCalendarLink(linkDraft);
  const rules = useMemo(() => rulesOf(draft, subject)?.map(cleanRule) ?? null, [draft, subject]);
  const oldIds = useMemo(() => saved?.rules.map((rule) => rule.id), [saved]);
  const outcome = useMemo(
    () =>
      rules &&
      (oldIds ? withPatternEdited(stored, oldIds, rules) : replaceRepeating(stored, rules, from, first)),
    [rules, oldIds, stored, from, first],
  );

  function whatIsMissing(): FieldErrors | null {
    if (draft.from !== from) {
      const date = shortDate(first);
      return { from: t`Choose ${date} or a later morning.` };
    }
    if (saved?.until && from > saved.until) {
      const date = shortDate(saved.until);
      return { from: t`This pattern ends on ${date}. Choose an earlier morning.` };
    }
    if (unanswered) return { [unanswered.key]: t`Choose one.` };
    if (!rules) return { painting: t`Give every night a place.` };
    if (pattern !== inMyCalendar) return null;
    // With no calendar, every morning would ring as at the usual place.
    if (!hasCalendar) return { calendarSourceId: t`Connect the calendar that has your nights.` };
    return hasLink(linkDraft)
      ? null
      : { keyword: t`Enter a word from the events’ titles, or choose one calendar.` };
  }

  async function finish(command: Command) {
    if (await submit(command)) leave(onSaved);
  }

  async function save() {
    const missing = whatIsMissing();
    if (missing || !rules) return refuse(missing ?? {});
    const tried = await link.settled();
    if (!tried) return;
    if (tried.errors) return refuse(tried.errors);
    const { found } = tried;
    await finish(
      oldIds ? { type: 'editPattern', oldIds, rules, found } : { type: 'choosePattern', rules, from, found },
    );
  }

  return {
    ...{ subject, draft, isEdited, errors, discarding },
    ...{ from, questions, answers, rules, link, linkDraft },
    /** The repeating rules that a new pattern takes the place of. */
    replaced,
    asksWhen: saved ? saved.isScheduled : replaced.length > 0,
    /** All the rules, once it is saved. */
    outcome,
    change(fields: Partial<PatternDraft>) {
      setDraft((old) => ({ ...old, ...fields }));
      clearErrors();
    },
    save,
    remove: () => finish({ type: 'editPattern', oldIds: oldIds ?? [], rules: [] }),
    /** Goes elsewhere, after asking if that loses an edit. */
    leaveFor: (exit: () => void) => askBefore(() => leave(exit)),
  };
}

export type PatternEditor = ReturnType<typeof usePatternEditor>;
