const js = require('@eslint/js');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

// Each layer may import only from the layers after it.
const appLayers = [
  ['navigation'],
  ['screens'],
  ['hooks', 'components', 'context'],
  ['alerts'],
  ['store'],
  ['sync'],
  ['api'],
  ['domain'],
];
const toAppPaths = (directories) => directories.map((directory) => `./app/${directory}`);

const layerZones = appLayers.slice(1).map((layer, index) => ({
  target: toAppPaths(layer),
  from: toAppPaths(appLayers.slice(0, index + 1).flat()),
  message: 'Imports point one way: screens, hooks and components, alerts, store, sync, api, domain.',
}));

const importZones = [
  ...layerZones,
  {
    target: ['./app', './App.js', './index.js', './plugins', './server/src', './tools'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Production code does not import development or test code.',
  },
  {
    target: ['./app/!(native)/**', './App.js', './dev'],
    from: './app/native',
    message: 'Phone adapters are injected by index.js.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'app/api/schema.d.ts']),
  js.configs.recommended,
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/extensions': ['error', 'ignorePackages'],
      // These rules parse every imported package, which takes minutes, and misread CommonJS defaults.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['app/{domain,api,sync,store}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['react', 'react-native'],
          patterns: [
            { regex: '^expo', message: 'This layer runs outside React and without native modules.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{server,tools,bench,e2e,plugins,test,.ci}/**', 'dev/**/*.mjs', 'dev/seed/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    // These rules concern variables that Metro inlines, and Metro bundles none of these files.
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // Node resolves these imports itself, and the packages of tools/geodata are installed only on demand.
    files: ['{server,tools}/**'],
    rules: {
      'import/no-unresolved': 'off',
      'import/named': 'off',
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
