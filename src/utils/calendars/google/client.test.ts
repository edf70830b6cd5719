import { GoogleServer } from '../../testing/fakes/GoogleServer';
import { CalendarError } from '../ports';
import { createGoogleCalendars } from './client';

const server = new GoogleServer();
const PERIOD = { start: Date.parse('2027-01-01'), end: Date.parse('2028-01-01'), offsetAt: () => 0 };
const ID = 'en.uk#holiday/kids@group.v.calendar.google.com';
const night = (id, more = {}) => ({
  ...{ id, summary: 'Kids', location: 'Harley Street' },
  ...{
    start: { dateTime: '2027-03-11T18:00:00+01:00' },
    end: { dateTime: '2027-03-12T08:00:00+01:00' },
    ...more,
  },
});
const nights = (count) => Array.from({ length: count }, (_, index) => night(`${index}`));
const eventRequests = () => server.requests.filter(({ url }) => url.pathname.endsWith('/events'));

beforeAll(() => server.start());
beforeEach(() => server.reset());
afterAll(() => server.stop());

/** A phone's sign-in: it holds a token, and gets another when that one is refused. */
async function open(events, { refresh = () => server.issueToken(), ...options } = {}) {
  server.calendars.push({ id: ID, summary: 'Family', events });
  let held = server.issueToken();
  const auth = { token: async (_signal, refused) => (refused === held ? (held = refresh()) : held) };
  const google = createGoogleCalendars(auth, { origin: server.url, backoffMs: 1, ...options });
  const calendars = await google.calendars(new AbortController().signal);
  const read = (signal = new AbortController().signal) => calendars.at(-1).events(PERIOD, signal);
  return { calendars, read, problem: (signal) => read(signal).catch(({ problem }) => problem) };
}

test('reads timed and all-day events, and drops the cancelled and the declined', async () => {
  const { read } = await open([
    night('timed', { visibility: 'private' }),
    night('days', { start: { date: '2027-01-15' }, end: { date: '2027-01-18' } }),
    night('others declined', {
      summary: undefined,
      attendees: [{ responseStatus: 'declined' }, { self: true, responseStatus: 'accepted' }],
    }),
    night('declined', { attendees: [{ self: true, responseStatus: 'declined' }] }),
    { id: 'cancelled', status: 'cancelled' },
  ]);
  const timed = {
    allDay: false,
    start: Date.parse('2027-03-11T17:00Z'),
    end: Date.parse('2027-03-12T07:00Z'),
  };
  expect(await read()).toEqual([
    { id: 'timed', title: 'Kids', ...timed },
    {
      id: 'days',
      title: 'Kids',
      allDay: true,
      start: Date.parse('2027-01-15'),
      end: Date.parse('2027-01-18'),
    },
    { id: 'others declined', title: '', ...timed },
  ]);
  expect(eventRequests()[0].url.search).not.toMatch(/location|description|ya29/);
});

test('working locations, birthdays and focus time are left out, and other types count', async () => {
  const types = ['workingLocation', 'birthday', 'focusTime', 'default', 'outOfOffice', 'fromGmail'];
  const { read } = await open(types.map((eventType) => night(eventType, { summary: 'Home', eventType })));
  expect((await read()).map(({ id }) => id)).toEqual(['default', 'outOfOffice', 'fromGmail']);
});

test('the occurrences of a series share its id', async () => {
  const { read } = await open(['0311', '0318'].map((day) => night(`s_${day}`, { recurringEventId: 's' })));
  expect((await read()).map(({ id }) => id)).toEqual(['s', 's']);
});

test('each calendar has the primary one’s id as its account, and says if it shows only free and busy', async () => {
  server.calendars.push(
    { id: 'alex@example.com', summary: 'Alex', accessRole: 'freeBusyReader', events: [] },
    { id: 'sam@example.com', summary: 'Sam', accessRole: 'owner', primary: true, events: [] },
  );
  expect((await open([])).calendars).toMatchObject(
    [true, false, false].map((isBusyOnly) => ({ account: 'sam@example.com', isBusyOnly })),
  );
});

test('an event whose times cannot be read is passed on as broken', async () => {
  const { read } = await open([]);
  const broken = [
    null,
    { id: 7 },
    night('a', { start: { dateTime: 'banana' } }),
    night('b', { end: undefined }),
  ];
  const items = [
    ...broken,
    night('c', { end: { date: '2027-03-12' } }),
    night('d', { start: { dateTime: '2027-03-11T18:00:00' } }),
  ];
  server.faults = [{ body: JSON.stringify({ items }) }];
  expect((await read()).map(({ start, end }) => start + end)).toEqual(items.map(() => NaN));
});

test('pages through calendars and events, past an empty page', async () => {
  server.pageSize = 2;
  server.calendars = ['a', 'b'].map((id) => ({ id, summary: id, events: [] }));
  const { calendars, read } = await open(nights(5));
  server.faults = [{ body: '{"nextPageToken":"0"}' }];
  expect([calendars.map(({ title }) => title), (await read()).map(({ id }) => id).join('')]).toEqual([
    ['a', 'b', 'Family'],
    '01234',
  ]);
});

test('stops paging once it is past the limit', async () => {
  const { read } = await open(nights(30_000));
  expect([(await read()).length, eventRequests().length]).toEqual([22_500, 9]);
}, 30_000);

test('a 401 gets one new token, and a second means signed out', async () => {
  const { read } = await open(nights(1));
  server.validTokens.clear();
  expect([(await read()).length, server.issuedTokens.length]).toEqual([1, 2]);
  const { problem } = await open([], { refresh: () => 'revoked' });
  server.validTokens.clear();
  server.requests.length = 0;
  expect([await problem(), eventRequests().length]).toEqual(['signedOut', 2]);
});

test('backs off on rate limits and server errors, each time for longer', async () => {
  const { read } = await open(nights(1), { backoffMs: 20 });
  server.faults = [{ status: 403, reason: 'rateLimitExceeded' }, { status: 429 }, { status: 503 }];
  expect(await read()).toHaveLength(1);
  const times = eventRequests().map(({ at }) => at);
  expect([20, 40, 80].map((least, index) => times[index + 1] - times[index] >= least - 1)).toEqual([
    true,
    true,
    true,
  ]);
});

test.each([
  ['busy', 5, Array(9).fill({ status: 500 })],
  ['denied', 2, [{ status: 403, reason: 'insufficientPermissions' }]],
  ['refused', 2, [{ status: 403, reason: 'accessNotConfigured' }]],
  ['missing', 2, [{ status: 404, reason: 'notFound' }]],
  ['timedOut', 2, ['hang']],
  ['incomplete', 2, ['cut']],
  ['incomplete', 2, [{ body: '{"items":[{"id":"1","summ' }]],
  ['incomplete', 2, [{ body: '<html>Sign in to this Wi-Fi</html>' }]],
  ['incomplete', 2, [{ body: '{}' }]],
  ['incomplete', 2, [{ body: '{"items":[],"nextPageToken":"1"}' }]],
])(
  'a second page that fails gives %s and no events, after %d requests',
  async (expected, requests, faults) => {
    server.pageSize = 1;
    const { read } = await open(nights(2), { timeoutMs: faults[0] === 'hang' ? 1000 : 15_000 });
    server.faults = [null, ...faults];
    const error = await read().catch((thrown) => thrown);
    expect([error, error.cause, eventRequests().length]).toEqual([
      new CalendarError(expected),
      undefined,
      requests,
    ]);
  },
);

test('a server that is down is unreachable, and a read that is given up on stops', async () => {
  const down = await new GoogleServer().start();
  down.stop();
  const google = createGoogleCalendars({ token: async () => 'any' }, { origin: down.url });
  await expect(google.calendars(new AbortController().signal)).rejects.toHaveProperty(
    'problem',
    'unreachable',
  );
  const { problem } = await open(nights(1));
  expect([await problem(AbortSignal.abort()), eventRequests()]).toEqual(['timedOut', []]);
});
