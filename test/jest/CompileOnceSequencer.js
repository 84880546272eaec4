const Sequencer = require('@jest/test-sequencer').default;
const partition = require('lodash/partition');
const sortBy = require('lodash/sortBy');

/** Orders the test files so that two workers seldom compile the same module at the same time. */
class CompileOnceSequencer extends Sequencer {
  sort(tests) {
    const testsByProject = sortBy(super.sort(tests), ({ context }) => context.config.id);
    const [screenTests, otherTests] = partition(testsByProject, ({ path }) =>
      path.endsWith('.tsx'),
    );
    // The first screen test compiles most of the app, while the other workers need none of it.
    return [...screenTests.slice(0, 1), ...otherTests, ...screenTests.slice(1)];
  }
}

module.exports = CompileOnceSequencer;
