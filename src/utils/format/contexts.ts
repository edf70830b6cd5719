import { t } from '@lingui/core/macro';

import { formatTime } from '../planning/time';
import { type Context, type Wake, WEEKDAYS } from '../planning/types';
import { weekdaysInWords } from './weekdays';

/** The days that differ from the usual time, as "Fri 07:30 · Weekends off". */
export function exceptionsInWords({ weekdayWake }: Pick<Context, 'weekdayWake'>, hour12: boolean): string {
  const days = new Map<Wake, number[]>();
  for (const weekday of WEEKDAYS) {
    const wake = weekdayWake[weekday] ?? null;
    if (wake !== null) days.set(wake, [...(days.get(wake) ?? []), weekday]);
  }
  return [...days]
    .map(([wake, each]) => {
      const weekdays = weekdaysInWords(each);
      return wake === 'off'
        ? t({ message: `${weekdays} off`, comment: 'No alarm on “Weekends” or on “Mon, Tue”' })
        : `${weekdays} ${formatTime(wake, hour12)}`;
    })
    .join(' · ');
}
