import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { SectionList } from 'react-native';

import { Choice, Intro, Note, Page, pageContent, Stack, Text } from '../../components';
import { FREE_HISTORY_DAYS, type HistoryRow, useHistory, useHistoryLock } from '../../hooks/useHistory';
import { useFailure, useSnapshot } from '../../hooks/useSnapshot';
import { dateSpan, mondayOf } from '../../utils/format/dates';
import { addDays } from '../../utils/planning/days';
import { space } from '../../utils/theme/theme';
import { FailureView } from '../failure/FailureView';
import type { ScreenProps } from '../routes';
import { PastMorning } from './PastMorning';

function byWeek(rows: HistoryRow[]) {
  const weeks: { key: string; data: HistoryRow[] }[] = [];
  for (const row of rows) {
    const week = weeks.at(-1);
    if (week && row.date >= week.key) week.data.push(row);
    else weeks.push({ key: mondayOf(row.date), data: [row] });
  }
  return weeks;
}

function weekTitle(monday: string, thisMonday: string): string {
  if (monday === thisMonday) return t`This week`;
  return addDays(monday, 7) === thisMonday ? t`Last week` : dateSpan(monday, addDays(monday, 6));
}

export function HistoryScreen({ navigation }: ScreenProps<'History'>) {
  const { rows, status, loadMore } = useHistory();
  const { isLocked, hidesMornings } = useHistoryLock();
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const thisMonday = useSnapshot(({ now }) => mondayOf(now.date));
  const weeks = useMemo(() => byWeek(rows), [rows]);
  const failure = useFailure();
  if (failure) return <FailureView problem={failure.problem} />;
  return (
    <Page title={t`History`} onBack={navigation.goBack}>
      <SectionList
        tabIndex={0}
        sections={weeks}
        keyExtractor={({ date, turn }) => `${date} ${turn}`}
        initialNumToRender={16}
        windowSize={7}
        stickySectionHeadersEnabled={false}
        contentContainerStyle={pageContent}
        onEndReached={status === 'more' ? loadMore : undefined}
        renderSectionHeader={({ section }) => (
          <Text preset="strong" role="heading" style={{ marginBottom: space.s }}>
            {weekTitle(section.key, thisMonday)}
          </Text>
        )}
        renderItem={({ item, index, section }) => (
          <PastMorning
            row={item}
            hour12={hour12}
            first={index === 0}
            last={index === section.data.length - 1}
          />
        )}
        ListEmptyComponent={
          status === 'complete' && !hidesMornings ? (
            <Stack style={{ marginTop: 2 * space.xl, marginBottom: space.xl }}>
              <Intro
                title={t`No mornings yet`}
              >{t`Each morning appears here once it is over, whether it rang or not.`}</Intro>
            </Stack>
          ) : null
        }
        ListFooterComponent={
          status === 'failed' ? (
            <Note action={{ label: t`Retry`, onPress: loadMore }}>{t`History could not be read.`}</Note>
          ) : isLocked && status === 'complete' ? (
            <Choice
              label={t`Older than ${FREE_HISTORY_DAYS} days`}
              hint={t`Every morning is kept. The subscription shows them all.`}
              leadingIcon="clock"
              icon="lock"
              onPress={() => navigation.navigate('Paywall', { wanted: 'wholeHistory' })}
              testID="history-locked"
            />
          ) : null
        }
      />
    </Page>
  );
}
