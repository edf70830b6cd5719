import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ContextColour } from '../../utils/planning/types';

export const HOUSE = { width: 116, height: 92 };
const ON_HORIZON = { ...HOUSE, viewBox: '-58 -84 116 92' };
const SMALL = { width: 44, height: 40, viewBox: '-44 -74 88 80' };

const SHAPES = [
  'M-26 6V-34L0-58L12-47V-56H20V-39.5L26-34V6Z',
  'M-22 6V-50L0-70L22-50V-30H34L42-22V6Z',
  'M-32 6V-30L-20-48H8V-56H16V-48H20L32-30V6Z',
];

// These two are the same whether the light is on or off.
const Glow = memo(function Glow({ colour }: { colour: string }) {
  return [56, 43, 31].map((r) => <Circle key={r} cy={-24} r={r} fill={colour} opacity={0.06} />);
});

const Walls = memo(function Walls({ index, colour }: { index: number; colour: string }) {
  return <Path d={SHAPES[index]} fill={colour} stroke={colour} strokeWidth={4} strokeLinejoin="round" />;
});

interface Props {
  /** Each place has a shape of its own. */
  index: number;
  colour: ContextColour;
  lit: boolean;
  /** For a button, where it has no ground to stand on. */
  small?: boolean;
}

export function HouseDrawing({ index, colour, lit, small }: Props) {
  const { colours } = useTheme();
  return (
    <Svg aria-hidden {...(small ? SMALL : ON_HORIZON)}>
      <G opacity={lit ? 1 : 0}>
        <Glow colour={colours[colour]} />
      </G>
      <Walls index={index} colour={colours.ground} />
      {!small && <Rect x={-58} y={2} width={116} height={7} fill={colours.ground} />}
      <Rect x={-9} y={-32} width={18} height={18} rx={3} fill={colours[colour]} opacity={lit ? 1 : 0.28} />
      <Path d="M0-32V-14M-9-23H9" stroke={colours.ground} strokeWidth={1.6} />
    </Svg>
  );
}
