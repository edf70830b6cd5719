import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import moment from 'moment';
import { Platform } from 'react-native';
import { styled } from 'styled-components/native';

import { fullDate } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { target } from '../../utils/theme/theme';
import { fieldFrame } from './Input';
import { type PickerProps } from './pickerProps';
import { Text } from '../layout/Text';
import { Touchable } from '../controls/Touchable';

const Frame = styled(Touchable)<{ $invalid?: boolean }>`
  ${fieldFrame}
`;

const PATTERNS = { time: 'HH:mm', date: 'YYYY-MM-DD' };

/** The phone's own time or date picker. It works in UTC, where no time is skipped and no zone is stale. */
export function Picker({ mode, value, onChange, label, hour12, invalid, large, testID }: PickerProps) {
  const startingPoint = value || (mode === 'time' ? '07:00' : moment().format(PATTERNS.date));
  const shown = moment.utc(startingPoint, PATTERNS[mode]);
  const picker = {
    mode,
    value: shown.toDate(),
    timeZoneName: 'UTC',
    onValueChange: (_event: unknown, picked: Date) => onChange(moment.utc(picked).format(PATTERNS[mode])),
  };

  if (Platform.OS === 'ios' && value) {
    const style = { alignSelf: large ? 'center' : 'flex-start', minHeight: target.least } as const;
    return (
      <DateTimePicker
        {...picker}
        display={large ? 'spinner' : 'compact'}
        themeVariant="dark"
        accessibilityLabel={label}
        style={style}
        testID={testID}
      />
    );
  }

  const written =
    mode === 'time' ? formatTime(shown.hours() * 60 + shown.minutes(), hour12) : fullDate(startingPoint);
  const text = value ? written : `Choose a ${mode}`;
  const open = () =>
    Platform.OS === 'ios'
      ? onChange(startingPoint)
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
