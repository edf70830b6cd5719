// npm run simulate -- [years for each person]
import { PEOPLE } from './people';
import { simulateYear, type Tally } from './year';

async function main(yearsEach: number) {
  const total: Tally = { years: 0, faults: 0 };
  for (const person of PEOPLE) {
    for (let seed = 1; seed <= yearsEach; seed++) {
      const { faults, tally } = await simulateYear(person, seed);
      faults.forEach((fault) => console.error(`${person.name}, seed ${seed}: ${fault}`));
      for (const [what, count] of Object.entries({ ...tally, years: 1, faults: faults.length })) {
        total[what] = (total[what] ?? 0) + count;
      }
    }
  }
  console.table(total);
  process.exitCode = total.faults === 0 && total.years !== 0 ? 0 : 1;
}

void main(Number(process.argv[2] ?? 26));
