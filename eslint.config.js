const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

// A directory imports only those before it in its list, which rules out cycles.
const layers = ['config', 'theme', 'infrastructure', 'shared', 'navigation', 'features', 'providers', 'app'];
const features = [
  'account',
  'auth',
  'fighter-style',
  'lessons',
  'submissions',
  'capture',
  'replay',
  'results',
  'profile',
  'home',
  'settings',
];

const layerZones = layers.map((layer, index) => ({
  target: `./src/${layer}`,
  from: [...layers.slice(index + 1).map((laterLayer) => `./src/${laterLayer}`), './dev', './test', './e2e'],
  message: 'A layer imports only the layers before it in eslint.config.js.',
}));

const featureZones = features.flatMap((feature, index) =>
  [...features.map((name) => `features/${name}`), 'providers', 'app']
    .map((importer, importerIndex) => ({
      target: `./src/${importer}`,
      from: `./src/features/${feature}`,
      except: importerIndex > index ? ['./index.ts'] : [],
      message: 'Import a feature through its index.ts, and only from those after it in eslint.config.js.',
    }))
    .filter((zone) => zone.target !== zone.from),
);

// Metro does not tree-shake, so the index of each of these packages would be bundled whole.
const subpathOnlyPackages = ['lucide-react-native', 'date-fns', '@expo-google-fonts/roboto'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/*.gen.ts', 'server', 'test-results', 'playwright-report']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@(assets|test)?/' },
    rules: {
      // tsc reports these, and faster.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...featureZones] }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'location', 'indexedDB'],
      'no-restricted-imports': [
        'error',
        ...subpathOnlyPackages.map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import a subpath.',
        })),
      ],
    },
  },
]);
