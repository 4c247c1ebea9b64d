const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TOOLING_FILES = [
  'frontend/{dev,e2e,test,bench,scripts}/**',
  '**/*.test.{ts,tsx}',
  '**/*.config.{js,ts}',
];

/** Forbids relative imports from `directories`, and any import from `packages`. */
function restrictImports(files, directories, packages = []) {
  const patterns = [
    {
      regex: `^(\\.{1,2}/)+(${[...directories, 'dev', 'e2e', 'test'].join('|')})(/|$)`,
      message: 'Imports point from screens to hooks and components, to services, to domain.',
    },
    ...packages.map((name) => ({ regex: name, message: 'domain/ uses neither React nor Expo.' })),
  ];
  return {
    files,
    ignores: TOOLING_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const SCREEN_LAYER = ['screens'];
const VIEW_LAYER = [...SCREEN_LAYER, 'components', 'contexts', 'hooks', 'navigation'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    '**/test-results/',
    'backend/',
    'frontend/{android,ios}/',
    'frontend/services/api/schema.d.ts',
  ]),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      // tsc checks imports; these rules would parse every imported package again.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures take `({}, use)`, and that `use` is not the React hook.
    files: ['frontend/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  restrictImports(['frontend/**'], []),
  restrictImports(['frontend/{components,contexts,hooks,theme}/**'], SCREEN_LAYER),
  restrictImports(['frontend/services/**'], VIEW_LAYER),
  restrictImports(['frontend/services/device/phone/**'], SCREEN_LAYER),
  restrictImports(
    ['frontend/domain/**'],
    [...VIEW_LAYER, 'services', 'theme'],
    ['^(react|@react|expo|@expo)'],
  ),
]);
