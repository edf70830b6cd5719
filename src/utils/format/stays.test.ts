import { planMornings } from '../planning/planMorning';
import { A, B, between, inOrder, onBreak } from '../testing/examples';
import { outlineOf, weeksOf } from './cells';
import { staysOf } from './stays';

const MONDAY = '2027-02-08';
const contexts = [
  { ...A, name: 'Flat' },
  { ...B, name: 'With the kids' },
];

function stays(mornings, from = MONDAY) {
  const [week] = weeksOf(from, mornings.slice(0, -1), 1, mornings.at(-1));
  const outlines = week.mornings.map((morning) => morning && outlineOf(morning));
  return staysOf({ ...week, mornings: outlines, after: outlineOf(week.after) }, contexts);
}

const at = (places) => [...places].map((contextId) => ({ contextId }));
const drawn = ({ left, right, begins, ends, label }) =>
  `${left.toFixed(1)}${begins ? '(' : '|'}${label}${ends ? ')' : '|'}${right.toFixed(1)}`;

test.each([
  ['ABBAABBB', ['0.0|▲)0.7', '0.7(■ With the kids)2.7', '2.7(▲ Flat)4.7', '4.7(■ With the kids|7.0']],
  ['AAAAAAAB', ['0.0|▲ Flat)6.7', '6.7(■|7.0']],
  ['BBABAAAA', ['0.0|■ With the kids)1.7', '1.7(Flat)2.7', '2.7(■)3.7', '3.7(▲ Flat|7.0']],
])('the mornings %s have bands from evening to evening', (places, bands) => {
  expect(stays(at(places)).map(drawn)).toEqual(bands);
});

test('a part of a week has bands under its own dates alone', () => {
  expect(stays(at('AAB'), '2027-02-10').map(drawn)).toEqual(['2.0|▲ Flat)3.7', '3.7(■|4.0']);
});

test('each handover is spoken once, on its evening', () => {
  expect(stays(at('AAAAABBA')).map(({ handover }) => handover)).toEqual([
    null,
    'Handover to With the kids on the evening of Friday 12 February',
    'Handover to Flat on the evening of Sunday 14 February',
  ]);
});

test('questions have a band without a colour, and a break without a place has none', () => {
  const rules = inOrder(between('A', MONDAY, '2027-02-09'), onBreak('off', '2027-02-13', '2027-02-15'));
  const bands = stays(planMornings(MONDAY, 8, { contexts, rules, decisions: [] }));
  expect(bands.map((band) => [drawn(band), band.colour])).toEqual([
    ['0.0|▲ Flat)1.7', A.colour],
    ['1.7(Will ask)4.7', null],
  ]);
});
