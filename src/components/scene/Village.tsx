import { t } from '@lingui/core/macro';
import equal from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { ContextColour } from '../../utils/planning/types';
import { maxContentWidth, radius, space } from '../../utils/theme/theme';
import { Touchable } from '../controls/Touchable';
import { column } from '../layout/boxes';
import { Text } from '../layout/Text';
import { HOUSE, HouseDrawing } from './HouseDrawing';

export interface House {
  id: string;
  colour: ContextColour;
  lit: boolean;
  /** With a name the house is a button, and has a sign beneath it. */
  name?: string;
  /** What would ring there. */
  wake?: string;
  /** What stands for it in a short band of the week. */
  shape?: string;
}

/** About as wide as a letter of a sign, in points. */
const LETTER = 9;
const PLOT = { widest: 160, margin: 3, padding: space.xs };

const styles = StyleSheet.create({
  street: {
    flexDirection: 'row',
    justifyContent: 'center',
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: space.s,
  },
  plot: {
    flex: 1,
    maxWidth: PLOT.widest,
    alignItems: 'center',
    justifyContent: 'flex-start',
    paddingHorizontal: PLOT.margin,
  },
  sign: { flexGrow: 1, alignSelf: 'stretch', padding: PLOT.padding, borderRadius: 14 },
  list: { ...column, gap: space.s, paddingTop: HOUSE.height / 2 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    padding: space.s,
    paddingRight: 12,
    borderRadius: radius,
  },
  words: { flex: 1 },
  hills: { position: 'absolute', top: 0, left: 0 },
  ground: { position: 'absolute', top: HOUSE.height - 4, left: 0, right: 0, bottom: -1 },
});

interface BuildingProps {
  house: House;
  index: number;
  asks?: boolean;
  /** A name that does not fit its sign is cut short on one line, rather than broken inside a word. */
  fits?: boolean;
  onPress?: (id: string) => void;
}

/** While Home asks, the sign is filled like a button. It keeps its size, so an answer moves no house. */
const Building = memo(function Building({ house, index, asks, fits, onPress }: BuildingProps) {
  const { colours } = useTheme();
  const { id, name, wake, colour, lit } = house;
  const drawing = <HouseDrawing index={index} colour={colour} lit={lit} />;
  if (!name || !onPress) return <View style={styles.plot}>{drawing}</View>;
  return (
    <Touchable
      {...(!asks && { role: 'radio', 'aria-checked': lit, 'aria-label': `${name}, ${wake}` })}
      onPress={() => onPress(id)}
      style={styles.plot}
      testID={`house-${name}`}
    >
      {drawing}
      <View
        style={[styles.sign, asks && { backgroundColor: colours[colour] }]}
        testID={asks ? `answer-${name}` : undefined}
      >
        <Text
          preset="label"
          tone={asks ? 'onFill' : lit ? colour : 'soft'}
          centred
          numberOfLines={fits ? 2 : 1}
        >
          {name}
        </Text>
        <Text preset="caption" tone={asks ? 'onFill' : lit ? 'text' : 'soft'} centred>
          {house.shape && !asks && (
            <Text aria-hidden preset="caption" tone={colour}>{`${house.shape} `}</Text>
          )}
          {wake}
        </Text>
      </View>
    </Touchable>
  );
}, equal);

function AnswerRow({ house: { id, name, wake, colour }, index, onPress }: BuildingProps) {
  const backgroundColor = useTheme().colours[colour];
  return (
    <Touchable
      onPress={() => onPress?.(id)}
      style={[styles.row, { backgroundColor }]}
      testID={`house-${name}`}
    >
      <HouseDrawing index={index} colour={colour} lit small />
      <View style={styles.words} testID={`answer-${name}`}>
        <Text preset="label" tone="onFill">
          {name}
        </Text>
        <Text preset="caption" tone="onFill">
          {wake}
        </Text>
      </View>
    </Touchable>
  );
}

/** Whether each name fits the two lines of its sign with no word broken. */
function useSignsFit(houses: House[]) {
  const { width, fontScale } = useWindowDimensions();
  const plot = Math.min(PLOT.widest, (Math.min(width, maxContentWidth) - 2 * space.s) / houses.length);
  const letters = Math.floor((plot - 2 * (PLOT.margin + PLOT.padding)) / (LETTER * fontScale));
  const twoLines = new RegExp(`^.{0,${letters}}( .{0,${letters}})?$`);
  return houses.map(({ name = '' }) => twoLines.test(name));
}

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

interface Props {
  houses: House[];
  /** The houses are the answers to a question. Names too long for their signs then get a row each. */
  asks?: boolean;
  onPress?: (id: string) => void;
}

/** One small house for each context, with a light on where the morning starts. */
export function Village({ houses, asks, onPress }: Props) {
  const fits = useSignsFit(houses);
  const isList = asks && fits.includes(false);
  const Place = isList ? AnswerRow : Building;
  return (
    <View>
      <Hills />
      <View
        style={isList ? styles.list : styles.street}
        {...(onPress && { role: asks ? 'group' : 'radiogroup', 'aria-label': t`Where you wake up` })}
      >
        {houses.map((house, index) => (
          <Place
            key={house.id}
            house={house}
            index={index}
            asks={asks}
            fits={fits[index]}
            onPress={onPress}
          />
        ))}
      </View>
    </View>
  );
}
