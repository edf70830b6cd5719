// Runs a script that loads the app. Its messages are Babel macros, which tsx cannot expand.
require('@babel/register')({
  configFile: false,
  extensions: ['.ts'],
  presets: ['@babel/preset-typescript'],
  plugins: ['@lingui/babel-plugin-lingui-macro', '@babel/plugin-transform-modules-commonjs'],
});
