import { planMornings } from '../planning/planMorning';
import { A, alternating, B, between, everyDay, inOrder, onBreak, onWeekdays } from '../testing/examples';
import { changedMornings } from './changedMornings';

const FROM = '2027-02-09';
const contexts = [{ ...A, weekdayWake: { 7: 'off' } }, B];
const year = (rules) => planMornings(FROM, 366, { contexts, rules: inOrder(...rules), decisions: [] });
const weeks = alternating(['A', 'B'], '2027-02-06');
const march = (first, last) => between('A', `2027-03-${first}`, `2027-03-${last}`);

test.each([
  ['nothing', [weeks], [march('06', '08'), weeks], ['No morning changes.']],
  [
    'the weeks that a rule gives up',
    [weeks],
    [{ ...weeks, startDate: '2027-03-06' }],
    ['25 mornings will change:', 'Tue 9 Feb – Fri 5 Mar: will ask'],
  ],
  [
    'a range that moves',
    [march('08', '14'), everyDay('B')],
    [march('01', '07'), everyDay('B')],
    [
      '14 mornings will change:',
      'Mon 1 Mar – Sun 7 Mar: A, 07:00 or no alarm',
      'Mon 8 Mar – Sun 14 Mar: B, 06:15',
    ],
  ],
  [
    'a break over a handover and New Year',
    [weeks],
    [onBreak('off', '2027-12-27', '2028-01-01'), weeks],
    ['6 mornings will change:', 'Mon 27 Dec – Sat 1 Jan 2028: no alarm'],
  ],
  [
    'more than fit',
    [onWeekdays('B', [2])],
    [onWeekdays('B', [3])],
    [
      ...['106 mornings will change:', 'Tue 9 Feb: will ask', 'Wed 10 Feb: B, 06:15', 'Tue 16 Feb: will ask'],
      'and 103 more in the coming year',
      'Of the rest, 51 will ask',
    ],
  ],
])('changed mornings are named, the next one first: %s', (_what, before, after, lines) => {
  expect(changedMornings(FROM, [year(before), year(after)], contexts, false).split('\n')).toEqual(lines);
});

test('in brief the next change is named, and later mornings that will ask are counted', () => {
  const plans = [year([onWeekdays('B', [3])]), year([onWeekdays('B', [2])])];
  expect(changedMornings(FROM, plans, contexts, false, true)).toBe(
    '106 mornings will change, first Tue 9 Feb: B, 06:15. Of the rest, 53 will ask',
  );
});
