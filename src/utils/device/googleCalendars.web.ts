import { AuthRequest, Prompt, ResponseType, revokeAsync } from 'expo-auth-session';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { createGoogleCalendars, GOOGLE_SCOPE } from '../calendars/google/client';
import { CalendarError } from '../calendars/ports';

const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID ?? '';
/** One server in place of all Google's, for tests. */
const origin = process.env.EXPO_PUBLIC_GOOGLE_TEST_SERVER || undefined;

const discovery = {
  authorizationEndpoint: `${origin ?? 'https://accounts.google.com'}/o/oauth2/v2/auth`,
  revocationEndpoint: `${origin ?? 'https://oauth2.googleapis.com'}/revoke`,
};

/** The token lasts as long as the tab does, and no longer than Google's hour. */
const TOKEN = 'google.token';

// The sign-in window comes back to this very page, which hands its address to the page that opened it.
if (clientId) maybeCompleteAuthSession();

async function signIn() {
  const request = new AuthRequest({
    clientId,
    scopes: [GOOGLE_SCOPE],
    redirectUri: location.origin + location.pathname,
    // Google gives a web client a code only against a secret, which a page cannot keep.
    responseType: ResponseType.Token,
    usePKCE: false,
    prompt: Prompt.SelectAccount,
  });
  const result = await request.promptAsync(discovery).catch((error: { code?: string }) => {
    throw new CalendarError(error.code === 'ERR_WEB_BROWSER_BLOCKED' ? 'popupBlocked' : 'failed');
  });
  if (result.type === 'error')
    throw new CalendarError(result.params.error === 'access_denied' ? 'denied' : 'failed');
  if (result.type !== 'success') return false;
  const { access_token: accessToken, scope = '' } = result.params;
  if (!accessToken || !scope.split(' ').includes(GOOGLE_SCOPE)) throw new CalendarError('denied');
  sessionStorage.setItem(TOKEN, accessToken);
  return true;
}

/** A page has no refresh token, so after a refusal only signing in again helps. */
async function token(_signal: AbortSignal, refused?: string) {
  if (sessionStorage.getItem(TOKEN) === refused) sessionStorage.removeItem(TOKEN);
  const held = sessionStorage.getItem(TOKEN);
  if (!held) throw new CalendarError('signedOut');
  return held;
}

async function signOut() {
  const held = sessionStorage.getItem(TOKEN);
  sessionStorage.removeItem(TOKEN);
  if (held) await revokeAsync({ token: held }, discovery);
}

/** Null in a build without a client id. */
export const googleCalendars = clientId
  ? createGoogleCalendars({ signIn, token, signOut }, { origin })
  : null;
