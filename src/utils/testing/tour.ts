// A walk through every screen and its main states. It reads no word, so it can be taken in any language.
import { icsEvent, icsFile, pickFile, setOnline } from './fakes/calendarFiles';
import type { VisitOptions } from './preview';
import type { Visitor } from './visitor';

export type Places = readonly [string, string, string];

/** Takes these taps but the last, waits for that one's element, and looks at the screen. */
export type Open = (...testIDs: [...string[], string]) => Promise<void>;

export interface Leg {
  name: string;
  startsAt: string;
  options?: VisitOptions;
  walk(user: Visitor, open: Open, places: Places): Promise<void>;
}

const MONDAY_AFTERNOON = '2027-02-08T14:00:00Z';
const MONDAY_NIGHT = '2027-02-08T22:00:00Z';

/** Taps a button, and waits until it has gone. */
async function finish(user: Visitor, testID: string) {
  await user.tap(testID);
  await user.find(testID).waitFor({ state: 'detached' });
}

/** Ends at the end of set-up, with every morning at the second place. */
async function setUp(user: Visitor, [one, two]: Places) {
  await user.reachPatterns(one, two);
  await user.tap('pattern-mostlyOnePlace', `pattern-first-${two}`, 'pattern-save');
}

const settingUp: Leg['walk'] = async (user, open, places) => {
  const [one, two] = places;
  await open('onboarding-idea');
  await open('onboarding-continue', 'onboarding-alarms');
  await open('onboarding-continue', 'onboarding-notifications');
  await open('onboarding-continue', 'context-add');
  await open('context-add', 'context-save', 'context-name');
  await user.tap('back');
  for (const name of places) await user.addPlace(name, '12:45');
  await user.tap(`context-card-${two}`, 'context-weekend-later', 'context-days', `context-as-${one}`);
  await open('context-weekday-on-3', 'context-save');
  await open('context-delete', 'confirm');
  await open('cancel', 'context-save', 'context-add');
  await open('contexts-done', 'pattern-skip');
  for (const pattern of [
    'mostlyOnePlace',
    'inMyCalendar',
    'threeFourFourThree',
    'twoTwoThree',
    'twoTwoFiveFive',
    'oddAndEvenWeeks',
    'weekendsOfTheMonth',
    'paintMyOwn',
  ]) {
    await open(`pattern-${pattern}`, 'pattern-save');
    await user.tap('back');
  }
  await user.tap('pattern-everyOtherWeekend', `pattern-first-${two}`, `pattern-second-${one}`);
  await open('pattern-weekends-2027-02-12 2', 'pattern-save');
  await open('back', 'confirm');
  await open('confirm', 'pattern-skip', 'setup-skip');
  await open('setup-skip', `answer-${two}`);
  await open('home-rules', 'rules-pattern');
};

const rules: Leg['walk'] = async (user, open, [one, two]) => {
  await user.setUpPlaces(one, two);
  await user.tap('home-rules', 'rules-pattern', 'pattern-weekOnWeekOff', 'pattern-night-2027-02-08');
  await open(`pattern-first-${two}`, 'pattern-save');
  await open('pattern-save', 'home-time');
  await open('home-rules', 'schedule-pattern', 'pattern-delete');
  await open('back', 'rule-add', 'rule-type-cycle');
  for (const type of [
    'monthlyWeekends',
    'weekParity',
    'cycle',
    'otherwise',
    'alternatingWeeks',
    'weekdays',
  ]) {
    await open(`rule-type-${type}`, `rule-context-${two}`, 'rule-save');
    await user.tap('back', 'confirm');
  }
  await user.fillRule('dateRange', { places: [one], start: '2027-02-12', end: '2027-02-14' });
  await open('rule-changes', 'rule-summary');
  await open('cancel', 'rule-save', 'rules-done');
  await open('schedule-rules', 'rule-card');
  await open('rules-arrows', 'rule-card');
};

const mornings: Leg['walk'] = async (user, open, places) => {
  const [one, two] = places;
  await user.reachPatterns(one, two);
  await user.tap('pattern-twoTwoThree', `pattern-first-${two}`, 'pattern-save');
  await open('setup-skip', 'home-time');
  await open('home-override', 'override-save');
  await open('close', 'home-month', 'month-break');
  await open('day-2027-02-19', 'override-save');
  await open('override-swap', 'swap-2027-02-22', 'swap-date');
  await finish(user, 'override-save');
  await open('day-2027-02-19', 'override-put-both-back');
  await open('close', 'month-break', 'month-prompt');
  await open('day-2027-02-24', 'day-2027-02-28', 'rule-save', 'rule-wake-off');
  await open('rule-wake-one', 'rule-wake');
  await open('rule-wake-off', 'rule-save', 'month-open-break');
  await open('back', 'home-rules', 'schedule-dates');
  await open('rules-done', 'home-skip', 'confirm');
  await open('confirm', 'home-undo');
  await user.tap('home-undo');
  await user.find('home-skip').waitFor();
  await open(`house-${one}`, 'home-undo');
  await user.waitUntil('2027-02-09T06:00:00Z');
  await open('home-up');
  await user.waitUntil('2027-02-09T07:00:00Z');
  await open('ringing-snooze');
  await finish(user, 'ringing-snooze');
  await open('ringing-stop');
  await finish(user, 'ringing-stop');
  await open('home-history', 'history-row');
};

const holidaysAndShifts: Leg['walk'] = async (user, open, places) => {
  const [, two] = places;
  await setUp(user, places);
  await open('setup-holidays', 'holidays-region');
  await user
    .find(/^region-/)
    .first()
    .click();
  await open('holidays-save', 'holidays-all');
  await open('holidays-all', `kind-place-${two}`, `kind-time-${two}`, 'holidays-changes');
  await finish(user, 'holidays-save');
  await user.tap('setup-skip', 'home-rules', 'schedule-add-holidays');
  await open(`kind-place-${two}`, `kind-time-${two}`, 'kind-save');
  await open('kind-save', 'month-prompt');
  await open('day-2027-02-22', 'day-2027-02-26', 'dates-save');
  await finish(user, 'dates-save');

  await open('schedule-add-shift', 'kind-by-calendar', 'kind-save', 'kind-connect');
  await user.tap('back', 'confirm');
  for (const shift of ['Early', 'Late', 'Night', 'Off']) {
    await user.tap('schedule-add-shift', `kind-suggest-${shift}`);
    if (shift === 'Early') await open('kind-save');
    await finish(user, 'kind-save');
  }
  await user.tap('schedule-rota', 'rota-longer');
  for (const [brush, days] of [['09', '10'], ['11'], ['12']].entries()) {
    await user
      .find(/^rota-brush-/)
      .nth(brush)
      .click();
    await user.tap(...days.map((day) => `preview-2027-02-${day}`));
  }
  await open('rota-save');
  await finish(user, 'rota-save');
  await open('schedule-rota');
  await open('schedule-tap-shifts', 'day-2027-02-14', 'tap-save');
  await finish(user, 'tap-save');
  await open('schedule-between-shifts', 'between-save');
  await open('back', 'rules-done', 'home-time');
  await open('home-override', 'override-save');
  await open('close', 'home-month', 'month-open-holiday');
};

const calendars: Leg['walk'] = async (user, open, places) => {
  const [one] = places;
  await setOnline(user, true);
  await setUp(user, places);
  await open('setup-skip', 'home-settings', 'settings-calendars', 'calendar-connect-device');
  const events = [
    icsEvent('Lund', '2027-02-09 06:15', '2027-02-09 08:00'),
    icsEvent('Lund', '2027-02-11 06:30', '2027-02-11 09:00'),
    icsEvent('Gent', '2027-02-12', '2027-02-15'),
  ];
  await pickFile(user, icsFile(events, ['X-WR-CALNAME:Anna']));
  await open('calendar-link-shift');
  await open('calendar-watch', 'early-more');
  await user.tap('calendar-link', `rule-context-${one}`);
  await user.find('rule-keyword').fill('Gent');
  await open('rule-allday-nights', 'rule-link-outcome');
  await finish(user, 'rule-save');
  await setOnline(user, false);
  await open('calendar-sync', 'calendar-link-add');
  await open('calendar-disconnect', 'confirm');
  await user.tap('cancel', 'back');
  await open('settings-calendars');
  await open('back', 'early-event');
  await open('home-month', 'month-early');
  await open('early-2027-02-11', 'early-keep');
};

const limitedMode: Leg['walk'] = async (user, open, places) => {
  await setUp(user, places);
  await open('setup-trial');
  await open('setup-test-ring', 'test-ring-countdown');
  await user.page.clock.fastForward(15_000);
  await open('ringing-stop');
  await open('ringing-stop', 'test-ring-done');
  await open('test-ring-done', 'setup-skip', 'home-manual-arming');
  await open('home-history', 'history-locked');
  await open('history-locked', 'paywall-price');
  await open('paywall-restore', 'paywall-message');
  await open('practice-unreachable', 'paywall-retry');
  await user.tap('practice-unreachable', 'paywall-subscribe');
  await user.find('paywall-close').waitFor({ state: 'detached' });
  await open('back', 'home-settings', 'delete-all');
  await open('settings-subscription', 'practice-end');
  await open('paywall-close', 'settings-help', 'help-version');
  await open('help-log', 'log-morning');
  await user.tap('back');
  await user.find('log-share').waitFor({ state: 'detached' });
  await open('back', 'settings-watch', 'watch-face');
  await open('back', 'settings-privacy', 'privacy-parties');
  await open('back', 'delete-all', 'confirm');
  await open('cancel', 'settings-backup', 'backup-export');
  const [file] = await Promise.all([user.page.waitForEvent('download'), user.tap('backup-export')]);
  const [chooser] = await Promise.all([user.page.waitForEvent('filechooser'), user.tap('backup-import')]);
  await chooser.setFiles(await file.path());
  await open('backup-contents');
  await open('confirm', 'backup-restored');
  await user.page.evaluate('localStorage.setItem("system-alarm.permission", "denied")');
  await user.page.reload();
  await open('home-settings');
};

export const TOUR: Leg[] = [
  { name: 'set-up and the question', startsAt: MONDAY_NIGHT, walk: settingUp },
  { name: 'patterns and rules', startsAt: MONDAY_NIGHT, walk: rules },
  { name: 'changes, breaks and the ring', startsAt: MONDAY_NIGHT, walk: mornings },
  { name: 'holidays and shifts', startsAt: MONDAY_NIGHT, walk: holidaysAndShifts },
  { name: 'calendars and an early event', startsAt: MONDAY_AFTERNOON, walk: calendars },
  {
    name: 'limited mode and settings',
    startsAt: MONDAY_NIGHT,
    options: { limited: true },
    walk: limitedMode,
  },
];

/** Walks one leg. `look` is called at each stop, with the id of the element that was waited for. */
export const take = (leg: Leg, user: Visitor, places: Places, look: (testID: string) => Promise<unknown>) =>
  leg.walk(
    user,
    async (...testIDs) => {
      const shown = testIDs.pop()!;
      await user.tap(...testIDs);
      await user.find(shown).filter({ visible: true }).first().waitFor();
      await look(shown);
    },
    places,
  );
