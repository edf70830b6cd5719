import { t } from '@lingui/core/macro';
import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { Button, Chip, Chips, ConfirmDiscard, Fill, Page, Remark, Row } from '../../components';
import { useOwnHolidays } from '../../hooks/useDayKinds';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { MonthRow } from '../../utils/format/monthRows';
import { alarmKept } from '../../utils/format/reasons';
import type { ScreenProps } from '../routes';
import { Conflicts } from './Conflicts';
import { EarlyEvents } from './EarlyEvents';
import { MonthList } from './MonthList';
import { SpanPrompt } from './SpanPrompt';
import { type Span, useDateChoice } from './useDateChoice';

export function MonthScreen({ navigation, route: { params } }: ScreenProps<'Month'>) {
  const from = useFirstMorning();
  const isKept = useSnapshot(({ morning }) => morning?.kept);
  const list = useRef<FlatList<MonthRow>>(null);
  const isOnlyForAdding = params?.adds === 'break';
  const [isAdding, setIsAdding] = useState(isOnlyForAdding);
  const holidays = useOwnHolidays();
  const [dayKindId, setDayKindId] = useState(params?.dayKindId);
  const holiday = holidays.find(({ id }) => id === dayKindId);
  const { chosen, choose, clear } = useDateChoice(edit);
  const { discarding, leave } = useLeaveGuard(chosen.length > 0);
  const open = (date: string) => navigation.navigate('Change', { date });

  function edit(span: Span) {
    const go = isOnlyForAdding ? navigation.replace : navigation.push;
    const openEditor = () =>
      holiday
        ? go('HolidayDates', { dayKindId: holiday.id, span })
        : go('RuleEditor', { isBreak: true, ...span });
    if (isOnlyForAdding) return leave(openEditor);
    setIsAdding(false);
    openEditor();
  }

  const cancel = isOnlyForAdding ? navigation.goBack : () => setIsAdding(false);
  return (
    <Page
      title={isAdding ? (holiday?.name ?? t`Add a break`) : t`Your mornings`}
      onBack={isAdding && chosen.length === 0 ? cancel : navigation.goBack}
      footer={
        isAdding ? (
          <>
            {holidays.length > 0 && (
              <Chips label={t`What these dates are`} scrolls>
                <Chip
                  label={t`A break`}
                  selected={!holiday}
                  onPress={() => setDayKindId(undefined)}
                  testID="month-adds-break"
                />
                {holidays.map(({ id, name }) => (
                  <Chip
                    key={id}
                    label={name}
                    selected={id === dayKindId}
                    onPress={() => setDayKindId(id)}
                    testID={`month-adds-${name}`}
                  />
                ))}
              </Chips>
            )}
            <SpanPrompt first={chosen[0]} onUndo={clear} onCancel={cancel} />
          </>
        ) : (
          <Row>
            <Fill>
              <Button
                label={holidays.length > 0 ? t`Add dates` : t`Add a break`}
                kind="quiet"
                onPress={() => setIsAdding(true)}
                testID="month-break"
              />
            </Fill>
            <Fill>
              <Button
                label={t`Today`}
                kind="quiet"
                onPress={() => list.current?.scrollToOffset({ offset: 0 })}
              />
            </Fill>
          </Row>
        )
      }
    >
      <MonthList ref={list} onPress={isAdding ? choose : open} chosen={isAdding ? chosen : undefined}>
        <Conflicts from={from} onPress={open} />
        <EarlyEvents />
        {isKept && (
          <Remark icon="info" tone="answer">
            {alarmKept()}
          </Remark>
        )}
      </MonthList>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
