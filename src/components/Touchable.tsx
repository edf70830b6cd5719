import { type Ref, useId, useMemo, useState } from 'react';
import {
  Animated,
  type GestureResponderEvent,
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { useTheme } from 'styled-components/native';

import { target } from '../utils/theme/theme';
import { animateTo } from './motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const THUMB_SIZED = { minHeight: target.least, minWidth: target.least, justifyContent: 'center' } as const;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 24;

let lastTap = { control: '', at: 0, x: 0, y: 0 };

/** The second half of a double tap must not land on whatever the first half put under the finger. */
function isStrayTap(control: string, { nativeEvent }: GestureResponderEvent): boolean {
  const before = lastTap;
  const tap = (lastTap = { control, at: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY });
  if (before.control === control) return false;
  if (Platform.OS === 'web') return 'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
  const quick = Math.abs(tap.at - before.at) < DOUBLE_TAP_MS;
  return quick && Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP_POINTS;
}

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export function Touchable({ onPress, onPressIn, style, disabled, ...rest }: TouchableProps) {
  const { reduceMotion } = useTheme();
  const control = useId();
  const [pressed] = useState(() => new Animated.Value(0));
  const show = (value: number) => animateTo(pressed, value, reduceMotion ? 0 : 100).start();
  const feedback = useMemo(() => {
    const between = (resting: number, held: number) =>
      pressed.interpolate({ inputRange: [0, 1], outputRange: [resting, held] });
    return {
      opacity: between(disabled ? 0.45 : 1, 0.7),
      transform: [{ scale: between(1, reduceMotion ? 1 : 0.98) }],
    };
  }, [pressed, disabled, reduceMotion]);
  return (
    <AnimatedPressable
      role="button"
      {...rest}
      disabled={disabled}
      onPress={(event) => isStrayTap(control, event) || onPress?.()}
      onPressIn={(event) => {
        show(1);
        onPressIn?.(event);
      }}
      onPressOut={() => show(0)}
      style={[THUMB_SIZED, style, feedback]}
    />
  );
}
