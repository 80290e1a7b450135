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
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>: Metro bundles the whole index.' },
      ],
    },
  },
  {
    files: ['*.js', 'dev/scripts/**', 'e2e/**', 'frontend/*.config.js', 'frontend/tests/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['frontend/tests/**'], languageOptions: { globals: globals.jest } },
]);
