import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { themeFor } from '../theme/theme';

const night = Object.values(themeFor('night', false).colours);

test.each([
  'android-widget/WidgetView.tsx',
  'apple/_shared/GlanceCard.swift',
  'wear/src/main/res/values/values.xml',
  'wear/src/main/res/drawable/houses.xml',
])("%s has only the theme's night colours", (path) => {
  const source = readFileSync(join(__dirname, '../../../plugins/watch', path), 'utf8');
  const colours = source.match(/(?<=#|0x)[0-9A-F]{6}/g).map((digits) => `#${digits}`);
  expect(night).toEqual(expect.arrayContaining(colours));
});
