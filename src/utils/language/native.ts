// The words that native code shows. plugins/native-words runs this file alone, so it imports only the macro.
import { msg } from '@lingui/core/macro';

// eslint-disable-next-line lingui/no-unlocalized-strings -- a blank that Android fills in
const minutes = '%1$d';

const checkTitle = msg`Check your alarm`;
const checkBody = msg`Open Wake Time Planner.`;
const readsCalendars = msg`Wake Time Planner reads the calendars that you choose, to work out where you wake up. It never changes them, and keeps no titles or locations.`;
/** Never shown. The App Store wants it because expo-calendar's code refers to Reminders. */
const noReminders = msg`Wake Time Planner reads only calendars. It does not use your reminders.`;

const stop = msg`Stop`;

export const androidAlarm = {
  system_alarm_stop: stop,
  system_alarm_snooze: msg`Snooze ${minutes} min`,
  // The list brings all other notifications' words. These are for when there is none.
  system_alarm_check_title: checkTitle,
  system_alarm_check_body: checkBody,
  system_alarm_unreadable_title: msg`Your alarms may not ring`,
  system_alarm_unreadable_body: msg`The saved alarms cannot be read. Open the app to arm them again.`,
  system_alarm_channel_ringing: msg({ message: 'Ringing alarm', comment: 'A kind of notification' }),
  system_alarm_channel_sounding: msg({
    message: 'Backup alarm sound',
    comment: 'A kind of notification: it sounds if the usual ring fails',
  }),
  system_alarm_channel_messages: msg({
    message: 'Questions and warnings',
    comment: 'A kind of notification',
  }),
  system_alarm_channel_silent: msg`Questions and warnings without sound`,
};

export const iphoneAlarm = {
  // The ring's buttons have English keys, which is what iOS shows should it not find the table.
  Stop: stop,
  Snooze: msg({ message: 'Snooze', comment: 'A button on the ringing alarm' }),
  stop_intent: msg`Stop alarm`,
  snooze_intent: msg`Snooze alarm`,
  check_title: checkTitle,
  check_body: checkBody,
};

export const iphonePurposes = {
  NSAlarmKitUsageDescription: msg`Wake Time Planner sets one alarm for each morning, at the time for the place where you wake up.`,
  NSCalendarsUsageDescription: readsCalendars,
  NSCalendarsFullAccessUsageDescription: readsCalendars,
  NSRemindersUsageDescription: noReminders,
  NSRemindersFullAccessUsageDescription: noReminders,
};

/** Where a widget, tile or complication is chosen. */
export const widgetName = { widget_name: msg`Wake time` };
export const widgetDescription = {
  widget_description: msg({
    message: 'When your next morning starts, and where.',
    comment: 'Describes the widget',
  }),
};

/** What a watch or widget shows. The app also sends these with its message. */
export const face = {
  today: msg`Today`,
  tomorrow: msg`Tomorrow`,
  noAlarm: msg`No alarm`,
  noAlarmShort: msg({ message: 'Off', context: 'watch face', comment: 'No alarm. At most 7 characters' }),
  snoozed: msg`Snoozed`,
  snoozedShort: msg({ message: 'Snoozed', context: 'watch face', comment: 'At most 7 characters' }),
  confirm: msg({ message: 'Open phone to confirm', comment: 'On a watch or widget: two short lines' }),
  confirmShort: msg({
    message: 'Confirm',
    context: 'watch face',
    comment: 'Check the alarm on the phone. At most 7 characters',
  }),
};

export const wearFace = {
  phone: msg({ message: 'Phone', context: 'watch face', comment: 'Above "Confirm". At most 7 characters' }),
};
