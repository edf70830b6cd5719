import { addDays, modulo, weekdayOfDate } from '../planning/days';
import type { CycleName } from '../planning/reasons';
import type { Context, RuleDraft } from '../planning/types';

/** A pattern is chosen in nights. `firstNight` is the one before the morning from which it holds. */
export interface Setting {
  contexts: Context[];
  firstNight: string;
}

/** The value chosen for each question's key. */
export type Answers = Partial<Record<string, string>>;

export interface Option {
  value: string;
  /** A night or a weekday needs none. */
  label?: string;
  context?: Context;
}

export interface Question {
  key: string;
  prompt: string;
  /** `nights` are a row of dates, and `weekdays` a row of weekday numbers. */
  form: 'chips' | 'nights' | 'weekdays';
  options: Option[];
  optional?: boolean;
  /** What an optional question comes to without an answer. */
  usual?: string;
}

export type PatternRule = Omit<RuleDraft, 'id' | 'order' | 'enabled'>;

export interface Pattern {
  id: string;
  /** What the planner calls the cycle that it makes. */
  cycleName?: CycleName;
  name(): string;
  /** A fortnight of nights from a Monday, for its card. */
  sample: string;
  /** What it cannot know. A question may depend on the answers before it. */
  questions(setting: Setting, answers: Answers): Question[];
  /** Asked for only once every question is answered. */
  rules(setting: Setting, answers: Answers): PatternRule[];
}

export const FRIDAY = 5;

/** The first night with this weekday, from the given one on. */
export const nextNight = (night: string, weekday: number) =>
  addDays(night, modulo(weekday - weekdayOfDate(night), 7));

export const nightsQuestion = (key: string, prompt: string, from: string, count: number): Question => ({
  key,
  prompt,
  form: 'nights',
  options: Array.from({ length: count }, (_, day) => ({ value: addDays(from, day) })),
});

export const weekdaysQuestion = (key: string, prompt: string, weekdays: readonly number[]): Question => ({
  key,
  prompt,
  form: 'weekdays',
  options: weekdays.map((weekday) => ({ value: String(weekday) })),
  optional: true,
});

export const contextQuestion = (key: string, prompt: string, contexts: Context[]): Question => ({
  key,
  prompt,
  form: 'chips',
  options: contexts.map((context) => ({ value: context.id, label: context.name, context })),
});

const besides = ({ contexts }: Setting, { first }: Answers) => contexts.filter(({ id }) => id !== first);

/** Asks for the `first` context. With only two, the other goes without saying. */
export function twoContextQuestions(
  setting: Setting,
  answers: Answers,
  first: string,
  second: string,
): Question[] {
  const asksSecond = setting.contexts.length > 2 && answers.first !== undefined;
  return [
    contextQuestion('first', first, setting.contexts),
    ...(asksSecond ? [contextQuestion('second', second, besides(setting, answers))] : []),
  ];
}

export function twoContexts(setting: Setting, answers: Answers): [first: string, second: string] {
  const others = besides(setting, answers);
  return [answers.first ?? '', (others.length === 1 ? others[0]?.id : answers.second) ?? ''];
}

/** A cycle from its nights: A is the first context, and B the second. */
export const cycleOf = (
  nights: string,
  firstNight: string,
  [first, second]: [string, string],
): PatternRule => ({
  type: 'cycle',
  anchorDate: addDays(firstNight, 1),
  contextIds: [...nights].map((night) => (night === 'A' ? first : second)),
});
