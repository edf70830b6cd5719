// The patterns in which two homes take turns.
import { shortDate } from '../format/dates';
import { addDays, dayNumber, isoWeekOf, weekdayOfDate } from '../planning/days';
import {
  type Answers,
  contextQuestion,
  cycleOf,
  FRIDAY,
  nextNight,
  nightsQuestion,
  type Pattern,
  type Setting,
  twoContextQuestions,
  twoContexts,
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
  name: 'Week on, week off',
  sample: 'BBBBAAAAAAABBB',
  questions: fromANight(NEXT_HANDOVER, 7),
  rules: (setting, answers) => [
    cycleOf('AAAAAAABBBBBBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

export const threeFourFourThree: Pattern = {
  id: 'threeFourFourThree',
  name: '3-4-4-3',
  sample: 'AAABBBBAAAABBB',
  questions: fromANight('Which night starts the next round: 3 nights, then 4, 4 and 3?', 14),
  rules: (setting, answers) => [
    cycleOf('AAABBBBAAAABBB', answers.night ?? '', twoContexts(setting, answers)),
  ],
};

const weekendQuestion = ({ firstNight }: Setting) =>
  `Where is the weekend from ${shortDate(nextNight(firstNight, FRIDAY))}?`;

const mondayBeforeTheWeekend = ({ firstNight }: Setting) => addDays(nextNight(firstNight, FRIDAY), -4);

export const twoTwoThree: Pattern = {
  id: 'twoTwoThree',
  name: '2-2-3',
  sample: 'AABBAAABBAABBB',
  questions: (setting, answers) =>
    twoContextQuestions(setting, answers, weekendQuestion(setting), OTHER_NIGHTS),
  rules: (setting, answers) => [
    cycleOf('AABBAAABBAABBB', mondayBeforeTheWeekend(setting), twoContexts(setting, answers)),
  ],
};

export const twoTwoFiveFive: Pattern = {
  id: 'twoTwoFiveFive',
  name: '2-2-5-5',
  sample: 'AABBAAAAABBBBB',
  questions(setting, answers) {
    const pair = twoContexts(setting, answers);
    const sharing = setting.contexts.filter(({ id }) => pair.includes(id));
    return [
      ...twoContextQuestions(
        setting,
        answers,
        'Where are Monday and Tuesday nights?',
        'And Wednesday and Thursday nights?',
      ),
      ...(answers.first && sharing.length === 2
        ? [contextQuestion('weekend', weekendQuestion(setting), sharing)]
        : []),
    ];
  },
  rules: (setting, answers) => [
    cycleOf(
      answers.weekend === answers.first ? 'AABBAAAAABBBBB' : 'AABBBBBAABBAAA',
      mondayBeforeTheWeekend(setting),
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
