import { DAY, MINUTE } from '../planning/units';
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

  test('a purchase unlocks under a wrong clock, though the store then falls silent', async () => {
    const thenSilent = (store) => ({
      purchase: (id) => store.purchase(id).finally(() => (phone.store.connection = 'offline')),
    });
    const phone = await limited(withStore(thenSilent));
    phone.store.realTime = () => phone.system.now + DAY;
    expect([await buy(phone), open(phone)]).toEqual(['subscribed', ALL]);
  });

  test('a purchase unlocks when its reply has the same stamp as the reply before', async () => {
    const sameStamp = (store) => ({
      purchase: async (id) => ({
        ...(await store.purchase(id)),
        lastCheckedAt: phone.state.snapshot.entitlement.lastCheckedAt,
      }),
    });
    const phone = await limited(withStore(sameStamp));
    expect([await buy(phone), open(phone)]).toEqual(['subscribed', ALL]);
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

describe('while RevenueCat is down', () => {
  async function boughtInAnOutage(prepare) {
    const phone = await limited();
    await prepare?.(phone);
    phone.store.connection = 'revenueCatDown';
    expect([await buy(phone), open(phone)]).toEqual(['subscribed', ALL]);
    return phone;
  }

  test("a purchase unlocks, and stays unlocked for as long as the phone's store vouches for it", async () => {
    const phone = await boughtInAnOutage();
    await reopenOn(phone, '2027-02-12 12:00', 'background');
    expect([open(phone), await restore(phone)]).toEqual([ALL, 'restored']);
  });

  test("a purchase under a clock that is years ahead does not shut out RevenueCat's later word", async () => {
    const phone = await boughtInAnOutage(async (each) => {
      const { now } = each.system;
      each.store.realTime = () => now;
      each.setClock('2031-05-05 12:00');
      await each.wake();
    });
    phone.setClock(MONDAY_NIGHT);
    phone.store.connection = 'online';
    await phone.wake('background');
    expect(phone.store.notices).toMatchObject([{ title: 'Your free trial ends on Mon 15 Feb' }]);
    phone.store.expire();
    await phone.wake();
    expect(open(phone)).toBe(LOCKED);
  });

  test('a purchase stays unlocked for a day if RevenueCat comes back without it', async () => {
    const phone = await boughtInAnOutage();
    Object.assign(phone.store, { connection: 'online', isLinked: false });
    const seen = [];
    for (const time of ['2027-02-09 12:00', '2027-02-10 11:59', '2027-02-10 12:00']) {
      await reopenOn(phone, time);
      seen.push(open(phone));
    }
    expect(seen).toEqual([ALL, ALL, LOCKED]);
  });

  test('a pending purchase unlocks once it is approved', async () => {
    const phone = await limited();
    Object.assign(phone.store, { connection: 'revenueCatDown', refusal: 'pending' });
    await buy(phone);
    phone.store.approve();
    await settle();
    expect([phone.state.subscription.outcome, open(phone)]).toEqual(['subscribed', ALL]);
  });

  test('a cancelled subscription keeps its reminder, and its end is not confirmed', async () => {
    const phone = await subscribed();
    phone.store.cancel();
    await phone.wake();
    phone.store.connection = 'revenueCatDown';
    await reopenOn(phone, '2027-03-09 12:00');
    expect(phone.store.notices).toMatchObject([{ title: 'Your subscription ends on Wed 10 Mar' }]);
    await reopenOn(phone, '2027-03-11 12:00');
    expect([open(phone), await restore(phone)]).toEqual([ALL, 'unreachable']);
  });
});

describe('when the store says "expired, will renew"', () => {
  /** The first month ended on 10 March at 22:00. */
  async function renewalUnseen(time) {
    const phone = await subscribed();
    phone.store.behindSince = phone.system.now;
    await reopenOn(phone, time, 'background');
    expect(phone.store.cached).toMatchObject({ active: false, willRenew: true });
    return phone;
  }

  test('for five minutes, nothing locks and nothing is notified', async () => {
    const phone = await renewalUnseen('2027-03-10 22:01');
    expect([open(phone), phone.state.snapshot.armThrough]).toEqual([ALL, null]);
    phone.store.behindSince = null;
    await reopenOn(phone, '2027-03-10 22:06', 'background');
    expect([open(phone), phone.store.notified]).toEqual([ALL, []]);
    expect(phone.state.snapshot.entitlement.expiresAt).toBeGreaterThan(phone.system.now);
  });

  test('it is believed 24 hours after it was first heard, by the clock of the store', async () => {
    const phone = await renewalUnseen('2027-03-14 12:00');
    const firstHeard = phone.store.cached.lastCheckedAt;
    phone.store.realTime = () => firstHeard + DAY - MINUTE;
    await reopenOn(phone, '2027-03-16 12:00');
    expect([open(phone), phone.store.notified]).toEqual([ALL, []]);
    phone.store.realTime = () => firstHeard + DAY;
    await phone.wake();
    expect([open(phone), phone.store.notified]).toMatchObject([
      LOCKED,
      [{ title: 'Your subscription has ended' }],
    ]);
  });

  test('a day of silence afterwards confirms nothing', async () => {
    const phone = await renewalUnseen('2027-03-10 22:01');
    phone.store.connection = 'offline';
    await reopenOn(phone, '2027-03-12 12:00');
    expect(open(phone)).toBe(ALL);
  });

  test('a later renewal that is reported late gets 24 hours of its own', async () => {
    const phone = await renewalUnseen('2027-03-10 22:01');
    phone.store.behindSince = phone.system.now;
    for (const time of ['2027-03-11 08:00', '2027-04-10 08:00']) await reopenOn(phone, time);
    expect([phone.store.cached.active, open(phone)]).toEqual([false, ALL]);
  });

  test('it is asked again at each waking, and four times an hour while the app is open', async () => {
    const phone = await renewalUnseen('2027-03-10 22:01');
    phone.store.timesAsked = 0;
    await phone.waitUntil('2027-03-10 22:02');
    await phone.wake('background');
    expect(phone.store.timesAsked).toBe(1);
    for (let minutes = 0; minutes < 60; minutes++) await phone.waitUntil(phone.system.now + MINUTE);
    expect(phone.store.timesAsked).toBe(5);
  });

  test('Restore claims neither a subscription nor that there is none', async () => {
    expect(await restore(await renewalUnseen('2027-03-10 22:01'))).toBe('unreachable');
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

  test('an entitlement as 2.0.2 stored it is read whole, with no store to ask', async () => {
    const phone = await limited();
    const stored =
      '{"active":true,"trial":true,"willRenew":false,"hasBillingIssue":false,"expiresAt":1802728800000,"managementUrl":null,"lastCheckedAt":1802124000000,"heardAt":1802124000000}';
    phone.kill();
    phone.disk.raw.prepare(`UPDATE phone_state SET value = ? WHERE name = 'entitlement'`).run(stored);
    phone.store.connection = 'offline';
    await reopenOn(phone, '2027-02-10 12:00');
    expect([open(phone), phone.state.snapshot.entitlement]).toEqual([ALL, JSON.parse(stored)]);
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
      '03-07T22:00 Your subscription ends on Wed 10 Mar. After that, open the app each day to arm your next alarm. Calendars, the watch and History beyond 7 days will be locked.',
      '03-11T12:00 Your subscription has ended. Your next alarm is not affected. After it, open the app each day to arm the next. Calendars, the watch and History beyond 7 days are locked.',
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

  test.each(['2027-02-12 12:00', '2027-02-14 12:00'])(
    "Delete all data on %s, in a trial's last days, is followed by no notification",
    async (time) => {
      const phone = await limited();
      await buy(phone);
      phone.store.cancel();
      await reopenOn(phone, time);
      const earlier = phone.store.notified;
      await phone.app.deleteAllData();
      await settle();
      expect([open(phone), phone.store.notices]).toEqual([ALL, []]);
      await reopenOn(phone, '2027-02-16 12:00', 'background');
      expect([open(phone), phone.store.notified]).toEqual([LOCKED, earlier]);
    },
  );

  test('setting up again after Delete all data brings back a reminder that is still ahead', async () => {
    const phone = await limited();
    await buy(phone);
    await phone.app.deleteAllData();
    for (const context of [A, B]) await phone.submit({ type: 'saveContext', context });
    await settle();
    expect(written(phone.store.notices)).toEqual([
      expect.stringMatching(/^02-12T22:00 Your free trial ends/),
    ]);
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
      { body: 'Calendars are no longer read, and the watch is locked. Your alarms go on as before.' },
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
