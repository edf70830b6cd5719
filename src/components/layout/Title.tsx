import { useWindowDimensions } from 'react-native';

import { maxContentWidth, typePresets } from '../../utils/theme/theme';
import { Text } from './Text';

/** In ems of a bold system font. */
const LETTER_WIDTH = 0.58;

interface Props {
  preset?: 'title' | 'action';
  /** How much of the screen's width is taken by what stands beside it. */
  beside: number;
  centred?: boolean;
  children: string;
}

/** A screen's heading. It shrinks until its longest word fits, so that no word is broken. */
export function Title({ preset = 'title', beside, centred, children }: Props) {
  const { width, fontScale } = useWindowDimensions();
  const { size, line, maxScale } = typePresets[preset];
  const letters = Math.max(...children.split(' ').map(({ length }) => length));
  const room = Math.min(width, maxContentWidth) - beside;
  const fitting = room / (letters * LETTER_WIDTH * Math.min(fontScale, maxScale));
  const fontSize = Math.min(size, Math.max(typePresets.label.size, fitting));
  return (
    <Text
      preset={preset}
      role="heading"
      centred={centred}
      style={{ fontSize, lineHeight: Math.round((fontSize * line) / size) }}
    >
      {children}
    </Text>
  );
}
