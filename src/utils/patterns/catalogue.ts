// Every pattern on offer, and how its questions are put.
import { t } from '@lingui/core/macro';

import {
  type Answers,
  contextQuestion,
  type Pattern,
  type PatternRule,
  type Setting,
  twoContextQuestions,
} from './pattern';
import { oddAndEvenWeeks, threeFourFourThree, twoTwoFiveFive, twoTwoThree, weekOnWeekOff } from './rotations';
import { everyOtherWeekend, weekendsOfTheMonth } from './weekends';

const usualPlace = (_setting: Setting, { first = '' }: Answers): PatternRule[] => [
  { type: 'otherwise', contextIds: [first] },
];

export const mostlyOnePlace: Pattern = {
  id: 'mostlyOnePlace',
  name: () => t`Mostly one place`,
  sample: 'AAAAAAAAABAAAA',
  questions: ({ contexts }) => [contextQuestion('first', t`Where do you usually sleep?`, contexts)],
  rules: usualPlace,
};

/** Its form adds the link. */
export const inMyCalendar: Pattern = {
  id: 'inMyCalendar',
  name: () => t`It’s in my calendar`,
  sample: 'ABBAAAABBBAABA',
  questions: (setting, answers) =>
    twoContextQuestions(
      setting,
      answers,
      t`Where do you usually sleep?`,
      t`And where, when the calendar has an event?`,
    ),
  rules: usualPlace,
};

export const NO_PATTERN: Pattern = {
  id: 'none',
  name: () => t`No pattern`,
  sample: '',
  questions: () => [],
  rules: () => [],
};

/** Its form adds the cycle. */
export const paintMyOwn: Pattern = { ...NO_PATTERN, id: 'paintMyOwn', name: () => t`Paint my own` };

export const PATTERNS: Pattern[] = [
  weekOnWeekOff,
  twoTwoThree,
  twoTwoFiveFive,
  threeFourFourThree,
  everyOtherWeekend,
  weekendsOfTheMonth,
  oddAndEvenWeeks,
  mostlyOnePlace,
  inMyCalendar,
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
