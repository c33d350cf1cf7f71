import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'apps/mobile/test/**'];
const APP = 'apps/mobile/src';
const SERVER = 'apps/server/src';

/** The server's folders, lowest first. A lower one announces events, and a higher one listens. */
const SERVER_LAYERS = [
  'platform',
  'texts',
  'accounts',
  'notifications',
  'safety',
  'wallet',
  'records',
  'media',
  'providers',
  'imports',
  'lessons',
  'series',
  'rooms',
  'replays',
  'critiques',
  'reviews',
  'threads',
  'students',
  'mail',
  'archive',
  'operator',
  'status',
  'backup',
  'demo',
  'commands',
];

/** The app's folders, lowest first. Each imports only from those before it. */
const APP_LAYERS = [
  'lib',
  'i18n',
  'theme',
  'device',
  'context',
  'api',
  'services',
  'navigation',
  'components',
  'screens',
  'shell',
];

/** Packages that throw or silently do nothing in the web build. */
const NATIVE_ONLY = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-background-task',
  'expo-file-system',
  'expo-notifications',
  'expo-screen-orientation',
  'expo-secure-store',
  'expo-task-manager',
  'react-native-background-actions',
  'react-native-incall-manager',
  'react-native-webrtc',
];

const otherApps = {
  regex:
    '^@railside/(?!(domain|client|follow)(/|$))|^(\\.\\./)+(apps|packages|(server|mobile|console)/src)/',
  message: 'The server, the app and the console share code only through the packages.',
};
const clientPackage = {
  regex: '^@railside/client/',
  message: '@railside/client is for the app and the console. Shared rules go in the domain.',
};
const nativeOnly = {
  regex: `^(${NATIVE_ONLY.join('|')})(/|$)`,
  message: 'Native-only modules are used in src/device/, behind a file with a web twin.',
  allowTypeImports: true,
};
const framework = {
  regex: '^(react$|react-|expo|@expo|@react-|@shopify/|@tanstack/react)',
  message: 'Engines import no React or native code: they are handed their devices.',
  allowTypeImports: true,
};
const testHelpers = {
  regex: '/testing(\\.ts$|/|$)',
  message: 'Only tests import their helpers. A change to a helper rebuilds nothing that ships.',
};
const outsideDomain = {
  regex: '^(node:|@railside/|react|expo|fastify|drizzle|pg$)',
  message: 'The domain and the follow engine are pure: no I/O and no framework.',
};

function forbidImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

/** Refuses an import, even of a type, from a folder that comes later in `order`. */
function importInOrder(root, order) {
  const zones = order.slice(0, -1).map((folder, place) => ({
    target: folder,
    from: order.slice(place + 1),
    message: `A folder imports only from those before it: ${order.join(', ')}.`,
  }));
  const basePath = `${import.meta.dirname}/${root}`;
  return {
    files: [`${root}/**/*.{ts,tsx}`],
    ignores: TESTS,
    rules: { 'import-x/no-restricted-paths': ['error', { basePath, zones }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/{dist,.cache,.expo,test-results,playwright-report}/',
    'apps/mobile/{android,ios,public}/',
  ]),
  js.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-warning-comments': ['error', { terms: ['todo', 'fixme'] }],
      // Playwright reads a fixture's needs from its first parameter, which may be `{}`.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [ts.configs.recommended],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro finds assets through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|wav|m4a)$'] }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', '{e2e,bench,scripts}/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['apps/{mobile,console}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    // jest.mock factories are hoisted above imports.
    files: ['apps/mobile/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },

  forbidImports('packages/{domain,follow}/src/**/*.ts', outsideDomain),
  forbidImports('packages/client/src/**/*.ts', otherApps, framework),
  forbidImports('apps/server/src/**/*.ts', otherApps, clientPackage),
  forbidImports('apps/console/src/**/*.{ts,tsx}', otherApps),
  forbidImports(`${APP}/**/*.{ts,tsx}`, otherApps, nativeOnly),
  forbidImports(`${APP}/device/**/*.{ts,tsx}`, otherApps),
  forbidImports(`${APP}/lib/**/*.{ts,tsx}`, otherApps, framework),
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx'] })],
    },
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true, includeTypes: true }] },
  },
  {
    // `Context` has a field for each of the platform's parts, and each part takes a `Context`.
    files: [`${SERVER}/platform/**/*.ts`],
    ignores: TESTS,
    rules: { 'import-x/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}'],
    ignores: [...TESTS, '**/testing/**', '**/testing.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [testHelpers] }] },
  },
  importInOrder(APP, APP_LAYERS),
  importInOrder(SERVER, SERVER_LAYERS),
  {
    files: ['apps/server/src/**/*.ts'],
    ignores: [...TESTS, 'apps/server/src/{testing/**,platform/paths.ts}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MetaProperty[meta.name="import"]',
          message: 'The package is one bundle, so files are found through platform/paths.ts.',
        },
      ],
    },
  },
  {
    files: [`${APP}/screens/**/*.{ts,tsx}`],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Platform', message: 'Put the difference in src/device/, with a web twin.' },
      ],
    },
  },
);
