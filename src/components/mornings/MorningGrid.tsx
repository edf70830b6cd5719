// The one grid of mornings: Home's strip, the month and every preview.
import equal from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { type CellStyle, cellWords, type Week, weeksOf } from '../../utils/format/cells';
import { addDays, dayNumber, isoWeekOf, modulo, weekdayName } from '../../utils/planning/days';
import type { Plan } from '../../utils/planning/types';
import { space } from '../../utils/theme/theme';
import { Text as Caption } from '../layout/Text';
import { EmptyCell, MorningCell } from './MorningCell';

const styles = StyleSheet.create({
  // Wider than the column around it, so that a cell is at least 40 points on the smallest phone.
  row: { flexDirection: 'row', marginHorizontal: -space.s },
  weekNumber: { width: 18, alignSelf: 'center', fontSize: 11, textAlign: 'center' },
  weekday: { flex: 1, fontSize: 12, lineHeight: 18, textAlign: 'center' },
});

export interface GridLook extends CellStyle {
  /** Is given the morning's date, also where the cells are nights. */
  onPress?: (date: string) => void;
  /** Each cell's id is this and its morning's date. */
  testID?: string;
}

interface RowProps {
  week: Week;
  look: GridLook;
  selected?: string;
  /** Mornings that get a dot, in place of those that the user has changed. */
  marked?: string[];
}

export const WeekRow = memo(function WeekRow({ week, look, selected, marked }: RowProps) {
  const { colours } = useTheme();
  const middle = dayNumber(week.start) + 3 - (look.variant === 'nights' ? 1 : 0);
  return (
    <View style={styles.row}>
      {look.variant !== 'strip' && (
        <Text
          aria-label={`Week ${isoWeekOf(middle)}`}
          role="heading"
          aria-level={3}
          allowFontScaling={false}
          style={[styles.weekNumber, { color: colours.soft }]}
        >
          {isoWeekOf(middle)}
        </Text>
      )}
      {week.plans.map((plan, index) => {
        const date = addDays(week.start, index);
        if (!plan) return <EmptyCell key={date} />;
        return (
          <MorningCell
            key={date}
            date={date}
            words={cellWords(date, plan, look, marked?.includes(date))}
            selected={date === selected}
            onPress={look.onPress}
            testID={look.testID && `${look.testID}-${date}`}
          />
        );
      })}
    </View>
  );
}, equal);

export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }) {
  const color = useTheme().colours.soft;
  return (
    <View aria-hidden style={styles.row}>
      <View style={{ width: styles.weekNumber.width }} />
      {[0, 1, 2, 3, 4, 5, 6].map((index) => (
        <Text key={index} allowFontScaling={false} style={[styles.weekday, { color }]}>
          {weekdayName(modulo(firstWeekday - 1 + index, 7) + 1).charAt(0)}
        </Text>
      ))}
    </View>
  );
}

interface GridProps extends Omit<RowProps, 'week'> {
  title?: string;
  from: string;
  plans: Plan[];
  firstWeekday: number;
}

export function MorningGrid({ title, from, plans, firstWeekday, ...row }: GridProps) {
  // A night's column is that of the day before its morning.
  const firstMorning = row.look.variant === 'nights' ? (firstWeekday % 7) + 1 : firstWeekday;
  return (
    <View>
      {title && (
        <Caption preset="caption" tone="soft">
          {title}
        </Caption>
      )}
      <WeekdayHeader firstWeekday={firstWeekday} />
      {weeksOf(from, plans, firstMorning).map((week) => (
        <WeekRow key={week.start} week={week} {...row} />
      ))}
    </View>
  );
}
