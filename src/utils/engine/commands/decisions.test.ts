import { A, B, decide, everyDay, onWeekdays } from '../../testing/examples';
import { setUpPhone } from '../../testing/setUpPhone';
import { history, home, pending, rings } from '../../testing/views';

const MONDAY_NIGHT = '2027-02-08 22:00';
const [TUESDAY, WEDNESDAY, SATURDAY] = ['2027-02-09', '2027-02-10', '2027-02-13'];
const undo = (source, date = TUESDAY) => ({ type: 'undo', date, source });
const today = (date, wakeMinutes) => ({ type: 'alarmToday', date, contextId: null, wakeMinutes });
const week = ({ state }) =>
  state.snapshot.plans.slice(0, 6).map(({ contextId, wakeMinutes }) => `${contextId} ${wakeMinutes}`);

describe('decisions', () => {
  test('outlast planning again, and each undo uncovers the one beneath', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { rules: [] });
    await phone.submit(decide('prompt', TUESDAY, 'A'));
    await phone.submit(decide('override', TUESDAY, 'B', 300));
    await phone.submit(decide('skip', TUESDAY));
    await phone.submit({ type: 'saveRule', rule: everyDay('B') });
    phone.kill();
    await phone.open();
    const seen = [home(phone)];
    for (const source of ['skip', 'skip', 'override', 'prompt']) {
      await phone.submit(undo(source));
      seen.push(home(phone));
    }
    expect(seen.map((line) => line.slice(11))).toEqual([
      'off',
      '05:00 B armed',
      '05:00 B armed',
      '07:00 A armed',
      '06:15 B armed',
    ]);
  });

  test('an override replaces a skip, and putting back removes them all', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    await phone.submit(decide('skip', TUESDAY));
    await phone.submit(decide('override', TUESDAY, 'A'));
    expect(home(phone)).toBe('2027-02-09 07:00 A armed');
    await phone.submit(decide('skip', TUESDAY));
    await phone.submit({ type: 'putBack', date: TUESDAY });
    expect(home(phone)).toBe('2027-02-09 06:15 B armed');
  });

  test('hold for their own morning, and one for next month erases none', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    await phone.submit(decide('override', TUESDAY, 'A', 300));
    await phone.submit(decide('skip', '2027-03-15'));
    expect(home(phone)).toBe('2027-02-09 05:00 A armed');
    await phone.waitUntil('2027-02-09 12:00');
    expect(home(phone)).toBe('2027-02-10 06:15 B armed');
    await phone.waitUntil('2027-03-14 12:00');
    expect(home(phone)).toBe('2027-03-15 off');
  });

  test.each([
    ['banana', 'Enter a real date, with a four-digit year from 1970 on.'],
    ['2027-02-30', 'Enter a real date, with a four-digit year from 1970 on.'],
    ['2027-02-08', 'That morning is already over.'],
    ['2028-02-10', 'Mornings can be changed up to a year ahead, until Wed 9 Feb 2028.'],
  ])('the date %s is refused', async (date, form) => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    expect(await phone.submit(decide('skip', date))).toEqual({ ok: false, errors: { form } });
    expect((await phone.submit(decide('skip', '2028-02-09'))).ok).toBe(true);
  });

  test('a skip shortly before a late alarm can be undone', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    await phone.submit(decide('override', TUESDAY, 'B', 660));
    await phone.waitUntil('2027-02-09 10:45');
    await phone.submit(decide('skip', TUESDAY));
    expect(home(phone)).toBe('2027-02-09 off');
    await phone.submit(undo('skip'));
    expect(home(phone)).toBe('2027-02-09 11:00 B armed');
  });
});

describe('a swap', () => {
  const rules = [onWeekdays('B'), onWeekdays('A', [6])];
  const swap = (...dates) => ({ type: 'swap', dates });

  test('exchanges two places, keeps a time of its own, and is undone as one', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { rules });
    await phone.submit(decide('override', WEDNESDAY, 'B', 270));
    const before = week(phone);
    await phone.submit(swap(WEDNESDAY, SATURDAY));
    expect(week(phone)).toEqual(['B 375', 'A 270', 'B 375', 'B 375', 'B 375', 'null null']);
    expect((await phone.submit(swap(WEDNESDAY, SATURDAY))).errors.swap).toContain('already swapped');
    await phone.submit(undo('override', SATURDAY));
    expect(week(phone)).toEqual(before);
  });

  test.each([
    [WEDNESDAY, 'Both mornings are at the same place already.'],
    [TUESDAY, 'Choose another morning to swap with.'],
    ['2027-02-14', 'Sun 14 Feb has no place yet, so there is nothing to swap.'],
    ['2029-01-01', expect.stringContaining('up to a year ahead')],
  ])('with %s is refused', async (date, message) => {
    const phone = await setUpPhone(MONDAY_NIGHT, { rules });
    expect((await phone.submit(swap(TUESDAY, date))).errors).toEqual({ swap: message });
  });
});

describe.each(['android', 'iphone'])('today on %s', (make) => {
  test.each([
    ['07:10', 570, '09:30'],
    ['14:00', 960, '16:00'],
  ])('a day off gets an alarm at %s, and tomorrow keeps its own', async (time, minutes, shown) => {
    const contexts = [A, { ...B, weekdayWake: { 7: 'off' } }];
    const phone = await setUpPhone('2027-02-13 22:00', { make, contexts });
    await phone.waitUntil(`2027-02-14 ${time}`);
    await phone.submit(today('2027-02-14', minutes));
    await phone.submit(today('2027-02-14', minutes));
    phone.kill();
    await phone.waitUntil(`2027-02-14 ${shown}`);
    phone.press('stop');
    expect(pending(phone)).toEqual(['2027-02-15T06:15Z']);
    expect(await history(phone)).toEqual([`2027-02-14 ${shown} B override rang`]);
  });

  test('after a ring it gets further alarms, which History lists beside it', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { make });
    for (const [time, next] of [
      ['06:15', 420],
      ['07:00', 1410],
      ['23:30', null],
    ]) {
      await phone.waitUntil(`2027-02-09 ${time}`);
      await phone.engine.stop();
      if (next) await phone.submit(today(TUESDAY, next));
    }
    expect(await history(phone)).toEqual([
      '2027-02-09 23:30 B override rang',
      '2027-02-09 07:00 B override rang',
      '2027-02-09 06:15 B auto rang',
    ]);
    expect(home(phone)).toBe('2027-02-10 06:15 B armed');
  });

  test('such an alarm is refused once past, and leaves no trace when undone', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { make });
    await phone.waitUntil('2027-02-09 06:15');
    await phone.engine.stop();
    expect((await phone.submit(today(TUESDAY, 360))).errors.time).toContain('06:00 has already passed');
    await phone.submit(today(TUESDAY, 600));
    expect(home(phone)).toBe('2027-02-09 10:00 B armed');
    await phone.submit(undo('override'));
    await phone.waitUntil('2027-02-09 12:00');
    expect([await history(phone), rings(phone)]).toEqual([
      ['2027-02-09 06:15 B auto rang'],
      ['2027-02-09T06:15Z'],
    ]);
  });

  test('a weekday switched off and on again is armed again', async () => {
    const phone = await setUpPhone('2027-02-09 06:40', { make, rules: [everyDay('A')] });
    await phone.submit({ type: 'saveContext', context: { ...A, weekdayWake: { 2: 'off' } } });
    expect(home(phone)).toBe('2027-02-10 07:00 A armed');
    await phone.submit({ type: 'saveContext', context: A });
    expect([home(phone), await history(phone)]).toEqual(['2027-02-09 07:00 A armed', []]);
  });

  test('"I’m up" finishes the morning for good, unless it is undone', async () => {
    const phone = await setUpPhone('2027-02-09 05:00', { make });
    await phone.engine.finishEarly(TUESDAY);
    expect([home(phone), phone.state.snapshot.upEarly]).toEqual(['2027-02-10 06:15 B armed', TUESDAY]);
    await phone.engine.undoFinishEarly(TUESDAY);
    expect([home(phone), await history(phone)]).toEqual(['2027-02-09 06:15 B armed', []]);
    await phone.engine.finishEarly(TUESDAY);
    await phone.submit({ type: 'saveContext', context: { ...B, defaultWake: 480 } });
    await phone.waitUntil('2027-02-09 12:00');
    expect([rings(phone), await history(phone), phone.state.snapshot.upEarly]).toEqual([
      [],
      ['2027-02-09 06:15 B auto upEarly'],
      null,
    ]);
  });

  test('"I’m up" that is undone gives way to a skip', async () => {
    const phone = await setUpPhone('2027-02-09 05:00', { make });
    await phone.engine.finishEarly(TUESDAY);
    await phone.engine.undoFinishEarly(TUESDAY);
    await phone.submit(decide('skip', TUESDAY));
    await phone.waitUntil('2027-02-09 12:00');
    expect(await history(phone)).toEqual(['2027-02-09 06:15 B skip skipped']);
  });
});
