import { StyleSheet, Text, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Stay } from '../../utils/format/stays';
import { stayColours } from '../../utils/theme/theme';
import { BAND, CELL_MARGIN, MAX_TEXT_SCALE } from './gridSizes';

const ROUND = BAND.height / 2;

const styles = StyleSheet.create({
  // A tap goes through to the date beneath.
  band: {
    position: 'absolute',
    pointerEvents: 'none',
    justifyContent: 'center',
    marginHorizontal: CELL_MARGIN,
    ...BAND,
  },
  begins: { borderTopLeftRadius: ROUND, borderBottomLeftRadius: ROUND },
  ends: { borderTopRightRadius: ROUND, borderBottomRightRadius: ROUND },
  question: { borderWidth: 1, borderStyle: 'dashed' },
  label: { fontSize: 11, lineHeight: 14, fontWeight: '600', textAlign: 'center' },
  tight: { fontSize: 10, letterSpacing: -0.3 },
  name: { textAlign: 'left', paddingLeft: 6, paddingRight: 3 },
});

const across = (columns: number) => `${(columns / 7) * 100}%` as const;

export function StayBand({ left, right, begins, ends, label, colour, handover }: Stay) {
  const { band, colours } = useTheme();
  const { fill, ink } = colour ? stayColours(band, colour) : { fill: colours.card, ink: colours.answer };
  return (
    <View
      {...(handover ? { accessible: true, role: 'img', 'aria-label': handover } : { 'aria-hidden': true })}
      style={[
        styles.band,
        begins && styles.begins,
        ends && styles.ends,
        !colour && styles.question,
        { left: across(left), right: across(7 - right), backgroundColor: fill, borderColor: ink },
      ]}
      testID="stay"
    >
      <Text
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        style={[
          styles.label,
          right - left > 1.1 ? styles.name : label.length > 5 && styles.tight,
          { color: ink },
        ]}
      >
        {label}
      </Text>
    </View>
  );
}
