const { createTransformer } = require('babel-jest');

// Metro evaluates a module when one of its exports is first used. Without the same rule, each test
// file would transform and evaluate every library that an index file re-exports.
module.exports = createTransformer({
  presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
});
