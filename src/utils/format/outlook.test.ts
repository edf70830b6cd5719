import { planMornings } from '../planning/planMorning';
import { A, alternating, B, between, everyDay, inOrder, onBreak, onWeekdays } from '../testing/examples';
import { exceptionsInWords } from './contexts';
import { monthRows } from './monthRows';
import { nextHandover, offUntil } from './outlook';

const [TODAY, TUESDAY] = ['2027-02-08', '2027-02-09'];
const plans = (...rules) =>
  planMornings(TUESDAY, 366, { contexts: [A, B], rules: inOrder(...rules), decisions: [] });

test.each([
  [[alternating(['A', 'B'], '2027-02-06')], 'B from Friday night'],
  [[alternating(['A', 'A', 'B'], '2027-02-06')], 'B from the night of Fri 19 Feb'],
  [[onWeekdays('A'), onWeekdays('B', [7])], null],
  [[everyDay('A')], null],
])('the next handover is named in nights, unless a question comes first (%#)', (rules, line) => {
  expect(nextHandover(TUESDAY, plans(...rules), [A, B], TODAY)).toBe(line);
});

test('only a break without an alarm is off until a date', () => {
  expect(offUntil(TUESDAY, plans(onBreak('off', TUESDAY, '2027-02-14'), everyDay('A')))).toBe(
    'Off until Mon 15 Feb',
  );
  expect(offUntil(TUESDAY, plans(onBreak(510, TUESDAY, '2027-02-14'), everyDay('A')))).toBeNull();
});

test('the months hold every morning once, and name their breaks', () => {
  const rules = inOrder(
    { ...onBreak('off', '2027-02-27', '2027-03-02'), name: 'Skiing' },
    { ...between('B', '2027-02-13', '2027-02-14'), name: 'Wedding' },
    between('B', '2027-04-03', '2027-04-04'),
    everyDay('A'),
  );
  const rows = monthRows(TUESDAY, plans(...rules), rules, 7);
  const titles = rows
    .filter(({ title }) => title)
    .map(({ title, breaks }) => [title, ...breaks.map(({ label }) => label)].join(': '));
  expect([...titles.slice(0, 3), titles.at(-1)]).toEqual([
    'February: Wedding, 13 – 14 Feb: Skiing, 27 – 28 Feb',
    'March: Skiing, 1 – 2 Mar',
    'April: Break, 3 – 4 Apr',
    'February 2028',
  ]);
  expect(rows.flatMap(({ week }) => week?.mornings ?? []).filter(Boolean)).toHaveLength(366);
  expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
});

test('a place’s other times are summed up', () => {
  expect(exceptionsInWords({ ...A, weekdayWake: { 5: 450, 6: 'off', 7: 'off' } }, true)).toBe(
    'Fri 7:30 AM · Weekends off',
  );
});
