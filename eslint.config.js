const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const utils = (...names) => names.map((name) => `src/utils/${name}`);
const DRAWING = utils('theme', 'format', 'planning', 'patterns');
const FEATURES = utils('outputs', 'calendars', 'subscription', 'backup', 'glance');
const BELOW_FEATURES = [...utils('engine', 'storage', 'format', 'planning'), 'plugins'];

// Each folder, and the others that it may import from.
const mayImport = {
  'src/screens': ['src/components', 'src/hooks', ...DRAWING],
  'src/components': DRAWING,
  'src/hooks': [...utils('store', 'engine'), ...FEATURES, ...DRAWING, 'plugins'],
  'src/utils/device': [...utils('store'), ...FEATURES, ...BELOW_FEATURES],
  'src/utils/store': [...FEATURES, ...utils('engine'), 'plugins'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, [...utils('outputs'), ...BELOW_FEATURES]])),
  'src/utils/engine': BELOW_FEATURES,
  'src/utils/storage': utils('planning'),
  'src/utils/patterns': utils('format', 'planning'),
  'src/utils/format': utils('planning'),
  'src/utils/theme': utils('planning'),
  'src/utils/planning': [],
  plugins: [],
};
const folders = [...Object.keys(mayImport), 'src/utils/testing'];
const zones = Object.entries(mayImport).map(([target, allowed]) => ({
  target,
  from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
}));

const REANIMATED = {
  name: 'react-native-reanimated',
  message: 'metro.config.js leaves its presets off phones.',
};

/** A plugin has one public entry, and `testing` for the app's tests. */
const pluginEntries = (allowed) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [{ regex: `plugins/[^/]+/${allowed}`, message: 'Import the plugin by its folder.' }],
      paths: [REANIMATED],
    },
  ],
});

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', '.cache'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['src/**', '*.{ts,tsx}'], rules: pluginEntries('') },
  { files: ['src/utils/testing/**', 'src/**/*.test.{ts,tsx}'], rules: pluginEntries('(?!testing$)') },
  { files: ['*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: 'plugins', from: 'src' }] }] },
  },
]);
