import { previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();
const preview = (user) => user.find('preview-row').filter({ visible: true }).allInnerTexts();
const order = async (user) =>
  (await user.find('rule-edit').allInnerTexts()).map((text) => text.split('\n')[0]);

test('2-2-3 is two rules, and the preview follows the draft', async () => {
  const user = await visit('2027-01-03T22:00:00Z');
  await user.setUpPlaces();
  await user.tap('home-rules');
  await user.addRule('alternatingWeeks', { places: ['A', 'B'], anchor: '2027-01-09' });
  await user.tap('rule-add');
  await user.fillRule('alternatingWeeks', { places: ['B', 'A'], weekdays: [2, 3], anchor: '2027-01-09' });
  const rows = await preview(user);
  expect(rows.map((row) => row.split(' · ')[1][0]).join('')).toBe('BAABBAAABBAABB');
  expect(rows[5]).toBe('Fri night → Sat 9 Jan · A 07:00');
  await user.sees('name the morning you wake up');
});

test('bad input gets a message beside its field', async () => {
  const user = await visit();
  await user.setUpPlaces();
  await user.tap('home-rules', 'rule-add', 'rule-type-weekdays', 'rule-save');
  await user.sees('Choose a place.');
  await user.sees('Choose at least one day.');
  expect((await preview(user))[0]).toBe('Mon night → Tue 9 Feb · will ask');
  await user.fillRule('dateRange', { places: ['A'], start: '2027-03-02', end: '2027-03-01' });
  await user.tap('rule-save');
  await user.sees('The end cannot be before the start.');
  expect(await user.find('rule-end').inputValue()).toBe('2027-03-01');
});

test('rules are reordered by drag and by arrows, marked when hidden, and deleted', async () => {
  const user = await visit();
  await user.setUpWeekdays();
  await user.tap('home-rules');
  await user.addRule('dateRange', { places: ['A'], start: '2027-02-09', end: '2027-02-10' });
  expect([await order(user), await user.systemAlarm()]).toEqual([
    ['Date range', 'Fixed weekdays'],
    '2027-02-09T07:00Z',
  ]);

  const grip = await user.find('rule-grip').first().boundingBox();
  const { mouse } = user.page;
  await mouse.move(grip.x + 24, grip.y + 40);
  await mouse.down();
  await user.page.waitForTimeout(200);
  await mouse.move(grip.x + 24, grip.y + 170, { steps: 20 });
  await user.page.waitForTimeout(200);
  await mouse.up();
  await user.sees('Never wins');
  await user.page.waitForTimeout(300);
  await user.page.reload();
  await user.tap('home-rules');
  expect([await order(user), await user.systemAlarm()]).toEqual([
    ['Fixed weekdays', 'Date range'],
    '2027-02-09T06:15Z',
  ]);

  await user.press(/Move up: Date range/);
  await user.find('rule-edit').last().click();
  await user.tap('rule-delete', 'confirm', 'rules-done');
  expect(await user.text('home-reason')).toBe('Date range: A');
});

test('a week whose place was deleted asks, until it is given another', async () => {
  const user = await visit();
  await user.setUpPlaces();
  await user.tap('home-contexts');
  await user.addPlace('C', '08:00');
  await user.tap('contexts-done', 'home-rules');
  await user.addRule('alternatingWeeks', { places: ['C', 'A'], anchor: '2027-02-09' });
  await user.tap(
    'rules-done',
    'home-contexts',
    'context-card-C',
    'context-delete',
    'confirm',
    'contexts-done',
  );
  expect(await user.text('home-status')).toBe('Needs your answer');
  await user.tap('home-rules', 'rule-edit', 'rule-context-B', 'rule-save', 'rules-done');
  expect(await user.text('home-reason')).toBe('Alternating weeks: B');
});
