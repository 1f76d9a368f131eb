import reactNativeConfig from '@react-native/eslint-config/flat';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';
import { hermesRules } from './dev/lint/hermes-rules.mjs';
import { importBoundaries } from './dev/lint/import-boundaries.mjs';

const UNTYPED_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'build', 'functions/lib']),
  reactNativeConfig,
  {
    // `void promise` is the marker that no-floating-promises accepts.
    rules: { 'no-void': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: UNTYPED_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    ignores: UNTYPED_FILES,
    rules: {
      ...hermesRules,
      'no-console': 'error',
      'react-native/no-color-literals': 'error',
    },
  },
  {
    files: ['src/core/utils/console-logger.util.ts'],
    rules: { 'no-console': 'off' },
  },
  importBoundaries,
  {
    files: ['{test,bench}/**/*.{js,ts,tsx}'],
    languageOptions: { globals: { jest: 'readonly', beforeEach: 'readonly' } },
  },
);
