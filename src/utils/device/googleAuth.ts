import { GoogleSignin, isErrorWithCode, statusCodes } from '@react-native-google-signin/google-signin';
import { Platform } from 'react-native';

import { GOOGLE_SCOPE, type GoogleAuth } from '../calendars/google/client';
import { CalendarError } from '../calendars/ports';

/** Android's DEVELOPER_ERROR: Google knows no client with this package and signing key. */
const UNKNOWN_BUILD = '10';

/** Before every use, since a background run starts with none. */
const configure = () =>
  GoogleSignin.configure({
    scopes: [GOOGLE_SCOPE],
    ...(Platform.OS === 'ios' && { iosClientId: process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID }),
  });

function refusal(error: unknown): never {
  // An iPhone passes on the words of Google's token server.
  if (String(error).includes('invalid_grant')) throw new CalendarError('signedOut');
  const codes = [UNKNOWN_BUILD, statusCodes.PLAY_SERVICES_NOT_AVAILABLE];
  throw isErrorWithCode(error) && codes.includes(error.code) ? new CalendarError('refused') : error;
}

async function signIn() {
  configure();
  await GoogleSignin.hasPlayServices({ showPlayServicesUpdateDialog: true });
  const { data } = await GoogleSignin.signIn();
  if (data && !data.scopes.includes(GOOGLE_SCOPE)) throw new CalendarError('denied');
  return data !== null;
}

/**
 * Once access is revoked, Android's silent sign-in goes on succeeding for a while, and each call for a token
 * opens the consent screen. The library calls that "recovery". Forgetting the user ends it.
 */
async function signOutIfRevoked(error: unknown): Promise<never> {
  if (!String(error).includes('recovery')) throw error;
  await GoogleSignin.signOut();
  throw new CalendarError('signedOut');
}

async function freshToken(refused?: string) {
  configure();
  if (refused) await GoogleSignin.clearCachedAccessToken(refused);
  const { data } = await GoogleSignin.signInSilently();
  if (!data) throw new CalendarError('signedOut');
  return (await GoogleSignin.getTokens().catch(signOutIfRevoked)).accessToken;
}

/** Android rejects a call when a second begins, so callers share one until it ends or is given up on. */
let pending: Promise<string> | null = null;

function token(signal: AbortSignal, refused?: string) {
  const call = (pending ??= freshToken(refused).catch(refusal));
  const forget = () => void (pending === call && (pending = null));
  signal.addEventListener('abort', forget);
  return call.finally(forget);
}

async function signOut() {
  if (!GoogleSignin.hasPreviousSignIn()) return;
  configure();
  try {
    // An iPhone can revoke only for a user that it has restored.
    await GoogleSignin.signInSilently();
    await GoogleSignin.revokeAccess();
  } finally {
    await GoogleSignin.signOut();
  }
}

/** Google's library keeps the tokens. */
export const googleAuth: GoogleAuth = { signIn: () => signIn().catch(refusal), token, signOut };
