import Sqlite from 'better-sqlite3';

import { databaseIn, liveUntil, saveBackup } from '../testing/backups';
import { change } from '../testing/examples';
import { allDay, timed } from '../testing/fakes/FakeCalendars';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { home, pending } from '../testing/views';

const [MONDAY, TUESDAY, THURSDAY] = ['2027-07-05', '2027-07-06', '2027-07-08'];
const event = (date, time, title = 'Dentist') => timed(title, `${date} ${time}`, `${date} 23:17`);
const early = (phone) => phone.state.snapshot.earlyEvents;
const notified = (phone) =>
  phone.calendars.earlyNotices.notified.map(
    ({ at, body }) => `${new Date(at).toISOString().slice(5, 16)} ${body.match(/\d\d:\d\d/)}`,
  );

async function setWatched(phone, isWatched) {
  await phone.submit({ type: 'watchCalendar', id: phone.state.snapshot.calendarSources[0].id, isWatched });
  await phone.wake();
}

/** The alarm is at 07:00, in British Summer Time, and 75 minutes are needed. */
async function watching(events) {
  const all = await setUpCalendar(`${MONDAY} 12:00`, events);
  await all.phone.submit({ type: 'changeSettings', change: { minutesNeeded: 75 } });
  expect(early(all.phone)).toEqual([]);
  await setWatched(all.phone, true);
  return all;
}

test('an event at 07:00 leaves 07:00 armed, and 05:45 is offered', async () => {
  const { phone } = await watching([event(TUESDAY, '09:00'), event(TUESDAY, '07:00')]);
  expect([home(phone), early(phone)]).toEqual([
    `${TUESDAY} 07:00 A armed`,
    [{ date: TUESDAY, startMinutes: 420, wakeMinutes: 345 }],
  ]);
  await phone.submit(change(TUESDAY, { wakeMinutes: 345 }));
  expect([pending(phone), early(phone), phone.calendars.earlyNotices.held]).toEqual([
    [`${TUESDAY}T04:45Z`],
    [],
    [],
  ]);
});

test.each([
  ['08:14', {}, true],
  ['08:15', {}, false],
  ['03:00', {}, true],
  ['02:59', {}, false],
  ['09:59', { isOff: true }, true],
  ['10:00', { isOff: true }, false],
])('an event at %s, with the change %j, is early: %s', async (time, parts, isEarly) => {
  const { phone } = await watching([event(TUESDAY, time)]);
  await phone.submit(change(TUESDAY, parts));
  expect(early(phone)).toHaveLength(Number(isEarly));
});

test('all-day and linked events are left out, and one in the night hides no later one', async () => {
  const { phone } = await watching([
    allDay('Fair', TUESDAY),
    event(TUESDAY, '05:00', 'Kids'),
    event(THURSDAY, '01:00'),
    event(THURSDAY, '07:30'),
  ]);
  expect(early(phone).map(({ date, startMinutes }) => [date, startMinutes])).toEqual([[THURSDAY, 450]]);
});

test('Keep ends the warning, unless an earlier event appears', async () => {
  const { phone, calendar } = await watching([event(TUESDAY, '07:00')]);
  await phone.submit({ type: 'keepDespite', event: early(phone)[0] });
  calendar.events = [event(TUESDAY, '07:30')];
  await phone.wake();
  expect([early(phone), phone.calendars.earlyNotices.held]).toEqual([[], []]);
  calendar.events.push(event(TUESDAY, '06:15'));
  await phone.wake();
  expect(early(phone)).toMatchObject([{ startMinutes: 375 }]);
});

test('the next one is notified at the evening time with the app closed, and only once', async () => {
  const { phone } = await watching([event(TUESDAY, '07:00'), event(THURSDAY, '06:15')]);
  phone.kill();
  await phone.waitUntil(`${MONDAY} 21:00`);
  await phone.wake();
  phone.kill();
  await liveUntil(phone, `${THURSDAY}T00:00Z`);
  expect(notified(phone)).toEqual(['07-05T19:00 07:00', '07-07T19:00 06:15']);
});

test.each([
  [`${MONDAY} 22:30`, ['07-05T21:30 06:15']],
  [`${TUESDAY} 02:00`, []],
])('one that is found at %s is notified at once, until midnight', async (time, notices) => {
  const { phone, calendar } = await watching([]);
  await phone.waitUntil(time);
  calendar.events = [event(TUESDAY, '06:15')];
  await phone.wake('background');
  expect([notified(phone), early(phone).length, pending(phone)]).toEqual([notices, 1, [`${TUESDAY}T06:00Z`]]);
});

test('a watched calendar that is not read is warned of, although nothing is linked to it', async () => {
  const { phone, rule } = await watching([]);
  await phone.submit({ type: 'deleteRule', id: rule.id });
  expect(phone.calendars.unreadNotice.waiting).not.toBe(null);
});

test('only the first start is stored, no backup has it, and it goes when watching ends', async () => {
  const secret = { ...event(TUESDAY, '06:43', 'Oncology, Harley Street'), id: 'secret-id' };
  const { phone } = await watching([secret, event(TUESDAY, '11:11')]);
  await phone.submit({ type: 'keepDespite', event: early(phone)[0] });
  const valuesIn = (disk) =>
    JSON.stringify(
      disk
        .prepare(`SELECT name FROM sqlite_schema WHERE type = 'table'`)
        .pluck()
        .all()
        .map((name) => disk.prepare(`SELECT * FROM ${name}`).raw().all()),
    );
  const times = (...numbers) => new RegExp(`[[:,](${numbers.join('|')})[\\]},]`);

  expect(phone.disk.raw.serialize().toString('latin1')).not.toMatch(/Oncology|Harley|secret-id/);
  expect(valuesIn(phone.disk.raw)).toMatch(times(403));
  expect(valuesIn(phone.disk.raw)).not.toMatch(times(secret.start, secret.end, 23 * 60 + 17, 11 * 60 + 11));
  expect(valuesIn(new Sqlite(databaseIn(await saveBackup(phone))))).not.toMatch(times(403));

  await setWatched(phone, false);
  expect(phone.disk.raw.prepare('SELECT * FROM calendar_starts').all()).toEqual([]);
});

test('Delete all data withdraws the waiting notification', async () => {
  const { phone } = await watching([event(THURSDAY, '07:00')]);
  expect(phone.calendars.earlyNotices.held).toHaveLength(1);
  await phone.app.deleteAllData();
  await phone.open();
  expect(phone.calendars.earlyNotices.held).toEqual([]);
});
