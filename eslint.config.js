import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**', '**/*.test.{ts,tsx}'];

// Node and browsers have all of Intl, so only a phone would show these mistakes.
const HERMES_GAPS = [
  {
    selector:
      'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    message: 'On phones, Intl has only Collator, NumberFormat and DateTimeFormat.',
  },
  {
    selector: 'VariableDeclarator[init.name="Intl"]',
    message: 'Name the part of Intl where it is used, so that it can be checked.',
  },
  {
    selector: 'MemberExpression[property.name=/^format(ToParts|Range|RangeToParts)$/]',
    message: 'Not every phone has this method of Intl.',
  },
];

const INTL_TIME_ZONE = {
  selector: 'ObjectExpression > Property[key.name="timeZone"][value.value!="UTC"]',
  message: 'Intl’s time zone rules may be old. Format a wallClock in UTC.',
};

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.local/',
    'mobile/{android,ios}/',
    'bench/out/',
    'test-results/',
  ]),
  js.configs.recommended,
  { ignores: ['mobile/**', 'domain/**'], languageOptions: { globals: globals.node } },
  {
    files: ['mobile/**/*.{js,cjs,mjs,ts,tsx}'],
    extends: [expo],
    // The compiler checks these, and knows about platform twins.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  { files: ['mobile/**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-deprecated': [
        'error',
        // In react-native-svg, a Rect's x and y share their names with two deprecated transform props.
        { allow: ['x', 'y'] },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowAny: false, allowBoolean: false, allowNullish: false, allowRegExp: false },
      ],
    },
  },
  {
    files: TESTS,
    extends: [tseslint.configs.disableTypeChecked],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's needs from its first parameter, which must be a pattern.
  {
    files: ['test/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['{mobile,domain}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS, INTL_TIME_ZONE] },
  },
  { files: ['server/src/**'], rules: { 'no-restricted-syntax': ['error', INTL_TIME_ZONE] } },
  { rules: { 'max-lines': ['error', 250] } },
);
