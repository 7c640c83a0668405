import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.ts'];

const TOOLING = {
  regex: '^\\.{1,2}/(.*/)?(dev|test|bench|scripts)/',
  message: 'The app ships without its tooling.',
};
const NODE = { regex: '^node:', message: 'A phone has no Node.' };
const REACT_NATIVE = {
  regex: '^@?(react-native|expo)',
  message: 'Take what the device provides from Platform.',
};
const ADAPTERS = { regex: '^\\.{1,2}/(.*/)?native/', message: 'Only index.ts imports the native adapters.' };
const VIEWS = { regex: '^\\.{1,2}/(.*/)?components/', message: 'Only routes and views import views.' };
const PAGES = {
  regex: '^\\.{1,2}/(.*/)?webview/',
  message: 'The app reaches a page only through src/protocol.',
};

function forbidImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

export default defineConfig(
  globalIgnores(['**/.expo', '**/dist', '.howdah-data', 'android', 'generated', 'ios', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended], rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{ts,mts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        project: ['tsconfig.json', 'webview/tsconfig.json', 'dev/tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An adapter marks a synchronous call `async` so that its exception becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['src/components/**', '**/*.tsx'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },

  // The layers of docs/architecture.md. For each file, the last matching entry applies.
  forbidImports(['index.ts'], [TOOLING, NODE, PAGES]),
  forbidImports(['src/**'], [TOOLING, NODE, PAGES, ADAPTERS]),
  forbidImports(['src/native/**'], [TOOLING, NODE, PAGES, VIEWS]),
  forbidImports(['src/lib/**'], [TOOLING, NODE, PAGES, ADAPTERS, VIEWS, REACT_NATIVE]),
  forbidImports(['src/protocol/**'], [{ regex: '^(?!\\./)', message: 'The protocol depends on nothing.' }]),
  forbidImports(
    ['src/components/ui/**'],
    [TOOLING, NODE, PAGES, ADAPTERS, { regex: '^\\.\\./\\w', message: 'A primitive knows no feature.' }],
  ),
  forbidImports(
    ['app/**'],
    [{ regex: '^\\.(?!.*src/components/)', message: 'A route only names its view.' }],
  ),
  forbidImports(
    ['webview/**'],
    [
      TOOLING,
      NODE,
      REACT_NATIVE,
      { regex: '^\\..*/src/(?!protocol/)', message: 'A page shares only src/protocol.' },
    ],
  ),
  forbidImports(
    ['dev/**', 'scripts/**'],
    [{ regex: '^\\..*/(test|bench)/', message: 'Tests import tooling, not the reverse.' }],
  ),
);
