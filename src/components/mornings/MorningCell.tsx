import equal from 'fast-deep-equal';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { CellWords } from '../../utils/format/cells';
import { contextTints } from '../../utils/theme/theme';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../layout/Icon';

/** A week has to fit across the screen. A screen reader gets the whole of each morning instead. */
const MAX_TEXT_SCALE = 1.15;

// A month draws hundreds of these, so they do without styled-components.
const styles = StyleSheet.create({
  slot: { flex: 1, minWidth: 0 },
  face: {
    flexGrow: 1,
    margin: 1.5,
    paddingVertical: 3,
    borderRadius: 10,
    borderWidth: 1.5,
    justifyContent: 'center',
  },
  words: { fontSize: 14, lineHeight: 15.5, fontWeight: '600', textAlign: 'center' },
  initials: { fontSize: 12, fontWeight: '700' },
  bottom: { fontSize: 11, fontWeight: '400', letterSpacing: -0.3 },
  lock: { position: 'absolute', top: '42%', left: 1 },
  dot: { position: 'absolute', top: 2, right: 2, width: 5, height: 5, borderRadius: 3 },
});

/** A browser's voice control finds a button only by the words on it, so there they end its name. */
const nameOf = ({ spoken, top, initials, bottom }: CellWords) =>
  Platform.OS === 'web' ? `${spoken} · ${[top, initials, bottom].filter(Boolean).join(' ')}` : spoken;

interface Props {
  date: string;
  words: CellWords;
  selected: boolean;
  onPress?: (date: string) => void;
  testID?: string;
}

export const MorningCell = memo(function MorningCell({ date, words, selected, onPress, testID }: Props) {
  const { colours } = useTheme();
  const { colour, asks } = words;
  const fill = colour ? contextTints[colour] : colours.ground;
  const ink = colour ? colours[colour] : asks ? colours.answer : colours.soft;
  const border = selected ? colours.text : asks ? colours.answer : colour ? fill : colours.line;
  const face = (
    <View
      style={[
        styles.face,
        { backgroundColor: fill, borderColor: border, borderStyle: asks ? 'dashed' : 'solid' },
      ]}
    >
      <Text maxFontSizeMultiplier={MAX_TEXT_SCALE} style={[styles.words, { color: colours.text }]}>
        {`${words.top}\n`}
        <Text style={[styles.initials, { color: ink }]}>{words.initials}</Text>
        {words.bottom !== null && (
          <Text
            style={[styles.bottom, (!words.rings || words.isUnarmed) && { color: colours.soft }]}
          >{`\n${words.bottom}`}</Text>
        )}
      </Text>
      {words.isUnarmed && (
        <View style={styles.lock}>
          <Icon name="lock" tone="soft" size={10} />
        </View>
      )}
      {words.isMarked && <View style={[styles.dot, { backgroundColor: colours.text }]} />}
    </View>
  );
  const common = { 'aria-label': nameOf(words), style: styles.slot, testID };
  return onPress ? (
    <Touchable {...common} onPress={() => onPress(date)}>
      {face}
    </Touchable>
  ) : (
    <View {...common} accessible role="img">
      {face}
    </View>
  );
}, equal);

export const EmptyCell = () => <View style={styles.slot} />;
