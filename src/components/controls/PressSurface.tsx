import { useMemo, useState } from 'react';
import { Animated, Pressable } from 'react-native';
import { useTheme } from 'styled-components/native';

import { animateTo, PRESS, type PressSurfaceProps } from '../layout/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** Dims and shrinks a little while held. */
export function PressSurface({ onPressIn, style, ...rest }: PressSurfaceProps) {
  const { reduceMotion } = useTheme();
  const [held] = useState(() => new Animated.Value(0));
  const show = (value: number) => animateTo(held, value, reduceMotion ? 0 : PRESS.ms).start();
  const feedback = useMemo(() => {
    const downTo = (value: number) => held.interpolate({ inputRange: [0, 1], outputRange: [1, value] });
    return { opacity: downTo(PRESS.opacity), transform: [{ scale: downTo(reduceMotion ? 1 : PRESS.scale) }] };
  }, [held, reduceMotion]);
  return (
    <AnimatedPressable
      {...rest}
      onPressIn={(event) => {
        show(1);
        onPressIn?.(event);
      }}
      onPressOut={() => show(0)}
      style={[feedback, style]}
    />
  );
}
