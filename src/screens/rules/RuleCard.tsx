import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { styled } from 'styled-components/native';

import { Dot, Icon, IconButton, Remark, Row, Text, Touchable } from '../../components';
import { describeRule, RULE_MARKS, RULE_TYPE_NAMES } from '../../utils/format/rules';
import type { RuleMark } from '../../utils/planning/ruleOrder';
import type { Context, Rule } from '../../utils/planning/types';
import { radius, space } from '../../utils/theme/theme';

const Frame = styled.View`
  flex-direction: row;
  margin-bottom: ${space.s}px;
  border-radius: ${radius}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

const Body = styled(Touchable)<{ $alone: boolean }>`
  flex: 1;
  gap: ${space.xs}px;
  padding: 12px ${({ $alone }) => ($alone ? space.m : 0)}px;
`;

interface Props {
  rule: Rule;
  contexts: Context[];
  mark: RuleMark | null;
  onEdit: () => void;
  onMoveUp?: () => void;
  onMoveDown?: () => void;
}

export function RuleCard({ rule, contexts, mark, onEdit, onMoveUp, onMoveDown }: Props) {
  const drag = useReorderableDrag();
  const alone = !onMoveUp && !onMoveDown;
  const title = RULE_TYPE_NAMES[rule.type];
  const description = describeRule(rule);
  return (
    <Frame testID="rule-card">
      {!alone && (
        // Screen readers and keyboards have the two arrows instead.
        <Touchable
          aria-hidden
          tabIndex={-1}
          onPressIn={drag}
          style={{ alignItems: 'center' }}
          testID="rule-grip"
        >
          <Icon name="grip" tone="soft" />
        </Touchable>
      )}
      <Body $alone={alone} onPress={onEdit} testID="rule-edit">
        <Text preset="strong">{title}</Text>
        <Text preset="caption" tone="soft">
          {description}
        </Text>
        <Row $wrap style={{ rowGap: 0, columnGap: 12 }}>
          {rule.contextIds.map((contextId, week) => {
            const context = contexts.find(({ id }) => id === contextId);
            const tone = context?.colour ?? 'soft';
            return (
              <Row key={week} style={{ maxWidth: '100%' }}>
                <Dot $tone={tone} $size={8} />
                <Text tone={tone}>{context?.name ?? 'Unassigned'}</Text>
              </Row>
            );
          })}
        </Row>
        {mark && (
          <Remark icon={mark === 'off' ? 'info' : 'warning'} tone={mark === 'off' ? 'soft' : 'answer'}>
            {RULE_MARKS[mark]}
          </Remark>
        )}
      </Body>
      {!alone && (
        <View style={{ justifyContent: 'center' }}>
          <IconButton
            icon="up"
            label={`Move up: ${title}, ${description}`}
            disabled={!onMoveUp}
            onPress={onMoveUp}
          />
          <IconButton
            icon="down"
            label={`Move down: ${title}, ${description}`}
            disabled={!onMoveDown}
            onPress={onMoveDown}
          />
        </View>
      )}
    </Frame>
  );
}
