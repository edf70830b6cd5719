import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import { shallowEqual } from 'react-redux';

import { type ChangeParts, noChange, withParts } from '../utils/planning/changes';
import { addDays, daysBetween, weekdayOfDate } from '../utils/planning/days';
import { LONGEST_GAP_DAYS } from '../utils/planning/kindsByDay';
import { contextIdOf, doTheSame, ringMinutes, unskipped } from '../utils/planning/plans';
import { NO_KIND } from '../utils/planning/types';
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

  // Another alarm for today keeps only the place of the morning that is over.
  const base = isOver ? { ...noChange(date), contextId: contextIdOf(plan) } : stored?.change;
  const edit = { changes: [withParts(base ?? noChange(date), touched, 'override')] };
  const preview = isTouched ? planner.plan(date, edit) : plan;
  const shown = unskipped(preview);
  const { contextId } = shown;
  // A question that would ring nothing starts the dial at the earliest time of any place.
  const [earliest = NaN] = wakesOn(contexts, weekdayOfDate(date), shown).sort((a, b) => a - b);
  const minutes = touched.wakeMinutes ?? ringMinutes(shown) ?? (shown.kind === 'ask' ? earliest : NaN);
  const offersToday = openedOn === first && openedOn === addDays(now.date, 1);

  /** A shift can open or close a gap of days without one. */
  function otherDatesChanged(): string[] {
    if (touched.dayKindId === undefined) return [];
    const [from, count] = [addDays(date, -LONGEST_GAP_DAYS), 2 * LONGEST_GAP_DAYS + 1];
    const before = planner.plans(from, count, {});
    return planner
      .plans(from, count, edit)
      .flatMap((each, day) => (doTheSame(each, before[day]) ? [] : addDays(from, day)))
      .filter((each) => each !== date && each >= first);
  }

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
    if (!isClear) refuse({ day: t`Choose Today or Tomorrow.` });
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
    otherDates: otherDatesChanged(),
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
    /** Choosing the morning's own kind takes it off. */
    pickKind: (id: string) =>
      touch({ dayKindId: shown.dayKinds?.some((each) => each.id === id) ? NO_KIND : id }),
    setMinutes: (wakeMinutes: number) => touch({ wakeMinutes, isOff: false }),
    setOff(isOff: boolean) {
      // A time that was entered and then switched off is not saved beneath it.
      setTouched(({ wakeMinutes: _, ...rest }) => ({ ...rest, isOff }));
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
