import * as fc from 'fast-check';

import { play } from '../testing/simulation/clocks/play';
import { stories } from '../testing/simulation/clocks/stories';

jest.setTimeout(120_000);

test('whatever the clock does, each morning rings once and History stays true', async () => {
  const holds = fc.asyncProperty(stories, async (story) => expect((await play(story)).faults).toEqual([]));
  await fc.assert(holds, { seed: 1, numRuns: 50 });
});

const untilWakeTime = (minutes = 0) => ({ type: 'waitForWakeTime', minutes });
const nearWakeTime = (days, minutes) => ({ type: 'setClockNearWakeTime', days, minutes });
const moveDays = (days) => ({ type: 'moveClock', minutes: days * 1440 });
const sleepDays = (days) => ({ type: 'sleep', minutes: days * 1440 });
const offForDays = (days, clock) => ({ type: 'restart', minutes: days * 1440, clock });
const newWakeTime = (contextId, minutes) => ({
  type: 'edit',
  what: 'wakeTime',
  day: 0,
  contextId,
  minutes,
});
const inZone = (zone) => ({ type: 'chooseZone', zone });
const [open, close, stop, snooze, ignore, putRight] = [
  'open',
  'close',
  'stop',
  'snooze',
  'ignore',
  'putRight',
].map((type) => ({ type }));

const hasNoFault = (make) => async (_name, setUp, steps) => {
  const { faults } = await play({ make, setUp: `2027-${setUp}`, steps });
  expect(faults).toEqual([]);
};

describe('on Android', () => {
  test.each([
    [
      'a real ring keeps its row through a second that is cut off',
      '02-08 21:00',
      [sleepDays(0.5), nearWakeTime(0, -2)],
    ],
    [
      'a real ring replaces one that went unanswered under a clock running ahead',
      '02-09 06:40',
      [nearWakeTime(1, 5), ignore, untilWakeTime(20)],
    ],
    [
      'a real ring replaces one that a wrong clock cut off',
      '02-09 06:40',
      [untilWakeTime(), snooze, open, moveDays(-20), moveDays(1), nearWakeTime(-3, 5)],
    ],
    [
      'a ring that is cut off is not listed as never armed',
      '02-12 21:00',
      [open, sleepDays(3), nearWakeTime(-3, 5), close, untilWakeTime(), putRight, moveDays(20)],
    ],
    [
      'a withdrawn conclusion leaves no date without its row',
      '02-11 05:30',
      [
        open,
        sleepDays(1),
        untilWakeTime(),
        nearWakeTime(1, 5),
        putRight,
        { type: 'wait', minutes: 20 },
        moveDays(30 * 365),
        offForDays(3, 'right'),
      ],
    ],
    [
      'missed mornings keep their times through an edit and a leap of years',
      '02-09 06:40',
      [offForDays(3, 'kept'), newWakeTime('A', 400), moveDays(7 * 365)],
    ],
    [
      'an old date in another zone does not list the morning before set-up',
      '02-09 06:40',
      [
        sleepDays(3),
        moveDays(-400),
        inZone('America/Los_Angeles'),
        { ...newWakeTime('A', 400), what: 'skip' },
      ],
    ],
    [
      'a ring just before set-up does not list the year before it',
      '02-11 05:30',
      [
        untilWakeTime(),
        stop,
        newWakeTime('A', 300),
        untilWakeTime(),
        moveDays(-400),
        nearWakeTime(-1, 5),
        sleepDays(1),
      ],
    ],
    [
      'a snooze outlasts three wrong clocks',
      '02-09 06:40',
      [untilWakeTime(), snooze, nearWakeTime(3, 5), nearWakeTime(-3, 50), moveDays(7 * 365)],
    ],
    [
      'mornings that are missed during a snooze are told of, and not listed as snoozed',
      '02-08 21:00',
      [open, untilWakeTime(), snooze, offForDays(3, 'old')],
    ],
    [
      'a ring that gives way to another under a wrong clock is not listed as never armed',
      '02-12 21:00',
      [open, sleepDays(3), untilWakeTime(), moveDays(20)],
    ],
    [
      'a flight east does not put the first morning before set-up',
      '02-11 05:30',
      [untilWakeTime(20), inZone('Australia/Sydney'), open, ignore],
    ],
    [
      'the day of set-up stays unlisted through a later wake time and a clock set back to it',
      '02-09 06:40',
      [untilWakeTime(70), newWakeTime('B', 480), nearWakeTime(-1, -2)],
    ],
    [
      'the true dates stay listed while a clock weeks ahead is lived by',
      '02-08 21:00',
      [open, moveDays(20), sleepDays(12), close],
    ],
    [
      'a ring from an old date that is stopped under the right one withdraws nothing',
      '02-08 21:00',
      [
        { type: 'restart', minutes: 30, clock: 'old' },
        untilWakeTime(-90),
        { type: 'wait', minutes: 180 },
        open,
        untilWakeTime(-90),
        putRight,
        stop,
        newWakeTime('B', 400),
        moveDays(-30 * 365),
      ],
    ],
    [
      'a ring that goes unanswered after a leap of the clock is listed as missed',
      '02-08 21:00',
      [open, sleepDays(1), untilWakeTime(), moveDays(3), ignore],
    ],
  ])('%s', hasNoFault('android'));
});

describe('on an iPhone', () => {
  test.each([
    [
      "a snooze is not counted for another date's morning",
      '02-08 21:00',
      [moveDays(7 * 365), untilWakeTime(20), snooze, open],
    ],
    [
      'a ring that gave no word is not listed as unarmed after a day back',
      '02-09 06:40',
      [sleepDays(1), ignore, open, moveDays(-1), close],
    ],
    [
      'a snooze that the clock has carried past the first morning leaves it its row',
      '02-11 05:30',
      [untilWakeTime(), snooze, moveDays(3), open, ignore],
    ],
    [
      'a morning from before set-up does not ring after a wrong zone and a wrong clock',
      '02-09 06:40',
      [open, inZone('America/Los_Angeles'), moveDays(20)],
    ],
    [
      'a morning with no alarm is not left as unknown',
      '02-11 05:30',
      [
        untilWakeTime(),
        nearWakeTime(3, 50),
        open,
        ignore,
        { type: 'moveClock', minutes: -10 },
        newWakeTime('B', 400),
        moveDays(-20),
        untilWakeTime(70),
      ],
    ],
    [
      'a wrong date that is lived by for days is still warned of once it is put right',
      '02-12 21:00',
      [moveDays(3), sleepDays(3), sleepDays(1)],
    ],
  ])('%s', hasNoFault('iphone'));
});

describe('the witness notices', () => {
  const aheadAndBack = {
    make: 'android',
    setUp: '2027-02-08 21:00',
    steps: [
      { type: 'edit', what: 'skip', day: 3 },
      { type: 'moveClock', minutes: 720 },
      { type: 'putRight' },
    ],
  };
  /** Changes the ledger's file or the database each time that the clock is set. */
  const faultsWith = async (meddle) => {
    const { faults } = await play(aheadAndBack, (phone) => {
      const setClock = phone.setClock.bind(phone);
      phone.setClock = (time) => {
        setClock(time);
        meddle(phone);
      };
    });
    return faults.join();
  };

  const loseUptime = ({ system }) => {
    const clock = system.clock.bind(system);
    system.clock = () => ({ ...clock(), uptime: undefined });
  };

  test('nothing when all is well', async () => expect(await faultsWith(() => {})).toBe(''));

  test('a morning that the clock has spent', async () => {
    const spend = ({ system }) => {
      const finished = [{ date: '2027-02-10', turn: 0, how: 'rang', at: 0, offsetMinutes: 0 }];
      system.ledgerFile = JSON.stringify({ ...JSON.parse(system.ledgerFile), finished });
    };
    expect(await faultsWith(spend)).toContain('no alarm: 2027-02-10');
  });

  test('a decision that is lost', async () => {
    expect(await faultsWith(({ disk }) => disk.raw.exec('DELETE FROM decisions'))).toContain(
      'wrong alarm: 2027-02-12',
    );
  });

  test('an iPhone that does not warn of a changed clock', async () => {
    const steps = [moveDays(-20), open, close];
    const story = { ...aheadAndBack, make: 'iphone', steps };
    expect((await play(story)).faults).toEqual([]);
    expect((await play(story, loseUptime)).faults.join()).toContain('no alarm');
  });

  test.each([
    ['ring cut short', [untilWakeTime(), moveDays(0.25)]],
    ['lost snooze', [untilWakeTime(), snooze, moveDays(0.25), { type: 'wait', minutes: 20 }]],
  ])('a %s by a clock that leaps on', async (fault, steps) => {
    const story = { ...aheadAndBack, steps };
    expect((await play(story)).faults).toEqual([]);
    expect((await play(story, loseUptime)).faults.join()).toContain(fault);
  });

  test('a conclusion that is not withdrawn', async () => {
    const pin = ({ disk }) =>
      disk.raw.exec(
        `CREATE TRIGGER IF NOT EXISTS pin BEFORE UPDATE ON history BEGIN SELECT RAISE(IGNORE); END`,
      );
    expect(await faultsWith(pin)).toContain('false History: 2027-02-09');
  });
});
