import * as fc from 'fast-check';

import { play } from '../testing/simulation/clocks/play';
import { stories } from '../testing/simulation/clocks/stories';

jest.setTimeout(120_000);

test('both promises hold in random stories of a wrong clock', async () => {
  const holds = fc.asyncProperty(stories, async (story) => expect((await play(story)).faults).toEqual([]));
  await fc.assert(holds, { seed: 1, numRuns: 30 });
});

const moveClock = (minutes) => ({ type: 'moveClock', minutes });
const untilWakeTime = { type: 'waitForWakeTime', minutes: 0 };
const [open, close, stop, snooze] = ['open', 'close', 'stop', 'snooze'].map((type) => ({ type }));

/** On Monday evening the clock is set 12 hours ahead, and put right. */
const AHEAD_AND_BACK = {
  promise: 'once',
  make: 'android',
  mode: 'unlocked',
  setUp: '2027-02-08 21:00',
  before: [],
  mistake: moveClock(720),
  during: [],
  putRight: moveClock(0),
  after: [],
};

test('an iPhone whose zone is put right at the wake time rings a minute late, and not the next day', async () => {
  const { faults } = await play({
    ...AHEAD_AND_BACK,
    make: 'iphone',
    mode: 'limited',
    before: [{ ...untilWakeTime, minutes: -2 }],
    mistake: { type: 'chooseZone', zone: 'America/Los_Angeles' },
    after: [open],
  });
  expect(faults).toEqual([]);
});

describe('the oracle notices', () => {
  /** Meddles with the phone each time, just before its clock is set. */
  const atEachSetting = (meddle) => (phone) => {
    const setClock = phone.setClock.bind(phone);
    phone.setClock = (time) => {
      meddle(phone);
      setClock(time);
    };
  };
  const changeLedger = (fields) =>
    atEachSetting(({ system }) => {
      system.ledgerFile = JSON.stringify({ ...JSON.parse(system.ledgerFile), ...fields });
    });
  const spendWednesday = changeLedger({
    finished: [{ date: '2027-02-10', turn: 0, how: 'rang', at: 0, offsetMinutes: 0 }],
  });
  const runSql = (sql) => atEachSetting(({ disk }) => disk.raw.exec(sql));
  const loseUptime = ({ system }) => {
    const clock = system.clock.bind(system);
    system.clock = () => ({ ...clock(), uptime: undefined });
  };
  const dropSnoozes = ({ system }) => {
    const press = system.press.bind(system);
    system.press = () => press('stop');
  };
  const skipFriday = { type: 'edit', what: 'skip', day: 4 };
  const skipInTwoWeeks = { ...skipFriday, day: 14 };

  test.each([
    ['a morning that a wrong clock has spent', {}, spendWednesday, 'no alarm: 2027-02-10'],
    [
      'a morning that is spent after something worse',
      { promise: 'worse', after: [open] },
      spendWednesday,
      'no alarm: 2027-02-10',
    ],
    ['a morning that is spent in limited mode', { mode: 'limited' }, spendWednesday, 'no alarm: 2027-02-10'],
    ['a morning that is spent on an iPhone', { make: 'iphone' }, spendWednesday, 'no alarm: 2027-02-10'],
    [
      'a stopped morning that rings again',
      { before: [untilWakeTime, stop], mistake: moveClock(-10) },
      changeLedger({ finished: [], setBackFrom: null }),
      'rang again: 2027-02-09',
    ],
    [
      'an alarm on a skipped morning',
      { before: [skipFriday, close], after: [open] },
      runSql('DELETE FROM decisions'),
      'wrong alarm: 2027-02-12',
    ],
    [
      'a lost decision about a later morning',
      { before: [skipInTwoWeeks, close] },
      runSql('DELETE FROM decisions'),
      'lost plan: 2027-02-22',
    ],
    ['a snooze that never rings', { after: [untilWakeTime, snooze] }, dropSnoozes, 'lost snooze: 2027-02-09'],
    [
      'an iPhone that does not warn of a jump',
      { make: 'iphone', during: [open, close] },
      loseUptime,
      'no warning: 2027-02-08',
    ],
    [
      'a stopped ring that History has lost',
      { before: [untilWakeTime, stop, open, close] },
      runSql('DELETE FROM history'),
      'History has lost a ring: 2027-02-09',
    ],
  ])('%s', async (_what, changes, sabotage, fault) => {
    const story = { ...AHEAD_AND_BACK, ...changes };
    expect((await play(story)).faults).toEqual([]);
    expect((await play(story, sabotage)).faults).toContain(fault);
  });
});
