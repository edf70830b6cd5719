import * as fc from 'fast-check';

import { play } from '../testing/simulation/clocks/play';
import { stories } from '../testing/simulation/clocks/stories';

jest.setTimeout(120_000);

test('whatever the clock does, each morning rings once and History stays true', async () => {
  const holds = fc.asyncProperty(stories, async (story) => expect((await play(story)).faults).toEqual([]));
  await fc.assert(holds, { seed: 1, numRuns: 50 });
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

  test('a conclusion that is not withdrawn', async () => {
    const pin = ({ disk }) =>
      disk.raw.exec(
        `CREATE TRIGGER IF NOT EXISTS pin BEFORE UPDATE ON history BEGIN SELECT RAISE(IGNORE); END`,
      );
    expect(await faultsWith(pin)).toContain('false History: 2027-02-09');
  });
});
