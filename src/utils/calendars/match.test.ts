import { addDays } from '../planning/days';
import { linked, timed } from '../testing/fakes/FakeCalendars';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { home, news } from '../testing/views';

const MONDAY = '2027-01-11 14:00';
const night = (title, date) => timed(title, `${date} 18:00`, `${addDays(date, 1)} 08:00`);
const hide = (calendar) => (calendar.events = calendar.events.map((event) => ({ ...event, title: '' })));
const sourceOf = ({ state }) => state.snapshot.calendarSources[0];
/** From Tuesday to Friday. */
const places = ({ state }) =>
  state.snapshot.plans
    .slice(0, 4)
    .map(({ contextId }) => contextId ?? '?')
    .join('');
const events = () => [night('Kids', '2027-01-11'), night('Dentist', '2027-01-12')];

describe('an event whose title is hidden', () => {
  test('still matches if it did before, through later reads and a move, without a notification', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, events(), { kind: 'google' });
    hide(calendar);
    for (let reads = 0; reads < 2; reads++) await phone.wake('background');
    expect([home(phone), places(phone), news(phone)]).toEqual(['2027-01-12 06:15 B armed', 'BAAA', []]);
    calendar.events[0] = { ...night('', '2027-01-14'), id: calendar.events[0].id };
    await phone.wake('background');
    expect(places(phone)).toBe('AAAB');
  });

  test('stops matching once it shows another title', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, events());
    for (const title of ['', 'Away', '']) {
      calendar.events[0].title = title;
      await phone.wake();
    }
    expect(places(phone)).toBe('AAAA');
  });

  test.each([
    ['KÍDS', 'BAAA'],
    ['twins', 'AAAA'],
  ])('after the keyword "kids" is changed to "%s" gives %s', async (keyword, expected) => {
    const { phone, calendar, rule } = await setUpCalendar(MONDAY, events());
    hide(calendar);
    await phone.submit({ type: 'saveRule', rule: { ...rule, keyword } });
    await phone.wake();
    expect(places(phone)).toBe(expected);
  });

  test('does not match a keyword because a link to the whole calendar took it', async () => {
    const { phone, calendar, rule } = await setUpCalendar(MONDAY, []);
    calendar.events = [night('', '2027-01-12')];
    const calendarSourceId = sourceOf(phone).id;
    const seen = [];
    for (const keyword of [null, 'kids']) {
      await phone.submit({ type: 'saveRule', rule: { ...rule, calendarSourceId, keyword } });
      await phone.wake();
      seen.push(places(phone));
    }
    expect(seen).toEqual(['ABAA', 'AAAA']);
  });

  test('is still known after its lost calendar is found again', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, events());
    hide(calendar);
    Object.assign(calendar, { id: 'new', title: 'Ours' });
    const { offer } = await phone.app.calendars.connect('device');
    await phone.app.calendars.choose('device', offer.calendars[0], offer.lost[0].id);
    await phone.wake();
    expect([sourceOf(phone).title, places(phone)]).toEqual(['Ours', 'BAAA']);
  });

  test('does not match a new keyword because an earlier part of its series matched the old one', async () => {
    const series = ['2027-01-11', '2027-02-01'].map((date) => ({ ...night('Kids', date), id: 'series' }));
    const { phone, calendar, rule } = await setUpCalendar(MONDAY, series);
    phone.switchOffUntil('2027-02-01 14:00');
    await phone.wake();
    await phone.submit({ type: 'saveRule', rule: { ...rule, keyword: 'twins' } });
    await phone.wake();
    hide(calendar);
    await phone.wake();
    expect(places(phone)).toBe('AAAA');
  });

  test('is still known after a sync under a wrong date', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, events());
    hide(calendar);
    for (const time of ['2027-06-01 12:00', '2027-01-11 14:10']) {
      phone.setClock(time);
      await phone.wake();
    }
    expect(places(phone)).toBe('BAAA');
  });
});

describe('a calendar that shows only free and busy', () => {
  test('refuses a keyword with the reason, and takes a link to all its events', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, []);
    Object.assign(calendar, { isBusyOnly: true, events: [night('', '2027-01-11')] });
    const tryOut = phone.app.calendars.createTryOut();
    const link = { calendarSourceId: sourceOf(phone).id };
    expect((await tryOut(linked('B', { ...link, keyword: 'kids' }))).refusal).toContain('only free and busy');
    expect(await tryOut(linked('B', link))).toMatchObject({ refusal: null, found: [{ events: [{}] }] });
  });

  test('fails the read of a keyword that was linked before, and keeps its matches', async () => {
    const { phone, calendar } = await setUpCalendar(MONDAY, events());
    Object.assign(calendar, { isBusyOnly: true, events: [night('', '2027-01-13')] });
    await phone.wake();
    expect([sourceOf(phone).lastError, places(phone)]).toEqual(['busyOnly', 'BAAA']);
  });
});

test('an event that cannot be read fails the read with its own cause', async () => {
  const { phone, calendar } = await setUpCalendar(MONDAY, []);
  calendar.events = [{ ...night('Kids', '2027-01-11'), start: NaN, problem: 'unknownZone' }];
  await phone.wake();
  expect(sourceOf(phone).lastError).toBe('unknownZone');
});
