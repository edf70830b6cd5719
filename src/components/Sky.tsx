import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { type Band, bands } from '../utils/theme/theme';
import { FadeIn } from './motion';

const CROSSFADE_MS = 1200;
const STARLIGHT: Record<Band, number> = { night: 0.6, dawn: 0.25, day: 0, dusk: 0.3 };

// Scattered by irrational steps, and kept to the sides, where a star cannot pass for punctuation.
const STARS = Array.from({ length: 26 }, (_, index) => {
  const fromEdge = 1.5 + ((index * 0.618) % 1) * 11;
  return {
    cx: `${index % 2 ? fromEdge : 100 - fromEdge}%`,
    cy: `${12 + ((index * 0.4142) % 1) * 54}%`,
    r: 0.6 + ((index * 0.732) % 1) * 0.7,
  };
});

const Layer = memo(function Layer({ band, stars }: { band: Band; stars: boolean }) {
  const { skyTop, skyBottom, text } = bands[band];
  return (
    <LinearGradient colors={[skyTop, skyBottom]} style={StyleSheet.absoluteFill}>
      {stars && (
        <Svg width="100%" height="100%" opacity={STARLIGHT[band]}>
          {STARS.map((star) => (
            <Circle key={star.cy} {...star} fill={text} />
          ))}
        </Svg>
      )}
    </LinearGradient>
  );
});

/** The hour's sky, behind its siblings. A new band fades in over the one before. */
export function Sky({ stars = false }: { stars?: boolean }) {
  const { band } = useTheme();
  const [layers, setLayers] = useState([band]);
  if (layers.at(-1) !== band) setLayers([...layers.slice(-1), band]);
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      {layers.map((layer, index) => (
        <FadeIn
          key={`${layer}${index}`}
          duration={index === 0 ? 0 : CROSSFADE_MS}
          style={StyleSheet.absoluteFill}
        >
          <Layer band={layer} stars={stars} />
        </FadeIn>
      ))}
    </View>
  );
}
