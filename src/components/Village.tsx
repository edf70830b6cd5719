import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ContextColour } from '../utils/planning/types';
import { maxContentWidth } from '../utils/theme/theme';
import { Stars } from './Stars';

/** The drawing's own units. Its origin is the middle of its bottom edge. */
const WIDTH = 390;
const HEIGHT = 170;
const HOUSE_X = [[], [0], [-62, 62], [-104, 0, 104]];

export interface House {
  colour: ContextColour;
  lit: boolean;
}

const SHAPES = [
  'M-26 6V-34L0-58L12-47V-56H20V-39.5L26-34V6Z',
  'M-22 6V-50L0-70L22-50V-30H34L42-22V6Z',
  'M-32 6V-30L-20-48H8V-56H16V-48H20L32-30V6Z',
];

function Building({ house, index, x }: { house: House; index: number; x: number }) {
  const { colours } = useTheme();
  const colour = colours[house.colour];
  return (
    <G transform={`translate(${x} ${-26 + Math.abs(x) / 22})`}>
      {house.lit && [58, 44, 31].map((r) => <Circle key={r} cy={-24} r={r} fill={colour} opacity={0.055} />)}
      <Path
        d={SHAPES[index]}
        fill={colours.ground}
        stroke={colours.ground}
        strokeWidth={4}
        strokeLinejoin="round"
      />
      <Rect x={-9} y={-32} width={18} height={18} rx={3} fill={colour} opacity={house.lit ? 1 : 0.28} />
      <Path d="M0-32V-14M-9-23H9" stroke={colours.ground} strokeWidth={1.6} />
    </G>
  );
}

function Firmament() {
  const { band, colours } = useTheme();
  if (band === 'night')
    return <Path d="M146-126A17 17 0 0 1 125-147A17 17 0 1 0 146-126Z" fill={colours.soft} />;
  const [cx, cy] = { dawn: [-140, -78], day: [136, -132], dusk: [146, -70] }[band];
  const fill = band === 'day' ? colours.lemon : colours.amber;
  return (
    <G fill={fill}>
      <Circle cx={cx} cy={cy} r={30} opacity={0.08} />
      <Circle cx={cx} cy={cy} r={18} opacity={0.8} />
    </G>
  );
}

/** One small house for each place, with a light on where the morning starts. It takes the room that is left. */
export const Village = memo(function Village({
  houses,
  minHeight = 64,
}: {
  houses: House[];
  minHeight?: number;
}) {
  const { colours } = useTheme();
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = Math.min(Math.min(width, maxContentWidth) / WIDTH, Math.max(height / HEIGHT, 0.55));
  const positions = HOUSE_X[houses.length] ?? [];
  return (
    <View
      aria-hidden
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      style={{ flexGrow: 1, minHeight }}
    >
      {height > HEIGHT && <Stars count={14} clearance={100} />}
      {width > 0 && (
        <Svg width={width} height={height + 1} style={StyleSheet.absoluteFill}>
          <G transform={`translate(${width / 2} ${height}) scale(${scale})`}>
            {height >= HEIGHT * scale - 1 && <Firmament />}
            <Path d="M-3000 4V-50H-420Q-300-40-200-66T-20-56T180-58T420-50H3000V4Z" fill={colours.hill} />
            {houses.map((house, index) => (
              <Building key={index} house={house} index={index} x={positions[index] ?? 0} />
            ))}
            <Path d="M-3000 4V-8H-260Q0-46 260-8H3000V4Z" fill={colours.ground} />
          </G>
        </Svg>
      )}
    </View>
  );
});
