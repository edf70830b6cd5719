import { createHash } from 'node:crypto';

import Sqlite from 'better-sqlite3';
import * as fc from 'fast-check';

import { addDays } from '../planning/days';
import { altered, databaseIn, fixture, liveUntil, offerOf, restore, saveBackup } from '../testing/backups';
import {
  A,
  alternating,
  B,
  between,
  context,
  decide,
  onBreak,
  onWeekdays,
  otherwise,
  swap,
} from '../testing/examples';
import { setUpPhone } from '../testing/setUpPhone';
import { pending } from '../testing/views';

const MONDAY_NIGHT = '2027-02-08 22:00';
const [FIRST_RELEASE, BARE] = [fixture('format-1.db'), fixture('format-2.db')];
let backup;

beforeAll(async () => {
  const old = await setUpPhone('2027-02-01 22:00', { rules: [onWeekdays('A')] });
  await liveUntil(old, '2027-02-08T21:00Z');
  backup = await saveBackup(old);
});

/** A phone in use, and a check that it is byte for byte as it was. */
async function phoneInUse() {
  const phone = await setUpPhone(MONDAY_NIGHT);
  const state = () => [phone.disk.raw.serialize().toString('latin1'), phone.system.ledgerFile].join();
  const before = state();
  return { phone, isUntouched: () => state() === before && pending(phone).join() === '2027-02-09T06:15Z' };
}

/** As another program, or a later version, would write it from the description in docs/backup.md. */
function sealed(database, details = `1 ${database.length} 2027-02-08 1260`) {
  const covered = Buffer.concat([Buffer.from(`${details}\n`), database]);
  const checksum = createHash('sha256').update(covered).digest('hex');
  return Buffer.concat([Buffer.from(`Wake Time Planner backup\n${checksum}\n`), covered]);
}

const manyRules = `WITH RECURSIVE n(i) AS (SELECT 5 UNION ALL SELECT i + 1 FROM n WHERE i < 200)
  INSERT INTO rules SELECT i, i, '{"type":"weekdays","enabled":true,"contextIds":["A"],"weekdays":[1]}' FROM n`;
const addPlaces = (...names) =>
  names.map((name) => `INSERT INTO contexts VALUES ('${name}', '${name}', 400, '{}', 'teal', '')`).join(';');
const editRule = (position, path, json) =>
  `UPDATE rules SET fields = json_set(fields, '$.${path}', json('${json}')) WHERE position = ${position}`;

test('the file is as the docs describe it', () => {
  expect(sealed(databaseIn(backup)).equals(backup)).toBe(true);
});

describe('a file is refused with its cause, and nothing changes', () => {
  const expectRefusal = async (file, cause) => {
    const { phone, isUntouched } = await phoneInUse();
    expect(await restore(phone, file)).toMatch(cause);
    expect(isUntouched()).toBe(true);
  };

  test.each([
    ['an empty file', () => Buffer.alloc(0), /is empty/],
    ['text', () => Buffer.from('Dear diary'), /not a Wake Time Planner backup/],
    [
      'another app’s database',
      () => altered(new Sqlite().serialize(), 'CREATE TABLE notes (text); PRAGMA user_version = 77'),
      /not a Wake/,
    ],
    ['a file over 50 MB', () => Buffer.concat([backup], 50_000_001), /over 50 MB/],
    ['half a backup', () => backup.subarray(0, backup.length / 2), /cut short/],
    ['a backup’s first words', () => backup.subarray(0, 12), /cut short/],
    ['half a bare database', () => FIRST_RELEASE.subarray(0, 8192), /cut short/],
    ['a bare database with ruined pages', () => Buffer.from(FIRST_RELEASE).fill(0xff, 8192), /damaged/],
    ['a backup without its checksum', () => databaseIn(backup), /damaged/],
    ['a backup with more at its end', () => Buffer.concat([backup, Buffer.from('\n')]), /damaged/],
    ['a newer kind of backup', () => sealed(databaseIn(backup), '2 something else'), /newer version/],
    [
      'a backup of a newer database',
      () => sealed(altered(BARE, 'PRAGMA user_version = 99')),
      /newer version/,
    ],
    ['a newer bare database', () => altered(FIRST_RELEASE, 'PRAGMA user_version = 99'), /newer version/],
    ['a backup made on no real date', () => sealed(BARE, `1 ${BARE.length} 2027-02-30 0`), /values/],
    ['a single place', () => altered(BARE, `DELETE FROM contexts WHERE id = 'A'`), /fewer than two places/],
  ])('%s', (_what, file, cause) => expectRefusal(file(), cause));

  test.each([
    'CREATE TABLE extra (a)',
    'CREATE VIEW extra AS SELECT 1',
    'CREATE INDEX extra ON history (outcome)',
    'CREATE TRIGGER extra AFTER DELETE ON alarm_events BEGIN DELETE FROM rules; END',
    `DROP TRIGGER clear_old_notices; CREATE TRIGGER clear_old_notices AFTER INSERT ON sent_notices BEGIN DELETE FROM rules; END`,
    'ALTER TABLE contexts ADD COLUMN extra',
    'DROP TABLE history',
    'PRAGMA user_version = 2',
  ])('the first release’s database after %s', (sql) =>
    expectRefusal(altered(FIRST_RELEASE, sql), /tables or triggers/),
  );

  test.each(
    [
      'UPDATE contexts SET default_wake = 1440',
      `UPDATE contexts SET default_wake = 'seven'`,
      `UPDATE contexts SET colour = 'plaid'`,
      `UPDATE contexts SET name = 'Twin'`,
      `UPDATE contexts SET name = id || '${'x'.repeat(24)}'`,
      `UPDATE contexts SET name = ' ' WHERE id = 'A'`,
      `UPDATE contexts SET name = x'00ff' WHERE id = 'A'`,
      `UPDATE contexts SET weekday_wake = '{"8":400}'`,
      `UPDATE contexts SET weekday_wake = '{'`,
      addPlaces('C', 'D'),
      manyRules,
      editRule(0, 'type', '"banana"'),
      editRule(0, 'endDate', '"2020-01-01"'),
      editRule(1, 'contextIds', '["nobody"]'),
      editRule(2, 'contextIds', '[]'),
      editRule(3, 'type', '"otherwise"'),
      editRule(4, 'padding', `"${'x'.repeat(10_000)}"`),
      `UPDATE decisions SET wake_minutes = -1`,
      `UPDATE decisions SET date = '' WHERE source = 'skip'`,
      `UPDATE history SET date = '2026-02-30' WHERE outcome = 'skipped'`,
      `UPDATE history SET outcome = 'overslept' WHERE turn = 1`,
      `UPDATE history SET context_name = '${'x'.repeat(25)}' WHERE turn = 1`,
      `UPDATE history SET witnessed = 2 WHERE turn = 1`,
      `UPDATE history SET finished_at = 'late' WHERE turn = 1`,
      `UPDATE settings SET value = '300' WHERE name = 'eveningMinutes'`,
      `INSERT INTO settings VALUES ('entitlement', 'true')`,
    ].map((sql) => [sql.slice(0, 90), sql]),
  )('a backup with a right checksum after %s', (_, sql) =>
    expectRefusal(sealed(altered(BARE, sql)), /values/),
  );

  test.each([
    `UPDATE rules SET context_ids = 'A'`,
    `UPDATE rules SET anchor_date = NULL`,
    `UPDATE history SET wake_minutes = 9999`,
  ])('the first release’s database after %s', (sql) => expectRefusal(altered(FIRST_RELEASE, sql), /values/));
});

test('a file over the limit is refused without being read', async () => {
  const read = jest.fn();
  const tamper = (device) => ({
    ...device,
    backup: { ...device.backup, files: { pick: async () => ({ size: 3e9, read }) } },
  });
  const phone = await setUpPhone(MONDAY_NIGHT, { tamper });
  expect([(await phone.app.backup.openFile()).problem, read.mock.calls]).toEqual([
    expect.stringMatching(/over 50 MB/),
    [],
  ]);
});

test('any damage to a backup is refused, and nothing changes', async () => {
  const { phone, isUntouched } = await phoneInUse();
  // As often in the heading and the database's header as in all the rest.
  const place = fc.oneof(fc.nat(220), fc.nat(backup.length - 1));
  const [start, bytes] = [
    backup.length - databaseIn(backup).length,
    fc.uint8Array({ minLength: 1, maxLength: 200 }),
  ];
  const damage = fc.oneof(
    fc.tuple(place, fc.nat(7)).map(
      ([at, bit]) =>
        (file) =>
          file.map((byte, index) => (index === at ? byte ^ (1 << bit) : byte)),
    ),
    fc.tuple(place, bytes).map(
      ([at, more]) =>
        (file) =>
          Buffer.concat([file.subarray(0, at), more, file.subarray(at + more.length)]),
    ),
    fc.tuple(place, bytes).map(
      ([at, more]) =>
        (file) =>
          Buffer.concat([file.subarray(0, at), more, file.subarray(at)]),
    ),
    fc.tuple(place, place).map(
      ([from, to]) =>
        (file) =>
          Buffer.concat([file.subarray(0, from), file.subarray(to)]),
    ),
    place.map((at) => (file) => file.subarray(0, at)),
    fc.oneof(place, fc.constant(start)).map((at) => (file) => file.subarray(at)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(damage, { minLength: 1, maxLength: 3 }), async (damages) => {
      const file = damages.reduce((spoilt, each) => each(spoilt), backup);
      fc.pre(!backup.equals(file));
      expect(await restore(phone, file)).toMatch(
        /(empty|not a Wake Time Planner backup|cut short|damaged)\. Nothing was changed/,
      );
      expect(isUntouched()).toBe(true);
    }),
    { seed: 20270208, numRuns: 600 },
  );
  expect(await restore(phone, backup)).toBeNull();
});

test('a backup holds none of the phone’s own state, and no deleted record, not even in free pages', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, { contexts: [A, B, context('Bygone', 300)] });
  const entitlement = {
    active: true,
    trial: false,
    willRenew: true,
    hasBillingIssue: false,
    expiresAt: null,
    lastCheckedAt: 0,
  };
  await phone.submit({
    type: 'noteEntitlement',
    entitlement: { ...entitlement, managementUrl: 'secret'.repeat(3000) },
  });
  await phone.submit({ type: 'deleteContext', id: 'Bygone' });
  await liveUntil(phone, '2027-02-10T12:00Z');
  const traces = /secret|Bygone|armed|stopped|openDates|onboardingDone/g;
  expect(new Set(phone.disk.raw.serialize().toString('latin1').match(traces)).size).toBeGreaterThanOrEqual(5);
  const file = await saveBackup(phone);
  expect(file.toString('latin1').match(traces)).toBeNull();
  expect(new Sqlite(databaseIn(file)).pragma('freelist_count', { simple: true })).toBe(0);
});

test('whatever the editors allow is backed up and accepted', async () => {
  const family = '👨‍👩‍👧‍👦'.repeat(24);
  const contexts = [A, context('x', 0, { name: family }), context('y', 1439, { name: `'); DROP TABLE "\\` })];
  const phone = await setUpPhone(MONDAY_NIGHT, { contexts, rules: [alternating(['A', 'x'], '2027-01-09')] });
  await phone.submit(decide('override', '2027-02-12', 'x'));
  for (const id of ['A', 'x']) {
    await phone.submit({ type: 'deleteContext', id });
    await phone.submit({
      type: 'saveContext',
      context: context(`new ${id}`, 400, id === 'x' ? { name: family } : {}),
    });
  }
  const { contents } = await offerOf(phone, await saveBackup(phone));
  expect(contents.contexts.map(({ name }) => name)).toEqual([contexts[2].name, 'new A', family]);
  expect(contents.rules[0].contextIds).toEqual([null, null]);
});

test('no run of edits, days, flights and wrong clocks leaves data that cannot be backed up', async () => {
  const id = fc.constantFrom('A', 'B', 'C');
  const date = fc.nat(12).map((days) => addDays('2027-02-08', days));
  const link = fc.constantFrom({}, { keyword: 'kids' });
  const rules = fc.oneof(
    fc.tuple(id, link).map(([one, more]) => ({ ...onWeekdays(one), ...more })),
    fc
      .tuple(id, id, date)
      .map(([one, other, anchor]) => ({ ...alternating([one, other], anchor), startDate: anchor })),
    fc.tuple(id, date, date).map(([one, start, end]) => between(one, start, end)),
    fc.tuple(date, date).map(([start, end]) => onBreak('off', start, end)),
    id.map(otherwise),
  );
  const command = fc.oneof(
    rules.map((rule) => ({ type: 'saveRule', rule })),
    fc.tuple(id, date).map(([one, from]) => ({ type: 'choosePattern', rules: [otherwise(one)], from })),
    id.map((one) => ({ type: 'deleteContext', id: one })),
    id.map((one) => ({ type: 'saveContext', context: context(one, 400) })),
    fc.tuple(fc.constantFrom('skip', 'prompt', 'override'), date, id).map((fields) => decide(...fields)),
    fc.tuple(date, date).map((dates) => swap(...dates)),
  );
  const act = fc.oneof(
    { weight: 6, arbitrary: command.map((each) => (phone) => phone.submit(each)) },
    fc.nat(30).map((hours) => (phone) => phone.waitUntil(phone.system.now + hours * 3_600_000)),
    fc
      .constantFrom('1970-01-02', '2027-02-05', '2027-03-01', '2099-01-01')
      .map((time) => (phone) => phone.setClock(time)),
    fc.constantFrom('Pacific/Kiritimati', 'Pacific/Honolulu').map((zone) => (phone) => phone.travelTo(zone)),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(act, { minLength: 20, maxLength: 20 }), async (acts) => {
      const phone = await setUpPhone(MONDAY_NIGHT, { contexts: [A, B, context('C', 300)] });
      for (const each of acts) await each(phone);
      await phone.open();
      const { contents } = await offerOf(phone, await saveBackup(phone));
      expect(contents.rules).toEqual(phone.state.snapshot.rules);
    }),
    { seed: 20270208, numRuns: 20 },
  );
}, 120_000);

test('a bare database that another program left in WAL mode is accepted', async () => {
  const { phone } = await phoneInUse();
  expect(await restore(phone, Buffer.from(FIRST_RELEASE).fill(2, 18, 20))).toBeNull();
});

test('data that a restore would refuse is not saved as a backup', async () => {
  const { phone } = await phoneInUse();
  await liveUntil(phone, '2027-02-10T12:00Z');
  phone.disk.raw.exec(`UPDATE history SET outcome = 'banana'`);
  expect([await phone.app.backup.saveFile(), phone.cloud.saved]).toEqual([
    expect.stringMatching(/cannot be read/),
    [],
  ]);
});
