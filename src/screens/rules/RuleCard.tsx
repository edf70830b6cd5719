import { t } from '@lingui/core/macro';
import { useMemo } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { styled } from 'styled-components/native';

import { Icon, IconButton, Row, Text, Toggle, Touchable } from '../../components';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import { ruleInALine, ruleDetail, ruleTitle } from '../../utils/format/rules';
import type { RuleMark } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { radius, space, target } from '../../utils/theme/theme';
import { RulePlaces, RuleRemarks } from './RuleLines';

const Frame = styled(Row)`
  gap: 0;
  margin-bottom: 6px;
  padding-left: ${space.m}px;
  border-radius: ${radius}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

const WORDS = { flex: 1, gap: 2, paddingVertical: 10, marginRight: space.s };
/** Otherwise a browser takes a finger's drag for a scroll. */
const GRIP = { alignItems: 'center', ...(Platform.OS === 'web' && { touchAction: 'none' }) } as ViewStyle;

/** Screen readers and keyboards have the arrows instead. */
function Grip() {
  return (
    <Touchable aria-hidden tabIndex={-1} onPressIn={useReorderableDrag()} style={GRIP} testID="rule-grip">
      <Icon name="grip" tone="soft" />
    </Touchable>
  );
}

interface Props {
  rule: Rule;
  mark: RuleMark | null;
  /** Arrows stand in place of the switch and the grip. */
  showsArrows: boolean;
  onOpen: () => void;
  onSwitch: (enabled: boolean) => void;
  onUp?: () => void;
  onDown?: () => void;
}

export function RuleCard({ rule, mark, showsArrows, onOpen, onSwitch, onUp, onDown }: Props) {
  const from = useFirstMorning();
  const setting = useSnapshot(({ contexts, calendarSources, hour12 }) => ({
    contexts,
    calendarSources,
    hour12,
  }));
  const detail = ruleDetail(rule, setting.hour12);
  const name = useMemo(() => ruleInALine(rule, from, setting), [rule, from, setting]);
  const isMovable = Boolean(onUp ?? onDown);
  return (
    <Frame style={!isMovable && { paddingRight: showsArrows ? 0 : target.least }} testID="rule-card">
      <Touchable style={WORDS} onPress={onOpen} testID="rule-open">
        <Text tone={rule.enabled ? 'text' : 'soft'}>{ruleTitle(rule)}</Text>
        {detail !== '' && (
          <Text preset="caption" tone="soft">
            {detail}
          </Text>
        )}
        <RulePlaces rule={rule} />
        <RuleRemarks rule={rule} mark={mark} />
      </Touchable>
      {!showsArrows && (
        <Toggle
          label={t`Use: ${name}`}
          hideLabel
          on={rule.enabled}
          onChange={onSwitch}
          testID="rule-switch"
        />
      )}
      {isMovable && !showsArrows && <Grip />}
      {isMovable && showsArrows && (
        <>
          <IconButton icon="up" label={t`Move up: ${name}`} disabled={!onUp} onPress={onUp} />
          <IconButton icon="down" label={t`Move down: ${name}`} disabled={!onDown} onPress={onDown} />
        </>
      )}
    </Frame>
  );
}
