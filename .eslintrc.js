module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', '/build/', '/vendor/', '/playwright-report/'],
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
      },
    },
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
  ],
};
