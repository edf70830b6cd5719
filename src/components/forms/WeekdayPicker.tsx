import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { capitalise, shortWeekdayName, weekdayName } from '../../utils/format/dates';
import { WEEKDAYS } from '../../utils/planning/types';
import { space, target } from '../../utils/theme/theme';
import { Touchable } from '../controls/Touchable';
import { Row } from '../layout/boxes';
import { Text } from '../layout/Text';
import { FIELD_RADIUS } from './Input';

const Face = styled.View<{ $on: boolean }>`
  min-height: ${target.least}px;
  margin: 2px;
  justify-content: center;
  border-radius: ${FIELD_RADIUS}px;
  border-width: 1.5px;
  border-color: ${({ theme, $on }) => ($on ? theme.colours.soft : theme.colours.line)};
  background-color: ${({ theme, $on }) => ($on ? theme.colours.soft : theme.colours.card)};
`;

interface Props {
  label: string;
  /** The weekdays to offer, in their order. */
  weekdays?: readonly number[];
  chosen: readonly number[];
  /** Only one can be chosen. */
  single?: boolean;
  onPress: (weekday: number) => void;
  /** Each day's own id is this and its number. */
  testID: string;
}

export function WeekdayPicker({ label, weekdays = WEEKDAYS, chosen, single, onPress, testID }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width - 2 * space.m >= 7 * target.least * fontScale;
  return (
    <Row $wrap role={single ? 'radiogroup' : 'group'} aria-label={label} style={{ gap: 0 }}>
      {weekdays.map((weekday) => {
        const on = chosen.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role={single ? 'radio' : 'checkbox'}
            aria-checked={on}
            aria-label={weekdayName(weekday)}
            onPress={() => onPress(weekday)}
            style={{ width: fitsOneRow ? '14.28%' : '25%' }}
            testID={`${testID}-${weekday}`}
          >
            <Face $on={on}>
              <Text preset="label" tone={on ? 'onFill' : 'soft'} centred>
                {capitalise(shortWeekdayName(weekday))}
              </Text>
            </Face>
          </Touchable>
        );
      })}
    </Row>
  );
}
