import { Platform, useWindowDimensions } from 'react-native';

import { timeParts } from '../../utils/planning/time';
import { space, typePresets } from '../../utils/theme/theme';
import { FadeIn } from '../layout/FadeIn';
import { Text } from '../layout/Text';

/** In ems of a wide system font: "00:00", and the smaller " AM". */
const DIGITS_WIDTH = 2.95;
const PERIOD_WIDTH = 0.6;

// On a phone a nested line height applies to the whole line; in a browser it would add to it.
const PERIOD_STYLE = Platform.OS === 'web' ? undefined : { lineHeight: typePresets.time.line };

export function BigTime({ minutes, hour12, testID }: { minutes: number; hour12: boolean; testID?: string }) {
  const { digits, period } = timeParts(minutes, hour12);
  // Browsers have no adjustsFontSizeToFit, so the size is fitted here too.
  const room = useWindowDimensions().width - 2 * space.m;
  const fontSize = Math.min(typePresets.time.size, room / (DIGITS_WIDTH + (period ? PERIOD_WIDTH : 0)));
  return (
    <FadeIn key={minutes} rise={8}>
      <Text
        preset="time"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={{ fontSize, fontVariant: ['tabular-nums'] }}
        testID={testID}
      >
        {digits}
        {period && <Text preset="action" tone="soft" style={PERIOD_STYLE}>{` ${period}`}</Text>}
      </Text>
    </FadeIn>
  );
}
