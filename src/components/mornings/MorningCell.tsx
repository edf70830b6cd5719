import equal from 'fast-deep-equal';
import { memo } from 'react';
import { Platform, StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { CellWords } from '../../utils/format/cells';
import { Touchable } from '../controls/Touchable';
import { DateMark } from './DateMark';
import { BAND, CELL_MARGIN, MAX_TEXT_SCALE } from './gridSizes';

// A month draws hundreds of these, so they do without styled-components.
const styles = StyleSheet.create({
  slot: { flex: 1, minWidth: 0 },
  face: {
    flexGrow: 1,
    marginHorizontal: CELL_MARGIN,
    marginTop: 3,
    marginBottom: BAND.height + BAND.bottom + 2,
    minHeight: 37,
    justifyContent: 'center',
    borderRadius: 8,
  },
  // Drawn over the date, so that it takes no width from "12:45p" on the smallest phone.
  frame: { position: 'absolute', inset: 0, borderRadius: 8, borderWidth: 1.5 },
  day: { fontSize: 12, lineHeight: 16, textAlign: 'center' },
  time: { fontSize: 13, fontWeight: '600', letterSpacing: -0.3 },
  twelveHour: { fontSize: 11.5, letterSpacing: -0.5 },
  silent: { fontWeight: '400' },
  mark: { position: 'absolute', top: 2, left: 1 },
  dot: { position: 'absolute', top: 3, right: 3, width: 5, height: 5, borderRadius: 3 },
});

/** A browser's voice control finds a button only by the words on it, so there they end its name. */
const nameOf = ({ spoken, day, time }: CellWords) =>
  Platform.OS === 'web' ? `${spoken} · ${day} ${time}`.trim() : spoken;

interface Props {
  date: string;
  words: CellWords;
  selected: boolean;
  /** Makes it a checkbox. */
  chosen?: boolean;
  onPress?: (date: string) => void;
  testID?: string;
}

/** A date and its wake time, with room beneath for the band. */
export const MorningCell = memo(function MorningCell(props: Props) {
  const { date, words, selected, chosen, onPress, testID } = props;
  const { colours } = useTheme();
  const fill = chosen ? colours.text : colours.card;
  const ink = (usual: keyof typeof colours) => colours[chosen ? 'onFill' : usual];
  const timeTone = words.asks
    ? 'answer'
    : words.rings && words.mark !== 'unarmed'
      ? (words.colour ?? 'text')
      : 'soft';
  const face = (
    <View style={[styles.face, { backgroundColor: fill }]}>
      {selected && <View style={[styles.frame, { borderColor: colours.text }]} />}
      <Text
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        numberOfLines={2}
        adjustsFontSizeToFit={words.time.length > 5}
        style={[styles.day, { color: ink('soft') }]}
      >
        {words.time ? `${words.day}\n` : words.day}
        <Text
          style={[
            styles.time,
            words.isTwelveHour && styles.twelveHour,
            !words.rings && styles.silent,
            { color: ink(timeTone) },
          ]}
        >
          {words.time}
        </Text>
      </Text>
      {words.mark && (
        <View style={styles.mark}>
          <DateMark mark={words.mark} tone={chosen ? 'onFill' : 'soft'} />
        </View>
      )}
      {words.isChanged && <View style={[styles.dot, { backgroundColor: ink('text') }]} />}
    </View>
  );
  const common = { 'aria-label': nameOf(words), style: styles.slot, testID };
  const checkbox = chosen !== undefined && ({ role: 'checkbox', 'aria-checked': chosen } as const);
  return onPress ? (
    <Touchable {...common} {...checkbox} onPress={() => onPress(date)}>
      {face}
    </Touchable>
  ) : (
    <View {...common} accessible role="img">
      {face}
    </View>
  );
}, equal);

export const EmptyCell = () => <View style={styles.slot} />;
