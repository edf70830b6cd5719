// The states that the preview's store never reaches, as a phone draws them.
import { fireEvent, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { setSubscribed, setUpCalendar } from '../../utils/testing/fakes/setUpCalendar';
import { settle, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';

jest.useFakeTimers();

const shown = (testID) => expect(screen.getByTestId(testID));

const MONDAY_NIGHT = '2027-02-08 22:00';
const withStore = { make: Platform.OS === 'ios' ? 'iphone' : 'android', hasStore: true };

async function atHome(options = {}) {
  const phone = await setUpPhone(MONDAY_NIGHT, { ...withStore, ...options });
  await show(phone.app);
  return phone;
}

async function inSettings(options) {
  const phone = await atHome(options);
  await tap('home-settings');
  return phone;
}

test('it waits for the store, gives up, and tries again', async () => {
  const { store } = await inSettings();
  store.connection = 'hanging';
  await tap('settings-subscription');
  shown('paywall-subscribe').toHaveTextContent('Asking the store…');
  shown('paywall-subscribe').toBeDisabled();
  shown('paywall-close').toBeEnabled();
  await settle(undefined, 15_000);
  shown('paywall-message').toHaveTextContent('Store unreachable, try again');
  store.connection = 'online';
  await tap('paywall-retry');
  shown('paywall-price').toHaveTextContent('£2.49 a month');
  shown('paywall-terms').toHaveTextContent(/free for 7 days, then costs £2.49 a month/);
  expect(screen.queryByText(/nothing is charged/i)).toBeNull();
});

test('the price, the terms and the button follow the chosen offer, and the links open', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await inSettings();
  await tap('settings-subscription', 'paywall-offer-yearly');
  shown('paywall-subscribe').toHaveTextContent('Subscribe');
  shown('paywall-terms').toHaveTextContent(
    new RegExp(
      `£19.99 a year, from today.*cancel in ${Platform.OS === 'ios' ? 'the App Store' : 'Google Play'}`,
    ),
  );
  await tap(screen.getByText('Terms of use'), screen.getByText('Privacy policy'), 'paywall-subscribe');
  await tap('settings-manage');
  expect(openURL.mock.calls.flat()).toEqual([
    'https://app.example/terms',
    'https://app.example/privacy',
    'https://store.example/manage',
  ]);
  openURL.mockRejectedValue(new Error('No browser'));
  await tap('settings-manage');
  expect(screen.getByText(/It is at https:..store.example.manage/)).toBeOnTheScreen();
});

test('a pending purchase is still waiting after Close, and its approval leads to what was asked for', async () => {
  const { store } = await inSettings();
  store.refusal = 'pending';
  await tap('settings-watch', 'paywall-subscribe', 'paywall-close', 'settings-watch');
  shown('paywall-message').toHaveTextContent(/^Waiting for approval/);
  await settle(() => store.approve());
  shown('watch-status').toBeOnTheScreen();
});

describe('a purchase leaves no screen behind', () => {
  /** Goes Back until Home shows, and gives the title of each screen on the way. */
  async function titlesOnTheWayHome() {
    const titles = [];
    while (!screen.queryByTestId('home-settings')) {
      titles.push(screen.getAllByRole('heading')[0].props.children);
      await tap(screen.getByLabelText('Back'));
    }
    return titles;
  }

  test.each([
    [['home-manual-arming'], []],
    [['home-history', 'history-locked'], ['History']],
    [['home-settings', 'settings-subscription'], ['Settings']],
    [
      ['home-settings', 'settings-watch'],
      ['Watch', 'Settings'],
    ],
    [
      ['home-settings', 'settings-calendars'],
      ['Calendars', 'Settings'],
    ],
  ])('by way of %j', async (way, titles) => {
    await atHome();
    await tap(...way, 'paywall-subscribe');
    expect(await titlesOnTheWayHome()).toEqual(titles);
  });

  test('by way of a new rule, which keeps what was typed', async () => {
    await atHome();
    await tap('home-rules', 'rule-add', 'rule-type-calendar');
    fireEvent.changeText(screen.getByTestId('rule-keyword'), 'kids');
    await tap('rule-connect', 'paywall-subscribe');
    shown('calendar-connect-device').toBeOnTheScreen();
    await tap(screen.getByLabelText('Back'));
    shown('rule-keyword').toHaveDisplayValue('kids');
  });

  test('by way of Calendars, after a lapse', async () => {
    const { phone } = await setUpCalendar(MONDAY_NIGHT, [], withStore);
    await setSubscribed(phone, false);
    await show(phone.app);
    await tap('home-settings', 'settings-calendars', 'calendar-sync', 'paywall-subscribe');
    expect(await titlesOnTheWayHome()).toEqual(['Calendars', 'Settings']);
  });
});

test('after three days without the store Home says why features are locked, but not while it first asks', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, withStore);
  await setSubscribed(phone, true);
  phone.switchOffUntil('2027-02-12 12:00');
  phone.store.connection = 'hanging';
  await show(phone.app);
  expect(screen.queryByTestId('home-store-silent')).toBeNull();
  await settle(undefined, 15_000);
  shown('home-store-silent').toHaveTextContent(/not answered for 3 days, so paid features are locked/);
  phone.store.connection = 'online';
  await tap('home-store-silent', 'paywall-close');
  shown('home-status').toHaveTextContent(/Armed/);
  expect(screen.queryByTestId('home-store-silent')).toBeNull();
});

test('Settings names no past day of renewal while the store has yet to confirm one', async () => {
  const phone = await setUpPhone(MONDAY_NIGHT, withStore);
  await setSubscribed(phone, true);
  phone.store.behindSince = phone.system.now;
  phone.switchOffUntil('2027-03-11 12:00');
  await show(phone.app);
  await tap('home-settings');
  shown('settings-subscription').toHaveTextContent(/Waiting for the store.*Nothing is locked/);
});

test('a purchase that ends under a ringing alarm leaves the alarm on top', async () => {
  const phone = await inSettings();
  phone.store.refusal = 'pending';
  await tap('settings-subscription', 'paywall-subscribe');
  await settle(() => phone.waitUntil('2027-02-09 06:15'));
  await settle(() => phone.store.approve());
  await tap('ringing-stop');
  shown('settings-subscription').toHaveTextContent(/Free trial until/);
});

test('an early user is sold only what they lack', async () => {
  const phone = await inSettings();
  await settle(() => phone.submit({ type: 'changeSettings', change: { earlyUser: true } }));
  await tap('settings-subscription');
  shown('paywall-benefits').toHaveTextContent(/^Calendar sync.*Watch[^W]*$/);
  expect(screen.getByText(/your whole History stays free/)).toBeOnTheScreen();
});

test('a failed payment is named in Settings, and locks nothing', async () => {
  const tamper = ({ store, ...device }) => ({
    ...device,
    store: {
      ...store,
      status: async () => ({ ...(await store.status()), active: true, hasBillingIssue: true }),
    },
  });
  await inSettings({ tamper });
  shown('settings-subscription').toHaveTextContent(/could not take your payment/);
  await tap('settings-watch');
  shown('watch-status').toBeOnTheScreen();
});

test('a build without a store key offers nothing', async () => {
  await inSettings({ hasStore: false });
  shown('settings-subscription').toHaveTextContent(/Everything is unlocked/);
});
