import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { addDays } from '../planning/days';
import { DAY, MINUTE } from '../planning/units';
import { between, decide, everyDay, onBreak, onWeekdays, TWO_TWO_THREE } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { history, home, news, pending, rings } from '../testing/views';
import { lastDateToArm } from './manualArming';

const MONDAY_NIGHT = '2027-02-08 22:00';

const settle = () => new Promise((resolve) => setImmediate(resolve));

/** With the app closed, stopping each ring on the lock screen. */
async function sleepUntil(phone, time) {
  phone.kill();
  const { system } = phone;
  const until = Date.parse(`${time}Z`);
  while (system.now < until) {
    await phone.waitUntil(Math.min(until, system.nextEventAt()));
    if (system.sounding) phone.press('stop');
  }
}
/** Each date once, though its warning has a reminder. */
const warnedOf = ({ system }) => [
  ...new Set(
    system.delivered.filter(({ title }) => title === 'Tomorrow is not armed').map(({ date }) => date),
  ),
];

describe.each(['android', 'iphone'])('in limited mode on %s', (make) => {
  async function limited(time = MONDAY_NIGHT, setUp = {}) {
    const phone = await setUpPhone(time, { make, hasStore: true, ...setUp });
    await phone.wake();
    return phone;
  }

  test('opening the app arms one morning, and each one after it is warned of on its eve', async () => {
    const phone = await limited();
    expect(home(phone)).toBe('2027-02-09 06:15 B armed');
    await sleepUntil(phone, '2027-02-18 12:00');
    expect(rings(phone)).toEqual(['2027-02-09T06:15Z']);
    expect(warnedOf(phone)).toEqual(Array.from({ length: 9 }, (_, index) => addDays('2027-02-10', index)));
    await phone.wake();
    expect(pending(phone)).toEqual(['2027-02-19T06:15Z']);
  });

  test('the background task arms nothing, and takes nothing away', async () => {
    const phone = await limited();
    phone.kill();
    await phone.wake('background');
    expect(pending(phone)).toEqual(['2027-02-09T06:15Z']);
    await sleepUntil(phone, '2027-02-09 19:00');
    await phone.wake('background');
    await sleepUntil(phone, '2027-02-10 12:00');
    expect([rings(phone), warnedOf(phone)]).toEqual([['2027-02-09T06:15Z'], ['2027-02-10']]);
  });

  test('after midnight it arms both this morning and tomorrow', async () => {
    const phone = await limited('2027-02-09 00:30');
    await sleepUntil(phone, '2027-02-11 12:00');
    expect(rings(phone)).toEqual(['2027-02-09T06:15Z', '2027-02-10T06:15Z']);
  });

  test('a snooze rings again', async () => {
    const phone = await limited();
    phone.kill();
    await phone.waitUntil('2027-02-09 06:15');
    phone.press('snooze');
    await sleepUntil(phone, '2027-02-09 07:00');
    expect(rings(phone)).toEqual(['2027-02-09T06:15Z', '2027-02-09T06:24Z']);
  });

  test('it arms across skipped mornings, and only one again once they are back', async () => {
    const phone = await limited();
    await phone.submit(decide('skip', '2027-02-09'));
    expect(pending(phone)).toEqual(['2027-02-10T06:15Z']);
    await phone.submit({ type: 'putBack', date: '2027-02-09' });
    await sleepUntil(phone, '2027-02-10 12:00');
    expect([rings(phone), warnedOf(phone)]).toEqual([['2027-02-09T06:15Z'], ['2027-02-10']]);
  });

  test('a first rule for the summer does not arm the months before it', async () => {
    const phone = await limited(MONDAY_NIGHT, {
      rules: [between('A', '2027-07-01', '2027-07-09'), everyDay('B')],
    });
    await sleepUntil(phone, '2027-02-11 12:00');
    expect(rings(phone)).toEqual(['2027-02-09T06:15Z']);
  });

  test('a button on the question arms its morning', async () => {
    const phone = await limited('2027-02-11 22:00', { rules: [onWeekdays('B')] });
    await sleepUntil(phone, '2027-02-12 21:00');
    await phone.answerNotification('2027-02-13', 'A');
    phone.kill();
    await phone.wake('background');
    await sleepUntil(phone, '2027-02-15 12:00');
    expect(rings(phone)).toEqual(['2027-02-12T06:15Z', '2027-02-13T07:00Z']);
    expect(warnedOf(phone)).toEqual(['2027-02-15']);
  });

  test('"I\'m up" on the eve of a very early alarm arms the morning after it', async () => {
    const phone = await limited();
    await phone.submit(decide('override', '2027-02-09', 'B', 30));
    await phone.engine.finishEarly('2027-02-09');
    await phone.open();
    expect(home(phone)).toBe('2027-02-10 06:15 B armed');
  });

  test('a damaged list, repaired in the background, still rings tomorrow', async () => {
    const phone = await limited();
    phone.kill();
    phone.system.ledgerFile = 'damaged';
    await phone.wake('background');
    expect(pending(phone)).toEqual(['2027-02-09T06:15Z']);
  });

  test.each([
    ['a day back', ['2027-02-07 22:00']],
    ['a year back', ['2026-02-08 22:00']],
    ['back, and further back', ['2027-01-20 22:00', '2027-01-10 22:00']],
    ['a year ahead', ['2028-02-08 22:00']],
  ])('a clock set %s with the app open costs no alarm once it is right', async (_how, times) => {
    const phone = await limited();
    phone.store.connection = 'offline';
    for (const time of times) {
      phone.setClock(time);
      await phone.wake();
    }
    phone.kill();
    phone.setClock('2027-02-08 22:10');
    // An iPhone tells a closed app nothing of the clock.
    if (make === 'iphone') await phone.wake('background');
    await sleepUntil(phone, '2027-02-09 12:00');
    expect(rings(phone)).toEqual(['2027-02-09T06:15Z']);
  });

  test('a lapse leaves the armed alarm alone, and the morning after is warned of', async () => {
    const phone = await limited();
    phone.store.subscribe();
    await phone.wake();
    await sleepUntil(phone, '2027-02-10 23:00');
    const { timesSet } = phone.system;
    phone.store.expire();
    await phone.wake('background');
    expect([
      phone.state.snapshot.unlocked.backgroundArming,
      news(phone).filter((each) => /not armed/.test(each)),
    ]).toEqual([false, []]);
    // An iPhone's weekly alarm has to become a single one.
    expect(phone.system.timesSet - timesSet).toBe(make === 'iphone' ? 1 : 0);
    await sleepUntil(phone, '2027-02-12 12:00');
    expect([rings(phone).at(-1), warnedOf(phone)]).toEqual(['2027-02-11T06:15Z', ['2027-02-12']]);
  });

  test.each([3, 7, 40])('a lapse leaves an armed alarm that is %i days off', async (days) => {
    const date = addDays('2027-02-08', days);
    const phone = await limited(MONDAY_NIGHT, {
      rules: [onBreak('off', '2027-02-09', addDays(date, -1)), everyDay('B')],
    });
    for (const change of ['subscribe', 'expire']) {
      phone.store[change]();
      await phone.wake();
    }
    await sleepUntil(phone, `${addDays(date, -1)} 12:00`);
    await phone.wake('background');
    await sleepUntil(phone, `${addDays(date, 1)} 12:00`);
    expect([rings(phone), warnedOf(phone)]).toEqual([[`${date}T06:15Z`], [addDays(date, 1)]]);
  });

  test('a lapse leaves the armed alarm while the system refuses every new one', async () => {
    const phone = await limited();
    phone.store.subscribe();
    await phone.wake();
    phone.system.refusing = true;
    phone.store.expire();
    await phone.wake();
    expect([home(phone), pending(phone)]).toEqual(['2027-02-09 06:15 B armed', ['2027-02-09T06:15Z']]);
  });

  test('over random weeks, no change of entitlement changes a plan or the armed alarm', async () => {
    const week = fc.record({
      rules: fc.constantFrom([onWeekdays('B')], [onWeekdays('A', [4])], TWO_TWO_THREE),
      unanswered: fc.constantFrom('off', 'earliest'),
      times: fc.array(fc.option(fc.nat(1439), { freq: 2 }), { maxLength: 9 }),
      steps: fc.array(fc.nat(30), { minLength: 4, maxLength: 4 }),
    });
    let alarmsCompared = 0;
    for (const { rules, unanswered, times, steps } of fc.sample(week, { seed: 3, numRuns: 15 })) {
      const phone = await limited(MONDAY_NIGHT, { rules });
      await phone.submit({ type: 'changeSettings', change: { unanswered } });
      for (const [days, minutes] of times.entries()) {
        const date = addDays('2027-02-09', days);
        await phone.submit(minutes === null ? decide('skip', date) : decide('override', date, 'A', minutes));
      }
      for (const [step, hours] of steps.entries()) {
        await sleepUntil(phone, new Date(phone.system.now + hours * 60 * MINUTE).toJSON().slice(0, 16));
        phone.isInUse = hours % 2 === 0;
        const { plans, alarm } = await phone.open();
        await settle();
        const isBuying = step % 2 === 0;
        phone.store[isBuying ? 'subscribe' : 'expire']();
        await phone.app.subscription.woken('foreground');
        const { snapshot } = phone.state;
        expect([snapshot.unlocked.backgroundArming, snapshot.plans]).toEqual([isBuying, plans]);
        if (!alarm) continue;
        expect([snapshot.alarm, phone.system.pending[0].at]).toEqual([alarm, alarm.at]);
        alarmsCompared += 1;
      }
    }
    expect(alarmsCompared).toBeGreaterThan(45);
  });

  test.each(['ringing', 'snoozed'])('a lapse does not disturb an alarm that is %s', async (status) => {
    const phone = await limited();
    phone.store.subscribe();
    await phone.wake();
    phone.kill();
    await phone.waitUntil('2027-02-09 06:15');
    if (status === 'snoozed') phone.press('snooze');
    phone.store.expire();
    await phone.wake('background');
    expect(phone.state.snapshot).toMatchObject({ alarm: { status }, entitlement: { active: false } });
    phone.press('stop');
    await sleepUntil(phone, '2027-02-11 12:00');
    expect([rings(phone).at(-1), warnedOf(phone)]).toEqual(['2027-02-10T06:15Z', ['2027-02-11']]);
  });

  test('History stops at seven days, and a purchase shows what was kept', async () => {
    const phone = await limited();
    await sleepUntil(phone, '2027-02-20 12:00');
    const free = await history(phone);
    expect([free.length, free.at(-1)]).toEqual([7, '2027-02-14 06:15 B auto notArmed']);
    const [oldest] = (await phone.engine.history()).slice(-1);
    expect(await phone.engine.history(oldest)).toEqual([]);
    await phone.app.subscription.shop.subscribe('monthly');
    expect(await history(phone)).toHaveLength(12);
  });
});

test('data from the first release keeps background arming, whatever the store says', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'early-'));
  const file = join(folder, 'planner.db');
  copyFileSync(join(__dirname, '../storage/fixtures/format-1.db'), file);
  const phone = new Phone('2027-06-01 12:00', { file, hasStore: true });
  await phone.wake();
  const { unlocked, entitlement } = phone.state.snapshot;
  expect([entitlement.active, unlocked]).toMatchObject([
    false,
    { backgroundArming: true, wholeHistory: true, calendars: false, watch: false },
  ]);
  expect((await phone.engine.history()).length).toBeGreaterThan(7);
  await sleepUntil(phone, '2027-06-15 12:00');
  expect(rings(phone).length).toBeGreaterThan(5);
  rmSync(folder, { recursive: true });
});

describe("with the store's time to go by", () => {
  const NOW = Date.parse('2027-02-08T22:00Z');
  const mornings = Array.from({ length: 400 }, (_, index) => ({
    date: addDays('2027-02-08', index),
    minutes: 375,
  }));
  const lastDate = ({ armThrough, openDates = [], isInUse = true, storeTime }) =>
    lastDateToArm(
      { list: { mornings } },
      { open: { date: '2027-02-09' }, openDates: ['2027-02-09', ...openDates] },
      {
        now: { date: '2027-02-08', epochMs: NOW },
        list: { armThrough },
        localTimeAt: (at) => ({ date: new Date(at).toISOString().slice(0, 10) }),
      },
      isInUse,
      { lastCheckedAt: storeTime },
    );

  test('a clock that ran ahead arms nothing more, once the store agrees with it again', () => {
    const afterTheLeap = { armThrough: '2028-02-09', openDates: ['2028-02-09'] };
    expect(lastDate({ ...afterTheLeap, storeTime: NOW - MINUTE })).toBe('2027-02-09');
    expect(lastDate({ ...afterTheLeap, storeTime: NOW - DAY })).toBe('2028-02-09');
  });

  test('a lapse that is heard under a slow clock leaves the real tomorrow armed', () => {
    expect(lastDate({ armThrough: null, isInUse: false, storeTime: NOW + 30 * DAY })).toBe('2027-03-11');
  });
});
