const inNode = {
  testEnvironment: 'node',
  transform: { '\\.tsx?$': ['babel-jest', { presets: ['babel-preset-expo'] }] },
  roots: ['<rootDir>/src', '<rootDir>/plugins'],
};

module.exports = {
  projects: [
    {
      ...inNode,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['\\.(browser|toolchain)\\.test\\.ts$'],
    },
    { ...inNode, displayName: 'browser', testMatch: ['**/*.browser.test.ts'] },
    { ...inNode, displayName: 'toolchain', testMatch: ['**/*.toolchain.test.ts'] },
  ],
};
