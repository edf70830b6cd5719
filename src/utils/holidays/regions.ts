// The table's countries and regions by name, and the search among them.
import { folded } from '../planning/keywords';
import { type Language, LANGUAGES, loadTable } from './table';

export interface Region {
  /** Such as `DE`, `DE-BY` or `DE-BY-A`. */
  code: string;
  name: string;
  /** Its local or English name, where that is another. A country needs none. */
  otherName: string | null;
  /** The names of what it lies in, the country last. */
  within: string[];
  /** A country that has regions with holidays of their own. */
  hasParts: boolean;
}

export const countryOf = (code: string) => code.slice(0, 2);

/** The name to show, and then the local and English ones that differ from it. */
function namesOf(code: string, language: Language): string[] {
  const [localLanguage, , local, ...translated] = loadTable().regions[code]?.split('|') ?? [];
  const [english = '', own] = [translated[0], translated[LANGUAGES.indexOf(language)]];
  const shown = own ?? (language === localLanguage ? local : english);
  return [...new Set([shown || english, local || english, english])];
}

export const regionName = (code: string, language: Language) => namesOf(code, language)[0] ?? '';

function parentsOf(code: string): string[] {
  const cut = code.lastIndexOf('-');
  return cut === -1 ? [] : [code.slice(0, cut), ...parentsOf(code.slice(0, cut))];
}

const compared = (one: string, other: string) => Number(one > other) - Number(one < other);

/**
 * Gives a search that ignores case and accents, and wants each word in some name of a region or of what it lies in.
 * Names that begin with the text come first, and then the phone's own country.
 */
export function createRegionSearch(language: Language, homeCountry: string | null) {
  const codes = Object.keys(loadTable().regions);
  const names = new Map(codes.map((code) => [code, namesOf(code, language)]));
  const foldedNames = new Map([...names].map(([code, own]) => [code, own.map(folded)]));
  const parted = new Set(codes.filter((code) => code.includes('-')).map(countryOf));
  const entries = codes.map((code) => {
    const [name = '', otherName = null] = names.get(code) ?? [];
    const parents = parentsOf(code);
    const within = parents.flatMap((parent) => names.get(parent)?.[0] ?? []);
    const path = [code, ...parents].map((each) => foldedNames.get(each) ?? []);
    return {
      region: {
        code,
        name,
        otherName: within.length > 0 ? otherName : null,
        within,
        hasParts: parted.has(code),
      } satisfies Region,
      own: path[0] ?? [],
      text: path.flat().join(' '),
      order: [Number(countryOf(code) !== homeCountry), ...path.map(([shown]) => shown).reverse()].join('\n'),
    };
  });
  entries.sort((one, other) => compared(one.order, other.order));

  return (query: string): Region[] => {
    const wanted = folded(query);
    const words = wanted.split(/[\s,]+/);
    const found = entries.filter(({ text }) => words.every((word) => text.includes(word)));
    const begins = ({ own }: (typeof entries)[0]) => own.some((name) => name.startsWith(wanted));
    return [...found.filter(begins), ...found.filter((each) => !begins(each))].map(({ region }) => region);
  };
}
