import type { TextInputProps } from 'react-native';
import { css, styled, useTheme } from 'styled-components/native';

import { space, target, typePresets } from '../../utils/theme/theme';

export const FIELD_RADIUS = 14;

export const fieldFrame = css<{ $invalid?: boolean }>`
  min-height: ${target.least}px;
  padding: ${space.s}px 12px;
  border-radius: ${FIELD_RADIUS}px;
  border-width: 1.5px;
  border-color: ${({ theme, $invalid }) => ($invalid ? theme.colours.failed : theme.colours.line)};
  background-color: ${({ theme }) => theme.colours.card};
`;

const Styled = styled.TextInput<{ $invalid?: boolean }>`
  ${fieldFrame}
  color: ${({ theme }) => theme.colours.text};
  font-size: ${typePresets.body.size}px;
`;

export function Input({ invalid, ...rest }: TextInputProps & { invalid?: boolean }) {
  const { colours } = useTheme();
  return (
    <Styled $invalid={invalid} placeholderTextColor={colours.soft} keyboardAppearance="dark" {...rest} />
  );
}
