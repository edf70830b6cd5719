/** In the order they are offered: the first three stay apart under common colour blindness. */
export const CONTEXT_COLOURS = ['amber', 'sky', 'iris', 'teal', 'rose', 'lemon'] as const;
export type ContextColour = (typeof CONTEXT_COLOURS)[number];

/** 1 is Monday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7] as const;

/** Minutes after midnight, or no alarm. */
export type Wake = number | 'off';

/** A place where one sleeps. The screens call it a place. */
export interface Context {
  id: string;
  name: string;
  defaultWake: number;
  weekdayWake: Partial<Record<number, Wake | null>>;
  colour: ContextColour;
  createdAt: string;
}

export type RuleType = 'alternatingWeeks' | 'weekdays' | 'dateRange';

/** Dates (YYYY-MM-DD) and weekdays name the morning, not the night before. */
export interface Rule {
  id: string;
  order: number;
  type: RuleType;
  /** One per week of the cycle, or just one. Null where the context was deleted. */
  contextIds: (string | null)[];
  anchorDate: string | null;
  weekdays: number[] | null;
  startDate: string | null;
  endDate: string | null;
  enabled: boolean;
}

/** Weakest first. Undoing a decision uncovers the one beneath it. */
export const DECISION_SOURCES = ['prompt', 'override', 'skip'] as const;
export type DecisionSource = (typeof DECISION_SOURCES)[number];

/** An answer with neither context nor time is "No alarm". */
export interface Decision {
  date: string;
  source: DecisionSource;
  contextId: string | null;
  wakeMinutes: number | null;
}

export interface PlanInputs {
  contexts: Context[];
  rules: Rule[];
  decisions: Decision[];
  /** Writes times in reasons as 6:15 AM. */
  hour12?: boolean;
}

export type PlanSource = 'auto' | DecisionSource;

export type Plan = { date: string; source: PlanSource; contextId: string | null; reason: string } & (
  | { kind: 'alarm'; wakeMinutes: number }
  | { kind: 'off'; wakeMinutes: null }
  | { kind: 'ask'; wakeMinutes: null }
);
