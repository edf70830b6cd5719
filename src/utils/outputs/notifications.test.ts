import { alarmWords } from '../engine/alarmWords';
import { A, alarmToday, B, decide, onWeekdays } from '../testing/examples';
import { allDay } from '../testing/fakes/FakeCalendars';
import { setUpCalendar } from '../testing/fakes/setUpCalendar';
import { history, home, news, pending, rings } from '../testing/views';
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
  test('is sent once for each change of date, time or place, a change back included', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    await phone.submit(decide('override', TUESDAY, 'A', 480));
    expect([news(phone), phone.shown.body]).toEqual([[READY], '08:00 · A · Tue 9 Feb']);
    await phone.submit(decide('override', TUESDAY, 'B', 480));
    expect(news(phone)).toEqual([READY]);
    phone.kill();
    await phone.open();
    expect(news(phone)).toEqual([]);
    await phone.submit({ type: 'undo', date: TUESDAY });
    expect([news(phone), phone.shown.body]).toEqual([[READY], '08:00 · A · Tue 9 Feb']);
  });

  test('is sent for a change that was made once before, while it was switched off', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    await phone.submit({ type: 'changeSettings', change: { notificationsOn: false } });
    await phone.submit(decide('override', TUESDAY, 'A'));
    await phone.submit({ type: 'undo', date: TUESDAY });
    await phone.submit({ type: 'changeSettings', change: { notificationsOn: true } });
    expect(news(phone)).toEqual([]);
    await phone.submit(decide('override', TUESDAY, 'A'));
    expect(news(phone)).toEqual([READY]);
  });

  test('is withdrawn when the alarm is lost, and sent again once it is armed', async () => {
    const phone = await setUpPhone('2027-02-08 12:00');
    phone.system.permission = 'denied';
    await phone.open();
    expect([phone.shown, [...phone.system.onScreen.keys()]]).toEqual([null, ['failed']]);
    phone.system.permission = 'granted';
    await phone.open();
    expect([phone.shown.title, phone.system.onScreen.size]).toEqual(['Tomorrow is ready', 0]);
  });

  test('follows a 12-hour phone, and is withdrawn by a skip', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    phone.hour12 = true;
    await phone.submit(decide('override', TUESDAY, 'A'));
    expect(phone.shown.body).toBe('7:00 AM · A · Tue 9 Feb');
    await phone.submit(decide('skip', TUESDAY));
    expect(phone.shown).toBeNull();
  });

  test('is withdrawn when its place gets another name', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    expect(phone.shown.body).toBe('06:15 · B · Tue 9 Feb');
    await phone.submit({ type: 'saveContext', context: { ...B, name: 'Kids' } });
    expect([phone.shown, news(phone)]).toEqual([null, []]);
  });

  test('says when a sync has taken the alarm away, until the morning has one again', async () => {
    const contexts = [{ ...A, weekdayWake: { 6: 'off' } }, B];
    const events = [allDay('Kids', '2027-02-13')];
    const { phone, calendar } = await setUpCalendar('2027-02-12 15:00', events, { contexts });
    phone.kill();
    await phone.waitUntil('2027-02-12 21:05');
    calendar.events = [];
    await phone.wake('background');
    expect([home(phone), news(phone)]).toEqual(['2027-02-13 A off', ['No alarm tomorrow (soundless)']]);
    phone.kill();
    await phone.open();
    expect([phone.shown.body, news(phone)]).toEqual([
      'Your calendar changed: A has no alarm on Sat 13 Feb.',
      [],
    ]);
    await phone.submit(decide('override', '2027-02-13', 'B'));
    expect(phone.shown.title).toBe('Tomorrow is ready');
  });

  test('says nothing when the user switches the day off', async () => {
    const phone = await setUpPhone('2027-02-08 22:00');
    await phone.submit({ type: 'saveContext', context: { ...B, weekdayWake: { 2: 'off' } } });
    expect([phone.shown, news(phone)]).toEqual([null, []]);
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
  test('is asked at 20:00 the evening before and again at 22:00, with the app closed', async () => {
    const phone = await setUpPhone('2027-03-26 12:00', { rules: [onWeekdays('B')] });
    phone.kill();
    await phone.waitUntil('2027-03-28 23:00');
    const asked = phone.system.delivered.map(({ title, at }) => `${title} ${new Date(at).toISOString()}`);
    expect(asked).toEqual(
      ['26T20', '26T22', '27T20', '27T22'].map((time) => `${QUESTION} 2027-03-${time}:00:00.000Z`),
    );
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

describe.each(['android', 'iphone'])('in the evening on %s', (make) => {
  const titlesAt = (phone) =>
    phone.system.delivered.map(({ title, at }) => `${title} ${new Date(at).toISOString().slice(5, 16)}`);

  test('the question follows travel, and the time chosen in Settings', async () => {
    const phone = await setUpPhone('2027-02-12 12:00', { make, rules: [onWeekdays('B')] });
    await phone.submit({ type: 'changeSettings', change: { eveningMinutes: 22 * 60 + 15 } });
    phone.kill();
    phone.travelTo('America/New_York');
    await phone.waitUntil('2027-02-12 23:00');
    expect(titlesAt(phone)).toEqual([`${QUESTION} 02-13T03:15`]);
  });

  test('a warning that fell due while the phone was off comes when it starts', async () => {
    const phone = await setUpPhone('2027-02-08 19:30', { make });
    phone.system.permission = 'denied';
    await phone.open();
    news(phone);
    phone.switchOffUntil('2027-02-09 00:30');
    // An iPhone has scheduled the reminder too.
    expect(news(phone)).toEqual(
      Array(make === 'iphone' ? 2 : 1).fill(expect.stringContaining('is not armed')),
    );
    await phone.waitUntil('2027-02-09 03:00');
    await phone.open();
    expect([news(phone), phone.system.onScreen.has('evening-2027-02-09')]).toEqual([[], true]);
  });

  test('an alarm today at 21:00 brings no warning at 20:00', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make });
    await phone.submit(alarmToday('2027-02-08', 21 * 60));
    news(phone);
    phone.kill();
    await phone.waitUntil('2027-02-08 21:01');
    phone.press('stop');
    await phone.waitUntil('2027-02-08 23:00');
    expect([news(phone), pending(phone)]).toEqual([[], ['2027-02-09T06:15Z']]);
  });

  test('the question says what will ring after a nap at 21:00', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make, rules: [] });
    await phone.submit({ type: 'changeSettings', change: { unanswered: 'earliest' } });
    await phone.submit(alarmToday('2027-02-08', 21 * 60, 'A'));
    phone.kill();
    await phone.waitUntil('2027-02-08 20:00');
    expect(phone.system.delivered.at(-1).body).toMatch(/If you do not answer, it rings at 0?6:15/);
  });

  test('a question that would be soundless has sound while its alarm is not armed', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make });
    phone.kill();
    const mornings = [{ date: TUESDAY, turn: 0, minutes: 375, label: 'B', asks: 'quietly' }];
    const list = {
      key: '',
      mornings,
      homeDate: TUESDAY,
      eveningMinutes: 1200,
      answers: [],
      words: alarmWords(),
    };
    await phone.system.module.schedule({ ...list, armThrough: '2027-02-08' });
    news(phone);
    await phone.waitUntil('2027-02-08 20:00');
    expect(news(phone)).toEqual([QUESTION]);
  });

  test('a button answers the question, and one for a morning that is over changes nothing', async () => {
    const phone = await setUpPhone('2027-02-08 21:00', { make, rules: [] });
    phone.kill();
    await phone.answerNotification(TUESDAY, 'A');
    expect([pending(phone), phone.system.onScreen.size]).toEqual([['2027-02-09T07:00Z'], 0]);
    await phone.waitUntil('2027-02-09 07:00');
    phone.press('stop');
    await phone.answerNotification(TUESDAY, 'B');
    expect(await history(phone)).toEqual(['2027-02-09 07:00 A prompt rang']);
    expect(phone.state.answerRefusal).toBe(make === 'iphone' ? 'That morning is already over.' : null);
  });

  test('an unanswered question rings at the earliest time, if the user has chosen that', async () => {
    const phone = await setUpPhone('2027-02-08 12:00', { make, rules: [] });
    await phone.submit({ type: 'changeSettings', change: { unanswered: 'earliest' } });
    phone.kill();
    await phone.waitUntil('2027-02-09 06:15');
    expect(phone.system.delivered.at(-1).body).toMatch(/If you do not answer, it rings at 0?6:15/);
    phone.press('stop');
    expect(await history(phone)).toEqual(['2027-02-09 06:15 rang']);
  });
});

test('an evening time outside 17:00 to 23:30 is refused', async () => {
  const phone = await setUpPhone('2027-02-08 12:00');
  for (const eveningMinutes of [1019, 1411, NaN]) {
    const { errors } = await phone.submit({ type: 'changeSettings', change: { eveningMinutes } });
    expect(errors).toEqual({ eveningMinutes: 'Choose a time from 17:00 to 23:30.' });
  }
});

test('an iPhone whose Stop armed nothing rings on its repeat, and warns of another time', async () => {
  const phone = await setUpPhone('2027-02-08 22:00', {
    make: 'iphone',
    contexts: [A, { ...B, weekdayWake: { 4: 420 } }],
  });
  phone.kill();
  for (const date of [TUESDAY, '2027-02-10']) {
    await phone.waitUntil(`${date} 06:15`);
    phone.silence();
  }
  await phone.waitUntil('2027-02-10 20:00');
  expect([rings(phone).length, news(phone)]).toEqual([2, ['Tomorrow is not armed']]);
});

test('a notification call that hangs delays no save, and the latest notice follows it', async () => {
  jest.useFakeTimers();
  let hangs = false;
  const tamper = (device) => ({
    ...device,
    notifier: {
      ...device.notifier,
      show: (notice) => (hangs ? new Promise(() => {}) : device.notifier.show(notice)),
    },
  });
  const phone = await setUpPhone('2027-02-08 22:00', { tamper });
  hangs = true;
  for (const minutes of [300, 310, 320])
    expect((await phone.submit(decide('override', TUESDAY, 'A', minutes))).ok).toBe(true);
  expect([pending(phone), news(phone)]).toEqual([['2027-02-09T05:20Z'], []]);
  hangs = false;
  await jest.advanceTimersByTimeAsync(10_000);
  expect([news(phone), phone.shown.body]).toEqual([[READY], '05:20 · A · Tue 9 Feb']);
  jest.useRealTimers();
});
