import { styled } from 'styled-components/native';

import { maxContentWidth, radius, space, type Tone } from '../../utils/theme/theme';

type Gap = { $gap?: keyof typeof space };

export const Fill = styled.View`
  flex: 1;
`;

export const Stack = styled.View<Gap & { $centred?: boolean }>`
  gap: ${({ $gap = 'm' }) => space[$gap]}px;
  align-items: ${({ $centred }) => ($centred ? 'center' : 'stretch')};
`;

export const Row = styled.View<Gap & { $wrap?: boolean }>`
  flex-direction: row;
  align-items: center;
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  gap: ${({ $gap = 's' }) => space[$gap]}px;
`;

/** The width and side margins that every screen's content has. */
export const column = {
  width: '100%',
  maxWidth: maxContentWidth,
  alignSelf: 'center',
  paddingHorizontal: space.m,
} as const;

export const Card = styled(Stack)`
  padding: ${space.m}px;
  border-radius: ${radius}px;
  background-color: ${({ theme }) => theme.colours.card};
`;

export const Dot = styled.View<{ $tone: Tone; $size?: number }>`
  width: ${({ $size = 10 }) => $size}px;
  height: ${({ $size = 10 }) => $size}px;
  border-radius: 99px;
  background-color: ${({ theme, $tone }) => theme.colours[$tone]};
`;
