// The phones' calendar ports and their libraries' JavaScript, over native halves that keep state.
import axios from 'axios';
import { NativeModules, PermissionsAndroid, Platform } from 'react-native';

import { GOOGLE_SCOPE } from '../calendars/google/client';

const isAndroid = Platform.OS === 'android';
const phone = { hasAccess: false, allows: true, asked: [], calendars: [], attendeeCalls: 0 };
const google = {
  options: null,
  hasUser: false,
  isRestored: false,
  scopes: [],
  tokens: 0,
  failure: null,
  log: [],
};
const mockAuth = {};

jest.mock('ical.js', () => {
  throw new Error('A phone must not load ical.js');
});
jest.mock('../calendars/google/client', () => ({
  ...jest.requireActual('../calendars/google/client'),
  createGoogleCalendars: (auth) =>
    jest.requireActual('../calendars/google/client').createGoogleCalendars(Object.assign(mockAuth, auth)),
}));
jest.mock('./unreadNotice', () => ({}));
jest.mock('./datedNotices', () => ({}));
jest.mock('expo/virtual/env', () => ({ env: process.env }));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const ask = (what) => (phone.asked.push(what), (phone.hasAccess = phone.allows));
const refuse = (code, message = code) => Promise.reject(Object.assign(new Error(message), { code }));

class NativeEvent {
  async getAttendees() {
    phone.attendeeCalls += 1;
    return this.attendees.map((attendee) => ({ ...attendee }));
  }
}
class NativeCalendar {
  async listEvents(start, end) {
    this.period = [start, end];
    return this.events.map((event) => Object.assign(new NativeEvent(), event));
  }
}
globalThis.expo.modules.CalendarNext = {
  ...{
    ExpoCalendar: NativeCalendar,
    ExpoCalendarEvent: NativeEvent,
    ExpoCalendarAttendee: class {},
    ExpoCalendarReminder: class {},
  },
  // On Android these want leave to write as well, which the app never has.
  getCalendarPermissions: async () => ({ granted: !isAndroid && phone.hasAccess }),
  requestCalendarPermissions: async (writeOnly) => ({
    granted: !isAndroid && !writeOnly && ask('full access'),
  }),
  getCalendars: async (type) =>
    type === 'event' && phone.hasAccess ? phone.calendars : refuse('ERR_PERMISSIONS'),
};
if (isAndroid) {
  jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => phone.hasAccess);
  jest
    .spyOn(PermissionsAndroid, 'request')
    .mockImplementation(async (name) => (ask(name) ? 'granted' : 'never_ask_again'));
}

const user = () => ({ user: { email: 'me@example.com' }, scopes: google.scopes });
NativeModules.RNGoogleSignin = {
  getConstants: () => ({
    SIGN_IN_CANCELLED: 'cancelled',
    SIGN_IN_REQUIRED: 'required',
    PLAY_SERVICES_NOT_AVAILABLE: 'noPlay',
  }),
  configure: async (options) => void (google.options = options),
  playServicesAvailable: async () => true,
  signIn: async () => google.failure?.() ?? ((google.hasUser = true), user()),
  signInSilently: async () =>
    google.failure?.() ??
    (google.options && google.hasUser ? ((google.isRestored = true), user()) : refuse('required')),
  getTokens: async () =>
    google.tokenFailure?.() ??
    (google.isRestored ? { accessToken: `token ${++google.tokens}` } : refuse('getTokens')),
  clearCachedAccessToken: async (token) => void google.log.push(`cleared ${token}`),
  hasPreviousSignIn: () => google.hasUser,
  revokeAccess: async () => void google.log.push(google.isRestored ? 'revoked' : 'nobody to revoke'),
  signOut: async () => void (google.hasUser = false),
};
const network = { type: 'wifi', isConnected: true };
NativeModules.RNCNetInfo.getCurrentState.mockImplementation(async () => ({ ...network }));
const fetching = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No host may be called'));
const requests = [];
axios.defaults.adapter = async (request) => (requests.push(request), { status: 200, data: { items: [] } });

process.env[`EXPO_PUBLIC_GOOGLE_${Platform.OS.toUpperCase()}_CLIENT_ID`] = 'client';
const { calendars } = jest.requireActual('./calendars');
const { device } = calendars.providers;
let signal;
const problemOf = (promise) => promise.catch(({ problem }) => problem);

function addCalendar(events, more = {}) {
  const own = isAndroid ? { isVisible: true, isSynced: true, ownerAccount: 'me@example.com' } : {};
  phone.calendars = [
    Object.assign(new NativeCalendar(), {
      id: '7',
      title: 'Family',
      source: { name: 'Home' },
      events,
      ...own,
      ...more,
    }),
  ];
}

async function read(events, offsetMinutes = 0) {
  addCalendar(events);
  const [calendar] = await device.calendars(signal);
  return calendar.events(
    { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01'), offsetAt: () => offsetMinutes },
    signal,
  );
}

const NIGHT = {
  id: '1',
  title: 'Kids',
  allDay: false,
  startDate: '2027-03-11T18:00:00.000Z',
  endDate: '2027-03-12T08:00:00.000Z',
};

beforeEach(() => {
  ({ signal } = new AbortController());
  Object.assign(phone, { hasAccess: true, allows: true, asked: [], attendeeCalls: 0 });
  Object.assign(google, {
    options: null,
    hasUser: false,
    isRestored: false,
    scopes: [GOOGLE_SCOPE],
    tokens: 0,
    failure: null,
    tokenFailure: null,
    log: [],
  });
});

describe('the phone’s calendars', () => {
  test('only connecting asks for access, and on Android only to read', async () => {
    Object.assign(phone, { hasAccess: false, allows: false });
    expect([await problemOf(device.calendars(signal)), phone.asked]).toEqual(['denied', []]);
    expect(await problemOf(device.connect())).toBe('denied');
    phone.allows = true;
    addCalendar([]);
    expect([await device.connect(), phone.asked[1]]).toEqual([
      true,
      isAndroid ? 'android.permission.READ_CALENDAR' : 'full access',
    ]);
    expect(await device.calendars(signal)).toMatchObject([{ id: '7', title: 'Family', account: 'Home' }]);
  });

  test('a timed event gives its id, title and instants, and nothing else', async () => {
    expect(
      await read([
        { ...NIGHT, location: 'Harley Street', notes: 'Private' },
        { ...NIGHT, title: null, endDate: null },
      ]),
    ).toEqual([
      {
        id: '1',
        title: 'Kids',
        allDay: false,
        start: Date.parse(NIGHT.startDate),
        end: Date.parse(NIGHT.endDate),
      },
      { id: '1', title: '', allDay: false, start: Date.parse(NIGHT.startDate), end: NaN },
    ]);
    expect(phone.calendars[0].period).toEqual(['2027-01-01T00:00:00.000Z', '2028-01-01T00:00:00.000Z']);
  });

  test.each(['arab', 'arabext', 'beng', 'deva', 'mymr'])('dates are read in %s digits', async (system) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem: system });
    const night = { startDate: '2027-03-14T18:56:00.000Z', endDate: '2027-03-15T09:00:00.000Z' };
    const [startDate, endDate] = Object.values(night).map((date) => date.replace(/\d/g, format));
    expect(await read([{ ...NIGHT, startDate, endDate }])).toMatchObject([
      { start: Date.parse(night.startDate), end: Date.parse(night.endDate) },
    ]);
  });

  test.each([
    ['Los Angeles', -480, '2027-01-15T08:00:00.000Z', '2027-01-18T07:59:59.000Z'],
    ['Auckland', 780, '2027-01-14T11:00:00.000Z', '2027-01-17T10:59:59.000Z'],
    ['Auckland, knowing only its winter offset', 720, '2027-01-14T11:00:00.000Z', '2027-01-17T10:59:59.000Z'],
  ])('all day from 15 to 17 January, in %s', async (_, offset, localStart, localEnd) => {
    const [startDate, endDate] = isAndroid
      ? ['2027-01-15T00:00:00.000Z', '2027-01-18T00:00:00.000Z']
      : [localStart, localEnd];
    expect(await read([{ ...NIGHT, allDay: true, startDate, endDate }], offset)).toMatchObject([
      { allDay: true, start: Date.parse('2027-01-15'), end: Date.parse('2027-01-18') },
    ]);
  });

  test('cancelled and declined events are left out, and a series is asked about once', async () => {
    const me = isAndroid ? { email: 'Me@example.com' } : { isCurrentUser: true };
    const sam = isAndroid ? { email: 'sam@example.com' } : { isCurrentUser: false };
    const invitation = (id, mine, sams) => ({
      ...{
        ...NIGHT,
        id,
        attendees: [
          { ...sam, status: sams },
          { ...me, status: mine },
        ],
      },
      ...(isAndroid ? { organizerEmail: sam.email } : { organizer: sam }),
    });
    const events = await read([
      { ...NIGHT, id: 'cancelled', status: isAndroid ? 'canceled' : 'cancelled' },
      { ...NIGHT, id: 'mine', status: 'tentative', organizerEmail: isAndroid ? 'me@example.com' : undefined },
      ...[1, 2].map(() => invitation('declined', 'declined', 'accepted')),
      ...[1, 2].map(() => invitation('accepted', 'accepted', 'declined')),
    ]);
    expect([events.map(({ id }) => id), phone.attendeeCalls]).toEqual([['mine', 'accepted', 'accepted'], 2]);
  });

  test('a calendar that Android shares as free and busy says so', async () => {
    for (const accessLevel of ['freebusy', 'read', undefined]) {
      addCalendar([], { accessLevel });
      expect(await device.calendars(signal)).toMatchObject([{ isBusyOnly: accessLevel === 'freebusy' }]);
    }
  });

  test.each(['isVisible', 'isSynced'])(
    'a calendar without %s is an error, not an empty year',
    async (flag) => {
      addCalendar([], { [flag]: false });
      const [calendar] = await device.calendars(signal);
      expect(await problemOf(calendar.events({}, signal))).toBe('hidden');
    },
  );
});

describe('signing in to Google', () => {
  test('asks to read calendars, and checks that this was allowed', async () => {
    expect(await mockAuth.signIn()).toBe(true);
    expect(google.options).toEqual({ scopes: [GOOGLE_SCOPE], ...(!isAndroid && { iosClientId: 'client' }) });
    google.scopes = ['email'];
    expect(await problemOf(mockAuth.signIn())).toBe('denied');
    google.failure = () => refuse('cancelled');
    expect(await mockAuth.signIn()).toBe(false);
    google.failure = () => refuse('10');
    expect(await problemOf(mockAuth.signIn())).toBe('refused');
  });

  test('a background run restores the user first, and two callers share one call', async () => {
    google.hasUser = true;
    expect(await Promise.all([mockAuth.token(signal), mockAuth.token(signal)])).toEqual([
      'token 1',
      'token 1',
    ]);
    expect([await mockAuth.token(signal, 'token 1'), google.log]).toEqual([
      'token 2',
      isAndroid ? ['cleared token 1'] : [],
    ]);
  });

  test('access that is gone means signed out, and a call that hung is not waited for again', async () => {
    expect(await problemOf(mockAuth.token(signal))).toBe('signedOut');
    google.failure = () => refuse('-10', 'invalid_grant: Token has been expired or revoked.');
    expect(await problemOf(mockAuth.token(signal))).toBe('signedOut');
    const hung = new AbortController();
    google.failure = () => new Promise(() => {});
    void mockAuth.token(hung.signal);
    await new Promise(setImmediate);
    hung.abort();
    Object.assign(google, { failure: null, hasUser: true });
    expect(await mockAuth.token(signal)).toBe('token 1');
  });

  test.each([
    'Failed authentication recovery attempt, probably user-rejected.',
    'Cannot attempt recovery auth because app is not in foreground. NeedPermission',
  ])('revoked access opens the consent screen once at most, where Android says: %s', async (words) => {
    const tokenFailure = jest.fn(() => refuse('getTokens', words));
    Object.assign(google, { hasUser: true, tokenFailure });
    for (let returns = 0; returns < 3; returns++)
      expect(await problemOf(mockAuth.token(signal))).toBe('signedOut');
    expect(tokenFailure).toHaveBeenCalledTimes(1);
  });

  test('a token that fails for the network leaves the user signed in', async () => {
    Object.assign(google, { hasUser: true, tokenFailure: () => refuse('getTokens', 'NetworkError') });
    expect([await problemOf(mockAuth.token(signal)), google.hasUser]).toEqual([undefined, true]);
  });

  test('no reply may be kept in the phone’s HTTP cache', async () => {
    google.hasUser = true;
    await calendars.providers.google.calendars(signal);
    expect(requests.map(({ headers }) => headers.get('Cache-Control'))).toEqual(['no-store']);
  });

  test('the app starts without Google where its native half is missing, as in Expo Go', () => {
    jest.isolateModules(() => {
      delete jest.requireActual('react-native').NativeModules.RNGoogleSignin;
      expect(jest.requireActual('./googleCalendars').googleCalendars).toBeNull();
    });
  });

  test('signing out revokes access, forgets the user even offline, and calls nobody if there is none', async () => {
    await mockAuth.signOut();
    expect(google.options).toBeNull();
    google.hasUser = true;
    await mockAuth.signOut();
    expect([google.log, google.hasUser]).toEqual([['revoked'], false]);
    Object.assign(google, { hasUser: true, failure: () => refuse('7') });
    await mockAuth.signOut().catch(() => {});
    expect(google.hasUser).toBe(false);
  });
});

test('the network is asked about afresh each time, and no host is polled', async () => {
  expect(await calendars.isOnline()).toBe(true);
  network.isConnected = false;
  expect([await calendars.isOnline(), fetching.mock.calls]).toEqual([false, []]);
});
