import { dayNumber, modulo } from '../days';
import type { CycleName } from '../reasons';
import { betweenItsDates, dateFault, type RuleLogic } from './ruleType';

export const MIN_CYCLE_DAYS = 2;
export const MAX_CYCLE_DAYS = 84;

/** Of two nights and of three: alone, and then with each Monday, Tuesday, Wednesday or Thursday night. */
const EVERY_OTHER_WEEKEND = [
  ...['2 12', '2 1 1 6 1 3', '2 2 1 6 1 2', '2 3 1 6 1 1', '3 4 1 6'],
  ...['3 11', '4 6 1 3', '3 1 1 6 1 2', '3 2 1 6 1 1', '4 3 1 6'],
];

/** The cycles that have a name, by the nights of each stay in turn. */
const NAMES = new Map<string, CycleName>([
  ['2 2 3 2 2 3', '2-2-3'],
  ['2 2 5 5', '2-2-5-5'],
  ['3 4 4 3', '3-4-4-3'],
  ['7 7', 'weekOnWeekOff'],
  ...EVERY_OTHER_WEEKEND.map((stays) => [stays, 'everyOtherWeekend'] as const),
]);

function nameOf(contextIds: (string | null)[]): CycleName | undefined {
  const starts = contextIds.flatMap((id, index) => (id === contextIds.at(index - 1) ? [] : [index]));
  const stays = starts.map((start, index) =>
    modulo((starts[index + 1] ?? starts[0] ?? 0) - start, contextIds.length),
  );
  return stays
    .map((_, turn) => NAMES.get([...stays.slice(turn), ...stays.slice(0, turn)].join(' ')))
    .find(Boolean);
}

// Asked for each weekday of each pass, and a saved rule's list never changes.
const known = new WeakMap<object, CycleName | null>();

export function cycleReason(contextIds: (string | null)[]) {
  if (!known.has(contextIds)) known.set(contextIds, nameOf(contextIds) ?? null);
  return { code: 'cycle', name: known.get(contextIds) ?? null, nights: contextIds.length } as const;
}

export const cycle: RuleLogic<'cycle'> = {
  tier: 'repeating',
  spans: betweenItsDates,
  matcher({ anchorDate, contextIds }) {
    const anchor = dayNumber(anchorDate);
    return (day) => modulo(day - anchor, contextIds.length);
  },
  period: ({ contextIds: { length } }) => Math.max(7, length % 7 === 0 ? length : 7 * length),
  validate: ({ anchorDate, contextIds: { length } }) => ({
    contextIds: length >= MIN_CYCLE_DAYS && length <= MAX_CYCLE_DAYS ? undefined : 'cycleLength',
    anchorDate: dateFault(anchorDate, 'cycleStartMissing'),
  }),
  clean: ({ anchorDate }) => ({ anchorDate: anchorDate ?? '' }),
  reason: ({ contextIds }) => cycleReason(contextIds),
};
