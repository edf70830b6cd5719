import { addDays } from '../planning/days';
import { idOn, resized } from './painting';

const FROM = '2027-01-05';
const seen = (painting, count) =>
  Array.from({ length: count }, (_, day) => idOn(painting, addDays(FROM, day))).join('');

test.each([
  ['longer keeps the mornings in view, and adds the commonest choice', [9], 'BACAAAAAAB'],
  ['shorter keeps the first of them', [3], 'BACBACBACB'],
  ['shorter and then longer brings back what was cut off', [2, 84, 5], 'BACAABACAA'],
  ['an unusable length loses nothing', [0, 0, 5], 'BACAABACAA'],
])('%s', (_what, lengths, expected) => {
  let state = { painting: { anchorDate: addDays(FROM, -2), ids: [...'AABAC'] }, cutOff: [] };
  for (const length of lengths) state = resized(state.painting, state.cutOff, length, FROM);
  expect(seen(state.painting, 10)).toBe(expected);
});
