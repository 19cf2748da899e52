const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A layer imports only the layers that follow it.
const LAYERS = ['app', 'screens', 'hooks', 'components', 'services', 'i18n', 'storage', 'domain'];
const CORE_LAYERS = ['services', 'i18n', 'storage', 'domain'];

const toPath = (layer) => `./src/${layer}`;

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: toPath(layer),
    from: LAYERS.slice(0, index + 1).map(toPath),
    message: `Imports run ${LAYERS.join(' → ')}.`,
  })),
  {
    target: ['app', 'screens', 'hooks', 'components'].map(toPath),
    from: toPath('storage'),
    except: ['./app-store.ts'],
    message: 'The UI reaches storage through the services.',
  },
  { target: toPath('components'), from: toPath('services'), message: 'Components take props.' },
  {
    target: [...LAYERS.map(toPath), './src/*.tsx'],
    from: toPath('adapters'),
    message: 'Only entry points import adapters.',
  },
  {
    target: ['./src', './index.tsx'],
    from: ['./dev', './test', './scripts'],
    message: 'Production code must work without dev/, test/ and scripts/.',
  },
];

const barrelImports = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({
    name,
    allowTypeImports: true,
    message: 'Import the individual module: Metro bundles a whole index.',
  }),
);

const focusEffectImport = {
  name: 'expo-router',
  importNames: ['useFocusEffect'],
  message: 'Use useEffectWhileFocused, which also runs on a screen that a guard reveals.',
};

function restrictImports(...patterns) {
  const paths = [...barrelImports, focusEffectImport];
  return { 'no-restricted-imports': ['error', { paths, patterns }] };
}

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'screenshots', 'android', 'ios'] },
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
      ...restrictImports(),
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: CORE_LAYERS.map((layer) => `src/${layer}/**`),
    rules: restrictImports({
      regex: '^(react|expo|@expo/|@react-native)',
      message: 'Core layers run without React and Expo.',
    }),
  },
  {
    files: ['test/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > CallExpression[callee.object.name='fc'][callee.property.name='assert']",
          message: 'fc.assert returns a promise. Unless it is awaited, the test cannot fail.',
        },
      ],
    },
  },
  {
    files: ['src/screens/*/*'],
    rules: restrictImports({
      regex: '^\\.\\./[^.]|/screens/',
      message: 'Screens never import each other.',
    }),
  },
]);
