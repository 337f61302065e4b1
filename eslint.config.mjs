import javascript from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import {defineConfig, globalIgnores} from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

import hermesRules from './scripts/eslint/hermesRules.mjs';
import importRules from './scripts/eslint/importRules.mjs';

export default defineConfig(
  globalIgnores([
    '.ci/',
    'android/',
    'ios/',
    '**/.venv/',
    'src/api/generated/',
    'test-results/',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
      '@typescript-eslint/no-require-imports': ['error', {allow: ['\\.png$']}],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {
    files: ['server/**/*.js', 'dev/public/*.js'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['{src,dev,test}/**/*.{ts,tsx}'],
    plugins: {'react-hooks': reactHooks},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**/*.test.{ts,tsx}', 'test/**'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/consistent-test-it': [
        'error',
        {fn: 'test', withinDescribe: 'test'},
      ],
      'jest/expect-expect': [
        'error',
        {assertFunctionNames: ['expect', 'expect*', 'fc.assert']},
      ],
      // A `jest.mock` factory is hoisted above the imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  importRules,
  hermesRules,
);
