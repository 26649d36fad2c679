import { readdirSync } from 'node:fs';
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
const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [NO_DEV_CODE, NO_BARRELS, ...patterns] }] },
});

const never = (regex, message) => ({ regex, message });

const THROUGH_HOOKS = never('^(axios|idb)$|async-storage|^(\\.\\./)+(api|offline|services)/', 'Screens use hooks.');
const OWN_TOAST = never('^sonner', 'Import toast from components/toast, which has a twin for browsers.');

const HERMES_ACCESSOR_DEFAULT = {
  selector:
    "ArrowFunctionExpression > .params Property[shorthand=true][key.name=/^[gs]et$/][value.type='AssignmentPattern']",
  message: 'Hermes, which runs the app on phones, cannot parse this default. Rename it, as in `set: fields = {}`.',
};

// A folder of screens may import only from those after it, so that no circle can form. Unlisted folders come last.
const SCREEN_ORDER = ['garage', 'community', 'transfer', 'trips', 'papers', 'photos', 'service', 'expenses'];

const screenLayers = readdirSync(new URL('mobile-app/src/screens', import.meta.url)).map((folder) => {
  const place = SCREEN_ORDER.indexOf(folder);
  const barred = place < 0 ? '[a-zA-Z]+' : SCREEN_ORDER.slice(0, place + 1).join('|');
  return layer(
    [`mobile-app/src/screens/${folder}/**`],
    THROUGH_HOOKS,
    OWN_TOAST,
    never(`^\\.\\./(${barred})/`, 'Move what two folders of screens share into components/.'),
  );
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
  { files: ['core/src/regions/cities.js', 'core/src/towns/positions.js'], rules: { 'max-lines': 'off' } },
  {
    files: ['backend/**', 'dev/**', '**/test/**', '**/*.config.js', 'mobile-app/{plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**', 'staff-console/src/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  { files: ['mobile-app/test/**'], languageOptions: { globals: globals.jest } },
  { files: ['mobile-app/src/navigation/chunks/**'], languageOptions: { globals: { require: 'readonly' } } },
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
      'no-restricted-syntax': ['error', HERMES_ACCESSOR_DEFAULT],
    },
  },
  {
    files: ['backend/src/**'],
    ignores: ['backend/src/database.js'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['$transaction', '$queryRaw', '$executeRaw', '$queryRawUnsafe', '$executeRawUnsafe'].map((property) => ({
          property,
          message: 'Use transaction or runSql from database.js.',
        })),
      ],
    },
  },
  layer(['*/src/**', 'mobile-app/index.js']),
  layer(['core/src/**'], never('^(node:|react|expo)', 'Core is pure: no I/O and no React.')),
  layer(['backend/src/routers/**'], never('prisma|^pg$|/(database\\.js|adapters/)', 'Routers call services.')),
  layer(
    ['backend/src/{services,adapters}/**'],
    never('/(routers|middleware)/', 'Services know nothing of HTTP routes.'),
  ),
  layer(['mobile-app/src/components/**'], THROUGH_HOOKS, never('/screens/', 'Components know nothing of screens.')),
  ...screenLayers,
  layer(
    ['mobile-app/src/hooks/**'],
    never('/screens/', 'Hooks know nothing of screens.'),
    never('/services/', 'Take device services from useServices().'),
    OWN_TOAST,
  ),
  layer(
    ['mobile-app/src/{api,libs,offline,services}/**'],
    never('/(screens|components|hooks)/', 'This layer knows nothing of the UI.'),
  ),
  {
    files: ['mobile-app/src/{screens,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        HERMES_ACCESSOR_DEFAULT,
        {
          selector:
            ':matches(ExportDefaultDeclaration, ExportNamedDeclaration) > FunctionDeclaration[id.name=/^use[A-Z]/]',
          message: 'A hook that another file uses lives in hooks/, in the folder of its feature.',
        },
      ],
    },
  },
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
