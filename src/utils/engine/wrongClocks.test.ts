import { A, B, decide } from '../testing/examples';
import { setUpPhone } from '../testing/setUpPhone';
import { history, home, news, pending, rings } from '../testing/views';

const [TUESDAY, WEDNESDAY] = ['2027-02-09', '2027-02-10'];
const rang = (...dates) => dates.map((date) => `${date} 06:15 B auto rang`);

async function wake(phone, ...dates) {
  for (const date of dates) {
    await phone.waitUntil(`${date} 06:16`);
    phone.press('stop');
  }
}

describe.each(['android', 'iphone'])('on %s', (make) => {
  const onMonday = (options) => setUpPhone('2027-02-08 21:00', { make, ...options });

  async function openAt(phone, time) {
    phone.setClock(time);
    await phone.open();
  }

  test.each([
    '2027-02-09 09:00',
    '2027-02-09 21:00',
    '2027-05-01 12:00',
    '2057-01-01 12:00',
    '2027-01-01 12:00',
    '1999-01-01 12:00',
  ])('a clock set to %s and back costs no alarm, decision or record', async (wrong) => {
    const phone = await onMonday();
    await phone.submit(decide('override', WEDNESDAY, 'A'));
    await openAt(phone, wrong);
    await openAt(phone, '2027-02-08 21:02');
    expect([home(phone), await history(phone), phone.state.snapshot.missed]).toEqual([
      '2027-02-09 06:15 B armed',
      [],
      null,
    ]);
    await phone.submit(decide('skip', '2027-02-11'));
    await wake(phone, TUESDAY);
    await phone.waitUntil('2027-02-10 07:00');
    phone.press('stop');
    await phone.waitUntil('2027-02-11 22:00');
    expect(await history(phone)).toEqual([
      '2027-02-11 06:15 B skip skipped',
      '2027-02-10 07:00 A override rang',
      ...rang(TUESDAY),
    ]);
  });

  test.each(['Australia/Sydney', 'Pacific/Auckland'])(
    'choosing %s and then London costs no alarm',
    async (wrong) => {
      const phone = await onMonday();
      for (const zone of [wrong, 'Europe/London']) {
        phone.travelTo(zone);
        await phone.open();
      }
      await wake(phone, TUESDAY);
      expect(await history(phone)).toEqual(rang(TUESDAY));
    },
  );

  test('three days ahead and back, with the app closed, leaves Thursday armed', async () => {
    const phone = await onMonday();
    phone.kill();
    phone.setClock('2027-02-11 21:00');
    phone.setClock('2027-02-08 21:01');
    await wake(phone, TUESDAY, WEDNESDAY);
    await phone.waitUntil('2027-02-10 22:00');
    expect([await history(phone), home(phone)]).toEqual([
      rang(WEDNESDAY, TUESDAY),
      '2027-02-11 06:15 B armed',
    ]);
  });

  test('alarms go on after the app has run once with a date years back, edits included', async () => {
    const phone = await onMonday();
    await openAt(phone, '2020-01-01 00:01');
    await phone.submit({ type: 'saveContext', context: { ...B, weekdayWake: { 6: 'off' } } });
    phone.kill();
    news(phone);
    phone.setClock('2027-02-08 21:00');
    await wake(phone, TUESDAY, WEDNESDAY, '2027-02-11', '2027-02-12');
    expect([rings(phone).length, news(phone), pending(phone)]).toEqual([4, [], ['2027-02-14T06:15Z']]);
    expect(await history(phone)).toEqual(rang('2027-02-12', '2027-02-11', WEDNESDAY, TUESDAY));
  });

  test.each([true, false])(
    'a restart with an old date after Stop changes nothing (app opened: %s)',
    async (opened) => {
      const phone = await onMonday();
      await wake(phone, TUESDAY, WEDNESDAY);
      await phone.submit({ type: 'saveContext', context: { ...B, name: 'Renamed' } });
      await phone.waitUntil('2027-02-10 06:40');
      phone.switchOffUntil('2026-11-01 00:01');
      if (opened) await phone.open();
      await openAt(phone, '2027-02-10 06:41');
      await phone.waitUntil('2027-02-10 22:00');
      expect([rings(phone).length, await history(phone)]).toEqual([2, rang(WEDNESDAY, TUESDAY)]);
      expect(news(phone)).not.toContain('Missed alarm');
    },
  );

  test('a ring under a clock that ran ahead is listed only once the real one has replaced it', async () => {
    const phone = await onMonday();
    await openAt(phone, '2027-02-09 06:14');
    await wake(phone, TUESDAY);
    await openAt(phone, '2027-02-08 21:05');
    expect([home(phone), await history(phone)]).toEqual(['2027-02-09 06:15 B armed', []]);
    await phone.submit(decide('override', TUESDAY, 'A'));
    await phone.waitUntil('2027-02-09 07:00');
    phone.press('stop');
    expect(await history(phone)).toEqual(['2027-02-09 07:00 A override rang']);
  });

  test('a stopped ring keeps its row when a clock set back opens its morning and "I’m up" ends it', async () => {
    const phone = await onMonday();
    await wake(phone, TUESDAY);
    await openAt(phone, '2027-02-09 05:00');
    await phone.engine.finishEarly(TUESDAY);
    expect(phone.state.snapshot.upEarly).toBe(TUESDAY);
    await openAt(phone, '2027-02-09 06:20');
    expect(await history(phone)).toEqual(rang(TUESDAY));
  });

  test('"I’m up" keeps its row when the clock goes back a day and returns', async () => {
    const phone = await setUpPhone('2027-02-09 05:00', { make });
    await phone.engine.finishEarly(TUESDAY);
    await phone.waitUntil('2027-02-09 12:00');
    await openAt(phone, '2027-02-08 12:00');
    await phone.submit(decide('skip', TUESDAY));
    await openAt(phone, '2027-02-09 12:05');
    expect(await history(phone)).toEqual(['2027-02-09 06:15 B auto upEarly']);
  });

  test('days off under a clock that was 30 years ahead are listed once it is put right', async () => {
    const phone = await onMonday({ contexts: [A, { ...B, weekdayWake: { 2: 'off', 3: 'off' } }] });
    await openAt(phone, '2057-01-01 12:00');
    await openAt(phone, '2027-02-10 21:00');
    expect(await history(phone)).toEqual(['2027-02-10 B auto noAlarm', '2027-02-09 B auto noAlarm']);
  });

  test.each(['2030-01-01 12:00', '2020-01-01 12:00', '2027-02-10 12:00'])(
    'set-up under the date %s leaves History true',
    async (wrong) => {
      const phone = await setUpPhone(wrong, { make });
      await openAt(phone, '2027-02-08 21:00');
      await wake(phone, TUESDAY, WEDNESDAY, '2027-02-11');
      expect(await history(phone)).toEqual(rang('2027-02-11', WEDNESDAY, TUESDAY));
    },
  );

  test('a date that goes back a day and returns leaves nothing from before set-up', async () => {
    const phone = await onMonday();
    await openAt(phone, '2027-02-07 21:01');
    await openAt(phone, '2027-02-08 21:02');
    expect([await history(phone), phone.state.snapshot.missed]).toEqual([[], null]);
  });

  test('a past morning keeps its row through an edit and then an old date', async () => {
    const phone = await onMonday();
    await phone.submit(decide('skip', TUESDAY));
    await phone.waitUntil('2027-02-09 21:00');
    await phone.submit({ type: 'saveContext', context: { ...B, defaultWake: 480 } });
    await openAt(phone, '2027-02-08 23:00');
    await openAt(phone, '2027-02-09 21:02');
    expect(await history(phone)).toEqual(['2027-02-09 06:15 B skip skipped']);
  });

  test('an edit during a ring that came early holds for the real one', async () => {
    const phone = await onMonday();
    await openAt(phone, '2027-02-09 06:14');
    await phone.waitUntil('2027-02-09 06:16');
    await phone.submit({ type: 'saveContext', context: { ...B, defaultWake: 300 } });
    await openAt(phone, '2027-02-08 21:05');
    phone.kill();
    phone.press('stop');
    expect(pending(phone)).toEqual(['2027-02-09T05:00Z']);
  });

  test('a date that comes twice follows the rules, not the override that rang', async () => {
    const phone = await onMonday({ zone: 'Pacific/Auckland' });
    await phone.submit(decide('override', TUESDAY, 'A', 240));
    await phone.waitUntil('2027-02-09 04:00');
    await phone.engine.stop();
    await phone.waitUntil('2027-02-09 19:00');
    phone.travelTo('Pacific/Honolulu');
    await phone.open();
    expect(home(phone)).toBe('2027-02-09 06:15 B armed');
    await wake(phone, TUESDAY);
    expect(await history(phone)).toEqual([...rang(TUESDAY), '2027-02-09 04:00 A override rang']);
  });
});

test('after a fortnight under a clock that is years out, Android arms the right morning unopened', async () => {
  const phone = await setUpPhone('2027-02-08 21:00', { make: 'android' });
  phone.setClock('2020-01-01 12:00');
  for (let day = 2; day < 16; day++) {
    await phone.open();
    await wake(phone, `2020-01-${String(day).padStart(2, '0')}`);
  }
  phone.kill();
  phone.setClock('2027-02-22 21:00');
  expect(pending(phone)).toEqual(['2027-02-23T06:15Z']);
});

test('a second ring that is cut off does not overwrite the one that was stopped', async () => {
  const phone = await setUpPhone('2027-02-08 21:00');
  await wake(phone, TUESDAY);
  await phone.open();
  phone.kill();
  phone.setClock('2027-02-26 06:15');
  await phone.waitUntil('2027-02-26 06:16');
  phone.press('stop');
  phone.setClock('2027-02-09 06:14');
  await phone.waitUntil('2027-02-09 06:16');
  expect(phone.system.sounding).not.toBeNull();
  phone.switchOffUntil('2027-02-09 21:00');
  expect(await history(phone)).toEqual(rang(TUESDAY));
});
