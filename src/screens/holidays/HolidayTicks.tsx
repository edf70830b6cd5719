import { t } from '@lingui/core/macro';
import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';

import { Fill, Icon, Row, Rows, Section, Text, Touchable } from '../../components';
import { holidayDates } from '../../utils/format/holidays';
import type { ComingHoliday } from '../../utils/holidays';
import { dateOf } from '../../utils/planning/days';

const Line = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: 12px;
  padding: 10px 0;
`;

const Box = styled.View<{ $isTicked: boolean }>`
  width: 24px;
  height: 24px;
  align-items: center;
  justify-content: center;
  border-radius: 7px;
  border-width: 1.5px;
  border-color: ${({ theme }) => theme.colours.soft};
  background-color: ${({ theme, $isTicked }) => ($isTicked ? theme.colours.soft : 'transparent')};
`;

interface RowProps {
  holiday: ComingHoliday;
  from: number;
  isTicked: boolean;
  onPress: () => void;
}

function HolidayRow({ holiday, from, isTicked, onPress }: RowProps) {
  const { fontScale } = useWindowDimensions();
  const { next, more } = holidayDates(holiday, from);
  const detail = [holiday.otherName, more].filter(Boolean).join(' · ');
  return (
    <Line
      role="checkbox"
      aria-checked={isTicked}
      onPress={onPress}
      testID={`holiday-${dateOf(holiday.days[0])}`}
    >
      <Box $isTicked={isTicked}>{isTicked && <Icon name="tick" tone="onFill" size={17} />}</Box>
      <Fill>
        <Row $wrap style={{ rowGap: 0, alignItems: 'baseline' }}>
          <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: 110 * fontScale }}>
            <Text>{holiday.name}</Text>
          </View>
          <Text preset="caption" tone="soft">
            {next}
          </Text>
        </Row>
        {detail !== '' && (
          // A name in Arabic or Hebrew would otherwise stand at the far side.
          <Text preset="caption" tone="soft" style={{ textAlign: 'left' }}>
            {detail}
          </Text>
        )}
      </Fill>
    </Line>
  );
}

interface Props {
  holidays: ComingHoliday[];
  from: number;
  keys: string[];
  onChange: (keys: string[]) => void;
}

export function HolidayTicks({ holidays, from, keys, onChange }: Props) {
  const hasAll = holidays.every(({ key }) => keys.includes(key));
  const toggle = (key: string) =>
    onChange(keys.includes(key) ? keys.filter((each) => each !== key) : [...keys, key].sort());
  const all = {
    label: hasAll
      ? t({ message: 'None', context: 'tick no holidays' })
      : t({ message: 'All', comment: 'Button: tick all holidays' }),
    'aria-label': hasAll ? t`Tick none` : t`Tick all`,
    onPress: () => onChange(hasAll ? [] : holidays.map(({ key }) => key).sort()),
    testID: 'holidays-all',
  };
  return (
    <Section title={t`Which do you have off?`} action={all}>
      <Rows>
        {holidays.map((holiday) => (
          <HolidayRow
            key={holiday.key}
            holiday={holiday}
            from={from}
            isTicked={keys.includes(holiday.key)}
            onPress={() => toggle(holiday.key)}
          />
        ))}
      </Rows>
    </Section>
  );
}
