// The commands that change single mornings.
import type { MorningId } from '../../../../plugins/system-alarm';
import {
  areSwapped,
  type ChangeParts,
  type MorningChange,
  putBack,
  putBothBack,
  swappedWith,
  undone,
  withParts,
} from '../../planning/changes';
import { addDays, isRealDate } from '../../planning/days';
import type { Fault, Faults } from '../../planning/faults';
import { contextIdOf, unskipped } from '../../planning/plans';
import { isTimeOfDay } from '../../planning/time';
import { MORNINGS_AHEAD, NO_KIND } from '../../planning/types';
import type { Stored } from '../../storage/stored';
import { changeOn, changeToTakeBack, otherChange, saveSteps, withChanges } from '../changes';
import { plannedTurn, hasClosed, plannedMorning, planOn } from '../mornings';
import { comesTwice, isSameMorning, isSounding, hasRungOrEndedEarly, type PhoneStatus } from '../phoneStatus';
import { unless, type Verdict } from './verdict';

export interface ChangeRequest {
  date: string;
  parts: Partial<ChangeParts>;
  /** The other morning of a swap, which is one step with the parts. */
  swapWith?: string;
  /** The user chose Today, so a morning that is over gets another turn. */
  isForToday?: boolean;
}

const openDate = ({ phoneState }: Stored) => phoneState.progress?.open.date;

const isFinishedToday = (date: string, stored: Stored, phone: PhoneStatus) =>
  date === phone.now.date && date < (openDate(stored) ?? '');

function dateFault(date: string, stored: Stored): Fault | undefined {
  const first = openDate(stored);
  if (!isRealDate(date)) return 'unrealDate';
  if (!first || date < first) return 'morningOver';
  const lastDate = addDays(first, MORNINGS_AHEAD - 1);
  return date > lastDate ? { code: 'tooFarAhead', lastDate } : undefined;
}

function partFaults(parts: Partial<ChangeParts>, { contexts, dayKinds }: Stored): Faults | null {
  const { contextId, dayKindId, wakeMinutes } = parts;
  if (dayKindId && dayKindId !== NO_KIND && !dayKinds.some(({ id }) => id === dayKindId))
    return { form: 'kindDeleted' };
  if (typeof wakeMinutes === 'number' && !isTimeOfDay(wakeMinutes)) return { time: 'timeMissing' };
  return contextId && !contexts.some(({ id }) => id === contextId) ? { form: 'placeDeleted' } : null;
}

/** Nothing is armed in the past. */
function pastFaults(id: MorningId, stored: Stored, phone: PhoneStatus): Faults {
  const morning = plannedMorning(id, stored, phone);
  if (morning.kind === 'off' || !hasClosed(morning, phone)) return {};
  return morning.kind === 'alarm'
    ? { time: { code: 'timePassed', minutes: morning.closingMinutes } }
    : { form: 'usualTimesPassed' };
}

/** Saves these mornings as they now are, unless one is ringing or would be left with a time already past. */
function saving(changes: MorningChange[], stored: Stored, phone: PhoneStatus): Verdict {
  if (changes.some((change) => isSounding(phone, change))) return { errors: { form: 'alreadyRung' } };
  const after = withChanges(stored, changes);
  // Taking back a second alarm takes its whole turn away, which leaves nothing to check.
  const planned = changes.filter((each) => isSameMorning(each, plannedTurn(each.date, after, phone)));
  const faults = Object.assign({}, ...planned.map((each) => pastFaults(each, after, phone))) as Faults;
  return unless(faults, (db) => saveSteps(db, changes, stored));
}

/** Each morning gets the other's place. `parts` are set on the first, and may name the place that it gives. */
function judgeSwap(
  [change, otherDate]: [MorningChange, string],
  parts: Partial<ChangeParts>,
  stored: Stored,
  phone: PhoneStatus,
): Verdict {
  const refusal = (swap: Fault) => ({ errors: { swap } });
  const fault = change.date === otherDate ? 'swapWithItself' : dateFault(otherDate, stored);
  if (fault) return refusal(fault);
  const other = changeOn(plannedTurn(otherDate, stored, phone), stored);
  // The second of a double tap must not swap them back.
  if (areSwapped(change, other)) return refusal('alreadySwapped');
  const here = parts.contextId ?? contextIdOf(planOn(change, stored, phone));
  const there = contextIdOf(planOn(other, stored, phone));
  if (!here || !there) return refusal({ code: 'swapWithoutPlace', date: here ? otherDate : change.date });
  if (here === there) return refusal('swapSamePlace');
  const halves = [
    swappedWith(change, { date: otherDate, contextId: there }, parts),
    swappedWith(other, { date: change.date, contextId: here }),
  ];
  return saving(halves, stored, phone);
}

function judgeStep(
  morning: MorningId,
  { parts, swapWith }: ChangeRequest,
  stored: Stored,
  phone: PhoneStatus,
) {
  const old = changeOn(morning, stored);
  if (swapWith !== undefined) return judgeSwap([old, swapWith], parts, stored, phone);
  const asks = !dateFault(morning.date, stored) && unskipped(planOn(morning, stored, phone)).kind === 'ask';
  return saving([withParts(old, parts, asks ? 'prompt' : 'override')], stored, phone);
}

/** Another alarm for today, as the date's next turn. It has the place and the chosen kind that the day had. */
function judgeNextTurn(request: ChangeRequest, stored: Stored, phone: PhoneStatus): Verdict {
  // Today has no alarm left to switch off.
  if (request.parts.isOff && request.swapWith === undefined) return { write: async () => {} };
  if (typeof request.parts.wakeMinutes !== 'number') return { errors: { time: 'timeMissing' } };
  const morning = plannedTurn(request.date, stored, phone);
  const { dayKindId } = changeOn(morning, stored);
  const parts = { contextId: contextIdOf(planOn(morning, stored, phone)), dayKindId, ...request.parts };
  do morning.turn += 1;
  while (hasRungOrEndedEarly(phone, morning) || comesTwice(phone, morning));
  return judgeStep(morning, { ...request, parts }, stored, phone);
}

export function judgeChange(request: ChangeRequest, stored: Stored, phone: PhoneStatus): Verdict {
  const { date, parts, isForToday } = request;
  const errors = partFaults(parts, stored);
  if (errors) return { errors };
  if (isForToday && isFinishedToday(date, stored, phone)) return judgeNextTurn(request, stored, phone);
  const form = dateFault(date, stored);
  return form ? { errors: { form } } : judgeStep(plannedTurn(date, stored, phone), request, stored, phone);
}

export function judgeKinds(
  dayKindIds: Record<string, string | null>,
  stored: Stored,
  phone: PhoneStatus,
): Verdict {
  const changes: MorningChange[] = [];
  for (const [date, dayKindId] of Object.entries(dayKindIds)) {
    const form = dateFault(date, stored);
    const errors = form ? { form } : partFaults({ dayKindId }, stored);
    if (errors) return { errors };
    const old = changeOn(plannedTurn(date, stored, phone), stored);
    changes.push(withParts(old, { dayKindId }, old.source));
  }
  return saving(changes, stored, phone);
}

export type WayBack = 'undo' | 'putBack' | 'putBothBack';

export function judgeWayBack(way: WayBack, date: string, stored: Stored, phone: PhoneStatus): Verdict {
  const form = isFinishedToday(date, stored, phone) ? undefined : dateFault(date, stored);
  if (form) return { errors: { form } };
  const change = changeToTakeBack(date, stored, phone);
  if (!change) return { errors: { form: 'morningOver' } };
  if (way === 'putBack') return saving([putBack(change)], stored, phone);
  if (way === 'undo') {
    return saving(undone(change, otherChange(change.undo?.otherDate, stored, phone)), stored, phone);
  }
  const other = otherChange(change.swap?.date, stored, phone);
  return other && areSwapped(change, other)
    ? saving(putBothBack(change, other), stored, phone)
    : { errors: { form: 'noLongerSwapped' } };
}
