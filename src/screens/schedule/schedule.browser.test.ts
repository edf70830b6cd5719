import { replaceRules } from '../../utils/storage/inputs';
import { manyRules } from '../../utils/testing/bench/planning';
import { previewSuite } from '../../utils/testing/previewSuite';
import { setUpPhone } from '../../utils/testing/setUpPhone';

const visit = previewSuite();

const titles = async (user, testID) =>
  (await user.find(testID).allInnerTexts()).map((text) => text.split('\n')[0]);

async function withWeekOnWeekOff() {
  const user = await visit();
  await user.setUpPlaces();
  await user.tap('home-rules', 'rules-pattern', 'pattern-weekOnWeekOff');
  await user.tap('pattern-night-2027-02-12', 'pattern-first-A', 'pattern-save', 'home-rules');
  return user;
}

test('a saved pattern’s handover moves in three taps, and the schedule shows it', async () => {
  const user = await withWeekOnWeekOff();
  await user.sees('Next handover on Friday evening', 'schedule-pattern');
  expect(await user.previewed()).toBe('BBBBAAAAAAABB');
  await user.tap('schedule-pattern', 'pattern-night-2027-02-10', 'pattern-save');
  await user.sees('Next handover on Wednesday evening', 'schedule-pattern');
  expect([await user.previewed(), await user.find('rule-edit').count()]).toEqual(['BBAAAAAAABBBB', 0]);
});

test('a pattern that is to come stands under the running one, and other rules under both', async () => {
  const user = await withWeekOnWeekOff();
  await user.tap('rules-pattern', 'pattern-twoTwoThree');
  await user.find('pattern-from').fill('2027-03-02');
  await user.tap('pattern-first-B', 'pattern-save', 'home-rules');
  await user.addRule('weekdays', { places: ['A'], weekdays: [5] });
  await user.sees('From the morning of Tue 2 Mar', 'schedule-pattern');
  expect(await titles(user, /^(schedule-pattern|rule-edit)$/)).toEqual([
    'Week on, week off',
    '2-2-3',
    'Thursday nights',
  ]);
});

test('dates stand in date order, and past ones fold away', async () => {
  const user = await withWeekOnWeekOff();
  for (const month of ['04', '01', '03']) {
    await user.addRule('dateRange', { places: ['A'], start: `2027-${month}-02`, end: `2027-${month}-05` });
  }
  expect(await titles(user, 'schedule-dates')).toEqual(['2 – 5 Mar 2027', '2 – 5 Apr 2027']);
  await user.tap('schedule-past');
  await user.find('schedule-dates').filter({ hasText: '2 – 5 Jan 2027' }).click();
  expect(await user.find('rule-start').inputValue()).toBe('2027-01-02');
});

test('of 200 rules only the next dates are drawn, and one more is refused with the reason', async () => {
  const phone = await setUpPhone('2027-02-08 22:00');
  await replaceRules(phone.disk.connect(), manyRules(200, '2027-02-08'));
  const user = await visit();
  await user.onboard();
  await user.overwriteDatabase(phone.disk.raw.serialize());
  await user.tap('home-rules', 'rule-add');
  await user.sees(/200 rules/);
  expect(await user.find('schedule-dates').count()).toBe(4);
  await user.tap('schedule-more-dates');
  expect(await user.find('schedule-dates').count()).toBe(29);
});
