import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Band } from '../../utils/theme/theme';

const STARLIGHT: Record<Band, number> = { night: 0.6, dawn: 0.28, day: 0, dusk: 0.32 };

/** A fixed scatter in 0 to 1. */
const scatter = (seed: number) => Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

/** Fills its parent, down to `clearance` above the bottom. Never behind text, where a star passes for punctuation. */
export const Stars = memo(function Stars({ count, clearance }: { count: number; clearance: number }) {
  const { band, colours } = useTheme();
  return (
    <View aria-hidden style={{ position: 'absolute', top: 12, left: 0, right: 0, bottom: clearance }}>
      <Svg width="100%" height="100%" opacity={STARLIGHT[band]}>
        {Array.from({ length: count }, (_, index) => (
          <Circle
            key={index}
            cx={`${((index + scatter(index + count)) / count) * 100}%`}
            cy={`${4 + scatter(index * 3 + count) * 92}%`}
            r={0.6 + scatter(index * 7 + 1) * 0.7}
            fill={colours.text}
          />
        ))}
      </Svg>
    </View>
  );
});
