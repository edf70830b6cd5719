import type { ReactNode } from 'react';
import { Animated, Platform, type StyleProp, type ViewStyle } from 'react-native';

export const FADE_MS = 200;

export const animateTo = (value: Animated.Value, toValue: number, duration: number) =>
  Animated.timing(value, { toValue, duration, useNativeDriver: Platform.OS !== 'web' });

export interface FadeInProps {
  duration?: number;
  /** Points to rise by while fading in. */
  rise?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}
