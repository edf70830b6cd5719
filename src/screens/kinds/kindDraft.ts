// The working copies of the editors of kinds of day, and what they suggest.
import { t } from '@lingui/core/macro';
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
  testID: string;
  name: string;
  keyword: string;
  wake: KindWake;
}

export const schoolHolidays = (): Suggestion => ({
  testID: 'kind-suggest-School',
  name: t`School holidays`,
  keyword: '',
  wake: 'sunday',
});

export const dayOff = (): Suggestion => ({
  testID: 'kind-suggest-Off',
  name: t`Day off`,
  keyword: t({ message: 'Off', context: 'start of a shift’s title in a calendar' }),
  wake: 'off',
});

export const shiftSuggestions = (): Suggestion[] => [
  {
    testID: 'kind-suggest-Early',
    name: t`Early shift`,
    keyword: t({ message: 'Early', context: 'start of a shift’s title in a calendar' }),
    wake: 5 * 60,
  },
  {
    testID: 'kind-suggest-Late',
    name: t`Late shift`,
    keyword: t({ message: 'Late', context: 'start of a shift’s title in a calendar' }),
    wake: 9 * 60 + 30,
  },
  {
    testID: 'kind-suggest-Night',
    name: t`Night shift`,
    keyword: t({ message: 'Night', context: 'start of a shift’s title in a calendar' }),
    wake: 15 * 60,
  },
  dayOff(),
];

export const notYetAmong = (dayKinds: DayKind[], suggestions: Suggestion[]) =>
  suggestions.filter(({ name }) => dayKinds.every((each) => nameKey(each.name) !== nameKey(name)));

export const everywhere = (contexts: Context[], wake: KindWake): DayKind['wakes'] =>
  Object.fromEntries(contexts.map(({ id }) => [id, wake]));

export const blankKindRule = (type: RuleType, dayKindIds: (string | null)[]): RuleDraft => ({
  ...blank(randomUUID(), type),
  dayKindIds,
});
