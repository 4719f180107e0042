const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['tests/**', '**/*.{test,spec}.{ts,tsx}'];

// Directories under src/ that each layer may import. Every layer may import domain.
const TEXT_LAYERS = ['formatters', 'translations'];
const VIEW_LAYERS = ['components', 'theme', ...TEXT_LAYERS];
const CONTAINER_IMPORTS = ['modals', 'list-items', 'store', 'services', 'navigation/routes'];
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'containers', 'store', ...VIEW_LAYERS],
  screens: ['containers', 'reports', ...CONTAINER_IMPORTS, ...VIEW_LAYERS],
  containers: [...CONTAINER_IMPORTS, ...VIEW_LAYERS],
  modals: ['list-items', ...VIEW_LAYERS],
  'list-items': VIEW_LAYERS,
  components: VIEW_LAYERS,
  // A report draws the same chart shapes as the screen.
  reports: ['components/charts', 'theme', ...TEXT_LAYERS],
  formatters: ['translations'],
  theme: [],
  translations: [],
  // The selectors give ready-made games and missing players their translated names.
  store: ['sync', 'storage', 'services', ...TEXT_LAYERS],
  sync: ['services'],
  storage: ['services'],
  adapters: ['services'],
  services: [],
  domain: [],
};

const importZones = [
  ...Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
    target: `src/${layer}`,
    from: 'src',
    except: [...new Set([layer, 'domain', ...allowedLayers])],
  })),
  { target: 'src/App.tsx', from: 'src/adapters' },
  { target: 'functions', from: 'src', except: ['domain'] },
  { target: ['index.ts', 'src', 'functions'], from: ['dev', 'tests', 'benchmarks', 'scripts'] },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '.cache', '**/.expo', 'functions/lib', 'test-results']),
  expoConfig,
  {
    // These parse every imported package, and the compiler reports the same errors.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [
      {
        rules: Object.assign(
          {},
          ...typescriptEslint.configs.strictTypeChecked.map((config) => config.rules),
        ),
      },
    ],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name="translate"]:not(:function CallExpression)',
          message: 'Call translate during render: the language can change after module load.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|firebase|@reduxjs|styled-components)' }] },
      ],
    },
  },
);
