// The one grid of mornings: Home's strip, the month and every preview.
import { t } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { Fragment, memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import {
  type CellStyle,
  cellWords,
  type GridMorning,
  type Outline,
  outlineOf,
  type Week,
  weeksOf,
} from '../../utils/format/cells';
import { shiftBandsOf, shiftOutlineOf } from '../../utils/format/shiftBands';
import { staysOf } from '../../utils/format/stays';
import { shortWeekdayName } from '../../utils/format/dates';
import { addDays, dayNumber, isoWeekOf, modulo } from '../../utils/planning/days';
import { space } from '../../utils/theme/theme';
import { Text as Caption } from '../layout/Text';
import { MAX_TEXT_SCALE } from './gridSizes';
import { EmptyCell, MorningCell } from './MorningCell';
import { StayBand } from './StayBand';

const styles = StyleSheet.create({
  // Wider than the column around it, so that a cell is at least 40 points on the smallest phone.
  row: { flexDirection: 'row', marginHorizontal: -space.s },
  dates: { flex: 1, flexDirection: 'row' },
  weekNumber: { width: 18, paddingTop: 8, fontSize: 10, textAlign: 'center' },
  weekday: { flex: 1, fontSize: 12, lineHeight: 18, textAlign: 'center' },
});

export interface GridLook extends CellStyle {
  onPress?: (date: string) => void;
  /** The bands are shifts, which `contexts` then lists. */
  showsShifts?: boolean;
  /** Each cell's id is this and its date. */
  testID?: string;
}

interface RowProps<Morning = GridMorning> {
  week: Week<Morning>;
  look: GridLook;
  /** The date with a frame. */
  selected?: string;
  /** While dates are being chosen: those that are, which are filled. */
  chosen?: string[];
}

const DrawnWeek = memo(function DrawnWeek({ week, look, selected, chosen }: RowProps<Outline>) {
  const { colours } = useTheme();
  const number = isoWeekOf(dayNumber(week.start) + 3);
  const stays = (look.showsShifts ? shiftBandsOf : staysOf)(week, look.contexts);
  return (
    <View style={styles.row}>
      {!look.isStrip && (
        <Text
          aria-label={t`Week ${number}`}
          role="heading"
          aria-level={3}
          allowFontScaling={false}
          style={[styles.weekNumber, { color: colours.soft }]}
        >
          {number}
        </Text>
      )}
      <View style={styles.dates}>
        {week.mornings.map((morning, column) => {
          const date = addDays(week.start, column);
          if (!morning) return <EmptyCell key={date} />;
          // A band follows the date of its first evening, so that a screen reader meets it there.
          const own = stays.filter(({ left }) => Math.floor(left) === column);
          return (
            <Fragment key={date}>
              <MorningCell
                date={date}
                words={cellWords(date, morning, look)}
                selected={date === selected}
                chosen={chosen?.includes(date)}
                onPress={look.onPress}
                testID={look.testID && `${look.testID}-${date}`}
              />
              {own.map((stay) => (
                <StayBand key={stay.left} {...stay} />
              ))}
            </Fragment>
          );
        })}
      </View>
    </View>
  );
}, equal);

/** Hands on only what shows in this week, so that a tap draws no other week again. */
export function WeekRow({ week: { start, mornings, after }, look, selected, chosen }: RowProps) {
  const end = addDays(start, 6);
  const outline = look.showsShifts ? shiftOutlineOf : outlineOf;
  const isInWeek = (date: string) => date >= start && date <= end;
  return (
    <DrawnWeek
      week={{
        start,
        mornings: mornings.map((plan) => plan && outline(plan)),
        after: after && outline(after),
      }}
      look={look}
      selected={selected && isInWeek(selected) ? selected : undefined}
      chosen={chosen?.filter(isInWeek)}
    />
  );
}

export function WeekdayHeader({ firstWeekday }: { firstWeekday: number }) {
  const color = useTheme().colours.soft;
  return (
    <View aria-hidden style={styles.row}>
      <View style={{ width: styles.weekNumber.width }} />
      {[0, 1, 2, 3, 4, 5, 6].map((index) => (
        <Text key={index} maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.weekday, { color }]}>
          {shortWeekdayName(modulo(firstWeekday - 1 + index, 7) + 1)}
        </Text>
      ))}
    </View>
  );
}

interface GridProps extends Omit<RowProps, 'week'> {
  title?: string;
  from: string;
  plans: GridMorning[];
  /** The morning after the last. Without it, the last evening has no band. */
  after?: GridMorning;
  firstWeekday: number;
}

export function MorningGrid({ title, from, plans, after, firstWeekday, ...row }: GridProps) {
  return (
    <View>
      {title && (
        <Caption preset="caption" tone="soft">
          {title}
        </Caption>
      )}
      <WeekdayHeader firstWeekday={firstWeekday} />
      {weeksOf(from, plans, firstWeekday, after).map((week) => (
        <WeekRow key={week.start} week={week} {...row} />
      ))}
    </View>
  );
}
