import type { Make } from '../../../../plugins/system-alarm/testing';
import { add, NOT_WANTED, type Outcome, RANG, type Result, type Tally, WITHOUT_ALARM } from './result';

export const MAKES = ['android', 'iphone'] as const satisfies Make[];

export function sum<Key extends string>(tallies: Tally<Key>[]): Tally<Key> {
  const total: Tally<Key> = {};
  for (const tally of tallies) for (const key in tally) add(total, key, tally[key]);
  return total;
}

function column(tally: Tally<Outcome>) {
  const rows = (outcomes: readonly Outcome[]) =>
    Object.fromEntries(outcomes.map((each) => [each, tally[each] ?? 0]));
  const total = (outcomes: readonly Outcome[]) =>
    outcomes.reduce((count, each) => count + (tally[each] ?? 0), 0);
  const [wanted, without] = [total(RANG) + total(WITHOUT_ALARM), total(WITHOUT_ALARM)];
  return {
    'WANTED ALARMS': wanted,
    ...rows(RANG),
    'WITHOUT THEIR ALARM': without,
    'as % of those wanted': Number(((100 * without) / wanted).toFixed(2)),
    ...rows(WITHOUT_ALARM),
    'OTHER MORNINGS': total(NOT_WANTED),
    ...rows(NOT_WANTED),
  };
}

/** Prints columns of counts side by side. */
export function printColumns(columns: [title: string, counts: Tally][]) {
  const rows = new Set(columns.flatMap(([, counts]) => Object.keys(counts)));
  const cells = (row: string) =>
    Object.fromEntries(columns.map(([title, counts]) => [title, counts[row] ?? 0]));
  console.table(Object.fromEntries([...rows].map((row) => [row, cells(row)])));
}

export function printFigures(title: string, results: (Result & { make: Make })[]) {
  if (results.length === 0) return;
  console.log(title);
  const on = (make: Make) => results.filter((result) => result.make === make);
  printColumns(
    MAKES.flatMap((make): [string, Tally][] => [
      [make, column(sum(on(make).flatMap(({ present, absent }) => [present, absent])))],
      [`${make}, no absences`, column(sum(on(make).map(({ present }) => present)))],
    ]),
  );
  printColumns(MAKES.map((make) => [make, sum(on(make).map(({ events }) => events))]));
}
