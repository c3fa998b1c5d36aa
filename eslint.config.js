const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**', 'e2e/**'];

// Each entry may import only the entries before it.
const APP_LAYERS = [
  'utils',
  'hooks',
  'device',
  'theme',
  'components',
  'services',
  'validators',
  'offline',
  'auth',
  'screens',
  'navigation',
];
const SERVER_MODULES = [
  'audit',
  'notifications',
  'files',
  'auth',
  'organization',
  'accounts',
  'timesheets',
  'hr',
  'onboarding',
  'documents',
  'training',
  'tickets',
  'shifts',
  'attendance',
  'employment',
  'reports',
  'administration',
  'dashboard',
];

function buildLayerZones(directory, layers) {
  return layers.slice(0, -1).map((layer, index) => ({
    target: `${directory}/${layer}`,
    from: layers.slice(index + 1).map((laterLayer) => `${directory}/${laterLayer}`),
  }));
}

module.exports = defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/', 'src/services/generated/']),
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: { project: ['tsconfig.json'] } },
      'import/ignore': ['node_modules'],
    },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.tsx', '{src,dev,server/src,server/benchmark}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.tsx'], from: ['./dev', './server', './test'] },
            { target: './server', from: ['./src', './dev'] },
            { target: ['./src/!(device)/**/*', './src/App.tsx'], from: './src/device/native' },
            ...buildLayerZones('./src', APP_LAYERS),
            ...buildLayerZones('./server/src/modules', SERVER_MODULES),
          ],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import date-fns/<function>; Metro bundles the whole index.' },
        {
          name: 'es-toolkit',
          message: 'Import es-toolkit/<category>/<function>; Metro bundles the whole index.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web']",
          message: 'The app has no web branch; add to the Device interface.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Define colours in src/theme.',
        },
        { selector: "Property[key.name='fontSize']", message: 'Define font sizes in src/theme.' },
        {
          selector: "MemberExpression[property.name='toSorted']",
          message: 'Hermes lacks Array.prototype.toSorted.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': ['error', { selector: 'Program', message: 'The bundler must not swap files.' }],
    },
  },
);
