import { ARM_ANSWER_ID } from '../../../plugins/system-alarm';
import { fixture, liveUntil } from '../testing/backups';
import { A, B } from '../testing/examples';
import { Phone } from '../testing/phone';
import { setUpPhone } from '../testing/setUpPhone';
import { news, pending } from '../testing/views';

const WEDNESDAY = '2027-02-10';
const NOT_ARMED = 'Tomorrow is not armed';

/** In limited mode, on Tuesday at noon. Tuesday has rung, and the app has been closed since Monday. */
async function unarmed(options) {
  const phone = await setUpPhone('2027-02-08 22:00', { hasStore: true, ...options });
  phone.kill();
  await liveUntil(phone, '2027-02-09T12:00Z');
  news(phone);
  return phone;
}

describe.each(['android', 'iphone'])('a warning on %s', (make) => {
  test('is followed by one reminder with sound, two hours later', async () => {
    const phone = await unarmed({ make });
    await phone.waitUntil('2027-02-09 21:59');
    expect(news(phone)).toEqual([NOT_ARMED]);
    await phone.waitUntil('2027-02-09 22:00');
    expect(news(phone)).toEqual([NOT_ARMED]);
    await phone.wake('background');
    phone.kill();
    await phone.waitUntil('2027-02-10 05:00');
    expect(news(phone)).toEqual([]);
  });

  test('has an Arm button in limited mode, which arms that morning and calls off the reminder', async () => {
    const phone = await unarmed({ make });
    await phone.waitUntil('2027-02-09 20:10');
    expect(phone.system.delivered.at(-1).buttons).toEqual([{ answerId: ARM_ANSWER_ID, title: 'Arm' }]);
    await phone.answerNotification(WEDNESDAY, ARM_ANSWER_ID);
    expect([pending(phone), phone.isRunning]).toEqual([['2027-02-10T06:15Z'], make === 'iphone']);
    await phone.wake('background');
    phone.kill();
    news(phone);
    await liveUntil(phone, '2027-02-10T12:00Z');
    expect([news(phone), phone.system.rings.length, pending(phone)]).toEqual([[], 2, []]);
  });

  test('has no Arm button when it is the phone that refuses', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make });
    phone.system.permission = 'denied';
    await phone.open();
    await phone.waitUntil('2027-02-08 20:00');
    expect(phone.system.delivered.at(-1)).toMatchObject({ title: NOT_ARMED, buttons: [] });
  });
});

test('on an iPhone, Arm for a morning that is over says so', async () => {
  const phone = await unarmed({ make: 'iphone' });
  await phone.answerNotification('2027-02-09', ARM_ANSWER_ID);
  expect(phone.state.answerRefusal).toBe('That morning is already over.');
});

test('a closed iPhone that flies east across 20:00 gets the reminder', async () => {
  const phone = await unarmed({ make: 'iphone' });
  await phone.waitUntil('2027-02-09 19:30');
  phone.travelTo('Europe/Athens');
  await phone.waitUntil('2027-02-09 22:00');
  expect(news(phone)).toEqual([NOT_ARMED]);
});

test('an iPhone holds five reminders and 55 evenings, of which the last says that no more follow', async () => {
  const phone = await unarmed({ make: 'iphone' });
  await phone.waitUntil('2027-06-01 12:00');
  const { delivered } = phone.system;
  expect([delivered.length, new Set(delivered.map(({ date }) => date)).size]).toEqual([60, 55]);
  expect(delivered.findIndex(({ body }) => body.includes('No more of these follow'))).toBe(59);
});

test('a place whose name looks like a blank is shown as it is', async () => {
  const phone = await setUpPhone('2027-02-08 12:00', {
    contexts: [{ ...A, name: '{time} $&' }, B],
    rules: [],
  });
  await phone.waitUntil('2027-02-08 20:00');
  expect(phone.system.delivered.at(-1).buttons[0].title).toMatch(/^\{time\} \$& · 0?7:00/);
});

test('a list from 2.0.2 still warns, in the module’s own few words', async () => {
  const phone = new Phone('2027-02-09 18:00');
  const ledger = JSON.parse(fixture('2.0.2-ledger.txt'));
  phone.system.ledgerFile = JSON.stringify({ ...ledger, list: { ...ledger.list, armThrough: '2027-02-09' } });
  phone.system.timeChanged();
  await phone.waitUntil('2027-02-09 20:00');
  expect(news(phone)).toEqual(['Check your alarm']);
});
