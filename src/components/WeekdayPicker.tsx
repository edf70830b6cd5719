import { useWindowDimensions } from 'react-native';
import { styled } from 'styled-components/native';

import { shortWeekdayName } from '../utils/format/rules';
import { weekdayName } from '../utils/planning/days';
import { WEEKDAYS } from '../utils/planning/types';
import { space, target } from '../utils/theme/theme';
import { FIELD_RADIUS } from './Input';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Face = styled.View<{ $on: boolean }>`
  min-height: ${target.least}px;
  margin: 2px;
  justify-content: center;
  border-radius: ${FIELD_RADIUS}px;
  background-color: ${({ theme, $on }) => ($on ? theme.colours.soft : theme.colours.card)};
`;

export function WeekdayPicker({
  chosen,
  onChange,
}: {
  chosen: number[];
  onChange: (weekdays: number[]) => void;
}) {
  const { width, fontScale } = useWindowDimensions();
  const fitsOneRow = width - 2 * space.m >= 7 * target.least * fontScale;
  return (
    <Row $wrap style={{ gap: 0 }}>
      {WEEKDAYS.map((weekday) => {
        const on = chosen.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-checked={on}
            aria-label={weekdayName(weekday)}
            onPress={() => onChange(WEEKDAYS.filter((day) => (day === weekday ? !on : chosen.includes(day))))}
            style={{ width: fitsOneRow ? '14.28%' : '25%' }}
            testID={`rule-weekday-${weekday}`}
          >
            <Face $on={on}>
              <Text preset="caption" tone={on ? 'onFill' : 'text'} centred>
                {shortWeekdayName(weekday)}
              </Text>
            </Face>
          </Touchable>
        );
      })}
    </Row>
  );
}
