const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const PRODUCTION_LAYERS = ['app', 'components', 'hooks', 'stores', 'lib'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];
const UI_AND_DEVICE_PACKAGES = ['react', 'react-native', 'react-native-*', '@react-native*/*', 'expo', 'expo-*'];

/** Forbids `files` to import from `directories` and, apart from types, from `packages`. */
function restrictImports(files, directories, packages = []) {
  const patterns = [
    { group: directories.map((directory) => `@/${directory}/*`), message: 'See "Layers" in docs/architecture.md.' },
    { group: ['../*'], message: 'Import from another directory through "@/".' },
  ];
  if (packages.length > 0) {
    patterns.push({ group: packages, allowTypeImports: true, message: 'Use an interface from lib/services.' });
  }
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['ios', 'android', 'dist', 'dev/public', '**/.expo', 'modules/*/nitrogen']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc and Jest resolve every import; these rules would parse each imported package a second time.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // An absolute path, because dev/ has a package.json but no node_modules of its own.
    settings: { 'import/external-module-folders': [`${__dirname}/node_modules`], 'import/internal-regex': '^@/' },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'sibling'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  ...PRODUCTION_LAYERS.map((layer, layerIndex) =>
    restrictImports(
      [`${layer}/**/*.{ts,tsx}`],
      [...PRODUCTION_LAYERS.slice(0, layerIndex), 'device', 'modules', ...TOOLING_DIRECTORIES],
      layer === 'lib' || layer === 'stores' ? UI_AND_DEVICE_PACKAGES : [],
    ),
  ),
  restrictImports(['index.ts', '{device,modules}/**/*.{ts,tsx}'], TOOLING_DIRECTORIES),
]);
