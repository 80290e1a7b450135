const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function buildProject(platform, testDirectories) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: testDirectories.map((directory) => `<rootDir>/tests/${directory}/**/*.test.js`),
    // Only the Node build of axios has the adapter with which tests reach the real server.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
    // A library's CommonJS build runs as it is.
    transformIgnorePatterns: [...transformIgnorePatterns, '/node_modules/.+/lib/commonjs/.+\\.js$'],
    // Each lookup of a global is slow in Jest's sandbox, and React makes several per element.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object'],
    setupFiles: ['react-native-gesture-handler/jestSetup', './tests/support/stackTraceLimit.js'],
    setupFilesAfterEnv: ['./tests/support/nativeMocks.js', './tests/support/consoleGuard.js'],
  };
}

module.exports = {
  globalSetup: './tests/support/globalSetup.js',
  globalTeardown: './tests/support/globalTeardown.js',
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // A worker's heap grows with each file, until it cannot exit within Jest's 500 ms.
  workerIdleMemoryLimit: '600MB',
  testSequencer: './tests/support/PresetSequencer.js',
  testTimeout: 180_000,
  projects: [
    buildProject('ios', ['acceptance', 'adapters', 'screens', 'unit']),
    buildProject('android', ['acceptance', 'adapters', 'android']),
  ],
};
