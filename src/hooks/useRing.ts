import { MINUTE } from '../../plugins/system-alarm/logic/clock';
import { SNOOZE_MINUTES } from '../../plugins/system-alarm/logic/ledger';
import { modulo } from '../utils/planning/days';
import { haptics } from './haptics';
import { useEngine } from './useEngine';
import { phoneReport, useAppState } from './useSnapshot';

export const useIsRinging = () => useAppState((state) => phoneReport(state)?.alarm?.status === 'ringing');

/** The alarm that is ringing or snoozed, if any.  */
export function useRing() {
  const engine = useEngine();
  const report = useAppState(phoneReport);
  const morning = useAppState(({ snapshot }) => snapshot?.morning);
  if (!report?.alarm || report.alarm.status === 'armed') return null;
  const { alarm, now, hour12 } = report;
  return {
    minutes: alarm.minutes,
    place: morning?.date === alarm.date ? morning.place : null,
    hour12,
    snoozeMinutes: SNOOZE_MINUTES,
    snoozedUntil:
      alarm.status === 'snoozed' ? modulo(Math.floor(alarm.at / MINUTE) + now.offsetMinutes, 1440) : null,
    stop() {
      haptics.stop();
      void engine.stop();
    },
    snooze() {
      haptics.snooze();
      void engine.snooze();
    },
  };
}

export type Ring = NonNullable<ReturnType<typeof useRing>>;
