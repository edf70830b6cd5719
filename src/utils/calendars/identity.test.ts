import { restore, saveBackup } from '../testing/backups';
import { timed } from '../testing/fakes/FakeCalendars';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { Phone } from '../testing/phone';
import { home } from '../testing/views';
import { troubleOf } from '.';

const MONDAY = '2027-01-11 14:00';
const tonight = () => timed('Kids', '2027-01-11 18:00', '2027-01-12 08:00');
const wednesday = () => timed('Kids', '2027-01-13 18:00', '2027-01-14 08:00');
const sourcesOf = ({ state }) => state.snapshot.calendarSources;
/** From Tuesday to Thursday. */
const places = ({ state }) =>
  state.snapshot.plans
    .slice(0, 3)
    .map(({ contextId }) => contextId ?? '?')
    .join('');

/** A phone whose link names its calendar, "Family". */
async function withNamedLink(setUp = {}) {
  const all = await setUpCalendar(MONDAY, [tonight()], setUp);
  const rule = { ...all.rule, calendarSourceId: sourcesOf(all.phone)[0].id };
  await all.phone.submit({ type: 'saveRule', rule });
  await all.phone.wake();
  return { ...all, rule };
}

describe('"Family" in the account "me" had the id "old"', () => {
  /** The first on offer has an event on Wednesday night too. The others have none. */
  async function afterOffering(offered, before = []) {
    const { phone, calendar } = await setUpCalendar(MONDAY, [tonight()]);
    const toFake = ([id, title, account], index) => ({
      ...{ id: id === 'old' ? calendar.id : id, title, account },
      events: index === 0 ? [tonight(), wednesday()] : [],
    });
    phone.calendars.device.calendars.push(...before.map(toFake));
    await phone.wake();
    phone.calendars.device.calendars = offered.map(toFake);
    await phone.wake('background');
    return phone;
  }

  test.each([
    ['a new id', [['new', 'Family', 'me']]],
    ['a new title', [['old', 'Ours', 'me']]],
    ['a renamed account', [['old', 'Family', 'iCloud']]],
    [
      'a new id, while another of its account has the old one',
      [
        ['new', 'Family', 'me'],
        ['old', 'Holidays', 'me'],
      ],
    ],
    [
      'a new id, beside its title in another account',
      [
        ['new', 'Family', 'me'],
        ['old', 'Family', 'work'],
      ],
    ],
  ])('it is still read with %s', async (_, offered) => {
    const phone = await afterOffering(offered);
    expect([places(phone), sourcesOf(phone)[0].lastError]).toEqual(['BAB', null]);
  });

  test.each([
    ['another title and account have its id', [['old', 'Work', 'work']]],
    ['its title is only in another account', [['new', 'Family', 'work']]],
    [
      'two have its title and account, and a third its id',
      [
        ['one', 'Family', 'me'],
        ['two', 'Family', 'me'],
        ['old', 'Holidays', 'me'],
      ],
    ],
    ['only the namesake that it always had is left', [['twin', 'Family', 'me']], [['twin', 'Family', 'me']]],
  ])('it is missing, and its marks stay, when %s', async (_, offered, before = []) => {
    const phone = await afterOffering(offered, before);
    expect([places(phone), troubleOf(sourcesOf(phone)[0]).remedy]).toEqual(['BAA', 'find']);
    const { offer } = await phone.app.calendars.connect('device');
    expect([offer.lost.length, offer.calendars.length, places(phone)]).toEqual([1, offered.length, 'BAA']);
    await phone.app.calendars.choose('device', offer.calendars[0], offer.lost[0].id);
    expect([places(phone), sourcesOf(phone).length]).toEqual(['BAB', 1]);
  });

  test('renaming it to tell it from its namesake does not switch to the namesake', async () => {
    const twin = ['twin', 'Family', 'me'];
    expect(places(await afterOffering([['old', 'Ours', 'me'], twin], [twin]))).toBe('BAB');
  });

  test('the calendar that took its id can be chosen beside it', async () => {
    const phone = await afterOffering([['old', 'Work', 'work']]);
    const { offer } = await phone.app.calendars.connect('device');
    await phone.app.calendars.choose('device', offer.calendars[0]);
    await phone.wake();
    expect(sourcesOf(phone).map(({ title, lastError }) => [title, lastError])).toEqual([
      ['Family', 'missing'],
      ['Work', null],
    ]);
  });
});

describe('a disconnected calendar', () => {
  test.each(['device', 'google'])('revives its links when it is connected again, from %s', async (kind) => {
    const { phone, calendar } = await withNamedLink({ kind });
    await phone.app.calendars.disconnect(sourcesOf(phone)[0]);
    expect(places(phone)).toBe('AAA');
    phone.kill();
    await phone.open();
    calendar.id = 'new';
    await phone.app.calendars.connect(kind);
    expect([places(phone), phone.state.snapshot.disconnectedCalendars]).toEqual(['BAA', []]);
  });

  test('does not hand its links to another', async () => {
    const { phone } = await withNamedLink();
    await phone.app.calendars.disconnect(sourcesOf(phone)[0]);
    phone.calendars.device.calendars = [];
    phone.calendars.device.add('Work', [tonight()]);
    await phone.app.calendars.connect('device');
    expect([places(phone), sourcesOf(phone).length]).toEqual(['AAA', 1]);
  });

  test('that came in a backup is known again by its title', async () => {
    const { phone } = await withNamedLink();
    await restore(phone, await saveBackup(phone));
    await phone.app.calendars.disconnect(sourcesOf(phone)[0]);
    await phone.app.calendars.connect('device');
    expect(places(phone)).toBe('BAA');
  });

  test('is forgotten with the last link that names it', async () => {
    const { phone, rule } = await withNamedLink();
    await phone.app.calendars.disconnect(sourcesOf(phone)[0]);
    await phone.submit({ type: 'deleteRule', id: rule.id });
    expect(phone.state.snapshot.disconnectedCalendars).toEqual([]);
  });
});

describe('a calendar that is titled with an email address', () => {
  test.each([
    ['google', 'sam@example.com'],
    ['device', 'Calendar (sam@example.com)'],
  ])('from %s keeps %s out of a backup, and is then asked for', async (kind, title) => {
    const { phone, calendar } = await withNamedLink({ kind });
    Object.assign(calendar, { title, account: 'sam@example.com' });
    await phone.app.calendars.disconnect(sourcesOf(phone)[0]);
    await phone.app.calendars.connect(kind);
    const backup = await saveBackup(phone);
    expect([sourcesOf(phone)[0].title, backup.includes('example.com')]).toEqual([title, false]);

    const other = new Phone(MONDAY);
    await restore(other, backup);
    other.calendars[kind].add('alex@example.com');
    const { offer } = await other.app.calendars.connect(kind);
    expect(offer).toMatchObject({ lost: [{ title: '' }], calendars: [{ title: 'alex@example.com' }] });
  });

  test('"Kids @ Sam’s" is no address, and is found again by that title', async () => {
    const { phone, calendar } = await withNamedLink();
    calendar.title = 'Kids @ Sam’s';
    await phone.wake();
    await restore(phone, await saveBackup(phone));
    await phone.app.calendars.connect('device');
    expect(home(phone)).toBe('2027-01-12 06:15 B armed');
  });
});
