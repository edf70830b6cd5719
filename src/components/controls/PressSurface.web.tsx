import { Pressable, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

import { PRESS, type PressSurfaceProps } from '../layout/motion';

const EASED = { transitionProperty: 'opacity, transform', transitionDuration: `${PRESS.ms}ms` } as ViewStyle;

/** The browser eases the press. Animated would draw each frame in JavaScript, just as the tap's work begins. */
export function PressSurface({ style, ...rest }: PressSurfaceProps) {
  const { reduceMotion } = useTheme();
  const held = { opacity: PRESS.opacity, transform: [{ scale: reduceMotion ? 1 : PRESS.scale }] };
  return <Pressable {...rest} style={({ pressed }) => [!reduceMotion && EASED, pressed && held, style]} />;
}
