import moment from 'moment';
import { useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { bandAt, themeFor } from '../utils/theme/theme';
import { phoneReport, useAppState } from './useSnapshot';

/** The theme for the hour. Until the phone has said what time it is, JavaScript's clock picks the sky. */
export function useSkyTheme() {
  const [launchMinutes] = useState(() => moment().hours() * 60);
  const band = useAppState((state) => bandAt(phoneReport(state)?.now.minutes ?? launchMinutes));
  const [reduceMotion, setReduceMotion] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduceMotion);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setReduceMotion);
    return () => subscription.remove();
  }, []);
  return useMemo(() => themeFor(band, reduceMotion), [band, reduceMotion]);
}
