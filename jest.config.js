const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'color[^/]*',
  'immer',
  'react-redux',
  'standard-navigation',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver.js',
  testMatch: ['<rootDir>/{src,dev,scripts}/**/*.test.js'],
  modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
  // With a cold cache, a file's first test also transforms the libraries that it loads.
  testTimeout: 120_000,
  // A worker keeps the modules of finished files, and would grow past 1.4 GB.
  workerIdleMemoryLimit: '768MB',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.js'],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/dev/testing/babelTransformer.js',
    '\\.(ttf|mp3|wav)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};
