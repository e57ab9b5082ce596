const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!@?react-native|@?expo|@react-navigation|standard-navigation|@shopify/flash-list)',
    '/node_modules/@react-native/babel-preset/',
  ],
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask'] },
  clearMocks: true,
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  // With a cold cache, a file's first test waits while React Native is compiled.
  testTimeout: 120_000,
};
