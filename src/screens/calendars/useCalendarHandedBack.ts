import { useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import type { ScreenProps } from '../routes';

/** Takes the calendar with which the Calendars screen comes back. */
export function useCalendarHandedBack(choose: (calendarSourceId: string) => void) {
  const { calendarSourceId } = useRoute<ScreenProps<'RuleEditor'>['route']>().params;
  const atFirst = useRef(calendarSourceId);
  const take = useEffectEvent(choose);
  useEffect(() => {
    if (calendarSourceId && calendarSourceId !== atFirst.current) take(calendarSourceId);
  }, [calendarSourceId]);
}
