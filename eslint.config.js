const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

module.exports = defineConfig([
  expoConfig,
  { ignores: ['dist', 'dist-phones', 'public', 'ios', 'android', '.expo', 'test-results'] },
  { files: ['*.js', 'plugins/**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // CommonJS libraries such as fast-check and papaparse are meant to be used through their default.
  { rules: { 'import/no-named-as-default-member': 'off' } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['{app,components}/**/*.tsx'],
    ignores: ['components/ui/pressable.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='react-native'] [imported.name='Pressable']",
          message: 'Take Pressable from components/ui/pressable, which guards against double taps.',
        },
      ],
    },
  },
  {
    files: ['timing/**/*.ts'],
    ignores: ['**/*.test.ts', '**/testing/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@/(?!(timing|types|constants|utils)/)|\\.\\./|react|expo|zustand|node:)',
              message: 'The engine is shared by phone, browser and replay, so it stays pure.',
            },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['Date', 'performance', 'setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'The engine has no clock of its own: pass the time in.',
        })),
      ],
    },
  },
]);
