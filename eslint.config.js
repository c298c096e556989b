const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

/** The layers of src/, highest first. A module may import from its own layer and from lower ones. */
const LAYERS = [
  ['app'],
  ['components'],
  ['navigation'],
  ['calls', 'chats', 'leads', 'customers', 'calendar', 'team', 'inbox', 'traffic', 'widgets', 'notifications'],
  ['session', 'sync'],
  ['services'],
  ['theme', 'i18n', 'lib'],
  ['domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'Imports point down the layers in docs/architecture.md.',
}));

const COLOR_LITERAL_RULE = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Colors are defined in src/theme.',
};
const DEV_BRANCH_RULE = { selector: 'Identifier[name="__DEV__"]', message: 'Development behavior belongs in dev/.' };

module.exports = defineConfig([
  { ignores: ['.cache', '**/.expo', '**/dist', 'android', 'ios', 'functions/lib'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      // These rules parse every imported package, and the compiler or the test run reports the same errors.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './functions/src', './index.ts', './scripts', './plugins'], from: ['./dev'] },
            { target: ['./src/**/!(*.test).*', './functions/src/**/!(*.test).*'], from: './test' },
            { target: './src', from: './functions' },
            { target: './functions/src', from: './src', except: ['./domain'] },
          ],
        },
      ],
    },
  },
  {
    files: ['{src,functions,dev,scripts}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/ban-ts-comment': ['error', { 'ts-expect-error': true }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/theme/**', '**/*.test.*'],
    rules: { 'no-restricted-syntax': ['error', COLOR_LITERAL_RULE, DEV_BRANCH_RULE], 'no-console': 'error' },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^firebase' }] }] },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|firebase)' }] }] },
  },
  {
    files: ['test/**'],
    // Playwright requires a fixture's first parameter to be an object pattern, even an empty one.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['*.js', 'dev/*/*.config.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
