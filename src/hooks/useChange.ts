import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type ChangeParts, noChange, withParts } from '../utils/planning/changes';
import { addDays, daysBetween, weekdayOfDate } from '../utils/planning/days';
import { contextIdOf, ringMinutes, unskipped } from '../utils/planning/plans';
import type { Plan } from '../utils/planning/types';
import { wakesOn } from '../utils/planning/wakes';
import { haptics } from './haptics';
import { usePreview } from './usePreview';
import { useFirstMorning, useSnapshot } from './useSnapshot';
import { type Command, useSubmit } from './useSubmit';

/** What the change sheet shows and saves. It holds only what the user has touched. */
export function useChange(openedOn: string) {
  const isSaving = useRef(false);
  const { submit, errors, refuse, clearErrors } = useSubmit();
  const [touched, setTouched] = useState<Partial<ChangeParts>>({});
  const [chosenDate, setChosenDate] = useState<string | null>(null);
  const date = chosenDate ?? openedOn;
  const first = useFirstMorning();
  const now = useSnapshot(({ now: { date: today, minutes } }) => ({ date: today, minutes }));
  // A save, or the end of the morning, closes the sheet. Neither needs to draw it again first.
  const { planned, stored } = useSnapshot(
    (snapshot) => ({
      planned: snapshot.plans[daysBetween(first, date)],
      stored: snapshot.changes[date],
      date,
    }),
    (old, fresh) => isSaving.current || shallowEqual(old, fresh),
  );
  const planner = usePreview(() => isSaving.current);
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const isOver = date < first;
  const plan = planned ?? planner.plan(date);
  const isTouched = Object.keys(touched).length > 0;

  function previewed(): Plan {
    // Another alarm for today keeps only the place of the morning that is over.
    const base = isOver ? { ...noChange(date), contextId: contextIdOf(plan) } : stored?.change;
    return planner.plan(date, { changes: [withParts(base ?? noChange(date), touched, 'override')] });
  }
  const preview = isTouched ? previewed() : plan;
  const shown = unskipped(preview);
  const { contextId } = shown;
  // A question that would ring nothing starts the dial at the earliest time of any place.
  const [earliest = NaN] = wakesOn(contexts, weekdayOfDate(date), shown).sort((a, b) => a - b);
  const minutes = touched.wakeMinutes ?? ringMinutes(shown) ?? (shown.kind === 'ask' ? earliest : NaN);
  const offersToday = openedOn === first && openedOn === addDays(now.date, 1);

  function touch(parts: Partial<ChangeParts>) {
    setTouched((old) => ({ ...old, ...parts }));
    clearErrors();
  }

  async function send(command: Command) {
    isSaving.current = true;
    return (isSaving.current = await submit(command));
  }

  /** A question is answered with all that the sheet shows, and so is another alarm for today. */
  function partsToSave(): Partial<ChangeParts> {
    if (touched.isOff || (plan.kind !== 'ask' && !isOver)) return touched;
    const isDayOff = shown.kind === 'off' && !isOver;
    return { ...(contextId && { contextId }), ...(!isDayOff && { wakeMinutes: minutes }), ...touched };
  }

  /** A time that is still ahead today could mean either day. */
  function isDayClear() {
    const isClear =
      !offersToday || chosenDate !== null || touched.isOff || !((touched.wakeMinutes ?? NaN) > now.minutes);
    if (!isClear) refuse({ day: 'Choose Today or Tomorrow.' });
    return isClear;
  }

  const request = { type: 'change', date, isForToday: chosenDate !== null } as const;
  return {
    ...{
      date,
      plan,
      errors,
      refuse,
      clearErrors,
      stored,
      contextId,
      minutes,
      offersToday,
      chosenDate,
      isDayClear,
      isTouched,
    },
    /** The plan that Save would give. */
    preview,
    /** By the user, and not by a break or the weekday. */
    isSwitchedOff: ['skipped', 'answeredNoAlarm'].includes(preview.reason.code),
    pickContext(id: string) {
      haptics.choose();
      touch({ contextId: id });
      // An emptied field follows the place again.
      setTouched(({ wakeMinutes, ...rest }) =>
        Number.isNaN(wakeMinutes ?? NaN) ? rest : { ...rest, wakeMinutes },
      );
    },
    setMinutes: (wakeMinutes: number) => touch({ wakeMinutes, isOff: false }),
    setOff(isOff: boolean) {
      // A time that was entered and then switched off is not saved beneath it.
      setTouched(({ contextId: picked }) => ({ ...(picked && { contextId: picked }), isOff }));
      clearErrors();
    },
    pickDate(picked: string) {
      setChosenDate(picked);
      clearErrors();
    },
    // Each of these tells whether the sheet is done.
    async save() {
      const parts = partsToSave();
      return isDayClear() && (Object.keys(parts).length === 0 || send({ ...request, parts }));
    },
    swapWith: (other: string) =>
      send({ ...request, parts: isOver ? partsToSave() : touched, swapWith: other }),
    takeBack: (type: 'undo' | 'putBack' | 'putBothBack') => send({ type, date }),
  };
}

export type Change = ReturnType<typeof useChange>;
