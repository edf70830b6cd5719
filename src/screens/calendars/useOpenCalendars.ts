import { useNavigation } from '@react-navigation/native';

import { useSnapshot } from '../../hooks/useSnapshot';
import type { Navigation } from '../routes';

/** What is locked leads to the Paywall. Calendars that are connected stay within reach, to be disconnected. */
export function useOpenCalendars() {
  const navigation = useNavigation<Navigation>();
  const isUnlocked = useSnapshot(({ unlocked }) => unlocked.calendars);
  const hasSources = useSnapshot(({ calendarSources }) => calendarSources.length > 0);
  const openPaywall = () => navigation.navigate('Paywall', { wanted: 'calendars' });
  return {
    isUnlocked,
    openPaywall,
    open: () => (isUnlocked || hasSources ? navigation.navigate('Calendars') : openPaywall()),
  };
}
