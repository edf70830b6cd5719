import { styled } from 'styled-components/native';

import type { ContextColour } from '../../utils/planning/types';
import { radius, space, target, type Tone } from '../../utils/theme/theme';
import { Icon, type IconName } from '../layout/Icon';
import { Dot, Fill } from '../layout/boxes';
import { Text } from '../layout/Text';
import { Touchable, type TouchableProps } from './Touchable';

const Frame = styled(Touchable)<{ $border: Tone; $height: number }>`
  min-height: ${({ $height }) => $height}px;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: ${space.s}px ${space.m}px;
  border-radius: ${radius}px;
  border-width: 1.5px;
  border-color: ${({ theme, $border }) => theme.colours[$border]};
  background-color: ${({ theme }) => theme.colours.card};
`;

interface Props extends TouchableProps {
  label: string;
  hint?: string;
  /** Shown at the far end, as for a wake time. */
  value?: string;
  colour?: ContextColour;
  /** Makes it one of a set of radio buttons. */
  selected?: boolean;
  icon?: IconName;
  leadingIcon?: IconName;
  height?: number;
}

/** A wide button for a place or an option. */
export function Choice({
  label,
  hint,
  value,
  colour,
  selected,
  icon,
  leadingIcon,
  height = target.home,
  ...rest
}: Props) {
  const tone = colour ?? 'text';
  const radio = selected === undefined ? {} : ({ role: 'radio', 'aria-checked': selected } as const);
  const endIcon = selected === undefined ? icon : selected ? 'tick' : 'circle';
  return (
    <Frame $border={(selected ?? colour) ? tone : 'card'} $height={height} {...radio} {...rest}>
      {colour && <Dot $tone={colour} />}
      {leadingIcon && <Icon name={leadingIcon} tone="soft" />}
      <Fill>
        <Text preset="strong" tone={tone}>
          {label}
        </Text>
        {hint && (
          <Text preset="caption" tone="soft">
            {hint}
          </Text>
        )}
      </Fill>
      {value && <Text style={{ flexShrink: 0 }}>{value}</Text>}
      {endIcon && <Icon name={endIcon} tone={selected === false ? 'line' : tone} />}
    </Frame>
  );
}
