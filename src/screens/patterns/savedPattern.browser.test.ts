import { accessFaults, SMALL_PHONE } from '../../utils/testing/inspect';
import { previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();

async function atSchedule(taps, options) {
  const user = await visit('2027-01-04T21:00:00Z', options);
  await user.reachPatterns();
  await user.tap(...taps.map((tap) => `pattern-${tap}`), 'pattern-save', 'setup-skip', 'home-rules');
  return user;
}

test.each([
  [['weekOnWeekOff', 'night-2027-01-08', 'first-A'], 'night-2027-01-10', 'Sat 9 Jan', 'BBBBBBA'],
  [['twoTwoThree', 'first-A'], 'weekendNight-4', 'Wed 6 Jan', 'ABBAAAB'],
  [['paintMyOwn', 'first-A'], null, 'Thu 7 Jan', 'AAABAAA'],
])('the handover of %j moves in three taps, after saying what changes', async (taps, move, changed, week) => {
  const user = await atSchedule(taps);
  if (!move) await user.tap('schedule-pattern', 'preview-2027-01-07', 'pattern-save');
  await user.tap('schedule-pattern', `pattern-${move ?? 'later'}`);
  await user.sees(changed, 'pattern-changes');
  await user.tap('pattern-save', 'rules-done');
  expect(await user.placesIn(/^day-/)).toBe(week);
});

test('a pattern under a shift names the alarm that will really ring', async () => {
  const user = await atSchedule(['weekOnWeekOff', 'night-2027-01-08', 'first-A']);
  await user.tap('schedule-pattern');
  await user.sees('Tonight: B. On Tue 5 Jan: 06:15.');
  expect(await user.page.getByText('the pattern alone').count()).toBe(0);
  await user.press('Back');
  await user.tap('schedule-add-shift', 'kind-save', 'rules-done');
  await user.tap('home-override', 'override-kind-Early shift', 'override-save');
  await user.tap('home-rules', 'schedule-pattern');
  await user.sees('Tonight: B. On Tue 5 Jan: 05:00.');
  await user.sees('the pattern alone');
});

test('a later pattern is chosen from the saved one, postponed and deleted, and the first goes on', async () => {
  const user = await atSchedule(['twoTwoThree', 'first-A'], SMALL_PHONE);
  await user.tap('schedule-pattern', 'pattern-first-B', 'pattern-another');
  await user.sees('Discard your changes?');
  await user.tap('confirm', 'pattern-mostlyOnePlace', 'pattern-first-B');
  await user.find('pattern-from').fill('2027-01-03');
  await user.tap('pattern-save');
  await user.sees('Choose Tue 5 Jan or a later morning.');
  await user.find('pattern-from').fill('2027-01-06');
  await user.tap('pattern-save');
  await user.page.getByLabel('Wednesday 6 January, B').waitFor();

  const openLater = async () => {
    await user.tap('home-rules');
    await user.find('schedule-pattern').filter({ hasText: 'Mostly one place' }).click();
  };
  await openLater();
  await user.find('pattern-from').fill('2027-01-10');
  expect(await accessFaults(user, 'pattern-changes')).toEqual([]);
  await user.tap('pattern-save', 'rules-done');
  expect(await user.placesIn(/^day-/)).toBe('AABBABB');

  await openLater();
  await user.tap('pattern-delete');
  await user.sees('The pattern before it will go on.');
  await user.tap('confirm', 'rules-done');
  expect(await user.placesIn(/^day-/)).toBe('AABBAAA');
});
