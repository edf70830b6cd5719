import { dateOf, dayNumber } from '../planning/days';
import { comingHolidays, createRegionSearch, holidaysIn, namesByDate, plannedHolidays, regionName } from '.';
import { FIRST_DAY, LAST_DAY, loadTable } from './table';

const datesOf = (region, key, year) =>
  holidaysIn(region)
    .find((each) => each.key === key)
    ?.days.map(dateOf)
    .filter((date) => date.startsWith(year));

test.each([
  ['moves with Easter, to the last year', 'DE-BY', 'good-friday', '2040', ['2040-03-30']],
  ['keeps its substitute day', 'GB-ENG', 'christmas-day', '2027', ['2027-12-25', '2027-12-27']],
  ['keeps a substitute that only its name shows', 'BO', 'labour-day', '2033', ['2033-05-01', '2033-05-02']],
  ['has none in a year that needs none', 'GB-ENG', 'christmas-day', '2028', ['2028-12-25']],
  ['can be taken in the year before', 'US', 'new-year-s-day', '2027', ['2027-01-01', '2027-12-31']],
  [
    'spans dates, but not its eve',
    'AE',
    'end-of-ramadan-eid-al-fitr',
    '2027',
    ['2027-03-09', '2027-03-10', '2027-03-11'],
  ],
  [
    'ends with its last whole day',
    'TR',
    'end-of-ramadan-eid-al-fitr',
    '2027',
    ['2027-03-09', '2027-03-10', '2027-03-11'],
  ],
  ['counts when the clocks go forward', 'SE', 'easter-sunday', '2027', ['2027-03-28']],
  ['may be a bank holiday', 'SE', 'midsummer-eve', '2027', ['2027-06-25']],
  ['is not a free afternoon, even on a Sunday', 'DE-BY', 'christmas-eve', '2028', undefined],
  ['is not a mere observance', 'US', 'valentine-s-day', '2027', undefined],
])('a holiday %s', (_, region, key, year, dates) => {
  expect(datesOf(region, key, year)).toEqual(dates);
});

test('every region has a name, and holidays with keys of their own and days in order within the table', () => {
  const codes = Object.keys(loadTable().regions);
  const isSound = ({ key, localName, days }) =>
    key && localName && days.every((day, at) => day > (days[at - 1] ?? FIRST_DAY - 1) && day <= LAST_DAY);
  const unsound = codes.filter((code) => {
    const holidays = holidaysIn(code);
    const keys = new Set(holidays.map(({ key }) => key));
    return !regionName(code, 'en') || keys.size !== holidays.length || !holidays.every(isSound);
  });
  expect([codes.length > 600, unsound]).toEqual([true, []]);
});

test('only what was ticked is planned, once for each choice, and nothing in an unknown region', () => {
  const choice = { region: 'DE-BY', keys: ['epiphany', 'abolished'], dayKindId: 'kind' };
  const { days } = plannedHolidays(choice);
  expect(days.map((day) => dateOf(day).slice(5))).toEqual(Array(14).fill('01-06'));
  expect(plannedHolidays(choice).days).toBe(days);
  for (const region of ['DE-XX', 'constructor'])
    expect(plannedHolidays({ ...choice, region }).days).toEqual([]);
});

test('the coming holidays start with the next, and are named in the language asked for', () => {
  const [first] = comingHolidays('DE-BY', dayNumber('2027-01-06'), 'en');
  expect(first).toEqual({
    key: 'epiphany',
    name: 'Epiphany',
    otherName: 'Heilige Drei Könige',
    days: [dayNumber('2027-01-06')],
  });
  const choice = { region: 'DE-BY', keys: ['epiphany'], dayKindId: 'kind' };
  expect(['de', 'sv'].map((language) => namesByDate(choice, language)['2031-01-06'])).toEqual([
    ['Heilige Drei Könige'],
    ['Epiphany'],
  ]);
  expect(comingHolidays('DE-BY', LAST_DAY + 1, 'en')).toEqual([]);
});

test('countries have a name in each language, and a region its local one there', () => {
  const inEach = (code) =>
    ['en', 'de', 'fr', 'es', 'nl', 'sv'].map((language) => regionName(code, language)).join();
  expect(inEach('DE')).toBe('Germany,Deutschland,Allemagne,Alemania,Duitsland,Tyskland');
  expect(inEach('CA')).toBe('Canada,Kanada,Canada,Canadá,Canada,Kanada');
  expect(inEach('DE-BY')).toBe('Bavaria,Bayern,Bavaria,Bavaria,Bavaria,Bavaria');
});

test("the search ignores case and accents, matches either name, and starts with the phone's country", () => {
  const search = createRegionSearch('en', 'GB');
  const first = (query) => search(query)[0]?.code;
  const queries = [
    '',
    'BAVAR',
    ' bayern ',
    'thuringen',
    'Österreich',
    'germany, sax',
    'augsburg',
    'Atlantis',
  ];
  expect(queries.map(first)).toEqual(['GB', 'DE-BY', 'DE-BY', 'DE-TH', 'AT', 'DE-NI', 'DE-BY-A', undefined]);
  expect(
    search('')
      .slice(0, 7)
      .map(({ code }) => code)
      .join(),
  ).toBe('GB,GB-ALD,GB-ENG,GB-NIR,GB-SCT,GB-WLS,AX');
  expect(createRegionSearch('fr', null)('allemagne')[0].code).toBe('DE');
});
