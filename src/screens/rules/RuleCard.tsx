import { useMemo } from 'react';
import { Platform, type ViewStyle } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { styled } from 'styled-components/native';

import { ContextName, Fill, Icon, IconButton, Remark, Row, Text, Toggle, Touchable } from '../../components';
import { useFirstMorning, useSnapshot } from '../../hooks/useSnapshot';
import {
  LINK_MARKS,
  linkInWords,
  replacementInWords,
  RULE_MARKS,
  ruleDetail,
  ruleTitle,
} from '../../utils/format/rules';
import type { RuleMark } from '../../utils/planning/ruleOrder';
import type { Rule } from '../../utils/planning/types';
import { markLink } from '../../utils/planning/votes';
import { radius, space } from '../../utils/theme/theme';

const Frame = styled.View`
  margin-bottom: ${space.s}px;
  padding: ${space.s}px 12px ${space.s}px ${space.m}px;
  border-radius: ${radius}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

/** Otherwise a browser takes a finger's drag for a scroll. */
const GRIP = { alignItems: 'center', ...(Platform.OS === 'web' && { touchAction: 'none' }) } as ViewStyle;

interface Moves {
  onUp?: () => void;
  onDown?: () => void;
}

function OrderControls({ name, onUp, onDown }: Moves & { name: string }) {
  const drag = useReorderableDrag();
  return (
    <Row style={{ gap: 0 }}>
      <IconButton icon="up" label={`Move up: ${name}`} disabled={!onUp} onPress={onUp} />
      <IconButton icon="down" label={`Move down: ${name}`} disabled={!onDown} onPress={onDown} />
      {/* Screen readers and keyboards have the two arrows instead. */}
      <Touchable aria-hidden tabIndex={-1} onPressIn={drag} style={GRIP} testID="rule-grip">
        <Icon name="grip" tone="soft" />
      </Touchable>
    </Row>
  );
}

interface Props extends Moves {
  rule: Rule;
  mark: RuleMark | null;
  /** The rule of a later pattern that takes its place. */
  replacement: Rule | undefined;
  onEdit: () => void;
  onSwitch: (enabled: boolean) => void;
}

export function RuleCard({ rule, mark, replacement, onEdit, onSwitch, onUp, onDown }: Props) {
  const contexts = useSnapshot((snapshot) => snapshot.contexts);
  const hour12 = useSnapshot((snapshot) => snapshot.hour12);
  const [title, detail] = [ruleTitle(rule), ruleDetail(rule, hour12)];
  const link = useSnapshot(({ calendarSources }) => linkInWords(rule, calendarSources));
  const [calendars, from] = [useSnapshot((snapshot) => snapshot.calendars), useFirstMorning()];
  const linkMark = useMemo(() => markLink(rule, calendars, from), [rule, calendars, from]);
  const name = [title, detail, link].filter(Boolean).join(', ');
  return (
    <Frame testID="rule-card">
      <Row>
        <Touchable style={{ flex: 1 }} onPress={onEdit} testID="rule-edit">
          <Text preset="strong" tone={rule.enabled ? 'text' : 'soft'}>
            {title}
          </Text>
          {detail !== '' && (
            <Text preset="caption" tone="soft">
              {detail}
            </Text>
          )}
          {link && (
            <Remark icon="calendar" tone="soft">
              {link}
            </Remark>
          )}
        </Touchable>
        <Toggle label={`Use: ${name}`} hideLabel on={rule.enabled} onChange={onSwitch} testID="rule-switch" />
      </Row>
      <Row>
        <Fill>
          <Row $wrap style={{ rowGap: 0, columnGap: 12, paddingBottom: space.xs }}>
            {contexts.map(
              (context) =>
                rule.contextIds.includes(context.id) && <ContextName key={context.id} {...context} />,
            )}
          </Row>
        </Fill>
        {(onUp ?? onDown) && <OrderControls name={name} onUp={onUp} onDown={onDown} />}
      </Row>
      {replacement && (
        <Remark icon="info" tone="soft">
          {replacementInWords(replacement)}
        </Remark>
      )}
      {mark && mark !== 'off' && (
        <Remark icon="warning" tone={mark === 'ended' ? 'soft' : 'answer'}>
          {RULE_MARKS[mark]}
        </Remark>
      )}
      {linkMark && !mark && (
        <Remark icon="warning" tone="answer">
          {LINK_MARKS[linkMark]}
        </Remark>
      )}
    </Frame>
  );
}
