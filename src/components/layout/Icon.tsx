import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../../utils/theme/theme';

const CIRCLE = 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18';
const BELL = 'M6 17v-6a6 6 0 0 1 12 0v6M4 17h16M10 20.5h4';

const paths = {
  tick: 'M5 12.5l4.5 4.5L19 7.5',
  circle: CIRCLE,
  question: `${CIRCLE}M9.5 9.5a2.5 2.5 0 1 1 3.7 2.2c-.8.4-1.2 1-1.2 1.8M12 16.8v.1`,
  warning: 'M12 4l9.5 16h-19zM12 10v4.5M12 17.3v.1',
  info: `${CIRCLE}M12 11v5.5M12 7.8v.1`,
  bell: BELL,
  bellOff: `${BELL}M4 4l16 16`,
  moon: 'M20 14.5A8.5 8.5 0 0 1 9.5 4A8.5 8.5 0 1 0 20 14.5z',
  house: 'M4 20v-9l8-7l8 7v9zM10 20v-5h4v5',
  repeat: 'M4 11V10a3 3 0 0 1 3-3h13M17 4l3 3l-3 3M20 13v1a3 3 0 0 1-3 3H4M7 20l-3-3l3-3',
  clock: `${CIRCLE}M12 7.5V12l3 2`,
  sliders: 'M4 7h9M19 7h1M4 17h1M11 17h9M16 4.5a2.5 2.5 0 1 0 .01 0M8 14.5a2.5 2.5 0 1 0 .01 0',
  back: 'M15 5l-7 7l7 7',
  next: 'M9 5l7 7l-7 7',
  up: 'M6 15l6-6l6 6',
  down: 'M6 9l6 6l6-6',
  calendar: 'M5 6h14v14H5zM5 10.5h14M9 4v3.5M15 4v3.5',
  undo: 'M9 6L5 10l4 4M5 10h9a5 5 0 0 1 0 10h-3',
  sun: 'M7 16a5 5 0 0 1 10 0M3 16h18M12 6v2M5.5 9l1.4 1.4M18.5 9l-1.4 1.4M7 20h10',
  lock: 'M6 11h12v9H6zM8.5 11V8a3.5 3.5 0 0 1 7 0v3',
  watch: 'M7 8h10v8H7zM9 8l.5-4h5l.5 4M9 16l.5 4h5l.5-4',
  cloud: 'M7 18a4 4 0 0 1-.5-8a5.5 5.5 0 0 1 10.7-.5A4.3 4.3 0 0 1 17 18z',
  star: 'M12 4l2.4 5.2l5.6.7l-4.1 3.9l1 5.6l-4.9-2.7l-4.9 2.7l1-5.6L4 9.9l5.6-.7z',
  minus: 'M5 12h14',
  plus: 'M12 5v14M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  grip: 'M5 8h14M5 12h14M5 16h14',
};
export type IconName = keyof typeof paths;

export const Icon = memo(function Icon({
  name,
  tone = 'text',
  size = 22,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const stroke = useTheme().colours[tone];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24" style={{ flexShrink: 0 }}>
      <Path
        d={paths[name]}
        fill="none"
        stroke={stroke}
        strokeWidth={1.9}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
});
