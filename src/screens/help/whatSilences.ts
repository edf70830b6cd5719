// What can hide or mute an alarm on each kind of phone, and the page that puts it right.
import { msg, t } from '@lingui/core/macro';
import { Platform } from 'react-native';

import type { SettingsTopic } from '../../hooks/useAlarmAccess';

const HINDRANCES = {
  notificationsDenied: Platform.select({
    android: msg`Notifications are off, so the alarm rings without its buttons and no warning can reach you.`,
    default: msg`Notifications are off, so questions and warnings cannot reach you.`,
  }),
  fullScreenDenied: msg`Full-screen alerts are off, so the alarm cannot fill the lock screen.`,
  doNotDisturb: msg`Do Not Disturb is set to silence alarms.`,
  batteryRestricted: msg`Battery use is restricted for this app, so the alarm cannot ring. Under Battery, choose Unrestricted.`,
};

export const hindranceWords = (hindrance: keyof typeof HINDRANCES) => t(HINDRANCES[hindrance]);

/** Samsung puts apps that are seldom opened to sleep, and offers no way to ask whether it has. */
export const putsAppsToSleep = () =>
  Platform.OS === 'android' && /samsung/i.test(Platform.constants.Manufacturer);

export const NEVER_SLEEPING = msg`In the phone’s Battery settings, add this app to “Never sleeping apps”, or it may fall silent after a few days.`;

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
  wrong: hindranceWords(topic),
});

export const checks = (): Check[] => [
  {
    topic: 'alarms',
    title: t`Alarms`,
    fine: t`Allowed`,
    wrong: t`Alarms are turned off for this app, so nothing rings.`,
  },
  check('notificationsDenied', t`Notifications`, t`Allowed`),
  ...(Platform.OS === 'android'
    ? [
        check('fullScreenDenied', t`Full-screen alerts`, t`Allowed`),
        check('doNotDisturb', t`Do Not Disturb`, t`Not blocking alarms now`),
        check('batteryRestricted', t`Battery use`, t`Not restricted`),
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
        title: t`Battery savers`,
        advice: putsAppsToSleep()
          ? t(NEVER_SLEEPING)
          : t`Some phones stop seldom opened apps. Let this one run in the background, and never pause when unused.`,
        page: 'app',
        isLikely: putsAppsToSleep(),
      },
      {
        title: t({ message: 'Force stop', comment: 'As Android’s settings call it' }),
        advice: t`It erases the alarm until you next open the app.`,
        page: 'app',
      },
      {
        title: t`Alarm volume`,
        advice: t`The alarm follows it, not the media volume. At its lowest, the app raises it for the ring.`,
        page: 'sound',
      },
    ],
    ios: [
      {
        title: t`Ringer volume`,
        advice: t`The alarm follows it. In Settings, go back to the top and open Sounds & Haptics.`,
        page: 'app',
      },
      {
        title: t`Hiding or locking the app`,
        advice: t`An app that is hidden or requires Face ID may not ring. Hold its icon to change that.`,
        page: 'app',
      },
    ],
    default: [
      {
        title: t`A closed tab`,
        advice: t`This preview rings only while its tab is open and the device is awake.`,
        isLikely: true,
      },
      {
        title: t`A muted tab`,
        advice: t`It needs one tap after each load to allow sound, and follows the media volume.`,
      },
    ],
  });
