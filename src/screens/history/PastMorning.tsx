import { memo } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';

import { Fill, type IconName, Remark, Row, Text } from '../../components';
import type { HistoryRow } from '../../hooks/useHistory';
import { dayOfMonth, fullDate, shortWeekday } from '../../utils/format/dates';
import { formatTime } from '../../utils/planning/time';
import { radius, space, type Tone } from '../../utils/theme/theme';

const OUTCOMES: Record<HistoryRow['outcome'], [words: string, icon: IconName, tone: Tone]> = {
  rang: ['rang', 'tick', 'armed'],
  upEarly: ['up early', 'sun', 'armed'],
  missed: ['missed', 'warning', 'failed'],
  notArmed: ['not armed', 'warning', 'failed'],
  unknown: ['unknown', 'question', 'answer'],
  skipped: ['skipped', 'bellOff', 'soft'],
  noAlarm: ['no alarm', 'bellOff', 'soft'],
};
const SOURCES: Record<NonNullable<HistoryRow['source']>, string> = {
  auto: 'auto',
  prompt: 'prompt',
  override: 'override',
  skip: 'your choice',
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

function outcomeOf({ outcome, snoozes }: HistoryRow): (typeof OUTCOMES)['rang'] {
  const [words, icon, tone] = OUTCOMES[outcome];
  if (snoozes === 0) return [words, icon, tone];
  return outcome === 'rang'
    ? [`snoozed ×${snoozes}`, 'moon', tone]
    : [`${words}, snoozed ×${snoozes}`, icon, tone];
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
  const where = row.contextName ?? (row.source === null ? 'Not answered' : 'No place');
  const source = row.source ? SOURCES[row.source] : row.contextName && 'not answered';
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
