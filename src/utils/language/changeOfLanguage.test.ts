import { alarmWords } from '../engine/alarmWords';
import { restore, saveBackup, userRows } from '../testing/backups';
import { change, onWeekdays } from '../testing/examples';
import { timed } from '../testing/fakes/FakeCalendars';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { home, pending, rings } from '../testing/views';
import { speak } from './languages';

const LANGUAGES = ['en-XA', 'de-DE', 'fr-FR', 'es-ES', 'nl-NL', 'sv-SE'];
/** The pseudo-language stretches every message, so none can be in it by chance. */
const STRETCHED = { title: expect.stringContaining('ö'), body: expect.stringContaining('ö') };

afterEach(() => speak(['en']));

async function changeTo(phone, language) {
  phone.languageTags = [language];
  await phone.open();
}

function allRows({ disk: { raw } }) {
  const tables = raw.prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`).pluck().all();
  return tables.map((table) => raw.prepare(`SELECT * FROM ${table}`).all());
}

test.each(LANGUAGES)('%s leaves the alarm module the same blanks to fill in as English', (language) => {
  const blanks = () => Object.values(alarmWords()).map((words) => words.match(/\{\w*\}/g)?.sort());
  const english = blanks();
  expect(new Set(english.flat())).toEqual(new Set(['{time}', '{place}', undefined]));
  speak([language]);
  expect(blanks()).toEqual(english);
});

describe.each(['android', 'iphone'])('on %s', (make) => {
  test('the evening question and its reminder come in the phone’s language while the app is closed', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make, rules: [onWeekdays('B', [2])] });
    await changeTo(phone, 'en-XA');
    const title = alarmWords().questionTomorrow;
    phone.kill();
    speak(['en']);
    await phone.waitUntil('2027-02-09 06:15');
    phone.press('stop');
    await phone.waitUntil('2027-02-09 23:00');
    expect(phone.system.delivered).toMatchObject([STRETCHED, STRETCHED]);
    expect(phone.system.delivered[0].title).toBe(title);
  });

  test('the waiting notifications about calendars and the subscription are worded again', async () => {
    const events = [timed('Dentist', '2027-02-10 07:00', '2027-02-10 08:00')];
    const { phone } = await setUpCalendar('2027-02-08 12:00', events, { make, hasStore: true });
    const [{ id }] = phone.state.snapshot.calendarSources;
    await phone.submit({ type: 'watchCalendar', id, isWatched: true });
    phone.store.cancel();
    await phone.wake();
    const { unreadNotice, earlyNotices } = phone.calendars;
    const waiting = () => [unreadNotice.waiting, ...earlyNotices.held, ...phone.store.notices];
    const english = waiting();
    expect(english).toHaveLength(3);
    await changeTo(phone, 'en-XA');
    await phone.wake();
    expect(waiting()).toEqual(english.map((notice) => ({ ...notice, ...STRETCHED })));
  });

  test.each(['en-XA', 'de-DE'])(
    'a change to %s keeps the alarm, a snooze and every row',
    async (language) => {
      const phone = await setUpPhone('2027-02-08 22:00', { make });
      const kept = () => [home(phone), pending(phone), allRows(phone), phone.system.delivered.length];
      const armed = kept();
      await changeTo(phone, language);
      expect(kept()).toEqual(armed);

      await phone.waitUntil('2027-02-09 06:15');
      phone.press('snooze');
      await phone.open();
      const snoozed = kept();
      const [{ at }] = phone.system.pending;
      await changeTo(phone, 'en-GB');
      expect([kept(), phone.state.snapshot.alarm.status]).toEqual([snoozed, 'snoozed']);
      await phone.waitUntil(at);
      expect(rings(phone)).toEqual(['2027-02-09T06:15Z', snoozed[1][0]]);
    },
  );

  test('a backup made in one language restores in another', async () => {
    const old = await setUpPhone('2027-02-08 22:00', { make });
    await changeTo(old, 'en-XA');
    await old.submit(change('2027-02-09', { wakeMinutes: 345 }));
    const file = await saveBackup(old);
    const phone = new Phone('2027-02-08 22:30', { make });
    await changeTo(phone, 'de-DE');
    await phone.submit({ type: 'finishOnboarding' });
    expect(await restore(phone, file)).toBeNull();
    expect([userRows(phone), pending(phone)]).toEqual([userRows(old), ['2027-02-09T05:45Z']]);
  });
});
