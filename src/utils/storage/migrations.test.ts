import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { A, alternating, B, between, inOrder, onWeekdays } from '../testing/examples';
import { history, home, news, pending, rings } from '../testing/views';
import { Phone } from '../testing/phone';
import { SqliteDisk } from '../testing/sqlite';
import { formatVersion, migrate, MIGRATIONS } from './migrations';

const FIXTURES = join(__dirname, 'fixtures');
let folder;

beforeEach(() => (folder = mkdtempSync(join(tmpdir(), 'migrations-'))));
afterEach(() => rmSync(folder, { recursive: true }));

function copyOf(fixture) {
  copyFileSync(join(FIXTURES, fixture), join(folder, fixture));
  return join(folder, fixture);
}

test('every format has a fixture, and migrates to the schema of a new install', async () => {
  const schemaOf = async (disk) => {
    await migrate(disk.connect(), await formatVersion(disk.connect()));
    return disk.raw.prepare('SELECT sql FROM sqlite_schema ORDER BY name').all();
  };
  const fixtures = readdirSync(FIXTURES);
  expect(fixtures).toEqual(expect.arrayContaining(MIGRATIONS.map((_, index) => `format-${index + 1}.db`)));
  for (const fixture of fixtures) {
    expect(await schemaOf(new SqliteDisk(copyOf(fixture)))).toEqual(await schemaOf(new SqliteDisk()));
  }
});

test('a database of format 1 opens whole', async () => {
  const phone = new Phone('2027-02-14 22:00', { file: copyOf('format-1.db') });
  const snapshot = await phone.open();
  expect(snapshot).toMatchObject({
    settings: { notificationsOn: false, earlyUser: true },
    onboardingDone: true,
  });
  expect(snapshot.contexts).toEqual([
    { ...A, weekdayWake: { 6: 540, 7: 'off' } },
    { ...B, name: 'Käthe’s 🏠' },
  ]);
  expect(snapshot.rules).toEqual(
    inOrder(
      { ...between(null, '2027-03-01', '2027-03-07'), id: 'holiday' },
      { ...alternating(['B', 'A'], '2027-02-06', [1, 2, 3, 4, 7]), id: 'weeks' },
      { ...onWeekdays('A', [6]), id: 'saturdays', enabled: false },
    ),
  );
  expect([home(phone), pending(phone)]).toEqual(['2027-02-15 06:40 Käthe’s 🏠 armed', ['2027-02-15T06:40Z']]);
  expect(await history(phone)).toEqual([
    '2027-02-14 A auto noAlarm',
    '2027-02-13 notArmed',
    '2027-02-12 07:00 A prompt rang',
    '2027-02-11 06:15 Käthe’s 🏠 auto missed',
    '2027-02-10 05:30 C override rang',
    '2027-02-09 06:15 Käthe’s 🏠 skip skipped',
    '2027-02-08 06:15 Käthe’s 🏠 auto rang ×1',
  ]);
  phone.kill();
});

const firstLedger = (name) =>
  readFileSync(join(__dirname, `../../../plugins/system-alarm/logic/fixtures/ledger-1-${name}.json`), 'utf8');

test('the first release’s ledger rings on time without the app, and knows its days off', async () => {
  const phone = new Phone('2027-02-08 23:00');
  phone.system.ledgerFile = firstLedger('armed');
  phone.system.timeChanged();
  for (const day of ['09', '10', '11', '12', '15']) {
    await phone.waitUntil(`2027-02-${day} 06:15`);
    expect(phone.system.sounding.entry.label).toBe('Käthe’s 🏠');
    phone.press('stop');
  }
  expect([rings(phone).length, news(phone)]).toEqual([5, []]);
});

test('an update in the middle of a snooze rings on time, and History counts both snoozes', async () => {
  const phone = new Phone('2027-02-09 06:26', { file: copyOf('format-1-snoozed.db') });
  phone.system.ledgerFile = firstLedger('snoozed');
  expect((await phone.open()).alarm).toMatchObject({ status: 'snoozed', atMinutes: 393 });
  await phone.waitUntil('2027-02-09 06:34');
  await phone.engine.stop();
  expect([rings(phone), pending(phone)]).toEqual([['2027-02-09T06:33Z'], ['2027-02-10T06:15Z']]);
  expect(await history(phone)).toEqual([
    '2027-02-09 06:15 Käthe’s 🏠 auto rang ×2',
    '2027-02-08 06:15 Käthe’s 🏠 auto rang',
  ]);
  phone.kill();
});

test('a database of format 2 opens whole', async () => {
  const phone = new Phone('2027-02-10 22:00', { file: copyOf('format-2.db') });
  const { settings, rules, plans } = await phone.open();
  expect(settings).toMatchObject({ eveningMinutes: 1335, unanswered: { contextId: 'A' } });
  expect(rules.map(({ type }) => type)).toEqual([
    'dateRange',
    'monthlyWeekends',
    'cycle',
    'weekParity',
    'otherwise',
  ]);
  expect(plans.slice(0, 8).map(({ contextId, wakeMinutes }) => `${contextId} ${wakeMinutes}`)).toEqual([
    ...['B 375', 'A 420', 'A 420', 'B 375'],
    ...['A 510', 'B 510', 'A 510', 'B 375'],
  ]);
  expect(await history(phone)).toEqual([
    '2027-02-10 06:15 B skip skipped',
    '2027-02-09 09:00 A override rang',
    '2027-02-09 07:00 A auto rang ×1',
  ]);
  phone.kill();
});

test('a database of format 3 opens whole', async () => {
  const phone = new Phone('2027-02-09 23:30', { file: copyOf('format-3.db') });
  const { rules, calendarSources, plans } = await phone.open();
  expect(calendarSources).toMatchObject([
    { kind: 'device', title: 'Family', lastSyncAt: Date.parse('2027-02-09T23:00Z'), lastError: null },
    { kind: 'google', title: 'Shared', lastSyncAt: Date.parse('2027-02-08T15:00Z'), lastError: 'busy' },
  ]);
  expect(rules).toMatchObject([
    { type: 'calendar', keyword: 'kids', allDay: 'handovers' },
    { type: 'weekdays', calendarSourceId: calendarSources[1].id },
    { type: 'otherwise' },
  ]);
  expect(plans.slice(0, 8).map(({ kind, contextId }) => `${kind} ${contextId}`)).toEqual([
    ...['ask A', 'alarm B', 'alarm A', 'alarm B'],
    ...['alarm B', 'alarm A', 'alarm A', 'alarm B'],
  ]);
  expect(pending(phone)).toEqual(['2027-02-10T07:00Z']);
  // Only the stored events can say that the Tuesday night in London is a Wednesday daytime here.
  phone.travelTo('Pacific/Auckland');
  expect((await phone.open()).plans[6]).toMatchObject({
    reason: { code: 'usualAgainstEvent' },
    candidates: ['A', 'B'],
  });
  phone.kill();
});

test('a migration that fails leaves nothing half done', async () => {
  const disk = new SqliteDisk();
  disk.raw.exec('CREATE TABLE history (in_the_way)');
  // Not toThrow: the native addon's errors can belong to another test file's realm.
  await expect(migrate(disk.connect(), 0)).rejects.toHaveProperty('message', 'table history already exists');
  expect(disk.raw.prepare('SELECT name FROM sqlite_schema').pluck().all()).toEqual(['history']);
  expect(await formatVersion(disk.connect())).toBe(0);
});
