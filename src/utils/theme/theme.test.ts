import { bandAt, bands, contextColours, fixedColours, stayColours } from './theme';

const channels = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16) / 255);

function luminance(rgb) {
  const [red, green, blue] = rgb.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function worstContrast(inks, grounds) {
  const ratios = inks.flatMap((ink) =>
    grounds.map((ground) => (luminance(channels(ink)) + 0.05) / (luminance(ground) + 0.05)),
  );
  return Math.min(...ratios.map((ratio) => Math.max(ratio, 1 / ratio)));
}

function gradient({ skyTop, skyBottom }) {
  const [top, bottom] = [channels(skyTop), channels(skyBottom)];
  return Array.from({ length: 101 }, (_, step) =>
    top.map((value, at) => value + ((bottom[at] - value) * step) / 100),
  );
}

const { armed, answer, failed, base, banner, onBanner, onFill } = fixedColours;
const places = Object.values(contextColours);

describe.each(Object.entries(bands))('%s', (name, band) => {
  const solids = [band.card, band.ground, base].map(channels);

  test('words are readable on the sky, the cards and the ground', () => {
    const inks = [band.text, band.soft, armed, answer, failed];
    expect(worstContrast(inks, [...gradient(band), ...solids])).toBeGreaterThanOrEqual(4.5);
  });

  test('place colours are readable on cards, and visible on the sky', () => {
    expect(worstContrast(places, solids)).toBeGreaterThanOrEqual(4.5);
    expect(worstContrast(places, gradient(band))).toBeGreaterThanOrEqual(3);
  });

  test('a stay’s name can be read on its band', () => {
    for (const colour of Object.keys(contextColours)) {
      const { fill, ink } = stayColours(name, colour);
      expect(worstContrast([ink], [channels(fill)])).toBeGreaterThanOrEqual(4.5);
    }
  });

  test('labels are readable on filled buttons and the banner', () => {
    expect(
      worstContrast([band.text, band.soft, failed, onBanner, ...places], [channels(onFill)]),
    ).toBeGreaterThanOrEqual(4.5);
    expect(worstContrast([onBanner], [channels(banner)])).toBeGreaterThanOrEqual(4.5);
  });
});

test('the second place stands out against the day’s blue sky', () => {
  const grounds = [...gradient(bands.day), channels(bands.day.card)];
  expect(worstContrast([stayColours('day', 'sky').fill], grounds)).toBeGreaterThanOrEqual(3);
});

test('bands change on the hour', () => {
  const edges = [299, 300, 539, 540, 1019, 1020, 1259, 1260];
  expect(edges.map(bandAt)).toEqual(['night', 'dawn', 'dawn', 'day', 'day', 'dusk', 'dusk', 'night']);
});
