import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const NO_DEV_CODE = { regex: '(^|/)(dev|test)/', message: 'Source never imports from dev/ or test/.' };
const NO_BARRELS = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+)$',
  message: 'Import the one file that you need.',
};

/** Imports run one way. Each layer names what it may not reach. */
const layer = (files, regex, message) => ({
  files,
  rules: {
    'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, NO_BARRELS, ...(regex ? [{ regex, message }] : [])] }],
  },
});

export default [
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/'] },
  js.configs.recommended,
  {
    languageOptions: { globals: globals['shared-node-browser'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 300],
    },
  },
  { files: ['core/src/regions/cities.js'], rules: { 'max-lines': 'off' } },
  {
    files: ['backend/**', 'dev/**', '**/test/**', '**/*.config.js', 'mobile-app/{plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', 'staff-console/src/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile-app/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{mobile-app,staff-console,dev/app}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        process: 'readonly',
        document: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react/no-danger': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['{core,mobile-app}/src/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes, which runs the app on phones, lacks it. Sort a copy.' },
      ],
    },
  },
  layer(['*/src/**', 'mobile-app/index.js']),
  layer(['core/src/**'], '^(node:|react|expo)', 'Core is pure: no I/O and no React.'),
  layer(['backend/src/routers/**'], 'prisma|^pg$|/(database\\.js|adapters/)', 'Routers call services.'),
  layer(['backend/src/{services,adapters}/**'], '/(routers|middleware)/', 'Services know nothing of HTTP routes.'),
  layer(
    ['mobile-app/src/{screens,components}/**'],
    '^(axios|idb)$|async-storage|^(\\.\\./)+(api|offline|services)/',
    'Screens use hooks.',
  ),
  layer(['mobile-app/src/hooks/**'], '/screens/', 'Hooks know nothing of screens.'),
  layer(
    ['mobile-app/src/{api,offline,services}/**'],
    '/(screens|components|hooks)/',
    'This layer knows nothing of the UI.',
  ),
  {
    files: ['backend/src/routers/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Identifier[name=/^(db|pool)$/]', message: 'Routers call services.' },
      ],
    },
  },
];
