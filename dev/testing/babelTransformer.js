const { createTransformer } = require('babel-jest');

// Metro evaluates a module when one of its exports is first used. Without the same rule, each test
// file would transform and evaluate every library that an index file re-exports. A test file's own
// imports stay eager, because they may register hooks.
module.exports = createTransformer({
  overrides: [
    {
      exclude: /\.test\.js$/,
      presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
    },
  ],
});
