import { styled } from 'styled-components/native';

import { radius, space, target, type Tone } from '../../utils/theme/theme';
import { Icon, type IconName } from '../layout/Icon';
import { Text } from '../layout/Text';
import { Touchable, type TouchableProps } from './Touchable';

type Kind = 'filled' | 'outlined' | 'quiet' | 'plain';

const Frame = styled(Touchable)<{ $kind: Kind; $tone: Tone; $height: number }>`
  min-height: ${({ $height }) => $height}px;
  max-width: 100%;
  flex-direction: row;
  align-items: center;
  gap: ${space.s}px;
  padding: ${space.s}px ${space.m}px;
  border-radius: ${radius}px;
  border-width: ${({ $kind }) => ($kind === 'outlined' ? 1.5 : 0)}px;
  border-color: ${({ theme, $tone }) => theme.colours[$tone]};
  background-color: ${({ theme, $kind, $tone }) =>
    ({
      filled: theme.colours[$tone],
      outlined: theme.colours.card,
      quiet: theme.colours.card,
      plain: 'transparent',
    })[$kind]};
`;

interface Props extends TouchableProps {
  label: string;
  kind?: Kind;
  tone?: Tone;
  icon?: IconName;
  height?: number;
  large?: boolean;
}

export function Button({
  label,
  kind = 'filled',
  tone = 'soft',
  icon,
  height = target.home,
  large,
  ...rest
}: Props) {
  const ink = kind === 'filled' ? 'onFill' : kind !== 'plain' && tone === 'soft' ? 'text' : tone;
  return (
    <Frame $kind={kind} $tone={tone} $height={height} {...rest}>
      {icon && <Icon name={icon} tone={ink} />}
      <Text preset={large ? 'action' : 'strong'} tone={ink} centred>
        {label}
      </Text>
    </Frame>
  );
}

export function IconButton({ icon, label, ...rest }: TouchableProps & { icon: IconName; label: string }) {
  return (
    <Touchable aria-label={label} style={{ alignItems: 'center' }} {...rest}>
      <Icon name={icon} tone="soft" />
    </Touchable>
  );
}
