import { countGraphemes } from 'unicode-segmenter/grapheme';

export const MAX_NAME_LENGTH = 24;
/** Room for 24 of the longest emoji. Beyond it a name is refused without being counted. */
const MAX_NAME_CODE_UNITS = 1000;

const SPACES_AND_CONTROLS = /[\s\p{Cc}]+/gu;
/** All that Unicode says to draw as nothing, and the blank Braille cell. */
const INVISIBLE = /[\p{Default_Ignorable_Code_Point}\p{Cf}\u2800]/gu;
const ONLY_MARKS = /^[\p{M} ]*$/u;

export const cleanName = (name: string) => name.normalize('NFC').replace(SPACES_AND_CONTROLS, ' ').trim();

/** Equal for names that read the same. Going through upper case folds ß and final sigma. */
export const nameKey = (name: string) =>
  cleanName(name.normalize('NFKC').replace(INVISIBLE, '')).replace(/’/g, "'").toUpperCase().toLowerCase();

export const isBlank = (name: string) => ONLY_MARKS.test(nameKey(name));

export const isTooLong = (name: string) =>
  name.trim().length > MAX_NAME_CODE_UNITS || countGraphemes(cleanName(name)) > MAX_NAME_LENGTH;
