import type { Hindrance } from '../../plugins/system-alarm/contract';
import { haptics } from './haptics';
import { useEngine } from './useEngine';
import { useSnapshot } from './useSnapshot';

/** What the system allows, and the ways to put it right. */
export function useAlarmAccess() {
  const engine = useEngine();
  return {
    permission: useSnapshot(({ permission }) => permission),
    alarmError: useSnapshot(({ alarmError }) => alarmError),
    hindrances: useSnapshot(({ hindrances }) => hindrances),
    allowAlarms: () => engine.requestAlarmPermission().then(haptics.arming),
    allowNotifications: engine.requestNotificationPermission,
    openSettings: (topic: 'alarms' | Hindrance) => void engine.openSettings(topic),
    retry: () => void engine.refresh().then(haptics.arming),
  };
}
