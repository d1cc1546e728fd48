const { default: Sequencer } = require('@jest/test-sequencer');

function isPhoneTest({ context }) {
  return context.config.haste.defaultPlatform !== undefined;
}

/**
 * With an empty cache, each phone test compiles all of React Native. One test per platform
 * does that first, and the others run last, when they can read its output from the cache.
 */
module.exports = class CacheWarmingSequencer extends Sequencer {
  sort(tests) {
    const sortedTests = super.sort(tests);
    const phoneTests = sortedTests.filter(isPhoneTest);
    const firstPhoneTests = phoneTests.filter(
      test =>
        test === phoneTests.find(({ context }) => context === test.context),
    );
    return [
      ...firstPhoneTests,
      ...sortedTests.filter(test => !isPhoneTest(test)),
      ...phoneTests.filter(test => !firstPhoneTests.includes(test)),
    ];
  }
};
