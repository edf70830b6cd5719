const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const lingui = require('eslint-plugin-lingui');
const globals = require('globals');

const utils = (...names) => names.map((name) => `src/utils/${name}`);
const DRAWING = utils('theme', 'language', 'format', 'planning', 'patterns', 'holidays');
const FEATURES = utils('outputs', 'calendars', 'subscription', 'backup', 'glance');
const BELOW_FEATURES = [...utils('engine', 'storage', 'language', 'format', 'planning'), 'plugins'];

// Each folder, and the others that it may import from.
const mayImport = {
  'src/screens': ['src/components', 'src/hooks', ...DRAWING],
  'src/components': DRAWING,
  'src/hooks': [...utils('store', 'engine'), ...FEATURES, ...DRAWING, 'plugins'],
  'src/utils/device': [...utils('store'), ...FEATURES, ...BELOW_FEATURES],
  'src/utils/store': [...FEATURES, ...utils('engine', 'language'), 'plugins'],
  ...Object.fromEntries(FEATURES.map((feature) => [feature, [...utils('outputs'), ...BELOW_FEATURES]])),
  'src/utils/engine': [...BELOW_FEATURES, ...utils('holidays')],
  'src/utils/storage': utils('planning'),
  'src/utils/patterns': utils('format', 'planning'),
  'src/utils/format': utils('holidays', 'language', 'planning'),
  'src/utils/holidays': utils('planning'),
  'src/utils/theme': utils('planning'),
  'src/utils/language': [],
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

const PLANNER = {
  regex: '/(planMorning|lookAhead|engine/preview)$',
  message: 'Plan with usePreview, which knows all that the planner is given.',
};

const WHOLE_STORE = {
  name: 'react-redux',
  importNames: ['useSelector', 'useStore', 'connect'],
  message: 'Read the store through useSnapshot.ts, whose types hold only what is for screens.',
};

/** A plugin has one public entry, and `testing` for the app's tests. */
const restrictedImports = ({ inPlugins = '', patterns = [], paths = [] } = {}) => ({
  'no-restricted-imports': [
    'error',
    {
      patterns: [
        { regex: `plugins/[^/]+/${inPlugins}`, message: 'Import the plugin by its folder.' },
        ...patterns,
      ],
      paths: [REANIMATED, ...paths],
    },
  ],
});

/** Text that nobody reads: codes and ids, lengths and colours, SQL, and what is said only to a developer. */
const NOT_MESSAGES = {
  ignore: [
    '^[^A-Za-z]*$',
    '^\\{(time|place)\\}$',
    '^[a-z][a-zA-Z0-9]*$',
    '^[a-zA-Z0-9]*([-_.:/#@%=][a-zA-Z0-9]*)+$',
    '^[A-Z0-9_]+$',
    '^(YYYY|rgba?\\()',
    '^M-?[0-9]',
    '^(opacity, transform|min\\(.*vw\\))$',
    '^(Wake Time Planner|Android)[ ,]*$',
  ],
  ignoreNames: [{ regex: { pattern: '(testID|ID|Id|^d$|^key$|^route$|^viewBox$|^points$|^transform$)' } }],
  ignoreFunctions: [
    'styled.*',
    'styled',
    'css',
    'require',
    'console.*',
    'Error',
    '*Error',
    'super',
    '*.execAsync',
    'TurboModuleRegistry.get',
    '*.navigate',
    '*.replace',
    '*.push',
    '*.popTo',
    'navigation.reset',
    'go',
  ],
};

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', '.cache'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['src/**', '*.{ts,tsx}'], rules: restrictedImports() },
  {
    files: ['src/{screens,components,hooks}/**'],
    ignores: ['src/hooks/{useSnapshot,usePreview}.ts'],
    rules: restrictedImports({ patterns: [PLANNER], paths: [WHOLE_STORE] }),
  },
  {
    files: ['src/utils/testing/**', 'src/**/*.test.{ts,tsx}'],
    rules: restrictedImports({ inPlugins: '(?!testing$)' }),
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [
      '**/*.test.*',
      'src/screens/Navigator.tsx',
      'src/utils/{testing,storage,theme}/**',
      'src/utils/calendars/{ics,google}/**',
      'src/utils/holidays/{generate,nameFixes}.ts',
      'src/utils/language/packCatalogs.ts',
    ],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': ['error', NOT_MESSAGES],
      'lingui/t-call-in-function': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-expression-in-message': 'error',
    },
  },
  { files: ['*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: 'plugins', from: 'src' }] }] },
  },
]);
