import { NO_KIND } from '../planning/types';
import { liveUntil, restore, saveBackup } from '../testing/backups';
import {
  A,
  alarmToday,
  B,
  between,
  change,
  context,
  dayKind,
  everyDay,
  givingKinds,
  otherwise,
} from '../testing/examples';
import { linked, timed } from '../testing/fakes/FakeCalendars';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { history, home, pending, reason, rings } from '../testing/views';
import { createPreview } from './preview';

const [MONDAY, TUESDAY, WEDNESDAY] = ['2027-02-08', '2027-02-09', '2027-02-10'];
const EARLY = dayKind('shift', 'Early', { A: 300, B: 280 });
const LATE = dayKind('shift', 'Late', { A: 570, B: 570 });
const OFF = dayKind('shift', 'Off', { A: 'off', B: 'off' });
const dayKinds = [EARLY, LATE, OFF];
const kindOn = (id, date) => givingKinds(between(id, date, date));
const wakes = (phone, count) => phone.state.snapshot.plans.slice(0, count).map((plan) => plan.wakeMinutes);

test('a shift rings, and History and a backup keep its name', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, {
    dayKinds,
    rules: [everyDay('B'), kindOn('Early', TUESDAY)],
  });
  expect([home(phone), reason(phone)]).toEqual([`${TUESDAY} 04:40 B armed`, 'Early']);
  await phone.submit({ type: 'changeKinds', dayKindIds: { [WEDNESDAY]: 'Late' } });
  await liveUntil(phone, `${TUESDAY}T12:00Z`);
  await phone.submit({ type: 'saveDayKind', dayKind: { ...EARLY, name: ' Dawn ' } });

  const other = new Phone(`${TUESDAY} 13:00`);
  expect(await restore(other, await saveBackup(phone))).toBe(null);
  expect(other.state.snapshot.dayKinds).toEqual([{ ...EARLY, name: 'Dawn' }, LATE, OFF]);
  expect([home(other), await history(other)]).toEqual([
    `${WEDNESDAY} 09:30 B armed`,
    [`${TUESDAY} 04:40 B Early auto rang`],
  ]);
});

test.each(['android', 'iphone'])("on %s, a notification's button arms the kind's time", async (make) => {
  const phone = await setUpPhone(`${MONDAY} 19:00`, { make, dayKinds, rules: [kindOn('Early', TUESDAY)] });
  phone.kill();
  await phone.waitUntil(`${MONDAY} 21:00`);
  await phone.answerNotification(TUESDAY, 'A');
  expect(pending(phone)).toEqual([`${TUESDAY}T05:00Z`]);
  await phone.open();
  expect(home(phone)).toBe(`${TUESDAY} 05:00 A armed`);
});

test('"Wake as usual" leaves the place, and one Undo takes it back', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, {
    dayKinds,
    rules: [everyDay('B'), kindOn('Off', TUESDAY)],
  });
  await phone.submit(change(TUESDAY, { contextId: 'A' }));
  await phone.submit(change(TUESDAY, { dayKindId: NO_KIND }));
  expect(home(phone)).toBe(`${TUESDAY} 07:00 A armed`);
  await phone.submit({ type: 'undo', date: TUESDAY });
  expect(home(phone)).toBe(`${TUESDAY} A off`);
});

test('a kind whose time has passed, or that was deleted, is refused', async () => {
  const phone = await setUpPhone(`${TUESDAY} 05:30`, { dayKinds });
  const refusal = async (id) =>
    (await phone.submit({ type: 'changeKinds', dayKindIds: { [WEDNESDAY]: 'Late', [TUESDAY]: id } })).errors;
  expect(await refusal('Early')).toEqual({ time: '04:40 has already passed today.' });
  expect(await refusal('gone')).toEqual({ form: 'That kind of day was deleted.' });
  expect(wakes(phone, 2)).toEqual([375, 375]);
});

test('a gap between tapped shifts stays off to its last day, also after a nap on the first shift', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, {
    dayKinds,
    rules: [everyDay('B'), givingKinds(otherwise('Off'))],
  });
  await phone.submit({ type: 'changeKinds', dayKindIds: { [TUESDAY]: 'Early', '2027-02-17': 'Late' } });
  await liveUntil(phone, `${TUESDAY}T13:00Z`);
  await phone.submit(alarmToday(TUESDAY, 15 * 60));
  for (let day = 10; day <= 18; day++) await liveUntil(phone, `2027-02-${day}T12:00Z`);
  expect(rings(phone)).toEqual([
    `${TUESDAY}T04:40Z`,
    `${TUESDAY}T15:00Z`,
    '2027-02-17T09:30Z',
    '2027-02-18T06:15Z',
  ]);
});

test('deleting a kind takes it out of the rules and changes, and leaves their other parts', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, {
    dayKinds,
    rules: [everyDay('B'), kindOn('Early', TUESDAY)],
  });
  await phone.submit(change(WEDNESDAY, { contextId: 'A', dayKindId: 'Early' }));
  await phone.submit({ type: 'deleteDayKind', id: 'Early' });
  expect([wakes(phone, 2), phone.state.snapshot.rules]).toEqual([[375, 420], [everyDay('B')]]);
  expect(phone.state.snapshot.changes[WEDNESDAY].change.dayKindId).toBe(null);
});

test('a kind that covers every place covers a new one, at its earliest time', async () => {
  const partial = dayKind('holiday', 'School holidays', { B: 400 });
  const phone = await setUpPhone(`${MONDAY} 22:00`, { contexts: [A, B], dayKinds: [EARLY, partial] });
  const kindWakes = () => phone.state.snapshot.dayKinds.map((each) => each.wakes);
  await phone.submit({ type: 'saveContext', context: context('C', 480) });
  expect(kindWakes()).toEqual([{ A: 300, B: 280, C: 280 }, { B: 400 }]);
  await phone.submit({ type: 'deleteContext', id: 'B' });
  expect(kindWakes()).toEqual([{ A: 300, C: 280 }, {}]);
});

describe('with shifts from a calendar', () => {
  async function setUp(events) {
    const phone = await setUpPhone(`${MONDAY} 12:00`, { dayKinds, rules: [otherwise('B')] });
    const calendar = phone.calendars.device.add('Work', events);
    await phone.app.calendars.connect('device');
    const calendarSourceId = phone.state.snapshot.calendarSources[0].id;
    for (const { id } of dayKinds) {
      const rule = givingKinds(linked(id, { calendarSourceId, keyword: id }));
      const { found } = await phone.app.calendars.createTryOut()(rule);
      await phone.submit({ type: 'saveRule', rule, found });
    }
    return { phone, calendar };
  }
  const event = (title, date = TUESDAY) => timed(title, `${date} 06:00`, `${date} 14:00`);

  async function publishedAtNight(parts) {
    const { phone, calendar } = await setUp([]);
    if (parts) await phone.submit(change(TUESDAY, parts));
    phone.kill();
    await phone.waitUntil(`${MONDAY} 23:00`);
    calendar.events = [event('Early')];
    await phone.wake('background');
    return phone;
  }

  test('the keyword must begin the title', async () => {
    const { phone } = await setUp([event('Drop off'), event('OFF (swapped)', WEDNESDAY)]);
    expect(wakes(phone, 2)).toEqual([375, null]);
  });

  test('one that appears at night keeps the alarm, and offers its own time', async () => {
    const phone = await publishedAtNight();
    expect([home(phone), phone.state.snapshot.plans[0].changedTo]).toEqual([
      `${TUESDAY} 06:15 B needsAnswer`,
      280,
    ]);
  });

  test.each([
    ['the app', (phone) => phone.submit(change(TUESDAY, { contextId: 'A' }))],
    ['the notification', (phone) => phone.answerNotification(TUESDAY, 'A')],
  ])('it also keeps the alarm of a morning whose place was changed, until %s answers', async (_, answer) => {
    const phone = await publishedAtNight({ contextId: 'A' });
    await phone.wake('background');
    expect([home(phone), pending(phone)]).toEqual([`${TUESDAY} 07:00 A needsAnswer`, [`${TUESDAY}T07:00Z`]]);
    await answer(phone);
    await phone.open();
    expect([home(phone), pending(phone)]).toEqual([`${TUESDAY} 05:00 A armed`, [`${TUESDAY}T05:00Z`]]);
  });

  test("it leaves the user's own time alone, without asking", async () => {
    expect(home(await publishedAtNight({ wakeMinutes: 400 }))).toBe(`${TUESDAY} 06:40 B armed`);
  });
});

test('the question before a place is deleted counts its kinds', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, { dayKinds, rules: [kindOn('Late', TUESDAY)] });
  await phone.submit({ type: 'saveContext', context: context('C', 400) });
  await phone.submit({ type: 'saveDayKind', dayKind: { ...LATE, wakes: { ...LATE.wakes, C: 600 } } });
  const { inputs, plans } = phone.state.snapshot;
  const previewed = createPreview(inputs).plan(TUESDAY, {
    contexts: inputs.contexts.filter(({ id }) => id !== 'C'),
  });
  await phone.submit({ type: 'deleteContext', id: 'C' });
  expect([plans[0].kind, previewed.kind, previewed.wakeMinutes]).toEqual(['ask', 'alarm', 570]);
  expect(wakes(phone, 1)).toEqual([570]);
});

test('a kind and its rule are saved together, or neither is', async () => {
  const phone = await setUpPhone(`${MONDAY} 22:00`, { rules: [everyDay('B')] });
  const rule = { ...kindOn('Early', TUESDAY), id: 'early' };
  await phone.submit({ type: 'saveDayKind', dayKind: EARLY, rule: { ...rule, endDate: MONDAY } });
  expect(phone.state.snapshot.dayKinds).toEqual([]);
  await phone.submit({ type: 'saveDayKind', dayKind: EARLY, rule });
  expect(home(phone)).toBe(`${TUESDAY} 04:40 B armed`);
  await phone.submit({ type: 'saveDayKind', dayKind: EARLY, dropsRuleId: rule.id });
  expect([phone.state.snapshot.dayKinds, phone.state.snapshot.rules.length]).toEqual([[EARLY], 1]);
});
