import type { MessageDescriptor } from '@lingui/core';
import { msg, t } from '@lingui/core/macro';
import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Fill, type IconName, Remark, Row, Text } from '../../components';
import type { HistoryRow } from '../../hooks/useHistory';
import { dayOfMonth, fullDate, shortWeekday } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { radius, space, type Tone } from '../../utils/theme/theme';

const OUTCOMES: Record<HistoryRow['outcome'], [words: MessageDescriptor, icon: IconName, tone: Tone]> = {
  rang: [msg({ message: 'rang', context: 'how a past morning’s alarm ended' }), 'tick', 'armed'],
  upEarly: [msg({ message: 'up early', context: 'how a past morning’s alarm ended' }), 'sun', 'armed'],
  missed: [msg({ message: 'missed', context: 'how a past morning’s alarm ended' }), 'warning', 'failed'],
  notArmed: [msg({ message: 'not armed', context: 'how a past morning’s alarm ended' }), 'warning', 'failed'],
  unknown: [msg({ message: 'unknown', context: 'how a past morning’s alarm ended' }), 'question', 'answer'],
  skipped: [msg({ message: 'skipped', context: 'how a past morning’s alarm ended' }), 'bellOff', 'soft'],
  noAlarm: [msg({ message: 'no alarm', context: 'how a past morning’s alarm ended' }), 'bellOff', 'soft'],
};
const SOURCES: Record<NonNullable<HistoryRow['source']>, MessageDescriptor> = {
  auto: msg({ message: 'auto', context: 'what decided a past morning' }),
  prompt: msg({ message: 'prompt', context: 'what decided a past morning' }),
  override: msg({ message: 'override', context: 'what decided a past morning' }),
  skip: msg({ message: 'your choice', context: 'what decided a past morning' }),
};

const Frame = styled(Row)<{ $first: boolean; $last: boolean }>`
  margin-bottom: ${({ $last }) => ($last ? space.l : 1)}px;
  padding: 12px ${space.m}px;
  border-top-left-radius: ${({ $first }) => ($first ? radius : 0)}px;
  border-top-right-radius: ${({ $first }) => ($first ? radius : 0)}px;
  border-bottom-left-radius: ${({ $last }) => ($last ? radius : 0)}px;
  border-bottom-right-radius: ${({ $last }) => ($last ? radius : 0)}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

const Badge = styled.View`
  padding: 0 ${space.s}px;
  border-radius: ${space.s}px;
  background-color: ${({ theme }) => theme.colours.line};
`;

function outcomeOf({ outcome, snoozes }: HistoryRow): [string, IconName, Tone] {
  const [words, icon, tone] = OUTCOMES[outcome];
  if (snoozes === 0) return [t(words), icon, tone];
  const snoozed = t`snoozed ×${snoozes}`;
  return outcome === 'rang' ? [snoozed, 'moon', tone] : [`${t(words)}, ${snoozed}`, icon, tone];
}

interface Props {
  row: HistoryRow;
  hour12: boolean;
  first: boolean;
  last: boolean;
}

export const PastMorning = memo(function PastMorning({ row, hour12, first, last }: Props) {
  const [words, icon, tone] = outcomeOf(row);
  const time = row.wakeMinutes === null ? null : formatTime(row.wakeMinutes, hour12);
  const where = row.contextName ?? (row.source === null ? t`Not answered` : t`No place`);
  const source = row.source ? t(SOURCES[row.source]) : row.contextName && t`not answered`;
  const spoken = [fullDate(row.date), time, where, row.dayKindName, source, words].filter(Boolean).join(', ');
  return (
    <Frame
      $gap="m"
      $first={first}
      $last={last}
      accessible
      role="group"
      aria-label={spoken}
      testID="history-row"
    >
      <View style={{ minWidth: 34 }}>
        <Text preset="caption" tone="soft" centred>
          {shortWeekday(row.date)}
        </Text>
        <Text preset="strong" centred>
          {dayOfMonth(row.date)}
        </Text>
      </View>
      <Fill style={{ gap: 2 }}>
        <Row>
          <Text preset="strong" tone={row.contextColour ?? 'soft'} style={{ flexGrow: 1 }}>
            {where}
          </Text>
          {time && <Text style={{ flexShrink: 0, fontVariant: ['tabular-nums'] }}>{time}</Text>}
        </Row>
        {row.dayKindName && (
          <Text preset="caption" tone="soft">
            {row.dayKindName}
          </Text>
        )}
        <Row $wrap style={{ justifyContent: 'space-between', rowGap: 0 }}>
          <Remark icon={icon} tone={tone}>
            {words}
          </Remark>
          {source && row.source !== 'auto' && (
            <Badge>
              <Text preset="caption">{source}</Text>
            </Badge>
          )}
        </Row>
      </Fill>
    </Frame>
  );
});
