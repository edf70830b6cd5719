import { styled } from 'styled-components/native';

import type { ContextColour } from '../utils/planning/types';
import { radius, space, type Tone } from '../utils/theme/theme';
import { Icon, type IconName } from './Icon';
import { Dot, Row } from './layout';
import { Text } from './Text';

const Frame = styled(Row)<{ $border: Tone }>`
  max-width: 100%;
  padding: ${space.s}px ${space.m}px;
  border-radius: ${radius}px;
  border-width: 1.5px;
  border-color: ${({ theme, $border }) => theme.colours[$border]};
  background-color: ${({ theme }) => theme.colours.card};
`;

export function PlaceChip({
  name,
  colour,
  testID,
}: {
  name: string;
  colour: ContextColour;
  testID?: string;
}) {
  return (
    <Frame $border={colour} testID={testID}>
      <Dot $tone={colour} />
      <Text preset="strong" tone={colour}>
        {name}
      </Text>
    </Frame>
  );
}

export function StatusPill(props: { icon: IconName; tone: Tone; children: string; testID?: string }) {
  return (
    <Frame $border="line" testID={props.testID}>
      <Icon name={props.icon} tone={props.tone} size={20} />
      <Text preset="strong" tone={props.tone}>
        {props.children}
      </Text>
    </Frame>
  );
}
