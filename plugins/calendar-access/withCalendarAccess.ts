import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

const WHY =
  'Wake Time Planner reads the calendars that you choose, to work out where you wake up. It never changes them, and keeps no titles or locations.';

/** Never shown. The App Store wants it because expo-calendar's code refers to Reminders. */
const NO_REMINDERS = 'Wake Time Planner reads only calendars. It does not use your reminders.';

/** Google sends the user back to the client's id, read backwards. */
const urlSchemeOf = (clientId: string) => clientId.split('.').reverse().join('.');

/** Calendars are only ever read. Without a client id, Google's plugin would look for a Firebase project. */
const withCalendarAccess: ConfigPlugin = (config) => {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const reading = withPlugins(config, [
    ['expo-calendar', { calendarPermission: WHY, remindersPermission: NO_REMINDERS }],
  ]);
  const signingIn = clientId
    ? withPlugins(reading, [
        ['@react-native-google-signin/google-signin', { iosUrlScheme: urlSchemeOf(clientId) }],
      ])
    : reading;
  return AndroidConfig.Permissions.withBlockedPermissions(signingIn, ['android.permission.WRITE_CALENDAR']);
};

export default withCalendarAccess;
