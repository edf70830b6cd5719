import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { haptics } from './haptics';
import { useFirstMorning, useSnapshot } from './useSnapshot';
import { type Command, useSubmit } from './useSubmit';
import { chosenSoFar, noAlarm, sourceFor } from '../utils/planning/changes';
import { addDays, daysBetween, weekdayOfDate } from '../utils/planning/days';
import { contextIdOf, ringMinutes, unskipped, wakeAt } from '../utils/planning/plans';
import type { Plan } from '../utils/planning/types';

interface Edit {
  contextId?: string;
  /** NaN while the field is empty. */
  minutes?: number;
  isOff?: boolean;
  day?: 'today' | 'tomorrow';
}

/** What the change sheet shows and saves. It holds only what the user has touched. */
export function useChange(date: string) {
  const isSaving = useRef(false);
  // A save, or the end of the morning, closes the sheet. Neither needs to draw it again first.
  const { plan, inputs } = useSnapshot(
    ({ plans, morning, inputs: given }) => ({
      plan: plans[daysBetween(morning?.date ?? date, date)] as Plan,
      inputs: given,
    }),
    (old, fresh) => isSaving.current || !fresh.plan || shallowEqual(old, fresh),
  );
  const { contexts, decisions } = inputs;
  const now = useSnapshot(({ now: { date: today, minutes } }) => ({ date: today, minutes }));
  const isHomesTomorrow = useFirstMorning() === date && date === addDays(now.date, 1);
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const [edit, setEdit] = useState<Edit>({});

  const chosen = chosenSoFar(date, decisions);
  const contextId = edit.contextId ?? contextIdOf(plan);
  const context = contexts.find(({ id }) => id === contextId);
  const ownTime = edit.minutes ?? chosen.wakeMinutes;
  // The time follows the place until it has been set for this morning.
  const follows = context && edit.contextId ? wakeAt(context, weekdayOfDate(date), plan) : null;
  const shown = edit.minutes ?? (edit.contextId ? (ownTime ?? follows) : ringMinutes(unskipped(plan)));
  const isOff = edit.isOff ?? plan.kind === 'off';
  const couldBeToday = isHomesTomorrow && !isOff && (edit.minutes ?? -1) > now.minutes;
  const day = couldBeToday ? edit.day : undefined;

  function change(fields: Edit) {
    setEdit((old) => ({ ...old, ...fields }));
    clearErrors();
  }

  async function send(chosenCommand: Command) {
    isSaving.current = true;
    return (isSaving.current = await submit(chosenCommand));
  }

  /** Null when nothing has changed, so that the morning goes on following the rules. */
  function command(): Command | null {
    if (isOff) return plan.kind === 'off' ? null : { type: 'decide', decision: noAlarm(date, plan) };
    if (day === 'today' && ownTime !== null) {
      return { type: 'alarmToday', date: now.date, contextId: edit.contextId ?? null, wakeMinutes: ownTime };
    }
    const isAsPlanned = contextId === contextIdOf(plan) && shown === ringMinutes(plan);
    if (plan.kind === 'ask' ? edit.contextId === undefined && edit.minutes === undefined : isAsPlanned)
      return null;
    const choice = { contextId: edit.contextId ?? chosen.contextId, wakeMinutes: ownTime };
    return { type: 'decide', decision: { date, source: sourceFor(plan), ...choice } };
  }

  return {
    plan,
    inputs,
    errors,
    putBack: () => send({ type: 'putBack', date }),
    contextId,
    minutes: typeof shown === 'number' ? shown : NaN,
    /** The place that was picked has no alarm on this weekday. */
    isDayOff: shown === 'off',
    isOff,
    couldBeToday,
    day,
    pickContext(id: string) {
      haptics.choose();
      change({ contextId: id, isOff: false, ...(Number.isNaN(edit.minutes) && { minutes: undefined }) });
    },
    setMinutes: (minutes: number) => change({ minutes, isOff: false }),
    switchOff: () => change({ isOff: true }),
    pickDay: (picked: Edit['day']) => change({ day: picked }),
    /** Tells whether the sheet is done. */
    async save() {
      if (couldBeToday && !day) {
        refuse({ day: 'Choose Today or Tomorrow.' });
        return false;
      }
      const chosenCommand = command();
      return chosenCommand === null || send(chosenCommand);
    },
  };
}
