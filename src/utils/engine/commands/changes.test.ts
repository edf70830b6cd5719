import {
  A,
  alarmToday as today,
  B,
  between,
  change,
  decide,
  everyDay,
  onWeekdays,
  swap,
} from '../../testing/examples';
import { setUpPhone } from '../../testing/setUpPhone';
import { history, home, pending, rings } from '../../testing/views';

const MONDAY_NIGHT = '2027-02-08 22:00';
const [TUESDAY, WEDNESDAY, SATURDAY] = ['2027-02-09', '2027-02-10', '2027-02-13'];
const [undo, putBack, putBothBack] = ['undo', 'putBack', 'putBothBack'].map((type) => (date = TUESDAY) => ({
  type,
  date,
}));
const week = ({ state }) =>
  state.snapshot.plans.slice(0, 6).map(({ contextId, wakeMinutes }) => `${contextId} ${wakeMinutes}`);

describe('changes', () => {
  test('outlast planning again, and Undo takes back one step only', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { rules: [] });
    await phone.submit(change(TUESDAY, { contextId: 'A' }));
    await phone.submit(change(TUESDAY, { wakeMinutes: 300 }));
    await phone.submit({ type: 'saveRule', rule: everyDay('B') });
    phone.kill();
    await phone.open();
    const seen = [home(phone)];
    for (const command of [undo(), undo(), putBack(), putBack(), undo()]) {
      await phone.submit(command);
      seen.push(home(phone));
    }
    expect(seen.map((line) => line.slice(11))).toEqual([
      '05:00 A armed',
      '07:00 A armed',
      '07:00 A armed',
      '06:15 B armed',
      '06:15 B armed',
      '07:00 A armed',
    ]);
  });

  test('a place leaves a skip, and a time ends it and leaves the place', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    await phone.submit(change(TUESDAY, { isOff: true }));
    await phone.submit(change(TUESDAY, { contextId: 'A' }));
    expect(home(phone)).toBe('2027-02-09 off');
    await phone.submit(change(TUESDAY, { wakeMinutes: 300 }));
    expect(home(phone)).toBe('2027-02-09 05:00 A armed');
  });

  test('a double tap leaves Undo as the first tap made it', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT);
    for (const command of [change(TUESDAY, { isOff: true }), change(TUESDAY, { isOff: true }), undo()])
      await phone.submit(command);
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
    await phone.submit(undo());
    expect(home(phone)).toBe('2027-02-09 11:00 B armed');
  });
});

describe('a swap', () => {
  const rules = [onWeekdays('B'), onWeekdays('A', [6])];

  test('exchanges two places, keeps a time of its own, and is undone as one', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { rules });
    await phone.submit(decide('override', WEDNESDAY, 'B', 270));
    const before = week(phone);
    await phone.submit(swap(WEDNESDAY, SATURDAY));
    expect(week(phone)).toEqual(['B 375', 'A 270', 'B 375', 'B 375', 'B 375', 'null null']);
    expect((await phone.submit(swap(WEDNESDAY, SATURDAY))).errors.swap).toContain('already swapped');
    await phone.submit(undo(SATURDAY));
    expect(week(phone)).toEqual(before);
  });

  describe('between the 14th at A and the 15th at B, with the 16th at A', () => {
    const [D14, D15, D16] = ['2027-02-14', '2027-02-15', '2027-02-16'];
    async function after(...commands) {
      const phone = await setUpPhone('2027-02-13 22:00', { rules: [everyDay('A'), between('B', D15, D15)] });
      for (const command of commands) expect((await phone.submit(command)).ok).toBe(true);
      const { changes } = phone.state.snapshot;
      return { phone, changes, mornings: week(phone).slice(0, 3) };
    }

    test.each([
      [{ wakeMinutes: 270 }, 'A 270'],
      [{ isOff: true }, 'null null'],
    ])('%j from before it stays when both are put back', async (parts, first) => {
      const { mornings } = await after(change(D14, parts), swap(D14, D15), putBothBack(D14));
      expect(mornings).toEqual([first, 'B 375', 'A 420']);
    });

    test('a time given since stays when both are put back', async () => {
      const { mornings } = await after(swap(D14, D15), change(D15, { wakeMinutes: 300 }), putBothBack(D14));
      expect(mornings).toEqual(['A 420', 'B 300', 'A 420']);
    });

    test('only the later of two swaps that share a morning can be put back as a pair', async () => {
      const twice = [swap(D14, D15), change(D16, { contextId: 'B' }), swap(D15, D16)];
      const { phone, changes } = await after(...twice);
      expect([D14, D15, D16].map((date) => changes[date].swappedWith)).toEqual([null, D16, D15]);
      expect((await phone.submit(putBothBack(D14))).errors.form).toContain('cannot be put back together');
      expect((await after(...twice, putBothBack(D16))).mornings).toEqual(['B 375', 'A 420', 'B 375']);
    });

    test.each([[change(D14, { contextId: null })], [putBack(D14)]])(
      '%j leaves the other half',
      async (command) => {
        expect((await after(swap(D14, D15), command)).mornings).toEqual(['A 420', 'A 420', 'A 420']);
      },
    );

    test('a time that is entered with it is kept, and undone with it from either side', async () => {
      const swapping = swap(D14, D15, { wakeMinutes: 270 });
      expect((await after(swapping)).mornings).toEqual(['B 270', 'A 420', 'A 420']);
      expect((await after(swapping, undo(D15))).mornings).toEqual(['A 420', 'B 375', 'A 420']);
    });

    test('Undo names the other morning only while it would change it', async () => {
      const undoOf = async (...more) => (await after(swap(D14, D15), ...more)).changes[D14].undo;
      expect(await undoOf(change(D15, { wakeMinutes: 300 }))).toEqual({ otherDate: D15, isSwap: true });
      expect(await undoOf(putBack(D15))).toEqual({ otherDate: null, isSwap: true });
    });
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
    await phone.submit(undo());
    await phone.waitUntil('2027-02-09 12:00');
    expect([await history(phone), rings(phone)]).toEqual([
      ['2027-02-09 06:15 B auto rang'],
      ['2027-02-09T06:15Z'],
    ]);
  });

  test('such an alarm can be put back, and that undone', async () => {
    const phone = await setUpPhone(MONDAY_NIGHT, { make });
    await phone.waitUntil('2027-02-09 06:15');
    await phone.engine.stop();
    expect((await phone.submit(putBack())).errors.form).toBe('That morning is already over.');
    await phone.submit(today(TUESDAY, 600));
    await phone.submit(putBack());
    expect(home(phone)).toBe('2027-02-10 06:15 B armed');
    await phone.submit(undo());
    expect(home(phone)).toBe('2027-02-09 10:00 B armed');
  });

  test('"I’m up" can be undone after another alarm for today was set', async () => {
    const phone = await setUpPhone('2027-02-09 05:00', { make });
    await phone.engine.finishEarly(TUESDAY);
    await phone.submit(today(TUESDAY, 600));
    expect([home(phone), phone.state.snapshot.upEarly]).toEqual(['2027-02-09 10:00 B armed', null]);
    await phone.submit(undo());
    expect(phone.state.snapshot.upEarly).toBe(TUESDAY);
    await phone.engine.undoFinishEarly(TUESDAY);
    expect(home(phone)).toBe('2027-02-09 06:15 B armed');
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
