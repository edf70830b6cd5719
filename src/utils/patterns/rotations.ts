// The patterns in which two homes take turns.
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

const OTHER_NIGHTS = 'And where are the other nights?';

/** Asks for a night, and then where the stay that begins on it is. */
const fromANight =
  (prompt: string, count: number, aside: (night: string) => string = () => '') =>
  (setting: Setting, answers: Answers) => [
    nightsQuestion('night', prompt, setting.firstNight, count),
    ...(answers.night
      ? twoContextQuestions(
          setting,
          answers,
          `Where do you sleep from ${shortDate(answers.night)}${aside(answers.night)}?`,
          OTHER_NIGHTS,
        )
      : []),
  ];

const NEXT_HANDOVER = 'Which night is your next handover?';

export const weekOnWeekOff: Pattern = {
  id: 'weekOnWeekOff',
  cycleName: 'weekOnWeekOff',
  name: 'Week on, week off',
  sample: 'BBBBAAAAAAABBB',
  questions: fromANight(NEXT_HANDOVER, 7),
  rules: (setting, answers) => [
    cycleOf('AAAAAAABBBBBBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

export const threeFourFourThree: Pattern = {
  id: 'threeFourFourThree',
  cycleName: '3-4-4-3',
  name: '3-4-4-3',
  sample: 'AAABBBBAAAABBB',
  questions: fromANight('Which night starts the next round: 3 nights, then 4, 4 and 3?', 14),
  rules: (setting, answers) => [
    cycleOf('AAABBBBAAAABBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

const WEEKEND_NIGHT: Question = {
  ...weekdaysQuestion('weekendNight', 'Which night does the weekend start?', WEEKDAYS),
  usual: String(FRIDAY),
};

/** Within three nights of the coming Friday, so that moving it never hands the weekend to the other home. */
const weekendStart = ({ firstNight }: Setting, { weekendNight = String(FRIDAY) }: Answers) =>
  nextNight(addDays(nextNight(firstNight, FRIDAY), -3), Number(weekendNight));

const weekendQuestion = (setting: Setting, answers: Answers) =>
  `Where is the weekend from ${shortDate(weekendStart(setting, answers))}?`;

const weekStart = (setting: Setting, answers: Answers) => addDays(weekendStart(setting, answers), -4);

export const twoTwoThree: Pattern = {
  id: 'twoTwoThree',
  cycleName: '2-2-3',
  name: '2-2-3',
  sample: 'AABBAAABBAABBB',
  questions: (setting, answers) => [
    ...twoContextQuestions(setting, answers, weekendQuestion(setting, answers), OTHER_NIGHTS),
    WEEKEND_NIGHT,
  ],
  rules: (setting, answers) => [
    cycleOf('AABBAAABBAABBB', weekStart(setting, answers), twoContexts(setting, answers)),
  ],
};

export const twoTwoFiveFive: Pattern = {
  id: 'twoTwoFiveFive',
  cycleName: '2-2-5-5',
  name: '2-2-5-5',
  sample: 'AABBAAAAABBBBB',
  questions(setting, answers) {
    const pair = twoContexts(setting, answers);
    const night = (index: number) => weekdayName(weekdayOfDate(addDays(weekStart(setting, answers), index)));
    const sharing = setting.contexts.filter(({ id }) => pair.includes(id));
    return [
      ...twoContextQuestions(
        setting,
        answers,
        `Where are ${night(0)} and ${night(1)} nights?`,
        `And ${night(2)} and ${night(3)} nights?`,
      ),
      ...(answers.first && sharing.length === 2
        ? [contextQuestion('weekend', weekendQuestion(setting, answers), sharing)]
        : []),
      WEEKEND_NIGHT,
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

export const oddAndEvenWeeks: Pattern = {
  id: 'oddAndEvenWeeks',
  name: 'Odd and even weeks',
  sample: 'AAAAAAABBBBBBB',
  questions: fromANight(
    NEXT_HANDOVER,
    7,
    (night) => `, in week ${weekOf(night)} (${weekOf(night) % 2 ? 'odd' : 'even'})`,
  ),
  rules(setting, { night = '', ...answers }) {
    const pair = twoContexts(setting, answers);
    const contextIds = weekOf(night) % 2 === 1 ? pair : pair.reverse();
    return [{ type: 'weekParity', contextIds, handoverWeekday: weekdayOfDate(night) }];
  },
};
