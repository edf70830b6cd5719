// The commands that change single mornings.
import type { MorningId } from '../../../../plugins/system-alarm';
import { addDays, isRealDate } from '../../planning/days';
import type { Fault, Faults } from '../../planning/faults';
import { contextIdOf, strength } from '../../planning/plans';
import { isTimeOfDay } from '../../planning/time';
import { type Decision, type DecisionSource, MORNINGS_AHEAD } from '../../planning/types';
import { doubtRings } from '../../storage/history';
import { deleteDecisions, saveDecisions } from '../../storage/inputs';
import type { StoredDecision } from '../../storage/schema';
import type { Stored } from '../../storage/stored';
import { currentTurn, decisionsOn, isOver, morningOn, planOn } from '../mornings';
import { comesAgain, isSameMorning, isSounding, isSpent, type PhoneStatus } from '../phoneStatus';
import { unless, type Verdict } from './verdict';

function dateFault(date: string, stored: Stored, phone: PhoneStatus): Fault | undefined {
  const open = stored.phoneState.progress?.open;
  if (!isRealDate(date)) return 'unrealDate';
  if (!open || date < open.date) return 'morningOver';
  const last = addDays(open.date, MORNINGS_AHEAD - 1);
  if (date > last) return { code: 'tooFarAhead', lastDate: last };
  const morning = currentTurn(date, stored, phone);
  return isSounding(phone, morning) ? 'alreadyRung' : undefined;
}

/** Nothing is armed in the past. */
function pastErrors(id: MorningId, stored: Stored, phone: PhoneStatus): Faults {
  const morning = morningOn(id, stored, phone);
  if (morning.kind === 'off' || !isOver(morning, phone)) return {};
  return morning.kind === 'alarm'
    ? { time: { code: 'timePassed', minutes: morning.closingMinutes } }
    : { form: 'usualTimesPassed' };
}

/** Takes some decisions away and adds others, unless that leaves a morning with a time already past. */
function exchange(
  removed: StoredDecision[],
  added: StoredDecision[],
  stored: Stored,
  phone: PhoneStatus,
): Verdict {
  const isReplaced = (old: StoredDecision) =>
    removed.includes(old) || added.some((each) => isSameMorning(each, old) && each.source === old.source);
  const after = { ...stored, decisions: [...stored.decisions.filter((old) => !isReplaced(old)), ...added] };
  // Taking back a second alarm takes its whole turn away, which leaves nothing to check.
  const changed = [...removed, ...added].filter((each) =>
    isSameMorning(each, currentTurn(each.date, after, phone)),
  );
  const errors = Object.assign({}, ...changed.map((each) => pastErrors(each, after, phone))) as Faults;
  return unless(errors, async (db) => {
    if (removed.length > 0) await deleteDecisions(db, removed);
    if (added.length > 0) await saveDecisions(db, added);
    // An override ends in a ring, which replaces an earlier one by itself.
    if (added.some(({ source }) => source !== 'override')) await doubtRings(db, added);
  });
}

function choiceErrors({ source, contextId, wakeMinutes }: Decision, { contexts }: Stored): Faults {
  if (wakeMinutes !== null && !isTimeOfDay(wakeMinutes)) return { time: 'timeMissing' };
  if (contextId !== null && !contexts.some(({ id }) => id === contextId)) return { form: 'placeDeleted' };
  const isEmpty = source === 'override' && contextId === null && wakeMinutes === null;
  return isEmpty ? { time: 'timeMissing' } : {};
}

function decideOn(morning: MorningId, decision: Decision, stored: Stored, phone: PhoneStatus): Verdict {
  const errors = choiceErrors(decision, stored);
  if (errors.time ?? errors.form) return { errors };
  const { source, contextId, wakeMinutes } = decision;
  const stronger = decisionsOn(morning, stored).filter((old) => strength(old) > strength(decision));
  return exchange(stronger, [{ ...morning, source, contextId, wakeMinutes, swap: null }], stored, phone);
}

export function judgeDecision(decision: Decision, stored: Stored, phone: PhoneStatus): Verdict {
  const form = dateFault(decision.date, stored, phone);
  return form
    ? { errors: { form } }
    : decideOn(currentTurn(decision.date, stored, phone), decision, stored, phone);
}

/** An alarm for today, whatever became of its morning. After one that is finished, it is the next turn. */
export function judgeAlarmToday(decision: Decision, stored: Stored, phone: PhoneStatus): Verdict {
  const { date } = decision;
  const open = stored.phoneState.progress?.open;
  if (!open || date !== phone.now.date || date >= open.date) return judgeDecision(decision, stored, phone);
  const morning = currentTurn(date, stored, phone);
  const contextId = decision.contextId ?? contextIdOf(planOn(morning, stored, phone));
  do morning.turn += 1;
  while (isSpent(phone, morning) || comesAgain(phone, morning));
  return decideOn(morning, { ...decision, contextId }, stored, phone);
}

/** Takes back one decision, or with no source all of the date's. A swap is taken back on both its dates. */
export function judgeUndo(
  date: string,
  source: DecisionSource | null,
  stored: Stored,
  phone: PhoneStatus,
): Verdict {
  const form = dateFault(date, stored, phone);
  if (form) return { errors: { form } };
  const on = (day: string) => decisionsOn(currentTurn(day, stored, phone), stored);
  const own = on(date).filter((each) => source === null || each.source === source);
  const partners = own
    .flatMap(({ swap }) => (swap && !dateFault(swap.date, stored, phone) ? on(swap.date) : []))
    .filter(({ swap }) => swap?.date === date);
  const restored = [...(source === null ? [] : own), ...partners].flatMap((each) =>
    each.swap?.replaced ? [{ ...each, ...each.swap.replaced, swap: null }] : [],
  );
  return exchange([...own, ...partners], restored, stored, phone);
}

/** Each morning gets the other's context, and keeps a time of its own if it has one. */
export function judgeSwap(dates: [string, string], stored: Stored, phone: PhoneStatus): Verdict {
  const refusal = (swap: Fault) => ({ errors: { swap } });
  const fault = dateFault(dates[0], stored, phone) ?? dateFault(dates[1], stored, phone);
  if (fault) return refusal(fault);
  if (dates[0] === dates[1]) return refusal('swapWithItself');

  function sideOf(date: string) {
    const morning = currentTurn(date, stored, phone);
    const decisions = decisionsOn(morning, stored);
    const timed = decisions
      .filter(({ source }) => source !== 'skip')
      .sort((a, b) => strength(b) - strength(a))[0];
    const override = timed?.source === 'override' ? timed : undefined;
    return { morning, timed, override, contextId: contextIdOf(planOn(morning, stored, phone)) };
  }
  const [first, second] = [sideOf(dates[0]), sideOf(dates[1])];
  // The second of a double tap must not swap them back.
  if (first.override?.swap?.date === dates[1] && second.override?.swap?.date === dates[0]) {
    return refusal('alreadySwapped');
  }
  const unplaced = [first, second].find(({ contextId }) => contextId === null);
  if (unplaced) return refusal({ code: 'swapWithoutPlace', date: unplaced.morning.date });
  if (first.contextId === second.contextId) return refusal('swapSamePlace');

  const half = ({ morning, timed, override }: typeof first, other: typeof first): StoredDecision => ({
    ...morning,
    source: 'override',
    contextId: other.contextId,
    wakeMinutes: timed?.wakeMinutes ?? null,
    swap: {
      date: other.morning.date,
      replaced: override ? { contextId: override.contextId, wakeMinutes: override.wakeMinutes } : null,
    },
  });
  return exchange([], [half(first, second), half(second, first)], stored, phone);
}
