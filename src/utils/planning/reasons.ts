// Why a morning does what it does. `format/reasons.ts` has the words.

/** The cycles that have a name. */
export type CycleName = '2-2-3' | '2-2-5-5' | '3-4-4-3' | 'weekOnWeekOff' | 'everyOtherWeekend';

/** Which rule decided. It holds nothing that the user has typed. */
export type RuleReason =
  | { code: 'alternatingWeeks' | 'monthlyWeekends' | 'weekParity' | 'dateRange' | 'otherwise' | 'calendar' }
  | { code: 'weekdays'; weekday: number }
  | { code: 'cycle'; name: CycleName | null; nights: number };

/** A reason that names places takes them from its plan: `contextId`, or else the `candidates` in order. */
export type Reason =
  | RuleReason
  | { code: 'ruleAndEvent'; rule: RuleReason }
  | { code: 'dayOff'; weekday: number }
  | { code: 'dayKind'; dayKindId: string }
  | {
      code: 'inBreak' | 'laterInBreak' | 'changed' | 'answered' | 'answeredNoAlarm' | 'skipped' | 'alarmKept';
    }
  | { code: QuestionCode };

/** Why a morning asks. */
export type QuestionCode =
  | 'noRule'
  | 'placeDeleted'
  | 'calendarUnread'
  | 'ruleAgainstEvent'
  | 'usualAgainstEvent'
  | 'eventsDisagree'
  | 'unsureEvent'
  | 'calendarMoved'
  | 'calendarChanged';
