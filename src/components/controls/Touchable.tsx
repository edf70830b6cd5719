import { useId } from 'react';
import { type GestureResponderEvent, Platform } from 'react-native';

import { target } from '../../utils/theme/theme';
import type { PressSurfaceProps } from '../layout/motion';
import { PressSurface } from './PressSurface';

const DISABLED = { opacity: 0.45 };
const THUMB_SIZED = { minHeight: target.least, minWidth: target.least, justifyContent: 'center' } as const;
const DOUBLE_TAP_MS = 350;
const DOUBLE_TAP_POINTS = 24;

let lastTap = { control: '', at: 0, x: 0, y: 0 };

/** The second half of a double tap must not land on whatever the first half put under the finger. */
function isStrayTap(control: string, { nativeEvent }: GestureResponderEvent): boolean {
  const before = lastTap;
  const tap = (lastTap = { control, at: Date.now(), x: nativeEvent.pageX, y: nativeEvent.pageY });
  if (before.control === control) return false;
  if (Platform.OS === 'web') return 'detail' in nativeEvent && Number(nativeEvent.detail) > 1;
  const quick = Math.abs(tap.at - before.at) < DOUBLE_TAP_MS;
  return quick && Math.hypot(tap.x - before.x, tap.y - before.y) < DOUBLE_TAP_POINTS;
}

export interface TouchableProps extends Omit<PressSurfaceProps, 'onPress'> {
  onPress?: () => void;
}

/** The base of every control: large enough for a thumb, and it shows the press. */
export function Touchable({ onPress, style, ...rest }: TouchableProps) {
  const control = useId();
  return (
    <PressSurface
      role="button"
      {...rest}
      onPress={(event) => isStrayTap(control, event) || onPress?.()}
      style={[THUMB_SIZED, style, rest.disabled && DISABLED]}
    />
  );
}
