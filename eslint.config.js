// The rules that Oxlint lacks. It has all the others, in .oxlintrc.json, and is many times quicker.
import expo from 'eslint-plugin-expo';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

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
    '**/test/',
    '.local/',
    'mobile/{android,ios}/',
    'bench/out/',
  ]),
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.base],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
        jsDocParsingMode: 'none',
      },
    },
    rules: {
      '@typescript-eslint/no-unsafe-in': 'error',
      '@typescript-eslint/no-unused-destructure-type-properties': 'error',
    },
  },
  {
    files: ['mobile/**/*.{js,ts,tsx}'],
    plugins: { expo },
    rules: {
      'expo/no-dynamic-env-var': 'error',
      'expo/no-env-var-destructuring': 'error',
      'expo/use-dom-exports': 'error',
    },
  },
  {
    files: ['{mobile,domain}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-syntax': ['error', ...HERMES_GAPS, INTL_TIME_ZONE] },
  },
  { files: ['server/src/**/*.ts'], rules: { 'no-restricted-syntax': ['error', INTL_TIME_ZONE] } },
);
