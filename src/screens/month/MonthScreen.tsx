import { useCallback, useMemo, useRef } from 'react';
import { FlatList } from 'react-native';

import {
  Button,
  Fill,
  GridKey,
  Page,
  pageContent,
  Remark,
  Row,
  Stack,
  Text,
  WeekdayHeader,
  WeekRow,
} from '../../components';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGridLook } from '../../hooks/useGridLook';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { type MonthRow, monthRows } from '../../utils/format/monthRows';
import { ALARM_KEPT } from '../../utils/format/reasons';
import { space } from '../../utils/theme/theme';
import type { ScreenProps } from '../routes';
import { Conflicts } from './Conflicts';

/** A title and the first weeks are drawn at once, and the rest of the year in the frames after. */
const FIRST_ROWS = 6;

export function MonthScreen({ navigation }: ScreenProps<'Month'>) {
  const from = useFirstMorning();
  const plans = useSnapshot((snapshot) => snapshot.plans);
  const rules = useSnapshot((snapshot) => snapshot.rules);
  const isKept = useSnapshot(({ morning }) => morning?.kept);
  const firstWeekday = useFirstWeekday();
  const open = useCallback((date: string) => navigation.navigate('Change', { date }), [navigation]);
  const look = useGridLook('day', open);
  const rows = useMemo(() => monthRows(from, plans, rules, firstWeekday), [from, plans, rules, firstWeekday]);
  const list = useRef<FlatList<MonthRow>>(null);

  const renderRow = useCallback(
    ({ item }: { item: MonthRow }) =>
      'week' in item ? (
        <WeekRow week={item.week} look={look} selected={from} />
      ) : (
        <Stack $gap="xs" style={{ marginTop: space.m }}>
          <Text preset="strong" role="heading" aria-level={2}>
            {item.title}
          </Text>
          {item.ranges.length > 0 && (
            <Text preset="caption" tone="soft">
              {item.ranges.join(' · ')}
            </Text>
          )}
          <WeekdayHeader firstWeekday={firstWeekday} />
        </Stack>
      ),
    [look, from, firstWeekday],
  );

  return (
    <Page
      title="Your mornings"
      onBack={navigation.goBack}
      footer={
        <Row>
          <Fill>
            <Button
              label="Add a break"
              kind="quiet"
              onPress={() => navigation.navigate('RuleEditor', { isBreak: true })}
              testID="month-break"
            />
          </Fill>
          <Fill>
            <Button label="Today" kind="quiet" onPress={() => list.current?.scrollToOffset({ offset: 0 })} />
          </Fill>
        </Row>
      }
    >
      <FlatList
        ref={list}
        data={rows}
        renderItem={renderRow}
        initialNumToRender={FIRST_ROWS}
        maxToRenderPerBatch={FIRST_ROWS}
        contentContainerStyle={pageContent}
        ListHeaderComponent={
          <Stack $gap="s">
            <GridKey contexts={look.contexts} />
            <Conflicts from={from} onPress={open} />
            {isKept && (
              <Remark icon="info" tone="answer">
                {ALARM_KEPT}
              </Remark>
            )}
          </Stack>
        }
      />
    </Page>
  );
}
