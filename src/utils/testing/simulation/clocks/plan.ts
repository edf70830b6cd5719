// The plan that every story starts from, and its edits: as the app is given them, and as the oracle is.
import type { Command } from '../../../engine/commands';
import { A, B, decide, onWeekdays } from '../../examples';
import { after, instant, weekdayOf } from '../dates';
import { Wishes } from '../wishes';
import type { Step } from './stories';

export const HOME = 'Europe/London';

// Saturday has no alarm, and Sunday asks.
export const CONTEXTS = [{ ...A, weekdayWake: { 6: 'off' as const } }, B];
export const RULES = [onWeekdays('B', [1, 2, 5]), onWeekdays('A', [3, 4, 6])];
const WEEK = ['B', 'B', 'A', 'A', 'B', 'A'];
const DATES = Array.from({ length: 200 }, (_, days) => after('2027-02-01', days));

export type Edit = (wishes: Wishes) => void;

export function wishesAfter(edits: Edit[]) {
  const wishes = new Wishes({ contexts: CONTEXTS, calendar: [] }, '', '');
  for (const date of DATES) wishes.calendar.set(date, WEEK[weekdayOf(date) - 1] ?? '');
  for (const edit of edits) edit(wishes);
  return wishes;
}

/** The true instant at which the date wants its alarm, if it wants one. */
export function wakeTime(wishes: Wishes, date: string) {
  const { minutes } = wishes.on(date);
  return minutes === null ? null : instant(date, minutes, HOME);
}

export function editOf({ what, contextId, minutes }: Extract<Step, { type: 'edit' }>, date: string) {
  const context = { ...(contextId === 'A' ? (CONTEXTS[0] ?? A) : B), defaultWake: minutes };
  const edits: Record<typeof what, [Command, Edit]> = {
    skip: [decide('skip', date), (wishes) => wishes.skip(date)],
    override: [
      decide('override', date, contextId, minutes),
      (wishes) => wishes.override(date, { contextId, minutes }),
    ],
    putBack: [{ type: 'putBack', date }, (wishes) => wishes.putBack(date)],
    wakeTime: [{ type: 'saveContext', context }, (wishes) => wishes.contexts.set(contextId, context)],
  };
  return edits[what];
}
