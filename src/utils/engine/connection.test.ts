import { fixture, idle, liveUntil, restore, saveBackup, withDamagedTable } from '../testing/backups';
import { change } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { history, pending } from '../testing/views';

const problem = (phone) => phone.state.failure?.problem ?? null;

describe.each(['history', 'alarm_events'])('with a damaged page of the %s table', (table) => {
  async function damagedPhone(options = {}) {
    const phone = await setUpPhone('2027-02-08 22:00', options);
    await liveUntil(phone, '2027-02-09T22:00Z');
    await phone.wake();
    const backup = await saveBackup(phone);
    phone.kill();
    phone.disk.load(withDamagedTable(phone.disk.raw.serialize(), table));
    return { phone, backup };
  }

  test('the pass that records a morning reports damage, until a restore', async () => {
    const { phone, backup } = await damagedPhone();
    await liveUntil(phone, '2027-02-10T12:00Z');
    await phone.open();
    expect([problem(phone), pending(phone)]).toEqual(['unreadable', ['2027-02-11T06:15Z']]);
    expect([await restore(phone, backup), problem(phone)]).toEqual([null, null]);
    expect(await history(phone)).toEqual(['2027-02-09 06:15 B auto rang']);
  });

  test('a save that meets it is refused for damage, and not for space', async () => {
    const { phone } = await damagedPhone();
    await liveUntil(phone, '2027-02-10T12:00Z');
    const { errors } = await phone.engine.submit(change('2027-02-11', { wakeMinutes: 300 }));
    await idle();
    expect([errors.form, problem(phone)]).toEqual([expect.stringMatching(/cannot be opened/), 'unreadable']);
    expect(pending(phone)).toEqual(['2027-02-11T06:15Z']);
  });

  test('opening the app in limited mode still arms the next morning', async () => {
    const { phone } = await damagedPhone({ hasStore: true });
    await liveUntil(phone, '2027-02-10T12:00Z');
    expect(pending(phone)).toEqual([]);
    await phone.open();
    expect([problem(phone), pending(phone)]).toEqual(['unreadable', ['2027-02-11T06:15Z']]);
  });
});

test('damage that only a reading of History meets is reported, stays reported, and lets nothing be saved', async () => {
  const phone = await setUpPhone('2027-02-08 22:00');
  phone.disk.load(withDamagedTable(phone.disk.raw.serialize(), 'history'));
  await phone.open();
  expect(problem(phone)).toBeNull();
  await expect(phone.engine.history()).rejects.toMatchObject({ problem: 'unreadable' });
  await idle();
  expect(problem(phone)).toBe('unreadable');
  const { errors } = await phone.submit(change('2027-02-09', { wakeMinutes: 300 }));
  expect([errors.form, problem(phone), pending(phone)]).toEqual([
    expect.stringMatching(/not saved.*cannot be opened/),
    'unreadable',
    ['2027-02-09T06:15Z'],
  ]);
});

test.each([
  ['a damaged page of the history table', 'unreadable', (file) => withDamagedTable(file, 'history'), false],
  ['a full disk', 'unwritable', (file) => file, true],
])('a migration that meets %s reports the data as %s', async (_what, expected, damage, isFull) => {
  const phone = new Phone('2027-02-14 22:00');
  phone.disk.load(damage(fixture('format-1.db')));
  phone.disk.raw.pragma(`query_only = ${isFull}`);
  await phone.open();
  expect(problem(phone)).toBe(expected);
});
