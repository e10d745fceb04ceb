import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { builtinModules } from 'node:module';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.ts', 'test/**', 'bench/**', 'playwright.config.ts', 'vitest.config.ts'];

/** The app's folders from the top down. Each may import only from its own row and those below. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['context'],
  ['store'],
  ['services'],
  ['api'],
  ['platform', 'theme', 'types'],
].map((row) => row.map((folder) => `./src/${folder}`));

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  { target: './core', from: ['./src', './server', './admin'] },
  { target: './src', from: ['./server', './admin'] },
  { target: './server', from: ['./src', './admin'] },
  { target: './admin', from: ['./src', './server'] },
  {
    target: ['./index.ts', './App.tsx', './src', './core', './server', './admin'],
    from: ['./dev', './test', './bench'],
  },
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'playwright-report/']),
  expo,
  {
    // The compiler checks what modules export, and does it faster.
    rules: Object.fromEntries(
      ['namespace', 'named', 'default', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      ...Object.assign({}, ...typescript.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['core/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: builtinModules, patterns: [{ regex: '^(node:|react($|-)|expo($|-))' }] },
      ],
    },
  },
  {
    files: ['src/{navigation,screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
      ],
    },
  },
  // Playwright's fixtures call a function named `use`, which is no React hook.
  { files: TESTS, rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
