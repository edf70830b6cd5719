import { useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { FADE_MS, type FadeInProps } from './motion';

/** The browser runs this fade. Animated would time it by the wall clock, and stall unseen when that is set back. */
export function FadeIn({ duration = FADE_MS, rise = 0, style, children }: FadeInProps) {
  const [instant] = useState(useTheme().reduceMotion);
  const view = useRef<View & HTMLElement>(null);
  useLayoutEffect(() => {
    const from = { offset: 0, opacity: 0, transform: `translateY(${rise}px)` };
    if (!instant) view.current?.animate([from], { duration, easing: 'ease-in-out' });
  }, [instant, duration, rise]);
  return (
    <View ref={view} style={style}>
      {children}
    </View>
  );
}
