import { useLocales } from 'expo-localization';
import equal from 'fast-deep-equal';
import { useMemo } from 'react';

import { comingHolidays, createRegionSearch, namesByDate, regionName } from '../utils/holidays';
import { dayNumber } from '../utils/planning/days';
import { useFirstMorning, useSnapshot } from './useSnapshot';

const useLanguage = () => useSnapshot(({ language }) => language);

/** It stays the same object while other settings change. */
export const useHolidayChoice = () => useSnapshot(({ settings }) => settings.publicHolidays, equal);

export const useHolidayKind = () =>
  useSnapshot(({ settings, dayKinds }) =>
    dayKinds.find(({ id }) => id === settings.publicHolidays?.dayKindId),
  );

/** The ticked holidays, for a grid. */
export function useHolidayNames() {
  const choice = useHolidayChoice();
  const language = useLanguage();
  return useMemo(() => (choice ? namesByDate(choice, language) : undefined), [choice, language]);
}

/** A region's name and its coming holidays. Null for none, and for one that the table lacks. */
export function useRegion(code: string | null) {
  const from = dayNumber(useFirstMorning());
  const language = useLanguage();
  return useMemo(() => {
    const holidays = code === null ? null : comingHolidays(code, from, language);
    return code !== null && holidays ? { code, name: regionName(code, language), holidays } : null;
  }, [code, from, language]);
}

export function useRegionSearch(query: string) {
  const [{ regionCode }] = useLocales();
  const language = useLanguage();
  const search = useMemo(() => createRegionSearch(language, regionCode), [language, regionCode]);
  return useMemo(() => search(query), [search, query]);
}
