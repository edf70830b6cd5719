// Writes `data.json` from date-holidays: `npm run holidays`. It never runs in the app.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type Holidays from 'date-holidays';

import { dayNumber } from '../planning/days';
import { HOUR } from '../planning/units';
import { decodeRegion } from './holidaysIn';
import { ENGLISH_REGION_NAMES, KEPT_HOLIDAY_NAMES } from './nameFixes';
import {
  FIRST_DAY,
  FIRST_YEAR,
  keyOf,
  LANGUAGES,
  LAST_DAY,
  LAST_YEAR,
  loadTable,
  packed,
  type Table,
} from './table';

type Entry = ReturnType<Holidays['getHolidays']>[number];

const YEARS = Array.from({ length: LAST_YEAR - FIRST_YEAR + 1 }, (_, index) => FIRST_YEAR + index);
const SUBSTITUTE_SUFFIX = /\s*\([^()]*\)$/;

// Bolivia's substitute days say so only in their names.
const nameOf = ({ name, substitute }: Entry) =>
  substitute || name.includes('(substitut') ? name.replace(SUBSTITUTE_SUFFIX, '') : name;
const startsLate = ({ date }: Entry) => Number(date.slice(11, 13)) >= 12;

/** The first date and each further whole one. A day on which the clocks go forward is an hour short. */
function daysOf({ date, start, end }: Entry) {
  const length = Math.max(1, Math.floor((end.getTime() - start.getTime() + HOUR) / (24 * HOUR)));
  return Array.from({ length }, (_, index) => dayNumber(date.slice(0, 10)) + index);
}

/** Days with one English name are one holiday, so that a substitute day goes with the day that it stands for. */
function holidaysOf(source: Holidays, localSource: Holidays) {
  const entries = YEARS.flatMap((year) =>
    source.getHolidays(year, 'en').map((entry) => ({ ...entry, year })),
  );
  // A free afternoon, such as Christmas Eve in Germany, is listed from midnight when it falls on a Sunday.
  const afternoons = new Set(entries.filter(startsLate).map(({ rule }) => rule));
  const local = new Map<number, Entry[]>();
  const holidays = new Map<string, { englishName: string; localName: string; days: Set<number> }>();
  for (const entry of entries) {
    if (!['public', 'bank'].includes(entry.type) || afternoons.has(entry.rule)) continue;
    const englishName = KEPT_HOLIDAY_NAMES[nameOf(entry)] ?? nameOf(entry);
    const key = keyOf(englishName);
    if (!holidays.has(key)) {
      if (!local.has(entry.year)) local.set(entry.year, localSource.getHolidays(entry.year));
      const twin = local
        .get(entry.year)
        ?.find(({ rule, date }) => rule === entry.rule && date === entry.date);
      holidays.set(key, { englishName, localName: twin ? nameOf(twin) : englishName, days: new Set() });
    }
    for (const day of daysOf(entry))
      if (day >= FIRST_DAY && day <= LAST_DAY) holidays.get(key)?.days.add(day);
  }
  return [...holidays.values()];
}

/** Every country and the regions within it, as its code, its local name and its other names. */
function* regionsOf(source: Holidays): Generator<[string[], string, string[]]> {
  const namers = LANGUAGES.map((language) => new Intl.DisplayNames(language, { type: 'region' }));
  for (const [country, countryName] of Object.entries(source.getCountries())) {
    yield [[country], countryName, namers.map((namer) => namer.of(country) ?? countryName)];
    for (const [state, stateName] of Object.entries(source.getStates(country) ?? {})) {
      const english = ENGLISH_REGION_NAMES[`${country}-${state}`] ?? source.getStates(country, 'en')[state];
      yield [[country, state], stateName, [english ?? stateName]];
      for (const [part, partName] of Object.entries(source.getRegions(country, state) ?? {})) {
        const english =
          ENGLISH_REGION_NAMES[`${country}-${state}-${part}`] ??
          source.getRegions(country, state, 'en')[part];
        yield [[country, state, part], partName, [english ?? partName]];
      }
    }
  }
}

/** Gives each text a position, and the same text the same one. */
function createPool() {
  const positions = new Map<string, number>();
  return {
    add: (text: string) => positions.get(text) ?? positions.set(text, positions.size).size - 1,
    all: () => [...positions.keys()],
  };
}

function tableOf(Source: typeof Holidays): Table {
  const [holidays, names, days] = [createPool(), createPool(), createPool()];
  const regions: Table['regions'] = {};
  for (const [[country = '', ...within], localName, otherNames] of regionsOf(new Source())) {
    // An instance that has once been asked for English keeps to it.
    const open = () => new Source({ country, state: within[0], region: within[1] });
    const localSource = open();
    const positions = holidaysOf(open(), localSource).map((holiday) => {
      const sorted = [...holiday.days].sort((a, b) => a - b);
      const gaps = packed(sorted.map((day, index) => day - (sorted[index - 1] ?? FIRST_DAY)));
      return holidays.add(
        packed([names.add(holiday.englishName), names.add(holiday.localName), days.add(gaps)]),
      );
    });
    if (positions.length === 0) continue;
    const language = localSource.getLanguages()[0]?.slice(0, 2);
    // A name that is left out is the English one.
    const [english, ...others] = otherNames;
    const unlessEnglish = (name: string) => (name === english ? '' : name);
    const fields = [
      language,
      packed(positions),
      unlessEnglish(localName),
      english,
      ...others.map(unlessEnglish),
    ];
    regions[[country, ...within].join('-')] = fields.join('|');
  }
  const { version } = JSON.parse(readFileSync('node_modules/date-holidays/package.json', 'utf8')) as {
    version: string;
  };
  return {
    source: `date-holidays ${version}, https://github.com/commenthol/date-holidays, cut to whole days off from ${FIRST_YEAR} to ${LAST_YEAR}`,
    licence: 'CC BY-SA 4.0, https://creativecommons.org/licenses/by-sa/4.0/',
    regions,
    holidays: holidays.all().join(),
    names: names.all(),
    days: days.all(),
  };
}

/** What somebody may have ticked, and the fresh table no longer has. */
function lostTicks(old: Table, fresh: Table) {
  return Object.keys(old.regions).flatMap((region) => {
    const kept = new Set(decodeRegion(fresh, region)?.map(({ key }) => key));
    const lost = decodeRegion(old, region)?.filter(({ key }) => !kept.has(key)) ?? [];
    return lost.map(({ englishName }) => `${region}: ${englishName}`);
  });
}

async function main() {
  const table = tableOf((await import('date-holidays')).default);
  const lost = lostTicks(loadTable(), table);
  if (lost.length > 0 && !process.argv.includes('--drop')) {
    const advice = 'Put those that were renamed in nameFixes.ts. If the rest are abolished, pass --drop.';
    throw new Error(`These holidays would lose their ticks:\n${lost.join('\n')}\n${advice}`);
  }
  writeFileSync(path.join(__dirname, 'data.json'), `${JSON.stringify(table, null, 1)}\n`);
}

void main();
