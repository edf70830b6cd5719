import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { bands } from '../../utils/theme/theme';
import { FadeIn } from '../layout/FadeIn';

const CROSSFADE_MS = 1200;

/** The hour's sky, behind its siblings. A new band fades in over the one before. */
export const Sky = memo(function Sky() {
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
          <LinearGradient
            colors={[bands[layer].skyTop, bands[layer].skyBottom]}
            style={StyleSheet.absoluteFill}
          />
        </FadeIn>
      ))}
    </View>
  );
});
