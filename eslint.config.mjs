import js from '@eslint/js';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// Imports run down this list.
const LAYERS = [
  'app',
  'navigation',
  'screens',
  'features',
  'stores',
  'ui',
  'device',
  'services',
  'core',
];

const zones = [
  {
    target: './src',
    from: ['./dev', './test', './e2e', './bench'],
    message: 'The app never imports dev or test code.',
  },
  {
    target: LAYERS.filter(layer => layer !== 'device').map(
      layer => `./src/${layer}`,
    ),
    from: './src/device',
    message: 'Only entry points import device adapters.',
  },
  {
    target: './src/ui',
    from: './src/core',
    except: ['./errors', './lists', './text'],
    message: 'The kit knows nothing of shifts.',
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map(above => `./src/${above}`),
    message: `Imports run down: ${LAYERS.join(', ')}.`,
  })),
];

const nativeOnly = {
  regex:
    '^(expo|@expo|@dr\\.pogodin|@react-native-(documents|community|async-storage)|react-native-modal-datetime-picker)',
  message: 'Native-only libraries belong in src/device.',
};
const anyReact = {
  regex: '^(@?react|zustand)',
  message: 'The core is plain TypeScript.',
};

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'coverage', 'vendor'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {
      globals: globals.node,
      parserOptions: { ecmaFeatures: { jsx: true } },
    },
  },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [
      tseslint.configs.recommendedTypeChecked,
      reactHooks.configs.flat.recommended,
    ],
    plugins: { 'import-x': importX },
    languageOptions: {
      parserOptions: { project: ['./tsconfig.json', './dev/tsconfig.json'] },
    },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      // Stores and services are closures, so their methods are safe to pass around.
      '@typescript-eslint/unbound-method': 'off',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/device/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [nativeOnly] }] },
  },
  {
    files: ['src/core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [nativeOnly, anyReact] }],
    },
  },
);
