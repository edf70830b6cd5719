import { type ReactNode, useEffect, useState } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';

export const animateTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });

interface Props {
  duration?: number;
  /** Points to rise by while fading in. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades in when mounted. Give it a `key` to fade again when something changes. */
export function FadeIn({ duration = 200, rise = 0, style, children }: Props) {
  const instant = useTheme().reduceMotion || duration === 0;
  const [shown] = useState(() => new Animated.Value(instant ? 1 : 0));
  useEffect(() => animateTo(shown, 1, instant ? 0 : duration).start(), [shown, instant, duration]);
  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [rise, 0] });
  return (
    <Animated.View style={[style, { opacity: shown, transform: [{ translateY }] }]}>{children}</Animated.View>
  );
}
