const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHIPPED_FILES = ['index.tsx', '{app,src,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Lowest layer first. A layer imports only from itself and the layers before it. */
const LAYERS = [
  ['./src/core'],
  ['./src/i18n'],
  ['./src/services'],
  ['./src/store'],
  ['./src/providers', './src/hooks'],
  ['./src/ui'],
  ['./app'],
];

const importZones = [
  ...LAYERS.slice(0, -1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(index + 1).flat(),
    message: 'Imports run from app to ui, hooks and providers, store, services, i18n and core.',
  })),
  {
    target: LAYERS.flat(),
    from: './src/platform',
    except: ['./types.ts'],
    message: 'Use the PlatformAdapters that the entry point provides.',
  },
  {
    target: './src/ui/components',
    from: ['./src/store', './src/services', './src/providers', './src/hooks'],
    message: 'Shared components take props only.',
  },
  {
    target: ['./index.tsx', './app', './src', './modules'],
    from: ['./dev', './test', './bench'],
    message: 'Shipped code must not import development or test code.',
  },
];

const NATIVE_IO_MODULES = [
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-localization',
  'expo-print',
  'expo-sharing',
].map((name) => ({ name, message: 'Only src/platform imports native I/O modules.' }));

const BARREL_MODULES = ['lucide-react-native', 'date-fns', '@expo-google-fonts/figtree'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import by path: the barrel adds the whole package to the bundle.',
  }),
);

const HERMES_UNSUPPORTED_SYNTAX = [
  'MemberExpression[property.name=/^(toSorted|formatToParts)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Array"][property.name="fromAsync"]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.name="Intl"][property.name=/^(DisplayNames|ListFormat|Locale|PluralRules|RelativeTimeFormat|Segmenter|supportedValuesOf)$/]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  'Literal[regex.flags=/v/]',
].map((selector) => ({ selector, message: 'Hermes does not support this API.' }));

const LITERAL_JSX_TEXT = {
  selector:
    'JSXText[value=/\\S|^ +$/], :matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal',
  message: 'User text belongs in src/i18n, and a stray space outside Text is an error on a phone.',
};

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(test)?/',
      'import/resolver': { typescript: { project: './tsconfig.json' } },
    },
  },
  {
    files: [...SHIPPED_FILES, 'dev/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-syntax': ['error', LITERAL_JSX_TEXT, ...HERMES_UNSUPPORTED_SYNTAX],
    },
  },
  {
    files: SHIPPED_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-imports': ['error', { paths: [...NATIVE_IO_MODULES, ...BARREL_MODULES] }],
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'document'],
    },
  },
  {
    files: ['src/platform/**'],
    rules: { 'no-restricted-imports': ['error', { paths: BARREL_MODULES }] },
  },
  {
    files: [...TEST_FILES, 'bench/**', '**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  // big.js and jszip export one constructor both as the default and by name.
  { rules: { 'import/no-named-as-default': 'off', 'import/no-named-as-default-member': 'off' } },
]);
