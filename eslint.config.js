import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

/** Each may import those after it, and any leaf. */
const LAYERS = ['app', 'components', 'hooks', 'services', 'stores'];
const LEAVES = ['device', 'theme', 'i18n'];

const TESTS = ['**/*.test.*', '**/__tests__/**'];

const keepOut = (target, folders, message) => folders.map((from) => ({ target, from, message }));
const inApp = (folder) => `mobile/src/${folder}`;

const ONE_WAY = `Imports run one way: ${LAYERS.join(' → ')} → domain.`;
const zones = [
  ...LAYERS.flatMap((layer, index) => keepOut(inApp(layer), LAYERS.slice(0, index).map(inApp), ONE_WAY)),
  ...LEAVES.flatMap((leaf) => keepOut(inApp(leaf), LAYERS.map(inApp), `${leaf} is a leaf.`)),
  ...keepOut('mobile/src', ['server', 'testing'], 'The app shares only domain with the server.'),
  ...keepOut('server/src', ['mobile', 'testing'], 'The server shares only domain with the app.'),
  ...keepOut('domain/src', ['mobile', 'server', 'testing'], 'domain stands alone.'),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'mobile/android/',
    'mobile/ios/',
    'test-results/',
    '.miplan-demo/',
    'data/',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    // Expo's config has already registered the plugin.
    rules: Object.assign({}, ...typescript.configs.recommended.map(({ rules }) => rules), {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    }),
  },
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': {
        typescript: {
          project: `${import.meta.dirname}/{domain,server,mobile}/tsconfig.json`,
          noWarnOnMultipleProjects: true,
        },
      },
    },
    // tsc makes these checks, without parsing every dependency again.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['{domain,server,mobile}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }] },
  },
  {
    files: ['domain/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(?!\\.|zod|date-fns)', message: 'domain is pure: no React, no I/O.' }] },
      ],
      'no-restricted-globals': ['error', 'fetch', 'process', 'window', 'document', 'localStorage', 'console'],
    },
  },
  {
    // Playwright's `use` is no React hook, and only the app inlines its environment.
    ignores: ['mobile/src/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    // Jest's mock factories can only load modules with require.
    files: ['mobile/**'],
    ignores: ['mobile/src/**/!(*.test).*'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
