import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Rows, Section, SectionRow } from '../../components';
import { useOwnHolidays } from '../../hooks/useDayKinds';
import { useSnapshot } from '../../hooks/useSnapshot';
import { dateSpan } from '../../utils/format/dates';
import { rangeDetail } from '../../utils/format/rules';
import { rangesByDate } from '../../utils/format/rangesByDate';
import type { RuleOf } from '../../utils/planning/types';
import { PublicHolidaysRow } from '../holidays/PublicHolidaysRow';
import { KindRow } from '../kinds/KindRow';
import type { Navigation } from '../routes';
import { RulePlaces, RuleRemarks } from '../rules/RuleLines';
import type { Listing } from './listing';
import { useFirstRows } from './useFirstRows';

export function HolidaysAndDates({ from, markOf }: Omit<Listing, 'rules'>) {
  const navigation = useNavigation<Navigation>();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const holidays = useOwnHolidays();
  const { coming, past } = useMemo(() => rangesByDate(rules, from), [rules, from]);
  const [showsPast, setShowsPast] = useState(false);
  const [firstComing, moreComing] = useFirstRows(coming, 'schedule-more-dates');
  const [firstPast, morePast] = useFirstRows(showsPast ? past : [], 'schedule-more-past');
  const add = () => navigation.navigate('Month', { adds: 'break' });

  function rowOf(range: RuleOf<'dateRange'>) {
    const holiday = holidays.find(({ id }) => id === range.dayKindIds?.[0]);
    return (
      <SectionRow
        key={range.id}
        title={dateSpan(range.startDate, range.endDate)}
        detail={holiday?.name ?? rangeDetail(range, hour12)}
        onPress={() =>
          holiday
            ? navigation.navigate('HolidayDates', { dayKindId: holiday.id, id: range.id })
            : navigation.navigate('RuleEditor', { id: range.id })
        }
        testID="schedule-dates"
      >
        <RulePlaces rule={range} />
        <RuleRemarks rule={range} mark={markOf(range.id) === 'ended' ? null : markOf(range.id)} />
      </SectionRow>
    );
  }

  return (
    <Section
      title={t`Holidays and dates`}
      action={
        coming.length > 0
          ? {
              label: t`Add`,
              'aria-label': t`Add dates`,
              icon: 'plus',
              onPress: add,
              testID: 'schedule-add-dates',
            }
          : undefined
      }
    >
      <Rows>
        <PublicHolidaysRow testID="schedule-holidays" />
        {holidays.map((holiday) => (
          <KindRow key={holiday.id} dayKind={holiday} />
        ))}
        {coming.length === 0 && (
          <SectionRow
            title={t`Add a break`}
            detail={t`A week off, a trip, or Christmas at the other place`}
            icon="plus"
            onPress={add}
            testID="schedule-add-dates"
          />
        )}
        {firstComing.map(rowOf)}
        {moreComing}
        <SectionRow
          title={holidays.length > 0 ? t`Add another kind of holiday` : t`Add school holidays`}
          tone={holidays.length > 0 ? 'soft' : undefined}
          icon="plus"
          onPress={() => navigation.navigate('DayKind', { sort: 'holiday' })}
          testID="schedule-add-holidays"
        />
        {past.length > 0 && (
          <SectionRow
            title={t({ message: 'Past', comment: 'Row that unfolds past dates' })}
            tone="soft"
            value={String(past.length)}
            icon={showsPast ? 'up' : 'down'}
            aria-expanded={showsPast}
            onPress={() => setShowsPast(!showsPast)}
            testID="schedule-past"
          />
        )}
        {firstPast.map(rowOf)}
        {morePast}
      </Rows>
    </Section>
  );
}
