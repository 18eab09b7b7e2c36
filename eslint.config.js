import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', 'frontend/ios/', 'frontend/android/'] },
  {
    files: ['frontend/**'],
    extends: [expo],
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
  },
  { ignores: ['frontend/**'], extends: [tseslint.configs.recommended] },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
);
