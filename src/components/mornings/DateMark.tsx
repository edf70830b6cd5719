import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import type { Mark } from '../../utils/format/cells';
import type { Tone } from '../../utils/theme/theme';
import { Icon } from '../layout/Icon';

// Plain views, since a rota marks every date of the month.
const styles = StyleSheet.create({
  holiday: { width: 8, height: 8, margin: 1, borderRadius: 4, borderWidth: 1.5 },
  shift: { width: 6, height: 6, margin: 2, borderWidth: 3, transform: [{ rotate: '45deg' }] },
});

/** A lock for a morning that is not armed yet, a warning for an early event, a ring for a holiday, a diamond for a shift. */
export function DateMark({ mark, tone = 'soft' }: { mark: Mark; tone?: Tone }) {
  const { colours } = useTheme();
  if (mark === 'unarmed') return <Icon name="lock" tone={tone} size={10} />;
  if (mark === 'early') return <Icon name="warning" tone={tone === 'soft' ? 'answer' : tone} size={11} />;
  return <View style={[styles[mark], { borderColor: colours[tone] }]} />;
}
