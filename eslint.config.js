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

/** A directory of src/screens/ imports only from earlier layers, so the domains form no cycle. */
const SCREEN_LAYERS = [
  [
    'auth',
    'connections',
    'deletion',
    'markets',
    'notifications',
    'reports',
    'search',
    'translation',
    'verification',
  ],
  ['calls', 'feed', 'products', 'trade'],
  ['catalogue', 'companies', 'messaging', 'network'],
  ['experts', 'organisations'],
  ['moderation'],
  ['profile'],
  ['onboarding'],
];

const screenLayerConfigs = SCREEN_LAYERS.flatMap((layer, index) =>
  layer.map(domain => {
    const forbiddenDomains = SCREEN_LAYERS.slice(index)
      .flat()
      .filter(other => other !== domain);
    const pattern = {
      regex: `^(\\.\\./)+(${forbiddenDomains.join('|')})/`,
      message: `${domain} may import only from earlier SCREEN_LAYERS. Move the shared part down.`,
    };
    return {
      files: [`src/screens/${domain}/**`],
      rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
    };
  }),
);

/** Node and Chromium have these, so no test would notice that a phone lacks them. */
const MISSING_IN_HERMES = {
  globals: ['BroadcastChannel', 'crypto', 'ReadableStream', 'structuredClone', 'TextDecoder'],
  Intl: ['DisplayNames', 'DurationFormat', 'ListFormat', 'Segmenter'],
  AbortSignal: ['any', 'timeout'],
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
  ...screenLayerConfigs,
  {
    files: ['src/**'],
    ignores: ['**/*.test.js', '**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', ...MISSING_IN_HERMES.globals],
      'no-restricted-properties': [
        'error',
        ...['Intl', 'AbortSignal'].flatMap(object =>
          MISSING_IN_HERMES[object].map(property => ({ object, property })),
        ),
      ],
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
    files: ['**/*.test.js', '**/__tests__/**', 'dev/benchmark/**', 'dev/testing/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
