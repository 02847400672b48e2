/** The directories of `src/`, lowest first. None may import one that comes after it. */
const LAYERS = [
  'utils',
  'theme',
  'services',
  'api',
  'catalog',
  'domain',
  'store',
  'hooks',
  'components',
  'screens',
];

function forbidImports(files, directories, message) {
  const group = directories.map(directory => `**/../${directory}`);
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['**/dev/**', ...group], message }] },
      ],
    },
  };
}

function listLayersAbove(layer) {
  return LAYERS.slice(LAYERS.indexOf(layer) + 1);
}

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-hooks/recommended'],
  ignorePatterns: ['/server/', '/build/', '/vendor/', '/playwright-report/'],
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'no-restricted-imports': ['error', { patterns: ['**/dev/**'] }],
        'no-restricted-properties': [
          'error',
          { object: 'StyleSheet', message: 'Use styled-components.' },
        ],
      },
    },
    ...LAYERS.map(layer =>
      forbidImports(
        [`src/${layer}/**`],
        listLayersAbove(layer),
        'Imports run one way: see LAYERS in .eslintrc.js.',
      ),
    ),
    forbidImports(
      ['src/components/ui/**'],
      ['api', 'catalog', 'domain', 'store', ...listLayersAbove('components')],
      'components/ui takes its data from props.',
    ),
    { files: ['dev/**', 'e2e/**'], env: { browser: true } },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { sourceType: 'module', ecmaVersion: 2022 },
    },
  ],
};
