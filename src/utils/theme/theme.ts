import type { ContextColour } from '../planning/types';

/** Every band is dark, because 06:15 in winter is a dark room. */
export const bands = {
  night: {
    skyTop: '#05060D',
    skyBottom: '#12142B',
    card: '#1B1D33',
    text: '#E3D3BC',
    soft: '#B0A596',
    line: '#34364F',
    hill: '#191B38',
    ground: '#07080F',
  },
  dawn: {
    skyTop: '#12152E',
    skyBottom: '#4A2A3A',
    card: '#1E1A30',
    text: '#F6E6D4',
    soft: '#D2BFB6',
    line: '#453A52',
    hill: '#332033',
    ground: '#120E1C',
  },
  day: {
    skyTop: '#12345E',
    skyBottom: '#174A6C',
    card: '#0E2B4A',
    text: '#FFFFFF',
    soft: '#D5E5F2',
    line: '#2F5577',
    hill: '#113A58',
    ground: '#081C32',
  },
  dusk: {
    skyTop: '#1A1740',
    skyBottom: '#57302F',
    card: '#211A36',
    text: '#FAEBDD',
    soft: '#DAC5BE',
    line: '#4A3C58',
    hill: '#35202F',
    ground: '#140E20',
  },
};
export type Band = keyof typeof bands;

export function bandAt(minutes: number): Band {
  const hour = minutes / 60;
  if (hour < 5 || hour >= 21) return 'night';
  if (hour < 9) return 'dawn';
  return hour < 17 ? 'day' : 'dusk';
}

export const contextColours: Record<ContextColour, string> = {
  amber: '#F5AC32',
  lemon: '#F4EE9A',
  teal: '#66D9B8',
  sky: '#B4DEFF',
  iris: '#968EF5',
  rose: '#EE7896',
};

/** A dark ground for each, on which its own colour can still be read. */
const contextTints: Record<ContextColour, string> = {
  amber: '#573A0C',
  lemon: '#4D4A16',
  teal: '#124C40',
  sky: '#1F4A7A',
  iris: '#2A2260',
  rose: '#521A2E',
};

export const fixedColours = {
  base: '#05060D',
  scrim: '#05060DB8',
  onFill: '#0B0C14',
  armed: '#93D6A4',
  answer: '#F4CB76',
  failed: '#FFA9A0',
  banner: '#7A1F24',
  onBanner: '#FFE9E4',
};

/** A stay's band. A tint is kind in a dark room, but would sink into the day's blue sky. */
export const stayColours = (band: Band, colour: ContextColour) =>
  band === 'day'
    ? { fill: contextColours[colour], ink: fixedColours.onFill }
    : { fill: contextTints[colour], ink: contextColours[colour] };

export const space = { xs: 4, s: 8, m: 16, l: 24, xl: 40 };
export const radius = 20;
export const target = { least: 48, home: 56, answer: 64, snooze: 120 };
/** Keeps the phone's layout on a tablet or a desktop. */
export const maxContentWidth = 480;

/** A `maxScale` of 0 follows the system's text size all the way. */
export const typePresets = {
  time: { size: 92, line: 100, weight: '400', maxScale: 1.2 },
  dial: { size: 64, line: 80, weight: '400', maxScale: 1.2 },
  title: { size: 28, line: 34, weight: '600', maxScale: 2 },
  context: { size: 19, line: 26, weight: '700', maxScale: 0 },
  action: { size: 24, line: 30, weight: '600', maxScale: 2 },
  reason: { size: 18, line: 26, weight: '400', maxScale: 0 },
  strong: { size: 17, line: 22, weight: '600', maxScale: 0 },
  body: { size: 17, line: 22, weight: '400', maxScale: 0 },
  caption: { size: 14, line: 20, weight: '400', maxScale: 0 },
  label: { size: 15, line: 20, weight: '600', maxScale: 0 },
} as const;

export const themeFor = (band: Band, reduceMotion: boolean) => ({
  band,
  reduceMotion,
  colours: { ...bands[band], ...fixedColours, ...contextColours },
});

export type Theme = ReturnType<typeof themeFor>;
export type Tone = keyof Theme['colours'];
