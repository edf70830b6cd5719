import { planMornings } from '../../planning/planMorning';
import { setUpPhone } from '../setUpPhone';
import { after } from './dates';
import { BAVARIAN } from './bavarian';
import { EVERYONE } from './everyone';
import { FLYER } from './flyer';
import { NON_SUBSCRIBER } from './nonSubscriber';
import { PEOPLE } from './people';
import { SHIFT_WORKER } from './shiftWorker';
import { simulate } from './simulate';
import { Wishes } from './wishes';

jest.setTimeout(120_000);

const named = (name) => PEOPLE.find((person) => person.name === name);

describe.each(PEOPLE)('$name', (person) => {
  test('is planned as wished for two years', async () => {
    const phone = await setUpPhone(`${person.from} 12:00`, person);
    await phone.submit({ type: 'changeSettings', change: { notificationsOn: true, ...person.settings } });
    const first = after(person.from, 1);
    const plans = planMornings(first, 731, phone.state.snapshot.inputs);
    const wishes = new Wishes(person, first, after(first, 731));
    expect(plans.map(({ contextId, wakeMinutes }) => ({ contextId, minutes: wakeMinutes }))).toEqual(
      plans
        .map((_, days) => wishes.on(after(first, days)))
        .map(({ contextId, minutes }) => ({ contextId, minutes })),
    );
  });
});

describe.each(EVERYONE)('$name', (person) => {
  test.each(['android', 'iphone'])('lives two months on %s without a fault', async (make) => {
    const { faults, present, events } = await simulate(person, { make, seed: 1, days: 61 });
    expect(faults).toEqual([]);
    expect(present['rang on time']).toBeGreaterThan(25);
    expect(events['deaths of the app']).toBeGreaterThan(0);
  });
});

const leftAlone = { seed: 1, days: 400, longAbsence: { fromDay: 0, days: 400 } };

test('Android, left alone past the end of its list, warns on every eve', async () => {
  const { faults, absent } = await simulate(named('2-2-3'), { ...leftAlone, make: 'android' });
  expect(faults).toEqual([]);
  expect(absent['not armed, and warned of on its eve']).toBeGreaterThan(30);
});

test('an iPhone that is left alone runs out of warnings, and that is counted', async () => {
  const { faults, absent } = await simulate(named('2-2-3'), { ...leftAlone, make: 'iphone' });
  expect(faults).toEqual([]);
  expect(absent['past the last warning that an iPhone holds']).toBeGreaterThan(0);
});

test.each(['android', 'iphone'])(
  'in limited mode on %s, each alarm that is lost for want of opening the app is counted',
  async (make) => {
    const { faults, absent } = await simulate(NON_SUBSCRIBER, { ...leftAlone, make, days: 14 });
    const { 'wanted no alarm': off, 'rang on time': rang, ...lost } = absent;
    expect([faults, rang, Object.values(lost).reduce((a, b) => a + b)]).toEqual([[], 1, 13 - off]);
  },
);

describe('the simulation notices', () => {
  async function faultsOf(make, habits, options) {
    const person = { ...named('week on, week off'), habits: () => habits };
    const { faults } = await simulate(person, { make, seed: 1, days: 30, ...options });
    return faults.join();
  }
  const withAlarm = (change) => ({
    phone: { tamper: (device) => ({ ...device, alarm: { ...device.alarm, ...change(device.alarm) } }) },
  });

  test('two alarms', async () => {
    const setUp = ({ system }) => void (system.kit.remove = () => {});
    expect(await faultsOf('iphone', { setUp })).toContain('two system alarms');
  });

  test('a silence with no warning', async () => {
    const daily = ({ system }) => system.loseAlarms();
    expect(await faultsOf('iphone', { daily })).toContain('unwarned silence');
  });

  test('warnings that an iPhone has dropped', async () => {
    const setUp = async ({ system, phone }) => {
      system.eveningsAsked = 100;
      await phone.open();
    };
    expect(await faultsOf('iphone', { setUp }, leftAlone)).toContain('unwarned silence');
  });

  test('an alarm at the wrong time', async () => {
    const aMinuteLate = withAlarm((alarm) => ({
      schedule: (list) =>
        alarm.schedule({
          ...list,
          mornings: list.mornings.map((each) => ({ ...each, minutes: each.minutes && each.minutes + 1 })),
        }),
    }));
    expect(await faultsOf('android', aMinuteLate)).toContain('wrong alarm');
  });

  test.each(['snoozes = 0', "context_name = 'A'", 'wake_minutes = 375', "outcome = 'rang'"])(
    'a History in which %s',
    async (change) => {
      const daily = ({ phone }) => void phone.disk.raw.exec(`UPDATE history SET ${change}`);
      expect(await faultsOf('android', { daily })).toContain('false History');
    },
  );

  test.each([
    [null, 'limited mode armed through'],
    ['2027-01-01', 'opening the app did not arm tomorrow'],
  ])('a limited mode that arms through %s', async (armThrough, fault) => {
    const { phone } = withAlarm((alarm) => ({ schedule: (list) => alarm.schedule({ ...list, armThrough }) }));
    const habits = { ...NON_SUBSCRIBER.habits(), phone: { ...phone, hasStore: true } };
    expect(await faultsOf('android', habits, { days: 10 })).toContain(fault);
  });

  /** A month of someone's own habits, with one more after each noon's. */
  async function faultsWith(person, meddle) {
    const own = person.habits();
    const daily = async (life) => (await own.daily?.(life), meddle(life));
    const meddled = { ...person, habits: () => ({ ...own, daily }) };
    return (await simulate(meddled, { make: 'android', seed: 1, days: 30 })).faults.join();
  }

  test.each([
    ['an Easter that is lost', { ...BAVARIAN, from: '2027-03-01' }, 'DELETE FROM day_kinds', 'wrong alarm'],
    ['a shift that is lost', SHIFT_WORKER, 'DELETE FROM calendar_marks', 'wrong alarm'],
    [
      'a History with the wrong kind',
      SHIFT_WORKER,
      "UPDATE history SET day_kind_name = 'Off'",
      'false History',
    ],
  ])('%s', async (_, person, sql, fault) => {
    const meddle = async ({ phone }) => {
      phone.disk.raw.exec(sql);
      await phone.open();
      phone.kill();
    };
    expect(await faultsWith(person, meddle)).toContain(fault);
  });

  test('an early event with no warning', async () => {
    const meddle = ({ phone }) => phone.calendars.earlyNotices.byId.clear();
    expect(await faultsWith(FLYER, meddle)).toContain('no warning of the event');
  });

  test('a lost snooze', async () => {
    const stopsSnoozes = withAlarm((alarm) => ({
      async state() {
        if ((await alarm.state()).alarm?.status === 'snoozed') await alarm.stop();
        return alarm.state();
      },
    }));
    expect(await faultsOf('android', stopsSnoozes, { days: 60 })).toContain('lost snooze');
  });
});
