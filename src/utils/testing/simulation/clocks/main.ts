// npm run simulate:clocks -- [stories] [seed]
import * as fc from 'fast-check';

import { MAKES, printColumns, sum } from '../figures';
import { inWorkers } from '../workers';
import { play } from './play';
import { stories } from './stories';

async function main(numRuns = 10_000, seed = 1) {
  const results = await inWorkers(fc.sample(stories, { seed, numRuns }), async (story) => {
    const { faults, excuses, mornings } = await play(story);
    if (faults.length > 0) console.error(faults[0], JSON.stringify(story));
    const excused = Object.fromEntries(excuses.map((excuse) => [excuse, 1]));
    return {
      make: story.make,
      counts: { stories: 1, mornings, 'with a fault': Math.sign(faults.length), ...excused },
    };
  });
  const counts = (make: string) =>
    sum(results.filter((each) => each.make === make).map((each) => each.counts));
  printColumns(MAKES.map((make) => [make, counts(make)]));
  process.exitCode = results.some((each) => each.counts['with a fault'] > 0) ? 1 : 0;
}

void main(...process.argv.slice(2).map(Number));
