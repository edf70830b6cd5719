import { nameKey } from './names';

/** Latin, Greek and Cyrillic accents, and Hebrew and Arabic vowel points. Other scripts' marks are letters. */
const ACCENTS = /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c7\u064b-\u065f\u0670]/g;
/** The letters whose stroke Unicode does not treat as an accent, and the sigma that ends a word. */
const PLAIN: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ħ: 'h', ß: 'ss', ς: 'σ' };
const UNPLAIN = /[øłđħßς]/g;
const ONLY_ASCII = /^[!-~]+( [!-~]+)*$/;

const LETTER_OR_DIGIT = /[\p{L}\p{N}]/u;
const PART_OF_A_WORD = /[\p{L}\p{M}\p{N}]/u;
/** Thai, Lao, Tibetan, Myanmar, Khmer, Japanese and Chinese. */
const WRITTEN_WITHOUT_SPACES = /[\u0e00-\u109f\u1780-\u17ff\u3005-\u30ff\u3400-\u9fff]/;

/** The text without what a keyword ignores: case, accents, and the kind and number of spaces. */
export const folded = (text: string) =>
  ONLY_ASCII.test(text)
    ? text.toLowerCase()
    : nameKey(text)
        .normalize('NFD')
        .replace(ACCENTS, '')
        .normalize('NFC')
        .replace(UNPLAIN, (letter) => PLAIN[letter] ?? letter);

const runsOn = (character: string) =>
  PART_OF_A_WORD.test(character) && !WRITTEN_WITHOUT_SPACES.test(character);

/**
 * Gives a test of whether a folded title has the keyword as whole words. If it `mustBegin` the title, only signs
 * may come before it: "off" then finds "[Off]", and not "Drop off".
 */
export function keywordMatcher(keyword: string, { mustBegin = false } = {}) {
  const wanted = folded(keyword);
  const [opensWord, closesWord] = [runsOn(wanted.charAt(0)), runsOn(wanted.slice(-1))];
  return (title: string) => {
    for (let at = title.indexOf(wanted); at !== -1 && at < title.length; at = title.indexOf(wanted, at + 1)) {
      if (mustBegin && LETTER_OR_DIGIT.test(title.slice(0, at))) return false;
      const isCut =
        (opensWord && runsOn(title.charAt(at - 1))) ||
        (closesWord && runsOn(title.charAt(at + wanted.length)));
      if (!isCut) return true;
    }
    return false;
  };
}
