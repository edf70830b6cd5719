import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Chip, Choice, Field, IconButton, Row, Text, TimePicker } from '../../components';
import { exceptionsInWords } from '../../utils/format/contexts';
import { capitalise, shortWeekdayName, weekdayName } from '../../utils/format/dates';
import { type Wake, WEEKDAYS } from '../../utils/planning/types';
import { withWake } from '../../utils/planning/weekTimes';
import { target } from '../../utils/theme/theme';
import type { TimesProps } from './timesProps';

function Day({ weekday, times, errors, hour12, onChange }: TimesProps & { weekday: number }) {
  const { fontScale } = useWindowDimensions();
  const wake = times.weekdayWake[weekday] ?? null;
  const error = errors[`weekday${weekday}`];
  const set = (to: Wake | null) => onChange(withWake(times, [weekday], to), [weekday]);
  return (
    <Field error={error}>
      <Row $wrap>
        <Chip
          label={capitalise(shortWeekdayName(weekday))}
          aria-label={t`Alarm on ${{ weekday: weekdayName(weekday) }}`}
          role="checkbox"
          selected={wake !== 'off'}
          onPress={() => set(wake === 'off' ? (times.wakeBeforeOff?.[weekday] ?? null) : 'off')}
          style={{ minWidth: 68 * fontScale }}
          testID={`context-weekday-on-${weekday}`}
        />
        <Row $gap="xs" style={{ flexGrow: 1, flexBasis: 100 * fontScale + target.least }}>
          <View style={{ flex: 1 }}>
            {wake === 'off' ? (
              <Text tone="soft" style={{ paddingHorizontal: 12 }}>{t`No alarm`}</Text>
            ) : (
              <TimePicker
                label={t`Wake time on ${{ weekday: weekdayName(weekday) }}`}
                minutes={wake ?? times.defaultWake}
                hour12={hour12}
                invalid={Boolean(error)}
                onChange={set}
                testID={`context-weekday-wake-${weekday}`}
              />
            )}
          </View>
          <View style={{ width: target.least }}>
            {typeof wake === 'number' && (
              <IconButton
                icon="undo"
                label={t`Usual time on ${{ weekday: weekdayName(weekday) }}`}
                onPress={() => set(null)}
              />
            )}
          </View>
        </Row>
      </Row>
    </Field>
  );
}

/** A row that opens into the seven mornings. It stays open, so that no wrong entry can be out of sight. */
export function SingleDays(props: TimesProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Choice
        label={t`Single days`}
        hint={exceptionsInWords(props.times, props.hour12) || t`Another time, or no alarm, on one day`}
        icon="down"
        aria-expanded={false}
        onPress={() => setIsOpen(true)}
        testID="context-days"
      />
    );
  }
  return (
    <Field label={t`Single days`} hint={t`Tap a day to switch its alarm off or on.`}>
      {WEEKDAYS.map((weekday) => (
        <Day key={weekday} weekday={weekday} {...props} />
      ))}
    </Field>
  );
}
