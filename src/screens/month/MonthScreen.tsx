import { useRef, useState } from 'react';
import type { FlatList } from 'react-native';

import { Button, ConfirmDiscard, Fill, Page, Remark, Row } from '../../components';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import type { MonthRow } from '../../utils/format/monthRows';
import { ALARM_KEPT } from '../../utils/format/reasons';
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
  const { chosen, choose, clear } = useDateChoice(editBreak);
  const { discarding, leave } = useLeaveGuard(chosen.length > 0);
  const open = (date: string) => navigation.navigate('Change', { date });

  function editBreak(span: Span) {
    const newBreak = { isBreak: true, ...span };
    if (isOnlyForAdding) return leave(() => navigation.replace('RuleEditor', newBreak));
    setIsAdding(false);
    navigation.navigate('RuleEditor', newBreak);
  }

  const cancel = isOnlyForAdding ? navigation.goBack : () => setIsAdding(false);
  return (
    <Page
      title={isAdding ? 'Add a break' : 'Your mornings'}
      onBack={isAdding && chosen.length === 0 ? cancel : navigation.goBack}
      footer={
        isAdding ? (
          <SpanPrompt first={chosen[0]} onUndo={clear} onCancel={cancel} />
        ) : (
          <Row>
            <Fill>
              <Button
                label="Add a break"
                kind="quiet"
                onPress={() => setIsAdding(true)}
                testID="month-break"
              />
            </Fill>
            <Fill>
              <Button
                label="Today"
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
            {ALARM_KEPT}
          </Remark>
        )}
      </MonthList>
      {discarding && <ConfirmDiscard {...discarding} />}
    </Page>
  );
}
