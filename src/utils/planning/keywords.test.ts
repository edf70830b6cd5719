import { folded, keywordMatcher } from './keywords';

const matches = (keyword, title) => keywordMatcher(keyword)(folded(title));

test.each([
  ['kids', "Kids at Sam's"],
  ['kids', 'KIDS'],
  ['kids', '(kids)/weekend'],
  ['kids', 'Kidsgrove, then the kids'],
  ['kids', '👧kids'],
  ['kids', 'Ｋｉｄｓ'],
  ['kids', 'ki\u00adds'],
  ['sam', 'At Sam’s'],
  ["sam's", 'At Sam’s'],
  ['with  dad', 'Week with\u00a0Dad'],
  ['zoe', 'Zoë stays'],
  ['Zoë', 'ZOE stays'],
  ['zoë', 'Zoe\u0308 stays'],
  ['soren', 'Søren'],
  ['strasse', 'STRAẞE'],
  ['ilker', 'İLKER'],
  ['νίκος', 'ΝΙΚΟΣ'],
  ['дети', 'ДЕТИ у меня'],
  ['ילדים', 'יְלָדִים'],
  ['子供', '週末は子供と'],
  ['孩子', '接孩子回家'],
  ['ลูก', 'อยู่กับลูกวันนี้'],
  ['kids', '週末kidsと'],
  ['🏠', 'Home🏠tonight'],
  ['c++', 'C++ club'],
  ['#2', 'Home #2'],
])('"%s" is in "%s"', (keyword, title) => expect(matches(keyword, title)).toBe(true));

test.each([
  ['kids', 'Kidsgrove meeting'],
  ['kids', 'Grandkids'],
  ['kids', 'kids2'],
  ['kids', ''],
  ['k.ds', 'kids'],
  ['ren', 'Renée'],
  ['дети', 'детище'],
  // These marks are vowels and consonants, not accents.
  ['कम', 'काम'],
  ['かき', 'かぎ'],
  ['#2', 'Home #23'],
])('"%s" is not in "%s"', (keyword, title) => expect(matches(keyword, title)).toBe(false));
