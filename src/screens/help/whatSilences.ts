// What can hide or mute an alarm on each kind of phone, and the page that puts it right.
import { Platform } from 'react-native';

import type { SettingsTopic } from '../../hooks/useAlarmAccess';

export const HINDRANCES = {
  notificationsDenied: Platform.select({
    android: 'Notifications are off, so the alarm rings without its buttons and no warning can reach you.',
    default: 'Notifications are off, so questions and warnings cannot reach you.',
  }),
  fullScreenDenied: 'Full-screen alerts are off, so the alarm cannot fill the lock screen.',
  doNotDisturb: 'Do Not Disturb is set to silence alarms.',
  batteryRestricted:
    'Battery use is restricted for this app, so the alarm cannot ring. Under Battery, choose Unrestricted.',
};

/** Samsung puts apps that are seldom opened to sleep, and offers no way to ask whether it has. */
export const putsAppsToSleep = () =>
  Platform.OS === 'android' && /samsung/i.test(Platform.constants.Manufacturer);

export const NEVER_SLEEPING =
  'Add this app to “Never sleeping apps”, under Battery in your phone’s settings. Otherwise your phone may silence it after a few days.';

/** A setting that the app can read. */
interface Check {
  topic: SettingsTopic;
  title: string;
  fine: string;
  wrong: string;
}

const check = (topic: keyof typeof HINDRANCES, title: string, fine: string): Check => ({
  topic,
  title,
  fine,
  wrong: HINDRANCES[topic],
});

export const CHECKS: Check[] = [
  {
    topic: 'alarms',
    title: 'Alarms',
    fine: 'Allowed',
    wrong: 'Alarms are turned off for this app, so nothing rings.',
  },
  check('notificationsDenied', 'Notifications', 'Allowed'),
  ...(Platform.OS === 'android'
    ? [
        check('fullScreenDenied', 'Full-screen alerts', 'Allowed'),
        check('doNotDisturb', 'Do Not Disturb', 'Not blocking alarms now'),
        check('batteryRestricted', 'Battery use', 'Not restricted'),
      ]
    : []),
];

/** Something that the app cannot see. A browser has no page to open for it. */
export interface Risk {
  title: string;
  advice: string;
  page?: 'app' | 'sound';
  /** Worth saying after a test ring too, which cannot show it. */
  isLikely?: boolean;
}

export const risks = (): Risk[] =>
  Platform.select<Risk[]>({
    android: [
      {
        title: 'Battery savers',
        advice: putsAppsToSleep()
          ? NEVER_SLEEPING
          : 'Some phones stop apps that are seldom opened. Let this one run in the background, and do not let the phone pause it when unused.',
        page: 'app',
        isLikely: putsAppsToSleep(),
      },
      { title: 'Force stop', advice: 'It erases the alarm until you next open the app.', page: 'app' },
      {
        title: 'Alarm volume',
        advice: 'The alarm follows it, not the media volume. At its lowest, the app raises it for the ring.',
        page: 'sound',
      },
    ],
    ios: [
      {
        title: 'Ringer volume',
        advice: 'The alarm follows it. In Settings, go back to the top and open Sounds & Haptics.',
        page: 'app',
      },
      {
        title: 'Hiding or locking the app',
        advice: 'An app that is hidden or requires Face ID may not ring. Hold its icon to change that.',
        page: 'app',
      },
    ],
    default: [
      {
        title: 'A closed tab',
        advice: 'This preview rings only while its tab is open and the device is awake.',
        isLikely: true,
      },
      {
        title: 'A muted tab',
        advice: 'It needs one tap after each load to allow sound, and follows the media volume.',
      },
    ],
  });
