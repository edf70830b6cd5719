import { idle, liveUntil, offerOf, restore, saveBackup, userRows } from '../testing/backups';
import { A, context, decide } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { home, pending } from '../testing/views';

const MONDAY_NIGHT = '2027-02-08 22:00';
const [SECOND, MINUTE] = [1000, 60_000];

const names = (folder) => [...folder.keys()].filter((name) => name.endsWith('.backup')).sort();
const times = (folder) => names(folder).map((name) => name.slice(5, 15));
const status = (phone) => phone.state.backup;

async function pass(phone, milliseconds) {
  phone.cloud.pass(milliseconds);
  await idle();
}

async function backedUpPhone(make, options = {}) {
  const phone = await setUpPhone(MONDAY_NIGHT, { make, ...options });
  await phone.app.backup.switchOn();
  await idle();
  return phone;
}

/** Moves Friday's alarm, once the minute since the last backup is over. */
async function change(phone, minutes, after = MINUTE) {
  await pass(phone, after);
  expect((await phone.submit(decide('override', '2027-03-05', 'A', minutes))).ok).toBe(true);
  await idle();
}

/** Friday's time in each backup of the folder, oldest first. Each must pass a restore's checks. */
async function fridays(folder) {
  const reader = new Phone(MONDAY_NIGHT);
  const found = [];
  for (const name of names(folder))
    found.push((await offerOf(reader, folder.get(name))).contents.changes[0]?.wakeMinutes ?? null);
  return found;
}

function searching(phone) {
  const search = { last: null, stop: null };
  search.stop = phone.app.backup.search((result) => (search.last = result));
  return search;
}

async function replacementFor(old, time = '2027-02-09 15:00') {
  old.cloud.sync();
  const phone = new Phone(time, { make: old.system.make });
  phone.cloud.joinAccountOf(old.cloud);
  await phone.wake();
  return phone;
}

function slowDown({ cloud }) {
  let end;
  cloud.delay = new Promise((resolve) => (end = resolve));
  return () => ((cloud.delay = null), end(), idle());
}

describe.each(['iphone', 'android'])('on %s', (make) => {
  test('nothing is written or looked for until backup is switched on', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { make });
    await phone.wake();
    await change(phone, 300);
    await phone.wake('background');
    expect([phone.cloud.calls, phone.cloud.note]).toEqual([[], null]);
    await phone.app.backup.switchOn();
    await idle();
    expect([await fridays(phone.cloud.folder), status(phone).lastAt]).toEqual([[300], phone.system.now]);
  });

  test('a backup follows the changes at most once a minute, also across a launch', async () => {
    const phone = await backedUpPhone(make);
    const start = phone.system.now;
    for (const minutes of [300, 301, 302]) await change(phone, minutes, 10 * SECOND);
    phone.kill();
    await phone.wake();
    await pass(phone, 29 * SECOND);
    expect(await fridays(phone.cloud.folder)).toEqual([null]);
    await pass(phone, SECOND);
    expect([await fridays(phone.cloud.folder), phone.cloud.writtenAt]).toEqual([
      [302],
      [start, start + MINUTE],
    ]);
  });

  test('an unchanged pass costs nothing, and a launch or a change to the phone’s own state writes nothing', async () => {
    const phone = await backedUpPhone(make);
    await pass(phone, 5 * MINUTE);
    const stepsOfPass = async () => {
      phone.stepsLeft = 1000;
      await phone.engine.refresh();
      await idle();
      return 1000 - phone.stepsLeft;
    };
    const withBackup = await stepsOfPass();
    phone.kill();
    await phone.wake();
    await phone.submit({ type: 'finishOnboarding' });
    await idle();
    expect(phone.cloud.writtenAt).toHaveLength(1);
    await phone.app.backup.switchOff(false);
    await idle();
    expect(withBackup).toBe(await stepsOfPass());
  });

  test('the background task backs up the mornings that rang without the app, before it ends', async () => {
    const phone = await backedUpPhone(make);
    phone.kill();
    await liveUntil(phone, '2027-02-10T12:00Z');
    phone.isInUse = false;
    await phone.app.wake('background');
    phone.kill();
    const { contents } = await offerOf(phone, phone.cloud.folder.get(names(phone.cloud.folder).at(-1)));
    expect(contents.mornings.count).toBe(2);
  });

  test('the last backup of each of three days is kept, whatever the clock has said', async () => {
    const phone = await backedUpPhone(make);
    phone.setClock('2027-02-20 12:00');
    await phone.open();
    await idle();
    phone.setClock('2027-02-08 22:05');
    for (const day of ['09', '10', '11']) {
      await liveUntil(phone, `2027-02-${day}T12:00Z`);
      await change(phone, 300);
      await change(phone, Number(day));
      phone.cloud.sync();
      await phone.wake();
    }
    expect([times(phone.cloud.folder), await fridays(phone.cloud.folder)]).toEqual([
      ['02-09_1202', '02-10_1202', '02-11_1202'],
      [9, 10, 11],
    ]);
  });

  test('a new phone finds the backup, and neither set-up nor its own backups replace it', async () => {
    const old = await backedUpPhone(make);
    await change(old, 300);
    const phone = await replacementFor(old);
    const [original] = names(phone.cloud.account);
    await phone.app.backup.switchOn();
    await phone.submit({ type: 'saveContext', context: A });
    await phone.wake();
    expect(phone.cloud.writtenAt).toEqual([]);
    await phone.submit({ type: 'saveContext', context: context('Z', 500) });
    for (const day of ['10', '11', '12', '13']) {
      await phone.waitUntil(`2027-02-${day} 15:00`);
      await idle();
      phone.cloud.sync();
    }
    const search = searching(phone);
    await idle();
    expect(search.last.found.at(-1)).toMatchObject({
      name: original,
      isOwn: false,
      isOnPhone: make === 'android',
    });
    await phone.app.backup.restore((await phone.app.backup.openFound(search.last.found.at(-1))).offer);
    expect([userRows(phone), home(phone)]).toEqual([userRows(old), '2027-02-14 06:15 B armed']);
  });

  test('a new phone carries on backing up after a restore, and what a restore replaced stays', async () => {
    const old = await backedUpPhone(make);
    const file = await saveBackup(old);
    const phone = new Phone(MONDAY_NIGHT, { make });
    await restore(phone, file);
    await change(phone, 300);
    await pass(phone, MINUTE);
    await restore(phone, file);
    await change(phone, 301);
    expect(await fridays(phone.cloud.folder)).toEqual([300, 301]);
  });

  test('a phone whose data was lost goes on backing up, though the file is from before the switch', async () => {
    const file = await saveBackup(await setUpPhone(MONDAY_NIGHT));
    const phone = await backedUpPhone(make);
    phone.kill();
    phone.disk.erase();
    await restore(phone, file);
    expect(phone.state.snapshot.settings.backupOn).toBe(true);
  });

  test('damaged data never replaces a good backup', async () => {
    const phone = await backedUpPhone(make);
    await liveUntil(phone, '2027-02-09T12:00Z');
    await idle();
    const good = new Map(phone.cloud.folder);
    phone.disk.raw.exec(`UPDATE history SET outcome = 'banana'`);
    await change(phone, 300);
    expect([phone.cloud.folder, status(phone).writeProblem]).toEqual([
      good,
      expect.stringMatching(/cannot be read/),
    ]);
  });

  test('a backup that a power cut left short is made again', async () => {
    const phone = await backedUpPhone(make);
    const [[name, bytes]] = phone.cloud.folder;
    phone.cloud.folder.set(name, bytes.subarray(0, 4096));
    phone.switchOffUntil('2027-02-08 23:00');
    await phone.wake();
    expect([times(phone.cloud.folder), await fridays(phone.cloud.folder)]).toEqual([['02-08_2300'], [null]]);
  });

  test('a full phone is named, keeps the last backup, and is tried again at the next waking', async () => {
    const phone = await backedUpPhone(make);
    phone.cloud.isPhoneFull = true;
    await change(phone, 300);
    expect([await fridays(phone.cloud.folder), status(phone).writeProblem]).toEqual([
      [null],
      'The phone has no free space.',
    ]);
    phone.cloud.isPhoneFull = false;
    await phone.wake();
    expect([await fridays(phone.cloud.folder), status(phone).writeProblem]).toEqual([[300], null]);
  });

  test.each(['a death', 'a full disk'])(
    '%s at any step leaves the data, the ring and a whole backup, and the next launch catches up',
    async (trouble) => {
      const outcomes = new Set();
      for (let steps = 0, isReached = true; isReached; steps++) {
        const phone = await backedUpPhone(make);
        await phone.waitUntil('2027-02-09 06:15');
        await idle();
        await change(phone, 299);
        await change(phone, 300, SECOND);
        const rows = userRows(phone);
        phone.stepsLeft = trouble === 'a death' ? steps : 1000;
        const isFull = () => trouble === 'a full disk' && phone.stepsLeft < 1000 - steps;
        Object.defineProperty(phone.cloud, 'isPhoneFull', { get: isFull });
        await pass(phone, MINUTE);
        isReached = !phone.isRunning || isFull();
        outcomes.add((await fridays(phone.cloud.folder)).at(-1));
        phone.kill();
        await phone.wake();
        await pass(phone, MINUTE);
        expect([
          userRows(phone),
          phone.system.sounding.entry.label,
          await fridays(phone.cloud.folder),
        ]).toEqual([rows, 'B', [null, 300]]);
        expect(phone.state.snapshot.plans.find(({ source }) => source === 'override').wakeMinutes).toBe(300);
      }
      expect([...outcomes]).toEqual([299, 300]);
    },
  );

  test('switching off and removing leaves none of this phone’s backups, and no later change makes one', async () => {
    const phone = await backedUpPhone(make);
    phone.cloud.sync();
    await change(phone, 300, SECOND);
    expect([status(phone).hasCopies, await phone.app.backup.switchOff(true)]).toEqual([true, null]);
    await change(phone, 301);
    await phone.wake();
    phone.cloud.sync();
    expect([names(phone.cloud.folder), names(phone.cloud.account)]).toEqual([[], []]);
    expect(status(phone)).toMatchObject({ hasCopies: false, lastAt: null });
  });

  test('Delete all data can take the backups with it', async () => {
    const phone = await backedUpPhone(make);
    phone.cloud.sync();
    await pass(phone, MINUTE);
    expect((await phone.app.backup.removeCopiesAnd(phone.app.deleteAllData)).ok).toBe(true);
    await phone.wake();
    phone.cloud.sync();
    expect([names(phone.cloud.account), pending(phone), status(phone).hasCopies]).toEqual([[], [], false]);
  });
});

describe('iCloud', () => {
  test('is said to hold a backup only on its own word', async () => {
    const phone = await backedUpPhone('iphone');
    expect(status(phone)).toMatchObject({ isUploaded: false, writeProblem: null, cloudProblem: null });
    phone.cloud.sync();
    await phone.wake();
    expect(status(phone).isUploaded).toBe(true);
    await change(phone, 300);
    expect(status(phone).isUploaded).toBe(false);
  });

  test('signed out: the switch stays on, the cause is named, no minute retries, and signing in catches up', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { make: 'iphone' });
    phone.cloud.isSignedOut = true;
    await phone.app.backup.switchOn();
    await idle();
    await phone.waitUntil('2027-02-08 22:05');
    await idle();
    expect([phone.state.snapshot.settings.backupOn, phone.cloud.calls]).toEqual([true, ['write']]);
    expect(status(phone)).toMatchObject({
      writeProblem: expect.stringMatching(/signed out/),
      hasCopies: false,
    });
    phone.cloud.isSignedOut = false;
    await phone.wake();
    expect([times(phone.cloud.folder), status(phone).writeProblem]).toEqual([['02-08_2205'], null]);
  });

  test.each([
    ['isAccountFull', /storage is full/],
    ['isOffline', /cannot be reached/],
  ])('%s: the last backup that it took is never removed', async (trouble, cause) => {
    const phone = await backedUpPhone('iphone');
    phone.cloud.sync();
    phone.cloud[trouble] = true;
    for (const day of ['09', '10', '11', '12']) {
      await liveUntil(phone, `2027-02-${day}T12:00Z`);
      await change(phone, 300);
      phone.cloud.sync();
    }
    expect([times(phone.cloud.account), times(phone.cloud.folder)[0]]).toEqual([
      ['02-08_2200'],
      '02-08_2200',
    ]);
    expect(status(phone).cloudProblem).toMatch(cause);
  });

  test('slow: no save, ring or restore waits for it, and the background task ends', async () => {
    const phone = await backedUpPhone('iphone');
    const file = await saveBackup(phone);
    const speedUp = slowDown(phone);
    await change(phone, 300);
    await change(phone, 301, SECOND);
    expect(await restore(phone, file)).toBeNull();
    const ended = jest.fn();
    void phone.app.wake('background').then(ended);
    await idle();
    for (let seconds = 0; seconds < 40; seconds++) await pass(phone, SECOND);
    expect([ended.mock.calls, status(phone).writeProblem]).toEqual([
      [[true]],
      expect.stringMatching(/not answering/),
    ]);
    await speedUp();
    await phone.wake();
    expect(status(phone)).toMatchObject({ writeProblem: null, cloudProblem: null });
  });

  test('a write that was given up on does not land after the backups are removed', async () => {
    const phone = await backedUpPhone('iphone');
    const speedUp = slowDown(phone);
    await change(phone, 300);
    await pass(phone, 15 * SECOND);
    phone.cloud.delay = null;
    const switching = phone.app.backup.switchOff(true);
    await idle();
    await speedUp();
    expect([await switching, names(phone.cloud.folder)]).toEqual([null, []]);
  });

  test('another account gets a backup of its own, but a listing that is unfinished proves nothing lost', async () => {
    const phone = await backedUpPhone('iphone');
    Object.assign(phone.cloud, { folder: new Map(), account: new Map(), gathering: 'unfinished' });
    await pass(phone, MINUTE);
    await phone.wake();
    expect(names(phone.cloud.folder)).toEqual([]);
    phone.cloud.gathering = null;
    await phone.wake();
    expect(times(phone.cloud.folder)).toEqual(['02-08_2201']);
  });

  test.each([
    ['unfinished', 60, true],
    ['seemsFinished', 4, true],
    ['seemsFinished', 5, false],
  ])(
    'a listing that is %s, after %i more looks: still looking is %s, and a late backup appears',
    async (gathering, looks, isLooking) => {
      const phone = await replacementFor(await backedUpPhone('iphone'));
      phone.cloud.gathering = gathering;
      const search = searching(phone);
      await idle();
      for (let look = 0; look < looks; look++) await pass(phone, 3 * SECOND);
      expect(search.last).toEqual({ found: [], isLooking, problem: null });
      phone.cloud.gathering = null;
      await pass(phone, 3 * SECOND);
      expect(search.last).toMatchObject({
        found: [{ made: { date: '2027-02-08', minutes: 1320 } }],
        isLooking: false,
      });
      search.stop();
      phone.cloud.calls.length = 0;
      await pass(phone, MINUTE);
      expect(phone.cloud.calls).toEqual([]);
    },
  );

  test('a backup that cannot be downloaded says so, and is there for the next try', async () => {
    const phone = await replacementFor(await backedUpPhone('iphone'));
    const search = searching(phone);
    await idle();
    const [found] = search.last.found;
    phone.cloud.isOffline = true;
    expect((await phone.app.backup.openFound(found)).problem).toMatch(/could not be downloaded/);
    phone.cloud.isOffline = false;
    const speedUp = slowDown(phone);
    const opening = phone.app.backup.openFound(found);
    await idle();
    await pass(phone, MINUTE);
    expect((await opening).problem).toMatch(/not answering/);
    await speedUp();
    expect((await phone.app.backup.openFound(found)).offer.contents.contexts).toHaveLength(2);
  });

  test('backups that are kept through Delete all data outlive the next set-up, and its removal', async () => {
    const phone = await backedUpPhone('iphone');
    const kept = names(phone.cloud.folder);
    const file = await saveBackup(phone);
    await phone.app.deleteAllData();
    await pass(phone, MINUTE);
    await restore(phone, file);
    await change(phone, 300);
    expect(names(phone.cloud.folder)).toHaveLength(2);
    await phone.app.backup.switchOff(true);
    expect(names(phone.cloud.folder)).toEqual(kept);
    expect([await phone.app.backup.removeAllCopies(), names(phone.cloud.folder)]).toEqual([null, []]);
  });

  test.each([{ isSignedOut: true }, { gathering: 'unfinished' }])(
    'a removal that fails is reported, and deletes no data: %j',
    async (trouble) => {
      const phone = await backedUpPhone('iphone');
      Object.assign(phone.cloud, trouble);
      const { errors } = await phone.app.backup.removeCopiesAnd(phone.app.deleteAllData);
      expect([errors.form, pending(phone)]).toEqual([
        expect.stringMatching(/not be removed.*not deleted/),
        ['2027-02-09T06:15Z'],
      ]);
      expect(await phone.app.backup.switchOff(true)).toMatch(/could not be removed/);
      expect(phone.state.snapshot.settings.backupOn).toBe(false);
    },
  );
});

describe('Android', () => {
  test('is never said to have uploaded anything', async () => {
    const phone = await backedUpPhone('android');
    phone.cloud.sync();
    await phone.wake();
    expect([names(phone.cloud.account).length, status(phone).isUploaded]).toEqual([1, false]);
  });

  test.each([
    ['switching off', ({ app }) => app.backup.switchOff(false)],
    ['Delete all data', ({ app }) => app.deleteAllData()],
  ])(
    '%s always empties the folder, and leaves Android something to replace its copy with',
    async (_what, act) => {
      const phone = await replacementFor(await backedUpPhone('android'));
      await phone.app.backup.check();
      expect(status(phone).hasCopies).toBe(true);
      await act(phone);
      await idle();
      phone.cloud.sync();
      expect([...phone.cloud.account.keys()]).toEqual(['off']);
    },
  );

  test('when the data cannot be read, the file to save first is the folder’s newest', async () => {
    const phone = await backedUpPhone('android');
    await change(phone, 300);
    phone.kill();
    phone.disk.erase();
    await phone.open();
    expect(await phone.app.backup.saveBeforeRemoval()).toEqual({
      savedAs: names(phone.cloud.pickedFolder)[0],
    });
    expect(await fridays(phone.cloud.pickedFolder)).toEqual([300]);
  });
});
