import { plural } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import equal from 'fast-deep-equal';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName, Text, Touchable, WeekdayHeader } from '../../components';
import type { MonthTitle } from '../../utils/format/monthRows';
import { space, target } from '../../utils/theme/theme';
import type { Navigation } from '../routes';

/** More would push the month's own weeks off the screen. */
const MOST_LISTED = 3;

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.m,
    minHeight: target.least,
    marginTop: space.xs,
  },
  title: { flexGrow: 1 },
  holidays: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 12,
    maxWidth: '100%',
    paddingVertical: space.xs,
  },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.xs, maxWidth: '100%' },
});

function Link({
  label,
  icon,
  ...press
}: {
  label: string;
  icon: IconName;
  onPress: () => void;
  testID: string;
}) {
  return (
    <Touchable {...press} style={styles.link}>
      <Text preset="caption">{label}</Text>
      <Icon name={icon} tone="soft" size={14} />
    </Touchable>
  );
}

/** A month's name, its public holidays, its own holidays and breaks, each of which opens, and the weekdays. */
export const MonthHeading = memo(function MonthHeading({
  title,
  holidays,
  breaks,
  ownHolidays,
  firstWeekday,
}: MonthTitle & { firstWeekday: number }) {
  const navigation = useNavigation<Navigation>();
  const [isUnfolded, setIsUnfolded] = useState(false);
  const count = breaks.length;
  return (
    <>
      <View style={styles.line}>
        <Text preset="context" role="heading" aria-level={2} style={styles.title}>
          {title}
        </Text>
        {holidays.length > 0 && (
          <View style={styles.holidays} testID="month-holidays">
            {holidays.map((holiday) => (
              <View key={holiday} style={styles.link}>
                <Icon name="sun" tone="soft" size={16} />
                <Text preset="caption" tone="soft">
                  {holiday}
                </Text>
              </View>
            ))}
          </View>
        )}
        {ownHolidays.map(({ label, dayKindId, ruleId }) => (
          <Link
            key={`${ruleId} ${label}`}
            label={label}
            icon="next"
            onPress={() =>
              ruleId
                ? navigation.navigate('HolidayDates', { dayKindId, id: ruleId })
                : navigation.navigate('DayKind', { sort: 'holiday', id: dayKindId })
            }
            testID="month-open-holiday"
          />
        ))}
        {count > MOST_LISTED && !isUnfolded ? (
          <Link
            label={plural(count, { one: '# break', other: '# breaks' })}
            icon="down"
            onPress={() => setIsUnfolded(true)}
            testID="month-more-breaks"
          />
        ) : (
          breaks.map(({ id, label }) => (
            <Link
              key={id}
              label={label}
              icon="next"
              onPress={() => navigation.navigate('RuleEditor', { id })}
              testID="month-open-break"
            />
          ))
        )}
      </View>
      <WeekdayHeader firstWeekday={firstWeekday} />
    </>
  );
}, equal);
