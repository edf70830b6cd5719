import { t } from '@lingui/core/macro';
import { useState } from 'react';

import { type AlarmErrorCode, SNOOZE_MINUTES } from '../../plugins/system-alarm';
import { haptics } from './haptics';
import { useEngine } from './useApp';
import { phoneReport, useAppState } from './useSnapshot';

export const useIsRinging = () => useAppState((state) => phoneReport(state)?.alarm?.status === 'ringing');

export const useHasRing = () =>
  useAppState((state) => (phoneReport(state)?.alarm?.status ?? 'armed') !== 'armed');

const whyNoSnooze = (code: AlarmErrorCode) =>
  code === 'ERR_ALARM_PERMISSION'
    ? t`It cannot snooze, because alarms are turned off for this app.`
    : t`The phone refused the snooze, so it goes on ringing.`;

/** The alarm that is ringing or snoozed, if any.  */
export function useRing() {
  const engine = useEngine();
  const report = useAppState(phoneReport);
  const morning = useAppState(({ snapshot }) => snapshot?.morning);
  const [refusal, setRefusal] = useState<AlarmErrorCode | null>(null);
  if (!report?.alarm || report.alarm.status === 'armed') return null;
  const { alarm, hour12 } = report;
  return {
    minutes: alarm.shownMinutes,
    context: morning?.date === alarm.date ? morning.context : null,
    hour12,
    snoozeMinutes: SNOOZE_MINUTES,
    snoozedUntil: alarm.status === 'snoozed' ? alarm.atMinutes : null,
    snoozeRefusal: refusal && alarm.status === 'ringing' ? whyNoSnooze(refusal) : undefined,
    stop() {
      haptics.stop();
      void engine.stop();
    },
    snooze() {
      haptics.snooze();
      void engine.snooze().then(setRefusal);
    },
  };
}
