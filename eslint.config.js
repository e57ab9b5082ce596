import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const app = ['mobile/frontend/**', 'dev/preview/**'];
const tests = ['**/*.test.{ts,tsx}', 'test/**', '**/jest.*.{js,ts}'];

const unshipped = {
  regex: '(^|/)(dev|test|bench)/|^@quadhop/preview',
  message: 'Shipped code takes stand-ins from its entry point.',
};
const server = { regex: '/backend/|^@quadhop/backend', message: 'Share it through @quadhop/contract.' };
const client = { regex: '/frontend/|^@quadhop/frontend', message: 'Share it through @quadhop/contract.' };
const adapters = { regex: '^(@|[./]+)/device(/|$)', message: 'Only entry points import device adapters.' };
const http = { regex: '/(routes|controllers|middleware)/', message: 'Services know nothing of HTTP.' };

const forbid = (files, patterns, ignores = []) => ({
  files,
  ignores: [...tests, ...ignores],
  rules: {
    'no-restricted-imports': ['error', { patterns }],
    'no-restricted-globals': ['error', { name: '__DEV__', message: unshipped.message }],
  },
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'dev/.state', 'test-results', 'playwright-report']),
  { files: app.map((folder) => `${folder}/*.{js,ts,tsx}`), extends: [expo] },
  {
    files: app.map((folder) => `${folder}/*.{js,ts,tsx}`),
    // The compiler checks imports, and does it far faster.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,ts,tsx}'], ignores: app, extends: [typescript.configs.strict] },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  forbid(['mobile/contract/**/*.ts'], [unshipped, server, client]),
  forbid(['mobile/backend/**/*.ts'], [unshipped, client]),
  forbid(['mobile/backend/src/{services,models}/**/*.ts'], [unshipped, client, http]),
  forbid(['mobile/frontend/**/*.{ts,tsx}'], [unshipped, server]),
  forbid(
    ['mobile/frontend/**/*.{ts,tsx}'],
    [unshipped, server, adapters],
    ['mobile/frontend/index.ts', 'mobile/frontend/device/**'],
  ),
);
