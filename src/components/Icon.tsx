import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

import type { Tone } from '../utils/theme/theme';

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
  plus: 'M12 5v14M5 12h14',
  close: 'M6 6l12 12M18 6L6 18',
  grip: 'M5 8h14M5 12h14M5 16h14',
};
export type IconName = keyof typeof paths;

export function Icon({ name, tone = 'text', size = 22 }: { name: IconName; tone?: Tone; size?: number }) {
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
}
