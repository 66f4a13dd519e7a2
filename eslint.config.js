import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**'];

const forbidImports = (files, message, regex) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});
// What the ES2023 and DOM types allow, and a device does not have. The type check refuses anything newer.
const HERMES_LACKS = [
  ...['toSorted', 'throwIfAborted', 'formatRange', 'formatRangeToParts'],
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'],
];
const DEVICES_LACK = [
  ...[
    'crypto',
    'localStorage',
    'sessionStorage',
    'indexedDB',
    'caches',
    'BroadcastChannel',
    'MessageChannel',
  ],
  ...['Worker', 'Atomics', 'SharedArrayBuffer', 'FinalizationRegistry'],
];
const PLATFORM = '^(node:|react|expo|@expo/|@loadgate/(server|mobile))|/apps/';
const SERVER = '^(node:|@loadgate/server)|/server/src/';
const OTHER_SIDE = '^@loadgate/(offline|mobile)';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'data', 'test-results', 'apps/mobile/{android,ios}']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: [...TESTS, '!packages/shared/src/testing/*'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-unsafe-argument': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-call': 'error',
      '@typescript-eslint/no-unsafe-member-access': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{js,ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro and jest load assets, lazy screens and mocks with require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: [...TESTS, 'e2e/**', 'bench/**', '**/jest.*'],
    languageOptions: { globals: globals.jest },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // Playwright reads a fixture's needs from its first parameter, even where there are none.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-properties': [
        'error',
        ...['test', 'it', 'describe'].flatMap((object) =>
          ['skip', 'skipIf', 'only', 'todo', 'fixme'].map((property) => ({
            object,
            property,
            message: 'Every test runs.',
          })),
        ),
      ],
    },
  },

  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_LACKS.map((property) => ({ property, message: 'Hermes lacks it.' })),
      ],
      'no-restricted-globals': [
        'error',
        ...DEVICES_LACK.map((name) => ({ name, message: 'Only a browser has it.' })),
      ],
    },
  },

  // Imports run one way: apps → offline → shared, and api → services → models.
  forbidImports(['packages/shared/src/**'], 'The shared package runs everywhere.', `${PLATFORM}|^@loadgate/`),
  forbidImports(['packages/offline/src/**'], 'The offline package is handed its platform.', PLATFORM),
  forbidImports(['apps/mobile/src/**'], 'The app reaches the server through the API.', SERVER),
  forbidImports(
    ['apps/mobile/src/{config,device,storage,stores}/**'],
    'Screens and components use these folders, never the reverse.',
    `${SERVER}|^(\\.\\./)+(components|screens|navigation|hooks|startup)(/|$)`,
  ),
  forbidImports(['apps/server/src/**'], 'The server shares only the shared package.', OTHER_SIDE),
  forbidImports(
    ['apps/server/src/api/**'],
    'Routes call services; SQL stays below them.',
    `${OTHER_SIDE}|^drizzle-orm|\\.table$`,
  ),
  forbidImports(
    ['apps/server/src/{services,jobs,adapters}/**'],
    'Nothing below the routes imports them.',
    `${OTHER_SIDE}|^(\\.\\./)+api/`,
  ),
  forbidImports(
    ['apps/server/src/{models,database}/**'],
    'Tables and the database are the lowest layer.',
    `${OTHER_SIDE}|^(\\.\\./)+(api|services|jobs)/`,
  ),
);
