// npm run simulate -- [lives for each person and kind of phone] [first seed] [only this person]
import { EVERYONE, WITH_KINDS } from './everyone';
import { MAKES, printFigures } from './figures';
import { NON_SUBSCRIBER } from './nonSubscriber';
import type { Person } from './person';
import { simulate } from './simulate';
import { inWorkers } from './workers';

const YEARS = 2;
/** One life in five has an absence that outlasts the list. */
const LONG_ABSENCE_EVERY = 5;

function groupOf(person: Person) {
  if (person === NON_SUBSCRIBER) return 'Never subscribing';
  return WITH_KINDS.includes(person) ? 'With kinds of day and early events' : 'With background arming';
}

async function main(livesEach: number, firstSeed: number, onlyName?: string) {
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
  const chosen = lives.filter(({ person }) => !onlyName || person.name === onlyName);
  const results = await inWorkers(chosen, async ({ person, ...options }) => {
    const result = await simulate(person, options);
    for (const fault of result.faults)
      console.error(`${person.name}, ${options.make}, seed ${options.seed}: ${fault}`);
    return { ...result, make: options.make, group: groupOf(person) };
  });
  for (const title of new Set(EVERYONE.map(groupOf))) {
    printFigures(
      title,
      results.filter(({ group }) => group === title),
    );
  }
  const faults = results.flatMap((result) => result.faults).length;
  console.log(`${results.length * YEARS} years, ${faults} faults`);
  process.exitCode = faults === 0 && results.length > 0 ? 0 : 1;
}

const [livesEach = 10, firstSeed = 1, onlyName] = process.argv.slice(2);
void main(Number(livesEach), Number(firstSeed), onlyName);
