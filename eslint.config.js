import js from '@eslint/js';
import i18next from 'eslint-plugin-i18next';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { colorLiteralSelectors } from './lint/colorLiterals.js';
import { hermesRules, hermesSelectors } from './lint/hermesRules.js';
import { importRuleConfigs } from './lint/importRules.js';

const TEXT_PROPS = '^(.*[lL]abel|.*[tT]itle|.*[hH]int|.*[mM]essage|placeholder|description|note|alt|text)$';

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/playwright-report/']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    name: 'Typed source',
    files: ['{apps,packages}/*/{src,dev,bench}/**/*.{ts,tsx}', 'scripts/*.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    name: 'React',
    files: ['apps/{mobile,console}/**/*.{ts,tsx}'],
    extends: [react.configs.flat.recommended, react.configs.flat['jsx-runtime'], reactHooks.configs.flat.recommended],
    settings: { react: { version: 'detect' } },
    rules: { 'react/prop-types': 'off', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    name: 'Server: injected clock and configuration',
    files: ['apps/server/src/**/*.ts'],
    ignores: ['apps/server/src/config.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'process', property: 'env', message: 'Only config.ts reads process.env.' },
        { object: 'Date', property: 'now', message: 'Read the injected clock.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: 'Read the injected clock.' },
      ],
    },
  },
  {
    name: 'Code that runs on Hermes',
    files: ['apps/mobile/{index.tsx,src/**/*.{ts,tsx}}', 'packages/*/src/**/*.ts'],
    rules: hermesRules,
  },
  {
    name: 'Phone app: theme colours and translated text',
    files: ['apps/mobile/src/**/*.{ts,tsx}'],
    plugins: { i18next },
    rules: {
      'no-restricted-syntax': ['error', ...hermesSelectors, ...colorLiteralSelectors],
      'i18next/no-literal-string': ['error', { mode: 'jsx-only', 'jsx-attributes': { include: [TEXT_PROPS] } }],
    },
  },
  importRuleConfigs,
);
