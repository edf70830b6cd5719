import * as fc from 'fast-check';

import { DAY } from '../planning/units';
import { unlocked } from './unlocked';

const HEARD = Date.parse('2027-02-08T12:00Z');
const said = (active, more = {}) => ({
  ...{ active, trial: false, willRenew: true, hasBillingIssue: false, managementUrl: null },
  ...{ expiresAt: HEARD + DAY, lastCheckedAt: HEARD, heardAt: HEARD, ...more },
});
const open = (standing, now) =>
  Object.entries(unlocked({ hasStore: true, earlyUser: false, entitlement: null, ...standing }, now))
    .flatMap(([name, isOn]) => (isOn ? name : []))
    .join(' ');
const ALL = 'backgroundArming wholeHistory calendars watch';

test.each([
  ['a build without a store', { hasStore: false }, 0, ALL],
  ['the same, with a lapse on record', { hasStore: false, entitlement: said(false) }, 0, ALL],
  ['a store that has never answered', {}, 0, ''],
  ['no subscription', { entitlement: said(false) }, 0, 'isConfirmedLocked'],
  ['a subscription', { entitlement: said(true) }, 0, ALL],
  ['three days unheard, and past its expiry', { entitlement: said(true) }, 3 * DAY, ALL],
  ['a moment longer', { entitlement: said(true) }, 3 * DAY + 1, 'backgroundArming'],
  ['a clock set back', { entitlement: said(true) }, -4 * DAY, 'backgroundArming'],
  [
    'heard under a clock that is still wrong',
    { entitlement: said(true, { heardAt: HEARD + 90 * DAY }) },
    91 * DAY,
    ALL,
  ],
  [
    'heard under a clock that has been put right',
    { entitlement: said(true, { heardAt: HEARD + 90 * DAY }) },
    DAY,
    ALL,
  ],
  ['an early user', { earlyUser: true }, 0, 'backgroundArming wholeHistory'],
  [
    'an early user who has lapsed',
    { earlyUser: true, entitlement: said(false) },
    0,
    'backgroundArming wholeHistory isConfirmedLocked',
  ],
])('%s', (_name, standing, later, expected) => {
  expect(open(standing, HEARD + later)).toBe(expected);
});

test('no reading of the clock ends background arming, or brings back what the store has ended', () => {
  const anyTime = fc.integer({ min: -20_000, max: 20_000 }).map((days) => HEARD + days * DAY);
  fc.assert(
    fc.property(anyTime, anyTime, (now, heardAt) => {
      expect(open({ entitlement: said(true, { heardAt }) }, now)).toMatch(/^backgroundArming(?!.*Locked)/);
      expect(open({ entitlement: said(false, { heardAt }) }, now)).toBe('isConfirmedLocked');
    }),
    { seed: 1 },
  );
});
