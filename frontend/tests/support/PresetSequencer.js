const { default: Sequencer } = require('@jest/test-sequencer');

function isAndroidAcceptanceTest({ context, path }) {
  return context.config.displayName.name === 'android' && path.includes('acceptance');
}

/**
 * Starts one Android acceptance file first. With a cold cache, one worker then compiles the app for
 * Android while the others compile it for iOS. Otherwise every worker compiles it for both.
 */
module.exports = class PresetSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const firstTest = sortedTests.find(isAndroidAcceptanceTest);
    if (!firstTest) return sortedTests;
    return [firstTest, ...sortedTests.filter((test) => test !== firstTest)];
  }
};
