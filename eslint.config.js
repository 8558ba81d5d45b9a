import js from '@eslint/js';
import stylistic from '@stylistic/eslint-plugin';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

// A layer may import itself and those after it.
const LAYERS = [
  ['src/navigation'],
  ['src/screens'],
  ['src/components', 'src/hooks'],
  ['src/stores'],
  ['src/services'],
  ['src/utils', 'src/styles'],
  ['domain'],
];
const VIEW_LAYERS = LAYERS.slice(0, 3).flat();

const ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
  { target: VIEW_LAYERS, from: 'src/services', message: 'Views reach Firebase through a store.' },
  { target: [...LAYERS.flat(), 'App.js'], from: 'src/platform', message: 'An entry hands the platform in.' },
  { target: ['functions', 'scripts', 'domain'], from: 'src' },
  { target: ['src', 'domain'], from: ['functions', 'scripts'] },
  {
    target: ['index.js', 'App.js', 'src', 'domain', 'functions', 'scripts'],
    from: ['dev', 'test', 'bench'],
    message: 'What ships knows nothing of dev tooling.',
  },
];

const FIREBASE_IMPORTS = { regex: '^firebase/', message: 'Only services talk to Firebase.' };
const REACT_IMPORTS = { regex: '^@?react(?!-native-logs)', message: 'This layer also runs in plain Node.' };

export default [
  { ignores: ['build/', '.cache/', 'ios/', 'android/', 'vendor/', 'coverage/', 'test-results/', 'playwright-report/'] },
  js.configs.recommended,
  stylistic.configs.customize({ semi: true, arrowParens: true, braceStyle: '1tbs', quoteProps: 'as-needed' }),
  {
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks, 'react-native': reactNative },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
      globals: { ...globals['shared-node-browser'], __DEV__: 'readonly' },
    },
    settings: { react: { version: 'detect' }, 'import/ignore': ['node_modules'] },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'func-style': ['error', 'expression'],
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'object-shorthand': 'error',
      'prefer-const': 'error',

      '@stylistic/jsx-one-expression-per-line': 'off',
      '@stylistic/max-len': ['error', { code: 120, ignoreUrls: true }],
      '@stylistic/multiline-ternary': ['error', 'always-multiline', { ignoreJSX: true }],
      '@stylistic/quotes': ['error', 'single', { avoidEscape: true }],

      'import/default': 'error',
      'import/extensions': ['error', 'ignorePackages'],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones: ZONES }],
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],

      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [...VIEW_LAYERS.map((layer) => `${layer}/**`), 'App.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS] }] },
  },
  {
    files: ['src/stores/**', 'src/utils/**', 'domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [FIREBASE_IMPORTS, REACT_IMPORTS] }] },
  },
  {
    files: ['src/services/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [REACT_IMPORTS] }] },
  },
  {
    files: ['src/platform/**', 'test/phone/**'],
    languageOptions: { globals: { ErrorUtils: 'readonly' } },
  },
  {
    files: ['{bench,dev,functions,scripts,test}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{bench,dev,scripts}/**', 'test/rules/mutate.js'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['dev/{browser,screenshots}/**', 'test/e2e/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: ['**/__tests__/**', 'test/**'],
    ignores: ['test/e2e/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
];
