import { useLocales } from 'expo-localization';
import equal from 'fast-deep-equal';
import { useMemo } from 'react';

import {
  comingHolidays,
  createRegionSearch,
  type Language,
  namesByDate,
  regionName,
} from '../utils/holidays';
import { dayNumber } from '../utils/planning/days';
import { useFirstMorning, useSnapshot } from './useSnapshot';

const LANGUAGE: Language = 'en';

/** It stays the same object while other settings change. */
export const useHolidayChoice = () => useSnapshot(({ settings }) => settings.publicHolidays, equal);

export const useHolidayKind = () =>
  useSnapshot(({ settings, dayKinds }) =>
    dayKinds.find(({ id }) => id === settings.publicHolidays?.dayKindId),
  );

/** The ticked holidays, for a grid. */
export function useHolidayNames() {
  const choice = useHolidayChoice();
  return useMemo(() => (choice ? namesByDate(choice, LANGUAGE) : undefined), [choice]);
}

/** A region's name and its coming holidays. Null for none, and for one that the table lacks. */
export function useRegion(code: string | null) {
  const from = dayNumber(useFirstMorning());
  return useMemo(() => {
    const holidays = code === null ? null : comingHolidays(code, from, LANGUAGE);
    return code !== null && holidays ? { code, name: regionName(code, LANGUAGE), holidays } : null;
  }, [code, from]);
}

export function useRegionSearch(query: string) {
  const [{ regionCode }] = useLocales();
  const search = useMemo(() => createRegionSearch(LANGUAGE, regionCode), [regionCode]);
  return useMemo(() => search(query), [search, query]);
}
