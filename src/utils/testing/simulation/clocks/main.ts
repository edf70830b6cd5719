// npm run simulate:clocks -- [stories] [seed]
import * as fc from 'fast-check';

import { MAKES, printColumns, sum } from '../figures';
import { inWorkers } from '../workers';
import { play } from './play';
import { stories } from './stories';

async function main(numRuns = 2000, seed = 1) {
  const results = await inWorkers(fc.sample(stories, { seed, numRuns }), async (story) => {
    const { faults, morningsOwed } = await play(story);
    if (faults.length > 0) console.error(faults[0], JSON.stringify(story));
    const counts = {
      stories: 1,
      'mornings promised': morningsOwed,
      'with a fault': Math.sign(faults.length),
    };
    return { column: `${story.make}, ${story.promise}`, counts };
  });
  const columns = ['once', 'worse'].flatMap((promise) => MAKES.map((make) => `${make}, ${promise}`));
  const countsIn = (column: string) =>
    sum(results.filter((each) => each.column === column).map((each) => each.counts));
  printColumns(columns.map((column) => [column, countsIn(column)]));
  process.exitCode = results.some((each) => each.counts['with a fault'] > 0) ? 1 : 0;
}

void main(...process.argv.slice(2).map(Number));
