// The working copies of the editors of kinds of day, and what they suggest.
import { randomUUID } from 'expo-crypto';

import { nameKey } from '../../utils/planning/names';
import type { Context, DayKind, KindWake, RuleDraft, RuleType } from '../../utils/planning/types';
import { blank } from '../rules/editorDraft';

export interface KindDraft extends DayKind {
  isLinked: boolean;
  calendarSourceId: string | null;
  keyword: string;
}

export interface Suggestion {
  name: string;
  keyword: string;
  wake: KindWake;
}

export const SCHOOL_HOLIDAYS: Suggestion = { name: 'School holidays', keyword: '', wake: 'sunday' };
export const DAY_OFF: Suggestion = { name: 'Day off', keyword: 'Off', wake: 'off' };
export const SHIFTS: Suggestion[] = [
  { name: 'Early shift', keyword: 'Early', wake: 5 * 60 },
  { name: 'Late shift', keyword: 'Late', wake: 9 * 60 + 30 },
  { name: 'Night shift', keyword: 'Night', wake: 15 * 60 },
  DAY_OFF,
];

export const notYetAmong = (dayKinds: DayKind[], suggestions: Suggestion[]) =>
  suggestions.filter(({ name }) => dayKinds.every((each) => nameKey(each.name) !== nameKey(name)));

export const everywhere = (contexts: Context[], wake: KindWake): DayKind['wakes'] =>
  Object.fromEntries(contexts.map(({ id }) => [id, wake]));

export const blankKindRule = (type: RuleType, dayKindIds: (string | null)[]): RuleDraft => ({
  ...blank(randomUUID(), type),
  dayKindIds,
});
