// Why something cannot be saved. `format/faults.ts` has the words.

type PlaceFault =
  | 'nameMissing'
  | 'nameTooLong'
  | { code: 'nameTaken'; name: string }
  | 'timeMissing'
  | { code: 'weekdayTimeMissing'; weekday: number }
  | 'tooManyPlaces'
  | 'tooFewPlaces';

type KindFault =
  | 'kindNameMissing'
  | { code: 'kindNameTaken'; name: string }
  | 'tooManyKinds'
  | 'kindMissing'
  | 'kindDeleted'
  | 'regionUnknown'
  | 'holidaysMissing'
  | 'kindCalendarMissing';

type RuleFault =
  | 'tooManyRules'
  | 'secondOtherwise'
  | 'placeMissing'
  | 'placeToReplace'
  | 'unrealDate'
  | 'endBeforeStart'
  | 'weekdaysMissing'
  | 'tooManyWeeks'
  | 'weeksAlike'
  | 'handoverMissing'
  | 'cycleLength'
  | 'cycleStartMissing'
  | 'weekendsMissing'
  | 'weekendMorningsMissing'
  | 'parityPlacesMissing'
  | 'handoverNightMissing'
  | 'firstMorningMissing'
  | 'lastMorningMissing'
  | 'repeatTooLong';

type LinkFault = 'linkMissing' | 'linkPlaceMissing' | 'keywordTooLong' | 'calendarDisconnected';

type ChangeFault =
  | 'morningOver'
  | { code: 'tooFarAhead'; lastDate: string }
  | 'alreadyRung'
  | { code: 'timePassed'; minutes: number }
  | 'usualTimesPassed'
  | 'placeDeleted'
  | 'swapWithItself'
  | 'alreadySwapped'
  | 'noLongerSwapped'
  | { code: 'swapWithoutPlace'; date: string }
  | 'swapSamePlace';

type StorageFault =
  | 'notSaved'
  | 'dataUnreadable'
  | 'bug'
  | 'notRestored'
  | 'replacedNotKept'
  | 'restoredButUnplanned'
  | 'notDeleted'
  | 'deletedButStopped';

export type Fault =
  | PlaceFault
  | KindFault
  | RuleFault
  | LinkFault
  | ChangeFault
  | StorageFault
  | { code: 'eveningOutOfRange'; earliest: number; latest: number };

/** A fault for each field that is wrong. `form` is about the whole. */
export type Faults = Partial<Record<string, Fault>>;

export const hasFaults = (faults: Faults) => Object.values(faults).some(Boolean);
