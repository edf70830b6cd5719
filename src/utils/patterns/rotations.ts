// The patterns in which two homes take turns.
import { t } from '@lingui/core/macro';

import { shortDate, weekdayName } from '../format/dates';
import { addDays, dayNumber, isoWeekOf, weekdayOfDate } from '../planning/days';
import { WEEKDAYS } from '../planning/types';
import {
  type Answers,
  contextQuestion,
  cycleOf,
  FRIDAY,
  nextNight,
  nightsQuestion,
  type Pattern,
  type Question,
  type Setting,
  twoContextQuestions,
  twoContexts,
  weekdaysQuestion,
} from './pattern';

const otherNights = () => t`And where are the other nights?`;

function whereFrom(night: string) {
  const date = shortDate(night);
  return t`Where do you sleep from ${date}?`;
}

/** Asks for a night, and then where the stay that begins on it is. */
const fromANight =
  (prompt: () => string, count: number, where = whereFrom) =>
  (setting: Setting, answers: Answers) => [
    nightsQuestion('night', prompt(), setting.firstNight, count),
    ...(answers.night ? twoContextQuestions(setting, answers, where(answers.night), otherNights()) : []),
  ];

const whichHandover = () => t`Which night is your next handover?`;

export const weekOnWeekOff: Pattern = {
  id: 'weekOnWeekOff',
  cycleName: 'weekOnWeekOff',
  name: () => t`Week on, week off`,
  sample: 'BBBBAAAAAAABBB',
  questions: fromANight(whichHandover, 7),
  rules: (setting, answers) => [
    cycleOf('AAAAAAABBBBBBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

export const threeFourFourThree: Pattern = {
  id: 'threeFourFourThree',
  cycleName: '3-4-4-3',
  name: () => '3-4-4-3',
  sample: 'AAABBBBAAAABBB',
  questions: fromANight(() => t`Which night starts the next round: 3 nights, then 4, 4 and 3?`, 14),
  rules: (setting, answers) => [
    cycleOf('AAABBBBAAAABBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

const weekendNightQuestion = (): Question => ({
  ...weekdaysQuestion('weekendNight', t`Which night does the weekend start?`, WEEKDAYS),
  usual: String(FRIDAY),
});

/** Within three nights of the coming Friday, so that moving it never hands the weekend to the other home. */
const weekendStart = ({ firstNight }: Setting, { weekendNight = String(FRIDAY) }: Answers) =>
  nextNight(addDays(nextNight(firstNight, FRIDAY), -3), Number(weekendNight));

function weekendQuestion(setting: Setting, answers: Answers) {
  const date = shortDate(weekendStart(setting, answers));
  return t`Where is the weekend from ${date}?`;
}

const weekStart = (setting: Setting, answers: Answers) => addDays(weekendStart(setting, answers), -4);

export const twoTwoThree: Pattern = {
  id: 'twoTwoThree',
  cycleName: '2-2-3',
  name: () => '2-2-3',
  sample: 'AABBAAABBAABBB',
  questions: (setting, answers) => [
    ...twoContextQuestions(setting, answers, weekendQuestion(setting, answers), otherNights()),
    weekendNightQuestion(),
  ],
  rules: (setting, answers) => [
    cycleOf('AABBAAABBAABBB', weekStart(setting, answers), twoContexts(setting, answers)),
  ],
};

export const twoTwoFiveFive: Pattern = {
  id: 'twoTwoFiveFive',
  cycleName: '2-2-5-5',
  name: () => '2-2-5-5',
  sample: 'AABBAAAAABBBBB',
  questions(setting, answers) {
    const pair = twoContexts(setting, answers);
    const night = (index: number) => weekdayName(weekdayOfDate(addDays(weekStart(setting, answers), index)));
    const [weekday1, weekday2, weekday3, weekday4] = [night(0), night(1), night(2), night(3)];
    const sharing = setting.contexts.filter(({ id }) => pair.includes(id));
    return [
      ...twoContextQuestions(
        setting,
        answers,
        t`Where are ${weekday1} and ${weekday2} nights?`,
        t`And ${weekday3} and ${weekday4} nights?`,
      ),
      ...(answers.first && sharing.length === 2
        ? [contextQuestion('weekend', weekendQuestion(setting, answers), sharing)]
        : []),
      weekendNightQuestion(),
    ];
  },
  rules: (setting, answers) => [
    cycleOf(
      answers.weekend === answers.first ? 'AABBAAAAABBBBB' : 'AABBBBBAABBAAA',
      weekStart(setting, answers),
      twoContexts(setting, answers),
    ),
  ],
};

const weekOf = (night: string) => isoWeekOf(dayNumber(night));

function whereFromWeek(night: string) {
  const [date, week] = [shortDate(night), weekOf(night)];
  return week % 2
    ? t`Where do you sleep from ${date}, in week ${week} (odd)?`
    : t`Where do you sleep from ${date}, in week ${week} (even)?`;
}

export const oddAndEvenWeeks: Pattern = {
  id: 'oddAndEvenWeeks',
  name: () => t`Odd and even weeks`,
  sample: 'AAAAAAABBBBBBB',
  questions: fromANight(whichHandover, 7, whereFromWeek),
  rules(setting, { night = '', ...answers }) {
    const pair = twoContexts(setting, answers);
    const contextIds = weekOf(night) % 2 === 1 ? pair : pair.reverse();
    return [{ type: 'weekParity', contextIds, handoverWeekday: weekdayOfDate(night) }];
  },
};
