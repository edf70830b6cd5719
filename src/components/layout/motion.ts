import type { ReactNode, Ref } from 'react';
import {
  Animated,
  Platform,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';

export const FADE_MS = 200;
export const PRESS = { ms: 100, opacity: 0.7, scale: 0.98 };

export const animateTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });

export interface FadeInProps {
  duration?: number;
  /** Points to rise by while fading in. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface PressSurfaceProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}
