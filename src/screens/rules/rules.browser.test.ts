import { previewSuite } from '../../utils/testing/previewSuite';

const visit = previewSuite();

const order = async (user) =>
  (await user.find('rule-open').allInnerTexts()).map((text) => text.split('\n')[0]);

async function atRules(time, options) {
  const user = await visit(time, options);
  await user.setUpWeekdays();
  await user.tap('home-rules');
  return user;
}

async function dragLastRuleUp(user, pointer, distance) {
  const grip = await user.find('rule-grip').last().boundingBox();
  const session = await user.page.context().newCDPSession(user.page);
  const types = {
    touch: ['touchStart', 'touchMove', 'touchEnd'],
    mouse: ['mousePressed', 'mouseMoved', 'mouseReleased'],
  };
  async function act(phase, moved) {
    const [type, point] = [types[pointer][phase], { x: grip.x + 24, y: grip.y + 24 - moved }];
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
  await act(0, 0);
  for (let moved = 10; moved < distance + 10; moved += 10) await act(1, Math.min(moved, distance));
  await act(2, distance);
}

test('a new rule goes where it wins, and the editor says what it takes, beside Save', async () => {
  const user = await atRules();
  await user.tap('rule-add');
  await user.fillRule('alternatingWeeks', { places: ['A', 'B'], weekdays: [6, 7, 1], anchor: '2027-02-06' });
  await user.sees(/mornings will change, first Sat 13 Feb – Sun 14 Feb: B/, 'rule-changes');
  const { y, height } = await user.find('preview-2027-02-14').filter({ visible: true }).boundingBox();
  expect(y + height).toBeLessThan((await user.find('rule-save').boundingBox()).y);
  await user.tap('rule-changes');
  await user.sees('Takes 52 mornings from “Sun–Thu nights”.');
  await user.sees(
    /Fri–Sun nights.*A · 3 nights from Fri 19 Feb.*B · 3 nights from Fri 12 Feb/,
    'rule-summary',
  );
  await user.find('preview-2027-03-07').waitFor();
  await user.press('Back to the rule');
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

test('bad input gets a message beside its field, and a half-done rule asks before it is lost', async () => {
  const user = await visit();
  await user.setUpPlaces();
  await user.tap('home-rules', 'rule-add', 'rule-type-weekdays', 'rule-save');
  await user.sees('Choose a place.');
  await user.sees('Choose at least one day.');
  await user.tap('rule-weekday-3');
  await user.press('Back');
  await user.press('Keep editing');
  expect(await user.find('rule-weekday-3').getAttribute('aria-checked')).toBe('true');
  await user.press('Back');
  await user.tap('confirm');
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
    await user.tap('schedule-rules');
    expect([await order(user), await user.systemAlarm()]).toEqual([
      ['Break', 'Sun–Thu nights'],
      '2027-02-09T07:00Z',
    ]);

    await dragLastRuleUp(user, pointer, 100);
    await user.sees('Never wins');
    await user.page.waitForTimeout(300);
    await user.page.reload();
    await user.tap('home-rules');
    await user.sees('Never wins', 'schedule-dates');
    await user.tap('schedule-rules');
    expect([await order(user), await user.systemAlarm()]).toEqual([
      ['Sun–Thu nights', 'Break'],
      '2027-02-09T06:15Z',
    ]);

    await user.tap('rules-arrows');
    await user.press(/Move up: Break/);
    await user.find('rule-open').first().filter({ hasText: 'Break' }).waitFor();
    await user.find('rule-open').last().click();
    await user.tap('rule-delete', 'confirm', 'list-done');
    expect(await user.text('home-reason')).toBe('One of your date ranges');
  },
);

test('a rule that is dropped exactly on its new slot is saved, and drawn there', async () => {
  const user = await atRules();
  await user.addRule('weekdays', { places: ['A'], weekdays: [2] });
  await user.tap('schedule-rules');
  const tops = async () =>
    (await Promise.all((await user.find('rule-card').all()).map((card) => card.boundingBox()))).map(
      ({ y }) => y,
    );
  const slots = await tops();
  // The drag starts to count once it has moved its first 10 points.
  await dragLastRuleUp(user, 'mouse', slots[1] - slots[0] + 10);
  await user.sees('Never wins');
  expect([await order(user), await tops()]).toEqual([['Sun–Thu nights', 'Monday nights'], slots]);
  await user.tap('list-done');
  await user.sees('06:15', 'home-time');
});

test('moving a running rule’s handover to next month names the weeks that it gives up, beside Save', async () => {
  const user = await visit(undefined, { viewport: { width: 320, height: 568 } });
  await user.setUpPlaces();
  await user.tap('home-rules');
  await user.addRule('alternatingWeeks', { places: ['A', 'B'], anchor: '2027-02-06' });
  await user.tap('rule-edit');
  await user.find('rule-anchor').fill('2027-03-06');
  await user.tap('rule-starts-then');
  expect(await user.text('rule-changes')).toBe('25 mornings will change: Tue 9 Feb – Fri 5 Mar: will ask');
  const changes = await user.find('rule-changes').boundingBox();
  // The preview leaves the fields at least 200 points under the title.
  expect(changes.y).toBeGreaterThan(264);
  expect(changes.y).toBeLessThan((await user.find('rule-save').boundingBox()).y);
});

test('switching a rule off, or deleting it, first says which mornings change', async () => {
  const user = await atRules();
  await user.addRule('dateRange', { places: ['A'], start: '2027-02-09', end: '2027-02-10' });
  const LOST = /2 mornings will change:\s+Tue 9 Feb – Wed 10 Feb: B, 06:15/;
  await user.tap('schedule-rules');
  await user.find('rule-switch').first().click();
  await user.sees(LOST);
  await user.press('Cancel');
  await user.find('rule-open').first().click();
  await user.tap('rule-delete');
  await user.sees(LOST);
  expect(await user.systemAlarm()).toBe('2027-02-09T07:00Z');
});

test('Christmas in even years stays when a longer stay is added around it, though that is years off', async () => {
  const user = await atRules();
  await user.tap('rule-add');
  await user.fillRule('dateRange', { places: ['B'], start: '2028-12-24', end: '2028-12-26' });
  await user.tap('rule-repeat-evenYears', 'rule-save', 'rule-add');
  await user.fillRule('dateRange', { places: ['A'], start: '2030-12-19', end: '2031-01-03' });
  await user.sees('The first morning to change is Thu 19 Dec 2030.', 'rule-changes');
  await user.tap('rule-changes');
  await user.sees('Loses 3 mornings to');
  await user.page.getByLabel('Wednesday 25 December, B').last().waitFor();
});

test('a Saturday rule dated Monday to Wednesday says why it does nothing', async () => {
  const user = await atRules();
  await user.tap('rule-add');
  await user.fillRule('weekdays', { places: ['A'], weekdays: [6], start: '2027-02-15', end: '2027-02-17' });
  await user.sees('none of its days comes between its dates', 'rule-changes');
  await user.tap('rule-save');
  await user.sees('none of its days comes between its dates', 'rule-edit');
});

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
  await user.tap('home-rules', 'schedule-rules');
  await user.find('rule-switch').first().click();
  await user.tap('confirm');
  await user.sees('Switched off', 'rule-card');
  expect(await user.systemAlarm()).toBe('2027-02-09T06:15Z');
  await user.find('rule-switch').first().click();
  await user.page.getByText('Switched off').last().waitFor({ state: 'detached' });
  await user.find('rule-open').first().click();
  await user.tap('rule-context-B', 'rule-save', 'list-done');
  expect(await user.text('home-reason')).toBe('Your alternating weeks');
});

test('a cycle is painted on real dates, and opens as it was painted', async () => {
  const user = await atRules();
  await user.tap('rule-add', 'rule-type-cycle', 'rule-save');
  await user.sees('Give every night a place.');
  await user.find('rule-length').fill('5');
  await user.tap('rule-context-A');
  await user.page.getByRole('button', { name: /^Thursday 11 February/ }).click();
  await user.tap('rule-save', 'schedule-rules');
  await user.sees('B · 1 night from Wed 10 Feb', 'rule-card');
  await user.find('rule-open').filter({ hasText: '5-night' }).click();
  expect([await user.find('rule-length').inputValue(), (await user.previewed()).slice(0, 10)]).toEqual([
    '5',
    'AABAAAABAA',
  ]);
});

test('a new rule that leads to the link that it would double leaves no screen over', async () => {
  const user = await atRules();
  for (const place of ['A', 'B']) {
    await user.tap('rule-add');
    await user.fillRule('calendar', { places: [place] });
    await user.find('rule-keyword').fill('kids');
    if (place === 'B') await user.tap('rule-link-existing', 'confirm', 'rule-context-B');
    await user.tap('rule-save');
  }
  await user.tap('rules-done', 'home-rules');
  expect(await user.find('rule-edit').filter({ hasText: 'kids' }).allInnerTexts()).toEqual([
    expect.stringMatching(/^Calendar events\n.\nB\n/),
  ]);
});

test('past ranges fold away', async () => {
  const user = await atRules();
  await user.addRule('dateRange', { places: ['A'], start: '2027-01-01', end: '2027-01-03' });
  await user.tap('schedule-rules');
  expect(await order(user)).toEqual(['Sun–Thu nights']);
  await user.tap('rules-past');
  expect(await order(user)).toEqual(['Sun–Thu nights', 'Break']);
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
    if (next === 'rule-save') await user.sees(/will change, first Tue 16 Feb/, 'rule-changes');
    await user.tap(next);
  }
  expect(await user.systemAlarm()).toBe('2027-02-09T07:00Z');
});
