import axios from 'axios';
import { Platform, TurboModuleRegistry } from 'react-native';

import { createGoogleCalendars } from '../calendars/google/client';

// Google finds Android's client by itself, so there the id only says that one has been made.
const clientId =
  Platform.OS === 'ios'
    ? process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID
    : process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID;

// React Native gives both phones an HTTP cache on disk, which could otherwise keep the events' titles.
axios.defaults.headers.common['Cache-Control'] = 'no-store';

/** Null in a build without a client id, and in Expo Go. */
export const googleCalendars =
  clientId && TurboModuleRegistry.get('RNGoogleSignin')
    ? // eslint-disable-next-line @typescript-eslint/no-require-imports -- an import throws in Expo Go
      createGoogleCalendars(require('./googleAuth').googleAuth)
    : null;
