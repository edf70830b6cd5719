import { counted } from '../format/dates';
import { addDays, dayNumber, daysBetween, isoWeekOf, modulo } from '../planning/days';
import { MAX_CYCLE_DAYS } from '../planning/ruleTypes/cycle';
import { MORNINGS_AHEAD } from '../planning/types';
import {
  type Answers,
  contextQuestion,
  nextNight,
  type Pattern,
  type PatternRule,
  type Setting,
} from './pattern';
import { oddAndEvenWeeks, threeFourFourThree, twoTwoFiveFive, twoTwoThree, weekOnWeekOff } from './rotations';
import { everyOtherWeekend, weekendsOfTheMonth } from './weekends';

export type { Answers, Pattern, PatternRule, Question, Setting } from './pattern';

const CYCLE_LENGTHS = [2, 3, 4, 6, 8, 7, 14, 21, 28, 42, 56, MAX_CYCLE_DAYS];

const paintMyOwn: Pattern = {
  id: 'paintMyOwn',
  name: 'Paint my own',
  sample: '',
  questions: ({ contexts }) => [
    {
      key: 'length',
      prompt: 'How long until it repeats?',
      form: 'chips',
      options: CYCLE_LENGTHS.map((nights) => ({
        value: String(nights),
        label: nights % 7 === 0 ? counted(nights / 7, 'week') : counted(nights, 'night'),
      })),
    },
    contextQuestion('first', 'Where are most of those nights?', contexts),
  ],
  rules: ({ firstNight }, { length, first = '' }) => [
    {
      type: 'cycle',
      anchorDate: addDays(firstNight, 1),
      contextIds: Array<string>(Number(length)).fill(first),
    },
  ],
};

export const NO_PATTERN: Pattern = {
  id: 'none',
  name: 'No pattern',
  sample: '',
  questions: () => [],
  rules: () => [],
};

export const PATTERNS: Pattern[] = [
  weekOnWeekOff,
  twoTwoThree,
  twoTwoFiveFive,
  threeFourFourThree,
  everyOtherWeekend,
  weekendsOfTheMonth,
  oddAndEvenWeeks,
  paintMyOwn,
];

/** The questions as they stand, without any answer that an earlier one has made impossible. */
export function interview(pattern: Pattern, setting: Setting, given: Answers) {
  const answers: Answers = {};
  let questions = pattern.questions(setting, answers);
  for (let index = 0; index < questions.length; index++) {
    const { key = '', options = [] } = questions[index] ?? {};
    if (!options.some(({ value }) => value === given[key])) continue;
    answers[key] = given[key];
    questions = pattern.questions(setting, answers);
  }
  const unanswered = questions.find(({ key, optional }) => !optional && answers[key] === undefined);
  return { questions, answers, unanswered, rules: unanswered ? null : pattern.rules(setting, answers) };
}

/** The cycle with the next context in turn for this morning, and for all that repeat it. */
export function repainted(
  cycle: PatternRule,
  morning: string,
  { contexts }: Pick<Setting, 'contexts'>,
): PatternRule {
  const position = modulo(daysBetween(cycle.anchorDate ?? morning, morning), cycle.contextIds.length);
  const next = (id: string | null) =>
    contexts[(contexts.findIndex((each) => each.id === id) + 1) % contexts.length];
  return {
    ...cycle,
    contextIds: cycle.contextIds.map((id, index) => (index === position ? (next(id)?.id ?? id) : id)),
  };
}

/** The first night of the next stay in a week 53, which another odd week follows. It looks six years ahead. */
export function doubleOddWeek(handoverWeekday: number, from: string): string | null {
  for (let night = nextNight(addDays(from, -14), handoverWeekday); ; night = addDays(night, 7)) {
    if (isoWeekOf(dayNumber(night)) === 53) return night;
    if (daysBetween(from, night) > 6 * MORNINGS_AHEAD) return null;
  }
}
