import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';
import hermesLacks from './app/hermesLacks.json' with { type: 'json' };

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'playwright.config.ts'];

const NOT_ON_PHONES = 'Phones lack it.';
const missingBuiltIns = Object.entries(hermesLacks).flatMap(([owner, properties]) =>
  properties.map((property) => ({
    ...(owner.endsWith('.prototype') ? { allowObjects: ['z'] } : { object: owner }),
    property,
    message: NOT_ON_PHONES,
  })),
);
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/][object.callee.object.name!="Object"]';
const BROWSER_GLOBALS = [
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

export default defineConfig(
  globalIgnores(['app/{dist,ios,android,.expo,public}', '*/src/locales', '.data', 'test-results']),
  js.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: ['./tsconfig.json', './app/tsconfig.json'] } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['app/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['app/src/**', 'core/src/**'],
    ignores: [...TESTS, '**/*.web.{ts,tsx}', '**/web/**', 'app/src/platform/browserTabs.ts'],
    rules: {
      'no-restricted-properties': ['error', ...missingBuiltIns],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message: 'Phones lack iterator helpers.' }],
      'no-restricted-globals': [
        'error',
        ...[...BROWSER_GLOBALS, 'Buffer', 'Iterator', 'Temporal'].map((name) => ({ name, message: NOT_ON_PHONES })),
      ],
    },
  },
  { rules: { eqeqeq: 'error', 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
