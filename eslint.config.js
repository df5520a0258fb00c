import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';

// A folder may import only from those before it.
const LAYERS = [
  'utils',
  'engine',
  'data',
  'games',
  'theme',
  'locales',
  'services',
  'contexts',
  'hooks',
  'components',
  'screens',
  'navigation',
];
const PURE_LAYERS = LAYERS.slice(0, 4);

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(index + 1), 'App.js'],
  })),
  { target: 'scripts', from: LAYERS.slice(PURE_LAYERS.length) },
];

const PASS_IT_IN = 'Rules are pure: pass the time or a seed in.';
const TESTS = ['**/__tests__/**'];

export default [
  { ignores: ['dist/', 'dist-phone/', '.expo/', 'test-results/'] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      'import/named': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: PURE_LAYERS.map((layer) => `${layer}/**`),
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', 'node:*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Math', property: 'random', message: PASS_IT_IN },
        { object: 'Date', property: 'now', message: PASS_IT_IN },
        { object: 'performance', property: 'now', message: PASS_IT_IN },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: PASS_IT_IN },
      ],
    },
  },
  {
    files: ['components/**', 'screens/**', 'navigation/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3}|rgba?\\()/i]', message: 'Use a theme colour.' },
        { selector: 'JSXText[value=/\\w/]', message: 'Visible text goes through i18n.' },
      ],
    },
  },
  {
    files: ['scripts/**', 'bench/**', 'e2e/**', 'phone/**', 'plugins/**', '*.config.js'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads which fixtures a function needs from its first parameter, even if none.
  {
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: TESTS,
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
];
