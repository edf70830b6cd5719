import { PEOPLE } from './people';
import { simulateYear } from './year';

jest.setTimeout(120_000);

const [weekOnWeekOff, , nightOwl] = PEOPLE;
const withSchedule = (schedule) => (device) => ({
  ...device,
  alarm: { ...device.alarm, schedule: (entries, through) => schedule(device.alarm, entries, through) },
});

describe.each(PEOPLE)('$name', (person) => {
  test.each([
    ['an iPhone', 1],
    ['Android', 2],
  ])('lives a year on %s without a wrong morning', async (_make, seed) => {
    const { faults, tally } = await simulateYear(person, seed);
    expect(faults).toEqual([]);
    expect(tally.mornings).toBe(365);
    expect(tally.rang).toBeGreaterThan(200);
    expect(tally['process deaths']).toBeGreaterThan(10);
  });
});

test('it notices an app that plans from tomorrow even after midnight', async () => {
  const fromTomorrow = withSchedule(async (alarm, entries, through) => {
    const today = (await alarm.state()).now.date;
    return alarm.schedule(
      entries.filter(({ date }) => date > today),
      through,
    );
  });
  const { faults } = await simulateYear(nightOwl, 2, fromTomorrow);
  expect(faults.join()).toContain('silent missing alarm');
});

test('it notices an app that cancels before every schedule', async () => {
  const cancelFirst = withSchedule((alarm, entries, through) =>
    alarm.cancel().then(() => alarm.schedule(entries, through)),
  );
  const { faults } = await simulateYear(weekOnWeekOff, 2, cancelFirst);
  expect(faults.join()).toContain('lost snooze');
});
