const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

// A layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'context', 'lib', 'content', 'constants'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  })),
  { target: LAYERS.map((layer) => `./src/${layer}`), from: './src/platform' },
  {
    target: './src/platform',
    from: ['./src/app', './src/components', './src/hooks', './src/context'],
  },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.output',
    'android',
    'ios',
    'server/.venv',
    'src/lib/api/generated.ts',
  ]),
  expoConfig,
  {
    // These rules parse every imported package to repeat checks that tsc makes.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { 'no-empty': 'error', '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import by subpath: the index bundles every function.' },
        {
          name: 'react-native',
          importNames: ['Text', 'Alert'],
          message: 'Use AppText or ConfirmDialog, which apply the theme and the font scale.',
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'crypto', property: 'randomUUID', message: 'Hermes lacks it; use expo-crypto.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['src/components/**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Use a token from constants/colors.',
        },
      ],
    },
  },
]);
