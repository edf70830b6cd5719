import { previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();

const order = async (user) =>
  (await user.find('rule-edit').allInnerTexts()).map((text) => text.split('\n')[0]);

async function atRules(time, options) {
  const user = await visit(time, options);
  await user.setUpWeekdays();
  await user.tap('home-rules');
  return user;
}

test('a new rule goes where it wins, and the editor says what it takes, beside Save', async () => {
  const user = await atRules();
  await user.tap('rule-add');
  await user.fillRule('alternatingWeeks', { places: ['A', 'B'], weekdays: [6, 7, 1], anchor: '2027-02-06' });
  await user.sees('Takes 52 mornings from “Weekdays”.');
  expect([await user.previewed(), await user.text('rule-summary')]).toEqual([
    'BBBBBBBBBBBAA',
    'Alternating weeks: Mon, Sat, Sun',
  ]);
  const { y, height } = await user.find('preview-2027-02-21').filter({ visible: true }).boundingBox();
  expect(y + height).toBeLessThan((await user.find('rule-save').boundingBox()).y);
  await user.tap('rule-save', 'rules-done', 'home-month');
  expect(await user.morning('2027-02-22')).toBe('Monday 22 February, A, 07:00');
});

test('an alternating rule asks for its handover, and whether a later one starts then or now', async () => {
  const user = await atRules();
  await user.tap('rule-add');
  await user.fillRule('alternatingWeeks', { places: ['A', 'B'] });
  await user.tap('rule-save');
  await user.sees('Choose the handover');
  await user.find('rule-anchor').fill('2027-03-06');
  await user.tap('rule-save');
  await user.sees('Choose whether it starts then or now.');
  await user.tap('rule-starts-then', 'rule-save', 'rules-done', 'home-month');
  expect([await user.systemAlarm(), await user.morning('2027-03-08')]).toEqual([
    '2027-02-09T06:15Z',
    'Monday 8 March, A, 07:00',
  ]);
});

test('bad input gets a message beside its field, and another kind starts empty', async () => {
  const user = await visit();
  await user.setUpPlaces();
  await user.tap('home-rules', 'rule-add', 'rule-type-weekdays', 'rule-save');
  await user.sees('Choose a place.');
  await user.sees('Choose at least one day.');
  await user.tap('rule-weekday-3', 'rule-type-alternatingWeeks');
  expect(await user.find('rule-weekday-3').getAttribute('aria-checked')).toBe('false');
  await user.fillRule('dateRange', { places: ['A'], start: '2027-03-02', end: '2027-03-01' });
  await user.tap('rule-save');
  await user.sees('The end cannot be before the start.');
  await user.sees('Mon night → Tue 2 Mar');
  expect(await user.find('rule-end').inputValue()).toBe('2027-03-01');
});

test.each(['mouse', 'touch'])(
  'rules are reordered by %s and by arrows, marked when hidden, and deleted',
  async (pointer) => {
    const user = await atRules(undefined, {
      hasTouch: pointer === 'touch',
      viewport: { width: 390, height: 740 },
    });
    await user.addRule('dateRange', { places: ['A'], start: '2027-02-09', end: '2027-02-10' });
    expect([await order(user), await user.systemAlarm()]).toEqual([
      ['Date range', 'Weekdays'],
      '2027-02-09T07:00Z',
    ]);

    const grip = await user.find('rule-grip').last().boundingBox();
    const session = await user.page.context().newCDPSession(user.page);
    async function act(phase, y) {
      const point = { x: grip.x + 24, y };
      const types = {
        touch: ['touchStart', 'touchMove', 'touchEnd'],
        mouse: ['mousePressed', 'mouseMoved', 'mouseReleased'],
      };
      const type = types[pointer][phase];
      await (pointer === 'touch'
        ? session.send('Input.dispatchTouchEvent', { type, touchPoints: phase === 2 ? [] : [point] })
        : session.send('Input.dispatchMouseEvent', {
            type,
            ...point,
            button: 'left',
            buttons: 1,
            clickCount: 1,
          }));
      await user.page.waitForTimeout(phase === 1 ? 20 : 250);
    }
    await act(0, grip.y + 24);
    for (let moved = 10; moved <= 140; moved += 10) await act(1, grip.y + 24 - moved);
    await act(2, grip.y - 116);
    await user.sees('Never wins');
    await user.page.waitForTimeout(300);
    await user.page.reload();
    await user.tap('home-rules');
    expect([await order(user), await user.systemAlarm()]).toEqual([
      ['Weekdays', 'Date range'],
      '2027-02-09T06:15Z',
    ]);

    await user.press(/Move up: Date range/);
    await user.find('rule-edit').last().click();
    await user.tap('rule-delete', 'confirm', 'rules-done');
    expect(await user.text('home-reason')).toBe('One of your date ranges');
  },
);

test('a rule whose place was deleted asks, can be switched off, and takes another place', async () => {
  const user = await visit();
  await user.setUpWeekdays();
  await user.tap('home-contexts');
  await user.addPlace('C', '08:00');
  await user.tap('contexts-done', 'home-rules');
  await user.addRule('alternatingWeeks', { places: ['C', 'A'], anchor: '2027-02-09', weekdays: [2] });
  await user.tap(
    'rules-done',
    'home-contexts',
    'context-card-C',
    'context-delete',
    'confirm',
    'contexts-done',
  );
  await user.sees('The place for this date was deleted', 'home-reason');
  await user.tap('home-rules');
  await user.find('rule-switch').first().click();
  await user.page.getByLabel('Tuesday 9 February, B, 06:15').last().waitFor();
  await user.find('rule-switch').first().click();
  await user.page.getByRole('switch', { checked: false }).waitFor({ state: 'detached' });
  await user.find('rule-edit').first().click();
  await user.tap('rule-context-B', 'rule-save', 'rules-done');
  expect(await user.text('home-reason')).toBe('Your alternating weeks');
});

test('past ranges fold away', async () => {
  const user = await atRules();
  await user.addRule('dateRange', { places: ['A'], start: '2027-01-01', end: '2027-01-03' });
  expect(await order(user)).toEqual(['Weekdays']);
  await user.tap('rules-past');
  expect(await order(user)).toEqual(['Weekdays', 'Date range']);
});

test('an edit that comes too late for this morning says so wherever the morning is shown', async () => {
  const user = await visit('2027-02-09T06:40:00Z');
  await user.setUpPlaces();
  await user.tap('home-rules');
  await user.addRule('otherwise', { places: ['A'] });
  await user.tap('rule-add');
  await user.fillRule('weekdays', { places: ['B'], weekdays: [2] });
  for (const next of ['rule-save', 'rules-done', 'home-month', 'day-2027-02-09', 'override-save']) {
    await user.find(next).waitFor();
    await user.sees('Alarm kept');
    await user.tap(next);
  }
  expect(await user.systemAlarm()).toBe('2027-02-09T07:00Z');
});
