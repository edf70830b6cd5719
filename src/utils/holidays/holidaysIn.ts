// One region's holidays, decoded from the table.
import { FIRST_DAY, keyOf, loadTable, type Table, unpacked } from './table';

export interface Holiday {
  /** The same in every year, and in every later table. */
  key: string;
  englishName: string;
  localName: string;
  localLanguage: string;
  /** Day numbers in order, with the substitute days. */
  days: number[];
}

/** Null for a region that the table does not have. */
export function decodeRegion({ regions, holidays, names, days }: Table, region: string): Holiday[] | null {
  if (!Object.hasOwn(regions, region)) return null;
  const [localLanguage = '', positions = ''] = regions[region]?.split('|') ?? [];
  const entries = holidays.split(',');
  return unpacked(positions).map((position) => {
    const [english = 0, local = 0, series = 0] = unpacked(entries[position] ?? '');
    const [englishName = '', localName = ''] = [names[english], names[local]];
    let day = FIRST_DAY;
    const own = unpacked(days[series] ?? '').map((gap) => (day += gap));
    return { key: keyOf(englishName), englishName, localName, localLanguage, days: own };
  });
}

let last: { region: string; holidays: Holiday[] | null } | undefined;

export function holidaysIn(region: string) {
  if (last?.region !== region) last = { region, holidays: decodeRegion(loadTable(), region) };
  return last.holidays;
}
