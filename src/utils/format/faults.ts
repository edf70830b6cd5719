import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';

import type { Fault, Faults } from '../planning/faults';
import { MAX_KEYWORD_LENGTH } from '../planning/links';
import { MAX_NAME_LENGTH } from '../planning/names';
import { MAX_ALTERNATING_WEEKS } from '../planning/ruleTypes/alternatingWeeks';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../planning/ruleTypes/cycle';
import { formatTime } from '../planning/time';
import { MAX_CONTEXTS, MAX_DAY_KINDS, MAX_RULES, MIN_CONTEXTS } from '../planning/validation';
import { capitalise, fullDate, shortDate, weekdayName } from './dates';

const CHECK_SPACE = msg`Check that the phone has free space, then try again.`;
const AS_THEY_WERE = msg`Your data and your alarm are as they were.`;

/** One sentence or several for each fault. */
const WORDS: Record<Extract<Fault, string>, MessageDescriptor | MessageDescriptor[]> = {
  nameMissing: msg`Enter a name for this place.`,
  nameTooLong: msg`That name is too long. Use at most ${MAX_NAME_LENGTH} characters.`,
  timeMissing: msg`Enter a wake time.`,
  tooManyPlaces: msg`You can have at most ${MAX_CONTEXTS} places.`,
  tooFewPlaces: msg`You need at least ${MIN_CONTEXTS} places, so this one cannot be deleted. You can rename it instead.`,

  kindNameMissing: msg`Enter a name for this kind of day.`,
  tooManyKinds: msg`You can have at most ${MAX_DAY_KINDS} kinds of day. Delete one to add another.`,
  kindMissing: msg`Choose a kind of day.`,
  kindDeleted: msg`That kind of day was deleted.`,
  regionUnknown: msg`The app has no public holidays for that region.`,
  holidaysMissing: msg`Tick the holidays that you have off.`,
  kindCalendarMissing: msg`Choose the calendar to read.`,

  tooManyRules: msg`You have reached the limit of ${MAX_RULES} rules. Delete one to add another.`,
  secondOtherwise: msg`You already have a rule for all other mornings. Change that one instead.`,
  placeMissing: msg`Choose a place.`,
  placeToReplace: msg`Choose a place instead of the one that was deleted.`,
  unrealDate: msg`Enter a real date, with a four-digit year from 1970 on.`,
  endBeforeStart: msg`The end cannot be before the start.`,
  weekdaysMissing: msg`Choose at least one day.`,
  tooManyWeeks: msg`A cycle can have at most ${MAX_ALTERNATING_WEEKS} weeks.`,
  weeksAlike: msg`Choose at least two different places, in the order of their weeks.`,
  handoverMissing: msg`Choose the handover: the first morning of week 1.`,
  cycleLength: msg`A cycle has ${MIN_CYCLE_DAYS} to ${MAX_CYCLE_DAYS} nights, each with a place.`,
  cycleStartMissing: msg`Choose the first morning of the cycle.`,
  weekendsMissing: msg`Choose at least one weekend.`,
  weekendMorningsMissing: msg`Choose at least one morning of the weekend.`,
  parityPlacesMissing: msg`Choose a place for odd weeks, and another for even weeks.`,
  handoverNightMissing: msg`Choose the handover night.`,
  firstMorningMissing: msg`Choose the first morning.`,
  lastMorningMissing: msg`Choose the last morning.`,
  repeatTooLong: msg`Dates that repeat can span at most a year.`,

  linkMissing: msg`Choose a calendar, enter a keyword, or both.`,
  linkPlaceMissing: msg`Choose the one place that its calendar events mark.`,
  keywordTooLong: msg`That keyword is too long. Use at most ${MAX_KEYWORD_LENGTH} characters.`,
  calendarDisconnected: msg`Its calendar was disconnected. Choose another, or remove the link.`,

  morningOver: msg`That morning is already over.`,
  alreadyRung: msg`This alarm has already rung. Stop it first.`,
  usualTimesPassed: msg`The usual wake times have already passed this morning.`,
  placeDeleted: msg`That place was deleted.`,
  swapWithItself: msg`Choose another morning to swap with.`,
  alreadySwapped: msg`These two are already swapped. “Put both back” returns them.`,
  noLongerSwapped: msg`One of the two mornings has changed or is over, so they cannot be put back together.`,
  swapSamePlace: msg`Both mornings are at the same place already.`,

  notSaved: [msg`That could not be saved.`, CHECK_SPACE],
  dataUnreadable: msg`That was not saved, because your data cannot be opened. Home shows what to do.`,
  bug: [msg`That was not saved, because of a fault in the app.`, AS_THEY_WERE],
  notRestored: [msg`The backup could not be written.`, AS_THEY_WERE, CHECK_SPACE],
  replacedNotKept: [
    msg`What is on this phone could not be kept after all, so nothing was changed.`,
    CHECK_SPACE,
  ],
  restoredButUnplanned: msg`The backup is restored, but the app could not plan from it yet.`,
  notDeleted: msg`Nothing could be deleted. Try again.`,
  deletedButStopped: msg`Your data is deleted, but the app could not start afresh.`,
};

export function faultWords(fault: Fault, hour12 = false): string {
  if (typeof fault === 'string')
    return [WORDS[fault]]
      .flat()
      .map((sentence) => t(sentence))
      .join(' ');
  switch (fault.code) {
    case 'nameTaken':
      return t`You already have a place called ${{ name: fault.name }}.`;
    case 'kindNameTaken':
      return t`You already have a kind of day called ${{ name: fault.name }}.`;
    case 'weekdayTimeMissing':
      return t`Enter a wake time for ${{ weekday: weekdayName(fault.weekday) }}.`;
    case 'tooFarAhead':
      return t`Mornings can be changed up to a year ahead, until ${{ date: fullDate(fault.lastDate) }}.`;
    case 'timePassed':
      return t`${{ time: formatTime(fault.minutes, hour12) }} has already passed today.`;
    case 'swapWithoutPlace':
      return capitalise(t`${{ date: shortDate(fault.date) }} has no place yet, so there is nothing to swap.`);
    case 'eveningOutOfRange':
      return t`Choose a time from ${{ earliest: formatTime(fault.earliest, hour12) }} to ${{ latest: formatTime(fault.latest, hour12) }}.`;
  }
}

/** A message for each field that is wrong, for the screens. `form` is about the whole. */
export type FieldErrors = Partial<Record<string, string>>;

export const fieldErrors = (faults: Faults, hour12 = false): FieldErrors =>
  Object.fromEntries(
    Object.entries(faults).flatMap(([field, fault]) => (fault ? [[field, faultWords(fault, hour12)]] : [])),
  );
