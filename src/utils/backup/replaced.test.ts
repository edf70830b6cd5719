import { fixture, idle, liveUntil, offerOf, restore, saveBackup, userRows } from '../testing/backups';
import { A, B, change, context, everyDay, onWeekdays } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { history, pending } from '../testing/views';

const [HOUR, DAY] = [3_600_000, 86_400_000];
const OWN_THURSDAY = ['2027-02-11T04:30Z'];
const SECRET = context('Hideaway', 500);
const NOTHING = {
  ...{ placeNames: [], dayKindNames: [], rules: 0, ruleOrder: false, changedDates: [] },
  ...{ mornings: 0, calendars: [], settings: false },
};

const copies = (phone) => phone.state.backup.replaced;

/** The file is from Monday night. Since then two mornings rang, a place was added, and Thursday was changed. */
async function phoneAndOlderFile(options = {}) {
  const phone = await setUpPhone('2027-02-08 22:00', options);
  const file = await saveBackup(phone);
  await liveUntil(phone, '2027-02-10T15:00Z');
  await phone.submit({ type: 'saveContext', context: SECRET });
  await phone.submit(change('2027-02-11', { wakeMinutes: 270 }));
  return { phone, file };
}

async function bringBack(phone, copy) {
  const { offer } = await phone.app.backup.openReplaced(copy);
  expect((await phone.app.backup.restore(offer)).ok).toBe(true);
}

/** The background task runs every six hours, each time in a new process. */
async function passHours(phone, hours) {
  for (let passed = 0; passed < hours; passed += 6) {
    phone.kill();
    await phone.waitUntil(phone.system.now + 6 * HOUR);
    await phone.wake('background');
  }
}

describe('the question', () => {
  test('counts what an older file lacks', async () => {
    const { phone, file } = await phoneAndOlderFile();
    await phone.submit({ type: 'saveContext', context: { ...A, defaultWake: 400 } });
    await phone.submit({ type: 'saveRule', rule: onWeekdays('A', [7]) });
    await phone.submit({ type: 'changeSettings', change: { unanswered: 'earliest' } });
    expect((await offerOf(phone, file)).replacing).toEqual({
      notKept: null,
      losses: {
        ...NOTHING,
        ...{
          placeNames: ['A', 'Hideaway'],
          rules: 1,
          changedDates: ['2027-02-11'],
          mornings: 2,
          settings: true,
        },
      },
    });
    expect(phone.cloud.local.size).toBe(0);
  });

  test('counts nothing that the file has too, and no change to a morning that is over', async () => {
    const { phone } = await phoneAndOlderFile();
    const file = await saveBackup(phone);
    await phone.app.backup.switchOn();
    expect((await offerOf(phone, file)).replacing.losses).toEqual(NOTHING);
    await phone.submit(change('2027-02-11', { wakeMinutes: 300 }));
    await liveUntil(phone, '2027-02-11T12:00Z');
    expect((await offerOf(phone, file)).replacing.losses).toEqual({ ...NOTHING, mornings: 1 });
  });

  test('counts a morning that was put back, and rules that were only moved', async () => {
    const rules = [everyDay('B'), onWeekdays('A', [7])];
    const { phone } = await phoneAndOlderFile({ rules });
    const file = await saveBackup(phone);
    await phone.submit({ type: 'putBack', date: '2027-02-11' });
    await phone.submit({ type: 'moveRule', id: phone.state.snapshot.rules[1].id, index: 0 });
    expect((await offerOf(phone, file)).replacing.losses).toEqual({
      ...NOTHING,
      changedDates: ['2027-02-11'],
      ruleOrder: true,
    });
  });

  test('names the connected calendars, also for a file that was just saved', async () => {
    const phone = new Phone('2027-02-09 23:30');
    phone.disk.load(fixture('format-3.db'));
    await phone.open();
    const { calendars } = (await offerOf(phone, await saveBackup(phone))).replacing.losses;
    expect(calendars.map(({ title }) => title)).toEqual(['Family', 'Shared']);
  });

  test('has nothing to say of a new phone, and no copy is kept there', async () => {
    const { file } = await phoneAndOlderFile();
    const phone = new Phone('2027-02-10 15:00');
    await phone.open();
    expect((await offerOf(phone, file)).replacing).toBeNull();
    expect([await restore(phone, file), copies(phone)]).toEqual([null, []]);
  });

  test.each([
    ['unwritable', ({ cloud }) => (cloud.isPhoneFull = true)],
    ['unreadable', ({ disk }) => disk.raw.exec(`UPDATE history SET outcome = 'banana'`)],
    ['unreadable', (phone) => (phone.kill(), phone.disk.load(Buffer.alloc(8192, 'x')))],
    ['notSetUp', ({ disk }) => disk.raw.exec(`DELETE FROM contexts WHERE id <> 'A'`)],
  ])('says that no copy can be kept (%s), and the restore is still possible', async (notKept, spoil) => {
    const { phone, file } = await phoneAndOlderFile();
    spoil(phone);
    await phone.open();
    expect((await offerOf(phone, file)).replacing.notKept).toBe(notKept);
    expect([await restore(phone, file), pending(phone)]).toEqual([null, ['2027-02-11T06:15Z']]);
    expect(phone.cloud.local.size).toBe(0);
  });
});

describe.each(['android', 'iphone'])('on %s, what a restore replaced', (make) => {
  test('comes back whole after a new launch, with what changed while the question was open', async () => {
    const { phone, file } = await phoneAndOlderFile({ make });
    const offer = await offerOf(phone, file);
    await phone.submit(change('2027-02-12', { isOff: true }));
    const [rows, lived] = [userRows(phone), await history(phone)];
    await phone.app.backup.restore(offer);
    expect([pending(phone), await history(phone)]).toEqual([['2027-02-11T06:15Z'], []]);
    phone.kill();
    await phone.wake();
    expect(copies(phone)).toMatchObject([{ made: { date: '2027-02-10', minutes: 900 } }]);
    await bringBack(phone, copies(phone)[0]);
    expect([userRows(phone), await history(phone), pending(phone)]).toEqual([rows, lived, OWN_THURSDAY]);
  });

  test('is in no later backup, nor left in the live database', async () => {
    const { phone, file } = await phoneAndOlderFile({ make });
    // Enough rows that the restored ones do not cover the same pages.
    await phone.submit({ type: 'saveRule', rule: everyDay(SECRET.id) });
    await liveUntil(phone, '2027-06-10T12:00Z');
    await restore(phone, file);
    await phone.app.backup.switchOn();
    await phone.wake();
    phone.cloud.sync();
    const holdsIt = (files) => [...files].map((bytes) => Buffer.from(bytes).includes(SECRET.name));
    const elsewhere = [...phone.cloud.account.values(), await saveBackup(phone), phone.disk.raw.serialize()];
    expect(holdsIt(elsewhere)).toEqual([false, false, false]);
    expect(holdsIt(phone.cloud.local.values())).toContain(true);
  });

  test('goes with Delete all data', async () => {
    const { phone, file } = await phoneAndOlderFile({ make });
    await restore(phone, file);
    await phone.app.deleteAllData();
    await idle();
    expect([copies(phone), phone.cloud.local.size]).toEqual([[], 0]);
  });
});

test('a second restore leaves the first one’s copy, and bringing that back keeps what it replaces', async () => {
  const { phone, file } = await phoneAndOlderFile();
  const own = userRows(phone);
  await restore(phone, file);
  await restore(
    phone,
    await saveBackup(await setUpPhone('2027-02-08 22:00', { contexts: [B, context('X', 480)] })),
  );
  const third = userRows(phone);
  await bringBack(phone, copies(phone)[1]);
  expect([userRows(phone), pending(phone), copies(phone).length]).toEqual([own, OWN_THURSDAY, 2]);
  await bringBack(phone, copies(phone)[0]);
  expect(userRows(phone)).toEqual(third);
});

test('each copy lasts seven days from its own restore, and is gone after eight', async () => {
  const { phone, file } = await phoneAndOlderFile();
  await restore(phone, file);
  await passHours(phone, 48);
  await restore(phone, file);
  const counts = [];
  for (const days of [5, 1, 1, 1]) {
    await passHours(phone, days * 24);
    counts.push(copies(phone).length);
  }
  expect([counts, [...phone.cloud.local.keys()].filter((name) => name.endsWith('.backup'))]).toEqual([
    [2, 1, 1, 0],
    [],
  ]);
});

describe.each([-3650, -30, -0.5, 0.9, 9, 3650])('a clock that is wrong by %d days', (days) => {
  test.each([
    ['at the restore', -1],
    ['two days later', 2],
    ['on the last day', 6],
  ])('%s neither costs the copy nor keeps it for ever', async (_when, from) => {
    const { phone, file } = await phoneAndOlderFile();
    const shift = (by) => phone.setClock(phone.system.now + by * DAY);
    if (from < 0) shift(days);
    await restore(phone, file);
    for (let day = 0; day < 7; day++) {
      if (day === from) shift(days);
      if (day === from + 3) shift(-days);
      await passHours(phone, 24);
    }
    expect(copies(phone)).toHaveLength(1);
    await passHours(phone, 48);
    expect(copies(phone)).toEqual([]);
  });
});

test('a copy that was promised and then cannot be written stops the restore', async () => {
  const { phone, file } = await phoneAndOlderFile();
  const offer = await offerOf(phone, file);
  phone.cloud.isPhoneFull = true;
  const { errors } = await phone.app.backup.restore(offer);
  expect([errors.form, pending(phone), phone.cloud.local.size]).toEqual([
    expect.stringMatching(/could not be kept.*nothing was changed/),
    OWN_THURSDAY,
    0,
  ]);
});

test('a restore that fails leaves no copy, and a bringing back that fails leaves its own', async () => {
  const { phone, file } = await phoneAndOlderFile();
  await restore(phone, file);
  const before = copies(phone);
  const { offer } = await phone.app.backup.openReplaced(before[0]);
  phone.disk.isFull = true;
  expect([(await phone.app.backup.restore(offer)).ok, copies(phone)]).toEqual([false, before]);
});

test('a death at any step of a restore leaves the user’s data in place or in a copy', async () => {
  const outcomes = new Set();
  for (let steps = 0, hasDied = true; hasDied; steps += 3) {
    const { phone, file } = await phoneAndOlderFile();
    const [own, offer] = [userRows(phone), await offerOf(phone, file)];
    phone.stepsLeft = steps;
    void phone.app.backup.restore(offer);
    await idle();
    hasDied = !phone.isRunning;
    phone.kill();
    await phone.wake();
    const isRestored = phone.state.snapshot.contexts.length === 2;
    outcomes.add(isRestored);
    if (isRestored) await bringBack(phone, copies(phone)[0]);
    expect(userRows(phone)).toEqual(own);
  }
  expect([...outcomes]).toEqual([false, true]);
});
