// The SDK's real JavaScript as a phone loads it, over a stand-in for its native half.
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';

jest.mock('@revenuecat/purchases-js-hybrid-mappings', () => ({}));
jest.mock('./datedNotices', () => ({}));
jest.useFakeTimers({ now: Date.parse('2027-02-08T22:00Z') });

const DAY = 86_400_000;
const iso = (at) => new Date(at).toISOString();

const product = (fields) => ({
  priceString: '2,49 €',
  subscriptionPeriod: 'P1M',
  introPrice: null,
  defaultOption: null,
  ...fields,
});
const packageOf = (identifier, fields) => ({
  identifier,
  presentedOfferingContext: { offeringIdentifier: 'default' },
  product: product({ identifier: `${identifier}-product`, ...fields }),
});

let native, store;

function fetchInfo() {
  if (native.error) throw Object.assign(new Error('It failed'), { code: native.error });
  const pro = native.pro && {
    isActive: true,
    willRenew: true,
    periodType: 'NORMAL',
    expirationDate: iso(Date.now() + DAY),
    billingIssueDetectedAt: null,
    ...native.pro,
  };
  return (native.cache = {
    requestDate: iso(Math.floor(Date.now() / 1000) * 1000),
    managementURL: null,
    entitlements: { all: pro ? { pro } : {}, verification: native.verification },
  });
}

NativeModules.RNPurchases = {
  addListener() {},
  removeListeners() {},
  setLogHandler() {},
  setupPurchases: (...settings) => void native.setUps.push(settings),
  isConfigured: async () => native.setUps.length > 0,
  invalidateCustomerInfoCache: () => void (native.cache = null),
  getCustomerInfo: async () => native.cache ?? fetchInfo(),
  restorePurchases: async () => fetchInfo(),
  getOfferings: async () => ({ all: {}, current: native.packages && { availablePackages: native.packages } }),
  checkTrialOrIntroductoryPriceEligibility: async (ids) => {
    if (native.eligibility === 'fails') throw new Error('It failed');
    return Object.fromEntries(ids.map((id) => [id, { status: native.eligibility }]));
  },
  purchasePackage: async (id, context) => (native.bought.push([id, context]), { customerInfo: fetchInfo() }),
};
const { createRevenueCat } = jest.requireActual('./revenueCat');

beforeEach(() => {
  native = {
    setUps: [],
    bought: [],
    packages: [packageOf('monthly')],
    eligibility: 0,
    verification: 'NOT_REQUESTED',
  };
  store = createRevenueCat('appl_example');
});

test("the build's own key decides whether there is a store", async () => {
  const load = () => {
    let loaded;
    jest.isolateModules(() => {
      jest.doMock('./revenueCat', () => ({ createRevenueCat }));
      loaded = jest.requireActual('./store').store;
    });
    return loaded;
  };
  expect(load()).toBeNull();
  process.env.EXPO_PUBLIC_REVENUECAT_IOS_KEY = 'appl_example ';
  process.env.EXPO_PUBLIC_REVENUECAT_ANDROID_KEY = 'goog_example';
  await load().status();
  expect(native.setUps[0][0]).toBe(Platform.OS === 'ios' ? 'appl_example' : 'goog_example');
});

test('it starts once, on its first call, with no user id and no device identifiers', async () => {
  expect(native.setUps).toEqual([]);
  await Promise.all([store.status(), store.offers()]);
  expect(native.setUps.map((settings) => [settings[1], settings[12]])).toEqual([[undefined, false]]);
});

test("each status is the store's own, with a later time, and never the SDK's cache", async () => {
  const first = await store.status();
  const asking = store.status();
  await jest.advanceTimersByTimeAsync(1100);
  expect((await asking).lastCheckedAt).toBeGreaterThan(first.lastCheckedAt);
  native.error = '35';
  await jest.advanceTimersByTimeAsync(DAY);
  await expect(store.status()).rejects.toMatchObject({ problem: 'unreachable' });
});

test.each([
  ['no purchase', null, { active: false, expiresAt: null }],
  ['a trial', { periodType: 'TRIAL' }, { active: true, trial: true, willRenew: true }],
  ['an expiry that only the phone’s clock has seen', { isActive: false }, { active: true }],
  ['an expiry that the phone’s clock has not reached', { expirationDate: iso(0) }, { active: false }],
  ['a renewal that it has not heard of', { expirationDate: iso(0) }, { active: false, willRenew: true }],
  [
    'grace after a failed payment',
    { expirationDate: iso(0), billingIssueDetectedAt: iso(0) },
    { active: true, hasBillingIssue: true },
  ],
  [
    'the end of that grace',
    { isActive: false, expirationDate: iso(0), billingIssueDetectedAt: iso(0) },
    { active: false },
  ],
  ['a grant for life', { expirationDate: null, willRenew: false }, { active: true, expiresAt: null }],
])('it reads %s', async (_name, pro, expected) => {
  native.pro = pro;
  expect(await store.status()).toMatchObject(expected);
});

test.each([null, { isActive: false }])(
  'a reply that the SDK worked out on the phone, with %j, is no answer',
  async (pro) => {
    Object.assign(native, { pro, verification: 'VERIFIED_ON_DEVICE' });
    await expect(store.restore()).rejects.toMatchObject({ problem: 'unconfirmed' });
  },
);

test("a purchase that the phone's own store vouches for is active, and has none of the phone's dates", async () => {
  await store.offers();
  Object.assign(native, { pro: {}, verification: 'VERIFIED_ON_DEVICE' });
  expect(await store.purchase('monthly')).toMatchObject({
    isVouched: true,
    active: true,
    expiresAt: null,
    lastCheckedAt: 0,
  });
});

const WEEK = { count: 1, unit: 'week' };
const appleOffer = (price) => ({ introPrice: { price, period: 'P1W' } });

test.each([
  ['Apple says eligible', appleOffer(0), 2, WEEK],
  ['Apple says ineligible', appleOffer(0), 1, null],
  ['Apple does not know', appleOffer(0), 0, null],
  ['Apple cannot be asked', appleOffer(0), 'fails', null],
  ['the first week is cheaper, not free', appleOffer(0.49), 2, null],
  [
    'Google lists a free phase',
    { defaultOption: { freePhase: { billingPeriod: { iso8601: 'P1W' } } } },
    0,
    WEEK,
  ],
  ['Google lists none', { defaultOption: { freePhase: null } }, 0, null],
])('the trial, when %s', async (_name, fields, eligibility, trial) => {
  Object.assign(native, { eligibility, packages: [packageOf('monthly', fields)] });
  expect(await store.offers()).toEqual([
    { id: 'monthly', price: '2,49 €', period: { count: 1, unit: 'month' }, trial },
  ]);
});

test('only what renews is offered, and the chosen package is the one that is bought', async () => {
  native.packages = [
    packageOf('lifetime', { subscriptionPeriod: null }),
    packageOf('prepaid', { defaultOption: { isPrepaid: true } }),
    packageOf('monthly'),
    packageOf('yearly', { subscriptionPeriod: 'P1Y' }),
  ];
  expect((await store.offers()).map(({ id }) => id)).toEqual(['monthly', 'yearly']);
  await store.purchase('yearly');
  expect(native.bought).toEqual([['yearly', { offeringIdentifier: 'default' }]]);
  native.packages = null;
  expect(await store.offers()).toEqual([]);
  await expect(store.purchase('yearly')).rejects.toMatchObject({ problem: 'notOnSale' });
});

test.each(
  Object.entries({
    1: 'cancelled',
    2: 'unconfirmed',
    3: 'notAllowed',
    5: 'notOnSale',
    6: 'alreadyOwned',
    10: 'unreachable',
    16: 'unconfirmed',
    20: 'pending',
    E_OTHER: 'unconfirmed',
  }),
)('error %s of a purchase is %s', async (code, problem) => {
  await store.offers();
  native.error = code;
  await expect(store.purchase('monthly')).rejects.toMatchObject({ problem });
});

test('what the SDK learns by itself is handed on', () => {
  const replies = [];
  store.onReply((reply) => replies.push(reply));
  native.pro = {};
  DeviceEventEmitter.emit('Purchases-CustomerInfoUpdated', fetchInfo());
  expect(replies).toMatchObject([{ active: true }]);
});
