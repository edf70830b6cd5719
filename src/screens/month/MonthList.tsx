import { t } from '@lingui/core/macro';
import { type ReactNode, type Ref, useMemo } from 'react';
import { FlatList } from 'react-native';

import { GridKey, pageContent, Stack, Text, WeekRow } from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { Place } from '../../utils/format/cells';
import { type MonthRow, monthRows } from '../../utils/format/monthRows';
import type { Plan } from '../../utils/planning/types';
import { MonthHeading } from './MonthHeading';

/** A title and the first weeks are drawn at once, and the rest of the year in the frames after. */
const FIRST_ROWS = 6;

interface Props {
  onPress: (date: string) => void;
  /** While dates are being chosen: those that are. */
  chosen?: string[];
  /** While shifts are being tapped: the year with them, whose bands are these shifts. */
  withShifts?: { plans: Plan[]; shifts: Place[] };
  /** Notes above the first month. */
  children?: ReactNode;
  ref?: Ref<FlatList<MonthRow>>;
}

/** The coming year, month by month, for opening a morning or for choosing dates. */
export function MonthList({ onPress, chosen, withShifts, children, ref }: Props) {
  const from = useFirstMorning();
  const plans = useSnapshot((snapshot) => withShifts?.plans ?? snapshot.plans);
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const sorts = useSnapshot(({ dayKinds }) => [...new Set(dayKinds.map(({ sort }) => sort))]);
  const firstWeekday = useFirstWeekday();
  const usual = useGridLook('day', onPress);
  const look = withShifts ? { ...usual, contexts: withShifts.shifts, showsShifts: true } : usual;
  const rows = useMemo(
    () => monthRows(from, plans, rules, firstWeekday, look.holidays),
    [from, plans, rules, firstWeekday, look.holidays],
  );
  return (
    <FlatList
      ref={ref}
      data={rows}
      renderItem={({ item }) =>
        'week' in item ? (
          <WeekRow week={item.week} look={look} selected={from} chosen={chosen} />
        ) : (
          <MonthHeading
            title={item.title}
            holidays={item.holidays}
            breaks={item.breaks}
            ownHolidays={item.ownHolidays}
            firstWeekday={firstWeekday}
          />
        )
      }
      initialNumToRender={FIRST_ROWS}
      maxToRenderPerBatch={FIRST_ROWS}
      contentContainerStyle={pageContent}
      ListHeaderComponent={
        <Stack $gap="xs">
          <Text preset="caption" tone="soft">
            {withShifts
              ? t`Pick a shift below, then tap its mornings. A second tap takes one back.`
              : t`A band is where you sleep, from evening to morning.`}
          </Text>
          <GridKey
            contexts={look.contexts}
            sorts={withShifts ? sorts.filter((sort) => sort !== 'shift') : sorts}
          />
          {children}
        </Stack>
      }
    />
  );
}
