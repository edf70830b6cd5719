import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useTheme } from 'styled-components/native';

import { animateTo, FADE_MS, type FadeInProps } from './motion';

/** Fades in when mounted. Give it a `key` to fade again when something changes. */
export function FadeIn({ duration = FADE_MS, rise = 0, style, children }: FadeInProps) {
  const instant = useTheme().reduceMotion || duration === 0;
  const [shown] = useState(() => new Animated.Value(instant ? 1 : 0));
  useEffect(() => animateTo(shown, 1, instant ? 0 : duration).start(), [shown, instant, duration]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
