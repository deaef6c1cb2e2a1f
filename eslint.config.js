const expoConfig = require('eslint-config-expo/flat');

// Each layer may import only the layers after it.
const LAYERS = ['dev', 'app', 'ui', 'state', 'services', 'core'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./${layer}`,
    from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  })),
  { target: ['./index.ts', './theme'], from: './dev' },
  { target: ['./state', './services', './core'], from: './theme' },
];

module.exports = [
  {
    ignores: [
      'server/',
      'ios/',
      'android/',
      '**/dist/',
      '**/.cache/',
      '**/.expo/',
      'dev/public/',
      'services/api/schema.ts',
    ],
  },
  ...expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // tsc checks these, and the rules would parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'no-restricted-syntax': [
        'error',
        {
          selector: "ImportDeclaration[source.value='phosphor-react-native'][importKind!='type']",
          message: 'Import from phosphor-react-native/src/icons/<Name>; the index bundles every icon.',
        },
        {
          selector: 'MemberExpression[property.name=/^(toSorted|groupBy)$/]',
          message: 'Hermes does not implement this method.',
        },
      ],
    },
  },
  {
    files: ['core/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*', '@shopify/*'] }],
    },
  },
  {
    files: ['*.config.js', 'dev/app.config.js', 'scripts/**', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly', jest: 'readonly' } },
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
  {
    // The base map builder has its own packages.
    files: ['scripts/basemap/**'],
    rules: { 'import/no-unresolved': 'off' },
  },
  {
    // Playwright names its fixture callback `use`, and reads a fixture's dependencies from its pattern.
    files: ['tests/e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
];
