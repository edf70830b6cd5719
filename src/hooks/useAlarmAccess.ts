import type { Hindrance } from '../../plugins/system-alarm';
import { haptics } from './haptics';
import { useApp } from './useApp';
import { useSnapshot } from './useSnapshot';

export type SettingsTopic = 'alarms' | Hindrance;

/** What the system allows, and the ways to put it right. */
export function useAlarmAccess() {
  const { engine, requestNotificationPermission } = useApp();
  return {
    permission: useSnapshot(({ permission }) => permission),
    alarmError: useSnapshot(({ alarmError }) => alarmError),
    hindrances: useSnapshot(({ hindrances }) => hindrances),
    allowAlarms: () => engine.requestAlarmPermission().then(haptics.arming),
    allowNotifications: requestNotificationPermission,
    openSettings: (topic: SettingsTopic) => void engine.openSettings(topic),
    retry: () => void engine.refresh().then(haptics.arming),
  };
}
