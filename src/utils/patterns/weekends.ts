// The patterns with one main home, and some weekends at another.
import { t } from '@lingui/core/macro';

import { shortDate } from '../format/dates';
import { addDays, weekdayAfter } from '../planning/days';
import {
  type Answers,
  cycleOf,
  FRIDAY,
  nextNight,
  type Option,
  type Pattern,
  type Question,
  type Setting,
  twoContextQuestions,
  twoContexts,
  weekdaysQuestion,
} from './pattern';

/** The nights of a weekend that ends on Sunday evening, and of one that ends on Monday morning. */
const endings = (weekend: string) => [
  {
    nights: 2,
    label: t({
      message: `${weekend}\nto Sunday evening`,
      comment: 'Two lines; weekend is its first date, or “2nd, 4th”',
    }),
  },
  { nights: 3, label: t`${weekend}\nto Monday morning` },
];

/** `choices` are the weekends, each of which is offered with either ending. */
const weekendQuestions = (
  setting: Setting,
  answers: Answers,
  prompt: string,
  choices: Option[],
): Question[] => [
  ...twoContextQuestions(setting, answers, t`Where are those weekends?`, t`And where are the other nights?`),
  {
    key: 'weekends',
    prompt,
    form: 'chips',
    options: choices.flatMap(({ value, label: weekend = '' }) =>
      endings(weekend).map(({ nights, label }) => ({ value: `${value} ${nights}`, label })),
    ),
  },
  weekdaysQuestion('midweek', t`Also a midweek night there, every week?`, [1, 2, 3, 4]),
];

function chosenWeekends({ weekends = '' }: Answers) {
  const [choice = '', nights] = weekends.split(' ');
  return { choice, nights: Number(nights) };
}

export const everyOtherWeekend: Pattern = {
  id: 'everyOtherWeekend',
  cycleName: 'everyOtherWeekend',
  name: () => t`Every other weekend`,
  sample: 'AAAABBAAAAAAAA',
  questions(setting, answers) {
    const fridays = [0, 7].map((days) => addDays(nextNight(setting.firstNight, FRIDAY), days));
    const choices = fridays.map((value) => ({ value, label: shortDate(value) }));
    return weekendQuestions(setting, answers, t`Which is the next one?`, choices);
  },
  rules(setting, answers) {
    const { choice: friday, nights } = chosenWeekends(answers);
    const isThere = (night: number) =>
      night < nights || String(((FRIDAY - 1 + night) % 7) + 1) === answers.midweek;
    const fortnight = Array.from({ length: 14 }, (_, night) => (isThere(night) ? 'A' : 'B')).join('');
    return [cycleOf(fortnight, friday, twoContexts(setting, answers))];
  },
};

export const weekendsOfTheMonth: Pattern = {
  id: 'weekendsOfTheMonth',
  name: () => t`1st, 3rd, 5th or 2nd, 4th weekends`,
  sample: 'AAAABBBAAAAAAA',
  questions: (setting, answers) =>
    weekendQuestions(setting, answers, t`Which weekends, counted by their Friday?`, [
      { value: '135', label: t`1st, 3rd, 5th` },
      { value: '24', label: t`2nd, 4th` },
    ]),
  rules(setting, answers) {
    const [there, home] = twoContexts(setting, answers);
    const { choice, nights } = chosenWeekends(answers);
    const midweek = answers.midweek ? [weekdayAfter(Number(answers.midweek))] : [];
    return [
      {
        type: 'monthlyWeekends',
        contextIds: [there],
        ordinals: [...choice].map(Number),
        weekdays: [6, 7, 1].slice(0, nights),
      },
      ...midweek.map((weekday) => ({ type: 'weekdays' as const, contextIds: [there], weekdays: [weekday] })),
      { type: 'otherwise', contextIds: [home] },
    ];
  },
};
