const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each folder, and the others that it may import from.
const mayImport = {
  'src/screens': ['src/components', 'src/hooks', 'src/utils/theme', 'src/utils/format', 'src/utils/planning'],
  'src/components': ['src/utils/theme', 'src/utils/format', 'src/utils/planning'],
  'src/hooks': [
    'src/utils/store',
    'src/utils/engine',
    'src/utils/theme',
    'src/utils/format',
    'src/utils/planning',
    'plugins',
  ],
  'src/utils/store': ['src/utils/engine', 'plugins'],
  'src/utils/device': ['src/utils/engine', 'src/utils/storage', 'plugins'],
  'src/utils/engine': ['src/utils/storage', 'src/utils/format', 'src/utils/planning', 'plugins'],
  'src/utils/storage': ['src/utils/planning'],
  'src/utils/format': ['src/utils/planning'],
  'src/utils/theme': ['src/utils/planning'],
  'src/utils/planning': [],
  plugins: [],
};
const folders = [...Object.keys(mayImport), 'src/utils/testing'];
const zones = Object.entries(mayImport).map(([target, allowed]) => ({
  target,
  from: folders.filter((folder) => folder !== target && !allowed.includes(folder)),
}));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', '.expo', '.cache'] },
  expo,
  { rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  { files: ['*.config.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.test.{ts,tsx}'],
    languageOptions: { globals: globals.jest },
    rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: 'plugins', from: 'src' }] }] },
  },
]);
