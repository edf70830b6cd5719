import { holidaysIn } from '../holidays';
import { planMorning } from '../planning/planMorning';
import { altered, databaseIn, restore, saveBackup } from '../testing/backups';
import { context, dayKind, everyDay, onBreak } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { home, pending, reason } from '../testing/views';

const EVE = '2027-01-05 21:00';
const contexts = [
  context('Flat', 420, { weekdayWake: { 6: 'off', 7: 'off' } }),
  context('Kids', 375, { weekdayWake: { 6: 480, 7: 480 } }),
];
const KIND = dayKind('holiday', 'Public holiday', { Flat: 'sunday', Kids: 'sunday' });
const ticking = (region, keys = holidaysIn(region).map(({ key }) => key), kind = KIND) => ({
  type: 'savePublicHolidays',
  region,
  keys,
  dayKind: kind,
});

async function phoneWith(command, rules = [everyDay('Kids')]) {
  const phone = await setUpPhone(EVE, { contexts, rules });
  expect((await phone.submit(command)).ok).toBe(true);
  return phone;
}

const wakeOn = (phone, date) => planMorning(date, phone.state.snapshot.inputs).wakeMinutes;
const stored = ({ state: { snapshot } }) => [snapshot.settings.publicHolidays, snapshot.dayKinds];

test.each([
  ['DE-BY', undefined, 'Flat', { '2027-01-06': null, '2027-01-07': 420, '2027-12-24': 420 }],
  ['DE-BY', undefined, 'Kids', { '2027-01-06': 480, '2040-11-01': 480, '2041-01-01': 375 }],
  ['GB-ENG', undefined, 'Kids', { '2027-12-27': 480, '2027-12-28': 480, '2027-12-29': 375 }],
  ['US', ['thanksgiving-day'], 'Kids', { '2027-11-25': 480, '2027-10-11': 375, '2028-11-23': 480 }],
])('in %s with %s ticked, at %s', async (region, keys, place, wakes) => {
  const phone = await phoneWith(ticking(region, keys), [everyDay(place)]);
  expect(Object.keys(wakes).map((date) => wakeOn(phone, date))).toEqual(Object.values(wakes));
});

test('Good Friday stays silent in a break over Easter', async () => {
  const rules = [everyDay('Flat'), onBreak(450, '2027-03-22', '2027-04-02')];
  const phone = await phoneWith(ticking('DE-BY', ['good-friday']), rules);
  expect(['2027-03-26', '2027-03-29'].map((date) => wakeOn(phone, date))).toEqual([null, 450]);
});

test('a save moves the alarm, a second keeps the one kind, and deleting that removes both', async () => {
  const phone = await phoneWith(ticking('DE-BY'));
  expect([pending(phone), reason(phone)]).toEqual([['2027-01-06T08:00Z'], 'Public holiday']);

  const later = { ...KIND, wakes: { Kids: 540 } };
  await phone.submit(ticking('DE-BW', ['epiphany'], { ...later, id: 'another' }));
  expect(stored(phone)).toEqual([{ region: 'DE-BW', keys: ['epiphany'], dayKindId: KIND.id }, [later]]);
  expect(pending(phone)).toEqual(['2027-01-06T09:00Z']);

  await phone.submit({ type: 'deleteDayKind', id: 'some other' });
  expect(stored(phone)[0]).not.toBe(null);
  await phone.submit({ type: 'deleteDayKind', id: KIND.id });
  expect([...stored(phone), pending(phone)]).toEqual([null, [], ['2027-01-06T06:15Z']]);
});

test('an unknown region, no tick, a missing time, a taken name and a seventh kind are refused', async () => {
  const dayKinds = ['a', 'b', 'c', 'd', 'e'].map((name) => dayKind('shift', name, {}));
  const phone = await setUpPhone(EVE, { contexts, dayKinds, rules: [] });
  const refusal = async (...choice) => (await phone.submit(ticking(...choice))).errors;
  expect(await refusal('DE-XX', ['epiphany'])).toEqual({
    form: 'The app has no public holidays for that region.',
  });
  expect(await refusal('US', ['epiphany'])).toEqual({ keys: 'Tick the holidays that you have off.' });
  expect(await refusal('US', undefined, { ...KIND, wakes: { Kids: NaN } })).toEqual({
    Kids: 'Enter a wake time.',
  });
  expect(await refusal('US', undefined, { ...KIND, name: 'a' })).toEqual({
    form: 'You already have a kind of day called a.',
  });
  await phone.submit({ type: 'saveDayKind', dayKind: dayKind('shift', 'f', {}) });
  expect(await refusal('US')).toEqual({ form: expect.stringContaining('at most 6 kinds') });
  expect(stored(phone)[0]).toBe(null);
});

describe('in a backup', () => {
  let backup;
  beforeAll(async () => {
    backup = await saveBackup(await phoneWith(ticking('DE-BY')));
  });
  const having = (field, value) =>
    altered(
      databaseIn(backup),
      `PRAGMA application_id = 0;
       UPDATE settings SET value = json_set(value, '$.${field}', '${value}') WHERE name = 'publicHolidays'`,
    );

  test('they come back', async () => {
    const phone = new Phone(EVE);
    expect([await restore(phone, backup), home(phone)]).toEqual([null, '2027-01-06 08:00 Kids armed']);
  });

  test('a region that the table lacks costs nothing else, and the alarm rings as usual', async () => {
    const phone = new Phone(EVE);
    expect([await restore(phone, having('region', 'DE-XX')), home(phone)]).toEqual([
      null,
      '2027-01-06 06:15 Kids armed',
    ]);
  });

  test.each(['dayKindId', 'keys'])('a wrong %s is refused', async (field) => {
    expect(await restore(new Phone(EVE), having(field, 'wrong'))).toContain(
      'values that this app never saves',
    );
  });
});
