import { A, B, decide, onWeekdays } from '../testing/examples';
import { home, news, pending } from '../testing/glance';
import { setUpPhone } from '../testing/setUpPhone';

const TUESDAY = '2027-02-09';
const READY = 'Tomorrow is ready (soundless)';
const QUESTION = 'Tomorrow needs your answer';

test('with fewer than two places nothing is planned, armed or notified', async () => {
  const phone = await setUpPhone('2027-02-08 12:00', { contexts: [B] });
  await phone.waitUntil('2027-03-20 21:00');
  expect([home(phone), pending(phone), news(phone)]).toEqual([null, [], []]);
});

describe('"Tomorrow is ready"', () => {
  test('is sent once for each date, time and place', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    await phone.submit(decide('override', TUESDAY, 'A', 480));
    expect([news(phone), phone.shown.body]).toEqual([[READY], '08:00 · A']);
    await phone.submit(decide('override', TUESDAY, 'B', 480));
    expect(news(phone)).toEqual([READY]);
    phone.kill();
    await phone.submit({ type: 'undo', date: TUESDAY, source: 'override' });
    expect([news(phone), phone.shown]).toEqual([[], null]);
  });

  test('follows a 12-hour phone, and is withdrawn by a skip', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    phone.hour12 = true;
    await phone.submit(decide('override', TUESDAY, 'A'));
    expect(phone.shown.body).toBe('7:00 AM · A');
    await phone.submit(decide('skip', TUESDAY));
    expect(phone.shown).toBeNull();
  });

  test('is the only one that the switch turns off', async () => {
    const phone = await setUpPhone('2027-02-11 22:00', { rules: [onWeekdays('B')] });
    await phone.submit({ type: 'changeSettings', change: { notificationsOn: false } });
    await phone.submit(decide('override', '2027-02-12', 'A'));
    await phone.waitUntil('2027-02-12 20:00');
    expect(news(phone)).toEqual(['Missed alarm', `${QUESTION} (soundless)`, QUESTION]);
  });
});

describe('a question', () => {
  test('is asked at 20:00 the evening before, with the app closed', async () => {
    const phone = await setUpPhone('2027-03-26 12:00', { rules: [onWeekdays('B')] });
    phone.kill();
    await phone.waitUntil('2027-03-28 23:00');
    const asked = phone.system.delivered.map(({ title, at }) => `${title} ${new Date(at).toISOString()}`);
    expect(asked).toEqual([`${QUESTION} 2027-03-26T20:00:00.000Z`, `${QUESTION} 2027-03-27T20:00:00.000Z`]);
  });

  test.each([
    ['19:59', `${QUESTION} (soundless)`],
    ['20:01', QUESTION],
  ])('found at %s is notified once', async (time, notice) => {
    const phone = await setUpPhone(`2027-02-08 ${time}`);
    await phone.submit({ type: 'deleteRule', id: phone.state.snapshot.rules[0].id });
    await phone.open();
    expect(news(phone)).toEqual([notice]);
  });

  test('found after midnight is soundless', async () => {
    const phone = await setUpPhone('2027-02-09 00:30');
    await phone.submit({ type: 'deleteRule', id: phone.state.snapshot.rules[0].id });
    expect(news(phone)).toEqual(['This morning needs your answer (soundless)']);
  });

  test('is withdrawn once answered, also with "No alarm"', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { rules: [] });
    await phone.submit(decide('prompt', TUESDAY));
    await phone.waitUntil('2027-02-08 23:00');
    expect([home(phone), news(phone), phone.shown]).toEqual(['2027-02-09 off', [], null]);
  });
});

describe.each(['android', 'iphone'])('on %s', (make) => {
  test('a refusal is notified at once, and again at 20:00', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make });
    phone.system.refusing = true;
    await phone.submit(decide('override', TUESDAY, 'A'));
    expect([news(phone), pending(phone)]).toEqual([['Alarm not armed'], []]);
    phone.kill();
    await phone.waitUntil('2027-02-08 20:00');
    expect(news(phone)).toEqual(['Tomorrow is not armed']);
  });

  test('a day off brings no warning', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', {
      make,
      contexts: [A, { ...B, weekdayWake: { 2: 'off' } }],
    });
    await phone.waitUntil('2027-02-08 23:00');
    expect([home(phone), news(phone)]).toEqual(['2027-02-09 B off', []]);
  });
});

test('an iPhone whose Stop armed nothing warns that evening', async () => {
  const phone = await setUpPhone('2027-02-08 22:00', { make: 'iphone' });
  await phone.waitUntil('2027-02-09 06:15');
  phone.kill();
  phone.silence();
  await phone.waitUntil('2027-02-09 20:00');
  expect([pending(phone), news(phone)]).toEqual([[], ['Tomorrow is not armed']]);
});

test('failing notifications are shown on Home and do not stop the alarm', async () => {
  const remind = () => Promise.reject(new Error('refused'));
  const tamper = (device) => ({ ...device, notifier: { ...device.notifier, remind } });
  const phone = await setUpPhone('2027-02-08 22:00', { tamper });
  expect([home(phone), phone.state.snapshot.hindrances]).toEqual([
    '2027-02-09 06:15 B armed',
    ['notificationsFailed'],
  ]);
});
