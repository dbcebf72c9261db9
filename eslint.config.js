const js = require('@eslint/js');
const react = require('eslint-plugin-react');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');

const reactNativeGlobals = {
  ...globals['shared-node-browser'],
  __DEV__: 'readonly',
  cancelAnimationFrame: 'readonly',
  FileReader: 'readonly',
  process: 'readonly',
  requestAnimationFrame: 'readonly',
  require: 'readonly',
  XMLHttpRequest: 'readonly',
};

module.exports = [
  {
    ignores: [
      '.local/',
      'android/',
      'coverage/',
      'ios/',
      'server/',
      'src/api/generated/',
      'vendor/',
    ],
  },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  {
    languageOptions: { globals: reactNativeGlobals },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { react: { version: 'detect' } },
    rules: {
      curly: 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-duplicate-imports': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      // React 19 ignores propTypes; JSDoc describes the props.
      'react/prop-types': 'off',
      'react/self-closing-comp': 'error',
    },
  },
  {
    // Playwright's fixtures take a callback named `use`, which these rules mistake for React's.
    ignores: ['e2e/**', 'dev/screenshots/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'e2e/**', 'scripts/**'],
    languageOptions: { globals: globals.node },
    rules: { 'no-console': 'off' },
  },
  {
    files: ['dev/preview/**', 'dev/screenshots/**', 'e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.test.js', '**/__tests__/**', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
