import { t } from '@lingui/core/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useState } from 'react';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';

import { fullDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { target } from '../../utils/theme/theme';
import { fieldFrame } from './Input';
import { type PickerProps } from './pickerProps';
import { Text } from '../layout/Text';
import { Button } from '../controls/Button';
import { Touchable } from '../controls/Touchable';
import { Dialog } from '../feedback/Dialog';

const Frame = styled(Touchable)<{ $invalid?: boolean }>`
  ${fieldFrame}
`;

const PATTERNS = { time: 'HH:mm', date: 'YYYY-MM-DD' };

/** The phone's own time or date picker. It works in UTC, where no time is skipped and no zone is stale. */
export function Picker({ mode, value, onChange, label, hour12, invalid, large, testID }: PickerProps) {
  const [isChoosing, setIsChoosing] = useState(false);
  const startingPoint = value || (mode === 'time' ? '07:00' : moment().format(PATTERNS.date));
  const shown = moment.utc(startingPoint, PATTERNS[mode]);
  const picker = {
    mode,
    value: shown.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onChange(moment.utc(picked).format(PATTERNS[mode])),
  };

  const written =
    mode === 'time' ? formatTime(shown.hours() * 60 + shown.minutes(), hour12) : fullDate(startingPoint);
  const onIphone = { ...picker, themeVariant: 'dark', accessibilityLabel: label, testID } as const;

  function close(chosen: string) {
    setIsChoosing(false);
    if (chosen !== value) onChange(chosen);
  }

  // An iPhone's picker cannot be empty, and says nothing if what it opens on is already right.
  if (isChoosing) {
    return (
      <Dialog
        title={label}
        onClose={() => close('')}
        actions={
          <Button
            label={t({ message: `Use ${written}`, comment: 'Accepts this time or date' })}
            onPress={() => close(startingPoint)}
            testID="picker-use"
          />
        }
      >
        <DateTimePicker
          {...onIphone}
          display={mode === 'date' ? 'inline' : 'spinner'}
          style={{ alignSelf: 'center' }}
        />
      </Dialog>
    );
  }

  if (Platform.OS === 'ios' && value) {
    const style = { alignSelf: large ? 'center' : 'flex-start', minHeight: target.least } as const;
    return <DateTimePicker {...onIphone} display={large ? 'spinner' : 'compact'} style={style} />;
  }

  const text = value ? written : mode === 'time' ? t`Choose a time` : t`Choose a date`;
  const open = () =>
    Platform.OS === 'ios'
      ? setIsChoosing(true)
      : DateTimePickerAndroid.open({ ...picker, is24Hour: !hour12 });
  if (large && value) {
    return (
      <Touchable aria-label={`${label}, ${text}`} onPress={open} testID={testID}>
        <Text preset="dial" centred numberOfLines={1} adjustsFontSizeToFit>
          {text}
        </Text>
      </Touchable>
    );
  }
  return (
    <Frame $invalid={invalid} aria-label={`${label}, ${text}`} onPress={open} testID={testID}>
      <Text tone={value ? 'text' : 'soft'}>{text}</Text>
    </Frame>
  );
}
