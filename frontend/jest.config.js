function buildProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    // Only the Node build of axios has the adapter with which tests reach the real server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./tests/support/nativeMocks.js', './tests/support/consoleGuard.js'],
  };
}

module.exports = {
  globalSetup: './tests/support/globalSetup.js',
  globalTeardown: './tests/support/globalTeardown.js',
  testTimeout: 180_000,
  projects: [
    buildProject('ios', ['acceptance', 'adapters', 'screens', 'unit']),
    buildProject('android', ['acceptance', 'adapters']),
  ],
};
