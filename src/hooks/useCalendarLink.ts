import { t } from '@lingui/core/macro';
import { useEffect, useMemo, useRef, useState } from 'react';

import { NOTHING_TRIED, queryOf, type Trial } from '../utils/calendars';
import type { FieldErrors } from '../utils/format/faults';
import { givesPlace } from '../utils/planning/kindRules';
import type { CalendarInputs, DayKind, RuleDraft } from '../utils/planning/types';
import { firstAllDayStay, sameLinkAs } from '../utils/planning/votes';
import { useApp } from './useApp';
import { useFirstMorning, useSnapshot } from './useSnapshot';

export const alreadyLinked = () => t`Another rule already links these events. Correct that link instead.`;

/** A calendar that could not be read keeps the matches that are stored. */
function withFound(calendars: CalendarInputs, { found }: Trial): CalendarInputs {
  const kept = calendars.links.filter(
    (old) => !found.some(({ sourceId, ruleId }) => sourceId === old.sourceId && ruleId === old.ruleId),
  );
  return found.length > 0 ? { ...calendars, links: [...kept, ...found] } : calendars;
}

/** Tries an editor's link on the real calendars as it is typed, without storing anything. `dayKinds` has the kind that it gives. */
export function useCalendarLink(draft: RuleDraft, dayKinds?: DayKind[]) {
  const [tryOut] = useState(useApp().calendars.createTryOut);
  const from = useFirstMorning();
  const stored = useSnapshot((snapshot) => snapshot.calendars);
  const { id, calendarSourceId, keyword, dayKindIds } = draft;
  const query = queryOf(draft);
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const isEdited = query !== null && !rules.some((rule) => queryOf(rule) === query);
  const duplicate = isEdited ? sameLinkAs(draft, rules, from) : undefined;
  // A calendar can be connected, or unlocked, from the open editor.
  const readable = useSnapshot(({ calendarSources, unlocked }) =>
    JSON.stringify([unlocked.calendars, calendarSources.map(({ connection }) => connection?.externalId)]),
  );
  const [tried, setTried] = useState<(Trial & { query: string | null }) | null>(null);
  const onScreen = useRef<RuleDraft | null>(null);

  useEffect(() => {
    onScreen.current = draft;
    return () => void (onScreen.current = null);
  }, [draft]);

  useEffect(() => {
    if (!isEdited) return undefined;
    let isLatest = true;
    void tryOut({ id, calendarSourceId, keyword, dayKindIds }, dayKinds).then(
      (trial) => isLatest && setTried({ ...trial, query }),
    );
    return () => void (isLatest = false);
  }, [tryOut, isEdited, id, calendarSourceId, keyword, dayKindIds, dayKinds, query, readable]);

  const trial = isEdited ? tried : null;
  const calendars = useMemo(() => (trial ? withFound(stored, trial) : stored), [stored, trial]);

  function errorsOf(last: Trial): FieldErrors | null {
    if (duplicate) return { keyword: alreadyLinked() };
    if (last.refusal) return { keyword: last.refusal };
    const needsMeaning =
      givesPlace(draft) &&
      !draft.allDay &&
      firstAllDayStay(draft, withFound(stored, last).links, from) !== null;
    return needsMeaning ? { allDay: t`Choose what an all-day event means.` } : null;
  }

  return {
    calendars,
    /** The id of another rule that has this very link. */
    duplicateId: duplicate?.id ?? null,
    isReading: isEdited && trial?.query !== query,
    error: trial?.error ?? null,
    /** What to save with the rule, once the calendars have answered. Null if the editor has moved on meanwhile. */
    async settled() {
      const last = isEdited ? await tryOut(draft, dayKinds) : NOTHING_TRIED;
      return onScreen.current === draft ? { found: last.found, errors: errorsOf(last) } : null;
    },
  };
}

export type TriedLink = ReturnType<typeof useCalendarLink>;
