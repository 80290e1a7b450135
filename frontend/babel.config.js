// Leaves the unused Paper components out.
const PAPER_PLUGIN = 'react-native-paper/babel';

/** Compiles for Hermes, as Metro does. Under Jest, the preset would default to ES5. */
function buildTestPreset(options) {
  return ['babel-preset-expo', { unstable_transformProfile: 'hermes-stable', ...options }];
}

module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: [PAPER_PLUGIN] },
    test: { presets: [buildTestPreset()], plugins: [PAPER_PLUGIN] },
  },
  overrides: [
    {
      // Tests use few of Reanimated's 300 modules, and Jest has no UI thread for its worklets.
      test: (filePath) => Boolean(filePath?.includes('react-native-reanimated')),
      env: {
        test: { presets: [buildTestPreset({ lazyImports: () => true, reanimated: false })] },
      },
    },
  ],
};
