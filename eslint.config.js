import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const DEV_TOOLING = {
  regex: '(^@midrail|\\.\\.)/(dev|e2e|bench)(/|$)',
  message: 'Product code must not import dev tooling.',
};
const OTHER_APPS = {
  regex: '^@midrail/(server|mobile|console)',
  message: 'The apps share code only through rules/.',
};
const REACT = { regex: '^(react|expo|@react|@expo)', message: 'This layer must run without React and Expo.' };

function forbidDirectories(...names) {
  return {
    regex: `^\\.\\.?/(.*/)?(${names.join('|')})/`,
    message: 'Imports run one way: see docs/architecture.md.',
  };
}

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_TOOLING, OTHER_APPS, ...patterns] }] },
  };
}

const PHONE_UI_DIRECTORIES = ['screens', 'components', 'hooks', 'context', 'navigation'];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'test-results/', 'mobile/android/', 'mobile/ios/'] },
  ...expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    // This resolver is the one that reads "exports" in package.json. It does no type checking.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-named-as-default-member': 'off',
    },
  },
  // The benchmark peers are installed only by `npm run bench`.
  { files: ['bench/**'], rules: { 'import/no-unresolved': 'off' } },
  restrictImports(['rules/src/**'], REACT, { regex: '^node:', message: 'Rules must not do I/O.' }),
  restrictImports(['console/src/**', 'server/src/**', 'mobile/index.js']),
  restrictImports(
    ['server/src/routes/**', 'server/src/middleware/**'],
    forbidDirectories('queries', 'database'),
  ),
  restrictImports(['server/src/services/**'], forbidDirectories('routes', 'middleware')),
  restrictImports(['server/src/queries/**'], forbidDirectories('routes', 'middleware', 'services')),
  restrictImports(['mobile/src/**'], forbidDirectories('device', 'storage')),
  restrictImports(
    ['mobile/src/{components,hooks,context}/**'],
    forbidDirectories('device', 'storage', 'screens'),
  ),
  restrictImports(['mobile/src/services/**'], REACT, forbidDirectories('device', ...PHONE_UI_DIRECTORIES)),
  restrictImports(
    ['mobile/src/storage/**'],
    REACT,
    forbidDirectories('device', 'services', ...PHONE_UI_DIRECTORIES),
  ),
];
