import { between, context, everyDay, inOrder, onBreak } from '../testing/examples';
import { firstChange, liesBetweenItsMornings } from './lookAhead';

const FROM = '2027-02-08';
const contexts = [context('A', 360, { weekdayWake: { 6: 480, 7: 480 } }), context('B', 420)];
const inputs = (...rules) => ({ contexts, rules: inOrder(...rules), decisions: [] });

test('the first change is found however far off, and a change of reason alone is none', () => {
  const usual = inputs(everyDay('A'));
  const stay = (contextId) => inputs(between(contextId, '2040-05-01', '2040-05-03'), everyDay('A'));
  expect([firstChange(FROM, usual, stay('B')), firstChange(FROM, usual, stay('A'))]).toEqual([
    '2040-05-01',
    null,
  ]);
});

const easter = (wake) => onBreak(wake, '2027-03-26', '2027-03-29');

test.each([
  ['between weekdays and weekends', easter(400), true],
  ['later than all', easter(510), false],
  ['earlier than all', easter(300), false],
  ['as early as the earliest', easter(360), false],
  ['no alarm', easter('off'), false],
  ['on weekdays alone', onBreak(400, '2027-03-22', '2027-03-26'), false],
  ['at a place with one time', { ...easter(400), contextIds: ['B'] }, false],
  [
    'on a date that is a weekend only in later years',
    { ...onBreak(400, '2027-03-26', '2027-03-26'), repeat: 'yearly' },
    true,
  ],
])('whether a break’s time lies between its mornings’: %s', (_what, rule, expected) => {
  expect(liesBetweenItsMornings(rule, inputs(everyDay('A')), FROM)).toBe(expected);
});

test('a break’s time lies between those of two places, on mornings that have none', () => {
  expect(liesBetweenItsMornings(onBreak(400, '2027-03-22', '2027-03-22'), inputs(), FROM)).toBe(true);
});
