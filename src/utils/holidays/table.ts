// The format of `data.json`, which `generate.ts` writes. Text costs far fewer bytes of bytecode than objects do.
import { dayIn } from '../planning/days';

export const [FIRST_YEAR, LAST_YEAR] = [2027, 2040];
export const [FIRST_DAY, LAST_DAY] = [dayIn(FIRST_YEAR, 1, 1), dayIn(LAST_YEAR, 12, 31)];

/** Every country has a name in each of these. */
export const LANGUAGES = ['en', 'de', 'fr', 'es', 'nl', 'sv'] as const;
export type Language = (typeof LANGUAGES)[number];

export interface Table {
  source: string;
  licence: string;
  /** By code, such as `DE-BY`: `its language|its holidays|its local name|its name in each of LANGUAGES`. */
  regions: Record<string, string>;
  /** For each holiday, the positions of its English name, its local name and its days. */
  holidays: string;
  names: string[];
  /** The gaps between a holiday's days, from `FIRST_DAY` on. */
  days: string[];
}

const RADIX = 36;

/** Whole numbers from 0, as text. */
export const packed = (numbers: number[]) => numbers.map((each) => each.toString(RADIX)).join(' ');
export const unpacked = (text: string) => text.split(' ').map((each) => parseInt(each, RADIX));

/** A holiday's name in the user's settings. It must never change: a tick would be lost. */
export const keyOf = (englishName: string) =>
  englishName
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu)
    ?.join('-') ?? englishName;

let table: Table | undefined;

/** Someone with no public holidays never pays for the table. */

export const loadTable = () => (table ??= require('./data.json') as Table);
