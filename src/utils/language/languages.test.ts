import { longDate } from '../format/dates';
import { languageFor, speak } from './languages';

afterEach(() => speak(['en']));

test.each([
  [['de-CH'], 'de'],
  [['hu'], 'en'],
  [['hu-HU', 'sv_FI', 'de'], 'sv'],
  [['en-GB', 'fr'], 'en'],
  [['constructor'], 'en'],
  [[], 'en'],
])('a phone with the languages %j gets %s', (tags, language) => {
  expect(languageFor(tags)).toBe(language);
});

test.each([
  ['en', 'Wednesday 3 March'],
  ['de', 'Mittwoch, 3. März'],
  ['fr', 'mercredi 3 mars'],
  ['es', 'miércoles, 3 de marzo'],
  ['nl', 'woensdag 3 maart'],
  ['sv', 'onsdag 3 mars'],
])('%s writes a date in its own way', (language, date) => {
  speak([language]);
  expect(longDate('2027-03-03')).toBe(date);
});
