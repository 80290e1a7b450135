const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['backend', '**/dist', '**/.expo', '**/*.d.ts', 'dev/.data', 'e2e/output']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['frontend/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'document', 'localStorage', 'location', 'name', 'window'],
    },
  },
  {
    files: ['frontend/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns-tz'].map((name) => ({
          name,
          message: `Import ${name}/<function>: the index loads all of date-fns.`,
        })),
        {
          name: 'react-native-paper',
          importNames: ['MD3DarkTheme', 'MD3LightTheme'],
          message: "Paper's Babel plugin has no mapping for it, and bundles every component.",
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/scripts/**', 'e2e/**', 'frontend/*.config.js', 'frontend/tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['frontend/tests/**'], languageOptions: { globals: globals.jest } },
]);
