import { DAY } from '../../../plugins/system-alarm';
import { A, B, everyDay } from '../testing/examples';
import { setUpPhone } from '../testing/setUpPhone';
import { news, pending } from '../testing/views';

const MONDAY_NIGHT = '2027-02-08 22:00';
const ALL = 'backgroundArming wholeHistory calendars watch';
const LOCKED = 'isConfirmedLocked';

const settle = () => new Promise((resolve) => setImmediate(resolve));
const open = ({ state }) =>
  Object.entries(state.snapshot.unlocked)
    .flatMap(([name, isOn]) => (isOn ? name : []))
    .join(' ');

async function limited(setUp = {}) {
  const phone = await setUpPhone(MONDAY_NIGHT, { hasStore: true, ...setUp });
  await phone.wake();
  return phone;
}

async function subscribed(setUp) {
  const phone = await limited(setUp);
  phone.store.subscribe();
  await phone.wake();
  return phone;
}

async function atPaywall(phone, action) {
  const { shop } = phone.app.subscription;
  shop.opened();
  await action(shop);
  return phone.state.subscription.outcome;
}
const buy = (phone) => atPaywall(phone, (shop) => shop.subscribe('monthly'));
const restore = (phone) => atPaywall(phone, (shop) => shop.restore());

async function reopenOn(phone, time, why = 'foreground') {
  phone.switchOffUntil(time);
  await phone.wake(why);
}

/** Changes the store's port, given the real one. */
const withStore = (change) => ({
  tamper: (device) => ({ ...device, store: { ...device.store, ...change(device.store) } }),
});

afterEach(() => jest.useRealTimers());

describe('buying', () => {
  test('a trial unlocks everything, and neither sets nor announces the alarm again', async () => {
    const phone = await limited();
    const { timesSet } = phone.system;
    expect([open(phone), await buy(phone), open(phone)]).toEqual([LOCKED, 'subscribed', ALL]);
    expect(phone.state.snapshot.entitlement.trial).toBe(true);
    expect([phone.system.timesSet, pending(phone), news(phone)]).toEqual([
      timesSet,
      ['2027-02-09T06:15Z'],
      [],
    ]);
  });

  test('a double tap buys once', async () => {
    let purchases = 0;
    const phone = await limited(
      withStore((store) => ({ purchase: (id) => (purchases++, store.purchase(id)) })),
    );
    const outcome = await atPaywall(phone, (shop) =>
      Promise.all([shop.subscribe('monthly'), shop.subscribe('monthly'), shop.restore()]),
    );
    expect([purchases, outcome]).toEqual([1, 'subscribed']);
  });

  test.each(['cancelled', 'notAllowed', 'notOnSale', 'unconfirmed', 'pending'])(
    '%s changes nothing',
    async (refusal) => {
      const phone = await limited();
      const before = phone.state.snapshot;
      phone.store.refusal = refusal;
      expect(await buy(phone)).toBe(refusal);
      expect(phone.state.snapshot).toBe(before);
      phone.store.refusal = null;
      expect(await buy(phone)).toBe('subscribed');
    },
  );

  test('a purchase that brings no entitlement is not called a success', async () => {
    const phone = await limited(withStore((store) => ({ purchase: store.status })));
    expect([await buy(phone), open(phone)]).toEqual(['unconfirmed', LOCKED]);
  });

  test('a pending purchase outlasts the Paywall, and unlocks once it is approved', async () => {
    const phone = await limited();
    phone.store.refusal = 'pending';
    await buy(phone);
    phone.app.subscription.shop.closed();
    expect(phone.state.subscription).toMatchObject({ isPending: true, outcome: null });
    phone.store.approve();
    await settle();
    expect(phone.state.subscription).toMatchObject({ isPending: false, outcome: null });
    expect(open(phone)).toBe(ALL);
  });

  test('on a full disk nothing claims success, and Restore works once there is room', async () => {
    const phone = await limited();
    phone.disk.isFull = true;
    expect([await buy(phone), await restore(phone), open(phone)]).toEqual([
      'unconfirmed',
      'unreachable',
      LOCKED,
    ]);
    phone.disk.isFull = false;
    expect([await restore(phone), open(phone)]).toEqual(['restored', ALL]);
  });
});

describe('Restore', () => {
  test('finds the purchase after a reinstall, which Subscribe does not charge for again', async () => {
    const phone = await limited();
    phone.store.subscribe();
    phone.store.isLinked = false;
    await phone.wake();
    expect([open(phone), await buy(phone), await restore(phone), open(phone)]).toEqual([
      LOCKED,
      'alreadyOwned',
      'restored',
      ALL,
    ]);
  });

  test('finds none on an account that never paid, or has stopped', async () => {
    expect(await restore(await limited())).toBe('noPurchase');
    const phone = await subscribed();
    phone.store.expire();
    expect([await restore(phone), open(phone)]).toEqual(['noPurchase', LOCKED]);
  });

  test.each([
    ['no purchase', limited],
    ['a subscription', subscribed],
  ])(
    'takes a cached reply of %s for no answer, even with nothing stored to hold it against',
    async (_what, setUp) => {
      const phone = await setUp();
      phone.store.connection = 'offline';
      expect(await restore(phone)).toBe('unreachable');
      phone.system.now += DAY;
      await phone.app.deleteAllData();
      expect([await restore(phone), phone.state.snapshot.entitlement]).toEqual(['unreachable', null]);
    },
  );

  test('takes a cached reply for no answer when it is seconds old', async () => {
    const phone = await limited();
    phone.store.cached = { ...phone.store.cached, lastCheckedAt: phone.system.now + 2000 };
    phone.store.connection = 'offline';
    expect(await restore(phone)).toBe('unreachable');
  });

  test('gives up after a minute, and a late answer still unlocks', async () => {
    let answer;
    const late = (store) => ({
      restore: () => new Promise((resolve) => (answer = resolve)).then(store.restore),
    });
    const phone = await limited(withStore(late));
    phone.store.subscribe();
    jest.useFakeTimers();
    const restoring = restore(phone);
    await jest.advanceTimersByTimeAsync(60_000);
    expect([await restoring, open(phone)]).toEqual(['unreachable', LOCKED]);
    answer();
    await jest.advanceTimersByTimeAsync(1);
    expect([phone.state.subscription.outcome, open(phone)]).toEqual(['subscribed', ALL]);
  });
});

describe('hearing from the store', () => {
  test('a store that hangs holds up neither the alarm nor a save', async () => {
    const phone = await subscribed();
    phone.store.connection = 'hanging';
    phone.switchOffUntil('2027-02-10 12:00');
    jest.useFakeTimers();
    const waking = phone.app.wake('foreground');
    const loading = phone.app.subscription.shop.reload();
    expect((await phone.submit({ type: 'saveRule', rule: everyDay('A') })).ok).toBe(true);
    expect([pending(phone), phone.state.subscription.offers]).toEqual([['2027-02-11T07:00Z'], 'loading']);
    await jest.advanceTimersByTimeAsync(15_000);
    await Promise.all([waking, loading]);
    expect([open(phone), phone.state.subscription.offers]).toEqual([ALL, 'unreachable']);
  });

  test('offline, the rest locks after three days and arming goes on, though the cache says expired', async () => {
    const phone = await limited();
    await buy(phone);
    phone.store.connection = 'offline';
    const seen = [];
    for (const time of ['2027-02-10 22:00', '2027-02-11 21:59', '2027-02-11 22:01', '2027-03-20 22:00']) {
      await reopenOn(phone, time);
      seen.push(open(phone));
    }
    expect(seen).toEqual([ALL, ALL, 'backgroundArming', 'backgroundArming']);
    phone.store.connection = 'online';
    await phone.wake();
    expect(open(phone)).toBe(ALL);
  });

  test('a cached reply that the app has not seen does not restart the three days', async () => {
    const phone = await subscribed();
    phone.store.cached = { ...phone.store.cached, lastCheckedAt: phone.system.now + DAY };
    phone.store.connection = 'offline';
    await reopenOn(phone, '2027-02-20 12:00');
    phone.store.replayCache();
    await settle();
    expect(open(phone)).toBe('backgroundArming');
  });

  test('a slow reply does not undo the purchase that overtook it', async () => {
    const gates = [];
    let isSlow = false;
    const slow = (store) => ({
      status: async () => {
        const reply = await store.status();
        if (isSlow) await new Promise((resolve) => gates.push(resolve));
        return reply;
      },
    });
    const phone = await limited(withStore(slow));
    // Under a wrong clock the store is asked twice, and it is the second reply that is slow.
    phone.store.realTime = () => phone.system.now + DAY;
    isSlow = true;
    const waking = phone.app.wake('foreground');
    await settle();
    gates.pop()();
    await settle();
    isSlow = false;
    await buy(phone);
    gates.pop()();
    await waking;
    expect([open(phone), phone.store.notified]).toEqual([ALL, []]);
  });

  test.each(['2031-05-05 12:00', '2021-05-05 12:00'])(
    'a clock set to %s neither ends nor extends it',
    async (time) => {
      const phone = await subscribed();
      const { now } = phone.system;
      phone.store.realTime = () => now;
      phone.setClock(time);
      await phone.open();
      await settle();
      expect(open(phone)).toBe(ALL);
      phone.store.expire();
      await phone.wake();
      expect(open(phone)).toBe(LOCKED);
      phone.store.connection = 'offline';
      phone.setClock(MONDAY_NIGHT);
      await phone.wake();
      expect(open(phone)).toBe(LOCKED);
    },
  );

  test('the background task asks four times a day, and at once when the period has run out', async () => {
    const phone = await limited();
    await buy(phone);
    phone.store.cancel();
    phone.store.timesAsked = 0;
    for (let hours = 0; hours < 24; hours++) await reopenOn(phone, phone.system.now + DAY / 24, 'background');
    expect(phone.store.timesAsked).toBe(4);
    await reopenOn(phone, '2027-02-15 21:00', 'background');
    expect(open(phone)).toBe(ALL);
    await reopenOn(phone, '2027-02-15 22:01', 'background');
    expect(open(phone)).toBe(LOCKED);
  });

  test('the Paywall does not settle for a reply that was on its way before it opened', async () => {
    const lagging = (store) => ({ status: () => store.status().finally(settle) });
    const phone = await subscribed(withStore(lagging));
    const checking = phone.app.subscription.woken('foreground');
    phone.store.expire();
    await Promise.all([checking, phone.app.subscription.shop.reload()]);
    await settle().then(settle);
    expect(open(phone)).toBe(LOCKED);
  });

  test('an app left open does not ask a silent store each minute', async () => {
    const phone = await subscribed();
    phone.store.connection = 'offline';
    await reopenOn(phone, '2027-02-09 12:00');
    Object.assign(phone.store, { timesAsked: 0, cached: null });
    for (let minutes = 0; minutes < 60; minutes++) await phone.waitUntil(phone.system.now + 60_000);
    expect(phone.store.timesAsked).toBe(4);
  });

  test('Delete all data forgets the entitlement, and the next answer brings it back', async () => {
    const phone = await subscribed();
    expect((await phone.app.deleteAllData()).snapshot.entitlement).toBeNull();
    await settle();
    expect(open(phone)).toBe(ALL);
  });

  test.each(['android', 'iphone'])(
    'set up afresh on %s with no store to ask, it arms one morning and warns of the next',
    async (make) => {
      const phone = await subscribed({ make });
      Object.assign(phone.store, { connection: 'offline', cached: null });
      await phone.app.deleteAllData();
      for (const context of [A, B]) await phone.submit({ type: 'saveContext', context });
      await phone.submit({ type: 'saveRule', rule: everyDay('B') });
      expect([open(phone), pending(phone)]).toEqual(['', ['2027-02-09T06:15Z']]);
      phone.kill();
      await phone.waitUntil('2027-02-09 06:15');
      phone.press('stop');
      await phone.waitUntil('2027-02-09 20:00');
      expect(news(phone).at(-1)).toBe('Tomorrow is not armed');
      phone.store.connection = 'online';
      await phone.wake('background');
      expect([open(phone), pending(phone)]).toEqual([ALL, ['2027-02-10T06:15Z']]);
    },
  );
});

describe('the notifications', () => {
  const written = (notices) =>
    notices.map(({ at, title, body }) => `${new Date(at).toISOString().slice(5, 16)} ${title}. ${body}`);

  test('a trial is announced three days before it ends, and becomes a subscription in silence', async () => {
    const phone = await limited();
    await buy(phone);
    await settle();
    for (const day of ['13', '14', '16', '17']) await reopenOn(phone, `2027-02-${day} 12:00`);
    expect(written(phone.store.notified)).toEqual([
      '02-12T22:00 Your free trial ends on Mon 15 Feb. The subscription then begins, unless you cancel it a day before.',
    ]);
    expect([open(phone), phone.store.notices]).toEqual([ALL, []]);
  });

  test('a cancelled subscription is announced before and after, once each', async () => {
    const phone = await subscribed();
    expect(phone.store.notices).toEqual([]);
    phone.store.cancel();
    for (const day of ['02-20', '03-09', '03-11', '03-12'])
      await reopenOn(phone, `2027-${day} 12:00`, 'background');
    expect(written(phone.store.notified)).toEqual([
      '03-07T22:00 Your subscription ends on Wed 10 Mar. After that, open the app each day to arm your next alarm.',
      '03-11T12:00 Your subscription has ended. Your next alarm is not affected. From then on, open the app each day to arm the next.',
    ]);
    expect(phone.store.notices).toHaveLength(1);
    await buy(phone);
    await settle();
    expect(phone.store.notices).toEqual([]);
  });

  test('a cancellation heard within the last three days is told at once, and once', async () => {
    const phone = await subscribed();
    phone.store.cancel();
    for (const time of ['03-09 12:00', '03-09 18:00', '03-10 12:00']) await reopenOn(phone, `2027-${time}`);
    expect(written(phone.store.notified)).toEqual([
      expect.stringMatching(/^03-09T12:00 Your subscription ends on Wed 10 Mar/),
    ]);
  });

  test('the reminder goes when the subscription renews after all, and with the data', async () => {
    const phone = await subscribed();
    const waiting = [];
    for (const change of ['cancel', 'subscribe', 'cancel']) {
      phone.store[change]();
      await phone.wake();
      waiting.push(phone.store.notices.length);
    }
    Object.assign(phone.store, { connection: 'offline', cached: null });
    await phone.app.deleteAllData();
    await settle();
    expect([...waiting, phone.store.notices.length]).toEqual([1, 0, 1, 0]);
  });

  test('a pass between the telling of a lapse and its saving leaves the notice up', async () => {
    const passAfter = ({ notices }) => ({
      notices: { ...notices, show: (...notice) => notices.show(...notice).then(() => duringShow()) },
    });
    let duringShow = () => {};
    const phone = await limited(withStore(passAfter));
    await buy(phone);
    await settle();
    duringShow = () => ((phone.system.now += 5 * DAY), phone.open().then(settle));
    phone.store.expire();
    await phone.wake();
    expect(phone.store.notices).toMatchObject([{ title: 'Your free trial has ended' }]);
  });

  test('an early user is not told that arming stops', async () => {
    const phone = await subscribed();
    await phone.submit({ type: 'changeSettings', change: { earlyUser: true } });
    phone.store.expire();
    await phone.wake();
    expect(phone.store.notified).toMatchObject([
      { body: 'Calendars and the watch are locked. Your alarms go on as before.' },
    ]);
  });

  test.each([true, false])('Delete all data leaves earlyUser %s', async (earlyUser) => {
    const phone = await limited();
    await phone.submit({ type: 'changeSettings', change: { earlyUser } });
    await phone.app.deleteAllData();
    phone.kill();
    await phone.open();
    expect(phone.state.snapshot).toMatchObject({ contexts: [], unlocked: { backgroundArming: earlyUser } });
  });

  test('whenever the app dies while it hears of a lapse, the lapse is told and the alarm stays', async () => {
    // A dead app's time-outs would outlive the test.
    jest.useFakeTimers();
    let deaths = 0;
    for (let steps = 0; steps === deaths; steps++) {
      const phone = await subscribed();
      phone.store.expire();
      phone.kill();
      phone.stepsLeft = steps;
      await phone.wake();
      if (!phone.isRunning) deaths++;
      phone.stepsLeft = Infinity;
      await phone.wake();
      expect([open(phone), phone.store.notices.length, pending(phone)]).toEqual([
        LOCKED,
        1,
        ['2027-02-09T06:15Z'],
      ]);
    }
    expect(deaths).toBeGreaterThan(10);
  });
});

test('a build without a store key is unlocked, and asks nobody', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT);
  await phone.wake();
  expect([open(phone), phone.store.timesAsked, phone.app.subscription.shop]).toEqual([ALL, 0, null]);
});
