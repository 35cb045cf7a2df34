import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/tests/**', '**/*.test.*', 'playwright.config.ts'];

const SCREEN_DIRECTORIES = ['app/tabs', 'app/signIn', 'app/navigation'];
const INTERFACE_DIRECTORIES = [...SCREEN_DIRECTORIES, 'app/components', 'app/hooks', 'app/theme'];

/** For each directory of source, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  packages: ['app', 'functions', 'dev', 'scripts', 'test'],
  functions: ['app', 'dev', 'scripts', 'test', 'functions/tests'],
  app: ['functions', 'dev', 'scripts', 'test', 'app/tests'],
  dev: ['scripts', 'test'],
  'app/components': [...SCREEN_DIRECTORIES, 'app/data'],
  'app/theme': [...SCREEN_DIRECTORIES, 'app/data', 'app/components'],
  'app/data': INTERFACE_DIRECTORIES,
  'app/device': [...INTERFACE_DIRECTORIES, 'app/data'],
  'app/ports': [...INTERFACE_DIRECTORIES, 'app/data', 'app/device'],
};

const FIREBASE_IMPORTS = {
  regex: '^@?firebase(/|$)',
  message: 'Only app/data/firebase imports the Firebase SDK. Use the Backend interface.',
};
const FIREBASE_BACKEND_IMPORTS = {
  regex: '^\\..*/firebase/',
  message: 'Only app/services.ts imports app/data/firebase, which keeps the SDK in one lazy chunk.',
};
const ASYNC_STORAGE_IMPORTS = {
  regex: '^@react-native-async-storage/',
  message: 'Only app/data imports AsyncStorage.',
};
const PLATFORM_IMPORTS = {
  regex: '^(node:|@?react|@?expo|@?firebase)',
  message: 'The domain package does no I/O and runs on every platform.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes lacks it on iOS or Android, although browsers and Jest have it.';
const PROPERTIES_MISSING_IN_HERMES = [
  ...['toSorted', 'formatRange', 'formatRangeToParts', 'formatToParts'].map((property) => ({
    property,
  })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy' })),
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

export default defineConfig(
  globalIgnores([
    '**/{dist,dist-native,public,coverage,test-results,.expo,.local}/',
    '{app,dev}/{android,ios}/',
  ]),
  js.configs.recommended,
  { linterOptions: { reportUnusedDisableDirectives: 'error' }, rules: { eqeqeq: 'error' } },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // `async` without `await` is how a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({ target, from })),
        },
      ],
    },
  },
  {
    files: ['{app,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  // Where several of these match a file, the last one applies.
  restrictImports(['packages/domain/**/*.ts'], PLATFORM_IMPORTS),
  restrictImports(
    ['app/**/*.{ts,tsx}'],
    FIREBASE_IMPORTS,
    FIREBASE_BACKEND_IMPORTS,
    ASYNC_STORAGE_IMPORTS,
  ),
  restrictImports(['app/services.ts'], FIREBASE_IMPORTS, ASYNC_STORAGE_IMPORTS),
  restrictImports(['app/data/**/*.{ts,tsx}'], FIREBASE_IMPORTS, FIREBASE_BACKEND_IMPORTS),
  { files: ['app/data/firebase/**/*.ts'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['{app,packages/domain}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, '**/*.web.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        { globals: [{ name: 'crypto', message: HERMES_MESSAGE }], checkGlobalObject: true },
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_IN_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: TEST_FILES.map((pattern) => [pattern, '**/*.{ts,tsx}']),
    rules: {
      // A `jest.mock` factory cannot use imports, and Playwright reads fixtures from a pattern.
      '@typescript-eslint/no-require-imports': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
);
