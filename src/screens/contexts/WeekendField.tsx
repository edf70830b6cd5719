import { t } from '@lingui/core/macro';

import { Chip, Chips, Field, TimePicker } from '../../components';
import type { Wake } from '../../utils/planning/types';
import { laterWeekend, WEEKEND, weekendWake, withWake } from '../../utils/planning/weekTimes';
import type { TimesProps } from './timesProps';

const SHARING = { flexGrow: 1 };

export function WeekendField({ times, errors, hour12, onChange }: TimesProps) {
  const wake = weekendWake(times);
  const hasTime = typeof wake === 'number';
  const isWrong = hasTime && WEEKEND.some((weekday) => errors[`weekday${weekday}`]);
  const set = (to: Wake | null) => onChange(withWake(times, WEEKEND, to), WEEKEND);
  return (
    <Field label={t`Saturday and Sunday`} error={isWrong ? t`Enter a wake time for the weekend.` : undefined}>
      <Chips label={t`Saturday and Sunday`}>
        <Chip
          label={t({
            message: 'Same',
            comment: 'The weekend’s time is that of weekdays. A button in a row of three: keep it short',
          })}
          selected={wake === null}
          onPress={() => set(null)}
          style={SHARING}
          testID="context-weekend-same"
        />
        <Chip
          label={hasTime && wake < times.defaultWake ? t`Earlier` : t`Later`}
          selected={hasTime}
          onPress={() => hasTime || set(laterWeekend(times))}
          style={SHARING}
          testID="context-weekend-later"
        />
        <Chip
          label={t`No alarm`}
          selected={wake === 'off'}
          onPress={() => set('off')}
          style={SHARING}
          testID="context-weekend-off"
        />
      </Chips>
      {hasTime && (
        <TimePicker
          label={t`Wake time at the weekend`}
          minutes={wake}
          hour12={hour12}
          invalid={isWrong}
          onChange={set}
          testID="context-weekend-wake"
        />
      )}
    </Field>
  );
}
