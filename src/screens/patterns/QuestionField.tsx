import { useWindowDimensions } from 'react-native';

import { Chip, Chips, Field, WeekdayPicker } from '../../components';
import { dayOfMonth, nightAndMorning, shortWeekday } from '../../utils/format/dates';
import type { Question } from '../../utils/patterns';
import { addDays } from '../../utils/planning/days';

const WEEK_FITS_FROM = 386;
const IN_HALVES = { flexGrow: 1, flexBasis: '45%', paddingHorizontal: 4 } as const;

interface Props {
  question: Question;
  answer: string | undefined;
  error: string | undefined;
  onAnswer: (value: string | undefined) => void;
}

export function QuestionField({
  question: { key, prompt, form, options, usual },
  answer,
  error,
  onAnswer,
}: Props) {
  const { width, fontScale } = useWindowDimensions();
  if (form === 'weekdays') {
    return (
      <Field label={prompt} error={error}>
        <WeekdayPicker
          label={prompt}
          weekdays={options.map(({ value }) => Number(value))}
          chosen={[Number(answer ?? usual)]}
          single={usual !== undefined}
          onPress={(weekday) => onAnswer(String(weekday) === (usual ?? answer) ? undefined : String(weekday))}
          testID={`pattern-${key}`}
        />
      </Field>
    );
  }
  const isNights = form === 'nights';
  const inColumns = {
    width: width >= WEEK_FITS_FROM * fontScale ? '13.8%' : '23%',
    paddingHorizontal: 0,
  } as const;
  return (
    <Field label={prompt} error={error}>
      <Chips label={prompt} tight={isNights}>
        {options.map(({ value, label = '', context }) => (
          <Chip
            key={value}
            label={isNights ? `${shortWeekday(value)}\n${dayOfMonth(value)}` : label}
            aria-label={isNights ? nightAndMorning(addDays(value, 1)) : undefined}
            colour={context?.colour}
            selected={value === answer}
            style={isNights ? inColumns : key === 'weekends' && IN_HALVES}
            onPress={() => onAnswer(value)}
            testID={`pattern-${key}-${context?.name ?? value}`}
          />
        ))}
      </Chips>
    </Field>
  );
}
