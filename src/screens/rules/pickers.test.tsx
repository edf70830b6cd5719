// The editors' date and time fields, as each phone loads them.
import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createApp } from '../../utils/store/app';
import { A, B, everyDay, otherwise } from '../../utils/testing/examples';
import { pick, settle, show, tap } from '../../utils/testing/phoneScreens';
import { setUpPhone } from '../../utils/testing/setUpPhone';
import { pending } from '../../utils/testing/views';

jest.useFakeTimers({ now: Date.parse('2027-02-08T12:00Z') });

const isIphone = Platform.OS === 'ios';

/** Opens the app on Monday night, and gives the phone and a way to see what it has stored. */
async function launch(options) {
  const phone = await setUpPhone('2027-02-08 22:00', { make: isIphone ? 'iphone' : 'android', ...options });
  phone.kill();
  const app = createApp(phone.createDevice().device);
  await show(app);
  return { phone, stored: () => app.store.getState().snapshot };
}

const pickDate = (testID, date) => pick(testID, `${date}T00:00Z`);
const pickTime = (testID, time) => pick(testID, `2027-01-01T${time}Z`);

test.each([
  ['weekdays', ['context-A', 'weekday-2'], null],
  ['alternatingWeeks', ['context-A', 'context-B'], '2027-02-06'],
  ['cycle', ['context-A', 'later'], '2027-02-10'],
  ['monthlyWeekends', ['context-A', 'ordinal-1', 'weekday-6'], null],
  ['weekParity', ['context-A', 'context-B', 'weekday-5'], null],
  ['otherwise', ['context-A'], null],
])('a rule of type %s takes From and Until, and each can be cleared', async (type, choices, anchorDate) => {
  const { stored } = await launch({ rules: [] });
  await tap('home-rules', 'rule-add', `rule-type-${type}`, ...choices.map((choice) => `rule-${choice}`));
  if (type === 'alternatingWeeks') await pickDate('rule-anchor', anchorDate);
  await pickDate('rule-start', '2027-02-01');
  await pickDate('rule-end', '2027-06-30');
  await tap('rule-save');
  const dates = () =>
    stored().rules.map((rule) => [rule.type, rule.anchorDate ?? null, rule.startDate, rule.endDate]);
  expect(dates()).toEqual([[type, anchorDate, '2027-02-01', '2027-06-30']]);

  await tap('schedule-rules', 'rule-open', 'rule-end-clear', 'rule-start-clear', 'rule-save');
  expect(dates()).toEqual([[type, anchorDate, undefined, undefined]]);
});

test('a calendar rule has no dates to pick', async () => {
  await launch();
  await tap('home-rules', 'rule-add', 'rule-type-calendar');
  expect([
    screen.queryAllByTestId(/^rule-(start|end|anchor)/),
    screen.queryAllByTestId('rule-keyword').length,
  ]).toEqual([[], 1]);
});

test('a date range needs both its dates, which cannot be cleared', async () => {
  const { phone } = await launch();
  await tap('home-rules', 'rule-add', 'rule-type-dateRange', 'rule-context-A');
  await pickDate('rule-start', '2027-02-09');
  await tap('rule-save');
  expect(screen.getByText('Choose the last morning.')).toBeOnTheScreen();
  await pickDate('rule-end', '2027-02-09');
  expect(screen.queryAllByTestId(/-clear$/)).toEqual([]);
  await tap('rule-save');
  expect(pending(phone)).toEqual(['2027-02-09T07:00Z']);
});

test('opening the empty Until and backing out leaves the rule without an end', async () => {
  const { stored } = await launch();
  await tap('home-rules', 'rule-edit', 'rule-end');
  expect(screen.getByTestId('rule-changes')).toHaveTextContent('No morning changes.');
  if (isIphone) {
    await settle(() =>
      fireEvent(screen.getByTestId('rule-end'), 'change', {
        nativeEvent: { timestamp: Date.parse('2027-03-01') },
      }),
    );
    await tap(screen.getByText('Cancel'));
  }
  await tap('rule-save');
  expect(stored().rules).toEqual([everyDay('B')]);
});

if (isIphone) {
  test('the date that an empty field opens on can be chosen, though the picker reports no change', async () => {
    const { stored } = await launch();
    await tap('home-rules', 'rule-edit', 'rule-start');
    await tap(screen.getByText('Use Mon 8 Feb 2027'), 'rule-save');
    expect(stored().rules[0].startDate).toBe('2027-02-08');
  });
}

test('a break takes its dates and time from the pickers, and asks about the later mornings', async () => {
  const { phone, stored } = await launch({ contexts: [A, { ...B, weekdayWake: { 7: 480 } }] });
  await tap('home-month', 'month-break', 'day-2027-02-11', 'day-2027-02-11', 'rule-wake-one');
  await pickDate('rule-start', '2027-02-09');
  await pickDate('rule-end', '2027-02-14');
  await pickTime('rule-wake', '06:40');
  await tap('rule-save', 'rule-later-keep', 'rule-save');
  expect([
    pending(phone),
    stored()
      .plans.slice(4, 7)
      .map(({ wakeMinutes }) => wakeMinutes),
  ]).toEqual([['2027-02-09T06:40Z'], [400, 480, 375]]);
});

test('a pattern starts on the date that is picked', async () => {
  const { stored } = await launch({ rules: [otherwise('B')] });
  await tap('home-rules', 'rules-pattern', 'pattern-weekOnWeekOff');
  await pickDate('pattern-from', '2027-02-13');
  await tap('pattern-night-2027-02-12', 'pattern-first-A', 'pattern-save');
  expect(
    stored()
      .plans.slice(0, 12)
      .map(({ contextId }) => contextId)
      .join(''),
  ).toBe('BBBBAAAAAAAB');
});

test('a place takes its usual time and a weekday’s own from the pickers', async () => {
  const { phone, stored } = await launch();
  await tap('home-contexts', 'context-card-B', 'context-days');
  await pickTime('context-wake', '00:10');
  await pickTime('context-weekday-wake-5', '05:45');
  await tap('context-save');
  expect([pending(phone), stored().plans[3].wakeMinutes]).toEqual([['2027-02-09T00:10Z'], 345]);
});
