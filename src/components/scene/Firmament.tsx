import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import { Stars } from './Stars';

const SIZE = 60;

/** The stars, and the sun or moon, in whatever room the words leave. With too little, it stays out of sight. */
export const Firmament = memo(function Firmament() {
  const { band, colours } = useTheme();
  const fill = band === 'day' ? colours.lemon : colours.amber;
  return (
    <View
      aria-hidden
      style={{ flexGrow: 1, flexBasis: 0, minHeight: 4, overflow: 'hidden', flexWrap: 'wrap' }}
    >
      <Stars count={14} clearance={0} />
      {/* Where it does not fit beneath this, it wraps into a column that is clipped. */}
      <View style={{ width: '100%', height: 1, flexGrow: 1 }} />
      <View
        style={{
          width: '100%',
          paddingHorizontal: 20,
          alignItems: band === 'dawn' ? 'flex-start' : 'flex-end',
        }}
      >
        <Svg width={SIZE} height={SIZE} viewBox="-30 -30 60 60">
          {band === 'night' ? (
            <Path d="M15 6A17 17 0 0 1-6-15A17 17 0 1 0 15 6Z" fill={colours.soft} />
          ) : (
            <>
              <Circle r={30} fill={fill} opacity={0.08} />
              <Circle r={18} fill={fill} opacity={0.8} />
            </>
          )}
        </Svg>
      </View>
    </View>
  );
});
