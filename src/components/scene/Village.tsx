import equal from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ContextColour } from '../../utils/planning/types';
import { maxContentWidth, space } from '../../utils/theme/theme';
import { Touchable } from '../controls/Touchable';
import { Text } from '../layout/Text';

const HOUSE = { width: 116, height: 92 };

export interface House {
  id: string;
  colour: ContextColour;
  lit: boolean;
  /** With a name the house is a button, and has a sign beneath it. */
  name?: string;
  /** What would ring there. */
  wake?: string;
}

const SHAPES = [
  'M-26 6V-34L0-58L12-47V-56H20V-39.5L26-34V6Z',
  'M-22 6V-50L0-70L22-50V-30H34L42-22V6Z',
  'M-32 6V-30L-20-48H8V-56H16V-48H20L32-30V6Z',
];

const styles = StyleSheet.create({
  street: {
    flexDirection: 'row',
    justifyContent: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.s,
  },
  plot: { flex: 1, maxWidth: 160, alignItems: 'center', justifyContent: 'flex-start', paddingHorizontal: 2 },
  hills: { position: 'absolute', top: 0, left: 0 },
  ground: { position: 'absolute', top: HOUSE.height - 4, left: 0, right: 0, bottom: -1 },
});

// These two are the same whether the light is on or off.
const Glow = memo(function Glow({ colour }: { colour: string }) {
  return [56, 43, 31].map((r) => <Circle key={r} cy={-24} r={r} fill={colour} opacity={0.06} />);
});

const Walls = memo(function Walls({ index, colour }: { index: number; colour: string }) {
  return (
    <>
      <Path d={SHAPES[index]} fill={colour} stroke={colour} strokeWidth={4} strokeLinejoin="round" />
      <Rect x={-58} y={2} width={116} height={7} fill={colour} />
    </>
  );
});

const Building = memo(function Building({
  house,
  index,
  onPress,
}: {
  house: House;
  index: number;
  onPress?: (id: string) => void;
}) {
  const { colours } = useTheme();
  const { id, name, wake, lit } = house;
  const colour = colours[house.colour];
  const drawing = (
    <Svg aria-hidden {...HOUSE} viewBox="-58 -84 116 92">
      <G opacity={lit ? 1 : 0}>
        <Glow colour={colour} />
      </G>
      <Walls index={index} colour={colours.ground} />
      <Rect x={-9} y={-32} width={18} height={18} rx={3} fill={colour} opacity={lit ? 1 : 0.28} />
      <Path d="M0-32V-14M-9-23H9" stroke={colours.ground} strokeWidth={1.6} />
    </Svg>
  );
  if (!name || !onPress) return <View style={styles.plot}>{drawing}</View>;
  return (
    <Touchable
      role="radio"
      aria-checked={lit}
      aria-label={`${name}, ${wake}`}
      onPress={() => onPress(id)}
      style={styles.plot}
      testID={`house-${name}`}
    >
      {drawing}
      <Text preset="label" tone={lit ? house.colour : 'soft'} centred numberOfLines={2}>
        {name}
      </Text>
      <Text preset="caption" tone={lit ? 'text' : 'soft'} centred>
        {wake}
      </Text>
    </Touchable>
  );
}, equal);

const Hills = memo(function Hills() {
  const { colours } = useTheme();
  return (
    <>
      <Svg
        aria-hidden
        width="100%"
        height={HOUSE.height}
        viewBox="0 0 390 92"
        preserveAspectRatio="none"
        style={styles.hills}
      >
        <Path d="M0 92V46Q50 30 110 44T230 50T390 40V92Z" fill={colours.hill} />
        <Path d="M0 92V86Q195 68 390 86V92Z" fill={colours.ground} />
      </Svg>
      <View style={[styles.ground, { backgroundColor: colours.ground }]} />
    </>
  );
});

/** One small house for each context, with a light on where the morning starts. */
export function Village({ houses, onPress }: { houses: House[]; onPress?: (id: string) => void }) {
  return (
    <View>
      <Hills />
      <View style={styles.street} {...(onPress && { role: 'radiogroup', 'aria-label': 'Where you wake up' })}>
        {houses.map((house, index) => (
          <Building key={house.id} house={house} index={index} onPress={onPress} />
        ))}
      </View>
    </View>
  );
}
