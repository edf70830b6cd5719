import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { A, alternating, B, everyDay, onWeekdays } from '../testing/examples';
import { planMornings } from './planMorning';
import { withRule } from './ruleOrder';

const SATURDAY = '2027-01-09';
const guide = readFileSync(join(__dirname, '../../../docs/guide.md'), 'utf8').split('\n');
const weeks = (places, weekdays) => alternating([...places], SATURDAY, weekdays);

test.each([
  ['Week on, week off', [weeks('AB')]],
  ['Two weeks on', [weeks('AABB')]],
  ['2-2-3', [weeks('AB'), weeks('BA', [2, 3])]],
  ['2-2-5-5', [weeks('AB'), onWeekdays('A', [2, 3]), onWeekdays('B', [4, 5])]],
  ['3-4-4-3', [weeks('AB'), onWeekdays('A', [1, 2, 7]), onWeekdays('B', [3, 4, 5])]],
  ['Every other weekend', [everyDay('B'), weeks('AB', [1, 6, 7]), onWeekdays('A', [4])]],
])("the guide's recipe for %s gives the mornings it shows", (name, added) => {
  const inputs = { contexts: [A, B], rules: added.reduce(withRule, []), decisions: [] };
  const mornings = planMornings(SATURDAY, 14, inputs)
    .map(({ contextId }) => contextId)
    .join('');
  expect(guide.find((line) => line.startsWith(`| ${name}`))).toContain(
    `${mornings.slice(0, 7)} ${mornings.slice(7)}`,
  );
});
