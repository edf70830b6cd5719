import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { expo } from '../../app.json';
import { alarmLogText, type LoggedMorning } from '../utils/format/alarmLog';
import { shareText, type Sharing } from './shareText';
import { useEngine } from './useApp';
import { useSnapshot } from './useSnapshot';

export const APP_VERSION = expo.version;

function systemName() {
  if (Platform.OS === 'ios') return `iOS ${Platform.Version}`;
  if (Platform.OS !== 'android') return 'browser';
  const { Release, Manufacturer, Model } = Platform.constants;
  return `Android ${Release}, ${Manufacturer} ${Model}`;
}

/** `mornings` is null until the log has been read. */
export function useAlarmLog() {
  const engine = useEngine();
  const alarm = useSnapshot((snapshot) => snapshot.alarm);
  const hindrances = useSnapshot(({ hindrances, permission, alarmError }) => [
    ...(permission === 'granted' ? [] : ['alarmsDenied']),
    ...(alarmError ? [alarmError] : []),
    ...hindrances,
  ]);
  const [mornings, setMornings] = useState<LoggedMorning[] | 'failed' | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [sharing, setSharing] = useState<Sharing | 'failed' | null>(null);

  useEffect(() => {
    let current = true;
    void engine
      .alarmLog()
      .catch(() => 'failed' as const)
      .then((read) => current && setMornings(read));
    return () => {
      current = false;
    };
  }, [engine, alarm, attempt]);

  return {
    mornings,
    sharing,
    retry: () => setAttempt(attempt + 1),
    async share(shown: LoggedMorning[]) {
      const text = alarmLogText({ version: APP_VERSION, system: systemName(), hindrances }, shown);
      try {
        setSharing(await shareText(text));
      } catch {
        setSharing('failed');
      }
    },
  };
}
