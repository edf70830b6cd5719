import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { Rows, Section, SectionRow } from '../../components';
import { useSnapshot } from '../../hooks/useSnapshot';
import { dateSpan } from '../../utils/format/dates';
import { rangeDetail } from '../../utils/format/rules';
import { rangesByDate } from '../../utils/format/rangesByDate';
import type { RuleOf } from '../../utils/planning/types';
import { PublicHolidaysRow } from '../holidays/PublicHolidaysRow';
import type { Navigation } from '../routes';
import { RulePlaces, RuleRemarks } from '../rules/RuleLines';
import type { Listing } from './listing';
import { useFirstRows } from './useFirstRows';

export function HolidaysAndDates({ rules, from, markOf }: Listing) {
  const navigation = useNavigation<Navigation>();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const { coming, past } = useMemo(() => rangesByDate(rules, from), [rules, from]);
  const [showsPast, setShowsPast] = useState(false);
  const [firstComing, moreComing] = useFirstRows(coming, 'schedule-more-dates');
  const [firstPast, morePast] = useFirstRows(showsPast ? past : [], 'schedule-more-past');
  const add = () => navigation.navigate('Month', { adds: 'break' });

  const rowOf = (range: RuleOf<'dateRange'>) => (
    <SectionRow
      key={range.id}
      title={dateSpan(range.startDate, range.endDate)}
      detail={rangeDetail(range, hour12)}
      onPress={() => navigation.navigate('RuleEditor', { id: range.id })}
      testID="schedule-dates"
    >
      <RulePlaces rule={range} />
      <RuleRemarks rule={range} mark={markOf(range.id) === 'ended' ? null : markOf(range.id)} />
    </SectionRow>
  );

  return (
    <Section
      title="Holidays and dates"
      action={
        coming.length > 0
          ? {
              label: 'Add',
              'aria-label': 'Add a break',
              icon: 'plus',
              onPress: add,
              testID: 'schedule-add-dates',
            }
          : undefined
      }
    >
      <Rows>
        <PublicHolidaysRow testID="schedule-holidays" />
        {coming.length === 0 && (
          <SectionRow
            title="Add a break"
            detail="A week off, a trip, or Christmas at the other place"
            icon="plus"
            onPress={add}
            testID="schedule-add-dates"
          />
        )}
        {firstComing.map(rowOf)}
        {moreComing}
        {past.length > 0 && (
          <SectionRow
            title="Past"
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
