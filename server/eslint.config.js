import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

/** The directories of src/, lowest first. Each may import only those before it. */
const LAYERS = [
  'db',
  'llm',
  'http',
  'health',
  'deletions',
  'auth',
  'account',
  'figures',
  'catalog',
  'children',
  'questions',
  'templates',
  'serving',
  'revision',
  'progress',
  'attempts',
  'content',
  'mocks',
  'sessions',
  'notifications',
  'reports',
  'tutor',
  'content-reports',
  'evaluation',
  'jobs',
];

function restrictImports(files, higherLayers) {
  const patterns = [
    { group: ['**/dev/**', '**/test/**', '**/bench/**'] },
    ...higherLayers.map(layer => ({
      regex: `^(\\.\\./)+${layer}/`,
      message: 'Directories import one way: see LAYERS in eslint.config.js.',
    })),
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['dist']),
  eslint.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['{src,dev,bench}/**/*.ts'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  {
    files: ['dev/contact-sheet/*.js'],
    languageOptions: {
      globals: {
        document: 'readonly',
        DOMPoint: 'readonly',
        getComputedStyle: 'readonly',
      },
    },
  },
  restrictImports(['src/**/*.ts'], []),
  LAYERS.map((layer, index) =>
    restrictImports([`src/${layer}/**/*.ts`], LAYERS.slice(index + 1)),
  ),
);
