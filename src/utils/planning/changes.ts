// What the user has changed about single mornings, and the steps that change it further or take it back.
import equal from 'fast-deep-equal';

import type { Decision, ProtectedAlarm } from './types';

/** Setting one part leaves the others. Null leaves a part to the rules. */
export interface ChangeParts {
  contextId: string | null;
  /** A kind's id, or `NO_KIND`. */
  dayKindId: string | null;
  wakeMinutes: number | null;
  /** No alarm. The time stays beneath it, because a skipped morning is over at that time. */
  isOff: boolean;
}

interface ChangeFields extends ChangeParts {
  /** `prompt` if the latest step answered a question. */
  source: 'override' | 'prompt';
  /** While the place is the one that a swap gave: the other date, and the place part from before. */
  swap: { date: string; contextIdBefore: string | null } | null;
}

export interface MorningChange extends ChangeFields {
  date: string;
  /** Which of the date's mornings it is about. Only the latest turn is still planned. */
  turn: number;
  /** The fields that the latest step altered, as they were, and the other date if it changed two mornings. */
  undo: { before: Partial<ChangeFields>; otherDate: string | null } | null;
}

const UNCHANGED: ChangeFields = {
  source: 'override',
  contextId: null,
  dayKindId: null,
  wakeMinutes: null,
  isOff: false,
  swap: null,
};

export const noChange = (date: string, turn = 0): MorningChange => ({ date, turn, ...UNCHANGED, undo: null });

/** A morning that was put back has none, but keeps its record for Undo. */
export const hasParts = ({ contextId, dayKindId, wakeMinutes, isOff }: ChangeParts) =>
  contextId !== null || dayKindId !== null || wakeMinutes !== null || isOff;

/** A change's kind bears on its neighbours too, since a shift can close a gap. */
export const kindDecisionsOf = ({ date, dayKindId }: MorningChange): Decision[] =>
  dayKindId ? [{ date, source: 'override', contextId: null, wakeMinutes: null, dayKindId }] : [];

/** The change as the planner takes it. */
export function decisionsOf(change: MorningChange): Decision[] {
  const { date, source, contextId, wakeMinutes, isOff } = change;
  const decisions = kindDecisionsOf(change);
  const isChosen = contextId !== null || wakeMinutes !== null;
  if (isChosen) decisions.push({ date, source, contextId, wakeMinutes });
  const offSource = source === 'prompt' && !isChosen ? source : 'skip';
  if (isOff) decisions.push({ date, source: offSource, contextId: null, wakeMinutes: null });
  return decisions;
}

/** A step on a morning, even one that alters nothing, answers for an alarm that was kept over its change. */
export const protectedAfter = (alarms: ProtectedAlarm[], changes: MorningChange[]) =>
  alarms.filter(({ date, isOverChange }) => !isOverChange || !changes.some((change) => change.date === date));

function step(old: MorningChange, fields: Partial<ChangeFields>, otherDate: string | null = null) {
  const fresh: MorningChange = { ...old, ...fields };
  const altered = Object.entries(old).filter(
    ([name, was]) => !equal(was, fresh[name as keyof MorningChange]),
  );
  return { ...fresh, undo: { before: Object.fromEntries(altered), otherDate } };
}

/** A time switches the alarm on. */
const completed = (parts: Partial<ChangeParts>) =>
  typeof parts.wakeMinutes === 'number' ? { isOff: false, ...parts } : parts;

/** Another place ends a swap. Parts that are so already make no step, and so leave Undo as it is. */
export function withParts(old: MorningChange, parts: Partial<ChangeParts>, source: ChangeFields['source']) {
  const fresh = { ...old, ...completed(parts) };
  if (equal(fresh, old)) return old;
  return step(old, { ...completed(parts), source, ...(fresh.contextId !== old.contextId && { swap: null }) });
}

export const putBack = (old: MorningChange) => (hasParts(old) ? step(old, UNCHANGED) : old);

/** One half of a swap, in one step with any other parts that were set for this morning. */
export function swappedWith(
  old: MorningChange,
  { date, contextId }: { date: string; contextId: string },
  parts: Partial<ChangeParts> = {},
): MorningChange {
  const swap = { date, contextIdBefore: old.contextId };
  return step(old, { ...completed(parts), source: 'override', contextId, swap }, date);
}

/** Neither place has changed since the two were swapped. */
export const areSwapped = (one: MorningChange, other: MorningChange) =>
  one.swap?.date === other.date && other.swap?.date === one.date;

const placeBeforeSwap = ({ swap }: MorningChange) => ({
  contextId: swap?.contextIdBefore ?? null,
  swap: null,
});

export const putBothBack = (one: MorningChange, other: MorningChange) => [
  step(one, placeBeforeSwap(one), other.date),
  step(other, placeBeforeSwap(other), one.date),
];

const steppedBack = (change: MorningChange) => ({ ...change, ...change.undo?.before, undo: null });

/**
 * The mornings that Undo changes, as it leaves them. `other` is the one that the step changed too. It goes
 * back whole if it has had no step since, by its place alone if it still has the swap's, and else not at all.
 */
export function undone(change: MorningChange, other: MorningChange | null): MorningChange[] {
  if (other?.undo?.otherDate === change.date) return [steppedBack(change), steppedBack(other)];
  if (other && areSwapped(change, other))
    return [steppedBack(change), { ...other, ...placeBeforeSwap(other) }];
  return [steppedBack(change)];
}
