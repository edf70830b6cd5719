// These are published only as ES modules.
const MODULES = 'p-limit|p-timeout|yocto-queue';

const SPEAK_ENGLISH = '<rootDir>/src/utils/testing/speakEnglish.ts';

const inNode = {
  transformIgnorePatterns: [`/node_modules/(?!${MODULES})`],
  testEnvironment: 'node',
  setupFilesAfterEnv: [SPEAK_ENGLISH],
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
};

// The screens as a phone loads them: React Native's own components, not the browser's.
const onPhone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.tsx'],
  setupFilesAfterEnv: [SPEAK_ENGLISH, '<rootDir>/src/utils/testing/phoneMocks.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [
    `/node_modules/(?!(${MODULES}|react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|react-redux|@reduxjs|immer))`,
  ],
});

module.exports = {
  // A limit on hanging, not on speed.
  testTimeout: 120_000,
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      globalSetup: '<rootDir>/plugins/testing/prebuildFolder.ts',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(browser|toolchain)\\.test\\.ts$'],
    },
    ...['ios', 'android'].map(onPhone),
    { ...inNode, displayName: 'browser', testMatch: ['**/*.browser.test.ts'] },
    { ...inNode, displayName: 'toolchain', testMatch: ['**/*.toolchain.test.ts'] },
  ],
};
