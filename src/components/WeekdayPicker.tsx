import { styled } from 'styled-components/native';

import { shortWeekdayName } from '../utils/format/rules';
import { weekdayName } from '../utils/planning/days';
import { WEEKDAYS } from '../utils/planning/types';
import { FIELD_RADIUS } from './Input';
import { Row } from './layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const Day = styled(Touchable)<{ $on: boolean }>`
  flex-grow: 1;
  max-width: 72px;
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
  return (
    <Row $wrap style={{ gap: 3 }}>
      {WEEKDAYS.map((weekday) => {
        const on = chosen.includes(weekday);
        return (
          <Day
            key={weekday}
            $on={on}
            role="checkbox"
            aria-checked={on}
            aria-label={weekdayName(weekday)}
            testID={`rule-weekday-${weekday}`}
            onPress={() => onChange(WEEKDAYS.filter((day) => (day === weekday ? !on : chosen.includes(day))))}
          >
            <Text preset="caption" tone={on ? 'onFill' : 'text'} centred>
              {shortWeekdayName(weekday)}
            </Text>
          </Day>
        );
      })}
    </Row>
  );
}
