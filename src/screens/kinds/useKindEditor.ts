import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';

import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useDraft } from '../../hooks/useDraft';
import { type ScreenSnapshot, useSnapshot, useSnapshotOnce } from '../../hooks/useSnapshot';
import { faultWords } from '../../utils/format/faults';
import { withDayKind } from '../../utils/planning/kindRules';
import { hasLink } from '../../utils/planning/links';
import { isTimeOfDay } from '../../utils/planning/time';
import type { RuleDraft } from '../../utils/planning/types';
import type { Routes } from '../routes';
import {
  blankKindRule,
  everywhere,
  type KindDraft,
  notYetAmong,
  schoolHolidays,
  shiftSuggestions,
} from './kindDraft';
import { useRulesOnceSaved, useRulesWithout } from './useRulesOnceSaved';

/** A new shift reads the calendar that the others do. */
function opening({ id, sort, calendarSourceId }: Routes['DayKind'], snapshot: ScreenSnapshot) {
  const { contexts, dayKinds, rules } = snapshot;
  const linkOf = (kindId: string) => rules.find((rule) => hasLink(rule) && rule.dayKindIds?.[0] === kindId);
  const stored = dayKinds.find((each) => each.id === id);
  const suggestions = sort === 'shift' ? shiftSuggestions() : [schoolHolidays()];
  const [suggested] = stored
    ? suggestions.filter(({ name }) => name === stored.name)
    : notYetAmong(dayKinds, suggestions);
  const dayKind = stored ?? {
    id: randomUUID(),
    sort,
    name: suggested?.name ?? '',
    wakes: suggested ? everywhere(contexts, suggested.wake) : {},
  };
  const link = linkOf(dayKind.id);
  const others = stored || sort !== 'shift' ? [] : dayKinds.filter((each) => each.sort === sort);
  const source =
    calendarSourceId ?? (link ?? others.map((each) => linkOf(each.id)).find(Boolean))?.calendarSourceId;
  const draft: KindDraft = {
    ...dayKind,
    isLinked: Boolean(source),
    calendarSourceId: source ?? null,
    keyword: (link ?? suggested)?.keyword ?? '',
  };
  return { draft, isNew: !stored, rule: link ?? blankKindRule('calendar', [dayKind.id]) };
}

/** A kind and its calendar link, which are previewed and saved together. */
export function useKindEditor(params: Routes['DayKind']) {
  const opened = useSnapshotOnce((snapshot) => opening(params, snapshot));
  const editor = useDraft(() => opened.draft);
  const { id, name, sort, wakes, isLinked, calendarSourceId, keyword } = editor.draft;
  const stored = useSnapshot((snapshot) => snapshot.dayKinds);
  const dayKind = useMemo(() => ({ id, name, sort, wakes }), [id, name, sort, wakes]);
  const dayKinds = useMemo(() => withDayKind(stored, dayKind), [stored, dayKind]);
  const reads = isLinked ? calendarSourceId : null;
  const rule: RuleDraft = useMemo(
    () => ({ ...opened.rule, calendarSourceId: reads, keyword: reads && keyword }),
    [opened, reads, keyword],
  );
  // Events are matched by the kind's sort alone, so typing its name reads nothing again.
  const [matchedAs] = useState([dayKind]);
  const link = useCalendarLink(rule, matchedAs);
  const [linked, unlinked] = [useRulesOnceSaved(rule, dayKinds), useRulesWithout(rule.id)];
  const rules = isLinked ? linked : unlinked;
  const hasTimes = Object.values(wakes).every((wake) => typeof wake !== 'number' || isTimeOfDay(wake));

  async function save(exit?: () => void) {
    if (!isLinked) return editor.finish({ type: 'saveDayKind', dayKind, dropsRuleId: rule.id }, exit);
    if (!reads) return editor.refuse({ calendarSourceId: faultWords('kindCalendarMissing') });
    const tried = await link.settled();
    if (tried?.errors) return editor.refuse(tried.errors);
    if (tried) await editor.finish({ type: 'saveDayKind', dayKind, rule, found: tried.found }, exit);
  }

  return {
    ...editor,
    isNew: opened.isNew,
    ruleId: rule.id,
    link,
    edit: rules && hasTimes ? { dayKinds, rules, calendars: link.calendars } : null,
    save,
  };
}

export type KindEditor = ReturnType<typeof useKindEditor>;
