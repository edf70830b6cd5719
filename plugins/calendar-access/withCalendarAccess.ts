import { AndroidConfig, type ConfigPlugin, withPlugins } from 'expo/config-plugins';

/** Google sends the user back to the client's id, read backwards. */
const urlSchemeOf = (clientId: string) => clientId.split('.').reverse().join('.');

/** Calendars are only ever read. Without a client id, Google's plugin would look for a Firebase project. */
const withCalendarAccess: ConfigPlugin = (config) => {
  const clientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  const reading = withPlugins(config, ['expo-calendar']);
  const signingIn = clientId
    ? withPlugins(reading, [
        ['@react-native-google-signin/google-signin', { iosUrlScheme: urlSchemeOf(clientId) }],
      ])
    : reading;
  return AndroidConfig.Permissions.withBlockedPermissions(signingIn, ['android.permission.WRITE_CALENDAR']);
};

export default withCalendarAccess;
