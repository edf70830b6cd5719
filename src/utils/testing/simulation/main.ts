// npm run simulate -- [lives for each person and kind of phone] [first seed]
import { EVERYONE } from './everyone';
import { MAKES, printFigures } from './figures';
import { simulate } from './simulate';
import { inWorkers } from './workers';

const YEARS = 2;
/** One life in five has an absence that outlasts the list. */
const LONG_ABSENCE_EVERY = 5;

async function main(livesEach = 10, firstSeed = 1) {
  const lives = Array.from({ length: livesEach }, (_, round) => round).flatMap((round) =>
    EVERYONE.flatMap((person, index) =>
      MAKES.map((make) => {
        const seed = firstSeed + round * 100 + index;
        const isLong = round % LONG_ABSENCE_EVERY === LONG_ABSENCE_EVERY - 1;
        const longAbsence = isLong ? { fromDay: 100, days: 400 - (seed % 30) } : undefined;
        return { person, make, seed, days: YEARS * 365, longAbsence };
      }),
    ),
  );
  const results = await inWorkers(lives, async ({ person, ...options }) => {
    const result = await simulate(person, options);
    for (const fault of result.faults)
      console.error(`${person.name}, ${options.make}, seed ${options.seed}: ${fault}`);
    return { ...result, make: options.make };
  });
  printFigures(results);
  const faults = results.flatMap((result) => result.faults).length;
  console.log(`${results.length * YEARS} years, ${faults} faults`);
  process.exitCode = faults === 0 && results.length > 0 ? 0 : 1;
}

void main(...process.argv.slice(2).map(Number));
