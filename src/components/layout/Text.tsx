import { memo } from 'react';
import type { TextProps as NativeTextProps } from 'react-native';
import { styled } from 'styled-components/native';

import { type Tone, typePresets } from '../../utils/theme/theme';

type Preset = keyof typeof typePresets;

const Styled = styled.Text<{ $preset: Preset; $tone: Tone; $centred: boolean }>`
  flex-shrink: 1;
  min-width: 0;
  max-width: 100%;
  color: ${({ theme, $tone }) => theme.colours[$tone]};
  font-size: ${({ $preset }) => typePresets[$preset].size}px;
  line-height: ${({ $preset }) => typePresets[$preset].line}px;
  font-weight: ${({ $preset }) => typePresets[$preset].weight};
  ${({ $centred }) => ($centred ? 'text-align: center;' : '')}
`;

interface Props extends NativeTextProps {
  preset?: Preset;
  tone?: Tone;
  centred?: boolean;
}

/** A line whose words and look are as they were is not drawn again. */
export const Text = memo(function Text({ preset = 'body', tone = 'text', centred = false, ...rest }: Props) {
  const { maxScale } = typePresets[preset];
  return (
    <Styled $preset={preset} $tone={tone} $centred={centred} maxFontSizeMultiplier={maxScale} {...rest} />
  );
});
