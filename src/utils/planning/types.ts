import type { Reason } from './reasons';

/** In the order they are offered: the first three stay apart under common colour blindness. */
export const CONTEXT_COLOURS = ['amber', 'sky', 'iris', 'teal', 'rose', 'lemon'] as const;
export type ContextColour = (typeof CONTEXT_COLOURS)[number];

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** How many mornings are planned, from the one that Home shows. */
export const MORNINGS_AHEAD = 366;

/** Minutes after midnight, or no alarm. */
export type Wake = number | 'off';

/** From soft to harsh. */
export const PLACE_SOUNDS = ['dawn', 'chimes', 'pulse', 'siren'] as const;
export type PlaceSound = (typeof PLACE_SOUNDS)[number];

/** A place where one sleeps. The screens call it a place. */
export interface Context {
  id: string;
  name: string;
  defaultWake: number;
  weekdayWake: Partial<Record<number, Wake | null>>;
  /** The own time of a weekday that is off, for when it is switched on again. */
  wakeBeforeOff?: Partial<Record<number, number>>;
  colour: ContextColour;
  /** Without one, the phone's standard sound rings. */
  sound?: PlaceSound;
  vibratesFirst?: boolean;
  createdAt: string;
}

export const DAY_KIND_SORTS = ['holiday', 'shift'] as const;
export type DayKindSort = (typeof DAY_KIND_SORTS)[number];

/** `sunday` is that place's own Sunday. */
export type KindWake = Wake | 'sunday';

/** A kind of day changes a morning's time, and never its place. A holiday only delays or silences it. */
export interface DayKind {
  id: string;
  name: string;
  sort: DayKindSort;
  /** By context. One that is missing is "as usual". */
  wakes: Partial<Record<string, KindWake>>;
}

/** In place of a kind's id in a change: "Wake as usual". */
export const NO_KIND = 'none';

/** An all-day event from Friday to Sunday: those mornings, those nights, or the two nights between. */
export const ALL_DAY_MEANINGS = ['mornings', 'nights', 'handovers'] as const;
export type AllDayMeaning = (typeof ALL_DAY_MEANINGS)[number];

/** The events that mark a rule's context: those of a calendar, those with a keyword, or those with both. */
export interface Link {
  calendarSourceId?: string | null;
  keyword?: string | null;
  allDay?: AllDayMeaning | null;
}

/** Dates (YYYY-MM-DD) and weekdays name the morning, not the night before. */
interface RuleBase extends Link {
  id: string;
  order: number;
  enabled: boolean;
  /** Null where the context was deleted. */
  contextIds: (string | null)[];
  /** Only in a rule that gives kinds of day, whose `contextIds` is empty. Read as that would be; null is no kind. */
  dayKindIds?: (string | null)[] | null;
  /** Without a start, a rule also runs backwards. Both ends are included. */
  startDate?: string | null;
  endDate?: string | null;
  /** The ids of the later patterns' rules. A repeating rule stops when the first of them begins. */
  replacedBy?: string[] | null;
}

export const RANGE_REPEATS = ['yearly', 'evenYears', 'oddYears'] as const;
export type RangeRepeat = (typeof RANGE_REPEATS)[number];

/** What each type of rule adds. `ruleTypes/index.ts` says what each does. */
interface RuleFields {
  /** A context for each week from the anchor. With no weekdays it covers them all. */
  alternatingWeeks: { anchorDate: string; weekdays?: number[] | null };
  weekdays: { weekdays: number[] };
  /** A context for each morning from the anchor. */
  cycle: { anchorDate: string };
  /** A weekend counts by its Friday's place in the month. Its weekdays are among 5, 6, 7 and 1. */
  monthlyWeekends: { ordinals: number[]; weekdays: number[] };
  /** The contexts for odd and even ISO weeks. The handover weekday names a stay's first night. */
  weekParity: { handoverWeekday: number };
  /** With a `wake` it is a break, and then needs no context. */
  dateRange: {
    startDate: string;
    endDate: string;
    wake?: Wake | null;
    /** In a break at 06:40, a Sunday that is usually 08:00 stays at 08:00. */
    keepsLater?: boolean | null;
    /** Shifts do not ring in this break. */
    overShifts?: boolean | null;
    name?: string | null;
    repeat?: RangeRepeat | null;
  };
  /** The usual place, or the kind of a day without a shift. */
  otherwise: unknown;
  /** A link alone. */
  calendar: unknown;
}

export type RuleType = keyof RuleFields;
export type RuleOf<Type extends RuleType> = RuleBase & { type: Type } & RuleFields[Type];
export type Rule = { [Type in RuleType]: RuleOf<Type> }[RuleType];

/** A rule as the editor holds it: any field may be missing, or left over from another type. */
export interface RuleDraft extends RuleBase {
  type: RuleType;
  anchorDate?: string | null;
  weekdays?: number[] | null;
  ordinals?: number[] | null;
  handoverWeekday?: number | null;
  wake?: Wake | null;
  keepsLater?: boolean | null;
  overShifts?: boolean | null;
  name?: string | null;
  repeat?: RangeRepeat | null;
}

/** Weakest first. A date's decisions are applied in this order. */
export const DECISION_SOURCES = ['prompt', 'override', 'skip'] as const;
export type DecisionSource = (typeof DECISION_SOURCES)[number];

/** An answer with neither context nor time is "No alarm". */
export interface Decision {
  date: string;
  source: DecisionSource;
  contextId: string | null;
  wakeMinutes: number | null;
  /** A kind that replaces all others that morning. A decision that has one decides nothing else. */
  dayKindId?: string | null;
}

/** What rings on a morning whose question goes unanswered. */
export type Unanswered = 'off' | 'earliest' | { contextId: string };

/** The local minutes that a date loses when the clocks go forward. */
export interface ClockGap {
  date: string;
  start: number;
  length: number;
}

/** For each day number, the sorts of event on it, as a sum of the flags in `eventMarks.ts`. */
export type DayMarks = Record<string, number>;

/** What one rule's link has found in one calendar. There is none until it has been read on this phone. */
export interface LinkMarks {
  sourceId: string;
  ruleId: string;
  /** The first and last day number of each stretch that its reads have covered. */
  covered: [number, number][];
  days: DayMarks;
}

export interface CalendarInputs {
  sourceIds: string[];
  links: LinkMarks[];
}

/** An alarm that stays although the calendar has changed, because its owner may be asleep. */
export interface ProtectedAlarm {
  date: string;
  contextId: string | null;
  wakeMinutes: number;
  /** The outcome that it keeps away. An edit that gives the morning any other takes effect. */
  against: string;
  /** It keeps a changed morning's alarm, such as one with another place whose shift the calendar has moved. */
  isOverChange?: boolean;
}

export interface PlanInputs {
  contexts: Context[];
  rules: Rule[];
  decisions: Decision[];
  dayKinds?: DayKind[];
  /** The day numbers of the public holidays that the user has off. */
  publicHolidays?: { dayKindId: string; days: number[] } | null;
  unanswered?: Unanswered;
  calendars?: CalendarInputs;
  protectedAlarms?: ProtectedAlarm[];
  clockGaps?: ClockGap[];
}

export type PlanSource = 'auto' | DecisionSource;

/** What a morning should do. Mornings that do the same share one object, so it has no date. */
export interface Plan {
  kind: 'alarm' | 'off' | 'ask';
  source: PlanSource;
  contextId: string | null;
  /** Null for no alarm. A morning that asks has a time if it rings even without an answer. */
  wakeMinutes: number | null;
  reason: Reason;
  /** When it really rings, where the wake time falls in a clock gap. */
  movedTo?: number;
  /** The break that the morning lies in. */
  inBreak?: { id: string; wake: Wake; keepsLater: boolean; overShifts: boolean };
  /** The morning's kinds, shifts first, whether or not they change its time. */
  dayKinds?: DayKind[];
  /** For a question that a calendar event raised: the contexts that it is between. */
  candidates?: string[];
  /** It asks without sound, and its alarm stays meanwhile. */
  isProtected?: boolean;
  /** For a protected alarm whose place has stayed: what the calendar now wants. */
  changedTo?: Wake;
  /** For a decided morning: the plan without that decision. */
  beneath?: Plan;
}
