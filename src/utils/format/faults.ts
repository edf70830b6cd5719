import type { Fault, Faults } from '../planning/faults';
import { MAX_KEYWORD_LENGTH } from '../planning/links';
import { MAX_NAME_LENGTH } from '../planning/names';
import { MAX_ALTERNATING_WEEKS } from '../planning/ruleTypes/alternatingWeeks';
import { MAX_CYCLE_DAYS, MIN_CYCLE_DAYS } from '../planning/ruleTypes/cycle';
import { formatTime } from '../planning/time';
import { MAX_CONTEXTS, MAX_DAY_KINDS, MAX_RULES, MIN_CONTEXTS } from '../planning/validation';
import { fullDate, shortDate, weekdayName } from './dates';

const WORDS: Record<Extract<Fault, string>, string> = {
  nameMissing: 'Enter a name for this place.',
  nameTooLong: `That name is too long. Use at most ${MAX_NAME_LENGTH} characters.`,
  timeMissing: 'Enter a wake time.',
  tooManyPlaces: `You can have at most ${MAX_CONTEXTS} places.`,
  tooFewPlaces: `You need at least ${MIN_CONTEXTS} places, so this one cannot be deleted. You can rename it instead.`,

  kindNameMissing: 'Enter a name for this kind of day.',
  tooManyKinds: `You can have at most ${MAX_DAY_KINDS} kinds of day. Delete one to add another.`,
  kindMissing: 'Choose a kind of day.',
  kindDeleted: 'That kind of day was deleted.',
  regionUnknown: 'The app has no public holidays for that region.',
  holidaysMissing: 'Tick the holidays that you have off.',
  kindCalendarMissing: 'Choose the calendar to read.',

  tooManyRules: `You have reached the limit of ${MAX_RULES} rules. Delete one to add another.`,
  secondOtherwise: 'You already have a rule for all other mornings. Change that one instead.',
  placeMissing: 'Choose a place.',
  placeToReplace: 'Choose a place instead of the one that was deleted.',
  unrealDate: 'Enter a real date, with a four-digit year from 1970 on.',
  endBeforeStart: 'The end cannot be before the start.',
  weekdaysMissing: 'Choose at least one day.',
  tooManyWeeks: `A cycle can have at most ${MAX_ALTERNATING_WEEKS} weeks.`,
  weeksAlike: 'Choose at least two different places, in the order of their weeks.',
  handoverMissing: 'Choose the handover: the first morning of week 1.',
  cycleLength: `A cycle has ${MIN_CYCLE_DAYS} to ${MAX_CYCLE_DAYS} nights, each with a place.`,
  cycleStartMissing: 'Choose the first morning of the cycle.',
  weekendsMissing: 'Choose at least one weekend.',
  weekendMorningsMissing: 'Choose at least one morning of the weekend.',
  parityPlacesMissing: 'Choose a place for odd weeks, and another for even weeks.',
  handoverNightMissing: 'Choose the handover night.',
  firstMorningMissing: 'Choose the first morning.',
  lastMorningMissing: 'Choose the last morning.',
  repeatTooLong: 'Dates that repeat can span at most a year.',

  linkMissing: 'Choose a calendar, enter a keyword, or both.',
  linkPlaceMissing: 'Choose the one place that its calendar events mark.',
  keywordTooLong: `That keyword is too long. Use at most ${MAX_KEYWORD_LENGTH} characters.`,
  calendarDisconnected: 'Its calendar was disconnected. Choose another, or remove the link.',

  morningOver: 'That morning is already over.',
  alreadyRung: 'This alarm has already rung. Stop it first.',
  usualTimesPassed: 'The usual wake times have already passed this morning.',
  placeDeleted: 'That place was deleted.',
  swapWithItself: 'Choose another morning to swap with.',
  alreadySwapped: 'These two are already swapped. “Put both back” returns them.',
  noLongerSwapped: 'One of the two mornings has changed or is over, so they cannot be put back together.',
  swapSamePlace: 'Both mornings are at the same place already.',

  notSaved: 'That could not be saved. Check that the phone has free space, then try again.',
  dataUnreadable:
    'That was not saved, because your data cannot be opened. Go back to Home for what you can do.',
  bug: 'That was not saved, because of a fault in the app. Your data and your alarm are as they were.',
  notRestored:
    'The backup could not be written. Your data and your alarm are as they were. Check that the phone has free space, then try again.',
  replacedNotKept:
    'What is on this phone could not be kept after all, so nothing was changed. Check that the phone has free space, then try again.',
  restoredButUnplanned: 'The backup is restored, but the app could not plan from it yet.',
  notDeleted: 'Nothing could be deleted. Try again.',
  deletedButStopped: 'Your data is deleted, but the app could not start afresh.',
};

export function faultWords(fault: Fault, hour12 = false): string {
  if (typeof fault === 'string') return WORDS[fault];
  switch (fault.code) {
    case 'nameTaken':
      return `You already have a place called ${fault.name}.`;
    case 'kindNameTaken':
      return `You already have a kind of day called ${fault.name}.`;
    case 'weekdayTimeMissing':
      return `Enter a wake time for ${weekdayName(fault.weekday)}.`;
    case 'tooFarAhead':
      return `Mornings can be changed up to a year ahead, until ${fullDate(fault.lastDate)}.`;
    case 'timePassed':
      return `${formatTime(fault.minutes, hour12)} has already passed today.`;
    case 'swapWithoutPlace':
      return `${shortDate(fault.date)} has no place yet, so there is nothing to swap.`;
    case 'eveningOutOfRange':
      return `Choose a time from ${formatTime(fault.earliest, hour12)} to ${formatTime(fault.latest, hour12)}.`;
  }
}

/** A message for each field that is wrong, for the screens. `form` is about the whole. */
export type FieldErrors = Partial<Record<string, string>>;

export const fieldErrors = (faults: Faults, hour12 = false): FieldErrors =>
  Object.fromEntries(
    Object.entries(faults).flatMap(([field, fault]) => (fault ? [[field, faultWords(fault, hour12)]] : [])),
  );
